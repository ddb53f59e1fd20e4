import { getDistanceKm } from '@majung/common/rules/geo.js';
import { useQueryClient } from '@tanstack/react-query';
import { useSettings } from '../state/settingsStore.js';
import { useApiQuery, usePagedQuery } from './apiHooks.js';

export const BUSINESSES_KEY = ['businesses'];
export const buildMenuKey = (businessId) => [...BUSINESSES_KEY, 'menu', businessId];

// About 11 m, so that GPS noise does not refetch the list.
const POSITION_DECIMAL_COUNT = 4;
const CACHE_REUSE_RADIUS_KM = 2;

/** Returns the state of the newest list under `listKey` that was loaded near `position`, if any. */
function findNearbyListState(queryClient, listKey, position) {
  const isNearby = ({ queryKey }) => {
    const area = queryKey[listKey.length];
    return 'lat' in area && getDistanceKm(area, position) <= CACHE_REUSE_RADIUS_KM;
  };
  const queries = queryClient.getQueryCache().findAll({ queryKey: listKey, predicate: isNearby });
  return queries.map(({ state }) => state).sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0];
}

/**
 * Lists the stores nearest to `position`, or without one the popular stores of the current country.
 * After a short walk, the previous list shows until the new one arrives, and so also offline.
 */
export function useStoreList({ position, filters, ...queryOptions }) {
  const queryClient = useQueryClient();
  const { currentCountry } = useSettings();
  const roundCoordinate = (value) => Number(value.toFixed(POSITION_DECIMAL_COUNT));
  const area = position
    ? { lat: roundCoordinate(position.lat), lng: roundCoordinate(position.lng) }
    : { countryCode: currentCountry };
  // As a string, the filters match only themselves and not every superset.
  const listKey = [...BUSINESSES_KEY, 'list', JSON.stringify(filters)];
  const nearbyState = position && findNearbyListState(queryClient, listKey, position);
  return usePagedQuery({
    queryKey: [...listKey, area],
    path: '/businesses',
    query: { ...area, ...filters },
    initialData: nearbyState?.data,
    initialDataUpdatedAt: nearbyState?.dataUpdatedAt,
    staleTime: 0,
    isPersisted: !filters.query,
    ...queryOptions,
  });
}

export function useBusiness(id) {
  return useApiQuery({ queryKey: [...BUSINESSES_KEY, 'detail', id], path: `/businesses/${id}` });
}

export function useMenuItems(businessId) {
  return usePagedQuery({
    queryKey: buildMenuKey(businessId),
    path: `/businesses/${businessId}/menu-items`,
  });
}
