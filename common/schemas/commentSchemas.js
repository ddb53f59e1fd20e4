import { z } from 'zod';
import { createTextSchema, idSchema, pageQuerySchema } from './primitives.js';

const MAX_COMMENT_LENGTH = 1000;

const targetShape = { targetType: createTextSchema({ max: 30 }), targetId: idSchema };

export const commentTextSchema = createTextSchema({ max: MAX_COMMENT_LENGTH });
export const commentCreationSchema = z.object({
  clientId: idSchema,
  text: commentTextSchema,
  ...targetShape,
});
export const commentQuerySchema = pageQuerySchema.extend(targetShape);
