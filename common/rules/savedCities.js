export const MAX_SAVED_CITY_COUNT = 10;

/**
 * Returns the user's weather cities. Only the user's changes are stored, so `defaultCities` keep
 * following their countries, and fill the places that `addedCities` leave free.
 */
export function listSavedCities(defaultCities, { addedCities, removedCityIds }) {
  const excludedIds = [...removedCityIds, ...addedCities.map(({ id }) => id)];
  const uniqueDefaults = [...new Map(defaultCities.map((city) => [city.id, city])).values()];
  const remainingDefaults = uniqueDefaults
    .filter(({ id }) => !excludedIds.includes(id))
    .slice(0, MAX_SAVED_CITY_COUNT - addedCities.length);
  return [...remainingDefaults, ...addedCities];
}
