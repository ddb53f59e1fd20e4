import { ARRIVAL_GRACE_MS } from '@majung/common/rules/stores/reservations.js';
import { insertOnce } from '../database/queries.js';
import { createTimeKeyset, queryPage } from './fragments/pagination.js';
import { selectStoreRequests, selectStoreRequestsOfUser } from './fragments/storeRequests.js';

const IS_OPEN_SINCE_SQL = `(reservations.status IN ('requested', 'confirmed') AND at >= ?)`;
const SQL_BY_GROUP = { upcoming: IS_OPEN_SINCE_SQL, past: `NOT ${IS_OPEN_SINCE_SQL}` };

export function findReservation(database, id) {
  return selectStoreRequests(database, 'reservations').where('reservations.id', id).first();
}

export function lockReservation(transaction, id) {
  return findReservation(transaction, id).forNoKeyUpdate('reservations');
}

export function findReservationByClientId(database, { userId, clientId }) {
  return database('reservations').where({ userId, clientId }).first('id');
}

/** `conditions` is `{ userId }` or `{ businessId }`. Upcoming ones come soonest first, others latest. */
export function listReservations(database, conditions, { group, status, now, ...page }) {
  const selection = selectStoreRequests(database, 'reservations').where(conditions);
  if (group) selection.whereRaw(SQL_BY_GROUP[group], [new Date(now - ARRIVAL_GRACE_MS)]);
  if (status) selection.where('reservations.status', status);
  const keyset = createTimeKeyset('at', group === 'upcoming' ? 'ASC' : 'DESC');
  return queryPage(database, keyset, selection, page);
}

export function insertReservation(database, values) {
  return insertOnce(database, 'reservations', ['userId', 'clientId'], values);
}

export async function updateReservation(database, id, changes) {
  await database('reservations').where({ id }).update(changes);
}

export function listUnansweredReservations(database, now) {
  return database('reservations')
    .where({ status: 'requested' })
    .where('at', '<=', now)
    .select('id');
}

export function lockOpenReservationsOfUser(transaction, userId, now) {
  return selectStoreRequestsOfUser(transaction, 'reservations', userId)
    .whereRaw(IS_OPEN_SINCE_SQL, [now])
    .orderBy('reservations.id')
    .forNoKeyUpdate('reservations');
}

export async function clearCustomerDetails(database, userId) {
  await database('reservations').where({ userId }).update({ note: null, statusNote: null });
}
