import { ADMIN_KEY } from './adminService.js';
import { useApiMutation, useApiQuery } from './apiHooks.js';

const IMPORT_FEEDS_KEY = [...ADMIN_KEY, 'feeds'];
const IMPORT_POLLING_INTERVAL_MS = 1000;

/** Polls while an import is running. */
export function useImportFeeds() {
  return useApiQuery({
    queryKey: IMPORT_FEEDS_KEY,
    path: '/admin/feeds',
    // A feed's URL can hold an API key.
    isPersisted: false,
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ status }) => status === 'importing') && IMPORT_POLLING_INTERVAL_MS,
  });
}

export function useImportFeedUpdate(kind) {
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.put(`/admin/feeds/${kind}`, { body }),
    invalidatedKeys: [IMPORT_FEEDS_KEY],
    isErrorHandled: true,
  });
}

export function useImportRequest(kind) {
  return useApiMutation({
    sendRequest: (apiClient) => apiClient.post(`/admin/feeds/${kind}/import`),
    invalidatedKeys: [IMPORT_FEEDS_KEY],
  });
}
