export const EARTH_RADIUS_KM = 6371;

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Returns `[x, y, z]` on the unit sphere, the form in which the database indexes positions. */
export function toUnitVector({ lat, lng }) {
  const parallelRadius = Math.cos(toRadians(lat));
  return [
    parallelRadius * Math.cos(toRadians(lng)),
    parallelRadius * Math.sin(toRadians(lng)),
    Math.sin(toRadians(lat)),
  ];
}

/** Converts the straight-line distance between two unit vectors to a great-circle distance. */
export function convertChordToKm(chordLength) {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(chordLength / 2, 1));
}

export function convertKmToChord(distanceKm) {
  return 2 * Math.sin(Math.min(distanceKm / EARTH_RADIUS_KM, Math.PI) / 2);
}

export function getDistanceKm(origin, destination) {
  const destinationVector = toUnitVector(destination);
  const differences = toUnitVector(origin).map((value, axis) => value - destinationVector[axis]);
  return convertChordToKm(Math.hypot(...differences));
}

/** Returns the box around a circle, or null if the circle reaches a pole or the antimeridian. */
export function getBoundingBox({ lat, lng, radiusKm }) {
  const latOffset = toDegrees(radiusKm / EARTH_RADIUS_KM);
  const farthestLat = Math.abs(lat) + latOffset;
  const lngOffset = latOffset / Math.cos(toRadians(farthestLat));
  if (farthestLat >= 90 || Math.abs(lng) + lngOffset >= 180) return null;
  return {
    south: lat - latOffset,
    north: lat + latOffset,
    west: lng - lngOffset,
    east: lng + lngOffset,
  };
}

/** Returns a copy of `locations`, each with `lat` and `lng`, ordered nearest to `origin` first. */
export function sortByDistance(locations, origin) {
  return [...locations].sort((a, b) => getDistanceKm(origin, a) - getDistanceKm(origin, b));
}
