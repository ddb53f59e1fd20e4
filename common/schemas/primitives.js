import { z } from 'zod';
import { CURRENCY_CODES } from '../content/currencies.js';
import { parseAmountInput } from '../rules/amountInput.js';
import { isCountryCode } from '../rules/countryNames.js';
import { parseDateInput } from '../rules/dateInput.js';
import { getCurrencyDecimalCount } from '../rules/money.js';
import { addIssue, createParsedSchema } from './issues.js';

export const APP_LANGUAGES = ['ko', 'en'];
const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 100;
export const MAX_SEARCH_QUERY_LENGTH = 100;

// PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** Text from a user: trimmed, in Unicode NFC, and at most `max` characters long. */
export function createTextSchema({ min = 1, max }) {
  return z
    .string()
    .trim()
    .normalize('NFC')
    .min(min)
    .max(max)
    .refine((text) => !UNSTORABLE_CHARACTER_PATTERN.test(text), {
      message: 'Text contains NUL or a lone surrogate',
      params: { reason: 'unsupportedCharacter' },
    });
}

/** Text in both app languages: `{ ko, en }`. */
export function createLocalizedTextSchema(limits) {
  return z.object({ ko: createTextSchema(limits), en: createTextSchema(limits) });
}

/** Also accepts `numberSchema`'s value as a string, from a query parameter or a text field. */
export function acceptNumericString(numberSchema) {
  const convertString = (value) =>
    typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return z.preprocess(convertString, numberSchema);
}

/** Makes `schema` optional and nullable, and reads an empty text field as null. */
export function allowBlank(schema) {
  const convertBlank = (value) => (typeof value === 'string' && value.trim() === '' ? null : value);
  return z.preprocess(convertBlank, schema.nullable()).optional();
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const languageSchema = z.enum(APP_LANGUAGES);
export const searchQuerySchema = createTextSchema({ min: 0, max: MAX_SEARCH_QUERY_LENGTH });
export const dateSchema = createParsedSchema(parseDateInput);
export const instantSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
export const latitudeSchema = acceptNumericString(z.number().min(-90).max(90));
export const longitudeSchema = acceptNumericString(z.number().min(-180).max(180));

/** A refinement of an object whose `lat` and `lng` come together, and whose `radiusKm` needs both. */
export function requireCoordinatePair(input, context) {
  if ([input.lat, input.lng, input.radiusKm].every((value) => value === undefined)) return;
  for (const field of ['lat', 'lng']) {
    if (input[field] === undefined) addIssue(context, { reason: 'required', path: [field] });
  }
}

export const currencyCodeSchema = z.string().trim().toUpperCase().pipe(z.enum(CURRENCY_CODES));

export const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCountryCode, 'Expected an ISO 3166-1 alpha-2 code');

/** A GeoNames id, as a string or a number. It parses to a string. */
export const cityIdSchema = z.preprocess(
  (value) => (typeof value === 'number' ? String(value) : value),
  z
    .string()
    .trim()
    .regex(/^\d{1,12}$/, 'Expected a GeoNames id'),
);

export const httpsUrlSchema = createTextSchema({ max: 500 }).refine(
  (text) => z.url({ protocol: /^https$/ }).safeParse(text).success,
  { message: 'Expected an https URL', params: { reason: 'httpsUrlRequired' } },
);

export const pageQuerySchema = z.object({
  cursor: z.string().max(500).optional(),
  limit: acceptNumericString(z.int().min(1).max(MAX_PAGE_SIZE)).default(DEFAULT_PAGE_SIZE),
});

/** A fourth decimal keeps those of 12.345 from being read as a group of thousands. */
function formatAmountNumber(number) {
  return String(number).replace(/\.\d{3}$/, '$&0');
}

/** An amount as sent or typed. Its reading depends on the currency: see `parseAmountField`. */
export const amountTextSchema = z.preprocess(
  (value) => (typeof value === 'number' ? formatAmountNumber(value) : value),
  z.string().trim().min(1).max(40),
);

/** Inside an object transform: returns `text` as a decimal string, or adds an issue at `field`. */
export function parseAmountField(context, { field, text, currency }) {
  const result = parseAmountInput(text, getCurrencyDecimalCount(currency));
  return result.reason
    ? addIssue(context, { ...result, path: [field], input: text })
    : result.value;
}
