import { toAlpha3Code } from '@majung/common/rules/countryNames.js';
import { useCountryOptions } from './useCountryOptions.js';

/** Returns options for every country, whose values are the alpha-3 codes that passports print. */
export function useAlpha3CountryOptions() {
  return useCountryOptions().map((option) => ({ ...option, value: toAlpha3Code(option.value) }));
}
