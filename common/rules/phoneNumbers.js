// The default metadata accepts the Korean 010-2345-6789 as a Thai number. Import only `/max`, because
// each entry point bundles its own metadata.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

/**
 * Parses a phone number as people type it. `defaultCountry` applies to a number without a country
 * code. Returns `{ value }` in E.164, or `{ reason }`.
 */
export function parsePhoneInput(text, defaultCountry) {
  const cleanText = text
    .normalize('NFKC')
    .trim()
    .replace(/^(00|\(\+)/, '+');
  if (!cleanText.includes('+') && !defaultCountry) return { reason: 'phoneNeedsCountryCode' };
  const phoneNumber = parsePhoneNumberFromString(cleanText, defaultCountry);
  return phoneNumber?.isValid() ? { value: phoneNumber.number } : { reason: 'phoneInvalid' };
}

/** Formats an E.164 number for display: `+82 10 1234 5678`. */
export function formatPhoneNumber(e164Number) {
  return parsePhoneNumberFromString(e164Number).formatInternational();
}
