import { useLocale } from './useLocale.js';

export const COUNTRY_BY_LANGUAGE = { ko: 'KR', en: 'US', th: 'TH', lo: 'LA', vi: 'VN' };

/** Returns OptionSheet or ChipGroup options for `languages`. */
export function useLanguageOptions(languages) {
  const { t } = useLocale();
  return languages.map((value) => ({
    value,
    label: t(`languageNames.${value}`),
    countryCode: COUNTRY_BY_LANGUAGE[value],
  }));
}
