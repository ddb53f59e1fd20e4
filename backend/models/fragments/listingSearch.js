// The two plans of searchPlan.js. Each selects the matching listings with their `sort_value`.
import { buildOpaqueBindingSql } from '../../database/queries.js';
import { listGramPrefixes } from './listingGrams.js';
import { buildFilterSql, buildScopeSql, SORTS } from './listingScope.js';
import { buildPageSql } from './pagination.js';
import { SCAN_LIMIT_SQL } from './searchPlan.js';
import { computeSearchSignature, SIGNATURE_MATCH_SQL } from './searchSignature.js';
import { buildTextMatchSql, getSearchBindings, listRequiredGrams } from './textSearch.js';

/** Looks up the sorted keys of `keysSql` one by one, so that only a page's worth of rows is read. */
function buildMatchesSql(options, keysSql) {
  return `SELECT * FROM (${keysSql}) AS candidate JOIN LATERAL (
      SELECT * FROM listings
      WHERE id = candidate.id AND ${buildTextMatchSql('listings')} AND ${buildFilterSql(options)}
      OFFSET 0
    ) AS listings USING (id)`;
}

/** The indexes of the latest listings hold all that is read of a row whose signature does not match. */
export function buildScannedMatchesSql(options) {
  const { keyset, valueSql } = SORTS[options.sort];
  const entriesSql = `SELECT id, ${valueSql} AS sort_value, search_signature
    FROM listings WHERE ${buildScopeSql(options)}`;
  return buildMatchesSql(
    options,
    `SELECT id, sort_value FROM (${buildPageSql(keyset, entriesSql, SCAN_LIMIT_SQL)}) AS entry
     WHERE ${SIGNATURE_MATCH_SQL}`,
  );
}

export function getScanBindings({ query }, scanLimit) {
  const searchSignature = computeSearchSignature(listRequiredGrams(query));
  return { scanLimit, searchSignature, ...getSearchBindings(query) };
}

/** `OFFSET 0` keeps this scan on the n-gram index and off the sort's. */
export function buildIndexedMatchesSql(options) {
  const { keyset, valueSql } = SORTS[options.sort];
  const keysSql = `SELECT id, sort_value
    FROM unnest(${buildOpaqueBindingSql('gramPrefixes', 'text[]')}) AS prefix, LATERAL (
      SELECT id, ${valueSql} AS sort_value, ${buildScopeSql(options)} AS is_in_scope FROM listings
      WHERE search_grams @> ARRAY(SELECT prefix || unnest(${buildOpaqueBindingSql('searchGrams', 'text[]')}))
        AND ${buildFilterSql(options)}
      OFFSET 0
    ) AS listings
    WHERE is_in_scope`;
  return buildMatchesSql(options, buildPageSql(keyset, keysSql, 'ALL'));
}

export function getIndexBindings(options) {
  return { gramPrefixes: listGramPrefixes(options), ...getSearchBindings(options.query) };
}
