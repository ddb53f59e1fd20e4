import { queryRow, queryRows } from '../database/queries.js';

/**
 * Returns SQL for the JSON array of an owner's media, in order. `ownerType` and `ownerIdSql` must
 * be constants. Pass each item to `serializeMedia`.
 */
export function buildMediaListSql(ownerType, ownerIdSql) {
  return `to_json(ARRAY(
    SELECT json_build_object(
      'id', media.id, 'kind', media.kind, 'width', media.width, 'height', media.height,
      'durationMs', media.duration_ms, 'placeholder', media.placeholder
    )
    FROM media WHERE media.owner_id = ${ownerIdSql} AND media.owner_type = '${ownerType}'
    ORDER BY media.sort_index
  ))`;
}

export function findMedia(database, id) {
  return queryRow(
    database,
    `SELECT id, uploader_id, status, error_code, chunk_count, received_chunk_indexes, kind, width,
            height, duration_ms, placeholder, owner_type, owner_id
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
  return transaction('media').where({ uploaderId, uploadId }).forUpdate().first();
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
  const [media] = await database('media').where(conditions).update(changes).returning('*');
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
