import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useNow } from '../../hooks/useNow.js';
import Sheet from '../../modals/Sheet.js';
import { sizes, spacing } from '../../theme/index.js';
import HiddenContentNotice from '../moderation/HiddenContentNotice.js';
import AppText from '../ui/AppText.js';
import Avatar from '../ui/Avatar.js';
import Column from '../ui/Column.js';
import Row from '../ui/Row.js';
import Touchable from '../ui/Touchable.js';
import PostLocation from './PostLocation.js';
import { reelStyles } from './reelStyles.js';

/** The author, the caption, which opens in full when tapped, and the location. */
export default function ReelDetails({ post, position }) {
  const { t, formatAge } = useLocale();
  const navigation = useNavigation();
  const now = useNow();
  const captionSheet = useDisclosure();
  const { author, caption } = post;

  return (
    <Column style={[reelStyles.passThrough, styles.details]}>
      {post.moderationState === 'hidden' && (
        <HiddenContentNotice targetType="post" targetId={post.id} />
      )}
      <Touchable
        accessibilityHint={t('profile.open', { name: author.displayName })}
        onPress={() => navigation.navigate('PublicProfile', { id: author.id })}
        style={styles.author}
      >
        <Avatar user={author} size={38} />
        <Row wraps style={styles.byline}>
          <AppText weight="bold" color="onDark" numberOfLines={1} style={reelStyles.textShadow}>
            {author.displayName}
          </AppText>
          <AppText variant="caption" color="onDarkSecondary" style={reelStyles.textShadow}>
            {`${formatAge(post.createdAt, now)} · ${t(`postCategories.${post.category}`)}`}
          </AppText>
        </Row>
      </Touchable>
      {caption !== '' && (
        <Touchable accessibilityHint={t('post.openCaption')} onPress={captionSheet.open}>
          <AppText color="onDark" numberOfLines={3} style={reelStyles.textShadow}>
            {caption}
          </AppText>
        </Touchable>
      )}
      <PostLocation post={post} position={position} />
      {captionSheet.isOpen && (
        <Sheet title={author.displayName} onClose={captionSheet.close}>
          <AppText variant="bodyLarge" selectable>
            {caption}
          </AppText>
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingBottom: spacing.xs },
  author: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
  },
  byline: { flexShrink: 1, rowGap: spacing.none },
});
