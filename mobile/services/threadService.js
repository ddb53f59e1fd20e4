import { useQueryClient } from '@tanstack/react-query';
import { useIsSignedIn } from '../state/storeHooks.js';
import { useApiMutation, usePagedQuery, useRecordQuery } from './apiHooks.js';
import { buildHistoryKey } from './messageService.js';
import { UNREAD_COUNTS_KEY } from './notificationService.js';
import { removeCachedItems, updateCachedRecord } from './queryCache.js';

export const THREADS_KEY = ['threads'];
export const THREAD_LIST_KEY = [...THREADS_KEY, 'list'];

export const buildThreadKey = (id) => [...THREADS_KEY, 'detail', id];

/** Removes the message `id` from the cached copies of its thread, where it is the last message. */
export function clearThreadPreview(queryClient, { id, threadId }) {
  updateCachedRecord(queryClient, THREADS_KEY, threadId, (thread) =>
    thread.lastMessage?.id === id ? { ...thread, lastMessage: null } : thread,
  );
}

export function useThreads() {
  return usePagedQuery({ queryKey: THREAD_LIST_KEY, path: '/threads' });
}

/** Starts from the thread's row in the cached list, so that a conversation opens at once. */
export function useThread(id) {
  return useRecordQuery({
    resourceKey: THREADS_KEY,
    id,
    path: `/threads/${id}`,
    enabled: useIsSignedIn(),
  });
}

export function useThreadCreation() {
  return useApiMutation({ sendRequest: (apiClient, body) => apiClient.post('/threads', { body }) });
}

export function useThreadExit(id) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (apiClient) => apiClient.delete(`/threads/${id}/membership`),
    onSuccess() {
      removeCachedItems(queryClient, THREAD_LIST_KEY, (thread) => thread.id === id);
      queryClient.setQueriesData({ queryKey: buildHistoryKey(id) }, []);
    },
    invalidatedKeys: [THREADS_KEY, UNREAD_COUNTS_KEY],
    isErrorHandled: true,
  });
}
