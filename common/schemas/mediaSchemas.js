import { z } from 'zod';
import { acceptNumericString, createTextSchema, idSchema } from './primitives.js';

const MAX_CHUNK_COUNT = 10_000;

export const chunkSchema = z
  .object({
    uploadId: createTextSchema({ max: 100 }),
    chunkIndex: acceptNumericString(z.int().min(0)),
    chunkCount: acceptNumericString(z.int().min(1).max(MAX_CHUNK_COUNT)),
  })
  .refine(({ chunkIndex, chunkCount }) => chunkIndex < chunkCount, {
    path: ['chunkIndex'],
    message: 'Expected less than chunkCount',
  });

export const avatarSchema = z.object({ mediaId: idSchema.nullable() });

export const mediaFileParamsSchema = z.object({
  id: idSchema,
  variant: z.enum(['file', 'thumbnail']),
});
