import { z } from 'zod';
import {
  acceptNumericString,
  allowBlank,
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  requireCoordinatePair,
} from './primitives.js';

export const POST_CATEGORIES = ['hotspot', 'restaurant', 'activity', 'shopping', 'stay'];
export const POST_SORTS = ['latest', 'popular', 'distance'];
export const MAX_POST_PHOTO_COUNT = 10;
export const MAX_CAPTION_LENGTH = 2000;
const MAX_PLACE_NAME_LENGTH = 100;
const MAX_RADIUS_KM = 20_000;

const captionSchema = createTextSchema({ min: 0, max: MAX_CAPTION_LENGTH });

/** What an author enters. A past `locationRevealAt` is valid, because an upload can wait for days. */
export const postFormSchema = z.object({
  category: z.enum(POST_CATEGORIES),
  caption: captionSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  placeName: createTextSchema({ max: MAX_PLACE_NAME_LENGTH }),
  locationRevealAt: allowBlank(dateSchema),
});

export const postCreationSchema = postFormSchema.extend({
  clientId: idSchema,
  caption: captionSchema.default(''),
  mediaIds: z
    .array(idSchema)
    .min(1)
    .max(MAX_POST_PHOTO_COUNT)
    .refine((ids) => new Set(ids).size === ids.length, 'Expected distinct ids'),
});

export const postUpdateSchema = postFormSchema.partial().superRefine(requireCoordinatePair);

export const feedQuerySchema = pageQuerySchema
  .extend({
    sort: z.enum(POST_SORTS).default('latest'),
    category: z.enum(POST_CATEGORIES).optional(),
    lat: latitudeSchema.optional(),
    lng: longitudeSchema.optional(),
    radiusKm: acceptNumericString(z.number().positive().max(MAX_RADIUS_KM)).optional(),
  })
  .superRefine(requireCoordinatePair);

export const postClientIdSchema = z.object({ clientId: idSchema });
