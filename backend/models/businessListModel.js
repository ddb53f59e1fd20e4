import mapValues from 'lodash-es/mapValues.js';
import memoize from 'lodash-es/memoize.js';
import { buildOpaqueBindingSql } from '../database/queries.js';
import { buildCardColumnsSql, PROMOTION_JOIN_SQL, VISIBILITY_SQL } from './businessModel.js';
import {
  buildChordSql,
  buildNearestSql,
  buildWithinRadiusSql,
  getDistanceBindings,
} from './fragments/distance.js';
import { buildRowJsonTextSql } from './fragments/json.js';
import { buildPageSql, queryPage, ROW_LIMIT_SQL } from './fragments/pagination.js';
import { querySearchPage, SCAN_LIMIT_SQL } from './fragments/searchPlan.js';
import { buildGramMatchSql, buildTextMatchSql, getSearchBindings } from './fragments/textSearch.js';

const PROMOTION_RADIUS_KM = 5;
const MIN_COMMON_SHARE = 0.02;

// `ranked_at` is the first page's instant, so a promotion that starts or ends later moves no store.
const NEARBY_KEYSET = {
  direction: 'ASC',
  columns: { ranked_at: 'timestamptz', tier: 'bigint', chord: 'float8', id: 'uuid' },
};
const POPULAR_KEYSET = { direction: 'DESC', columns: { popularity: 'bigint', id: 'uuid' } };

const RANKED_AT_SQL = 'CAST(:cursor_ranked_at AS timestamptz)';
// The first condition selects the partial index of stores with promotions.
const IS_PROMOTED_NEARBY_SQL = `(promotion_periods <> '{}'
  AND promotion_periods @> ${RANKED_AT_SQL} AND ${buildWithinRadiusSql('point')})`;

const LOCAL_TIME_SQL = '(CAST(:now AS timestamptz) AT TIME ZONE time_zone)';
const SQL_BY_FILTER = {
  category: `category = ${buildOpaqueBindingSql('category', 'text')}`,
  service: 'CAST(offers -> CAST(:service AS text) AS boolean)',
  query: buildTextMatchSql('businesses'),
  openNow: `open_minutes @> CAST(date_part('dow', ${LOCAL_TIME_SQL}) * 1440
    + date_part('hour', ${LOCAL_TIME_SQL}) * 60 + date_part('minute', ${LOCAL_TIME_SQL}) AS integer)`,
};

// Unlike a join, the subquery runs only for the rows that are read before the page is full.
const IS_VISIBLE_SQL = `(SELECT ${VISIBILITY_SQL} FROM users AS owner WHERE owner.id = owner_id)`;
const CHORD_COLUMN_SQL = `${buildChordSql('point')} AS chord`;

/** Within one statement, a row's `ctid` finds it again without an index. */
function buildCandidatesSql(filters, sortKeysSql, conditionSql) {
  const activeNames = Object.keys(SQL_BY_FILTER).filter((name) => filters[name]);
  const isMatchSql = activeNames.map((name) => SQL_BY_FILTER[name]).join(' AND ') || 'true';
  return `SELECT ctid AS row_address, id, ${sortKeysSql}, owner_id, moderation_state,
      ${isMatchSql} AS is_match
    FROM businesses WHERE status = 'approved' AND ${conditionSql}`;
}

function buildVisibleMatchesSql(candidatesSql) {
  return `SELECT * FROM (${candidatesSql}) AS businesses WHERE is_match AND ${IS_VISIBLE_SQL}`;
}

/** `OFFSET 0` keeps this scan on the n-gram index and off the sort's. */
function buildIndexedMatchesSql(keyset, candidatesSql) {
  const gramMatchesSql = `${candidatesSql} AND ${buildGramMatchSql('businesses')} OFFSET 0`;
  return buildVisibleMatchesSql(buildPageSql(keyset, gramMatchesSql, 'ALL'));
}

function buildTierPageSql(filters, { tier, conditionSql, hasScanLimit }) {
  const isAfterCursorSql = `(${tier}, chord, id) > (CAST(:cursor_tier AS bigint), :cursor_chord, :cursor_id)`;
  const buildNextRowsSql = (sourceSql, limitSql) =>
    buildNearestSql({ sourceSql, conditionSql: isAfterCursorSql, limitSql });
  const candidatesSql = buildCandidatesSql(filters, CHORD_COLUMN_SQL, conditionSql);
  const scanSql = hasScanLimit ? buildNextRowsSql(candidatesSql, SCAN_LIMIT_SQL) : candidatesSql;
  return `SELECT row_address, ${RANKED_AT_SQL} AS ranked_at, ${tier} AS tier, chord, id
    FROM (${buildNextRowsSql(buildVisibleMatchesSql(scanSql), ROW_LIMIT_SQL)}) AS nearest`;
}

