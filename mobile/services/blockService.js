import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, usePagedQuery } from './apiHooks.js';
import { ALL_QUERIES_KEY, removeCachedItems } from './queryCache.js';

const BLOCKS_KEY = ['blocks'];

export function useBlockedUsers() {
  return usePagedQuery({ queryKey: BLOCKS_KEY, path: '/blocks' });
}

/** Blocks a user, whose items leave every cached list without waiting for its refetch. */
export function useBlockCreation() {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (apiClient, userId) => apiClient.put(`/blocks/${userId}`),
    onSuccess(_data, userId) {
      const isByBlockedUser = (item) => (item.authorId ?? item.author?.id) === userId;
      removeCachedItems(queryClient, ALL_QUERIES_KEY, isByBlockedUser);
    },
    invalidatedKeys: [ALL_QUERIES_KEY],
    isErrorHandled: true,
  });
}

export function useBlockRemoval() {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (apiClient, userId) => apiClient.delete(`/blocks/${userId}`),
    onSuccess: (_data, userId) =>
      removeCachedItems(queryClient, BLOCKS_KEY, ({ id }) => id === userId),
    invalidatedKeys: [ALL_QUERIES_KEY],
    isErrorHandled: true,
  });
}
