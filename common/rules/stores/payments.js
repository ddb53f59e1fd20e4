// An order's `paymentStatus`:
// - `unpaid`: no method is chosen, or the order ended before any money moved
// - `pending`: the customer pays the store directly, and the store has not received it yet
// - `processing`: a card charge was started and its outcome is unknown
// - `declined`, `paid`, `refundDue` and `refunded`
import { ABORTED_ORDER_STATUSES } from './orders.js';

export const BANK_QR_SCHEME_BY_CURRENCY = { THB: 'promptPay', VND: 'vietQr', LAK: 'laoQr' };
const OUTSTANDING_PAYMENT_STATUSES = ['unpaid', 'pending', 'declined'];

function isPaymentDue({ status, paymentStatus }) {
  return (
    !ABORTED_ORDER_STATUSES.includes(status) && OUTSTANDING_PAYMENT_STATUSES.includes(paymentStatus)
  );
}

/**
 * A chosen method is final once the order is ready. Completing a cash order marks it paid, so a change
 * to cash after the rider has left would record money that nobody collected.
 */
export function canChoosePaymentMethod(order) {
  const isMethodFinal = order.paymentStatus === 'pending' && Boolean(order.readyAt);
  return isPaymentDue(order) && !isMethodFinal;
}

/** The QR appears only after acceptance, so that a rejected order needs no refund. */
export function isPaymentQrAvailable(order) {
  return order.paymentMethod === 'bankQr' && Boolean(order.acceptedAt) && isPaymentDue(order);
}

/** An owner confirms a transfer once its QR was shown, and any other payment only after hand-over. */
export function canConfirmPayment({ status, paymentStatus, paymentMethod, acceptedAt }) {
  if (!OUTSTANDING_PAYMENT_STATUSES.includes(paymentStatus)) return false;
  return paymentMethod === 'bankQr' ? Boolean(acceptedAt) : status === 'delivered';
}

/** Returns the `paymentStatus` that `order` has after moving to `nextStatus`. */
export function getNextPaymentStatus({ paymentStatus, paymentMethod }, nextStatus) {
  if (ABORTED_ORDER_STATUSES.includes(nextStatus)) {
    return (
      { paid: 'refundDue', pending: 'unpaid', declined: 'unpaid' }[paymentStatus] ?? paymentStatus
    );
  }
  return nextStatus === 'delivered' && paymentMethod === 'cash' ? 'paid' : paymentStatus;
}