function buildNearbyKeysSql(filters) {
  if (filters.usesGramIndex) {
    const sortKeysSql = `${RANKED_AT_SQL} AS ranked_at,
      CASE WHEN ${IS_PROMOTED_NEARBY_SQL} THEN 0 ELSE 1 END AS tier, ${CHORD_COLUMN_SQL}`;
    return buildIndexedMatchesSql(NEARBY_KEYSET, buildCandidatesSql(filters, sortKeysSql, 'true'));
  }
  const promotedSql = buildTierPageSql(filters, { tier: 0, conditionSql: IS_PROMOTED_NEARBY_SQL });
  const unpromotedSql = buildTierPageSql(filters, {
    tier: 1,
    conditionSql: `NOT ${IS_PROMOTED_NEARBY_SQL}`,
    hasScanLimit: filters.query,
  });
  return `WITH promoted AS (${promotedSql})
    SELECT * FROM promoted
    UNION ALL
    ${unpromotedSql} WHERE (SELECT count(*) < :rowLimit FROM promoted)`;
}

function buildPopularKeysSql(filters) {
  const conditionSql = filters.countryCode ? 'country_code = :countryCode' : 'true';
  const candidatesSql = buildCandidatesSql(filters, 'popularity', conditionSql);
  if (filters.usesGramIndex) return buildIndexedMatchesSql(POPULAR_KEYSET, candidatesSql);
  return buildVisibleMatchesSql(
    filters.query ? buildPageSql(POPULAR_KEYSET, candidatesSql, SCAN_LIMIT_SQL) : candidatesSql,
  );
}

function defineList(keyset, buildKeysSql, chordSql) {
  const cardSql = buildRowJsonTextSql(`SELECT ${buildCardColumnsSql(chordSql)}
    FROM businesses ${PROMOTION_JOIN_SQL} WHERE businesses.ctid = row_address`);
  const buildSql = (filters) => `SELECT ${Object.keys(keyset.columns)}, ${cardSql} AS json
    FROM (${buildKeysSql(filters)}) AS sort_keys`;
  return { keyset, getSql: memoize(buildSql, JSON.stringify) };
}

const NEARBY_LIST = defineList(NEARBY_KEYSET, buildNearbyKeysSql, 'chord');
const POPULAR_LIST = defineList(POPULAR_KEYSET, buildPopularKeysSql);

/** The SQL text depends only on which filters are set. Their values are bindings. */
function queryCardPage(database, { keyset, getSql }, options) {
  const { category, service, query, openNow, countryCode, usesGramIndex } = options;
  const filters = { category, service, query, openNow, countryCode, usesGramIndex };
  return queryPage(database, keyset, getSql(mapValues(filters, Boolean)), options);
}

function listCards(context, list, options) {
  if (!options.query) return queryCardPage(context.database, list, options);
  const queryMatchPage = (plan) =>
    queryCardPage(
      context.database,
      list,
      Object.assign(plan, options, getSearchBindings(options.query)),
    );
  const search = {
    sampleKey: 'businesses',
    // Ids are random.
    sampleSql: 'businesses ORDER BY id',
    minCommonShare: MIN_COMMON_SHARE,
    queryScannedPage: (scanLimit) => queryMatchPage({ scanLimit }),
    queryIndexedPage: () => queryMatchPage({ usesGramIndex: true }),
  };
  return querySearchPage(context, search, options);
}

/** Lists the stores promoted within 5 km, then all others, each tier nearest first. */
export function listNearbyBusinesses(context, options) {
  const { lat, lng, now } = options;
  return listCards(context, NEARBY_LIST, {
    firstPageKey: [now, -1],
    ...options,
    ...getDistanceBindings({ lat, lng, radiusKm: PROMOTION_RADIUS_KM }),
  });
}

/** Lists the most popular stores of `countryCode`, or of all countries without one. */
export function listPopularBusinesses(context, options) {
  return listCards(context, POPULAR_LIST, options);
}
