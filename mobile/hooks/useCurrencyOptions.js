import { CURRENCIES } from '@majung/common/content/currencies.js';
import { listCountrySearchNames } from '@majung/common/rules/countryNames.js';
import { useLocale } from './useLocale.js';

/** Returns OptionSheet options for every currency. */
export function useCurrencyOptions() {
  const { language } = useLocale();
  return Object.entries(CURRENCIES).map(([code, currency]) => ({
    value: code,
    label: `${code} · ${currency[language]}`,
    countryCode: currency.countryCode,
    searchNames: [
      currency.en,
      currency.ko,
      ...listCountrySearchNames(currency.countryCode).filter(Boolean),
    ],
  }));
}
