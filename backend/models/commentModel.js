import { insertOnce, queryRow } from '../database/queries.js';
import { buildCappedCountSql } from './fragments/cappedCount.js';
import { NEWEST_FIRST, queryPage } from './fragments/pagination.js';
import { buildVisibilitySql } from './fragments/visibility.js';
import { buildUserSummarySql } from './userModel.js';

const VISIBLE_COMMENTS_SQL = `comments JOIN users AS commenter ON commenter.id = comments.author_id
  AND ${buildVisibilitySql({ author: 'commenter', content: 'comments' })}`;

const COMMENT_COLUMNS_SQL = `comments.id, client_id, target_type, target_id, text, moderation_state,
  comments.created_at, ${buildUserSummarySql('commenter')} AS author`;

/** Counts the comments on `targetIdSql` that `:viewerId` may see. */
export function buildCommentCountSql(targetIdSql) {
  return buildCappedCountSql(
    `SELECT FROM ${VISIBLE_COMMENTS_SQL} WHERE target_id = ${targetIdSql}`,
  );
}

export function insertComment(database, values) {
  return insertOnce(database, 'comments', ['authorId', 'clientId'], values);
}

/** Does not check the visibility of the comment's target. */
export function findVisibleComment(database, { id, viewerId }) {
  return queryRow(
    database,
    `SELECT ${COMMENT_COLUMNS_SQL} FROM ${VISIBLE_COMMENTS_SQL} WHERE comments.id = :id`,
    { id, viewerId },
  );
}

export function listComments(database, options) {
  return queryPage(
    database,
    NEWEST_FIRST,
    `SELECT ${COMMENT_COLUMNS_SQL} FROM ${VISIBLE_COMMENTS_SQL} WHERE target_id = :targetId`,
    options,
  );
}

export async function deleteCommentRow(database, id) {
  await database('comments').where({ id }).delete();
}
