import { z } from 'zod';
import { createTextSchema } from './primitives.js';

export const FEED_FORMATS_BY_KIND = { rates: ['frankfurter', 'rateTable'], weather: ['openMeteo'] };
export const FEED_KINDS = Object.keys(FEED_FORMATS_BY_KIND);
export const feedKindParamsSchema = z.object({ kind: z.enum(FEED_KINDS) });

// Plain http and private addresses are allowed, because an operator may host a feed beside the server.
const feedUrlSchema = createTextSchema({ max: 1000 })
  .refine((text) => /^https?:\/\/\S+$/i.test(text) && z.url().safeParse(text).success, {
    message: 'Expected an http or https URL',
    params: { reason: 'feedUrlInvalid' },
  })
  .refine((text) => !/^https?:\/\/[^/?#]*@/i.test(text), {
    message: 'Expected a URL without a user name or password',
    params: { reason: 'feedUrlHasLogin' },
  });

export function createImportFeedSchema(kind) {
  const feedFormats = FEED_FORMATS_BY_KIND[kind];
  return z.object({ url: feedUrlSchema, feedFormat: z.enum(feedFormats).default(feedFormats[0]) });
}
