import { insertOnce, queryRow, queryRows } from '../database/queries.js';
import { buildCommentCountSql } from './commentModel.js';
import { buildVisibleAuthorJoinSql } from './fragments/visibility.js';
import { buildVisibleRowsSql } from './fragments/visibleRows.js';
import { buildMediaListSql } from './mediaModel.js';
import { ATTENDANCE_JSON_SQL } from './meetupAttendeeModel.js';

const MAX_LOCAL_PRICE_DRIFT = 0.01;

const VISIBLE_AUTHOR_JOIN_SQL = buildVisibleAuthorJoinSql('listings');
export const VISIBLE_LISTINGS_SQL = `(${buildVisibleRowsSql('listings')}) AS listings`;

/**
 * Selects the input of `serializeListing` from a relation `listings` made by `buildVisibleRowsSql`.
 * With a literal as `typeSql`, the planner drops the other sections' subqueries.
 */
export const buildListingColumnsSql = (typeSql = 'listings.type') => `
  listings.id, listings.author_id, listings.type, listings.status, listings.title, listings.body,
  listings.country_code, listings.city_id, listings.neighborhood, listings.price, listings.currency,
  listings.starts_at, listings.details, listings.moderation_state, listings.created_at,
  listings.author,
  ${buildMediaListSql('listing', 'listings.id')} AS media,
  (SELECT count(*) FROM listing_favorites WHERE listing_id = listings.id) AS favorite_count,
  (SELECT true FROM listing_favorites WHERE listing_id = listings.id AND user_id = :viewerId) IS TRUE
    AS is_favorite,
  (
    SELECT count(*) FROM threads
    WHERE subject_type = 'listing' AND subject_id = listings.id
      AND NOT is_group AND last_sequence_number > 0
  ) AS chat_count,
  CASE ${typeSql} WHEN 'travelInfo' THEN ${buildCommentCountSql('listings.id')} ELSE 0 END
    AS comment_count,
  CASE ${typeSql} WHEN 'meetup' THEN ${ATTENDANCE_JSON_SQL} END AS attendance`;

export function buildListingSubjectSql(idSql) {
  return `SELECT json_build_object(
      'title', title, 'link', '/listings/' || listings.id, 'type', type, 'status', status,
      'price', CAST(price AS text), 'currency', currency, 'startsAt', starts_at, 'details', details,
      'photo', ${buildMediaListSql('listing', 'listings.id')} -> 0
    )
    FROM listings ${VISIBLE_AUTHOR_JOIN_SQL} WHERE listings.id = ${idSql}`;
}

export function insertListing(database, values) {
  return insertOnce(database, 'listings', ['authorId', 'clientId'], values);
}

export function findVisibleListing(database, { id, viewerId }) {
  return queryRow(
    database,
    `SELECT ${buildListingColumnsSql()} FROM ${VISIBLE_LISTINGS_SQL} WHERE listings.id = :id`,
    { id, viewerId },
  );
}

export function findVisibleListingSummary(database, { id, viewerId }) {
  return queryRow(
    database,
    `SELECT author_id, type, title, body, neighborhood, details
     FROM listings ${VISIBLE_AUTHOR_JOIN_SQL} WHERE listings.id = :id`,
    { id, viewerId },
  );
}

/** Serializes the writes to a listing and to its attendees until the transaction ends. */
export async function lockListing(transaction, id) {
  await transaction('listings').where({ id }).forNoKeyUpdate().first('id');
}

export async function updateListing(database, id, changes) {
  await database('listings').where({ id }).update(changes);
}

export async function deleteListing(database, id) {
  await database('listings').where({ id }).delete();
}

export async function insertFavorite(database, values) {
  await database('listingFavorites').insert(values).onConflict().ignore();
}

export async function deleteFavorite(database, { listingId, userId }) {
  await database('listingFavorites').where({ listingId, userId }).delete();
}

/** Returns each `{ countryCode, currency }` in which a listing is priced. */
export function listPriceCurrencies(database) {
  return database('listings').distinct('countryCode', 'currency').whereNotNull('price');
}

/** Skips a price that has barely moved, because an update rewrites the row's search index entries. */
export async function updateLocalPrices(database, { countryCode, currency, rate }) {
  await queryRows(
    database,
    `UPDATE listings SET local_price = price * :rate
     WHERE country_code = :countryCode AND currency = :currency AND price IS NOT NULL
       AND (abs(local_price - price * :rate) <= local_price * ${MAX_LOCAL_PRICE_DRIFT}) IS NOT TRUE`,
    { countryCode, currency, rate },
  );
}

/** Returns the ids of the users who have a thread about the listing. */
export async function listThreadMemberIds(database, listingId) {
  const rows = await database('threads')
    .join('threadMembers', 'threadMembers.threadId', 'threads.id')
    .where({ subjectType: 'listing', subjectId: listingId })
    .distinct('userId');
  return rows.map(({ userId }) => userId);
}

/** Returns `{ listingCount }` of the listings that the viewer may see. */
export function countListingsByAuthor(database, { authorId, viewerId }) {
  return queryRow(
    database,
    `SELECT count(*) AS listing_count FROM listings ${VISIBLE_AUTHOR_JOIN_SQL}
     WHERE listings.author_id = :authorId`,
    { authorId, viewerId },
  );
}
