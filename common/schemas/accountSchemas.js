import { z } from 'zod';
import { parsePhoneInput } from '../rules/phoneNumbers.js';
import { addIssue, createParsedSchema } from './issues.js';
import { countryCodeSchema, createTextSchema, languageSchema } from './primitives.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
const MAX_DISPLAY_NAME_LENGTH = 30;

/** An `authId` is the account's normalized e-mail address or E.164 phone number. */
export function isEmailAuthId(authId) {
  return authId.includes('@');
}

export const emailSchema = createParsedSchema((text) => {
  const email = text.normalize('NFKC').toLowerCase();
  return z.regexes.email.test(email) ? { value: email } : { reason: 'emailInvalid' };
}, 254);

export const signInCodeSchema = createParsedSchema((text) => {
  const code = text.normalize('NFKC').replace(/[\s-]/g, '');
  return /^\d+$/.test(code) && code.length === SIGN_IN_CODE_LENGTH
    ? { value: code }
    : { reason: 'codeInvalid' };
});

const displayNameSchema = createTextSchema({ max: MAX_DISPLAY_NAME_LENGTH }).transform((name) =>
  name.replace(/\s+/g, ' '),
);

const identifierSchema = z.object({
  email: emailSchema.optional(),
  phone: z.string().trim().min(1).max(40).optional(),
  phoneCountry: countryCodeSchema.optional(),
  language: languageSchema.default('en'),
});

function resolveAuthId({ email, phone, phoneCountry, ...otherFields }, context) {
  if ((email === undefined) === (phone === undefined)) {
    return addIssue(context, { reason: 'emailOrPhoneRequired', path: ['email'] });
  }
  if (email) return { ...otherFields, authId: email };
  const result = parsePhoneInput(phone, phoneCountry);
  if (result.reason) return addIssue(context, { ...result, path: ['phone'], input: phone });
  return { ...otherFields, authId: result.value };
}

export const codeRequestSchema = identifierSchema.transform(resolveAuthId);

/** The countries apply only to an account that this request creates. */
export const codeVerificationSchema = identifierSchema
  .extend({
    code: signInCodeSchema,
    homeCountry: countryCodeSchema.default('KR'),
    currentCountry: countryCodeSchema.default('TH'),
  })
  .transform(resolveAuthId);

export const profileSetupSchema = z.object({
  displayName: displayNameSchema,
  acceptsTerms: z.boolean().refine(Boolean, {
    message: 'Expected true',
    params: { reason: 'termsRequired' },
  }),
});

export const profileUpdateSchema = profileSetupSchema
  .extend({
    homeCountry: countryCodeSchema,
    currentCountry: countryCodeSchema,
    language: languageSchema,
    wifiOnlyUpload: z.boolean(),
    chatEmailEnabled: z.boolean(),
  })
  .partial();
