import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useDevice } from '../../contexts/AppContext.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useLocale } from '../../hooks/useLocale.js';
import { useSignedInAction } from '../../hooks/useSignedInAction.js';
import CommentsSheet from '../../modals/CommentsSheet.js';
import PostMenuSheet from '../../modals/PostMenuSheet.js';
import { usePostReaction } from '../../services/postReactionService.js';
import { POSTS_KEY } from '../../services/postService.js';
import { gradients, spacing } from '../../theme/index.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import PageIndicator from './PageIndicator.js';
import PhotoCarousel from './PhotoCarousel.js';
import ReelActions from './ReelActions.js';
import ReelDetails from './ReelDetails.js';
import { reelStyles } from './reelStyles.js';
import ReelVideo from './ReelVideo.js';

const SCRIM_LOCATIONS = [0, 0.7];

function useSignedInReaction(post, reactionName) {
  const { t } = useLocale();
  const { haptics } = useDevice();
  const reaction = usePostReaction(post, reactionName);
  const setReaction = useSignedInAction(t(`post.guestReasons.${reactionName}`), (isActive) => {
    haptics.playTap();
    reaction.setReaction(isActive);
  });
  return { ...reaction, setReaction };
}

/** One full-screen post. Without `height`, it fills its parent. `opensComments` applies on mount. */
export default function ReelItem({
  post,
  height = '100%',
  position,
  isActive,
  isPreloaded,
  opensComments,
  onRemoved,
}) {
  const like = useSignedInReaction(post, 'like');
  const save = useSignedInReaction(post, 'save');
  const commentsSheet = useDisclosure(opensComments);
  const menuSheet = useDisclosure();
  const [photoIndex, setPhotoIndex] = useState(0);
  const heartScale = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({
    opacity: heartScale.get(),
    transform: [{ scale: heartScale.get() }],
  }));

  function handleDoubleTap() {
    heartScale.set(
      withSequence(
        withTiming(1, { easing: Easing.out(Easing.back(2)) }),
        withDelay(400, withTiming(0)),
      ),
    );
    if (!post.isLiked) like.setReaction(true);
  }

  return (
    <View style={[styles.item, { height }]} aria-hidden={!isActive}>
      {post.mediaType === 'video' ? (
        <ReelVideo
          media={post.media[0]}
          isActive={isActive}
          isPreloaded={isPreloaded}
          onDoubleTap={handleDoubleTap}
        />
      ) : (
        <PhotoCarousel
          photos={post.media}
          onIndexChange={setPhotoIndex}
          onDoubleTap={handleDoubleTap}
        />
      )}
      <Animated.View style={[reelStyles.centeredOverlay, heartStyle]}>
        <Icon name="heart" size={112} color="like" />
      </Animated.View>
      <Row align="flex-end" style={[reelStyles.passThrough, styles.footer]}>
        <LinearGradient
          colors={gradients.bottomScrim}
          locations={SCRIM_LOCATIONS}
          style={reelStyles.centeredOverlay}
        />
        <Column flex={1} style={[reelStyles.passThrough, styles.details]}>
          {post.media.length > 1 && (
            <PageIndicator pageCount={post.media.length} activeIndex={photoIndex} />
          )}
          <ReelDetails post={post} position={position} />
        </Column>
        <ReelActions
          post={post}
          like={like}
          save={save}
          onCommentsPress={commentsSheet.open}
          onMenuPress={menuSheet.open}
        />
      </Row>
      {commentsSheet.isOpen && (
        <CommentsSheet
          target={{ type: 'post', id: post.id, authorId: post.authorId, queryKey: POSTS_KEY }}
          onClose={commentsSheet.close}
        />
      )}
      {menuSheet.isOpen && (
        <PostMenuSheet post={post} onRemoved={onRemoved} onClose={menuSheet.close} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { justifyContent: 'flex-end', overflow: 'hidden' },
  footer: { paddingRight: spacing.sm, paddingBottom: spacing.lg, paddingLeft: spacing.lg },
  details: { paddingTop: 4 * spacing.xxl },
});
