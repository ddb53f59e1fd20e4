// These fragments use the aliases `thread`, `member` (the viewer's membership), `message` and `sender`.
import { buildFirstMediaSql } from '../mediaModel.js';
import { buildUserSummarySql } from '../userModel.js';
import { buildIsoInstantSql } from './json.js';
import { buildVisibilitySql } from './visibility.js';

const MEMBER_ID_SQL = 'member.user_id';

export const MEMBERSHIPS_SQL = `thread_members AS member
  JOIN threads AS thread ON thread.id = member.thread_id`;

/** A message loses its sender as soon as that user asks for deletion. */
export const MESSAGES_SQL = `messages AS message
  LEFT JOIN users AS sender ON sender.id = message.sender_id AND sender.deletion_requested_at IS NULL`;

export const MESSAGE_JSON_SQL = `json_build_object(
  'id', message.id,
  'threadId', message.thread_id,
  'sequenceNumber', message.sequence_number,
  'clientId', message.client_id,
  'senderId', sender.id,
  'sender', CASE WHEN sender.id IS NOT NULL THEN ${buildUserSummarySql('sender')} END,
  'text', message.text,
  'photo', ${buildFirstMediaSql('message', 'message.id')},
  'createdAt', ${buildIsoInstantSql('message.created_at')},
  'isHidden', false
)`;

export const IS_MESSAGE_VISIBLE_SQL = `CASE
  WHEN sender.id IS NULL THEN message.moderation_state = 'visible'
  ELSE ${buildVisibilitySql({ author: 'sender', content: 'message', viewerIdSql: MEMBER_ID_SQL })}
END`;

/** The other member of a two-person thread, or null after a block, a suspension or a deletion. */
export const REACHABLE_COUNTERPART_ID_SQL = `(
  SELECT users.id FROM thread_members JOIN users ON users.id = thread_members.user_id
  WHERE NOT thread.is_group AND thread_members.thread_id = thread.id AND users.id <> member.user_id
    AND ${buildVisibilitySql({ author: 'users', viewerIdSql: MEMBER_ID_SQL })}
)`;

export const CAN_SEND_SQL = `(thread.is_group OR ${REACHABLE_COUNTERPART_ID_SQL} IS NOT NULL)`;

export const SELECT_UNREAD_MESSAGES_SQL = `
  SELECT FROM ${MESSAGES_SQL}
  WHERE message.thread_id = member.thread_id
    AND message.sequence_number > greatest(member.read_sequence_number, member.cleared_sequence_number)
    AND message.sender_id IS DISTINCT FROM member.user_id
    AND ${IS_MESSAGE_VISIBLE_SQL}`;
