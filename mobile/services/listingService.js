import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, usePagedQuery, useRecordQuery } from './apiHooks.js';
import { removeCachedItems, updateCachedRecord } from './queryCache.js';
import { useQueuedToggle } from './queuedToggleService.js';

export const LISTINGS_KEY = ['listings'];
const LISTS_KEY = [...LISTINGS_KEY, 'list'];
const FAVORITES_KEY = [...LISTS_KEY, 'favorites'];

const FAVORITE_TOGGLE = {
  resourceKey: LISTINGS_KEY,
  field: 'isFavorite',
  // The detail is refetched because a request that preceded the write can still be in flight.
  invalidatedKeys: [FAVORITES_KEY, [...LISTINGS_KEY, 'detail']],
  updateRecord: (listing, isFavorite) => ({
    ...listing,
    isFavorite,
    favoriteCount: listing.favoriteCount + Number(isFavorite) - Number(listing.isFavorite),
  }),
};

export function useListings(query) {
  return usePagedQuery({
    queryKey: [...LISTS_KEY, 'section', query],
    path: '/listings',
    query,
    isPersisted: !query.query,
  });
}

export function useUserListings(userId, status = null) {
  return usePagedQuery({
    queryKey: [...LISTS_KEY, 'user', userId, status],
    path: `/users/${userId}/listings`,
    query: { status },
  });
}

export function useFavoriteListings() {
  return usePagedQuery({ queryKey: FAVORITES_KEY, path: '/me/favorite-listings' });
}

export function useListing(id) {
  return useRecordQuery({ resourceKey: LISTINGS_KEY, id, path: `/listings/${id}` });
}

export function useListingCreation() {
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.post('/listings', { body }),
    invalidatedKeys: [LISTS_KEY],
    isErrorHandled: true,
  });
}

export function useListingUpdate(id, mutationOptions) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.patch(`/listings/${id}`, { body }),
    onSuccess: (listing) => updateCachedRecord(queryClient, LISTINGS_KEY, id, () => listing),
    invalidatedKeys: [LISTS_KEY],
    ...mutationOptions,
  });
}

export function useListingDeletion(id) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (apiClient) => apiClient.delete(`/listings/${id}`),
    onSuccess: () => removeCachedItems(queryClient, LISTS_KEY, (listing) => listing.id === id),
    isErrorHandled: true,
  });
}

export function useFavoriteToggle(listing) {
  return useQueuedToggle(listing, `/listings/${listing.id}/favorite`, FAVORITE_TOGGLE);
}

/** The result is `{ threadId }` of the group thread, also for a user who has already joined. */
export function useMeetupJoin(id) {
  return useApiMutation({
    sendRequest: (apiClient) => apiClient.put(`/listings/${id}/attendance`),
    invalidatedKeys: [LISTINGS_KEY],
  });
}

export function useMeetupExit(id) {
  return useApiMutation({
    sendRequest: (apiClient) => apiClient.delete(`/listings/${id}/attendance`),
    invalidatedKeys: [LISTINGS_KEY],
    isErrorHandled: true,
  });
}
