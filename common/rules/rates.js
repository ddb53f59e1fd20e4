// An observation is `{ date, rate, fetchedAt }`: the amount of a currency that one US dollar bought
// on a date. `observationsByCurrency` holds each currency's observations, oldest first.
import Big from 'big.js';
import { CURRENCY_CODES } from '../content/currencies.js';
import { addDays, DAY_MS } from './dates.js';

export const REFERENCE_CURRENCY = 'USD';
export const QUOTED_CURRENCIES = CURRENCY_CODES.filter((code) => code !== REFERENCE_CURRENCY);
export const RATE_CHART_DAY_COUNT = 30;
/** Covers the chart also when the latest rate is from before a long weekend. */
export const RATE_IMPORT_DAY_COUNT = 35;
/** Rounding a quotient to the digits that a double always holds removes its binary error. */
const RATE_PRECISION = 15;

/** Returns `[baseObservation, quoteObservation]` for each date on which both currencies have one. */
function matchObservations(observationsByCurrency, { base, quote }) {
  const listObservations = (currency, otherCurrency) =>
    currency === REFERENCE_CURRENCY
      ? (observationsByCurrency[otherCurrency] ?? []).map((other) => ({ ...other, rate: 1 }))
      : (observationsByCurrency[currency] ?? []);
  const baseObservationByDate = new Map(
    listObservations(base, quote).map((observation) => [observation.date, observation]),
  );
  return listObservations(quote, base)
    .filter(({ date }) => baseObservationByDate.has(date))
    .map((observation) => [baseObservationByDate.get(observation.date), observation]);
}

function getCrossRate([baseObservation, quoteObservation]) {
  return Number((quoteObservation.rate / baseObservation.rate).toPrecision(RATE_PRECISION));
}

/**
 * Returns `{ base, quote, rate, previousClose, date, fetchedAt }` from the pair's two latest common
 * dates. With one such date `previousClose` is null; with none the result is null.
 */
export function deriveRateQuote(observationsByCurrency, { base, quote }) {
  const matches = matchObservations(observationsByCurrency, { base, quote });
  if (matches.length === 0) return null;
  const latestMatch = matches.at(-1);
  const fetchTimesMs = latestMatch.map(({ fetchedAt }) => Date.parse(fetchedAt));
  return {
    base,
    quote,
    rate: getCrossRate(latestMatch),
    previousClose: matches.length > 1 ? getCrossRate(matches.at(-2)) : null,
    date: latestMatch[0].date,
    fetchedAt: new Date(Math.min(...fetchTimesMs)).toISOString(),
  };
}

/** Returns `{ date, rate }` for `rateQuote`'s date and the `dayCount` days before, oldest first. */
export function deriveRateHistory(observationsByCurrency, rateQuote, dayCount) {
  const firstDate = addDays(rateQuote.date, -dayCount);
  return matchObservations(observationsByCurrency, rateQuote)
    .filter(([{ date }]) => date >= firstDate)
    .map((match) => ({ date: match[0].date, rate: getCrossRate(match) }));
}

/** Returns the percent change since the previous close, rounded to two decimals, or null. */
export function getDayChangePercent({ rate, previousClose }) {
  if (previousClose === null) return null;
  const percent = new Big(rate).minus(previousClose).times(100).div(previousClose).round(2);
  // A small fall rounds to negative zero.
  return percent.eq(0) ? 0 : percent.toNumber();
}

/** An old observation is not fresh merely because the server has only just received it. */
export function getRateUpdateTimeMs({ date, fetchedAt }) {
  return Math.min(Date.parse(fetchedAt), Date.parse(date) + DAY_MS);
}

/** Returns the age in whole days of a rate that is older than 24 hours, and otherwise 0. */
export function countStaleDays(rateQuote, now) {
  const ageMs = now - getRateUpdateTimeMs(rateQuote);
  return ageMs > DAY_MS ? Math.floor(ageMs / DAY_MS) : 0;
}
