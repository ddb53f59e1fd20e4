import { z } from 'zod';
import { createTextSchema, idSchema, pageQuerySchema } from './primitives.js';

export const MAX_FEEDBACK_LENGTH = 2000;
export const FEEDBACK_STATUSES = ['new', 'read', 'done'];

export const feedbackSchema = z.object({
  clientId: idSchema.optional(),
  category: z.enum(['idea', 'problem', 'other', 'crash']).default('other'),
  text: createTextSchema({ max: MAX_FEEDBACK_LENGTH }),
  appVersion: createTextSchema({ max: 40 }).optional(),
  platform: createTextSchema({ max: 40 }).optional(),
});

export const feedbackStatusSchema = z.object({ status: z.enum(FEEDBACK_STATUSES) });

export const feedbackQuerySchema = pageQuerySchema.extend({
  status: z.enum(FEEDBACK_STATUSES).default('new'),
});
