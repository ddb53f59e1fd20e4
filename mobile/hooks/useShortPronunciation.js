import { useSettings } from '../state/settingsStore.js';
import { useLocale } from './useLocale.js';

/** Where only one pronunciation fits: Hangul for those who read it, else the romanization. */
export function useShortPronunciation({ phonetic, phoneticHangul }) {
  const { language } = useLocale();
  const { homeCountry } = useSettings();
  const readsHangul = language === 'ko' || homeCountry === 'KR';
  return (readsHangul && phoneticHangul) || phonetic;
}
