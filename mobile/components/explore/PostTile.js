import { formatCount } from '@majung/common/rules/counts.js';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { colors, gradients, radii, spacing } from '../../theme/index.js';
import MediaImage from '../media/MediaImage.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Tag from '../ui/Tag.js';
import Touchable from '../ui/Touchable.js';

export const POST_TILE_HEIGHT = 236;
const SCRIM_LOCATIONS = [0, 0.7];

export default function PostTile({ post }) {
  const { t, language } = useLocale();
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Post', { id: post.id })} style={styles.tile}>
      <MediaImage media={post.media[0]} style={StyleSheet.absoluteFill} />
      <Column gap="xs" align="flex-start" style={styles.tags}>
        {post.moderationState === 'hidden' && (
          <Tag tone="warning" icon="flag-outline" label={t('post.inReview')} />
        )}
        {post.isLocationHidden && (
          <Tag tone="strong" icon="eye-off-outline" label={t('post.locationHiddenTag')} />
        )}
      </Column>
      <LinearGradient
        colors={gradients.bottomScrim}
        locations={SCRIM_LOCATIONS}
        style={styles.footer}
      >
        <AppText variant="bodyStrong" color="onDark" numberOfLines={1}>
          {post.placeName ?? post.caption}
        </AppText>
        <Row gap="xs">
          <Icon name="heart" size={13} color={post.isLiked ? 'like' : 'onDark'} />
          <AppText variant="caption" color="onDark" numberOfLines={1} style={styles.summary}>
            {`${formatCount(post.likeCount, language)} · ${t(`postCategories.${post.category}`)}`}
          </AppText>
          {post.mediaType === 'video' && <Icon name="play" size={16} color="onDark" />}
          {post.media.length > 1 && <Icon name="copy" size={16} color="onDark" />}
        </Row>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: POST_TILE_HEIGHT,
    justifyContent: 'space-between',
    margin: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.skeleton,
  },
  tags: { padding: spacing.sm },
  footer: { padding: spacing.md, paddingTop: 2 * spacing.xxl },
  summary: { flex: 1 },
});
