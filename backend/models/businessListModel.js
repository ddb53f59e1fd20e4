import mapValues from 'lodash-es/mapValues.js';
import memoize from 'lodash-es/memoize.js';
import { buildOpaqueBindingSql } from '../database/queries.js';
import { buildCardColumnsSql, IS_LISTED_SQL, PROMOTION_JOIN_SQL } from './businessModel.js';
import {
  buildChordSql,
  buildNearestSql,
  buildWithinRadiusSql,
  getDistanceBindings,
} from './fragments/distance.js';
import { buildRowJsonTextSql } from './fragments/json.js';
import {
  buildAfterCursorSql,
  buildCursorValueSql,
  buildPageSql,
  buildScannedOrIndexedPageSql,
  queryPage,
  ROW_LIMIT_SQL,
} from './fragments/pagination.js';
import { buildGramMatchSql, buildTextMatchSql, getSearchBindings } from './fragments/textSearch.js';

const PROMOTION_RADIUS_KM = 5;
const MAX_SCANNED_ROWS_PER_RESULT = 25;
const SCAN_LIMIT_SQL = `${ROW_LIMIT_SQL} * ${MAX_SCANNED_ROWS_PER_RESULT}`;

// `ranked_at` is the first page's instant, so a promotion that starts or ends later moves no store.
const NEARBY_KEYSET = {
  direction: 'ASC',
  columns: { ranked_at: 'timestamptz', tier: 'bigint', chord: 'float8', id: 'uuid' },
};
const POPULAR_KEYSET = { direction: 'DESC', columns: { popularity: 'bigint', id: 'uuid' } };

const RANKED_AT_SQL = buildCursorValueSql(NEARBY_KEYSET, 'ranked_at');
// The first condition selects the partial index of stores with promotions.
const IS_PROMOTED_NEARBY_SQL = `(promotion_periods <> '{}'
  AND promotion_periods @> ${RANKED_AT_SQL} AND ${buildWithinRadiusSql('point')})`;

// Within one statement, a row's `ctid` finds it again without an index.
const SELECT_BUSINESSES_SQL = 'SELECT ctid AS row_address, * FROM businesses';
const ALL_BUSINESSES_SQL = `(${SELECT_BUSINESSES_SQL})`;
// `OFFSET 0` keeps this scan on the n-gram index and off the sort's.
const GRAM_MATCHES_SQL = `(${SELECT_BUSINESSES_SQL} WHERE ${buildGramMatchSql('businesses')} OFFSET 0)`;

const LOCAL_TIME_SQL = '(CAST(:now AS timestamptz) AT TIME ZONE time_zone)';
const SQL_BY_FILTER = {
  category: `category = ${buildOpaqueBindingSql('category', 'text')}`,
  service: 'CAST(offers -> CAST(:service AS text) AS boolean)',
  query: buildTextMatchSql('businesses'),
  openNow: `open_minutes @> CAST(date_part('dow', ${LOCAL_TIME_SQL}) * 1440
    + date_part('hour', ${LOCAL_TIME_SQL}) * 60 + date_part('minute', ${LOCAL_TIME_SQL}) AS integer)`,
};

// A list has `buildCandidatesSql(tableSql)`, which selects its stores with the keyset's columns, and
// `buildFirstRowsSql(sourceSql, limitSql)`, which selects the first of them after the cursor.
function defineTierList(tier, conditionSql) {
  return {
    keyset: NEARBY_KEYSET,
    buildCandidatesSql: (tableSql) => `
      SELECT *, ${RANKED_AT_SQL} AS ranked_at, ${tier} AS tier, ${buildChordSql('point')} AS chord
      FROM ${tableSql} AS businesses WHERE status = 'approved' AND ${conditionSql}`,
    buildFirstRowsSql: (sourceSql, limitSql) =>
      buildNearestSql({ sourceSql, conditionSql: buildAfterCursorSql(NEARBY_KEYSET), limitSql }),
  };
}

