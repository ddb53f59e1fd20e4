import upperFirst from 'lodash-es/upperFirst.js';
import { incrementPopularity } from '../../models/businessModel.js';
import { updateReservation } from '../../models/reservationModel.js';
import { notifyUser } from '../notificationService.js';
import { announceChange, getRefusalColumns, OWNER_ALERT_JOB } from './storeRequestService.js';

const RESERVATION_CHANGED_EVENT = 'reservation.changed';

function getNotificationData({ businessName, partySize }) {
  return { businessName, partySize };
}

function notifyOwner(transaction, context, reservation, kind) {
  return notifyUser(transaction, context, {
    userId: reservation.ownerId,
    kind,
    data: getNotificationData(reservation),
    link: `/business/${reservation.businessId}?tab=reservations`,
  });
}

export async function announceNewReservation(transaction, context, reservation) {
  await announceChange(transaction, RESERVATION_CHANGED_EVENT, reservation);
  await notifyOwner(transaction, context, reservation, 'reservationRequested');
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
    await notifyUser(transaction, context, {
      userId: reservation.userId,
      kind: `reservation${upperFirst(status)}`,
      data: getNotificationData(reservation),
      link: `/reservations/${reservation.id}`,
    });
  }
  if (party !== 'owner') {
    await notifyOwner(
      transaction,
      context,
      reservation,
      status === 'declined' ? 'reservationExpired' : 'reservationWithdrawn',
    );
  }
}
