// A search has two plans. A scan in sort order soon fills a page with a common term's matches. The
// n-gram index returns all matches for sorting, which suits a rare term. A sample of the list's texts
// chooses between them, so an outdated sample costs time but never changes a result.
import sumBy from 'lodash-es/sumBy.js';
import { LRUCache } from 'lru-cache';
import { buildOpaqueBindingSql, queryRows } from '../../database/queries.js';
import { listSearchWords } from './textSearch.js';

export const SAMPLE_SIZE = 1000;
const SAMPLED_TEXT_LENGTH = 500;
const SAMPLE_LIFETIME_MS = 5 * 60_000;
const MAX_CACHED_SAMPLE_COUNT = 500;
const MAX_CACHED_CHARACTER_COUNT = 10_000_000;
// A scan may read this many times the rows that the rarest common term needs.
const SCAN_LIMIT_FACTOR = 3;
const UNLIMITED_ROW_COUNT = 2 ** 31 - 1;

export const SCAN_LIMIT_SQL = buildOpaqueBindingSql('scanLimit', 'integer');

export function createSearchSampleCache() {
  return new LRUCache({
    ttl: SAMPLE_LIFETIME_MS,
    max: MAX_CACHED_SAMPLE_COUNT,
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: (texts) => 1 + sumBy(texts, 'length'),
  });
}

async function loadSample({ database, searchSampleCache }, { sampleKey, sampleSql }, bindings) {
  const cachedTexts = searchSampleCache.get(sampleKey);
  if (cachedTexts) return cachedTexts;
  const rows = await queryRows(
    database,
    `SELECT left(search_text, ${SAMPLED_TEXT_LENGTH}) AS text FROM ${sampleSql} LIMIT ${SAMPLE_SIZE}`,
    bindings,
  );
  const texts = rows.map(({ text }) => text);
  searchSampleCache.set(sampleKey, texts);
  return texts;
}

function hasMatchCount(texts, query, minMatchCount) {
  const words = listSearchWords(query);
  let matchCount = 0;
  for (const text of texts) {
    if (words.every((word) => text.includes(word))) matchCount += 1;
    if (matchCount >= minMatchCount) return true;
  }
  return false;
}

/**
 * Returns a page of the matches of `bindings.query`. `search` has:
 * - `sampleSql`, the FROM, WHERE and ORDER BY of the list's rows, and the `sampleKey` that names them
 * - `minCommonShare`, the share of matching rows from which the scan is faster
 * - `queryScannedPage(scanLimit)`, which reads at most `scanLimit` rows, and `queryIndexedPage()`
 */
export async function querySearchPage(context, search, bindings) {
  const { minCommonShare, queryScannedPage, queryIndexedPage } = search;
  const texts = await loadSample(context, search, bindings);
  if (texts.length < SAMPLE_SIZE) return queryScannedPage(UNLIMITED_ROW_COUNT);

  if (hasMatchCount(texts, bindings.query, minCommonShare * SAMPLE_SIZE)) {
    const scanLimit = Math.ceil((SCAN_LIMIT_FACTOR * bindings.limit) / minCommonShare);
    const page = await queryScannedPage(scanLimit);
    if (page.nextCursor) return page;
  }
  return queryIndexedPage();
}
