// `hours` is a list of `{ weekday, opensAt, closesAt }` on the store's wall clock, with 0 for Sunday,
// or null for a store that is always open. A period ends on the next day unless closesAt > opensAt.
import { getWeekdayIndex } from '../dates.js';
import { getZonedDateTime } from '../timeZones.js';

export const MINUTES_PER_DAY = 1440;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

function getMinuteOfWeek(weekday, time) {
  const [hour, minute] = time.split(':').map(Number);
  return weekday * MINUTES_PER_DAY + hour * 60 + minute;
}

/** Returns the `HH:mm` of a minute counted from any midnight. */
export function formatMinuteOfDay(minuteIndex) {
  const parts = [Math.floor(minuteIndex / 60) % 24, minuteIndex % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

/** A period that passes Saturday's midnight becomes two ranges. */
function convertPeriodToRanges({ weekday, opensAt, closesAt }) {
  const closingWeekday = closesAt > opensAt ? weekday : weekday + 1;
  const start = getMinuteOfWeek(weekday, opensAt);
  const end = getMinuteOfWeek(closingWeekday, closesAt);
  if (end <= MINUTES_PER_WEEK) return [{ start, end }];
  return [
    { start, end: MINUTES_PER_WEEK },
    { start: 0, end: end - MINUTES_PER_WEEK },
  ];
}

/** Returns the open minutes of the week as sorted, separate `{ start, end }` ranges, `end` excluded. */
export function listOpenRanges(hours) {
  if (!hours) return [{ start: 0, end: MINUTES_PER_WEEK }];
  const mergedRanges = [];
  for (const range of hours.flatMap(convertPeriodToRanges).sort((a, b) => a.start - b.start)) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange?.end >= range.start)
      previousRange.end = Math.max(previousRange.end, range.end);
    else mergedRanges.push(range);
  }
  return mergedRanges;
}

/** Returns each `HH:mm` of `date` that is a multiple of `intervalMinutes` and within `hours`. */
export function listOpenTimes(hours, date, intervalMinutes) {
  const ranges = listOpenRanges(hours);
  const dayStart = getWeekdayIndex(date) * MINUTES_PER_DAY;
  const minutesOfWeek = Array.from(
    { length: MINUTES_PER_DAY / intervalMinutes },
    (_value, index) => dayStart + index * intervalMinutes,
  );
  return minutesOfWeek
    .filter((minute) => ranges.some(({ start, end }) => start <= minute && minute < end))
    .map(formatMinuteOfDay);
}

/**
 * Returns `{ isOpen: true, closesAt }`, where `closesAt` is null when the store stays open for 24
 * hours or more, or `{ isOpen: false, opensAt, daysUntilOpening }`.
 */
export function getOpeningStatus({ hours, timeZone }, instant) {
  const { date, time } = getZonedDateTime(instant, timeZone);
  const weekday = getWeekdayIndex(date);
  const minuteOfWeek = getMinuteOfWeek(weekday, time);
  const ranges = listOpenRanges(hours);
  const range = ranges.find(({ end }) => end > minuteOfWeek);

  if (range?.start <= minuteOfWeek) {
    const continuesNextWeek = range.end === MINUTES_PER_WEEK && ranges[0].start === 0;
    const end = range.end + (continuesNextWeek ? ranges[0].end : 0);
    const closesWithinDay = end - minuteOfWeek < MINUTES_PER_DAY;
    return { isOpen: true, closesAt: closesWithinDay ? formatMinuteOfDay(end) : null };
  }
  const start = range?.start ?? ranges[0].start + MINUTES_PER_WEEK;
  return {
    isOpen: false,
    opensAt: formatMinuteOfDay(start),
    daysUntilOpening: Math.floor(start / MINUTES_PER_DAY) - weekday,
  };
}
