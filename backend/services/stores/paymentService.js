// Cash and bank QR go to the store directly. A card goes through `adapters.paymentProvider`:
// - `createCharge({ idempotencyKey, amount, currency, signal })` resolves to `{ status, paymentRef }`,
//   with status `succeeded` or `declined`. A repeated key returns the first result.
// - `finalizeCharge({ idempotencyKey, signal })` resolves to that key's result. An unused key
//   becomes declined, so a late request cannot charge it.
// - `refundCharge({ paymentRef, signal })` refunds at most once.
import { randomUUID } from 'node:crypto';
import { ApiError } from '@majung/common/ApiError.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { ABORTED_ORDER_STATUSES } from '@majung/common/rules/stores/orders.js';
import { canChoosePaymentMethod } from '@majung/common/rules/stores/payments.js';
import { findBusinessSettings } from '../../models/businessModel.js';
import { findOrder, listUnsettledCharges, lockOrder } from '../../models/orderModel.js';
import { listPaymentMethods } from './businessService.js';
import { notifyCustomerOfOrder, saveOrderChanges } from './orderService.js';

const PROVIDER_TIMEOUT_MS = 10_000;
const SETTLEMENT_DELAY_MS = MINUTE_MS;

const createTimeoutSignal = () => AbortSignal.timeout(PROVIDER_TIMEOUT_MS);

/** The reference of a direct payment. It fits a transfer's memo and names the order: `MJ A27 3F9C01`. */
function buildDirectPaymentRef({ id, number }) {
  return `MJ ${number.replace('-', '')} ${id.slice(0, 6).toUpperCase()}`;
}

/**
 * Records how a locked order will be paid, and returns it. A card's idempotency key is committed
 * before any charge, so a repeated request and the settlement job find the same charge.
 */
export async function startPayment(transaction, context, order, paymentMethod) {
  const { id, status, paymentStatus } = order;
  if (paymentStatus === 'processing' && paymentMethod !== 'card') {
    throw new ApiError(
      'PAYMENT_IN_PROGRESS',
      `Order ${id} has a card charge with an unknown outcome`,
    );
  }
  if (['processing', 'paid'].includes(paymentStatus)) return order;
  if (paymentStatus === 'pending' && paymentMethod === order.paymentMethod) return order;
  if (!canChoosePaymentMethod(order)) {
    throw new ApiError('ORDER_STATUS_CONFLICT', `Order ${id} cannot be paid in status ${status}`, {
      status,
    });
  }
  const business = await findBusinessSettings(transaction, order.businessId);
  if (!business || !listPaymentMethods(context, business).includes(paymentMethod)) {
    throw new ApiError(
      'PAYMENT_METHOD_UNAVAILABLE',
      `paymentMethod ${paymentMethod} is not offered for order ${id}`,
    );
  }
  const columns =
    paymentMethod === 'card'
      ? {
          paymentStatus: 'processing',
          paymentRef: null,
          chargeKey: randomUUID(),
          chargeStartedAt: context.clock.now(),
        }
      : { paymentStatus: 'pending', paymentRef: buildDirectPaymentRef(order) };
  return saveOrderChanges(transaction, context, order, { paymentMethod, ...columns });
}

/** Records money received for a locked order. For one that has ended meanwhile, a refund is due. */
export function recordPayment(transaction, context, order, paymentRef = order.paymentRef) {
  const paymentStatus = ABORTED_ORDER_STATUSES.includes(order.status) ? 'refundDue' : 'paid';
  return saveOrderChanges(transaction, context, order, { paymentStatus, paymentRef });
}

export async function recordRefund(transaction, context, order) {
  await saveOrderChanges(transaction, context, order, { paymentStatus: 'refunded' });
  await notifyCustomerOfOrder(transaction, context, order, 'orderRefunded');
}

function recordChargeResult(context, { id, chargeKey }, { status, paymentRef }) {
  return context.database.transaction(async (transaction) => {
    const order = await lockOrder(transaction, id);
    if (order.paymentStatus !== 'processing' || order.chargeKey !== chargeKey) return;
    if (status === 'succeeded') await recordPayment(transaction, context, order, paymentRef);
    else await saveOrderChanges(transaction, context, order, { paymentStatus: 'declined' });
  });
}

/** Charges an order that `startPayment` left as `processing`. Call it outside a transaction. */
export async function chargeCard(context, order) {
  const { id, chargeKey: idempotencyKey, total: amount, currency } = order;
  let result;
  try {
    result = await context.adapters.paymentProvider.createCharge({
      idempotencyKey,
      amount,
      currency,
      signal: createTimeoutSignal(),
    });
  } catch (error) {
    context.logger.warn({ error, orderId: id }, 'Charge outcome is unknown');
    throw new ApiError(
      'PAYMENT_UNCONFIRMED',
      `The payment provider did not answer for order ${id}`,
    );
  }
  await recordChargeResult(context, order, result);
  if (result.status === 'declined')
    throw new ApiError('PAYMENT_DECLINED', `The charge for order ${id} was declined`);
}

/** Records the outcome of charges that a timeout or a killed process left unknown. */
export async function settleCharges(_data, context) {
  const { adapters, clock, database, logger } = context;
  const startedBefore = new Date(clock.now() - SETTLEMENT_DELAY_MS);
  for (const order of await listUnsettledCharges(database, startedBefore)) {
    try {
      const result = await adapters.paymentProvider.finalizeCharge({
        idempotencyKey: order.chargeKey,
        signal: createTimeoutSignal(),
      });
      await recordChargeResult(context, order, result);
    } catch (error) {
      logger.warn({ error, orderId: order.id }, 'Charge stays unsettled until the next run');
    }
  }
}

export async function refundCard({ orderId }, context) {
  const { paymentRef } = await findOrder(context.database, orderId);
  await context.adapters.paymentProvider.refundCharge({
    paymentRef,
    signal: createTimeoutSignal(),
  });
  await context.database.transaction(async (transaction) => {
    const order = await lockOrder(transaction, orderId);
    if (order.paymentStatus === 'refundDue') await recordRefund(transaction, context, order);
  });
}
