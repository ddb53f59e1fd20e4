// Calendar dates are `YYYY-MM-DD` strings. They have no time zone, so they compare with < and >.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function isCalendarDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && dayjs.utc(text).format(DATE_FORMAT) === text;
}

export function addDays(date, dayCount) {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Clamps to the last day of a shorter month: 2027-08-31 plus 6 months is 2028-02-29. */
export function addMonths(date, monthCount) {
  return dayjs.utc(date).add(monthCount, 'month').format(DATE_FORMAT);
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekdayIndex(date) {
  return dayjs.utc(date).day();
}

/** `pattern` uses Day.js tokens, such as `DD/MM/YYYY`. */
export function formatDatePattern(date, pattern) {
  return dayjs.utc(date).format(pattern);
}
