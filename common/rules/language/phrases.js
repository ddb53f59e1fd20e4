import { findEntry, getEntries } from './entries.js';
import { LOCAL_LANGUAGES } from './languages.js';
import { getPronunciation } from './pronunciation.js';
import { renderWording } from './wordings.js';

const ID_SEPARATOR = '_';
export const MAX_SENTENCE_COUNT = 5;

/** The id of several sentences in a row consists of their ids: `hello_thank-you`. */
export function joinPhraseIds(ids) {
  return ids.join(ID_SEPARATOR);
}

export function splitPhraseId(id) {
  return id.split(ID_SEPARATOR);
}

function createExample(entry, { sourceLang, targetLang, speaker }) {
  const exampleEntries = entry.example.map(findEntry);
  const sources = exampleEntries.map((part) => renderWording(part, sourceLang, speaker));
  const targets = exampleEntries.map((part) => renderWording(part, targetLang, speaker));
  const text = targets.map((target) => target.text).join(' ');
  const romanization = targets.map((target) => target.romanization).join(' ');
  const [ko, en] = entry.explanations[targetLang];
  return {
    text,
    sourceText: sources.map((source) => source.text).join(' '),
    ...getPronunciation({ language: targetLang, text, romanization }),
    explanation: { ko, en },
  };
}

function createPhrase(entry, { sourceLang, targetLang, speaker = 'female' }) {
  const { text, romanization, words } = renderWording(entry, targetLang, speaker);
  return {
    id: entry.id,
    kind: entry.kind,
    category: entry.category,
    sourceLang,
    targetLang,
    speaker,
    translationSource: 'phrasebook',
    sourceText: renderWording(entry, sourceLang, speaker).text,
    translatedText: text,
    ...getPronunciation({ language: targetLang, text, romanization }),
    examples: LOCAL_LANGUAGES.includes(targetLang)
      ? [createExample(entry, { sourceLang, targetLang, speaker })]
      : [],
    words: words.map((word) => ({
      text: word.text,
      ...getPronunciation({ language: targetLang, ...word }),
    })),
  };
}

function joinPhrases(phrases) {
  const joinField = (field) =>
    phrases[0][field] && phrases.map((phrase) => phrase[field]).join(' ');
  return {
    ...phrases[0],
    id: joinPhraseIds(phrases.map(({ id }) => id)),
    kind: 'sequence',
    sourceText: joinField('sourceText'),
    translatedText: joinField('translatedText'),
    phonetic: joinField('phonetic'),
    phoneticHangul: joinField('phoneticHangul'),
    examples: phrases.flatMap(({ examples }) => examples),
    words: phrases.flatMap(({ words }) => words),
  };
}

/**
 * Returns the phrase with `id`, or null. `options` is `{ sourceLang, targetLang, speaker }`;
 * `speaker` selects the Thai pronoun and polite ending and defaults to 'female'.
 */
export function getPhrase(id, options) {
  const entries = splitPhraseId(id).map(findEntry);
  if (entries.length > MAX_SENTENCE_COUNT || entries.includes(undefined)) return null;
  const phrases = entries.map((entry) => createPhrase(entry, options));
  return phrases.length === 1 ? phrases[0] : joinPhrases(phrases);
}

/**
 * Returns the phrases of one `kind` ('sentence', 'word' or 'pattern') in `category`, or in all
 * categories when it is omitted. The other options are those of getPhrase.
 */
export function listPhrases({ category, kind = 'sentence', ...options }) {
  return getEntries()
    .filter((entry) => entry.kind === kind && (!category || entry.category === category))
    .map((entry) => createPhrase(entry, options));
}
