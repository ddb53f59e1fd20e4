import upperFirst from 'lodash-es/upperFirst.js';
import { incrementPopularity } from '../../models/businessModel.js';
import { updateReservation } from '../../models/reservationModel.js';
import { notifyUser } from '../notificationService.js';
import { announceChange, getRefusalColumns, OWNER_ALERT_JOB } from './storeRequestService.js';

const RESERVATION_CHANGED_EVENT = 'reservation.changed';

function getReservationNotificationData({ businessName, partySize }) {
  return { businessName, partySize };
}

function notifyCustomerOfReservation(transaction, context, reservation, kind) {
  return notifyUser(transaction, context, {
    userId: reservation.userId,
    kind,
    data: getReservationNotificationData(reservation),
    link: `/reservations/${reservation.id}`,
  });
}

function notifyOwnerOfReservation(transaction, context, reservation, kind) {
  return notifyUser(transaction, context, {
    userId: reservation.ownerId,
    kind,
    data: getReservationNotificationData(reservation),
    link: `/business/${reservation.businessId}?tab=reservations`,
  });
}

export async function announceNewReservation(transaction, context, reservation) {
  await announceChange(transaction, RESERVATION_CHANGED_EVENT, reservation);
  await notifyOwnerOfReservation(transaction, context, reservation, 'reservationRequested');
  await context.jobQueue.enqueueJob(transaction, OWNER_ALERT_JOB, {
    type: 'reservation',
    id: reservation.id,
  });
}

/** Applies a permitted `change`, `{ status, party, ... }`, to a locked reservation and notifies the others. */
export async function applyReservationStatus(transaction, context, reservation, change) {
  const { status, party } = change;
  const isConfirmed = status === 'confirmed';
  await updateReservation(transaction, reservation.id, {
    status,
    ...(!isConfirmed && getRefusalColumns(change)),
  });
  await announceChange(transaction, RESERVATION_CHANGED_EVENT, { ...reservation, status });
  if (isConfirmed) await incrementPopularity(transaction, reservation.businessId);
  if (party !== 'customer') {
    const kind = `reservation${upperFirst(status)}`;
    await notifyCustomerOfReservation(transaction, context, reservation, kind);
  }
  if (party !== 'owner') {
    const kind = status === 'declined' ? 'reservationExpired' : 'reservationWithdrawn';
    await notifyOwnerOfReservation(transaction, context, reservation, kind);
  }
}
