import { countDaysBetween, HOUR_MS, MINUTE_MS } from '@majung/common/rules/dates.js';
import { groupDigits } from '@majung/common/rules/money.js';
import { getZonedDate, getZonedDateTime } from '@majung/common/rules/timeZones.js';
import dayjs from 'dayjs';
import 'dayjs/locale/ko.js';

const MAX_RELATIVE_DAYS = 6;

/** A `style` is a key under `dateFormats` in the locales. Without `timeZone`, the phone's applies. */
export function createFormatters(t, language) {
  const formatWallClock = (text, style) =>
    dayjs
      .utc(text)
      .locale(language)
      .format(t(`dateFormats.${style}`));

  function formatInstant(instant, style = 'dateTime', timeZone = undefined) {
    const { date, time } = getZonedDateTime(instant, timeZone);
    return formatWallClock(`${date}T${time}`, style);
  }

  return {
    formatInstant,

    /** Formats a `YYYY-MM-DD` date. */
    formatDate: (date, style = 'date') => formatWallClock(date, style),

    /** Formats an `HH:mm` time of day. */
    formatTimeOfDay: (time) => formatWallClock(`2000-01-01T${time}`, 'time'),

    /** Formats how long ago `instant` was: "12 min ago", "Yesterday", and after a week its date. */
    formatAge(instant, now) {
      const ageMs = now - new Date(instant);
      if (ageMs < MINUTE_MS) return t('age.now');
      if (ageMs < HOUR_MS) return t('age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < 24 * HOUR_MS) return t('age.hours', { count: Math.floor(ageMs / HOUR_MS) });
      const dayCount = countDaysBetween(getZonedDate(instant), getZonedDate(now));
      if (dayCount <= 1) return t('age.yesterday');
      if (dayCount <= MAX_RELATIVE_DAYS) return t('age.days', { count: dayCount });
      return formatInstant(instant, dayjs(instant).isSame(now, 'year') ? 'monthDay' : 'date');
    },

    formatDistance(distanceKm) {
      const meters = Math.max(Math.round(distanceKm * 100) * 10, 10);
      if (meters < 1000) return `${meters} m`;
      return `${groupDigits(distanceKm.toFixed(distanceKm < 10 ? 1 : 0))} km`;
    },
  };
}
