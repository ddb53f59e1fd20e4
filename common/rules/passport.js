import { addMonths } from './dates.js';

export const RECOMMENDED_VALIDITY_MONTH_COUNT = 6;

/** Shows a third of the characters, at most three, at each end: M123A4567 gives M12•••567. */
export function maskPassportNumber(number) {
  const visibleCount = Math.min(3, Math.floor(number.length / 3));
  const mask = '•'.repeat(number.length - 2 * visibleCount);
  return number.slice(0, visibleCount) + mask + number.slice(number.length - visibleCount);
}

export function formatPassportName({ surname, givenNames }) {
  return `${surname} ${givenNames}`.trim();
}

/** Returns `expired`, `expiringSoon` or `valid` as of `date`. The expiry date is a valid day. */
export function getPassportValidity(
  expiryDate,
  date,
  minimumMonthCount = RECOMMENDED_VALIDITY_MONTH_COUNT,
) {
  if (expiryDate < date) return 'expired';
  return expiryDate < addMonths(date, minimumMonthCount) ? 'expiringSoon' : 'valid';
}
