import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useDoubleTap } from '../../hooks/useDoubleTap.js';
import { useIsInForeground } from '../../hooks/useIsInForeground.js';
import { useLocale } from '../../hooks/useLocale.js';
import { colors } from '../../theme/index.js';
import Icon from '../ui/Icon.js';
import ReelImage, { selectContentFit } from './ReelImage.js';
import ReelPlayer from './ReelPlayer.js';
import { reelStyles } from './reelStyles.js';

/** Has a player only on the focused screen, and only while it `isActive` or `isPreloaded`. */
export default function ReelVideo({ media, isActive, isPreloaded, onDoubleTap }) {
  const { t } = useLocale();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const [isPaused, setIsPaused] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const handlePress = useDoubleTap({ onSingleTap: () => setIsPaused(!isPaused), onDoubleTap });
  if (isPaused && !isActive) setIsPaused(false);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t(isPaused ? 'post.play' : 'post.pause')}
        onPress={handlePress}
        style={StyleSheet.absoluteFill}
      >
        <ReelImage media={media} />
      </Pressable>
      {isFocused && (isActive || isPreloaded) && (
        <ReelPlayer
          key={retryCount}
          media={media}
          contentFit={selectContentFit(media)}
          isPlaying={isActive && isInForeground && !isPaused}
          onProgress={(fraction) => progress.set(fraction)}
          onRetry={() => setRetryCount(retryCount + 1)}
        />
      )}
      {isPaused && (
        <View style={reelStyles.centeredOverlay}>
          <Icon name="play" size={72} color="onDarkSecondary" />
        </View>
      )}
      <View style={styles.progressTrack}>
        <Animated.View style={[styles.progressFill, progressStyle]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progressTrack: {
    position: 'absolute',
    bottom: 0,
    // Above the caption's gradient.
    zIndex: 1,
    width: '100%',
    height: 3,
    backgroundColor: colors.translucentFaint,
  },
  progressFill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.primary },
});
