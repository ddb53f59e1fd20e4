import { requireRecord } from '@majung/common/ApiError.js';
import { getDistanceKm } from '@majung/common/rules/geo.js';
import { getZonedInstant } from '@majung/common/rules/timeZones.js';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { findVisiblePostSummary } from '../models/postModel.js';
import { serializeMedia } from './media/mediaService.js';

const WITHHELD_LOCATION = {
  lat: null,
  lng: null,
  placeName: null,
  locationRevealAt: null,
  distanceKm: null,
};

export async function requirePostSummary(database, id, viewer) {
  const summary = await findVisiblePostSummary(database, { id, viewerId: viewer.id });
  return requireRecord(summary, `Post ${id}`);
}

/** Returns the midnight at which `locationRevealAt` begins at the post's position, or null. */
export function getRevealInstant({ lat, lng, locationRevealAt }) {
  if (!locationRevealAt) return null;
  return getZonedInstant(locationRevealAt, '00:00', lookUpTimeZone(lat, lng));
}

function serializeLocation({ lat, lng, placeName, locationRevealAt }, origin) {
  const distanceKm = origin?.lat === undefined ? null : getDistanceKm(origin, { lat, lng });
  return { lat, lng, placeName, locationRevealAt, distanceKm };
}

/** Every post in a response passes through here, which withholds a hidden location from others. */
export function serializePost({ config }, row, { viewerId, origin }) {
  const isLocationWithheld = row.isLocationHidden && row.author.id !== viewerId;
  return {
    id: row.id,
    authorId: row.author.id,
    author: row.author,
    mediaIds: row.media.map(({ id }) => id),
    mediaType: row.media.some(({ kind }) => kind === 'video') ? 'video' : 'photo',
    media: row.media.map((media) => serializeMedia(media, config)),
    category: row.category,
    caption: row.caption,
    ...(isLocationWithheld ? WITHHELD_LOCATION : serializeLocation(row, origin)),
    isLocationHidden: row.isLocationHidden,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    isLiked: row.isLiked,
    isSaved: row.isSaved,
    // The other statuses belong to the app's upload queue, and a removed post is never returned.
    status: 'published',
    moderationState: row.moderationState,
    createdAt: row.createdAt,
  };
}
