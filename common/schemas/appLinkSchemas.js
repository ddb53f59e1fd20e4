import { z } from 'zod';
import { addIssue } from './issues.js';
import {
  allowBlank,
  countryCodeSchema,
  createLocalizedTextSchema,
  httpsUrlSchema,
} from './primitives.js';
import { verificationSchema } from './verificationSchemas.js';

export const APP_LINK_KINDS = ['immigration', 'travel', 'local'];

/** What an app is for, which selects its illustration. */
export const APP_LINK_CATEGORIES = [
  'rides',
  'delivery',
  'maps',
  'translation',
  'messenger',
  'stays',
  'tickets',
  'safety',
];

export const appLinkIdSchema = z.string().regex(/^[a-z0-9-]{1,60}$/);

/** `id` is absent from a link that is not stored yet. */
export const appLinkSchema = z
  .object({
    id: appLinkIdSchema.optional(),
    countryCode: countryCodeSchema,
    kind: z.enum(APP_LINK_KINDS),
    category: z.enum(APP_LINK_CATEGORIES).nullish(),
    name: createLocalizedTextSchema({ max: 60 }),
    description: createLocalizedTextSchema({ max: 120 }).nullish(),
    iosUrl: allowBlank(httpsUrlSchema),
    androidUrl: allowBlank(httpsUrlSchema),
    webUrl: allowBlank(httpsUrlSchema),
    verification: verificationSchema,
  })
  .superRefine(({ iosUrl, androidUrl, webUrl }, context) => {
    if (!iosUrl && !androidUrl && !webUrl) {
      addIssue(context, { reason: 'appLinkUrlRequired', path: ['webUrl'] });
    }
  });
