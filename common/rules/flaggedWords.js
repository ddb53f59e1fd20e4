import { normalizeSearchText } from './searchText.js';

const LATIN_TEXT_PATTERN = /^[a-z0-9]+$/;
const LATIN_WORD_SEPARATOR_PATTERN = /[^\p{Script=Latin}0-9]+/u;

function occursAtWordBoundaries(text, searchText) {
  const latinWords = text.normalize('NFKC').split(LATIN_WORD_SEPARATOR_PATTERN);
  const pattern = new RegExp(`(^| )${[...searchText].join(' ?')}( |$)`);
  return pattern.test(latinWords.map(normalizeSearchText).join(' '));
}

/**
 * Returns a function that lists which of `words` occur in a text, ignoring case, accents, spacing
 * and punctuation. A word in Latin letters must start and end at word boundaries, so that "bet" does
 * not match "better". Any other is a substring, because Korean attaches particles, and Thai and Lao
 * are written without spaces.
 */
export function createWordMatcher(words) {
  const entries = words.map((word) => ({ word, searchText: normalizeSearchText(word) }));

  return function listMatchingWords(text) {
    const normalizedText = normalizeSearchText(text);
    const isMatch = ({ searchText }) =>
      normalizedText.includes(searchText) &&
      (!LATIN_TEXT_PATTERN.test(searchText) || occursAtWordBoundaries(text, searchText));
    return entries.filter(isMatch).map(({ word }) => word);
  };
}
