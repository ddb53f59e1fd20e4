import { getDistanceKm, sortByDistance } from './geo.js';

const SOURCES = [
  { kind: 'store', radiusKm: 0.15, maxCount: 3 },
  { kind: 'attraction', radiusKm: 1.5, maxCount: 3 },
  { kind: 'city', radiusKm: 50, maxCount: 1 },
];

/**
 * Returns `{ kind, name }` for the places near `position`, nearest first and the city last.
 * `placesByKind` maps `store`, `attraction` and `city` to places, each `{ name, lat, lng }`.
 */
export function suggestPlaces(position, placesByKind) {
  const nearbyPlaces = SOURCES.flatMap(({ kind, radiusKm, maxCount }) =>
    sortByDistance(placesByKind[kind] ?? [], position)
      .filter((place) => getDistanceKm(position, place) <= radiusKm)
      .slice(0, maxCount)
      .map((place) => ({ ...place, kind })),
  );
  const sites = nearbyPlaces.filter(({ kind }) => kind !== 'city');
  const cities = nearbyPlaces.filter(({ kind }) => kind === 'city');
  return [...sortByDistance(sites, position), ...cities].map(({ kind, name }) => ({ kind, name }));
}
