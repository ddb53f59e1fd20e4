import { selectSpeaker } from './languages.js';

/** Returns the API path of the audio of `phrase`, which has `id`, `targetLang` and `speaker`. */
export function buildAudioPath(phrase) {
  return `/phrases/${phrase.id}/audio.wav?targetLang=${phrase.targetLang}&speaker=${selectSpeaker(phrase)}`;
}
