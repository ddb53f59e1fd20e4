import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { useQueryClient } from '@tanstack/react-query';
import { useDevice } from '../contexts/AppContext.js';
import { useSocketEvent } from '../hooks/useSocketEvent.js';
import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks.js';
import { ORDERS_KEY } from './orderService.js';
import { updateCachedRecord } from './queryCache.js';
import { RESERVATIONS_KEY } from './reservationService.js';

// Socket events refresh the queue. Polling covers a dropped socket and the store's midnight.
const LIVE_OPTIONS = { staleTime: 0, refetchInterval: MINUTE_MS / 2 };
const SUMMARY_KEY = [...ORDERS_KEY, 'summary'];

export function useOrderQueue(businessId, group) {
  return usePagedQuery({
    queryKey: [...ORDERS_KEY, 'queue', businessId, group],
    path: `/businesses/${businessId}/orders`,
    query: { group },
    ...LIVE_OPTIONS,
  });
}

/** `query` holds a `group` and, optionally, a `status`. */
export function useReservationQueue(businessId, query) {
  return usePagedQuery({
    queryKey: [...RESERVATIONS_KEY, 'queue', businessId, query],
    path: `/businesses/${businessId}/reservations`,
    query,
    ...LIVE_OPTIONS,
  });
}

export function useQueueSummary(businessId) {
  const query = useApiQuery({
    queryKey: [...SUMMARY_KEY, businessId],
    path: `/businesses/${businessId}/summary`,
    ...LIVE_OPTIONS,
  });
  useSocketEvent('reservation.changed', () => query.refetch());
  return query;
}

function useQueueMutation(queryKey, path, options) {
  const { haptics } = useDevice();
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.patch(path, { body }),
    onSuccess(record) {
      haptics.playSuccess();
      updateCachedRecord(queryClient, queryKey, record.id, () => record);
    },
    invalidatedKeys: [queryKey, SUMMARY_KEY],
    ...options,
  });
}

export function useOrderTransition(id, options) {
  return useQueueMutation(ORDERS_KEY, `/orders/${id}`, options);
}

export function usePaymentConfirmation(orderId) {
  return useQueueMutation(ORDERS_KEY, `/orders/${orderId}/payment`, { isErrorHandled: true });
}

export function useReservationTransition(id, options) {
  return useQueueMutation(RESERVATIONS_KEY, `/reservations/${id}`, options);
}
