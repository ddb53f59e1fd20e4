import { groupDigits } from './money.js';

/** Counts of comments, unread items and admins' queues stop here, which bounds their cost. */
export const COUNT_CAP = 100;
const MIN_ABBREVIATED_COUNT = 10_000;
const UNITS_BY_LANGUAGE = {
  en: [
    { size: 1_000_000, suffix: 'M' },
    { size: 1000, suffix: 'K' },
  ],
  ko: [{ size: 10_000, suffix: '만' }],
};

/** Formats `count` for a narrow space: 1,204, 12.3K or 1.2만. It never rounds up. */
export function formatCount(count, language) {
  if (count < MIN_ABBREVIATED_COUNT) return groupDigits(count);
  const unit = UNITS_BY_LANGUAGE[language].find(({ size }) => count >= size);
  return `${Math.floor((count * 10) / unit.size) / 10}${unit.suffix}`;
}

export function formatCappedCount(count) {
  return count < COUNT_CAP ? String(count) : `${COUNT_CAP - 1}+`;
}
