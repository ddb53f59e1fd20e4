import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { getHomeCountry } from '@majung/common/content/countries/homeCountries.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { selectUpcomingDays } from '@majung/common/rules/forecast.js';
import { listSavedCities } from '@majung/common/rules/savedCities.js';
import { getZonedDate, isTimeZone } from '@majung/common/rules/timeZones.js';
import { useQueryClient } from '@tanstack/react-query';
import { useNow } from '../hooks/useNow.js';
import { useSettings } from '../state/settingsStore.js';
import { useStoreState } from '../state/storeHooks.js';
import { weatherCityStore } from '../state/weatherCityStore.js';
import { useApiQuery } from './apiHooks.js';

const FORMER_TIME_ZONE_NAMES = { 'Asia/Kolkata': 'Asia/Calcutta', 'Europe/Kyiv': 'Europe/Kiev' };
const FORECAST_KEY = ['forecast'];
const DEFAULT_LOCAL_CITY_COUNT = 3;

/** Returns a list of at most one city. Only the destination countries' cities are bundled. */
function useHomeCities(homeCountry) {
  const bundledCities = DESTINATION_CITIES[homeCountry];
  const { data } = useApiQuery({
    queryKey: ['homeCity', homeCountry],
    path: '/cities',
    query: { query: getHomeCountry(homeCountry).cityName.en, countryCode: homeCountry, limit: 1 },
    isPublic: true,
    enabled: !bundledCities,
    staleTime: Infinity,
  });
  return bundledCities?.slice(0, 1) ?? data?.items ?? [];
}

export function useSavedCities() {
  const { homeCountry, currentCountry } = useSettings();
  const { addCity, removeCity, ...changes } = useStoreState(weatherCityStore);
  const localCities = DESTINATION_CITIES[currentCountry]?.slice(0, DEFAULT_LOCAL_CITY_COUNT) ?? [];
  const defaultCities = [...localCities, ...useHomeCities(homeCountry)];
  return { cities: listSavedCities(defaultCities, changes), addCity, removeCity };
}

/** A phone can lack a zone, or know it only by its former name, and formatting then throws. */
function resolveTimeZones({ items }) {
  return {
    items: items.flatMap((city) => {
      const names = [city.timeZone, FORMER_TIME_ZONE_NAMES[city.timeZone]].filter(Boolean);
      const timeZone = names.find(isTimeZone);
      return timeZone ? [{ ...city, timeZone }] : [];
    }),
  };
}

export function useCitySearch(searchText) {
  return useApiQuery({
    queryKey: ['citySearch', searchText],
    path: '/cities',
    query: { query: searchText },
    isPublic: true,
    isPersisted: false,
    enabled: searchText !== '',
    select: resolveTimeZones,
  });
}

/** Returns the `query`, the city's own date `today`, and the cached `days` that have not passed. */
export function useForecast({ id, timeZone }) {
  const now = useNow();
  const query = useApiQuery({
    queryKey: [...FORECAST_KEY, id],
    path: '/weather',
    query: { cityId: id },
    isPublic: true,
    staleTime: 10 * MINUTE_MS,
    refetchInterval: 30 * MINUTE_MS,
  });
  return {
    query,
    today: getZonedDate(now, timeZone),
    days: selectUpcomingDays(query.data ?? [], timeZone, now),
  };
}

export function useForecastRefresh() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: FORECAST_KEY });
}
