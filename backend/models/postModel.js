import { insertOnce, queryRow } from '../database/queries.js';
import { createTimeKeyset, NEWEST_FIRST, queryPage } from './fragments/pagination.js';
import { buildPostJsonSql } from './fragments/postJson.js';
import { buildVisibleAuthorJoinSql } from './fragments/visibility.js';
import { buildVisibleRowsSql } from './fragments/visibleRows.js';

const VISIBLE_AUTHOR_JOIN_SQL = buildVisibleAuthorJoinSql('posts');
const VISIBLE_POSTS_SQL = `(${buildVisibleRowsSql('posts')}) AS posts`;
const POST_JSON_SQL = buildPostJsonSql();

export function insertPost(database, values) {
  return insertOnce(database, 'posts', ['authorId', 'clientId'], values);
}

export async function findVisiblePost(database, { id, viewerId, now }) {
  const row = await queryRow(
    database,
    `SELECT ${POST_JSON_SQL} AS json FROM ${VISIBLE_POSTS_SQL} WHERE posts.id = :id`,
    { id, viewerId, now },
  );
  return row && JSON.parse(row.json);
}

/** Returns `{ authorId, caption }`, and nothing about the location. */
export function findVisiblePostSummary(database, { id, viewerId }) {
  return queryRow(
    database,
    `SELECT author_id, caption FROM posts ${VISIBLE_AUTHOR_JOIN_SQL} WHERE posts.id = :id`,
    { id, viewerId },
  );
}

export function findPostByClientId(database, { authorId, clientId }) {
  return database('posts').where({ authorId, clientId }).first('id');
}

export function lockPost(transaction, id) {
  return transaction('posts')
    .where({ id })
    .forNoKeyUpdate()
    .first('caption', 'lat', 'lng', 'placeName', 'locationRevealAt');
}

export async function updatePost(database, id, changes) {
  await database('posts').where({ id }).update(changes);
}

export async function deletePostRow(database, id) {
  await database('posts').where({ id }).delete();
}

export function listPostsByAuthor(database, options) {
  return queryPage(
    database,
    NEWEST_FIRST,
    `SELECT id, created_at, ${POST_JSON_SQL} AS json FROM ${VISIBLE_POSTS_SQL}
     WHERE posts.author_id = :authorId`,
    options,
  );
}

export function countPostsByAuthor(database, { authorId, viewerId }) {
  return queryRow(
    database,
    `SELECT count(*) AS post_count, coalesce(sum(like_count), 0) AS like_count
     FROM posts ${VISIBLE_AUTHOR_JOIN_SQL} WHERE posts.author_id = :authorId`,
    { authorId, viewerId },
  );
}

export function listSavedPosts(database, options) {
  return queryPage(
    database,
    createTimeKeyset('saved_at'),
    `SELECT id, saves.created_at AS saved_at, ${POST_JSON_SQL} AS json
     FROM post_saves AS saves JOIN ${VISIBLE_POSTS_SQL} ON posts.id = saves.post_id
     WHERE saves.user_id = :viewerId`,
    options,
  );
}
