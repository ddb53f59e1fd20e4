import { useIsSignedIn } from '../state/storeHooks.js';
import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks.js';

export const NOTIFICATIONS_KEY = ['notifications'];
export const UNREAD_COUNTS_KEY = ['unreadCounts'];

export function useInboxEntries() {
  return usePagedQuery({ queryKey: NOTIFICATIONS_KEY, path: '/notifications' });
}

/** Its variable is the sequence number of the newest entry seen. */
export function useInboxReadMarker() {
  return useApiMutation({
    sendRequest: (apiClient, sequenceNumber) =>
      apiClient.post('/notifications/read', { body: { sequenceNumber } }),
    invalidatedKeys: [NOTIFICATIONS_KEY, UNREAD_COUNTS_KEY],
    // After a failure the entries stay unread until the next visit.
    isErrorHandled: true,
  });
}

export function useUnreadCounts() {
  const query = useApiQuery({
    queryKey: UNREAD_COUNTS_KEY,
    path: '/me/unread-counts',
    enabled: useIsSignedIn(),
  });
  return query.data ?? { threadCount: 0, notificationCount: 0 };
}
