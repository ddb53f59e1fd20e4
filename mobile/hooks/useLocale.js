import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createFormatters } from '../utils/formatters.js';

/** Returns `t`, the app's `language` (`ko` or `en`) and the formatters of `createFormatters`. */
export function useLocale() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(() => ({ t, language, ...createFormatters(t, language) }), [t, language]);
}
