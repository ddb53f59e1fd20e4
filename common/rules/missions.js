import { sortByDistance } from './geo.js';

/**
 * Returns the Korean mission in `country` nearest to `position`, the first one (the embassy) without
 * a position, or null. A mission across a border cannot act in `country`, however near it is.
 */
export function findNearestMission(country, position) {
  const missions = position ? sortByDistance(country.missions, position) : country.missions;
  return missions[0] ?? null;
}
