import { buildMediaListSql } from '../mediaModel.js';

/**
 * The `photo` of the post and the `comment_text` that the `data` of the alias `notification` names.
 * They are read with the entry, so that deleted or removed content also disappears from inboxes.
 */
export const NOTIFICATION_PREVIEW_COLUMNS_SQL = `(
  SELECT ${buildMediaListSql('post', 'posts.id')} -> 0 FROM posts
  WHERE posts.id = CAST(notification.data ->> 'postId' AS uuid) AND moderation_state <> 'removed'
) AS photo, (
  SELECT text FROM comments
  WHERE comments.id = CAST(notification.data ->> 'commentId' AS uuid) AND moderation_state = 'visible'
) AS comment_text`;
