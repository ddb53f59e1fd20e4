import { ApiError } from '../../ApiError.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../dates.js';
import { getZonedInstant } from '../timeZones.js';
import { formatMinuteOfDay, getOpeningStatus, MINUTES_PER_DAY } from './openingHours.js';

const MIN_LEAD_MINUTES = 30;
const SLOT_INTERVAL_MINUTES = 30;
export const MAX_RESERVATION_LEAD_DAYS = 365;
export const CANCELLATION_NOTICE_HOURS = 2;
/** A reservation stays upcoming for this long after its time, for a party that arrives late. */
export const ARRIVAL_GRACE_MS = HOUR_MS;

/** Returns the ApiError for a time that cannot be booked, or null. Seconds of `now` do not count. */
export function findReservationTimeRefusal(business, at, now) {
  const leadMs = at - Math.floor(now / MINUTE_MS) * MINUTE_MS;
  const createRefusal = (code, problem, details) =>
    new ApiError(code, `at ${at.toISOString()} is ${problem}`, details);
  if (leadMs < MIN_LEAD_MINUTES * MINUTE_MS) {
    const minutes = MIN_LEAD_MINUTES;
    return createRefusal('RESERVATION_TOO_SOON', `less than ${minutes} minutes ahead`, { minutes });
  }
  if (leadMs > MAX_RESERVATION_LEAD_DAYS * DAY_MS) {
    const days = MAX_RESERVATION_LEAD_DAYS;
    return createRefusal('RESERVATION_TOO_FAR_AHEAD', `more than ${days} days ahead`, { days });
  }
  if (getOpeningStatus(business, at).isOpen) return null;
  return createRefusal('RESERVATION_OUTSIDE_HOURS', 'outside the opening hours');
}

/** Returns the bookable `{ at, time }` slots of `date` in the store's time zone. */
export function listReservationSlots(business, date, now) {
  const slots = Array.from({ length: MINUTES_PER_DAY / SLOT_INTERVAL_MINUTES }, (_value, index) => {
    const time = formatMinuteOfDay(index * SLOT_INTERVAL_MINUTES);
    return { at: getZonedInstant(date, time, business.timeZone), time };
  });
  return slots.filter(({ at }) => !findReservationTimeRefusal(business, at, now));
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
