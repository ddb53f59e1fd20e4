import { isRangeField, listFilterFields } from '@majung/common/rules/listings.js';
import mapValues from 'lodash-es/mapValues.js';
import memoize from 'lodash-es/memoize.js';
import { buildListingColumnsSql } from './fragments/listingJson.js';
import { buildFilterSql, buildScopeSql, LITERAL_BY_TYPE, SORTS } from './fragments/listingScope.js';
import * as listingSearch from './fragments/listingSearch.js';
import { createTimeKeyset, queryPage } from './fragments/pagination.js';
import { querySearchPage } from './fragments/searchPlan.js';
import { buildVisibleRowsSql } from './fragments/visibleRows.js';
import { VISIBLE_LISTINGS_SQL } from './listingModel.js';

const MIN_COMMON_SHARE = 0.004;

function buildScopeRowsSql(options) {
  return `SELECT *, ${SORTS[options.sort].valueSql} AS sort_value FROM listings
    WHERE ${buildScopeSql(options)} AND ${buildFilterSql(options)}`;
}

const ROWS_SQL_BUILDERS = {
  scope: buildScopeRowsSql,
  scannedMatches: listingSearch.buildScannedMatchesSql,
  indexedMatches: listingSearch.buildIndexedMatchesSql,
};

function buildListSql(options) {
  const rowsSql = ROWS_SQL_BUILDERS[options.sourceName](options);
  return `SELECT ${buildListingColumnsSql(LITERAL_BY_TYPE[options.type])}, sort_value
    FROM (${buildVisibleRowsSql(`(${rowsSql})`)}) AS listings`;
}

const getListSql = memoize(buildListSql, JSON.stringify);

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

function getFilterBindings(options) {
  const { status = null, priceMin = null, priceMax = null } = options;
  const startsAfter = status === 'active' && !options.authorId ? options.now : null;
  return {
    status,
    priceMin,
    priceMax,
    startsAfter,
    detailsPredicate: buildDetailsPredicate(options),
  };
}

function queryListingPage(database, sourceName, options, sourceBindings) {
  const { sort, type, countryCode, cityId, authorId } = options;
  const filterBindings = getFilterBindings(options);
  // The SQL text depends only on these. The other values are bindings.
  const listSql = getListSql({
    sourceName,
    sort,
    type,
    hasFilters: Object.values(filterBindings).some((value) => value !== null),
    ...mapValues({ countryCode, cityId, authorId }, Boolean),
  });
  return queryPage(database, SORTS[sort].keyset, listSql, {
    // The soonest meetup is the first that has not started.
    firstPageKey: sort === 'soonest' ? [options.now] : null,
    ...options,
    ...filterBindings,
    ...sourceBindings,
  });
}

function searchListings(context, options) {
  const { database } = context;
  const { type, countryCode, cityId } = options;
  const search = {
    sampleKey: `listings/${type}/${countryCode}/${cityId}`,
    sampleSql: `listings WHERE ${buildScopeSql(options)} ORDER BY created_at DESC`,
    minCommonShare: MIN_COMMON_SHARE,
    queryScannedPage: (scanLimit) =>
      queryListingPage(
        database,
        'scannedMatches',
        options,
        listingSearch.getScanBindings(options, scanLimit),
      ),
    queryIndexedPage: () =>
      queryListingPage(
        database,
        'indexedMatches',
        options,
        listingSearch.getIndexBindings(options),
      ),
  };
  return querySearchPage(context, search, options);
}

/** `options` is a parsed `listingQuerySchema` with `viewerId`, `now` and an optional `authorId`. */
export function listListings(context, options) {
  if (options.query) return searchListings(context, options);
  return queryListingPage(context.database, 'scope', options);
}

export function listFavoriteListings({ database }, options) {
  return queryPage(
    database,
    createTimeKeyset('sort_value'),
    `SELECT ${buildListingColumnsSql()}, favorite.created_at AS sort_value
     FROM listing_favorites AS favorite JOIN ${VISIBLE_LISTINGS_SQL} ON listings.id = favorite.listing_id
     WHERE favorite.user_id = :viewerId`,
    options,
  );
}
