import { ApiError } from '@majung/common/ApiError.js';
import { canConfirmPayment, isPaymentQrAvailable } from '@majung/common/rules/stores/payments.js';
import { findBusinessSettings } from '../models/businessModel.js';
import { findOrder, lockOrder } from '../models/orderModel.js';
import { buildBankQrPayload } from '../services/stores/bankQr.js';
import { notifyCustomerOfOrder } from '../services/stores/orderService.js';
import * as paymentService from '../services/stores/paymentService.js';
import { renderQrPng } from '../services/stores/qrImage.js';
import { requireParty } from '../services/stores/storeRequestService.js';
import { getOrder } from './orderController.js';

async function lockOrderAs(transaction, id, viewer, party) {
  return requireParty(await lockOrder(transaction, id), viewer, {
    description: `Order ${id}`,
    party,
  });
}

function createConflictError({ id, status, paymentStatus }, problem) {
  const message = `Order ${id} with status ${status} and paymentStatus ${paymentStatus} ${problem}`;
  return new ApiError('ORDER_STATUS_CONFLICT', message, { status });
}

export async function payOrder({ viewer, params, body: { paymentMethod } }, context) {
  const order = await context.database.transaction(async (transaction) => {
    const lockedOrder = await lockOrderAs(transaction, params.id, viewer, 'customer');
    return paymentService.startPayment(transaction, context, lockedOrder, paymentMethod);
  });
  if (order.paymentStatus === 'processing') await paymentService.chargeCard(context, order);
  return getOrder({ viewer, params }, context);
}

/** The owner confirms that a direct payment arrived, or that they have returned one. */
export async function confirmPayment({ viewer, params, body: { paymentStatus } }, context) {
  await context.database.transaction(async (transaction) => {
    const order = await lockOrderAs(transaction, params.id, viewer, 'owner');
    if (order.paymentStatus === paymentStatus) return;

    const isDirectRefundDue = order.paymentStatus === 'refundDue' && order.paymentMethod !== 'card';
    if (paymentStatus === 'paid' && canConfirmPayment(order)) {
      await paymentService.recordPayment(transaction, context, order);
      await notifyCustomerOfOrder(transaction, context, order, 'orderPaid');
    } else if (paymentStatus === 'refunded' && isDirectRefundDue) {
      await paymentService.recordRefund(transaction, context, order);
    } else {
      throw createConflictError(order, `cannot become ${paymentStatus}`);
    }
  });
  return getOrder({ viewer, params }, context);
}

export async function getPaymentQr({ viewer, params: { id } }, { database }) {
  const order = requireParty(await findOrder(database, id), viewer, { description: `Order ${id}` });
  if (!isPaymentQrAvailable(order)) throw createConflictError(order, 'has no payment QR');
  const bankQr = order.business && (await findBusinessSettings(database, order.businessId)).bankQr;
  if (!bankQr)
    throw new ApiError(
      'PAYMENT_METHOD_UNAVAILABLE',
      `The store of order ${id} no longer has a bank QR`,
    );

  const payload = buildBankQrPayload(bankQr, order);
  const png = await renderQrPng(payload);
  return { scheme: bankQr.scheme, payload, pngBase64: png.toString('base64') };
}
