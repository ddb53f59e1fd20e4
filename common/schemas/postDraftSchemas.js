import { z } from 'zod';
import { postFormSchema } from './postSchemas.js';

/** The New Post form: a post's fields, the files that are still on the phone, and when to send. */
export const postDraftSchema = postFormSchema.extend({
  files: z.array(z.looseObject({})).refine((files) => files.length > 0, {
    message: 'Expected at least one file',
    params: { reason: 'mediaRequired' },
  }),
  wifiOnly: z.boolean(),
});

export const placeNameFormSchema = postFormSchema.pick({ placeName: true });
