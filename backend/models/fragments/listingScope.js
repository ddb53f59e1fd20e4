// A scope is the part of the listings that one index range holds: a section in a country or a city, or
// an author's listings. A filter is checked for each row.
import { LISTING_TYPES } from '@majung/common/content/listingSections.js';
import { buildLiteralsByValue, buildOpaqueBindingSql } from '../../database/queries.js';

const UNSCOPED_INDEX_PREDICATE_SQL = "title <> ''";

function defineSort(valueSql, valueType, direction) {
  return { valueSql, keyset: { direction, columns: { sort_value: valueType, id: 'uuid' } } };
}

// Each expression has an index. A listing without a price or a date sorts last.
export const SORTS = {
  latest: defineSort('created_at', 'timestamptz', 'DESC'),
  soonest: defineSort("coalesce(starts_at, '9999-01-01Z')", 'timestamptz', 'ASC'),
  lowestPrice: defineSort('coalesce(local_price, 1e30)', 'float8', 'ASC'),
  highestPrice: defineSort('coalesce(local_price, -1)', 'float8', 'DESC'),
};

export const LITERAL_BY_TYPE = buildLiteralsByValue(LISTING_TYPES);

export function buildScopeSql({ type, countryCode, cityId, authorId }) {
  const hasScopedIndex = authorId || (type && countryCode);
  const conditions = [
    type && `type = ${LITERAL_BY_TYPE[type]}`,
    countryCode && `country_code = ${buildOpaqueBindingSql('countryCode', 'text')}`,
    cityId && `city_id = ${buildOpaqueBindingSql('cityId', 'text')}`,
    authorId && 'author_id = :authorId',
    !hasScopedIndex && UNSCOPED_INDEX_PREDICATE_SQL,
  ];
  return conditions.filter(Boolean).join(' AND ');
}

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

export function buildFilterSql({ hasFilters }) {
  return hasFilters ? FILTER_SQL : 'true';
}
