import { z } from 'zod';
import { parsePairCode } from '../rules/currencyPairs.js';
import { RATE_CHART_DAY_COUNT } from '../rules/rates.js';
import { acceptNumericString, currencyCodeSchema } from './primitives.js';

const MAX_PAIR_COUNT = 50;

const pairSchema = z
  .string()
  .transform(parsePairCode)
  .pipe(z.object({ base: currencyCodeSchema, quote: currencyCodeSchema }))
  .refine(({ base, quote }) => base !== quote, 'Expected two different currencies');

export const rateQuerySchema = z.object({
  pairs: z
    .string()
    .max(1000)
    .transform((text) => text.split(',').filter((pairCode) => pairCode.trim() !== ''))
    .pipe(z.array(pairSchema).min(1).max(MAX_PAIR_COUNT)),
  historyDays: acceptNumericString(z.int().min(1).max(RATE_CHART_DAY_COUNT)).optional(),
});
