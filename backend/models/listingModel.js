import { insertOnce, queryRow, queryRows } from '../database/queries.js';
import { buildListingColumnsSql, getListingJson } from './fragments/listingJson.js';
import { buildVisibleAuthorJoinSql } from './fragments/visibility.js';
import { buildVisibleRowsSql } from './fragments/visibleRows.js';
import { buildFirstMediaSql } from './mediaModel.js';

const MAX_LOCAL_PRICE_DRIFT = 0.01;

const VISIBLE_AUTHOR_JOIN_SQL = buildVisibleAuthorJoinSql('listings');
export const VISIBLE_LISTINGS_SQL = `(${buildVisibleRowsSql('listings')}) AS listings`;

export function buildListingSubjectSql(idSql) {
  return `SELECT json_build_object(
      'title', title, 'link', '/listings/' || listings.id, 'type', type, 'status', status,
      'price', CAST(price AS text), 'currency', currency, 'startsAt', starts_at, 'details', details,
      'photo', ${buildFirstMediaSql('listing', 'listings.id')}
    )
    FROM listings ${VISIBLE_AUTHOR_JOIN_SQL} WHERE listings.id = ${idSql}`;
}

export function insertListing(database, values) {
  return insertOnce(database, 'listings', ['authorId', 'clientId'], values);
}

export async function findVisibleListing(database, { id, viewerId }) {
  const row = await queryRow(
    database,
    `SELECT ${buildListingColumnsSql()} FROM ${VISIBLE_LISTINGS_SQL} WHERE listings.id = :id`,
    { id, viewerId },
  );
  return row && JSON.parse(getListingJson(row));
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
