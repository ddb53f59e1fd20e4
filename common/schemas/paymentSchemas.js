import { z } from 'zod';
import { parsePhoneInput } from '../rules/phoneNumbers.js';
import { signInCodeSchema } from './accountSchemas.js';
import { createParsedSchema } from './issues.js';
import { createTextSchema } from './primitives.js';

const removeSeparators = (text) => text.normalize('NFKC').replace(/[\s.-]/g, '');

/** Accepts a Thai mobile number, returned in E.164, a 13-digit tax id or a 15-digit wallet id. */
function parsePromptPayId(text) {
  const digits = removeSeparators(text);
  // 0066 and nine digits is a phone number, although it is as long as a tax id.
  if (/^((?!0066)\d{13}|\d{15})$/.test(digits)) return { value: digits };
  const { value } = parsePhoneInput(text, 'TH');
  return /^\+66\d{9}$/.test(value) ? { value } : { reason: 'promptPayIdInvalid' };
}

function createIdentifierSchema(pattern, reason) {
  return createParsedSchema((text) => {
    const value = removeSeparators(text).toUpperCase();
    return pattern.test(value) ? { value } : { reason };
  });
}

export const bankQrSchema = z.discriminatedUnion('scheme', [
  z.object({ scheme: z.literal('promptPay'), promptPayId: createParsedSchema(parsePromptPayId) }),
  z.object({
    scheme: z.literal('vietQr'),
    bankBin: createIdentifierSchema(/^\d{6}$/, 'bankBinInvalid'),
    accountNumber: createIdentifierSchema(/^[A-Z\d]{4,19}$/, 'accountNumberInvalid'),
  }),
  z.object({ scheme: z.literal('laoQr'), payload: createTextSchema({ max: 512 }) }),
]);

/** `code` is a fresh sign-in code of the owner. A null `bankQr` removes the details. */
export const paymentDetailsSchema = z.object({
  code: signInCodeSchema,
  bankQr: bankQrSchema.nullable(),
});

export const paymentRequestSchema = z.object({ paymentMethod: z.enum(['cash', 'bankQr', 'card']) });
export const paymentConfirmationSchema = z.object({ paymentStatus: z.enum(['paid', 'refunded']) });
