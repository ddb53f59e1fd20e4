import { listOpenRanges } from '@majung/common/rules/stores/openingHours.js';
import { insertOnce, queryRow } from '../database/queries.js';
import { buildDistanceKmSql } from './fragments/distance.js';
import { NEWEST_FIRST, OLDEST_FIRST, queryPage } from './fragments/pagination.js';
import { buildSearchColumns, buildSearchSql, getSearchBindings } from './fragments/textSearch.js';
import { buildVisibilitySql } from './fragments/visibility.js';
import { buildFirstMediaSql } from './mediaModel.js';
import { buildUserSummarySql } from './userModel.js';

export const VISIBILITY_SQL = buildVisibilitySql({ author: 'owner', content: 'businesses' });
const IS_LISTED_OR_OWN_SQL = `${VISIBILITY_SQL} AND (businesses.status = 'approved' OR owner.id = :viewerId)`;

const BUSINESSES_SQL = 'businesses JOIN users AS owner ON owner.id = businesses.owner_id';
const IS_LISTED_SQL = `(businesses.status = 'approved' AND ${VISIBILITY_SQL})`;
export const BUSINESS_PHOTO_SQL = buildFirstMediaSql('business', 'businesses.id');

/** Joins a store's current `promotion`, if it has one. It needs the binding `:now`. */
export const PROMOTION_JOIN_SQL = `LEFT JOIN LATERAL (
  SELECT text, end_date AS "endDate" FROM promotions
  WHERE promotion_periods @> CAST(:now AS timestamptz) AND business_id = businesses.id
    AND CAST(CAST(:now AS timestamptz) AT TIME ZONE time_zone AS date) BETWEEN start_date AND end_date
  ORDER BY promotions.created_at DESC LIMIT 1
) AS promotion ON true`;

/** Returns the response fields of a store's card. They need PROMOTION_JOIN_SQL. */
export function buildCardColumnsSql(chordSql) {
  return `businesses.id, owner_id AS "ownerId", name, category, specialty,
    ${BUSINESS_PHOTO_SQL} AS photo, lat, lng, ${buildDistanceKmSql(chordSql)} AS "distanceKm",
    country_code AS "countryCode", time_zone AS "timeZone", currency, offers, hours,
    CAST(delivery_fee AS text) AS "deliveryFee", is_paused AS "isPaused", status,
    to_json(promotion) AS promotion, promotion."endDate" AS "promoUntil"`;
}

const DETAIL_COLUMNS_SQL = `${buildCardColumnsSql()}, description, address, phone, delivery_minimum,
  delivery_radius_km, bank_qr, status_note, moderation_state, businesses.created_at,
  ${buildUserSummarySql('owner')} AS owner`;

/** Returns a business in any state. `isListed` says whether `viewerId` finds it in Stores. */
export function findBusiness(database, { id, viewerId, now }) {
  return queryRow(
    database,
    `SELECT ${DETAIL_COLUMNS_SQL}, ${IS_LISTED_SQL} AS is_listed
     FROM ${BUSINESSES_SQL} ${PROMOTION_JOIN_SQL}
     WHERE businesses.id = :id AND owner.deletion_requested_at IS NULL`,
    { id, viewerId, now },
  );
}

/** Selects `columnsSql` of the business `idSql` if it is listed for `:viewerId` or is their own. */
export function buildVisibleBusinessSql(columnsSql, idSql) {
  return `SELECT ${columnsSql} FROM ${BUSINESSES_SQL}
    WHERE businesses.id = ${idSql} AND ${IS_LISTED_OR_OWN_SQL}`;
}

export function findVisibleBusinessSummary(database, { id, viewerId }) {
  return queryRow(database, buildVisibleBusinessSql('owner_id, name, description', ':id'), {
    id,
    viewerId,
  });
}

/** Returns a page of businesses in any state, for their owner or an admin. */
export function listManagedBusinesses(database, { ownerId, status, query, now, ...page }) {
  const selection = database
    .select(database.raw(DETAIL_COLUMNS_SQL))
    .fromRaw(`${BUSINESSES_SQL} ${PROMOTION_JOIN_SQL}`, { now })
    .whereNull('owner.deletionRequestedAt');
  if (ownerId) selection.where({ ownerId });
  if (status) selection.where({ status });
  if (query) selection.whereRaw(buildSearchSql('businesses'), getSearchBindings(query));
  return queryPage(database, status === 'pending' ? OLDEST_FIRST : NEWEST_FIRST, selection, page);
}

/** Serializes the changes to a store, its menu and its new orders until the transaction ends. */
export function lockBusiness(transaction, id) {
  return transaction('businesses').where({ id }).forNoKeyUpdate().first('id');
}

export function findBusinessSettings(database, id) {
  return database('businesses')
    .where({ id })
    .first(
      'id',
      'ownerId',
      'name',
      'status',
      'currency',
      'lat',
      'lng',
      'countryCode',
      'timeZone',
      'bankQr',
    );
}

function buildColumns({ hours, ...fields }) {
  if (hours === undefined) return fields;
  const ranges = listOpenRanges(hours).map(({ start, end }) => `[${start},${end})`);
  return { ...fields, hours: hours && JSON.stringify(hours), openMinutes: `{${ranges.join()}}` };
}

export function insertBusiness(database, fields) {
  return insertOnce(database, 'businesses', ['ownerId', 'clientId'], buildColumns(fields));
}

export async function updateBusiness(database, id, changes) {
  if (Object.keys(changes).length === 0) return;
  await database('businesses').where({ id }).update(buildColumns(changes));
}

export async function incrementPopularity(database, id) {
  await database('businesses').where({ id }).increment('popularity');
}

export async function allocateOrderSequenceNumber(transaction, id) {
  const [{ lastOrderSequenceNumber }] = await transaction('businesses')
    .where({ id })
    .increment('lastOrderSequenceNumber')
    .returning('lastOrderSequenceNumber');
  return lastOrderSequenceNumber;
}

/** Indexes the store under its own names and those of its dishes. */
export async function refreshSearchColumns(transaction, id) {
  const { texts } = await queryRow(
    transaction,
    `SELECT ARRAY[name, specialty] || ARRAY(
       SELECT unnest(ARRAY[menu_items.name, local_name]) FROM menu_items WHERE business_id = :id
     ) AS texts FROM businesses WHERE id = :id`,
    { id },
  );
  await updateBusiness(transaction, id, buildSearchColumns(texts));
}

export async function findNearestCountryCode(database, { lat, lng }) {
  const { countryCode } = await queryRow(
    database,
    'SELECT country_code FROM cities ORDER BY point <-> to_unit_point(:lat, :lng) LIMIT 1',
    { lat, lng },
  );
  return countryCode;
}

/** An admin keeps the admin role. */
export async function grantBusinessRole(database, userId) {
  await database('users').where({ id: userId, role: 'user' }).update({ role: 'business' });
}
