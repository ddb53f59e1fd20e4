import { z } from 'zod';
import {
  cityIdSchema,
  countryCodeSchema,
  pageQuerySchema,
  searchQuerySchema,
} from './primitives.js';

export const cityQuerySchema = pageQuerySchema.extend({
  query: searchQuerySchema.default(''),
  countryCode: countryCodeSchema.optional(),
});

export const forecastQuerySchema = z.object({ cityId: cityIdSchema });
