import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useOutboxEntries } from '../../services/chatOutboxService.js';
import { useAccountId } from '../../state/storeHooks.js';
import { radii, spacing } from '../../theme/index.js';
import { getMessagePreview, getThreadName } from '../../utils/chatLabels.js';
import MediaImage from '../media/MediaImage.js';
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

function ThreadAvatar({ thread: { isGroup, counterpart, subject } }) {
  if (!isGroup) return <Avatar user={counterpart} size={AVATAR_SIZE} />;
  if (subject?.photo) return <MediaImage media={subject.photo} style={styles.groupPhoto} />;
  return <IllustratedAvatar illustration="handshake" size={AVATAR_SIZE} />;
}

/** In a group, the preview of another member's message starts with their name. */
function formatPreview(t, message, { isGroup, accountId }) {
  if (!message) return t('chat.noMessages');
  const preview = getMessagePreview(t, message);
  const showsSender = isGroup && message.sender && message.senderId !== accountId;
  return showsSender ? `${message.sender.displayName}: ${preview}` : preview;
}

export default function ThreadRow({ thread, now }) {
  const { t, formatAge } = useLocale();
  const navigation = useNavigation();
  const accountId = useAccountId();
  const unsentMessage = useOutboxEntries(thread.id).at(-1);
  const isUnread = thread.unreadCount > 0;
  const subtitle = thread.isGroup
    ? t('chat.groupSummary', { count: thread.memberIds.length })
    : thread.subject?.title;

  return (
    <Touchable onPress={() => navigation.navigate('Conversation', { id: thread.id })}>
      <Row gap="md" style={styles.row}>
        <ThreadAvatar thread={thread} />
        <Column gap="xxs" flex={1}>
          <Row>
            <AppText variant="subheading" numberOfLines={1} style={styles.text}>
              {getThreadName(t, thread)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatAge(thread.updatedAt, now)}
            </AppText>
          </Row>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="primaryText" numberOfLines={1}>
              {subtitle}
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
              {formatPreview(t, unsentMessage ?? thread.lastMessage, {
                isGroup: thread.isGroup,
                accountId,
              })}
            </AppText>
            <CountBadge count={thread.unreadCount} />
          </Row>
        </Column>
        {!thread.isGroup && <ThreadSubjectThumbnail thread={thread} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.card },
  groupPhoto: { width: AVATAR_SIZE, height: AVATAR_SIZE, borderRadius: radii.pill },
  text: { flex: 1 },
});
