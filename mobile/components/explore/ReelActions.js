import { formatCappedCount, formatCount } from '@majung/common/rules/counts.js';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useLocale } from '../../hooks/useLocale.js';
import { useReelSound } from '../../state/reelSoundStore.js';
import { sizes } from '../../theme/index.js';
import AppText from '../ui/AppText.js';
import Column from '../ui/Column.js';
import Icon from '../ui/Icon.js';
import IconButton from '../ui/IconButton.js';
import Tag from '../ui/Tag.js';
import Touchable from '../ui/Touchable.js';
import { reelStyles } from './reelStyles.js';

const PRESSED_ICON_SCALE = 1.3;

function ActionButton({ icon, iconSize = 30, color = 'onDark', label, text, isPending, onPress }) {
  const { t } = useLocale();
  const iconScale = useSharedValue(1);
  const iconStyle = useAnimatedStyle(() => ({ transform: [{ scale: iconScale.get() }] }));

  function handlePress() {
    iconScale.set(withSequence(withTiming(PRESSED_ICON_SCALE, { duration: 100 }), withSpring(1)));
    onPress();
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={isPending ? t('post.pending') : text}
      onPress={handlePress}
      style={styles.button}
    >
      <Animated.View style={iconStyle}>
        <Icon name={icon} size={iconSize} color={color} style={reelStyles.textShadow} />
      </Animated.View>
      {Boolean(text) && (
        <AppText variant="captionStrong" color="onDark" isNumeric style={reelStyles.textShadow}>
          {text}
        </AppText>
      )}
      {isPending && <Tag tone="warning" label={t('post.pending')} />}
    </Touchable>
  );
}

function SoundButton() {
  const { t } = useLocale();
  const { isMuted, setIsMuted } = useReelSound();
  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      size={20}
      color="onDark"
      background="translucentDark"
      label={t(isMuted ? 'post.unmute' : 'post.mute')}
      onPress={() => setIsMuted(!isMuted)}
    />
  );
}

export default function ReelActions({ post, like, save, onCommentsPress, onMenuPress }) {
  const { t, language } = useLocale();
  const { isLiked, isSaved, commentCount } = post;
  return (
    <Column gap="md" align="center" style={reelStyles.passThrough}>
      <View style={[reelStyles.passThrough, styles.soundSlot]}>
        {post.mediaType === 'video' && <SoundButton />}
      </View>
      <ActionButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        color={isLiked ? 'like' : 'onDark'}
        label={t(isLiked ? 'post.unlike' : 'post.like')}
        text={formatCount(post.likeCount, language)}
        isPending={like.isPending}
        onPress={() => like.setReaction(!isLiked)}
      />
      <ActionButton
        icon="chatbubble-outline"
        label={t('comments.title')}
        text={formatCappedCount(commentCount)}
        onPress={onCommentsPress}
      />
      <ActionButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={t(isSaved ? 'post.unsave' : 'post.save')}
        text={t(isSaved ? 'post.saved' : 'post.save')}
        isPending={save.isPending}
        onPress={() => save.setReaction(!isSaved)}
      />
      <ActionButton
        icon="ellipsis-horizontal"
        iconSize={26}
        label={t('common.more')}
        onPress={onMenuPress}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // A photo keeps this space too, so that the gradient is dark by the time it reaches the icons.
  soundSlot: { height: 2 * sizes.touchTarget, justifyContent: 'flex-end' },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
