import { PUBLIC_URL_SQL } from '../database/createDatabase.js';
import { queryRow, queryRows } from '../database/queries.js';
import { buildRowJsonSql } from './fragments/json.js';

const URL_COLUMNS_SQL = `concat(${PUBLIC_URL_SQL}, '/media/', media.id, '/file') AS url,
  concat(${PUBLIC_URL_SQL}, '/media/', media.id, '/thumbnail') AS "thumbnailUrl"`;

/** Selects the response fields of an owner's media. `ownerType` and `ownerIdSql` must be constants. */
function buildOwnerMediaSql(ownerType, ownerIdSql) {
  return `SELECT media.id, media.kind, ${URL_COLUMNS_SQL}, width, height,
      duration_ms AS "durationMs", placeholder
    FROM media WHERE media.owner_id = ${ownerIdSql} AND media.owner_type = '${ownerType}'
    ORDER BY media.sort_index`;
}

/** Returns SQL for an owner's first media as JSON, or null. */
export function buildFirstMediaSql(ownerType, ownerIdSql) {
  return buildRowJsonSql(`${buildOwnerMediaSql(ownerType, ownerIdSql)} LIMIT 1`);
}

/** Returns the one-row relation `media_list` with the `items`, `ids` and `has_video` of an owner. */
export function buildMediaListSql(ownerType, ownerIdSql) {
  return `(
    SELECT coalesce(array_agg(media), '{}') AS items, coalesce(array_agg(id), '{}') AS ids,
      bool_or(kind = 'video') AS has_video
    FROM (${buildOwnerMediaSql(ownerType, ownerIdSql)}) AS media
  ) AS media_list`;
}

export function findMedia(database, id) {
  return queryRow(
    database,
    `SELECT id, uploader_id, status, error_code, chunk_count, received_chunk_indexes, kind, width,
            height, duration_ms, placeholder, owner_type, owner_id, ${URL_COLUMNS_SQL}
     FROM media WHERE id = :id AND status <> 'deleted' AND uploader_id IS NOT NULL`,
    { id },
  );
}

/** Serializes one user's new uploads until the transaction ends. */
export async function lockUploads(transaction, uploaderId) {
  await queryRows(transaction, 'SELECT pg_advisory_xact_lock(hashtextextended(:key, 0))', {
    key: `uploads/${uploaderId}`,
  });
}

export function findUpload(transaction, { uploaderId, uploadId }) {
  return transaction('media')
    .where({ uploaderId, uploadId })
    .forUpdate()
    .first('*', transaction.raw(URL_COLUMNS_SQL));
}

/** Returns `{ uploadCount, byteCount }` of the user's uploads whose chunks are still stored. */
export function measureUnfinishedUploads(database, uploaderId) {
  return queryRow(
    database,
    `SELECT count(*) AS upload_count, coalesce(sum(received_byte_count), 0)::bigint AS byte_count
     FROM media
     WHERE uploader_id = :uploaderId AND owner_id IS NULL AND status IN ('uploading', 'processing')`,
    { uploaderId },
  );
}

export async function insertUpload(database, values) {
  await database('media').insert(values);
}

/** Returns the updated row, or nothing when no row matches `conditions`. */
export async function updateMedia(database, conditions, changes) {
  const [media] = await database('media')
    .where(conditions)
    .update(changes)
    .returning(['*', database.raw(URL_COLUMNS_SQL)]);
  return media;
}

/** Starts a processing attempt. Returns nothing when the media is finished or leased. */
export function acquireLease(database, { id, now, leaseExpiresAt }) {
  return queryRow(
    database,
    `UPDATE media SET lease_expires_at = :leaseExpiresAt, attempt_count = attempt_count + 1
     WHERE id = :id AND status = 'processing'
       AND (lease_expires_at IS NULL OR lease_expires_at < :now)
     RETURNING id, kind, chunk_count, attempt_count`,
    { id, now, leaseExpiresAt },
  );
}

export function releaseExpiredLeases(database, now) {
  return database('media')
    .where({ status: 'processing' })
    .where('leaseExpiresAt', '<', now)
    .update({ leaseExpiresAt: null })
    .returning(['id', 'kind']);
}

export function lockMediaList(transaction, ids) {
  return transaction('media').whereIn('id', ids).orderBy('id').forNoKeyUpdate();
}

/** Makes `mediaIds` the owner's list, and marks its other media deleted. */
export async function replaceOwnerMedia(database, { ownerType, ownerId, mediaIds }) {
  await queryRows(
    database,
    `WITH detached AS (
       UPDATE media SET status = 'deleted', owner_type = NULL, owner_id = NULL, sort_index = NULL
       WHERE owner_id = :ownerId AND owner_type = :ownerType AND id <> ALL (:mediaIds)
     )
     UPDATE media
     SET owner_type = :ownerType, owner_id = :ownerId, sort_index = array_position(:mediaIds, id) - 1
     WHERE id = ANY (:mediaIds)`,
    { ownerType, ownerId, mediaIds },
  );
}

const DELETED_COLUMNS = { status: 'deleted', ownerType: null, ownerId: null, sortIndex: null };

/** Returns `{ id }`, or nothing unless the media is the user's and has never been attached. */
export async function markUploadDeleted(database, { id, uploaderId }) {
  const [media] = await database('media')
    .where({ id, uploaderId, ownerId: null })
    .whereNot({ status: 'deleted' })
    .update(DELETED_COLUMNS)
    .returning('id');
  return media;
}

export function markUserMediaDeleted(database, uploaderId) {
  return database('media').where({ uploaderId }).update(DELETED_COLUMNS).returning('id');
}

/** Marks abandoned media and that of erased accounts, and returns it with the detached media. */
export function markUnusedMediaDeleted(database, abandonedBefore) {
  return database('media')
    .whereRaw(`owner_id IS NULL AND (status = 'deleted' OR updated_at < ?)`, [abandonedBefore])
    .orWhereNull('uploaderId')
    .update(DELETED_COLUMNS)
    .returning('id');
}

export async function deleteMediaRow(database, id) {
  await database('media').where({ id }).delete();
}
