import { z } from 'zod';
import { REPORT_REASONS } from '../rules/reportReasons.js';
import { normalizeSearchText } from '../rules/searchText.js';
import { allowBlank, createTextSchema, idSchema, pageQuerySchema } from './primitives.js';

export const MAX_REPORT_NOTE_LENGTH = 500;
const MIN_FLAGGED_WORD_LENGTH = 2;

export const userIdParamsSchema = z.object({ userId: idSchema });

/** `targetId` is text here, because each content type decides the format of its ids. */
export const reportTargetSchema = z.object({
  targetType: createTextSchema({ max: 30 }),
  targetId: createTextSchema({ max: 200 }),
});

export const reportSchema = reportTargetSchema.extend({
  reason: z.enum(REPORT_REASONS),
  note: allowBlank(createTextSchema({ max: MAX_REPORT_NOTE_LENGTH })),
});

export const reportCaseQuerySchema = pageQuerySchema.extend({
  state: z.enum(['open', 'resolved']).default('open'),
});

export const resolutionSchema = z.object({
  resolution: z.enum(['dismissed', 'removed', 'suspended']),
});

export const flaggedWordSchema = z.object({
  word: createTextSchema({ max: 50 }).refine(
    (word) => normalizeSearchText(word).length >= MIN_FLAGGED_WORD_LENGTH,
    {
      message: `Expected at least ${MIN_FLAGGED_WORD_LENGTH} letters or digits`,
      params: { reason: 'flaggedWordTooShort', minimum: MIN_FLAGGED_WORD_LENGTH },
    },
  ),
});
