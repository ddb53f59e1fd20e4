import { addDays, countDaysBetween } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';

const TYPICAL_DOLLAR_RATES = {
  KRW: 1391,
  THB: 36.5,
  LAK: 21610,
  VND: 25390,
  EUR: 0.921,
  JPY: 151.4,
  CNY: 7.19,
  GBP: 0.786,
  AUD: 1.524,
  CAD: 1.371,
  NZD: 1.668,
  CHF: 0.884,
  SGD: 1.342,
  HKD: 7.81,
  TWD: 32.1,
  MYR: 4.46,
  PHP: 57.8,
  IDR: 16120,
  KHR: 4065,
  INR: 85.6,
};
const SIGNIFICANT_DIGIT_COUNT = 5;

/** Depends only on its arguments, so a date's rate is the same in every reply. */
function computeRate(currency, date) {
  const phase = countDaysBetween('2020-01-01', date) + parseInt(currency, 36);
  const deviation =
    0.012 * Math.sin(phase / 9) + 0.004 * Math.sin(phase / 1.7) + 0.0015 * Math.sin(phase * 2.3);
  const rate = TYPICAL_DOLLAR_RATES[currency] * (1 + deviation);
  return Number(rate.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Answers `/v2/rates?base=USD&quotes=…&from=…` as Frankfurter does, with invented rates. */
export function buildFrankfurterReply(parameters, now) {
  const firstDate = parameters.get('from');
  const quotes = parameters.get('quotes').split(',');
  const dateCount = countDaysBetween(firstDate, getZonedDate(now, 'UTC')) + 1;
  return Array.from({ length: dateCount }, (_, index) => addDays(firstDate, index)).flatMap(
    (date) => quotes.map((quote) => ({ date, base: 'USD', quote, rate: computeRate(quote, date) })),
  );
}
