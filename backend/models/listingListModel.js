// Each page of listings is one statement.
import { LISTING_TYPES } from '@majung/common/content/listingSections.js';
import { isRangeField, listFilterFields } from '@majung/common/rules/listings.js';
import mapValues from 'lodash-es/mapValues.js';
import memoize from 'lodash-es/memoize.js';
import { buildLiteralsByValue, buildOpaqueBindingSql } from '../database/queries.js';
import { listGramPrefixes } from './fragments/listingGrams.js';
import { buildListingColumnsSql } from './fragments/listingJson.js';
import {
  buildPageSql,
  buildScannedOrIndexedPageSql,
  createTimeKeyset,
  queryPage,
  ROW_LIMIT_SQL,
} from './fragments/pagination.js';
import { buildTextMatchSql, getSearchBindings } from './fragments/textSearch.js';
import { buildVisibleRowsSql } from './fragments/visibleRows.js';
import { VISIBLE_LISTINGS_SQL } from './listingModel.js';

const SAMPLED_ROW_COUNT = 800;
const MIN_COMMON_MATCH_COUNT = 3;
const MAX_SCANNED_ROWS_PER_RESULT = 400;
const SCAN_LIMIT_SQL = `${ROW_LIMIT_SQL} * ${MAX_SCANNED_ROWS_PER_RESULT}`;
// Unlike `ALL`, this makes the planner prefer an ordered index scan to a sort.
const NO_LIMIT_SQL = '(SELECT CAST(NULL AS integer))';
const UNSCOPED_INDEX_PREDICATE_SQL = "title <> ''";
// Within one statement, a row's `ctid` finds it again without an index.
const SELECT_LISTINGS_SQL = 'SELECT ctid AS row_address, * FROM listings';

function defineSort(valueSql, valueType, direction) {
  return { valueSql, keyset: { direction, columns: { sort_value: valueType, id: 'uuid' } } };
}

// Each expression has an index. A listing without a price or a date sorts last.
const SORTS = {
  latest: defineSort('created_at', 'timestamptz', 'DESC'),
  soonest: defineSort("coalesce(starts_at, '9999-01-01Z')", 'timestamptz', 'ASC'),
  lowestPrice: defineSort('coalesce(local_price, 1e30)', 'float8', 'ASC'),
  highestPrice: defineSort('coalesce(local_price, -1)', 'float8', 'DESC'),
};

const LITERAL_BY_TYPE = buildLiteralsByValue(LISTING_TYPES);

const FILTERS = [
  ['status', 'text', 'status ='],
  ['startsAfter', 'timestamptz', `${SORTS.soonest.valueSql} >`],
  ['priceMin', 'float8', 'local_price >='],
  ['priceMax', 'float8', 'local_price <='],
  ['detailsPredicate', 'jsonpath', 'details @@'],
];
// A null binding turns its filter off, so that every combination shares one prepared statement.
const FILTER_SQL = FILTERS.map(([name, type, comparisonSql]) => {
  const bindingSql = buildOpaqueBindingSql(name, type);
  return `(${bindingSql} IS NULL OR ${comparisonSql} ${bindingSql})`;
}).join(' AND ');

const joinConditions = (conditions) => conditions.filter(Boolean).join(' AND ') || 'true';

/** Selects the columns that the sort, the filters and visibility read. */
function buildCandidatesSql({ sort }, sourceSql) {
  return `SELECT row_address, id, author_id, moderation_state, status, local_price, starts_at, details,
      search_text, ${SORTS[sort].valueSql} AS sort_value
    FROM (${sourceSql}) AS listings`;
}

function buildScopeSql({ type, countryCode, cityId, authorId }) {
  const hasScopedIndex = authorId || (type && countryCode);
  return joinConditions([
    type && `type = ${LITERAL_BY_TYPE[type]}`,
    countryCode && `country_code = ${buildOpaqueBindingSql('countryCode', 'text')}`,
    cityId && `city_id = ${buildOpaqueBindingSql('cityId', 'text')}`,
    authorId && 'author_id = :authorId',
    !hasScopedIndex && UNSCOPED_INDEX_PREDICATE_SQL,
  ]);
}

function buildOrderedScanSql(options, limitSql) {
  return buildPageSql(
    SORTS[options.sort].keyset,
    buildCandidatesSql(options, `${SELECT_LISTINGS_SQL} WHERE ${buildScopeSql(options)}`),
    limitSql,
  );
}

/** `OFFSET 0` keeps this scan off the sort's index. */
function buildGramScanSql(options) {
  return buildCandidatesSql(
    options,
    `SELECT listings.* FROM unnest(${buildOpaqueBindingSql('gramPrefixes', 'text[]')}) AS prefix, LATERAL (
       ${SELECT_LISTINGS_SQL}
       WHERE search_grams @> ARRAY(SELECT prefix || unnest(${buildOpaqueBindingSql('searchGrams', 'text[]')}))
       OFFSET 0
     ) AS listings WHERE ${buildScopeSql(options)}`,
  );
}

