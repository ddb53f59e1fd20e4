import { z } from 'zod';
import { RESERVATION_TRANSITIONS } from '../rules/stores/transitions.js';
import {
  allowBlank,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
} from './primitives.js';

export const MAX_PARTY_SIZE = 20;
export const RESERVATION_GROUPS = ['upcoming', 'past'];
/** The reasons that an owner gives for declining or cancelling a reservation. */
export const RESERVATION_REFUSAL_REASONS = ['fullyBooked', 'closed', 'other'];

export const reservationFormSchema = z.object({
  at: instantSchema,
  partySize: z.int().min(1).max(MAX_PARTY_SIZE),
  note: allowBlank(createTextSchema({ max: 500 })),
});

export const reservationCreationSchema = reservationFormSchema.extend({
  clientId: idSchema,
  businessId: idSchema,
});

const reservationStatusSchema = z.enum(Object.keys(RESERVATION_TRANSITIONS));

export const reservationUpdateSchema = z.object({
  status: reservationStatusSchema,
  statusReason: z.enum(RESERVATION_REFUSAL_REASONS).optional(),
  statusNote: allowBlank(createTextSchema({ max: 200 })),
});

export const reservationListQuerySchema = pageQuerySchema.extend({
  group: z.enum(RESERVATION_GROUPS).optional(),
  status: reservationStatusSchema.optional(),
});
export const slotQuerySchema = z.object({ date: dateSchema });
