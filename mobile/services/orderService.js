import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks.js';
import { BUSINESSES_KEY } from './storeService.js';

export const ORDERS_KEY = ['orders'];

export function useOrders(group) {
  return usePagedQuery({
    queryKey: [...ORDERS_KEY, 'list', { group }],
    path: '/orders',
    query: { group },
  });
}

export function useOrder(id, queryOptions) {
  return useApiQuery({
    queryKey: [...ORDERS_KEY, 'detail', id],
    path: `/orders/${id}`,
    ...queryOptions,
  });
}

/** A refusal usually means that the store or its menu has changed, so those are refetched too. */
export function useOrderCreation() {
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.post('/orders', { body }),
    invalidatedKeys: [ORDERS_KEY, BUSINESSES_KEY],
    isErrorHandled: true,
  });
}

export function useOrderPayment() {
  return useApiMutation({
    sendRequest: (apiClient, { id, paymentMethod }) =>
      apiClient.post(`/orders/${id}/pay`, { body: { paymentMethod } }),
    invalidatedKeys: [ORDERS_KEY],
  });
}

export function useOrderCancellation(id) {
  return useApiMutation({
    sendRequest: (apiClient) => apiClient.patch(`/orders/${id}`, { body: { status: 'cancelled' } }),
    invalidatedKeys: [ORDERS_KEY],
    isErrorHandled: true,
  });
}

/** The QR is not kept, because the store can change its account. */
export function usePaymentQr(id) {
  return useApiQuery({
    queryKey: [...ORDERS_KEY, 'paymentQr', id],
    path: `/orders/${id}/payment-qr`,
    isPersisted: false,
  });
}
