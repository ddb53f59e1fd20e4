import { z } from 'zod';
import { getCountryCurrency } from '../content/currencies.js';
import { LISTING_SECTIONS, LISTING_STATUSES, LISTING_TYPES } from '../content/listingSections.js';
import { parseAmountInput } from '../rules/amountInput.js';
import {
  findListingCity,
  isRangeField,
  listApplicableFields,
  listFilterFields,
} from '../rules/listings.js';
import { addIssue, createParsedSchema } from './issues.js';
import {
  allowBlank,
  amountTextSchema,
  cityIdSchema,
  countryCodeSchema,
  createTextSchema,
  currencyCodeSchema,
  dateSchema,
  idSchema,
  pageQuerySchema,
  parseAmountField,
  searchQuerySchema,
} from './primitives.js';

export const MAX_LISTING_PHOTO_COUNT = 10;
export const MAX_LISTING_BODY_LENGTH = 4000;
const MAX_TITLE_LENGTH = 120;
const LATEST_MEETUP_DATE = '2100-12-31';
const LISTING_SORTS = [...new Set(Object.values(LISTING_SECTIONS).flatMap(({ sorts }) => sorts))];

const shortTextSchema = createTextSchema({ max: 80 });
const statusSchema = z.enum(LISTING_STATUSES);

/** Reads a number as people type it, with or without its unit: `62,000 km`, `6만`. */
function createNumberSchema({ min, max, decimalCount, unit = '' }) {
  const removeUnit = (text) =>
    text.normalize('NFKC').toLowerCase().replace(unit.normalize('NFKC'), '');
  return amountTextSchema
    .pipe(createParsedSchema((text) => parseAmountInput(removeUnit(text), decimalCount)))
    .transform(Number)
    .pipe(z.number().min(min).max(max));
}

const SCHEMA_FACTORY_BY_KIND = {
  choice: ({ options }) => z.enum(options),
  text: () => shortTextSchema,
  number: createNumberSchema,
  amount: () => amountTextSchema,
  boolean: () => z.boolean(),
  date: () =>
    dateSchema.refine(
      (date) => date <= LATEST_MEETUP_DATE,
      `Expected ${LATEST_MEETUP_DATE} or earlier`,
    ),
  time: () => z.iso.time({ precision: z.TimePrecision.Minute }),
};

const createFieldSchema = (field) => SCHEMA_FACTORY_BY_KIND[field.kind](field);

function createContentSchema(type, { enforcesRequiredFields = false } = {}) {
  const fieldEntries = LISTING_SECTIONS[type].fields.map((field) => {
    const schema = createFieldSchema(field);
    return [field.name, enforcesRequiredFields && field.isRequired ? schema : allowBlank(schema)];
  });
  return z.object({
    type: z.literal(type),
    title: createTextSchema({ max: MAX_TITLE_LENGTH }),
    body: createTextSchema({ max: MAX_LISTING_BODY_LENGTH }),
    countryCode: countryCodeSchema,
    cityId: allowBlank(cityIdSchema),
    neighborhood: allowBlank(shortTextSchema),
    price: allowBlank(amountTextSchema),
    currency: allowBlank(currencyCodeSchema),
    photos: z.array(idSchema).max(MAX_LISTING_PHOTO_COUNT).default([]),
    ...Object.fromEntries(fieldEntries),
  });
}

function parseAmounts(values, names, currency, context) {
  return Object.fromEntries(
    names
      .filter((field) => values[field])
      .map((field) => [field, parseAmountField(context, { field, text: values[field], currency })]),
  );
}

/** Reads the amounts in their currency, and sets every absent or excluded field to null. */
function normalizeContent(content, context) {
  if (content.cityId && !findListingCity(content)) {
    addIssue(context, { reason: 'cityNotInCountry', path: ['cityId'], input: content.cityId });
  }
  const currency = content.currency ?? getCountryCurrency(content.countryCode);
  const amountNames = listApplicableFields(content)
    .filter(({ kind }) => kind === 'amount')
    .map(({ name }) => name);
  const amounts = parseAmounts(content, [...new Set(['price', ...amountNames])], currency, context);
  const listing = { cityId: null, neighborhood: null, price: null, ...content, ...amounts };

  const applicableFields = listApplicableFields(listing);
  for (const field of LISTING_SECTIONS[listing.type].fields) {
    listing[field.name] = applicableFields.includes(field) ? (listing[field.name] ?? null) : null;
  }
  return { ...listing, currency: Object.keys(amounts).length > 0 ? currency : null };
}

function createRequestSchema(extraShape) {
  const sectionSchemas = LISTING_TYPES.map((type) => createContentSchema(type).extend(extraShape));
  return z.discriminatedUnion('type', sectionSchemas).transform(normalizeContent);
}

export const listingCreationSchema = createRequestSchema({ clientId: idSchema });

/** Validates a stored listing with the changes of a PATCH request merged in. */
export const editedListingSchema = createRequestSchema({ status: statusSchema });
export const listingChangesSchema = z.looseObject({});

export function createListingFormSchema(type) {
  return createContentSchema(type, { enforcesRequiredFields: true }).transform(normalizeContent);
}

function listFilterEntries(field) {
  const schema = allowBlank(field.kind === 'boolean' ? z.stringbool() : createFieldSchema(field));
  const names = isRangeField(field) ? [`${field.name}Min`, `${field.name}Max`] : [field.name];
  return names.map((name) => [name, schema]);
}

/** Parses the `{ min, max }` typed into the filter for `field`. An amount is in `currency`. */
export function createRangeFormSchema(field, currency) {
  const boundSchema = allowBlank(createFieldSchema(field));
  const amountNames = field.kind === 'amount' ? ['min', 'max'] : [];
  return z
    .object({ min: boundSchema, max: boundSchema })
    .transform((range, context) => ({
      ...range,
      ...parseAmounts(range, amountNames, currency, context),
    }))
    .refine(({ min, max }) => !(Number(min ?? 0) > Number(max ?? Infinity)), {
      path: ['max'],
      params: { reason: 'rangeReversed' },
    });
}

/** Prices are compared in the currency of `countryCode`, so a price filter or sort needs it. */
function parsePriceRange(query, context) {
  const comparesPrices = query.priceMin || query.priceMax || query.sort.endsWith('Price');
  if (!comparesPrices) return query;
  if (!query.countryCode) return addIssue(context, { reason: 'required', path: ['countryCode'] });
  const currency = getCountryCurrency(query.countryCode);
  return { ...query, ...parseAmounts(query, ['priceMin', 'priceMax'], currency, context) };
}

export const userListingQuerySchema = pageQuerySchema.extend({ status: statusSchema.optional() });

export const listingQuerySchema = userListingQuerySchema
  .extend({
    type: z.enum(LISTING_TYPES).optional(),
    countryCode: countryCodeSchema.optional(),
    cityId: cityIdSchema.optional(),
    query: searchQuerySchema.optional(),
    sort: z.enum(LISTING_SORTS).default('latest'),
    ...Object.fromEntries(LISTING_TYPES.flatMap(listFilterFields).flatMap(listFilterEntries)),
  })
  .transform(parsePriceRange);
