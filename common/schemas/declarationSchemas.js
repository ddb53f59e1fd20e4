import { z } from 'zod';
import { addIssue, createParsedSchema } from './issues.js';
import { PASSPORT_KEYS, PASSPORT_SEXES } from './passportSchemas.js';
import {
  acceptNumericString,
  allowBlank,
  countryCodeSchema,
  createLocalizedTextSchema,
  createTextSchema,
  httpsUrlSchema,
} from './primitives.js';
import { requireUniqueProperty } from './uniqueProperty.js';
import { verificationSchema } from './verificationSchemas.js';

export const DECLARATION_INPUT_TYPES = ['text', 'date', 'choice', 'country', 'phone', 'email'];
export const DECLARATION_DATE_FORMATS = [
  'YYYY-MM-DD',
  'YYYY/MM/DD',
  'DD/MM/YYYY',
  'DD-MM-YYYY',
  'MM/DD/YYYY',
];
export const DECLARATION_TRIP_KEYS = [
  'arrivalDate',
  'departureDate',
  'arrivalFlight',
  'departureFlight',
  'accommodationName',
  'accommodationAddress',
];

const labelSchema = createLocalizedTextSchema({ max: 80 });
const paragraphSchema = createLocalizedTextSchema({ max: 600 });

// Answers are stored in an object by key, so a key must not be an inherited property name.
const keySchema = createParsedSchema(
  (text) =>
    /^[a-z][a-zA-Z0-9]*$/.test(text) && !(text in {}) ? { value: text } : { reason: 'keyInvalid' },
  40,
);

const sectionSchema = z.object({
  key: keySchema,
  title: labelSchema,
  isReferenceOnly: z.boolean().default(false),
});

const optionSchema = z.object({
  value: createTextSchema({ max: 60 }),
  label: labelSchema,
  passportValue: allowBlank(z.enum(PASSPORT_SEXES)),
});

function validateField({ inputType, options, passportKey, tripKey }, context) {
  if (inputType === 'choice' && options.length === 0) {
    addIssue(context, { reason: 'tooFewItems', path: ['options'], minimum: 1 });
  }
  if (passportKey && tripKey) {
    addIssue(context, { reason: 'autofillSourceConflict', path: ['tripKey'] });
  }
  const sourceKey = passportKey ?? tripKey;
  if (sourceKey && sourceKey.endsWith('Date') !== (inputType === 'date')) {
    addIssue(context, { reason: 'autofillTypeMismatch', path: ['inputType'] });
  }
}

const declarationFieldSchema = z
  .object({
    key: keySchema,
    sectionKey: keySchema,
    label: labelSchema,
    portalLabel: allowBlank(createTextSchema({ max: 120 })),
    help: paragraphSchema,
    example: allowBlank(createTextSchema({ max: 120 })),
    inputType: z.enum(DECLARATION_INPUT_TYPES).default('text'),
    options: z.array(optionSchema).max(40).superRefine(requireUniqueProperty('value')).default([]),
    isOptional: z.boolean().default(false),
    maxLength: acceptNumericString(z.int().min(1).max(500)).default(100),
    passportKey: allowBlank(z.enum(PASSPORT_KEYS)),
    tripKey: allowBlank(z.enum(DECLARATION_TRIP_KEYS)),
  })
  .superRefine(validateField);

function validateSectionKeys({ sections, fields }, context) {
  fields.forEach(({ sectionKey }, index) => {
    if (!sections.some(({ key }) => key === sectionKey)) {
      addIssue(context, { reason: 'sectionUnknown', path: ['fields', index, 'sectionKey'] });
    }
  });
}

export const declarationTemplateSchema = z
  .object({
    countryCode: countryCodeSchema,
    title: labelSchema,
    portalName: allowBlank(createTextSchema({ max: 80 })),
    officialUrl: httpsUrlSchema,
    note: paragraphSchema.nullish(),
    dateFormat: z.enum(DECLARATION_DATE_FORMATS).default('YYYY-MM-DD'),
    isEnglishOnly: z.boolean().default(false),
    allowsNamePunctuation: z.boolean().default(true),
    // The name field in which the portal expects the name of a holder who has only one.
    singleNameKey: allowBlank(z.enum(['surname', 'givenNames'])),
    filingWindow: z
      .object({
        opensDaysBefore: acceptNumericString(z.int().min(0).max(90)),
        note: paragraphSchema.nullish(),
        verification: verificationSchema,
      })
      .nullish(),
    exemptNationalities: z.array(countryCodeSchema).max(250).default([]),
    exemptionText: paragraphSchema.nullish(),
    exemptionVerification: verificationSchema,
    sections: z.array(sectionSchema).min(1).max(12).superRefine(requireUniqueProperty('key')),
    fields: z
      .array(declarationFieldSchema)
      .min(1)
      .max(60)
      .superRefine(requireUniqueProperty('key')),
    // Covers the order of the fields and the date format.
    fieldVerification: verificationSchema,
    // Covers each field's `portalLabel` and `options`.
    wordingVerification: verificationSchema,
  })
  .superRefine(validateSectionKeys);
