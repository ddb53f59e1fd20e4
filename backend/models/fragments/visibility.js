const buildBlockedUserIdsSql = (viewerIdSql) => `ARRAY(
  SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerIdSql}
  UNION ALL
  SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerIdSql}
)`;

/**
 * Returns the condition under which the user bound as `:viewerId` (null for a guest) may see
 * something. `author` is the alias of its author's `users` row. `content`, if given, is the alias
 * of a row with `moderation_state`: content hidden by reports stays visible to its author.
 * `viewerIdSql` names a column instead, in a query about several viewers.
 */
export function buildVisibilitySql({ author, content, viewerIdSql = ':viewerId' }) {
  const authorCondition = `${author}.is_active AND ${author}.id <> ALL (${buildBlockedUserIdsSql(viewerIdSql)})`;
  if (!content) return `(${authorCondition})`;
  return `(${authorCondition} AND ${content}.moderation_state <> 'removed'
    AND (${content}.moderation_state = 'visible' OR ${author}.id = ${viewerIdSql}))`;
}

/**
 * Joins the `author` of each row of `content` and keeps the rows that `:viewerId` may see. `OFFSET 0`
 * makes it a nested loop, which keeps their order and reads only as many authors as a page needs.
 */
export function buildVisibleAuthorJoinSql(content) {
  return `CROSS JOIN LATERAL (
    SELECT id, display_name, avatar_media_id FROM users AS author
    WHERE author.id = ${content}.author_id AND ${buildVisibilitySql({ author: 'author', content })}
    OFFSET 0
  ) AS author`;
}
