import {
  COUNTRY_CODES,
  getCountryName,
  listCountrySearchNames,
} from '@majung/common/rules/countryNames.js';
import { useMemo } from 'react';
import { useLocale } from './useLocale.js';

const LEADING_COUNTRY_CODES = ['KR', 'TH', 'LA', 'VN', 'US', 'JP'];

function listAllCountryCodes(language) {
  const { compare } = new Intl.Collator(language);
  const sortedCodes = [...COUNTRY_CODES].sort((a, b) =>
    compare(getCountryName(a, language), getCountryName(b, language)),
  );
  return [...new Set([...LEADING_COUNTRY_CODES, ...sortedCodes])];
}

/** Returns OptionSheet options for `countryCodes`, or without it for every country. */
export function useCountryOptions(countryCodes) {
  const { language } = useLocale();
  return useMemo(
    () =>
      (countryCodes ?? listAllCountryCodes(language)).map((code) => ({
        value: code,
        countryCode: code,
        label: getCountryName(code, language),
        searchNames: listCountrySearchNames(code),
      })),
    [countryCodes, language],
  );
}
