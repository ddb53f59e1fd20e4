import { z } from 'zod';
import { addIssue } from './issues.js';
import { acceptNumericString, createTextSchema, idSchema, pageQuerySchema } from './primitives.js';

const MAX_MESSAGE_LENGTH = 2000;
export const MAX_SEQUENCE_NUMBER = 2 ** 31 - 1;
const SUBJECT_TYPES = ['listing', 'business', 'user'];

const sequenceNumberSchema = z.int().min(0).max(MAX_SEQUENCE_NUMBER);
export const messageTextSchema = createTextSchema({ min: 0, max: MAX_MESSAGE_LENGTH });

/** Parses to `{ subjectType, subjectId }`. */
export const threadRequestSchema = z
  .object({ listingId: idSchema, businessId: idSchema, userId: idSchema })
  .partial()
  .transform((ids, context) => {
    const subjectTypes = SUBJECT_TYPES.filter((subjectType) => ids[`${subjectType}Id`]);
    if (subjectTypes.length !== 1) {
      context.addIssue('Expected exactly one of listingId, businessId and userId');
      return z.NEVER;
    }
    const [subjectType] = subjectTypes;
    return { subjectType, subjectId: ids[`${subjectType}Id`] };
  });

export const messageSendSchema = z
  .object({
    threadId: idSchema,
    clientId: idSchema,
    text: messageTextSchema.default(''),
    mediaId: idSchema.optional(),
  })
  .superRefine(({ text, mediaId }, context) => {
    if (!text && !mediaId) addIssue(context, { reason: 'required', path: ['text'], input: text });
  });

export const threadReadSchema = z.object({
  threadId: idSchema,
  sequenceNumber: sequenceNumberSchema,
});

export const messageListQuerySchema = pageQuerySchema.extend({
  afterSequenceNumber: acceptNumericString(sequenceNumberSchema).optional(),
  beforeSequenceNumber: acceptNumericString(sequenceNumberSchema).optional(),
});
