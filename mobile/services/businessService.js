import { useQueryClient } from '@tanstack/react-query';
import { useSocketEvent } from '../hooks/useSocketEvent.js';
import { useIsSignedIn } from '../state/storeHooks.js';
import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks.js';
import { ALL_QUERIES_KEY, updateCachedRecord } from './queryCache.js';
import { ACCOUNT_KEY } from './signInService.js';
import { buildMenuKey, BUSINESSES_KEY } from './storeService.js';

const CHANGE_OPTIONS = { invalidatedKeys: [BUSINESSES_KEY], isErrorHandled: true };

/** Refetches `query` when an admin approves, rejects or suspends one of the account's stores. */
function useStatusRefetch(query) {
  useSocketEvent('notification.new', ({ kind }) => {
    if (kind.startsWith('business')) query.refetch();
  });
  return query;
}

/** `sendRequest` resolves to the changed store or dish, which replaces its cached copies at once. */
function useStoreMutation(sendRequest, options) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest,
    onSuccess: (record) =>
      updateCachedRecord(queryClient, BUSINESSES_KEY, record.id, (cachedRecord) => ({
        ...cachedRecord,
        ...record,
      })),
    ...CHANGE_OPTIONS,
    ...options,
  });
}

export function useOwnBusinesses() {
  const query = usePagedQuery({
    queryKey: [...BUSINESSES_KEY, 'own'],
    path: '/me/businesses',
    enabled: useIsSignedIn(),
    staleTime: 0,
  });
  return useStatusRefetch(query);
}

/** Returns the store `id` with the fields that only its owner or an admin receives. */
export function useManagedBusiness(id) {
  const query = useApiQuery({
    queryKey: [...BUSINESSES_KEY, 'managed', id],
    path: `/businesses/${id}`,
    enabled: useIsSignedIn(),
    staleTime: 0,
  });
  return useStatusRefetch(query);
}

export function useBusinessRegistration() {
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.post('/businesses', { body }),
    invalidatedKeys: [BUSINESSES_KEY, ACCOUNT_KEY],
    isErrorHandled: true,
  });
}

export function useBusinessUpdate(id, options) {
  return useStoreMutation(
    (apiClient, body) => apiClient.patch(`/businesses/${id}`, { body }),
    options,
  );
}

export function useBusinessResubmission(id) {
  return useStoreMutation((apiClient) => apiClient.post(`/businesses/${id}/resubmission`), {
    isErrorHandled: false,
  });
}

export function usePaymentDetailsUpdate(id) {
  return useStoreMutation((apiClient, body) =>
    apiClient.put(`/businesses/${id}/payment-details`, { body }),
  );
}

/** Edits the dish `id`, or without it adds one. */
export function useMenuItemSave({ businessId, id }, options) {
  return useStoreMutation(
    (apiClient, body) =>
      id
        ? apiClient.patch(`/menu-items/${id}`, { body })
        : apiClient.post(`/businesses/${businessId}/menu-items`, { body }),
    options,
  );
}

export function useMenuItemDeletion(id) {
  return useApiMutation({
    sendRequest: (apiClient) => apiClient.delete(`/menu-items/${id}`),
    ...CHANGE_OPTIONS,
  });
}

/** The response replaces the cached menu, so that the editor shows the new order at once. */
export function useMenuSort(businessId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (apiClient, body) =>
      apiClient.put(`/businesses/${businessId}/menu-sort-order`, { body }),
    onSuccess: (page) =>
      queryClient.setQueriesData(
        { queryKey: buildMenuKey(businessId) },
        { pages: [page], pageParams: [null] },
      ),
    ...CHANGE_OPTIONS,
  });
}

export function usePromotions(businessId) {
  return usePagedQuery({
    queryKey: [...BUSINESSES_KEY, 'promotions', businessId],
    path: `/businesses/${businessId}/promotions`,
  });
}

/** Replaces the promotion `id`, or without it adds one. */
export function usePromotionSave({ businessId, id }) {
  return useApiMutation({
    sendRequest: (apiClient, body) =>
      id
        ? apiClient.put(`/promotions/${id}`, { body })
        : apiClient.post(`/businesses/${businessId}/promotions`, { body }),
    ...CHANGE_OPTIONS,
  });
}

export function usePromotionDeletion(id) {
  return useApiMutation({
    sendRequest: (apiClient) => apiClient.delete(`/promotions/${id}`),
    ...CHANGE_OPTIONS,
  });
}

export function useAdminBusinesses(query) {
  return usePagedQuery({
    queryKey: [...BUSINESSES_KEY, 'admin', query],
    path: '/admin/businesses',
    query,
    isPersisted: false,
    staleTime: 0,
  });
}

/** A decision also changes the admin's counts and audit log. */
export function useAdminBusinessUpdate(id) {
  return useStoreMutation(
    (apiClient, body) => apiClient.patch(`/admin/businesses/${id}`, { body }),
    { invalidatedKeys: [ALL_QUERIES_KEY] },
  );
}
