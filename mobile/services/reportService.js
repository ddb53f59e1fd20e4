import { useApiMutation, useApiQuery } from './apiHooks.js';

export function useReportSubmission() {
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.post('/reports', { body }),
    isErrorHandled: true,
  });
}

export function useHiddenContentReasons({ targetType, targetId }) {
  return useApiQuery({
    queryKey: ['hiddenContent', targetType, targetId],
    path: `/me/hidden-content/${targetType}/${targetId}`,
  });
}
