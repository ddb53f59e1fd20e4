import { buildCommentCountSql } from '../commentModel.js';
import { buildMediaListSql } from '../mediaModel.js';
import { buildDistanceKmSql } from './distance.js';
import { buildIsoInstantSql, buildRowJsonTextSql } from './json.js';

export const IS_LOCATION_REVEALED_SQL = '((posts.location_reveal_instant > :now) IS NOT TRUE)';

/** Withholds a part of a hidden location from everybody but the author. */
function buildLocationFieldSql(valueSql) {
  return `CASE WHEN ${IS_LOCATION_REVEALED_SQL} OR posts.author_id = :viewerId THEN ${valueSql} END`;
}

/** With `=`, the planner can prefer the index on `post_id` and read all of a post's reactions. */
function buildHasReactionSql(table) {
  return `(SELECT true FROM ${table}
    WHERE user_id = :viewerId AND post_id BETWEEN posts.id AND posts.id) IS TRUE`;
}

/**
 * Returns SQL for the response text of a row of `posts`, a relation made by `buildVisibleRowsSql`.
 * Every post in a response comes from here. Other statuses belong to the app's upload queue.
 */
export function buildPostJsonSql(chordSql) {
  return buildRowJsonTextSql(`
    SELECT posts.id, posts.author_id AS "authorId", posts.author, media_list.ids AS "mediaIds",
      CASE WHEN media_list.has_video THEN 'video' ELSE 'photo' END AS "mediaType",
      media_list.items AS media, posts.category, posts.caption,
      ${buildLocationFieldSql('posts.lat')} AS lat,
      ${buildLocationFieldSql('posts.lng')} AS lng,
      ${buildLocationFieldSql('posts.place_name')} AS "placeName",
      ${buildLocationFieldSql('posts.location_reveal_at')} AS "locationRevealAt",
      ${buildLocationFieldSql(buildDistanceKmSql(chordSql))} AS "distanceKm",
      NOT ${IS_LOCATION_REVEALED_SQL} AS "isLocationHidden",
      posts.like_count AS "likeCount",
      ${buildCommentCountSql('posts.id')} AS "commentCount",
      ${buildHasReactionSql('post_likes')} AS "isLiked",
      ${buildHasReactionSql('post_saves')} AS "isSaved",
      'published' AS status, posts.moderation_state AS "moderationState",
      ${buildIsoInstantSql('posts.created_at')} AS "createdAt"
    FROM ${buildMediaListSql('post', 'posts.id')}`);
}
