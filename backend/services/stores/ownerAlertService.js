import { ORDER_ANSWER_TIMEOUT_MINUTES as TIMEOUT_MINUTES } from '@majung/common/rules/stores/orders.js';
import { getZonedDateTime } from '@majung/common/rules/timeZones.js';
import { findOrder } from '../../models/orderModel.js';
import { findReservation } from '../../models/reservationModel.js';
import { hasLiveSocket } from '../../models/socketConnectionModel.js';
import { findAccount } from '../../models/userModel.js';
import { sendToAuthId } from '../mailAndSmsService.js';
import { OWNER_ALERT_JOB } from './storeRequestService.js';

// Longer than a dead socket can still count as live.
const RECHECK_DELAY_SECONDS = 120;

function formatReservationTime({ at, timeZone }) {
  const { date, time } = getZonedDateTime(at, timeZone);
  return `${date} ${time}`;
}

// An SMS carries only the subject. Neither part holds the customer's details.
const ALERTS_BY_TYPE = {
  order: {
    findRecord: findOrder,
    unansweredStatus: 'placed',
    en: ({ number, businessName }) => ({
      subject: `Majung: new order ${number} at ${businessName}. Please answer within ${TIMEOUT_MINUTES} minutes`,
      text: `Open Majung to accept or reject order ${number}. It is rejected automatically ${TIMEOUT_MINUTES} minutes after it was placed.`,
    }),
    ko: ({ number, businessName }) => ({
      subject: `[마중] ${businessName} 새 주문 ${number}, ${TIMEOUT_MINUTES}분 안에 확인해 주세요`,
      text: `마중을 열어 ${number} 주문을 수락하거나 거절해 주세요. 주문 후 ${TIMEOUT_MINUTES}분이 지나면 자동으로 거절돼요.`,
    }),
  },
  reservation: {
    findRecord: findReservation,
    unansweredStatus: 'requested',
    en: (reservation) => ({
      subject: `Majung: reservation request at ${reservation.businessName} for ${formatReservationTime(reservation)}`,
      text: `A party of ${reservation.partySize} is waiting for your answer. Open Majung to confirm or decline.`,
    }),
    ko: (reservation) => ({
      subject: `[마중] ${reservation.businessName} 예약 요청 (${formatReservationTime(reservation)})`,
      text: `${reservation.partySize}명 예약 요청이 들어왔어요. 마중을 열어 확정하거나 거절해 주세요.`,
    }),
  },
};

/** Sends an e-mail or SMS about an unanswered order or reservation to an owner who is not connected. */
export async function alertOwner({ type, id, isRecheck }, context) {
  const { database, jobQueue } = context;
  const alert = ALERTS_BY_TYPE[type];
  const record = await alert.findRecord(database, id);
  if (record.status !== alert.unansweredStatus || !record.business) return;

  if (!(await hasLiveSocket(database, record.ownerId))) {
    const { authId, language } = await findAccount(database, record.ownerId);
    await sendToAuthId(context, authId, alert[language](record));
  } else if (!isRecheck) {
    await jobQueue.enqueueJob(
      database,
      OWNER_ALERT_JOB,
      { type, id, isRecheck: true },
      { startAfter: RECHECK_DELAY_SECONDS },
    );
  }
}
