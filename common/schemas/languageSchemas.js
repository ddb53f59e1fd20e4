import { z } from 'zod';
import { LOCAL_LANGUAGES, PHRASE_LANGUAGES, SPEAKERS } from '../rules/language/languages.js';
import { addIssue } from './issues.js';
import {
  createLocalizedTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  pageQuerySchema,
  requireCoordinatePair,
} from './primitives.js';
import { requireUniqueProperty } from './uniqueProperty.js';

export const MAX_TRANSLATION_LENGTH = 500;
export const MAX_SAVED_PHRASE_COUNT = 500;
const QUIZ_MODES = ['meaning', 'listening', 'matching', 'building', 'review'];
export const QUIZ_HISTORY_LENGTH = 50;
const MAX_ANSWER_COUNT = 50;

const phraseLanguageSchema = z.string().trim().toLowerCase().pipe(z.enum(PHRASE_LANGUAGES));
const speakerSchema = z.enum(SPEAKERS).default(SPEAKERS[0]);
const positionShape = { lat: latitudeSchema.optional(), lng: longitudeSchema.optional() };

/** A phrasebook slug, or the UUID of a model's translation. */
export const phraseIdSchema = z.string().regex(/^[a-z0-9][a-z0-9._-]{0,249}$/);
export const translatedTextSchema = createTextSchema({ max: 3 * MAX_TRANSLATION_LENGTH });
export const phoneticSchema = createTextSchema({ min: 0, max: 6 * MAX_TRANSLATION_LENGTH });
export const exampleSchema = z.object({
  text: createTextSchema({ max: MAX_TRANSLATION_LENGTH }),
  sourceText: createTextSchema({ max: MAX_TRANSLATION_LENGTH }),
  explanation: createLocalizedTextSchema({ max: MAX_TRANSLATION_LENGTH }),
});

/** Text with `isPrivate`, such as a chat message, is neither stored nor counted. */
export const translationRequestSchema = z
  .object({
    sourceLang: phraseLanguageSchema,
    targetLang: phraseLanguageSchema,
    text: createTextSchema({ max: MAX_TRANSLATION_LENGTH }),
    speaker: speakerSchema,
    isPrivate: z.boolean().default(false),
    ...positionShape,
  })
  .superRefine(requireCoordinatePair)
  .superRefine(({ sourceLang, targetLang }, context) => {
    if (sourceLang === targetLang) {
      addIssue(context, { reason: 'sameLanguage', path: ['targetLang'], input: targetLang });
    }
  });

export const nearbyPhrasesQuerySchema = pageQuerySchema
  .extend({
    sourceLang: phraseLanguageSchema.default('en'),
    targetLang: phraseLanguageSchema,
    speaker: speakerSchema,
    sort: z.enum(['popular', 'distance']).default('popular'),
    ...positionShape,
  })
  .superRefine(requireCoordinatePair);

export const phraseParamsSchema = z.object({ id: phraseIdSchema });
export const audioQuerySchema = z.object({
  targetLang: phraseLanguageSchema,
  speaker: speakerSchema,
});
export const savedPhraseParamsSchema = phraseParamsSchema.extend({
  targetLang: phraseLanguageSchema,
});

const pronunciationShape = {
  phonetic: phoneticSchema.nullable(),
  phoneticHangul: phoneticSchema.nullable(),
};

/** `translation` is the account's copy of a model's translation, which outlives the cache. */
export const savedPhraseSchema = z.object({
  sourceLang: phraseLanguageSchema,
  translation: z
    .object({
      sourceText: createTextSchema({ max: MAX_TRANSLATION_LENGTH }),
      translatedText: translatedTextSchema,
      ...pronunciationShape,
      examples: z.array(exampleSchema.extend(pronunciationShape)).max(1),
    })
    .nullable()
    .default(null),
});

const phoneInstantSchema = z.iso.datetime().max(30).startsWith('2');

const reviewCardSchema = z.object({
  id: phraseIdSchema,
  dueAt: phoneInstantSchema,
  reviewedAt: phoneInstantSchema,
  stability: z.number().min(0.001).max(36_500),
  difficulty: z.number().min(1).max(10),
});

/** `localDate` is the phone's calendar date, which the streak counts. */
export const quizResultSchema = z
  .object({
    clientId: idSchema,
    lang: z.enum(LOCAL_LANGUAGES),
    mode: z.enum(QUIZ_MODES),
    score: z.int().min(0),
    total: z.int().min(1).max(MAX_ANSWER_COUNT),
    at: phoneInstantSchema,
    localDate: z.iso.date().startsWith('2'),
    reviewCards: z
      .array(reviewCardSchema)
      .max(MAX_ANSWER_COUNT)
      .superRefine(requireUniqueProperty('id'))
      .default([]),
  })
  .superRefine(({ score, total }, context) => {
    if (score > total)
      addIssue(context, { reason: 'tooLarge', path: ['score'], input: score, maximum: total });
  });
