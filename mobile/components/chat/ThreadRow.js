import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useOutboxEntries } from '../../services/chatOutboxService.js';
import { spacing } from '../../theme/index.js';
import { getMessagePreview, getThreadName } from '../../utils/chatLabels.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Column from '../ui/Column.js';
import CountBadge from '../ui/CountBadge.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import IllustratedAvatar from './IllustratedAvatar.js';
import ThreadSubjectThumbnail from './ThreadSubjectThumbnail.js';
import UnsentIcon from './UnsentIcon.js';

const AVATAR_SIZE = 52;

export default function ThreadRow({ thread, now }) {
  const { t, formatAge } = useLocale();
  const navigation = useNavigation();
  const unsentMessage = useOutboxEntries(thread.id).at(-1);
  const latestMessage = unsentMessage ?? thread.lastMessage;
  const isUnread = thread.unreadCount > 0;

  return (
    <Touchable onPress={() => navigation.navigate('Conversation', { id: thread.id })}>
      <Row gap="md" style={styles.row}>
        {thread.isGroup ? (
          <IllustratedAvatar illustration="busts-in-silhouette" size={AVATAR_SIZE} />
        ) : (
          <Avatar user={thread.counterpart} size={AVATAR_SIZE} />
        )}
        <Column gap="xxs" flex={1}>
          <Row>
            <AppText variant="subheading" numberOfLines={1} style={styles.text}>
              {getThreadName(t, thread)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatAge(thread.updatedAt, now)}
            </AppText>
          </Row>
          {!thread.isGroup && thread.subject && (
            <AppText variant="caption" color="primaryText" numberOfLines={1}>
              {thread.subject.title}
            </AppText>
          )}
          <Row gap="xs">
            {unsentMessage && <UnsentIcon hasFailed={Boolean(unsentMessage.error)} />}
            <AppText
              variant={isUnread ? 'bodyStrong' : 'body'}
              color={isUnread ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={styles.text}
            >
              {latestMessage ? getMessagePreview(t, latestMessage) : t('chat.noMessages')}
            </AppText>
            <CountBadge count={thread.unreadCount} />
          </Row>
        </Column>
        <ThreadSubjectThumbnail thread={thread} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.card },
  text: { flex: 1 },
});
