import { queryRow } from '../database/queries.js';
import { createTimeKeyset, OLDEST_FIRST, queryPage } from './fragments/pagination.js';
import { SNAPSHOT_SQL } from './reportSnapshotModel.js';

const CASE_DETAILS_SQL = `
  (SELECT json_build_object(
     'id', id, 'displayName', display_name, 'avatarMediaId', avatar_media_id, 'role', role,
     'isSuspended', suspended_at IS NOT NULL
   ) FROM users WHERE id = author_id) AS author,
  (SELECT count(*) FROM reports WHERE case_id = report_cases.id) AS report_count,
  ARRAY(SELECT reason FROM reports WHERE case_id = report_cases.id
        GROUP BY reason ORDER BY count(*) DESC, reason) AS reasons,
  (SELECT ${SNAPSHOT_SQL} FROM reports WHERE case_id = report_cases.id
   ORDER BY created_at, id LIMIT 1) AS snapshot`;

/** Returns the target's open case, which stays locked until `transaction` ends. */
export function upsertOpenCase(transaction, bindings) {
  return queryRow(
    transaction,
    `INSERT INTO report_cases (target_type, target_id, author_id, link, created_at)
     VALUES (:targetType, :targetId, :authorId, :link, :createdAt)
     ON CONFLICT (target_type, target_id) WHERE state = 'open'
     DO UPDATE SET author_id = EXCLUDED.author_id
     RETURNING id, target_type, target_id, author_id, link`,
    bindings,
  );
}

export async function updateCase(database, id, changes) {
  await database('reportCases').where({ id }).update(changes);
}

export function findHiddenContentCase(database, { targetType, targetId, authorId }) {
  return database('reportCases')
    .where({ targetType, targetId, authorId, state: 'open', contentState: 'hidden' })
    .first('id');
}

function selectCases(database) {
  return database('reportCases').select('*', database.raw(CASE_DETAILS_SQL));
}

export function findCase(database, id) {
  return selectCases(database).where({ id }).first();
}

export async function lockCase(transaction, id) {
  await transaction('reportCases').where({ id }).forUpdate().select('id');
}

/** Open cases are listed longest waiting first, and resolved cases latest first. */
export function listCases(database, { state, ...page }) {
  const keyset = state === 'open' ? OLDEST_FIRST : createTimeKeyset('resolved_at');
  return queryPage(database, keyset, selectCases(database).where({ state }), page);
}
