import { ApiError } from '../../ApiError.js';
import { addDays, DAY_MS, HOUR_MS, MINUTE_MS } from '../dates.js';
import { getZonedDate, listZonedInstants } from '../timeZones.js';
import { getOpeningStatus, listOpenTimes } from './openingHours.js';

const MIN_LEAD_MINUTES = 30;
const SLOT_INTERVAL_MINUTES = 30;
export const MAX_RESERVATION_LEAD_DAYS = 365;
export const CANCELLATION_NOTICE_HOURS = 2;
/** A reservation stays upcoming for this long after its time, for a party that arrives late. */
export const ARRIVAL_GRACE_MS = HOUR_MS;

/** Seconds of `now` do not count, so 12:01 can be booked throughout 11:31. */
function getBookablePeriod(now) {
  const currentMinuteMs = Math.floor(now / MINUTE_MS) * MINUTE_MS;
  return {
    earliestMs: currentMinuteMs + MIN_LEAD_MINUTES * MINUTE_MS,
    latestMs: currentMinuteMs + MAX_RESERVATION_LEAD_DAYS * DAY_MS,
  };
}

/** Returns the ApiError for a time that cannot be booked, or null. */
export function findReservationTimeRefusal(business, at, now) {
  const { earliestMs, latestMs } = getBookablePeriod(now);
  const createRefusal = (code, problem, details) =>
    new ApiError(code, `at ${at.toISOString()} is ${problem}`, details);
  if (at < earliestMs) {
    const minutes = MIN_LEAD_MINUTES;
    return createRefusal('RESERVATION_TOO_SOON', `less than ${minutes} minutes ahead`, { minutes });
  }
  if (at > latestMs) {
    const days = MAX_RESERVATION_LEAD_DAYS;
    return createRefusal('RESERVATION_TOO_FAR_AHEAD', `more than ${days} days ahead`, { days });
  }
  if (getOpeningStatus(business, at).isOpen) return null;
  return createRefusal('RESERVATION_OUTSIDE_HOURS', 'outside the opening hours');
}

/** Returns the bookable `{ at, time }` slots of `date` in the store's time zone. */
export function listReservationSlots({ hours, timeZone }, date, now) {
  const { earliestMs, latestMs } = getBookablePeriod(now);
  const openTimes = listOpenTimes(hours, date, SLOT_INTERVAL_MINUTES);
  return listZonedInstants(date, openTimes, timeZone).filter(
    ({ at }) => at >= earliestMs && at <= latestMs,
  );
}

/** Returns `{ date, hasSlots }` for the seven days from the store's today. */
export function listReservationWeek(business, now) {
  const today = getZonedDate(now, business.timeZone);
  return Array.from({ length: 7 }, (_value, dayOffset) => {
    const date = addDays(today, dayOffset);
    return { date, hasSlots: listReservationSlots(business, date, now).length > 0 };
  });
}

/** Returns the last instant at which a customer may cancel a confirmed reservation. */
export function getCancellationDeadline({ at }) {
  return new Date(new Date(at) - CANCELLATION_NOTICE_HOURS * HOUR_MS);
}

export function canCustomerCancel(reservation, now) {
  if (reservation.status === 'requested') return true;
  return reservation.status === 'confirmed' && now <= getCancellationDeadline(reservation);
}

export function isReservationUpcoming({ status, at }, now) {
  return ['requested', 'confirmed'].includes(status) && now - new Date(at) <= ARRIVAL_GRACE_MS;
}

/** Returns `{ date, reservations, guestCount }` for each date at the store, in the given order. */
export function groupReservationsByDate(reservations) {
  const groupByDate = new Map();
  for (const reservation of reservations) {
    const date = getZonedDate(reservation.at, reservation.timeZone);
    if (!groupByDate.has(date)) groupByDate.set(date, { date, reservations: [], guestCount: 0 });
    const group = groupByDate.get(date);
    group.reservations.push(reservation);
    group.guestCount += reservation.partySize;
  }
  return [...groupByDate.values()];
}
