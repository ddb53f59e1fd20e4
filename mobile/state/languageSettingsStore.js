import { useMemo } from 'react';
import { useLocale } from '../hooks/useLocale.js';
import { useSettings } from './settingsStore.js';
import { useStoreApi, useStoreState } from './storeHooks.js';

const LANGUAGE_BY_COUNTRY = { TH: 'th', LA: 'lo', VN: 'vi' };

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

/** Returns the local language that the user is learning, and its setter. */
export function useStudyLanguage() {
  const { currentCountry } = useSettings();
  const { chosenLanguageByCountry } = useLanguageSettings();
  const updateSettings = useLanguageSettingsUpdate();
  return [
    chosenLanguageByCountry[currentCountry] ?? LANGUAGE_BY_COUNTRY[currentCountry] ?? 'th',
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
