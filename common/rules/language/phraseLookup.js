import { normalizeSearchText } from '../searchText.js';
import { findEntry, getEntries } from './entries.js';
import { containsScript, detectLanguage, PHRASE_LANGUAGES } from './languages.js';
import { createLazyGetter } from './lazyGetter.js';
import { createLookupKey } from './lookupKey.js';
import { getPhrase, joinPhraseIds, MAX_SENTENCE_COUNT } from './phrases.js';
import { listAcceptedWordings } from './wordings.js';

const MAX_SUGGESTION_COUNT = 5;
const MIN_SUGGESTION_SIMILARITY = 0.35;
// Thai and Lao end a sentence with a space.
const SENTENCE_BOUNDARY = /(?<=[.!?。])(?![.!?])|\n|(?<=[\u0e01-\u0edf])\s+(?=[\u0e01-\u0edf])/;
// Only these end at a comma. Elsewhere it can continue a list: "No peanuts, shrimp, please".
const OPENING_PHRASE_IDS = ['hello', 'thank-you', 'sorry', 'yes', 'no', 'ok'];

function createIdsByKey(language) {
  return new Map(
    getEntries().flatMap((entry) =>
      listAcceptedWordings(entry, language)
        .flatMap((text) => (text.includes(',') ? [text, text.replaceAll(',', '')] : [text]))
        .map((text) => [createLookupKey(text, language), entry.id]),
    ),
  );
}

/** Returns the character pairs of `key`, without Latin accents so that "cam on" finds "cảm ơn". */
function createBigrams(key) {
  const paddedText = ` ${normalizeSearchText(key)} `;
  return new Set(
    Array.from({ length: paddedText.length - 1 }, (_, index) => paddedText.slice(index, index + 2)),
  );
}

/** Returns the Sørensen–Dice coefficient of two sets, from 0 to 1. */
function calculateSimilarity(firstSet, secondSet) {
  const sharedCount = [...firstSet].filter((bigram) => secondSet.has(bigram)).length;
  return (2 * sharedCount) / (firstSet.size + secondSet.size);
}

function createLanguageIndex(language) {
  const getIdsByKey = createLazyGetter(() => createIdsByKey(language));
  const getCandidates = createLazyGetter(() =>
    [...getIdsByKey()].map(([key, id]) => ({ id, bigrams: createBigrams(key) })),
  );
  return { getIdsByKey, getCandidates };
}

const LANGUAGE_INDEXES = Object.fromEntries(
  PHRASE_LANGUAGES.map((language) => [language, createLanguageIndex(language)]),
);

function findEntryId(text, language) {
  return LANGUAGE_INDEXES[language].getIdsByKey().get(createLookupKey(text, language));
}

/** Returns the ids that make up `sentence`, with undefined for an unknown part. */
function listSentenceIds(sentence, language) {
  const id = findEntryId(sentence, language);
  const [firstClause, ...otherClauses] = sentence.split(',');
  if (id || otherClauses.length === 0) return [id];
  const openingId = findEntryId(firstClause, language);
  if (!OPENING_PHRASE_IDS.includes(openingId)) return [undefined];
  return [openingId, ...listSentenceIds(otherClauses.join(','), language)];
}

/**
 * Returns the id of the phrase, or of the sentences in a row, that `text` is a wording of. Returns
 * null when any part is unknown: never a merely similar phrase.
 */
export function findPhraseId(text, language) {
  const entryId = findEntryId(text, language);
  if (entryId) return entryId;
  const ids = text
    .normalize('NFKC')
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => normalizeSearchText(sentence) !== '')
    .flatMap((sentence) => listSentenceIds(sentence, language));
  const areSentences = ids.every((id) => id && findEntry(id).kind !== 'word');
  return areSentences && ids.length > 1 && ids.length <= MAX_SENTENCE_COUNT
    ? joinPhraseIds(ids)
    : null;
}

/** Returns the phrase for `text`, or null. The other options are those of getPhrase. */
export function translatePhrase({ text, ...options }) {
  const id = findPhraseId(text, options.sourceLang);
  return id ? getPhrase(id, options) : null;
}

/** Returns `{ sourceLang, targetLang }`, corrected when `text` is clearly not in `sourceLang`. */
export function resolveLanguagePair({ text, sourceLang, targetLang }) {
  const detectedLang = detectLanguage(text) ?? sourceLang;
  const isOtherLanguage =
    !findPhraseId(text, sourceLang) &&
    (!containsScript(text, sourceLang) || findPhraseId(text, detectedLang));
  if (!isOtherLanguage) return { sourceLang, targetLang };
  return {
    sourceLang: detectedLang,
    targetLang: detectedLang === targetLang ? sourceLang : targetLang,
  };
}

/** Returns up to five phrases that resemble `text`, nearest first. They are not its translation. */
export function suggestPhrases({ text, ...options }) {
  const textBigrams = createBigrams(createLookupKey(text, options.sourceLang));
  const rankedIds = LANGUAGE_INDEXES[options.sourceLang]
    .getCandidates()
    .map(({ id, bigrams }) => ({ id, similarity: calculateSimilarity(bigrams, textBigrams) }))
    .filter(({ similarity }) => similarity >= MIN_SUGGESTION_SIMILARITY)
    .sort((first, second) => second.similarity - first.similarity)
    .map(({ id }) => id);
  return [...new Set(rankedIds)].slice(0, MAX_SUGGESTION_COUNT).map((id) => getPhrase(id, options));
}
