import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { ORDER_ANSWER_TIMEOUT_MINUTES } from '@majung/common/rules/stores/orders.js';
import {
  canTransition,
  ORDER_TRANSITIONS,
  RESERVATION_TRANSITIONS,
} from '@majung/common/rules/stores/transitions.js';
import { listUnansweredOrders, lockOrder } from '../models/orderModel.js';
import { listUnansweredReservations, lockReservation } from '../models/reservationModel.js';
import { applyOrderStatus, REFUND_JOB } from '../services/stores/orderService.js';
import { alertOwner } from '../services/stores/ownerAlertService.js';
import { refundCard, settleCharges } from '../services/stores/paymentService.js';
import { applyReservationStatus } from '../services/stores/reservationService.js';
import { OWNER_ALERT_JOB } from '../services/stores/storeRequestService.js';

/** Each record is checked again under its lock, because the owner may answer meanwhile. */
async function expireRecords(context, records, { lockRecord, applyStatus, transitions, status }) {
  const party = 'system';
  for (const { id } of records) {
    await context.database.transaction(async (transaction) => {
      const record = await lockRecord(transaction, id);
      if (!canTransition(transitions, { fromStatus: record.status, toStatus: status, party }))
        return;
      await applyStatus(transaction, context, record, {
        status,
        party,
        statusReason: 'unanswered',
      });
    });
  }
}

async function expireOrders(_data, context) {
  const placedBefore = new Date(context.clock.now() - ORDER_ANSWER_TIMEOUT_MINUTES * MINUTE_MS);
  await expireRecords(context, await listUnansweredOrders(context.database, placedBefore), {
    lockRecord: lockOrder,
    applyStatus: applyOrderStatus,
    transitions: ORDER_TRANSITIONS,
    status: 'rejected',
  });
}

async function expireReservations(_data, context) {
  const reservations = await listUnansweredReservations(context.database, context.clock.now());
  await expireRecords(context, reservations, {
    lockRecord: lockReservation,
    applyStatus: applyReservationStatus,
    transitions: RESERVATION_TRANSITIONS,
    status: 'declined',
  });
}

export default [
  { name: 'expire-orders', cron: '* * * * *', handler: expireOrders },
  { name: 'expire-reservations', cron: '* * * * *', handler: expireReservations },
  { name: 'settle-charges', cron: '* * * * *', handler: settleCharges },
  { name: REFUND_JOB, handler: refundCard, queueOptions: { retryLimit: 12 } },
  { name: OWNER_ALERT_JOB, handler: alertOwner, queueOptions: { retryLimit: 5 } },
];
