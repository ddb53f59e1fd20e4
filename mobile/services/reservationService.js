import { useApiMutation, useApiQuery, usePagedQuery } from './apiHooks.js';

export const RESERVATIONS_KEY = ['reservations'];

export function useReservations(group) {
  return usePagedQuery({
    queryKey: [...RESERVATIONS_KEY, 'list', group],
    path: '/reservations',
    query: { group },
  });
}

export function useReservation(id) {
  return useApiQuery({
    queryKey: [...RESERVATIONS_KEY, 'detail', id],
    path: `/reservations/${id}`,
  });
}

export function useReservationSlots(businessId, date) {
  return useApiQuery({
    queryKey: [...RESERVATIONS_KEY, 'slots', businessId, date],
    path: `/businesses/${businessId}/reservation-slots`,
    query: { date },
    isPersisted: false,
  });
}

export function useReservationCreation() {
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.post('/reservations', { body }),
    invalidatedKeys: [RESERVATIONS_KEY],
    isErrorHandled: true,
  });
}

export function useReservationCancellation(id) {
  return useApiMutation({
    sendRequest: (apiClient) =>
      apiClient.patch(`/reservations/${id}`, { body: { status: 'cancelled' } }),
    invalidatedKeys: [RESERVATIONS_KEY],
    isErrorHandled: true,
  });
}
