import { z } from 'zod';
import { allowBlank, createTextSchema, dateSchema } from './primitives.js';

export const VERIFICATION_STATUSES = ['sourced', 'disputed', 'unconfirmed'];

/** How far a fact is checked. Any status but `unconfirmed` requires a date and a source. */
export const verificationSchema = z
  .discriminatedUnion('status', [
    z.object({
      status: z.enum(VERIFICATION_STATUSES).exclude(['unconfirmed']),
      date: dateSchema,
      source: createTextSchema({ max: 200 }),
    }),
    z.object({
      status: z.literal('unconfirmed'),
      date: allowBlank(dateSchema),
      source: allowBlank(createTextSchema({ max: 200 })),
    }),
  ])
  .default({ status: 'unconfirmed' });
