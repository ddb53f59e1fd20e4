import {
  ABORTED_ORDER_STATUSES,
  ACTIVE_ORDER_STATUSES,
} from '@majung/common/rules/stores/orders.js';
import { insertOnce, queryRow } from '../database/queries.js';
import { NEWEST_FIRST, queryPage } from './fragments/pagination.js';
import { selectStoreRequests, selectStoreRequestsOfUser } from './fragments/storeRequests.js';

const FILTER_BY_GROUP = {
  active: ['orders.status', ACTIVE_ORDER_STATUSES],
  completed: ['orders.status', ['delivered']],
  rejected: ['orders.status', ABORTED_ORDER_STATUSES],
  refundDue: ['paymentStatus', ['refundDue']],
};

export function findOrder(database, id) {
  return selectStoreRequests(database, 'orders').where('orders.id', id).first();
}

export function lockOrder(transaction, id) {
  return findOrder(transaction, id).forNoKeyUpdate('orders');
}

export function findOrderByClientId(database, { userId, clientId }) {
  return database('orders').where({ userId, clientId }).first('id');
}

/** `conditions` is `{ userId }` or `{ businessId }`. The newest order comes first. */
export function listOrders(database, conditions, { group, ...page }) {
  const selection = selectStoreRequests(database, 'orders').where(conditions);
  if (group) selection.whereIn(...FILTER_BY_GROUP[group]);
  return queryPage(database, NEWEST_FIRST, selection, page);
}

export function countCustomerOrders(database, userId) {
  return database('orders').where({ userId }).count({ orderCount: '*' }).first();
}

export function insertOrder(database, { items, ...values }) {
  return insertOnce(database, 'orders', ['userId', 'clientId'], {
    ...values,
    items: JSON.stringify(items),
  });
}

export async function updateOrder(database, id, changes) {
  await database('orders').where({ id }).update(changes);
}

export function listUnansweredOrders(database, placedBefore) {
  return database('orders')
    .where({ status: 'placed' })
    .where('createdAt', '<=', placedBefore)
    .select('id');
}

export function listUnsettledCharges(database, startedBefore) {
  return database('orders')
    .where({ paymentStatus: 'processing' })
    .where('chargeStartedAt', '<=', startedBefore)
    .select('id', 'chargeKey');
}

export function lockActiveOrdersOfUser(transaction, userId) {
  return selectStoreRequestsOfUser(transaction, 'orders', userId)
    .whereIn(...FILTER_BY_GROUP.active)
    .orderBy('orders.id')
    .forNoKeyUpdate('orders');
}

/** Lists the orders with a refund due, and the paid ones whose cancellation would make one due. */
export function listRefundableOrdersOfUser(database, userId) {
  return selectStoreRequestsOfUser(database, 'orders', userId)
    .whereIn('paymentStatus', ['paid', 'refundDue'])
    .whereNot('orders.status', 'delivered')
    .orderBy('orders.createdAt');
}

export async function clearCustomerDetails(database, userId) {
  await database('orders').where({ userId }).update({
    address: null,
    deliveryPosition: null,
    phone: null,
    note: null,
    statusNote: null,
    requestPhraseIds: [],
  });
}

/** Today's figures count the orders since `dayStart` that the store has accepted and not cancelled. */
export function findQueueSummary(database, { businessId, dayStart }) {
  return queryRow(
    database,
    `SELECT today.*, active.*,
       (SELECT count(*) FROM orders WHERE business_id = :businessId AND payment_status = 'refundDue')
         AS refund_due_count,
       (SELECT count(*) FROM reservations WHERE business_id = :businessId AND status = 'requested')
         AS requested_reservation_count
     FROM (
       SELECT count(*) AS today_order_count, coalesce(sum(total), 0) AS today_total FROM orders
       WHERE business_id = :businessId AND created_at >= :dayStart
         AND status IN ('accepted', 'ready', 'delivered')
     ) AS today, (
       SELECT count(*) AS active_order_count,
         count(*) FILTER (WHERE status = 'placed') AS placed_order_count
       FROM orders WHERE business_id = :businessId AND status IN ('placed', 'accepted', 'ready')
     ) AS active`,
    { businessId, dayStart },
  );
}
