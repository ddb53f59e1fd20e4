import { ADS_KEY } from './adService.js';
import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks.js';
import { ALL_QUERIES_KEY } from './queryCache.js';

export const ADMIN_KEY = ['admin'];

/** Admin data holds other people's reports and feedback, so it is never stored on the phone. */
function buildQueryOptions(path, query) {
  return {
    queryKey: [...ADMIN_KEY, path, query],
    path: `/admin/${path}`,
    query,
    isPersisted: false,
    staleTime: 0,
  };
}

function useAdminMutation(sendRequest, options) {
  return useApiMutation({ sendRequest, invalidatedKeys: [ADMIN_KEY], ...options });
}

// A moderation decision can change any list.
const DECISION_OPTIONS = { invalidatedKeys: [ALL_QUERIES_KEY], isErrorHandled: true };
const AD_CHANGE_OPTIONS = { invalidatedKeys: [ADMIN_KEY, ADS_KEY], isErrorHandled: true };

export function useAdminSummary() {
  return useApiQuery(buildQueryOptions('summary'));
}

export function useReportCases(state) {
  return usePagedQuery(buildQueryOptions('reports', { state }));
}

export function useReportCase(id) {
  return useApiQuery(buildQueryOptions(`reports/${id}`));
}

export function useCaseResolution(id) {
  return useAdminMutation(
    (apiClient, resolution) => apiClient.patch(`/admin/reports/${id}`, { body: { resolution } }),
    DECISION_OPTIONS,
  );
}

export function useResolutionUndo(id) {
  return useAdminMutation(
    (apiClient) => apiClient.post(`/admin/reports/${id}/undo`),
    DECISION_OPTIONS,
  );
}

export function useSuspendedUsers() {
  return usePagedQuery(buildQueryOptions('suspensions'));
}

export function useSuspensionRemoval() {
  return useAdminMutation(
    (apiClient, userId) => apiClient.delete(`/admin/suspensions/${userId}`),
    DECISION_OPTIONS,
  );
}

export function useFlaggedWords() {
  return usePagedQuery(buildQueryOptions('words'));
}

export function useFlaggedWordCreation() {
  return useAdminMutation((apiClient, body) => apiClient.post('/admin/words', { body }), {
    isErrorHandled: true,
  });
}

export function useFlaggedWordDeletion() {
  return useAdminMutation((apiClient, id) => apiClient.delete(`/admin/words/${id}`), {
    isErrorHandled: true,
  });
}

export function useAuditEntries() {
  return usePagedQuery(buildQueryOptions('audit-log'));
}

export function useFailedJobs() {
  return usePagedQuery(buildQueryOptions('failed-jobs'));
}

export function useJobRetry(id) {
  return useAdminMutation((apiClient) => apiClient.post(`/admin/failed-jobs/${id}/retry`));
}

export function useFeedbackInbox(status) {
  return usePagedQuery(buildQueryOptions('feedback', { status }));
}

export function useFeedbackStatusUpdate(id) {
  return useAdminMutation((apiClient, status) =>
    apiClient.patch(`/admin/feedback/${id}`, { body: { status } }),
  );
}

export function useAllAds() {
  return usePagedQuery(buildQueryOptions('ads'));
}

/** Never cached, so that the editor starts from the stored ad. */
export function useEditableAd(id) {
  return useApiQuery({ ...buildQueryOptions(`ads/${id}`), gcTime: 0 });
}

/** Replaces the ad `id`, or without it creates one. */
export function useAdSave(id) {
  return useAdminMutation(
    (apiClient, body) =>
      id ? apiClient.put(`/admin/ads/${id}`, { body }) : apiClient.post('/admin/ads', { body }),
    AD_CHANGE_OPTIONS,
  );
}

export function useAdDeletion() {
  return useAdminMutation(
    (apiClient, id) => apiClient.delete(`/admin/ads/${id}`),
    AD_CHANGE_OPTIONS,
  );
}
