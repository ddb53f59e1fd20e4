import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { parsePhoneInput } from '../phoneNumbers.js';

const MOBILE_NUMBER_TYPES = ['MOBILE', 'FIXED_LINE_OR_MOBILE'];

function isMobileNumber(e164Number) {
  return MOBILE_NUMBER_TYPES.includes(parsePhoneNumberFromString(e164Number).getType());
}

/**
 * Parses a number that may be from any of `countryCodes`, such as a traveler's home SIM or local SIM.
 * One that is a mobile number in none of them is read in the first. Returns `{ value }` or `{ reason }`.
 */
export function parseContactPhone(text, countryCodes) {
  const results = countryCodes.map((countryCode) => parsePhoneInput(text, countryCode));
  const mobileResults = results.filter(({ value }) => value && isMobileNumber(value));
  const isAmbiguous = mobileResults.some(({ value }) => value !== mobileResults[0].value);
  return isAmbiguous ? { reason: 'phoneNeedsCountryCode' } : (mobileResults[0] ?? results[0]);
}
