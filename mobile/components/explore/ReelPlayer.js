import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLocale } from '../../hooks/useLocale.js';
import { useMediaSource } from '../../services/mediaService.js';
import { useReelSound } from '../../state/reelSoundStore.js';
import { colors } from '../../theme/index.js';
import Button from '../ui/Button.js';
import { reelStyles } from './reelStyles.js';

const PROGRESS_INTERVAL_SECONDS = 0.1;

function configurePlayer(player) {
  player.loop = true;
  // With iOS's default, even a muted reel stops the user's music.
  player.audioMixingMode = 'auto';
}

function updatePlayback(player, { isPlaying, isMuted }) {
  player.muted = isMuted;
  player.timeUpdateEventInterval = isPlaying ? PROGRESS_INTERVAL_SECONDS : 0;
  if (isPlaying) player.play();
  else player.pause();
}

/** Holds one player while mounted. Without `isPlaying`, the player only buffers. */
export default function ReelPlayer({ media, contentFit, isPlaying, onProgress, onRetry }) {
  const { t } = useLocale();
  const { isMuted } = useReelSound();
  const source = useMediaSource(media.id, 'file');
  const player = useVideoPlayer(source, configurePlayer);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    onProgress((currentTime * 1000) / media.durationMs),
  );
  useEffect(() => updatePlayback(player, { isPlaying, isMuted }), [player, isPlaying, isMuted]);

  return (
    <View style={[reelStyles.centeredOverlay, reelStyles.passThrough]}>
      <View style={reelStyles.centeredOverlay}>
        <VideoView
          player={player}
          contentFit={contentFit}
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // Android's default surface overflows its bounds when neighboring videos use `cover`.
          surfaceType="textureView"
          style={styles.video}
        />
      </View>
      {status === 'loading' && isPlaying && (
        <ActivityIndicator size="large" color={colors.onDark} />
      )}
      {status === 'error' && (
        <Button
          isSmall
          variant="light"
          icon="refresh"
          label={t('post.reloadVideo')}
          onPress={onRetry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
