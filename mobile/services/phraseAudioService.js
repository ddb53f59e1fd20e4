import { buildAudioPath } from '@majung/common/rules/language/audioPath.js';
import { selectSpeaker } from '@majung/common/rules/language/languages.js';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useIsOnline } from '../hooks/useConnection.js';
import { useLocale } from '../hooks/useLocale.js';
import { useLanguageSettings } from '../state/languageSettingsStore.js';
import { getAccountDirectory } from '../state/sessionStore.js';
import { useAccountId, useStoreApi } from '../state/storeHooks.js';
import { studyStore } from '../state/studyStore.js';
import { showToast } from '../utils/toasts.js';

const LOAD_TIMEOUT_MS = 8000;
const SLOW_RATE = 0.65;
const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'duckOthers' };

// The phone speaks one phrase at a time, whichever component started it.
let activePlayback;

export function getAudioFilePath(accountId, phrase) {
  return `${getAccountDirectory(accountId)}/phrases/${phrase.targetLang}-${selectSpeaker(phrase)}-${phrase.id}.wav`;
}

/** Resolves to whether the clip played to its end. */
async function playClip(uri, { rate, signal }) {
  if (signal.aborted) return false;
  const player = createAudioPlayer({ uri });
  let subscription;
  let loadTimer;

  return new Promise((resolve) => {
    let hasStarted = false;
    loadTimer = setTimeout(() => resolve(false), LOAD_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve(false));
    subscription = player.addListener(
      'playbackStatusUpdate',
      ({ error, didJustFinish, isLoaded }) => {
        if (error || didJustFinish) {
          resolve(!error);
        } else if (isLoaded && !hasStarted) {
          hasStarted = true;
          clearTimeout(loadTimer);
          // Pitch correction keeps the tones right at the slow rate.
          player.shouldCorrectPitch = true;
          player.setPlaybackRate(rate, 'high');
          player.play();
        }
      },
    );
  }).finally(() => {
    clearTimeout(loadTimer);
    subscription.remove();
    player.pause();
    player.remove();
    player.release();
  });
}

/** Resolves to whether the phone has a voice for the phrase and spoke it. */
async function speakWithPhoneVoice(speech, phrase, { rate, signal }) {
  const voice = await speech.findVoice(phrase.targetLang);
  if (!voice || signal.aborted) return false;
  const stopSpeech = () => speech.stopSpeech();
  signal.addEventListener('abort', stopSpeech);
  await speech
    .speakText(phrase.translatedText, { voice, rate })
    .finally(() => signal.removeEventListener('abort', stopSpeech));
  return true;
}

/** Tries each of `sources` until one plays. Resolves to false when none could. */
async function playFirstAvailable(sources, options) {
  for (const playSource of sources) {
    const hasPlayed = await setAudioModeAsync(AUDIO_MODE)
      .then(() => playSource(options))
      .catch(() => false);
    if (hasPlayed || options.signal.aborted) return true;
  }
  return false;
}

/**
 * Returns `{ playPhrase({ isSlow }), status }` for `phrase`, a result of `getPhrase` or of the API.
 * `status` is `idle`, `playing` or `unavailable`. With `playsOnMount`, it also plays at once.
 */
export function usePhrasePlayer(phrase, { playsOnMount = false } = {}) {
  const { t } = useLocale();
  const { fileSystem, speech, transport } = useDevice();
  const { prefersPhoneVoice } = useLanguageSettings();
  const store = useStoreApi(studyStore);
  const filePath = getAudioFilePath(useAccountId(), phrase);
  const isOnline = useIsOnline();
  const [status, setStatus] = useState(playsOnMount ? 'playing' : 'idle');
  const playbackRef = useRef(null);

  function listSources() {
    const uris = [
      store.getState().audioFilePaths.includes(filePath) && fileSystem.getUri(filePath),
      isOnline && transport.apiUrl + buildAudioPath(phrase),
    ];
    const clips = uris.filter(Boolean).map((uri) => (options) => playClip(uri, options));
    const phoneVoice = (options) => speakWithPhoneVoice(speech, phrase, options);
    return prefersPhoneVoice ? [phoneVoice, ...clips] : [...clips, phoneVoice];
  }

  async function startPlayback(rate) {
    activePlayback?.abort();
    const playback = new AbortController();
    activePlayback = playback;
    playbackRef.current = playback;
    const isAvailable = await playFirstAvailable(listSources(), { rate, signal: playback.signal });
    if (playbackRef.current === playback) setStatus(isAvailable ? 'idle' : 'unavailable');
    return isAvailable;
  }

  const handleMount = useEffectEvent(() => playsOnMount && startPlayback(1));
  useEffect(() => {
    handleMount();
    return () => playbackRef.current?.abort();
  }, []);

  async function playPhrase({ isSlow } = {}) {
    setStatus('playing');
    const isAvailable = await startPlayback(isSlow ? SLOW_RATE : 1);
    if (!isAvailable)
      showToast(t(isOnline ? 'errors.SPEECH_FAILED' : 'phrase.audioOffline'), 'info');
  }

  return { playPhrase, status };
}
