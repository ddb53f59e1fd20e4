import { z } from 'zod';
import {
  allowBlank,
  countryCodeSchema,
  createLocalizedTextSchema,
  createTextSchema,
  httpsUrlSchema,
  idSchema,
  pageQuerySchema,
} from './primitives.js';

export const AD_PLACEMENTS = ['home', 'community', 'stores'];
/** Names of the app's gradients. */
export const AD_BACKGROUNDS = ['peach', 'sky', 'lavender', 'mint', 'sand'];
/** Names of the app's bundled illustrations. One is shown when an ad has no photo. */
export const AD_ILLUSTRATIONS = [
  'megaphone',
  'pot-of-food',
  'hot-beverage',
  'shopping-bags',
  'mobile-phone',
  'house-with-garden',
  'package',
  'airplane',
];

const APP_PATH_PATTERN = /^\/[a-z][\w/-]*(\?[\w=&%.-]*)?$/;

export function isAppPath(targetUrl) {
  return APP_PATH_PATTERN.test(targetUrl);
}

const targetUrlSchema = createTextSchema({ max: 500 })
  // Android matches a scheme case-sensitively.
  .transform((text) => text.replace(/^https:/i, 'https:'))
  .refine((text) => isAppPath(text) || httpsUrlSchema.safeParse(text).success, {
    message: 'Expected an https URL or an in-app path',
    params: { reason: 'adTargetInvalid' },
  });

export const adSchema = z.object({
  clientId: idSchema.optional(),
  placement: z.enum(AD_PLACEMENTS),
  countryCode: allowBlank(countryCodeSchema).default(null),
  title: createLocalizedTextSchema({ max: 40 }),
  subtitle: createLocalizedTextSchema({ min: 0, max: 60 }).default({ ko: '', en: '' }),
  illustration: z.enum(AD_ILLUSTRATIONS).default(AD_ILLUSTRATIONS[0]),
  background: z.enum(AD_BACKGROUNDS).default(AD_BACKGROUNDS[0]),
  mediaIds: z.array(idSchema).max(1).default([]),
  targetUrl: targetUrlSchema,
  active: z.boolean().default(true),
});

export const adQuerySchema = pageQuerySchema.extend({
  placement: z.enum(AD_PLACEMENTS).optional(),
  countryCode: countryCodeSchema.optional(),
});
