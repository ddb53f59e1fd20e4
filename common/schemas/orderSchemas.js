import { z } from 'zod';
import { KITCHEN_REQUEST_PHRASE_IDS } from '../content/phrasebook/phraseIds.js';
import { ORDER_TRANSITIONS } from '../rules/stores/transitions.js';
import { createPhoneSchema, phoneTextSchema } from './businessSchemas.js';
import { addIssue } from './issues.js';
import { paymentRequestSchema } from './paymentSchemas.js';
import {
  allowBlank,
  amountTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
} from './primitives.js';

export const ORDER_MODES = ['takeout', 'delivery'];
export const MAX_ITEM_QUANTITY = 99;
const MAX_ORDER_LINE_COUNT = 100;
/** The reasons that an owner gives for rejecting or cancelling an order. */
export const ORDER_REFUSAL_REASONS = [
  'soldOut',
  'tooBusy',
  'closed',
  'outOfArea',
  'noShow',
  'other',
];

const decimalSchema = amountTextSchema.pipe(z.string().regex(/^\d+(\.\d+)?$/));

const orderDetailsSchema = z.object({
  mode: z.enum(ORDER_MODES),
  address: allowBlank(createTextSchema({ max: 300 })),
  deliveryPosition: z.object({ lat: latitudeSchema, lng: longitudeSchema }).nullish(),
  phone: allowBlank(phoneTextSchema),
  note: allowBlank(createTextSchema({ max: 500 })),
  requestPhraseIds: z
    .array(z.enum(KITCHEN_REQUEST_PHRASE_IDS))
    .max(KITCHEN_REQUEST_PHRASE_IDS.length)
    .transform((ids) => [...new Set(ids)])
    .default([]),
});

function requireDeliveryFields(fields) {
  return (order, context) => {
    if (order.mode !== 'delivery') return;
    for (const field of fields.filter((name) => !order[name])) {
      addIssue(context, { reason: 'required', path: [field], input: null });
    }
  };
}

/** An item's `price` and `expectedTotal` are what the customer saw. A difference refuses the order. */
export const orderCreationSchema = orderDetailsSchema
  .extend({
    clientId: idSchema,
    businessId: idSchema,
    items: z
      .array(
        z.object({
          menuItemId: idSchema,
          qty: z.int().min(1).max(MAX_ITEM_QUANTITY),
          price: decimalSchema.optional(),
        }),
      )
      .min(1)
      .max(MAX_ORDER_LINE_COUNT),
    expectedTotal: decimalSchema.optional(),
  })
  .superRefine(requireDeliveryFields(['address']));

/** The form hides the delivery fields for takeout, so what they hold is neither checked nor sent. */
function omitHiddenFields({ address, deliveryPosition, phone, ...values }) {
  return values.mode === 'delivery' ? { ...values, address, deliveryPosition, phone } : values;
}

/** A store's delivery radius can be checked only against a pin, so it makes the pin required. */
export function createCheckoutFormSchema({ countryCode, deliveryRadiusKm }, homeCountry) {
  const requiredFields = ['address', 'phone', ...(deliveryRadiusKm ? ['deliveryPosition'] : [])];
  const schema = orderDetailsSchema
    .extend({
      ...paymentRequestSchema.shape,
      phone: allowBlank(createPhoneSchema([countryCode, homeCountry])),
    })
    .superRefine(requireDeliveryFields(requiredFields));
  return z.preprocess(omitHiddenFields, schema);
}

export const orderUpdateSchema = z.object({
  status: z.enum(Object.keys(ORDER_TRANSITIONS)),
  estimateMinutes: z.int().min(1).max(240).optional(),
  statusReason: z.enum(ORDER_REFUSAL_REASONS).optional(),
  statusNote: allowBlank(createTextSchema({ max: 200 })),
});

export const orderListQuerySchema = pageQuerySchema.extend({
  group: z.enum(['active', 'completed', 'rejected', 'refundDue']).optional(),
});
