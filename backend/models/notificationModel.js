import { queryRow, queryRows } from '../database/queries.js';
import { buildCappedCountSql } from './fragments/cappedCount.js';
import { queryPage } from './fragments/pagination.js';
import { buildVisibilitySql } from './fragments/visibility.js';
import { buildFirstMediaSql } from './mediaModel.js';
import { buildUserSummarySql } from './userModel.js';

const INBOX_KEYSET = { direction: 'DESC', columns: { sequence_number: 'bigint' } };

const VISIBLE_NOTIFICATIONS_SQL = `
  FROM notifications AS notification
  LEFT JOIN users AS actor ON actor.id = notification.actor_id
  WHERE notification.user_id = :viewerId
    AND (actor.id IS NULL OR ${buildVisibilitySql({ author: 'actor' })})`;

// Not copied into `data`, so that deleted or removed content also disappears from inboxes.
const PREVIEW_COLUMNS_SQL = `(
  SELECT ${buildFirstMediaSql('post', 'posts.id')} FROM posts
  WHERE posts.id = CAST(notification.data ->> 'postId' AS uuid) AND moderation_state <> 'removed'
) AS photo, (
  SELECT text FROM comments
  WHERE comments.id = CAST(notification.data ->> 'commentId' AS uuid) AND moderation_state = 'visible'
) AS comment_text`;

const SELECT_NOTIFICATIONS_SQL = `
  SELECT notification.id, sequence_number, kind, data, link, is_read, notification.created_at,
         CASE WHEN actor.id IS NOT NULL THEN ${buildUserSummarySql('actor')} END AS actor,
         ${PREVIEW_COLUMNS_SQL}
  ${VISIBLE_NOTIFICATIONS_SQL}`;

export async function insertNotification(database, { data, ...values }) {
  const [{ id }] = await database('notifications')
    .insert({ ...values, data: JSON.stringify(data) })
    .returning('id');
  return id;
}

export async function hasNotification(database, values) {
  return Boolean(await database('notifications').where(values).first('id'));
}

export function findNotification(database, { id, viewerId }) {
  return queryRow(database, `${SELECT_NOTIFICATIONS_SQL} AND notification.id = :id`, {
    id,
    viewerId,
  });
}

export function listNotifications(database, options) {
  return queryPage(database, INBOX_KEYSET, SELECT_NOTIFICATIONS_SQL, options);
}

/** Counts the unread entries of `:viewerId`. */
export const UNREAD_NOTIFICATION_COUNT_SQL = buildCappedCountSql(
  `SELECT ${VISIBLE_NOTIFICATIONS_SQL} AND NOT is_read`,
);

export async function markNotificationsRead(database, { userId, sequenceNumber }) {
  await queryRows(
    database,
    `UPDATE notifications SET is_read = true
     WHERE user_id = :userId AND NOT is_read AND sequence_number <= :sequenceNumber`,
    { userId, sequenceNumber },
  );
}

export async function deleteNotificationsBefore(database, cutoffTime) {
  await database('notifications').where('createdAt', '<', cutoffTime).delete();
}
