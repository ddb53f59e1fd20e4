import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { useLocale } from './useLocale.js';

/** Returns OptionSheet options for the bundled cities of a country. */
export function useCityOptions(countryCode) {
  const { language } = useLocale();
  return (DESTINATION_CITIES[countryCode] ?? []).map(({ id, name }) => ({
    value: id,
    label: name[language],
  }));
}
