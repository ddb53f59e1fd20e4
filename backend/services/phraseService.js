import { buildAudioPath } from '@majung/common/rules/language/audioPath.js';
import { ROMANIZED_LANGUAGES } from '@majung/common/rules/language/languages.js';
import { getPhrase } from '@majung/common/rules/language/phrases.js';
import { idSchema } from '@majung/common/schemas/primitives.js';
import omit from 'lodash-es/omit.js';
import { LRUCache } from 'lru-cache';
import { computeKeyedHash } from '../utils/computeKeyedHash.js';

// Deriving the pronunciations takes longer than the rest of a request.
const renderedPhrases = new LRUCache({
  max: 10_000,
  memoMethod(_key, _staleValue, { context: { id, ...options } }) {
    const phrase = getPhrase(id, options);
    return phrase ? omit(phrase, 'words') : undefined;
  },
});

export function findPhrasebookPhrase(id, { sourceLang, targetLang, speaker }) {
  return renderedPhrases.memo(`${id} ${sourceLang} ${targetLang} ${speaker}`, {
    context: { id, sourceLang, targetLang, speaker },
  });
}

/** A model's translation has a UUID, and a phrasebook phrase a slug. */
export function isTranslationId(id) {
  return idSchema.safeParse(id).success;
}

export function getTranslationId({ id, translationSource }) {
  return translationSource === 'model' ? id : null;
}

/** Identifies free text regardless of its case, spacing, punctuation and language pair. */
export function computeTextHash(config, text) {
  const compactText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{P}\p{Z}\p{C}]/gu, '');
  return computeKeyedHash(config, compactText);
}

/** Returns what the speech adapter reads: null for Thai or Lao without a valid romanization. */
export function getSpeechText({ targetLang, translatedText, phonetic }) {
  return ROMANIZED_LANGUAGES.includes(targetLang) ? phonetic : translatedText;
}

export function getAudioUrl(config, phrase) {
  return getSpeechText(phrase) ? config.publicUrl + buildAudioPath(phrase) : null;
}

/** Returns a copy of `phrase` with its `audioUrl`. */
export function serializePhrase(config, phrase) {
  return Object.assign({}, phrase, { audioUrl: getAudioUrl(config, phrase) });
}
