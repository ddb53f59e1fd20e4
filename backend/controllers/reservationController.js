import { ApiError } from '@majung/common/ApiError.js';
import { findServiceRefusal } from '@majung/common/rules/stores/orders.js';
import {
  CANCELLATION_NOTICE_HOURS,
  canCustomerCancel,
  findReservationTimeRefusal,
  listReservationSlots,
} from '@majung/common/rules/stores/reservations.js';
import { RESERVATION_TRANSITIONS } from '@majung/common/rules/stores/transitions.js';
import { toSinglePage } from '../models/fragments/pagination.js';
import * as reservationModel from '../models/reservationModel.js';
import {
  requireListedBusiness,
  requireOwnBusiness,
  requireReadableBusiness,
} from '../services/stores/businessService.js';
import {
  announceNewReservation,
  applyReservationStatus,
} from '../services/stores/reservationService.js';
import {
  requireParty,
  resolveTransitionParty,
  serializeStoreRequest,
  serializeStoreRequestPage,
} from '../services/stores/storeRequestService.js';

/** A repeated `clientId` returns the first reservation, even if its time is too near by now. */
async function requestReservation(transaction, context, { viewer, request }) {
  const identity = { userId: viewer.id, clientId: request.clientId };
  const existingReservation = await reservationModel.findReservationByClientId(
    transaction,
    identity,
  );
  if (existingReservation) return existingReservation.id;

  const now = context.clock.now();
  const business = await requireListedBusiness(transaction, {
    id: request.businessId,
    viewer,
    now,
  });
  const refusal =
    findServiceRefusal(business, 'reservation') ??
    findReservationTimeRefusal(business, request.at, now);
  if (refusal) throw refusal;

  const values = {
    ...request,
    ...identity,
    businessName: business.name,
    timeZone: business.timeZone,
    status: 'requested',
    createdAt: now,
  };
  const { id, isNew } = await reservationModel.insertReservation(transaction, values);
  if (isNew)
    await announceNewReservation(transaction, context, {
      ...values,
      id,
      ownerId: business.ownerId,
    });
  return id;
}

async function loadReservationPage(context, conditions, query) {
  const page = await reservationModel.listReservations(context.database, conditions, {
    ...query,
    now: context.clock.now(),
  });
  return serializeStoreRequestPage(page);
}

export async function getReservation({ viewer, params: { id } }, context) {
  const reservation = await reservationModel.findReservation(context.database, id);
  requireParty(reservation, viewer, { description: `Reservation ${id}` });
  return serializeStoreRequest(reservation);
}

export async function createReservation({ viewer, body: request }, context) {
  const id = await context.database.transaction((transaction) =>
    requestReservation(transaction, context, { viewer, request }),
  );
  return getReservation({ viewer, params: { id } }, context);
}

export async function updateReservationStatus({ viewer, params, body }, context) {
  const description = `Reservation ${params.id}`;
  await context.database.transaction(async (transaction) => {
    const reservation = await reservationModel.lockReservation(transaction, params.id);
    requireParty(reservation, viewer, { description });
    const party = resolveTransitionParty(reservation, viewer, {
      transitions: RESERVATION_TRANSITIONS,
      toStatus: body.status,
      conflictCode: 'RESERVATION_STATUS_CONFLICT',
    });
    if (party === 'customer' && !canCustomerCancel(reservation, context.clock.now())) {
      const hours = CANCELLATION_NOTICE_HOURS;
      throw new ApiError(
        'RESERVATION_CANCELLATION_CLOSED',
        `${description} is confirmed and less than ${hours} hours ahead`,
        { hours },
      );
    }
    if (party) await applyReservationStatus(transaction, context, reservation, { ...body, party });
  });
  return getReservation({ viewer, params }, context);
}

export function listOwnReservations({ viewer, query }, context) {
  return loadReservationPage(context, { userId: viewer.id }, query);
}

export async function listBusinessReservations({ viewer, params: { id }, query }, context) {
  await requireOwnBusiness(context.database, id, viewer);
  return loadReservationPage(context, { businessId: id }, query);
}

export async function listSlots({ viewer, params: { id }, query: { date } }, context) {
  const business = await requireReadableBusiness(context, id, viewer);
  const items = business.offers.reservation
    ? listReservationSlots(business, date, context.clock.now())
    : [];
  return toSinglePage(items);
}
