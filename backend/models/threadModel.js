import { queryRow } from '../database/queries.js';
import { buildCappedCountSql } from './fragments/cappedCount.js';
import {
  CAN_SEND_SQL,
  IS_MESSAGE_VISIBLE_SQL,
  MEMBERSHIPS_SQL,
  MESSAGE_JSON_SQL,
  MESSAGES_SQL,
  SELECT_UNREAD_MESSAGES_SQL,
} from './fragments/chat.js';
import { createTimeKeyset, queryPage } from './fragments/pagination.js';
import { UNREAD_NOTIFICATION_COUNT_SQL } from './notificationModel.js';
import { buildUserSummarySql } from './userModel.js';

const IS_COUNTERPART_BLOCKED_SQL = `EXISTS (
  SELECT FROM blocks WHERE blocker_id = :viewerId AND blocked_id = counterpart.user_id
)`;

function buildSubjectSql(contentTypes) {
  const cases = Object.values(contentTypes)
    .filter(({ buildThreadSubjectSql }) => buildThreadSubjectSql)
    .map(
      ({ name, buildThreadSubjectSql }) =>
        `WHEN '${name}' THEN (${buildThreadSubjectSql('thread.subject_id')})`,
    );
  return `CASE thread.subject_type WHEN 'user' THEN CAST(NULL AS json) ${cases.join(' ')} END`;
}

function buildSelectThreadsSql(contentTypes) {
  return `
    SELECT thread.id, thread.subject_type, thread.subject_id, thread.is_group, thread.updated_at,
      thread.last_sequence_number, member.read_sequence_number, member.cleared_sequence_number,
      counterpart.summary AS counterpart,
      coalesce(counterpart.read_sequence_number, 0) AS counterpart_read_sequence_number,
      ${buildSubjectSql(contentTypes)} AS subject,
      ${CAN_SEND_SQL} AS can_send,
      to_json(ARRAY(
        SELECT user_id FROM thread_members JOIN users ON users.id = user_id
        WHERE thread_id = thread.id AND deletion_requested_at IS NULL
      )) AS member_ids,
      ${buildCappedCountSql(SELECT_UNREAD_MESSAGES_SQL)} AS unread_count,
      (
        SELECT ${MESSAGE_JSON_SQL} FROM ${MESSAGES_SQL}
        WHERE message.thread_id = thread.id AND ${IS_MESSAGE_VISIBLE_SQL}
          AND message.sequence_number > member.cleared_sequence_number
        ORDER BY message.sequence_number DESC LIMIT 1
      ) AS last_message
    FROM ${MEMBERSHIPS_SQL}
    LEFT JOIN LATERAL (
      SELECT ${buildUserSummarySql('users')} AS summary, read_sequence_number, user_id, is_active
      FROM thread_members JOIN users ON users.id = user_id
      WHERE NOT thread.is_group AND thread_id = thread.id AND user_id <> member.user_id
        AND deletion_requested_at IS NULL
      LIMIT 1
    ) AS counterpart ON true
    WHERE member.user_id = :viewerId`;
}

export function findThread(database, contentTypes, { id, viewerId }) {
  return queryRow(database, `${buildSelectThreadsSql(contentTypes)} AND thread.id = :id`, {
    id,
    viewerId,
  });
}

/**
 * Omits a two-person thread without messages, or with a user who is suspended or whom the viewer has
 * blocked. The blocked user keeps the thread, from which they can report the other.
 */
export function listThreads(database, contentTypes, options) {
  return queryPage(
    database,
    createTimeKeyset('updated_at'),
    `${buildSelectThreadsSql(contentTypes)}
       AND (thread.is_group OR thread.last_sequence_number > member.cleared_sequence_number)
       AND (counterpart.summary IS NULL OR (counterpart.is_active AND NOT ${IS_COUNTERPART_BLOCKED_SQL}))`,
    options,
  );
}

/** Returns the unread `{ threadCount, notificationCount }`. */
export function countUnreadItems(database, viewerId) {
  return queryRow(
    database,
    `SELECT count(*) AS thread_count, ${UNREAD_NOTIFICATION_COUNT_SQL} AS notification_count
     FROM thread_members AS member, LATERAL (${SELECT_UNREAD_MESSAGES_SQL} LIMIT 1) AS unread
     WHERE member.user_id = :viewerId`,
    { viewerId },
  );
}

/**
 * Creates the thread and the memberships that do not exist yet, and returns the thread's id. A
 * subject has one group thread, whose `memberPairHash` is null, and one thread for each pair.
 * A new member can read the earlier messages, which do not count as unread.
 */
export async function upsertThread(database, bindings) {
  const { id } = await queryRow(
    database,
    `WITH thread AS (
       INSERT INTO threads (subject_type, subject_id, member_pair_hash, updated_at)
       VALUES (:subjectType, :subjectId, :memberPairHash, :now)
       -- DO NOTHING would not return the existing row.
       ON CONFLICT (subject_type, subject_id, member_pair_hash)
       DO UPDATE SET updated_at = threads.updated_at
       RETURNING id, last_sequence_number
     ), members AS (
       INSERT INTO thread_members (thread_id, user_id, read_sequence_number)
       SELECT id, unnest(CAST(:memberIds AS uuid[])), last_sequence_number FROM thread
       ON CONFLICT DO NOTHING
     )
     SELECT id FROM thread`,
    bindings,
  );
  return id;
}

/** Deletes the two-person threads, with their messages, whose accounts have both been erased. */
export async function deleteOrphanedThreads(database) {
  await database('threads')
    .where({ isGroup: false })
    .whereRaw('NOT EXISTS (SELECT FROM thread_members WHERE thread_id = threads.id)')
    .delete();
}
