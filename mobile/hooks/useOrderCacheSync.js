import { ORDERS_KEY } from '../services/orderService.js';
import { RESERVATIONS_KEY } from '../services/reservationService.js';
import { useQueryRefetch } from './useQueryRefetch.js';
import { useSocketEvent } from './useSocketEvent.js';

/** Keeps the cached orders and reservations current, for customers and owners alike. */
export function useOrderCacheSync() {
  const refetchQueries = useQueryRefetch();
  useSocketEvent('order.changed', () => refetchQueries(ORDERS_KEY));
  useSocketEvent('reservation.changed', () => refetchQueries(RESERVATIONS_KEY));
  useSocketEvent('sync.required', () => refetchQueries(ORDERS_KEY, RESERVATIONS_KEY));
}
