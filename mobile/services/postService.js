import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { useQueryClient } from '@tanstack/react-query';
import { useStoreApi } from '../state/storeHooks.js';
import { uploadQueueStore } from '../state/uploadQueueStore.js';
import { useApiMutation, useApiQuery, usePagedQuery, useRecordQuery } from './apiHooks.js';
import { removeCachedItems, updateCachedRecord } from './queryCache.js';

export const POSTS_KEY = ['posts'];
export const SAVED_POSTS_KEY = [...POSTS_KEY, 'saved'];
// A profile holds its user's post count, so it is refetched with the posts.
const PROFILES_KEY = [...POSTS_KEY, 'profile'];

/** `position` is not part of the key, so that a new GPS fix does not restart the feed. */
export function usePostFeed({ position, enabled, ...filters }) {
  return usePagedQuery({
    queryKey: [...POSTS_KEY, 'feed', filters],
    path: '/posts',
    query: { ...filters, ...position },
    enabled,
    // A refetch can replace the post on screen, so a short absence does not cause one.
    staleTime: position ? MINUTE_MS : 10 * MINUTE_MS,
    refetchOnMount: 'always',
  });
}

export function useUserPosts(userId) {
  return usePagedQuery({
    queryKey: [...POSTS_KEY, 'user', userId],
    path: `/users/${userId}/posts`,
  });
}

export function useSavedPosts() {
  return usePagedQuery({ queryKey: SAVED_POSTS_KEY, path: '/me/saved-posts' });
}

export function usePublicProfile(userId) {
  return useApiQuery({ queryKey: [...PROFILES_KEY, userId], path: `/users/${userId}` });
}

export function usePost(id) {
  return useRecordQuery({ resourceKey: POSTS_KEY, id, path: `/posts/${id}` });
}

export function usePostUpdate(id) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.patch(`/posts/${id}`, { body }),
    onSuccess: (post) => updateCachedRecord(queryClient, POSTS_KEY, id, () => post),
    isErrorHandled: true,
  });
}

export function usePostDeletion(id) {
  const queryClient = useQueryClient();
  const { removeJobByPostId } = useStoreApi(uploadQueueStore).getState();
  return useApiMutation({
    sendRequest: (apiClient) => apiClient.delete(`/posts/${id}`),
    onSuccess() {
      removeCachedItems(queryClient, POSTS_KEY, (post) => post.id === id);
      removeJobByPostId(id);
    },
    invalidatedKeys: [PROFILES_KEY],
    isErrorHandled: true,
  });
}
