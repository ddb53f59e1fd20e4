import Big from 'big.js';
import { groupDigits } from './money.js';

const SIGNIFICANT_DIGIT_COUNT = 4;
const MIN_RATE_WITHOUT_DECIMALS = 10_000;

/** Returns for how many units of the base currency `rate` is quoted: 1, 100 or 1,000. */
export function getQuoteUnitCount(rate) {
  if (rate >= 0.1) return 1;
  return rate >= 0.01 ? 100 : 1000;
}

/** Returns the quoted amount of the base currency: `1 USD`, `100 VND`. */
export function formatQuoteUnit({ base, rate }) {
  return `${groupDigits(getQuoteUnitCount(rate))} ${base}`;
}

/** Formats the price of `unitCount` units, to at least four significant digits: `36.50`, `0.03937`. */
export function formatRate(rate, unitCount = getQuoteUnitCount(rate)) {
  const price = new Big(rate).times(unitCount);
  if (price.gte(MIN_RATE_WITHOUT_DECIMALS)) return groupDigits(price.toFixed(0));
  // `price.e` is the exponent of the first digit.
  const decimalCount = Math.max(2, SIGNIFICANT_DIGIT_COUNT - 1 - price.e);
  return groupDigits(price.toFixed(decimalCount));
}

/** Returns `+1.39%`, `−0.42%` or `0.00%`. */
export function formatChangePercent(percent) {
  const text = `${Math.abs(percent).toFixed(2)}%`;
  if (percent === 0) return text;
  return percent > 0 ? `+${text}` : `−${text}`;
}
