import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useConnection.js';
import { useLocale } from '../../hooks/useLocale.js';
import { spacing } from '../../theme/index.js';
import { describeError } from '../../utils/errorMessages.js';
import HiddenContentNotice from '../moderation/HiddenContentNotice.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Column from '../ui/Column.js';
import IconButton from '../ui/IconButton.js';
import Notice from '../ui/Notice.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import Touchable from '../ui/Touchable.js';

export default function CommentRow({
  comment,
  isByTargetAuthor,
  now,
  onRetry,
  onMenuPress,
  style,
}) {
  const { t, formatAge } = useLocale();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { author, isQueued, error } = comment;
  const isPending = isQueued && !error;

  return (
    <Row gap="md" align="flex-start" style={[styles.row, style]}>
      <Touchable
        aria-label={t('profile.open', { name: author.displayName })}
        hitSlop={spacing.xs}
        onPress={() => navigation.navigate('PublicProfile', { id: author.id })}
      >
        <Avatar user={author} size={38} />
      </Touchable>
      <Column gap="xxs" flex={1}>
        <Row wraps style={styles.byline}>
          <AppText variant="captionStrong" numberOfLines={1} style={styles.name}>
            {author.displayName}
          </AppText>
          {isByTargetAuthor && <Tag label={t('comments.author')} />}
          {!isQueued && (
            <AppText variant="caption" color="textSecondary">
              {formatAge(comment.createdAt, now)}
            </AppText>
          )}
          {isPending && (
            <Tag
              tone="warning"
              icon="time-outline"
              label={t(isOnline ? 'comments.sending' : 'comments.waiting')}
            />
          )}
        </Row>
        <AppText selectable>{comment.text}</AppText>
        {error && (
          <Notice
            tone="danger"
            icon="alert-circle-outline"
            message={describeError(error)}
            action={{ label: t('common.retry'), onPress: onRetry }}
          />
        )}
        {comment.moderationState === 'hidden' && (
          <HiddenContentNotice targetType="comment" targetId={comment.id} />
        )}
      </Column>
      {onMenuPress && (
        <IconButton
          icon="ellipsis-horizontal"
          size={18}
          color="textSecondary"
          label={t('comments.menu')}
          // A request in flight cannot be withdrawn.
          disabled={isPending && isOnline}
          onPress={onMenuPress}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingLeft: spacing.sheet, paddingRight: spacing.sm },
  byline: { rowGap: spacing.xxs },
  name: { flexShrink: 1 },
});
