/** `{ uri, rate }` of each clip that the app has played. */
export const playedClips = [];
/** The players that are repeating a bundled sound. */
export const loopingPlayers = new Set();

export async function setAudioModeAsync() {}

/** A URL is really requested, so that a wrong one fails as it does on a phone. */
async function canLoadSource(uri) {
  if (uri.startsWith('file:')) return true;
  const response = await global.nodeRealm.fetch(uri, { method: 'HEAD' }).catch(() => null);
  return Boolean(response?.ok);
}

function createBundledSoundPlayer() {
  const player = {
    play: () => player.loop && loopingPlayers.add(player),
    pause: () => loopingPlayers.delete(player),
    remove() {},
    release() {},
  };
  return player;
}

export function createAudioPlayer({ uri }) {
  if (!uri) return createBundledSoundPlayer();
  let listener;
  let rate = 1;
  canLoadSource(uri).then((isLoaded) =>
    listener?.({ isLoaded, error: isLoaded ? null : `Cannot load ${uri}` }),
  );

  return {
    addListener(_eventName, newListener) {
      listener = newListener;
      return { remove: () => (listener = undefined) };
    },
    setPlaybackRate: (newRate) => (rate = newRate),
    play() {
      playedClips.push({ uri, rate });
      listener({ isLoaded: true, didJustFinish: true });
    },
    pause() {},
    remove() {},
    release() {},
  };
}
