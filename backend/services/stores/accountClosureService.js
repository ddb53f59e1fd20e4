// The stores' part of an account deletion. The user's stores, menus and promotions go with the
// `users` row; orders and reservations stay for the other party.
import * as orderModel from '../../models/orderModel.js';
import * as reservationModel from '../../models/reservationModel.js';
import { applyOrderStatus } from './orderService.js';
import { applyReservationStatus } from './reservationService.js';

const CANCELLATION = { status: 'cancelled', party: 'system', statusReason: 'accountDeleted' };

/** Cancels, with notice, the open orders and reservations that the user made or their stores took. */
export async function cancelOpenStoreRequests(transaction, context, userId) {
  for (const order of await orderModel.lockActiveOrdersOfUser(transaction, userId)) {
    await applyOrderStatus(transaction, context, order, CANCELLATION);
  }
  const now = context.clock.now();
  const reservations = await reservationModel.lockOpenReservationsOfUser(transaction, userId, now);
  for (const reservation of reservations) {
    await applyReservationStatus(transaction, context, reservation, CANCELLATION);
  }
}

/**
 * Lists the refunds that are due, or that a deletion would make due. `party` is `customer` when the
 * user is owed the money, and `owner` when their store owes it.
 */
export async function listRefundsDue(database, userId) {
  const orders = await orderModel.listRefundableOrdersOfUser(database, userId);
  return orders.map((order) => ({
    orderId: order.id,
    number: order.number,
    businessId: order.businessId,
    businessName: order.businessName,
    total: order.total,
    currency: order.currency,
    paymentMethod: order.paymentMethod,
    party: order.userId === userId ? 'customer' : 'owner',
  }));
}

/** Removes the user's address, pin, phone, notes and requests. Call it before deleting the user. */
export async function stripCustomerDetails(transaction, userId) {
  await orderModel.clearCustomerDetails(transaction, userId);
  await reservationModel.clearCustomerDetails(transaction, userId);
}
