import { z } from 'zod';
import { appLinkIdSchema, appLinkSchema } from './appLinkSchemas.js';
import { countryInfoSchema } from './countryInfoSchemas.js';
import { declarationTemplateSchema } from './declarationSchemas.js';
import { acceptNumericString, countryCodeSchema, languageSchema } from './primitives.js';

const counterSchema = acceptNumericString(z.int32().min(0));

/** The admin route and the schemas of each collection. */
export const COUNTRY_RESOURCES = {
  countries: { path: '/admin/countries', idSchema: countryCodeSchema, schema: countryInfoSchema },
  declarationTemplates: {
    path: '/admin/declaration-templates',
    idSchema: countryCodeSchema,
    schema: declarationTemplateSchema,
  },
  appLinks: { path: '/admin/app-links', idSchema: appLinkIdSchema, schema: appLinkSchema },
};

export const countryParamsSchema = z.object({ code: countryCodeSchema });
export const countryQuerySchema = z.object({ language: languageSchema.default('en') });
export const contentUpdateQuerySchema = z.object({ bundleRevision: counterSchema.default(0) });
export const recordListQuerySchema = z.object({ countryCode: countryCodeSchema.optional() });

/** `version` is the one that the admin read, or 0 for a new record. */
export const recordWriteQuerySchema = z.object({ version: counterSchema.optional() });
