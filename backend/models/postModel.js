import { insertOnce, queryRow } from '../database/queries.js';
import { buildCommentCountSql } from './commentModel.js';
import { createTimeKeyset, NEWEST_FIRST, queryPage } from './fragments/pagination.js';
import { buildVisibleAuthorJoinSql } from './fragments/visibility.js';
import { buildVisibleRowsSql } from './fragments/visibleRows.js';
import { buildMediaListSql } from './mediaModel.js';

const VISIBLE_AUTHOR_JOIN_SQL = buildVisibleAuthorJoinSql('posts');
const VISIBLE_POSTS_SQL = `(${buildVisibleRowsSql('posts')}) AS posts`;

export const IS_LOCATION_REVEALED_SQL = '((posts.location_reveal_instant > :now) IS NOT TRUE)';

/** The input of `serializePost`, from a relation `posts` made by `buildVisibleRowsSql`. */
export const POST_COLUMNS_SQL = `
  posts.id, posts.author, posts.category, posts.caption, posts.lat, posts.lng, posts.place_name,
  posts.location_reveal_at, posts.like_count, posts.moderation_state, posts.created_at,
  NOT ${IS_LOCATION_REVEALED_SQL} AS is_location_hidden,
  ${buildMediaListSql('post', 'posts.id')} AS media,
  ${buildCommentCountSql('posts.id')} AS comment_count,
  (SELECT true FROM post_likes WHERE post_id = posts.id AND user_id = :viewerId) IS TRUE
    AS is_liked,
  (SELECT true FROM post_saves WHERE post_id = posts.id AND user_id = :viewerId) IS TRUE
    AS is_saved`;

export function insertPost(database, values) {
  return insertOnce(database, 'posts', ['authorId', 'clientId'], values);
}

export function findVisiblePost(database, { id, viewerId, now }) {
  return queryRow(
    database,
    `SELECT ${POST_COLUMNS_SQL} FROM ${VISIBLE_POSTS_SQL} WHERE posts.id = :id`,
    { id, viewerId, now },
  );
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
    `SELECT ${POST_COLUMNS_SQL} FROM ${VISIBLE_POSTS_SQL}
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
    `SELECT ${POST_COLUMNS_SQL}, saves.created_at AS saved_at
     FROM post_saves AS saves JOIN ${VISIBLE_POSTS_SQL} ON posts.id = saves.post_id
     WHERE saves.user_id = :viewerId`,
    options,
  );
}
