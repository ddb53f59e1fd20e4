// Substring search that also serves scripts written without spaces. A searchable table has
// `search_text text` and a GIN index on `search_grams text[]`, which holds the text's n-grams.
// Two Hangul syllables identify a word well. Alphabets have few letters, so they also get trigrams.
import { normalizeSearchText } from '@majung/common/rules/searchText.js';
import { buildOpaqueBindingSql } from '../../database/queries.js';

const hasHangul = (text) => /\p{Script=Hangul}/u.test(text);

function listGrams(text, gramLength) {
  const characters = [...text];
  return characters
    .slice(gramLength - 1)
    .map((_character, index) => characters.slice(index, index + gramLength).join(''));
}

function listIndexedGrams(text) {
  const trigrams = listGrams(text, 3).filter((trigram) => !hasHangul(trigram));
  return [...text, ...listGrams(text, 2), ...trigrams];
}

/** Each gram costs an index look-up, so this returns only as many as cover the word. */
function listQueryGrams(word) {
  const gramLength = Math.min([...word].length, hasHangul(word) ? 2 : 3);
  const grams = listGrams(word, gramLength);
  return grams.filter((_gram, index) => index % gramLength === 0 || index === grams.length - 1);
}

/** Returns the `searchText` and `searchGrams` column values for a row's searchable `texts`. */
export function buildSearchColumns(texts) {
  const normalizedTexts = texts.filter(Boolean).map(normalizeSearchText);
  const grams = normalizedTexts.flatMap(listIndexedGrams);
  return { searchText: normalizedTexts.join(' '), searchGrams: [...new Set(grams)] };
}

export function listSearchWords(query) {
  const words = query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
  // A query of only punctuation is searched as typed, and so matches nothing.
  return words.length > 0 ? words : [query];
}

/** Returns every n-gram that a row has if it matches `query`. */
export function listRequiredGrams(query) {
  return listSearchWords(query).flatMap(listIndexedGrams);
}

/** Returns the bindings for the conditions below. Every word of `query` must occur, in any order. */
export function getSearchBindings(query) {
  const searchWords = listSearchWords(query);
  return {
    searchPatterns: searchWords.map((word) => `%${word.replace(/[%_\\]/g, '\\$&')}%`),
    searchGrams: [...new Set(searchWords.flatMap(listQueryGrams))],
  };
}

/** The indexed condition, which selects a superset of the matches. */
export function buildGramMatchSql(tableAlias) {
  return `${tableAlias}.search_grams @> ${buildOpaqueBindingSql('searchGrams', 'text[]')}`;
}

/** The exact condition, which uses no index. The cast makes ALL read an array and not rows. */
export function buildTextMatchSql(tableAlias) {
  return `${tableAlias}.search_text LIKE ALL (CAST(${buildOpaqueBindingSql('searchPatterns', 'text[]')} AS text[]))`;
}

export function buildSearchSql(tableAlias) {
  return `(${buildGramMatchSql(tableAlias)} AND ${buildTextMatchSql(tableAlias)})`;
}
