import { getCountryLanguage } from '@majung/common/rules/language/countryLanguage.js';
import { LOCAL_LANGUAGES } from '@majung/common/rules/language/languages.js';
import { useMemo } from 'react';
import { useLocale } from '../hooks/useLocale.js';
import { useSettings } from './settingsStore.js';
import { useStoreApi, useStoreState } from './storeHooks.js';

const languageSettingsStore = {
  name: 'languageSettings',
  scope: 'device',
  createState: () => ({
    speaker: 'female',
    isAutoPlayEnabled: true,
    prefersPhoneVoice: false,
    /** A choice holds for the country in which it was made, so crossing a border changes it. */
    chosenLanguageByCountry: {},
  }),
};

export function useLanguageSettings() {
  return useStoreState(languageSettingsStore);
}

export function useLanguageSettingsUpdate() {
  return useStoreApi(languageSettingsStore).setState;
}

function getDefaultStudyLanguage(countryCode) {
  const language = getCountryLanguage(countryCode);
  return LOCAL_LANGUAGES.includes(language) ? language : LOCAL_LANGUAGES[0];
}

/** Returns the local language that the user is learning, and its setter. */
export function useStudyLanguage() {
  const { currentCountry } = useSettings();
  const { chosenLanguageByCountry } = useLanguageSettings();
  const updateSettings = useLanguageSettingsUpdate();
  return [
    chosenLanguageByCountry[currentCountry] ?? getDefaultStudyLanguage(currentCountry),
    (language) => updateSettings({ chosenLanguageByCountry: { [currentCountry]: language } }),
  ];
}

/** Returns the options for `getPhrase`: the app's language, the study language and the speaker. */
export function usePhraseOptions() {
  const { language: sourceLang } = useLocale();
  const [targetLang] = useStudyLanguage();
  const { speaker } = useLanguageSettings();
  return useMemo(() => ({ sourceLang, targetLang, speaker }), [sourceLang, targetLang, speaker]);
}
