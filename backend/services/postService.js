import { requireRecord } from '@majung/common/ApiError.js';
import { getZonedInstant } from '@majung/common/rules/timeZones.js';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { findVisiblePostSummary } from '../models/postModel.js';

export async function requirePostSummary(database, id, viewer) {
  const summary = await findVisiblePostSummary(database, { id, viewerId: viewer.id });
  return requireRecord(summary, `Post ${id}`);
}

/** Returns the midnight at which `locationRevealAt` begins at the post's position, or null. */
export function getRevealInstant({ lat, lng, locationRevealAt }) {
  if (!locationRevealAt) return null;
  return getZonedInstant(locationRevealAt, '00:00', lookUpTimeZone(lat, lng));
}