function definePopularList({ countryCode }) {
  return {
    keyset: POPULAR_KEYSET,
    buildCandidatesSql: (tableSql) => `SELECT * FROM ${tableSql} AS businesses
      WHERE status = 'approved' AND ${countryCode ? 'country_code = :countryCode' : 'true'}`,
    buildFirstRowsSql: (sourceSql, limitSql) => buildPageSql(POPULAR_KEYSET, sourceSql, limitSql),
  };
}

const PROMOTED_TIER = defineTierList(0, IS_PROMOTED_NEARBY_SQL);
const UNPROMOTED_TIER = defineTierList(1, `NOT ${IS_PROMOTED_NEARBY_SQL}`);

/** Selects the sort keys of the first rows of `candidatesSql` that are listed and match `filters`. */
function buildMatchPageSql(
  list,
  filters,
  candidatesSql = list.buildCandidatesSql(ALL_BUSINESSES_SQL),
) {
  const activeNames = Object.keys(SQL_BY_FILTER).filter((name) => filters[name]);
  // Unlike a join, the subquery runs only for the rows that are read before the page is full.
  const isListedSql = `(SELECT ${IS_LISTED_SQL} FROM users AS owner WHERE owner.id = owner_id)`;
  return list.buildFirstRowsSql(
    `SELECT row_address, ${Object.keys(list.keyset.columns)} FROM (${candidatesSql}) AS businesses
     WHERE ${[...activeNames.map((name) => SQL_BY_FILTER[name]), isListedSql].join(' AND ')}`,
    ROW_LIMIT_SQL,
  );
}

/** Like `buildMatchPageSql`, for a list that is too long to scan for a rare search term. */
function buildSearchablePageSql(list, filters) {
  if (!filters.query) return buildMatchPageSql(list, filters);
  const scanSql = list.buildFirstRowsSql(
    list.buildCandidatesSql(ALL_BUSINESSES_SQL),
    SCAN_LIMIT_SQL,
  );
  return buildScannedOrIndexedPageSql(
    buildMatchPageSql(list, filters, scanSql),
    buildMatchPageSql(list, filters, list.buildCandidatesSql(GRAM_MATCHES_SQL)),
  );
}

function buildCardsSql(sortKeysSql, chordSql) {
  const cardSql = `SELECT ${buildCardColumnsSql(chordSql)}
    FROM businesses ${PROMOTION_JOIN_SQL} WHERE businesses.ctid = row_address`;
  return `SELECT *, ${buildRowJsonTextSql(cardSql)} AS json FROM (${sortKeysSql}) AS sort_keys`;
}

function buildNearbySql(filters) {
  const tiersSql = `WITH promoted AS (${buildMatchPageSql(PROMOTED_TIER, filters)})
    SELECT * FROM promoted
    UNION ALL
    SELECT * FROM (${buildSearchablePageSql(UNPROMOTED_TIER, filters)}) AS unpromoted
    WHERE (SELECT count(*) < :rowLimit FROM promoted)`;
  return buildCardsSql(buildPageSql(NEARBY_KEYSET, tiersSql), 'chord');
}

function buildPopularSql(filters) {
  return buildCardsSql(buildSearchablePageSql(definePopularList(filters), filters));
}

const getNearbySql = memoize(buildNearbySql, JSON.stringify);
const getPopularSql = memoize(buildPopularSql, JSON.stringify);

/** The SQL text depends only on which filters are set. Their values are bindings. */
function queryCardPage(database, keyset, getSql, options) {
  const { category, service, query, openNow, countryCode } = options;
  const filters = mapValues({ category, service, query, openNow, countryCode }, Boolean);
  return queryPage(database, keyset, getSql(filters), {
    ...options,
    ...(query && getSearchBindings(query)),
  });
}

/** Lists the stores promoted within 5 km, then all others, each tier nearest first. */
export function listNearbyBusinesses(database, options) {
  return queryCardPage(database, NEARBY_KEYSET, getNearbySql, {
    ...options,
    ...getDistanceBindings({ ...options, radiusKm: PROMOTION_RADIUS_KM }),
    firstPageKey: [options.now, -1],
  });
}

/** Lists the most popular stores of `countryCode`, or of all countries without one. */
export function listPopularBusinesses(database, options) {
  return queryCardPage(database, POPULAR_KEYSET, getPopularSql, options);
}
