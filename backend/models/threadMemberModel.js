import { queryRow, queryRows } from '../database/queries.js';
import {
  MEMBERSHIPS_SQL,
  REACHABLE_COUNTERPART_ID_SQL,
  SELECT_UNREAD_MESSAGES_SQL,
} from './fragments/chat.js';

export async function isThreadMember(database, { threadId, userId }) {
  return Boolean(await database('threadMembers').where({ threadId, userId }).first('userId'));
}

export async function deleteMember(database, { threadId, userId }) {
  await database('threadMembers').where({ threadId, userId }).delete();
}

export async function clearHistory(database, { threadId, userId, clearedSequenceNumber }) {
  await database('threadMembers')
    .where({ threadId, userId })
    .update({ clearedSequenceNumber, isReminderSent: false });
}

/**
 * Moves the read marker forward, at most to the last message. Returns `{ sequenceNumber,
 * counterpartId }`, or nothing for a non-member.
 */
export function advanceReadMarker(database, { threadId, userId, sequenceNumber }) {
  return queryRow(
    database,
    `UPDATE thread_members AS member
     SET read_sequence_number =
           greatest(read_sequence_number, least(:sequenceNumber, thread.last_sequence_number)),
         is_reminder_sent = is_reminder_sent AND read_sequence_number >= :sequenceNumber
     FROM threads AS thread
     WHERE thread.id = member.thread_id AND thread.id = :threadId AND member.user_id = :userId
     RETURNING read_sequence_number AS sequence_number,
               ${REACHABLE_COUNTERPART_ID_SQL} AS counterpart_id`,
    { threadId, userId, sequenceNumber },
  );
}

/**
 * Marks the memberships with an unread message sent between `sentAfter` and `sentBefore` as
 * reminded, and returns their `{ threadId, userId }`. Reading the thread resets the mark.
 */
export function claimReminders(database, { sentAfter, sentBefore }) {
  return queryRows(
    database,
    `UPDATE thread_members SET is_reminder_sent = true
     WHERE NOT is_reminder_sent AND (thread_id, user_id) IN (
       SELECT member.thread_id, member.user_id
       FROM ${MEMBERSHIPS_SQL}, LATERAL (
         ${SELECT_UNREAD_MESSAGES_SQL} AND message.created_at BETWEEN :sentAfter AND :sentBefore
         LIMIT 1
       ) AS unread
       WHERE thread.updated_at >= :sentAfter AND NOT member.is_reminder_sent
     )
     RETURNING thread_id, user_id`,
    { sentAfter, sentBefore },
  );
}
