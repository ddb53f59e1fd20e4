// Day.js's timezone plugin is unreliable on Hermes, so conversions use Intl.DateTimeFormat.
import { DAY_MS, MINUTE_MS } from './dates.js';

const formatterByTimeZone = new Map();

function getFormatter(timeZone) {
  if (!formatterByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatterByTimeZone.get(timeZone);
}

export function isTimeZone(timeZone) {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

/** Returns the wall clock of `timeZone` at `instant` as `{ date: 'YYYY-MM-DD', time: 'HH:mm' }`. */
export function getZonedDateTime(instant, timeZone) {
  const parts = getFormatter(timeZone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export function getZonedDate(instant, timeZone) {
  return getZonedDateTime(instant, timeZone).date;
}

/** Returns the milliseconds at which a clock in UTC shows `date` and `time`. */
function parseWallClock(date, time) {
  return Date.parse(`${date}T${time}:00Z`);
}

export function getUtcOffsetMinutes(instant, timeZone) {
  const { date, time } = getZonedDateTime(instant, timeZone);
  const wallClockMinutes = parseWallClock(date, time) / MINUTE_MS;
  return wallClockMinutes - Math.floor(new Date(instant).getTime() / MINUTE_MS);
}

/** Returns the Date at which the wall clock of `timeZone` shows `date` and `time` (`HH:mm`). */
export function getZonedInstant(date, time, timeZone) {
  const wallClockMs = parseWallClock(date, time);
  const estimateMs = wallClockMs - getUtcOffsetMinutes(wallClockMs, timeZone) * MINUTE_MS;
  // The second pass corrects an estimate that lies across a daylight-saving transition.
  return new Date(wallClockMs - getUtcOffsetMinutes(estimateMs, timeZone) * MINUTE_MS);
}

/** Returns the UTC offset of all of `date`, or null when it changes within a day of that date. */
function findConstantOffsetMinutes(date, timeZone) {
  const midnightMs = parseWallClock(date, '00:00');
  const offsetBefore = getUtcOffsetMinutes(midnightMs - DAY_MS, timeZone);
  const offsetAfter = getUtcOffsetMinutes(midnightMs + 2 * DAY_MS, timeZone);
  return offsetBefore === offsetAfter ? offsetBefore : null;
}

/**
 * Returns `{ at, time }` for each of `times` on `date`, without those that daylight saving skips.
 * Intl is slow, so only a date beside a transition converts each time separately.
 */
export function listZonedInstants(date, times, timeZone) {
  const offsetMinutes = findConstantOffsetMinutes(date, timeZone);
  if (offsetMinutes !== null) {
    return times.map((time) => ({
      at: new Date(parseWallClock(date, time) - offsetMinutes * MINUTE_MS),
      time,
    }));
  }
  return times
    .map((time) => ({ at: getZonedInstant(date, time, timeZone), time }))
    .filter(({ at, time }) => getZonedDateTime(at, timeZone).time === time);
}
