// An amount's reading depends on the store's currency, and a phone number's on its country. A route's
// schema accepts both as text; the `create...FormSchema` functions parse them for a given store.
import { z } from 'zod';
import { parseAmountInput } from '../rules/amountInput.js';
import { getCurrencyDecimalCount, roundAmount } from '../rules/money.js';
import { parseContactPhone } from '../rules/stores/contactPhone.js';
import { addIssue, createParsedSchema } from './issues.js';
import {
  acceptNumericString,
  allowBlank,
  amountTextSchema,
  countryCodeSchema,
  createTextSchema,
  currencyCodeSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  requireCoordinatePair,
  searchQuerySchema,
} from './primitives.js';

export const BUSINESS_CATEGORIES = [
  'restaurant',
  'cafe',
  'bakery',
  'bar',
  'grocery',
  'massage',
  'beauty',
  'other',
];
export const BUSINESS_SERVICES = ['delivery', 'takeout', 'reservation'];
export const BUSINESS_STATUSES = ['pending', 'approved', 'rejected', 'suspended'];
export const MAX_MENU_ITEM_COUNT = 300;
const MAX_OPENING_PERIOD_COUNT = 21;

export const phoneTextSchema = createTextSchema({ max: 40 });

export function createPhoneSchema(countryCodes) {
  return createParsedSchema((text) => parseContactPhone(text, countryCodes));
}

function createPriceSchema(currency) {
  return amountTextSchema
    .pipe(createParsedSchema((text) => parseAmountInput(text, getCurrencyDecimalCount(currency))))
    .transform((amount) => roundAmount(amount, currency));
}

const timeOfDaySchema = z.iso.time({ precision: -1 });
const openingPeriodSchema = z.object({
  weekday: z.int().min(0).max(6),
  opensAt: timeOfDaySchema,
  closesAt: timeOfDaySchema,
});
const isOfferedSchema = z.boolean().default(false);

const businessFieldsSchema = z.object({
  name: createTextSchema({ max: 80 }),
  category: z.enum(BUSINESS_CATEGORIES),
  specialty: allowBlank(createTextSchema({ max: 30 })),
  description: allowBlank(createTextSchema({ max: 1000 })),
  photoId: idSchema.nullish(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  countryCode: countryCodeSchema.optional(),
  address: allowBlank(createTextSchema({ max: 200 })),
  phone: allowBlank(phoneTextSchema),
  currency: currencyCodeSchema,
  offers: z.object({
    takeout: isOfferedSchema,
    delivery: isOfferedSchema,
    reservation: isOfferedSchema,
  }),
  hours: z.array(openingPeriodSchema).min(1).max(MAX_OPENING_PERIOD_COUNT).nullish(),
  deliveryFee: allowBlank(amountTextSchema),
  deliveryMinimum: allowBlank(amountTextSchema),
  deliveryRadiusKm: allowBlank(acceptNumericString(z.number().min(0.1).max(100))),
  isPaused: z.boolean().optional(),
});

export function createBusinessFormSchema({ currency, countryCode }) {
  const priceOrZeroSchema = allowBlank(createPriceSchema(currency))
    .transform((price) => (price === null ? roundAmount(0, currency) : price))
    .optional();
  return businessFieldsSchema.extend({
    phone: allowBlank(createPhoneSchema([countryCode])),
    deliveryFee: priceOrZeroSchema,
    deliveryMinimum: priceOrZeroSchema,
  });
}

export const businessCreationSchema = businessFieldsSchema.extend({ clientId: idSchema });
export const businessUpdateSchema = businessFieldsSchema
  .partial()
  .superRefine(requireCoordinatePair);

export const adminBusinessUpdateSchema = businessFieldsSchema
  .extend({
    status: z.enum(BUSINESS_STATUSES),
    statusNote: allowBlank(createTextSchema({ max: 500 })),
  })
  .partial()
  .superRefine(requireCoordinatePair);

export const businessListQuerySchema = pageQuerySchema
  .extend({
    lat: latitudeSchema.optional(),
    lng: longitudeSchema.optional(),
    countryCode: countryCodeSchema.optional(),
    query: searchQuerySchema.optional(),
    category: z.enum(BUSINESS_CATEGORIES).optional(),
    service: z.enum(BUSINESS_SERVICES).optional(),
    openNow: z.stringbool().optional(),
  })
  .superRefine(requireCoordinatePair);

export const adminBusinessQuerySchema = pageQuerySchema.extend({
  status: z.enum(BUSINESS_STATUSES).optional(),
  query: searchQuerySchema.optional(),
});

const menuItemFieldsSchema = z.object({
  name: createTextSchema({ max: 80 }),
  localName: allowBlank(createTextSchema({ max: 80 })),
  description: allowBlank(createTextSchema({ max: 300 })),
  section: allowBlank(createTextSchema({ max: 40 })),
  price: amountTextSchema,
  photoId: idSchema.nullish(),
  available: z.boolean().optional(),
});

export function createMenuItemFormSchema({ currency }) {
  return menuItemFieldsSchema.extend({ price: createPriceSchema(currency) });
}

export const menuItemCreationSchema = menuItemFieldsSchema.extend({ clientId: idSchema });
export const menuItemUpdateSchema = menuItemFieldsSchema.partial();
export const menuSortSchema = z.object({ menuItemIds: z.array(idSchema).max(MAX_MENU_ITEM_COUNT) });

export const promotionFormSchema = z
  .object({ text: createTextSchema({ max: 120 }), startDate: dateSchema, endDate: dateSchema })
  .superRefine(({ startDate, endDate }, context) => {
    if (endDate < startDate)
      addIssue(context, { reason: 'promotionEndsBeforeStart', path: ['endDate'], input: endDate });
  });

export const promotionCreationSchema = promotionFormSchema.safeExtend({ clientId: idSchema });
