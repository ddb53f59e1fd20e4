import { MAX_SEQUENCE_NUMBER } from '@majung/common/schemas/chatSchemas.js';
import { EVENT_CHANNEL } from '../database/eventBus.js';
import { buildOpaqueBindingSql, queryRow, queryRows } from '../database/queries.js';
import {
  CAN_SEND_SQL,
  IS_MESSAGE_VISIBLE_SQL,
  MEMBERSHIPS_SQL,
  MESSAGE_JSON_SQL,
  MESSAGES_SQL,
} from './fragments/chat.js';
import { queryPage } from './fragments/pagination.js';

/** Its data is the message's id. */
export const MESSAGE_STORED_EVENT = 'message.stored';

const SELECT_MEMBER_MESSAGES_SQL = `
  SELECT ${MESSAGE_JSON_SQL} AS message, ${IS_MESSAGE_VISIBLE_SQL} AS is_visible,
    message.sequence_number
  FROM ${MESSAGES_SQL}
  JOIN thread_members AS member ON member.thread_id = message.thread_id
  WHERE member.user_id = :viewerId AND message.sequence_number > member.cleared_sequence_number`;

/**
 * Checks access, numbers the message, stores it and publishes it in one statement. A concurrent
 * duplicate fails with a unique violation, which also undoes its increment, so numbers have no gaps.
 * Returns `{ insertedId, existingId, canSend }`; `canSend` is null for a non-member.
 */
export function insertMessage(database, { threadId, senderId, clientId, text, now }) {
  return queryRow(
    database,
    `WITH membership AS (
       SELECT ${CAN_SEND_SQL} AS can_send FROM ${MEMBERSHIPS_SQL}
       WHERE member.thread_id = :threadId AND member.user_id = :senderId
     ), existing AS (
       SELECT id FROM messages WHERE sender_id = :senderId AND client_id = :clientId
     ), numbered AS (
       UPDATE threads
       SET last_sequence_number = last_sequence_number + 1, updated_at = greatest(updated_at, :now)
       WHERE id = :threadId AND (SELECT can_send FROM membership) AND NOT EXISTS (SELECT FROM existing)
       RETURNING id, last_sequence_number, updated_at
     ), inserted AS (
       INSERT INTO messages (thread_id, sequence_number, created_at, sender_id, client_id, text)
       SELECT id, last_sequence_number, updated_at, :senderId, :clientId, :text FROM numbered
       RETURNING id, pg_notify(
         '${EVENT_CHANNEL}',
         CAST(json_build_object('type', '${MESSAGE_STORED_EVENT}', 'data', id) AS text)
       )
     )
     SELECT (SELECT id FROM inserted) AS inserted_id, (SELECT id FROM existing) AS existing_id,
            (SELECT can_send FROM membership) AS can_send`,
    { threadId, senderId, clientId, text, now },
  );
}

/** Returns `{ message, isVisible }` for a member of the message's thread. */
export function findMessage(database, { id, viewerId }) {
  return queryRow(database, `${SELECT_MEMBER_MESSAGES_SQL} AND message.id = :id`, { id, viewerId });
}

/**
 * Returns a page of rows like `findMessage`'s, between two exclusive bounds: from oldest to newest
 * with `afterSequenceNumber`, and otherwise from newest to oldest.
 */
export function listMessages(database, options) {
  const { afterSequenceNumber = 0, beforeSequenceNumber = MAX_SEQUENCE_NUMBER } = options;
  const direction = options.afterSequenceNumber === undefined ? 'DESC' : 'ASC';
  return queryPage(
    database,
    { direction, columns: { sequence_number: 'bigint' } },
    `${SELECT_MEMBER_MESSAGES_SQL} AND message.thread_id = :threadId
       AND message.sequence_number > ${buildOpaqueBindingSql('afterSequenceNumber', 'bigint')}
       AND message.sequence_number < ${buildOpaqueBindingSql('beforeSequenceNumber', 'bigint')}`,
    { ...options, afterSequenceNumber, beforeSequenceNumber },
  );
}

/** Returns `{ message, recipientIds }` for each of `ids`, in order within each thread. */
export function listDeliveries(database, ids) {
  return queryRows(
    database,
    `SELECT ${MESSAGE_JSON_SQL} AS message, to_json(ARRAY(
              SELECT member.user_id FROM thread_members AS member
              WHERE member.thread_id = message.thread_id AND ${IS_MESSAGE_VISIBLE_SQL}
            )) AS recipient_ids
     FROM ${MESSAGES_SQL} WHERE message.id = ANY (:ids) ORDER BY message.sequence_number`,
    { ids },
  );
}
