import { normalizeSearchText } from '@majung/common/rules/searchText.js';
import { insertOnce } from '../database/queries.js';
import { NEWEST_FIRST, queryPage } from './fragments/pagination.js';

const selectWords = (database) => database('flaggedWords').select('id', 'word', 'createdAt');

export function insertFlaggedWord(database, { word, createdAt }) {
  const searchText = normalizeSearchText(word);
  return insertOnce(database, 'flaggedWords', ['searchText'], { word, searchText, createdAt });
}

export function findFlaggedWord(database, id) {
  return selectWords(database).where({ id }).first();
}

/** Returns the number of deleted rows. */
export function deleteFlaggedWord(database, id) {
  return database('flaggedWords').where({ id }).delete();
}

export function listFlaggedWords(database, page) {
  return queryPage(database, NEWEST_FIRST, selectWords(database), page);
}

export function listAllWords(database) {
  return database('flaggedWords').orderBy('word').pluck('word');
}
