import { StyleSheet, View } from 'react-native';
import { useLinkOpener } from '../../hooks/useLinkOpener.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, radii, spacing } from '../../theme/index.js';
import { describeNotification } from '../../utils/notificationContent.js';
import MediaImage from '../media/MediaImage.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Card from '../ui/Card.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import IllustratedAvatar from './IllustratedAvatar.js';

const AVATAR_SIZE = 44;
const MAX_COMMENT_LINE_COUNT = 3;

function NotificationPicture({ actor, illustration }) {
  if (!actor) return <IllustratedAvatar illustration={illustration} size={AVATAR_SIZE} />;
  return (
    <View>
      <Avatar user={actor} size={AVATAR_SIZE} />
      <IllustratedAvatar illustration={illustration} size={26} style={styles.kindBadge} />
    </View>
  );
}

export default function NotificationCard({ notification, isNew, now }) {
  const locale = useLocale();
  const { t, formatAge } = locale;
  const openLink = useLinkOpener();
  const { actor, link, photo, commentText, createdAt } = notification;
  const { title, body, illustration } = describeNotification(locale, notification);

  return (
    <Card onPress={link ? () => openLink(link) : undefined}>
      <Row gap="card" align="flex-start">
        <NotificationPicture actor={actor} illustration={illustration} />
        <Column gap="xxs" flex={1}>
          <AppText variant="bodyStrong">{title}</AppText>
          {Boolean(body) && (
            <AppText
              color={isNew ? 'text' : 'textSecondary'}
              numberOfLines={commentText ? MAX_COMMENT_LINE_COUNT : undefined}
            >
              {body}
            </AppText>
          )}
          <Row gap="xs">
            {isNew && <View role="img" aria-label={t('inbox.unread')} style={styles.unreadDot} />}
            <AppText variant="caption" color={isNew ? 'primaryText' : 'textSecondary'}>
              {formatAge(createdAt, now)}
            </AppText>
          </Row>
        </Column>
        {photo && <MediaImage media={photo} style={styles.photo} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  kindBadge: {
    position: 'absolute',
    right: -6,
    bottom: -6,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primaryDark,
  },
  photo: { width: 48, height: 60, borderRadius: radii.thumbnail },
  unreadDot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
