import { addDays } from '@majung/common/rules/dates.js';
import {
  QUOTED_CURRENCIES,
  RATE_IMPORT_DAY_COUNT,
  REFERENCE_CURRENCY,
} from '@majung/common/rules/rates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import uniqBy from 'lodash-es/uniqBy.js';
import { z } from 'zod';
import { FeedError, fetchFeedReply } from './feedClient.js';

const rateSchema = z.number().min(1e-9).max(1e9);
const unixSecondsSchema = z.number().min(1e9).max(1e10);
const isValidRate = (rate) => rateSchema.safeParse(rate).success;

const frankfurterReplySchema = z.array(
  z.object({
    date: z.iso.date().startsWith('2'),
    base: z.literal(REFERENCE_CURRENCY),
    quote: z.string(),
    rate: z.unknown(),
  }),
);

// The snake_case names and `result` are ExchangeRate-API's; `success` is Fixer's.
const rateTableReplySchema = z
  .object({
    timestamp: unixSecondsSchema,
    time_last_update_unix: unixSecondsSchema,
    base: z.string(),
    base_code: z.string(),
    rates: z.record(z.string(), z.unknown()),
    success: z.boolean(),
    result: z.string(),
  })
  .partial();

async function fetchFrankfurterRates(url, today) {
  const parameters = {
    base: REFERENCE_CURRENCY,
    quotes: QUOTED_CURRENCIES.join(),
    from: addDays(today, -RATE_IMPORT_DAY_COUNT),
  };
  const rows = await fetchFeedReply(url, parameters, frankfurterReplySchema);
  return rows.map(({ quote, date, rate }) => ({ currency: quote, date, rate }));
}

/** A rate table holds one day in the provider's own base currency, so history accumulates. */
async function fetchRateTable(url) {
  const reply = await fetchFeedReply(url, {}, rateTableReplySchema);
  if (reply.success === false || reply.result === 'error') {
    throw new FeedError('refused', 'Feed reported an error in its reply');
  }
  const base = reply.base ?? reply.base_code;
  const timestamp = reply.timestamp ?? reply.time_last_update_unix;
  const rates = { ...reply.rates, [base]: 1 };
  if (!base || !timestamp || !isValidRate(rates[REFERENCE_CURRENCY])) {
    throw new FeedError(
      'malformedReply',
      `Feed reply lacks base, timestamp or rates.${REFERENCE_CURRENCY}`,
    );
  }

  const date = getZonedDate(timestamp * 1000, 'UTC');
  return Object.entries(rates)
    .filter(([, rate]) => isValidRate(rate))
    .map(([currency, rate]) => ({
      currency,
      date,
      rate: rate / rates[REFERENCE_CURRENCY],
    }));
}

const FETCHER_BY_FORMAT = { frankfurter: fetchFrankfurterRates, rateTable: fetchRateTable };

/**
 * Returns the feed's observations as `{ currency, date, rate }`, or throws a FeedError. An unusable
 * rate is skipped, so that one currency cannot hold up the others.
 */
export async function fetchRateObservations({ url, feedFormat }, now) {
  const today = getZonedDate(now, 'UTC');
  // Sources east of UTC publish tomorrow's date. A later one would hide every correct rate.
  const lastValidDate = addDays(today, 1);
  const observations = (await FETCHER_BY_FORMAT[feedFormat](url, today)).filter(
    ({ currency, date, rate }) =>
      QUOTED_CURRENCIES.includes(currency) && date <= lastValidDate && isValidRate(rate),
  );
  if (observations.length === 0) throw new FeedError('emptyReply', 'Feed reply has no usable rate');
  return uniqBy(observations, ({ currency, date }) => currency + date);
}
