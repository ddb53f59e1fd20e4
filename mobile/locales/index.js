// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { APP_LANGUAGES } from '@majung/common/schemas/primitives.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en/index.js';
import ko from './ko/index.js';

const FALLBACK_LANGUAGE = 'en';

export const i18n = createInstance().use(initReactI18next);
i18n.init({
  lng: FALLBACK_LANGUAGE,
  fallbackLng: false,
  resources: {},
  // React renders values as text.
  interpolation: { escapeValue: false },
  // Emits `missingKey`, on which tests fail.
  saveMissing: true,
});

// Each feature's file adds its own section, and its entries under `errors` and `validation`.
for (const [language, featureMessages] of Object.entries({ en, ko })) {
  for (const messages of featureMessages)
    i18n.addResourceBundle(language, 'translation', messages, true);
}

/** Returns `chosenLanguage`, or else the first of the phone's `locales` that the app speaks. */
export function selectLanguage(chosenLanguage, locales) {
  const supportedLocale = locales.find(({ languageCode }) => APP_LANGUAGES.includes(languageCode));
  return chosenLanguage ?? supportedLocale?.languageCode ?? FALLBACK_LANGUAGE;
}
