import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { getNextPaymentStatus } from '@majung/common/rules/stores/payments.js';
import upperFirst from 'lodash-es/upperFirst.js';
import { incrementPopularity } from '../../models/businessModel.js';
import { updateOrder } from '../../models/orderModel.js';
import { notifyUser } from '../notificationService.js';
import { announceChange, getRefusalColumns, OWNER_ALERT_JOB } from './storeRequestService.js';

export const REFUND_JOB = 'refund-order';
const ORDER_CHANGED_EVENT = 'order.changed';

function getOrderNotificationData({ number, businessName }) {
  return { number, businessName };
}

export function notifyCustomerOfOrder(transaction, context, order, kind) {
  return notifyUser(transaction, context, {
    userId: order.userId,
    kind,
    data: getOrderNotificationData(order),
    link: `/orders/${order.id}`,
  });
}

function notifyOwnerOfOrder(transaction, context, order, kind) {
  return notifyUser(transaction, context, {
    userId: order.ownerId,
    kind,
    data: getOrderNotificationData(order),
    link: `/business/${order.businessId}`,
  });
}

export async function announceNewOrder(transaction, context, order) {
  await announceChange(transaction, ORDER_CHANGED_EVENT, order);
  await notifyOwnerOfOrder(transaction, context, order, 'orderPlaced');
  await context.jobQueue.enqueueJob(transaction, OWNER_ALERT_JOB, { type: 'order', id: order.id });
}

/** Stores `changes` to a locked order, tells both apps, and queues a card refund that became due. */
export async function saveOrderChanges(transaction, context, order, changes) {
  const changedOrder = { ...order, ...changes };
  await updateOrder(transaction, order.id, changes);
  await announceChange(transaction, ORDER_CHANGED_EVENT, changedOrder);
  if (changes.paymentStatus === 'refundDue' && order.paymentMethod === 'card') {
    await context.jobQueue.enqueueJob(transaction, REFUND_JOB, { orderId: order.id });
  }
  return changedOrder;
}

function getStatusColumns({ status, estimateMinutes, ...refusal }, now) {
  if (status === 'accepted') {
    const estimatedReadyAt = estimateMinutes
      ? new Date(now.getTime() + estimateMinutes * MINUTE_MS)
      : null;
    return { acceptedAt: now, estimatedReadyAt };
  }
  if (status === 'ready') return { readyAt: now };
  if (status === 'delivered') return { closedAt: now };
  return { closedAt: now, ...getRefusalColumns(refusal) };
}

/** Applies a permitted `change`, `{ status, party, ... }`, to a locked order and notifies the others. */
export async function applyOrderStatus(transaction, context, order, change) {
  const { status, party } = change;
  await saveOrderChanges(transaction, context, order, {
    status,
    paymentStatus: getNextPaymentStatus(order, status),
    ...getStatusColumns(change, context.clock.now()),
  });
  if (status === 'delivered') await incrementPopularity(transaction, order.businessId);
  if (party !== 'customer') {
    const isDispatched = status === 'ready' && order.mode === 'delivery';
    const kind = isDispatched ? 'orderDispatched' : `order${upperFirst(status)}`;
    await notifyCustomerOfOrder(transaction, context, order, kind);
  }
  if (party !== 'owner') {
    const kind = status === 'rejected' ? 'orderExpired' : 'orderWithdrawn';
    await notifyOwnerOfOrder(transaction, context, order, kind);
  }
}
