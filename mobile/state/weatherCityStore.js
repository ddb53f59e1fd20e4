/** Holds the user's changes to the default cities. Read the result with `useSavedCities`. */
export const weatherCityStore = {
  name: 'weatherCities',
  scope: 'device',
  createState: (set) => ({
    addedCities: [],
    removedCityIds: [],
    addCity: (city) => set(({ addedCities }) => ({ addedCities: [...addedCities, city] })),
    removeCity: (cityId) =>
      set(({ addedCities, removedCityIds }) => ({
        addedCities: addedCities.filter(({ id }) => id !== cityId),
        removedCityIds: [...new Set([...removedCityIds, cityId])],
      })),
  }),
};
