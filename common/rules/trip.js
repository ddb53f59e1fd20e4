// `timeZone` is always the destination's: a border counts days by its own calendar.
import { addDays, countDaysBetween } from './dates.js';
import { getZonedDate, getZonedInstant } from './timeZones.js';

const FILING_REMINDER_TIME = '09:00';

/** Returns `upcoming`, `staying` (arrival and departure days included) or `finished`. */
export function getTripPhase(trip, now, timeZone) {
  const today = getZonedDate(now, timeZone);
  if (today < trip.arrivalDate) return 'upcoming';
  return trip.departureDate && today > trip.departureDate ? 'finished' : 'staying';
}

/**
 * Returns `{ openingDate, status, reminderAt }`, or null without a template or a filing window.
 * `status` is `notOpen`, `open` (through the arrival day) or `closed`. `reminderAt` is the Date of
 * the opening day's morning, or null once that has passed.
 */
export function getFilingWindow(trip, template, now, timeZone) {
  if (!template?.filingWindow) return null;
  const openingDate = addDays(trip.arrivalDate, -template.filingWindow.opensDaysBefore);
  const reminderAt = getZonedInstant(openingDate, FILING_REMINDER_TIME, timeZone);
  return {
    openingDate,
    status: getFilingStatus(getZonedDate(now, timeZone), openingDate, trip.arrivalDate),
    reminderAt: reminderAt > new Date(now) ? reminderAt : null,
  };
}

function getFilingStatus(today, openingDate, arrivalDate) {
  if (today < openingDate) return 'notOpen';
  return today > arrivalDate ? 'closed' : 'open';
}

/**
 * Returns the user's correction, else the last day under `visaRule` with the entry day as day 1,
 * else null.
 */
export function getLastPermittedDate(trip, visaRule) {
  if (trip.correctedLastDate) return trip.correctedLastDate;
  if (!visaRule.permittedDayCount || !visaRule.isCountedFromEntry) return null;
  return addDays(trip.arrivalDate, visaRule.permittedDayCount - 1);
}

/**
 * Returns `{ lastPermittedDate, dayNumber, remainingDayCount, isDepartureTooLate }`, or null when
 * the last permitted day is unknown. `dayNumber` is 1 on the entry day. `remainingDayCount` is 0 on
 * the last permitted day and negative after it.
 */
export function getStayProgress(trip, visaRule, now, timeZone) {
  const lastPermittedDate = getLastPermittedDate(trip, visaRule);
  if (!lastPermittedDate) return null;
  const today = getZonedDate(now, timeZone);
  return {
    lastPermittedDate,
    dayNumber: countDaysBetween(trip.arrivalDate, today) + 1,
    remainingDayCount: countDaysBetween(today, lastPermittedDate),
    isDepartureTooLate: Boolean(trip.departureDate) && trip.departureDate > lastPermittedDate,
  };
}
