// A snapshot refers to the reported media by id. When its author replaces or deletes that media, the
// row keeps its `owner_id` and takes the owner type `reportSnapshot`, so that its files stay until
// the case is resolved.
import { queryRows } from '../database/queries.js';

const IS_UNDER_REVIEW_SQL = `EXISTS (
  SELECT FROM report_cases JOIN reports ON reports.case_id = report_cases.id
  WHERE state = 'open' AND target_id = CAST(media.owner_id AS text)
    AND media.id = ANY (snapshot_media_ids)
)`;

/** SQL for `{ title, text, media }` of a row of `reports`. A resolved case has no media. */
export const SNAPSHOT_SQL = `json_build_object(
  'title', snapshot_title,
  'text', snapshot_text,
  'media', ARRAY(
    SELECT json_build_object('id', media.id, 'kind', media.kind, 'placeholder', media.placeholder)
    FROM media WHERE media.id = ANY (snapshot_media_ids)
      AND EXISTS (SELECT FROM report_cases WHERE id = reports.case_id AND state = 'open')
    ORDER BY array_position(snapshot_media_ids, media.id)
  )
)`;

export function listOwnerMediaIds(database, { ownerType, ownerId }) {
  return database('media').where({ ownerType, ownerId }).orderBy('sortIndex').pluck('id');
}

export async function isMediaUnderReview(database, id) {
  return Boolean(await database('media').where({ id }).whereRaw(IS_UNDER_REVIEW_SQL).first('id'));
}

/** Hands the owner's reported media that is not among `mediaIds` over to the snapshots. */
export async function retainReportedMedia(database, { ownerType, ownerId, mediaIds }) {
  await queryRows(
    database,
    `UPDATE media SET owner_type = 'reportSnapshot'
     WHERE owner_id = :ownerId AND owner_type = :ownerType AND id <> ALL (:mediaIds)
       AND ${IS_UNDER_REVIEW_SQL}`,
    { ownerType, ownerId, mediaIds },
  );
}

/** Empties old snapshots and notes, and leaves resolved cases' media to the media cleanup job. */
export async function clearSnapshots(database, resolvedBefore) {
  await queryRows(
    database,
    `UPDATE reports SET snapshot_title = '', snapshot_text = '', snapshot_media_ids = '{}', note = NULL
     FROM report_cases
     WHERE report_cases.id = case_id AND resolved_at < :resolvedBefore
       AND (concat(snapshot_title, snapshot_text, note) <> '' OR snapshot_media_ids <> '{}')`,
    { resolvedBefore },
  );
  await queryRows(
    database,
    `UPDATE media SET owner_type = NULL, owner_id = NULL, sort_index = NULL
     WHERE owner_type = 'reportSnapshot' AND NOT ${IS_UNDER_REVIEW_SQL}`,
  );
}
