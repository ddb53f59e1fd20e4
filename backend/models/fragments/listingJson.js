import { buildCommentCountSql } from '../commentModel.js';
import { buildMediaListSql } from '../mediaModel.js';
import { ATTENDANCE_JSON_SQL } from '../meetupAttendeeModel.js';
import { buildIsoInstantSql, buildRowJsonTextSql, mergeJsonObjects } from './json.js';

const FAVORITES_SQL = `(
  SELECT count(*), bool_or(user_id = :viewerId) IS TRUE AS includes_viewer
  FROM listing_favorites WHERE listing_id = listings.id
) AS favorites`;

function buildSharedFieldsSql(typeSql) {
  return `SELECT listings.id, listings.author_id AS "authorId", listings.author, listings.type,
      listings.status, listings.title, listings.body, listings.country_code AS "countryCode",
      listings.city_id AS "cityId", listings.neighborhood, CAST(listings.price AS text) AS price,
      listings.currency, ${buildIsoInstantSql('listings.starts_at')} AS "startsAt",
      favorites.count AS "favoriteCount", favorites.includes_viewer AS "isFavorite",
      listings.chat_count AS "chatCount",
      CASE ${typeSql} WHEN 'travelInfo' THEN ${buildCommentCountSql('listings.id')} ELSE 0 END
        AS "commentCount",
      listings.moderation_state AS "moderationState",
      ${buildIsoInstantSql('listings.created_at')} AS "createdAt",
      media_list.ids AS photos, media_list.items AS media
    FROM ${buildMediaListSql('listing', 'listings.id')}, ${FAVORITES_SQL}`;
}

/**
 * Selects the input of `getListingJson` from a relation `listings` made by `buildVisibleRowsSql`.
 * With a literal as `typeSql`, the planner drops the other sections' subqueries.
 */
export function buildListingColumnsSql(typeSql = 'listings.type') {
  return `listings.id, ${buildRowJsonTextSql(buildSharedFieldsSql(typeSql))} AS shared_json,
    CAST(listings.details AS text) AS details_json,
    CASE ${typeSql} WHEN 'meetup' THEN CAST(${ATTENDANCE_JSON_SQL} AS text) END AS attendance_json`;
}

/** Returns a listing's response text. */
export function getListingJson({ sharedJson, detailsJson, attendanceJson }) {
  return mergeJsonObjects(sharedJson, detailsJson, attendanceJson);
}
