import { getCountryLanguage } from '@majung/common/rules/language/countryLanguage.js';
import { getPhrase } from '@majung/common/rules/language/phrases.js';
import { usePhraseOptions } from '../state/languageSettingsStore.js';

/** Returns the phrases with `ids`, from the app's language into that of `countryCode`. */
export function useCountryPhrases(ids, countryCode) {
  const options = { ...usePhraseOptions(), targetLang: getCountryLanguage(countryCode) };
  // An order from a newer app can hold a phrase that this version's phrasebook lacks.
  return ids.map((id) => getPhrase(id, options)).filter(Boolean);
}