/** The matches are sorted before the join, so that only a page's worth of authors is read. */
function buildMatchPageSql(options, candidatesSql) {
  const { keyset } = SORTS[options.sort];
  const conditionSql = joinConditions([
    options.query && buildTextMatchSql('listings'),
    options.hasFilters && FILTER_SQL,
  ]);
  const matchesSql = `SELECT * FROM (${candidatesSql}) AS listings WHERE ${conditionSql}`;
  const visibleMatchesSql = buildVisibleRowsSql(`(${buildPageSql(keyset, matchesSql, 'ALL')})`);
  return buildPageSql(
    keyset,
    `SELECT row_address, id, author, sort_value FROM (${visibleMatchesSql}) AS listings`,
  );
}

/** A search scans only if its term is common in a sample of the first rows, or these are all rows. */
function buildSortKeysSql(options) {
  if (!options.query) return buildMatchPageSql(options, buildOrderedScanSql(options, NO_LIMIT_SQL));

  const isCommonSql = `EXISTS (SELECT FROM sample WHERE is_match OFFSET ${MIN_COMMON_MATCH_COUNT - 1})`;
  const isExhaustiveSql = `(SELECT count(*) < ${SAMPLED_ROW_COUNT} FROM sample)`;
  const scannedPageSql = buildMatchPageSql(options, buildOrderedScanSql(options, SCAN_LIMIT_SQL));
  const pageSql = buildScannedOrIndexedPageSql(
    `SELECT * FROM (${scannedPageSql}) AS page WHERE ${isCommonSql} OR ${isExhaustiveSql}`,
    buildMatchPageSql(options, buildGramScanSql(options)),
    isExhaustiveSql,
  );
  return `WITH sample AS (
      SELECT ${buildTextMatchSql('listings')} AS is_match
      FROM (${buildOrderedScanSql(options, `(SELECT ${SAMPLED_ROW_COUNT})`)}) AS listings
    )
    SELECT * FROM (${pageSql}) AS page`;
}

function buildListSql(options) {
  const columnsSql = buildListingColumnsSql(LITERAL_BY_TYPE[options.type]);
  return `SELECT ${columnsSql}, sort_value FROM (${buildSortKeysSql(options)}) AS page,
    LATERAL (SELECT *, page.author FROM listings WHERE ctid = row_address OFFSET 0) AS listings`;
}

const getListSql = memoize(buildListSql, JSON.stringify);

/** Reduces `options` to what the SQL text depends on. The other values are bindings. */
function getSqlOptions({ sort, type, countryCode, cityId, authorId, query, ...filters }) {
  const hasFilters = FILTERS.some(([name]) => filters[name] !== null);
  return {
    sort,
    type,
    hasFilters,
    ...mapValues({ countryCode, cityId, authorId, query }, Boolean),
  };
}

/** Returns the section's filters as a JSON path predicate: `$.fuel == "diesel" && $.year >= 2018`. */
function buildDetailsPredicate(options) {
  if (!options.type) return null;
  const comparisons = listFilterFields(options.type)
    .filter(({ name }) => name !== 'price')
    .flatMap(({ name, kind }) =>
      isRangeField({ kind })
        ? [
            [name, '>=', options[`${name}Min`]],
            [name, '<=', options[`${name}Max`]],
          ]
        : [[name, '==', options[name]]],
    )
    .filter(([, , value]) => value !== undefined && value !== null)
    .map(([name, operator, value]) => `$.${name} ${operator} ${JSON.stringify(value)}`);
  return comparisons.join(' && ') || null;
}

/** `options` is a parsed `listingQuerySchema` with `viewerId`, `now` and an optional `authorId`. */
export function listListings(database, options) {
  const { query, status = null, priceMin = null, priceMax = null } = options;
  const bindings = {
    ...options,
    ...(query && getSearchBindings(query)),
    // The soonest meetup is the first that has not started.
    firstPageKey: options.sort === 'soonest' ? [options.now] : null,
    status,
    priceMin,
    priceMax,
    startsAfter: status === 'active' && !options.authorId ? options.now : null,
    detailsPredicate: buildDetailsPredicate(options),
    gramPrefixes: listGramPrefixes(options),
  };
  return queryPage(
    database,
    SORTS[options.sort].keyset,
    getListSql(getSqlOptions(bindings)),
    bindings,
  );
}

export function listFavoriteListings(database, options) {
  return queryPage(
    database,
    createTimeKeyset('sort_value'),
    `SELECT ${buildListingColumnsSql()}, favorite.created_at AS sort_value
     FROM listing_favorites AS favorite JOIN ${VISIBLE_LISTINGS_SQL} ON listings.id = favorite.listing_id
     WHERE favorite.user_id = :viewerId`,
    options,
  );
}
