import { EventEmitter } from 'expo';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

/** The players that have been created and not yet released. */
export const activePlayers = new Set();

class MockVideoPlayer extends EventEmitter {
  playing = false;
  muted = false;
  status = 'readyToPlay';

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }
}

export function useVideoPlayer(source, setUpPlayer) {
  const [player] = useState(() => {
    const newPlayer = Object.assign(new MockVideoPlayer(), { source });
    setUpPlayer?.(newPlayer);
    return newPlayer;
  });
  useEffect(() => {
    activePlayers.add(player);
    return () => activePlayers.delete(player);
  }, [player]);
  return player;
}

export function VideoView({ style }) {
  return <View style={style} />;
}
