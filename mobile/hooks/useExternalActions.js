import { setStringAsync } from 'expo-clipboard';
import { useDevice } from '../contexts/AppContext.js';
import { showToast } from '../utils/toasts.js';
import { useLocale } from './useLocale.js';

/** Returns the actions that hand something to another app, each with its feedback. */
export function useExternalActions() {
  const { haptics, links } = useDevice();
  const { t } = useLocale();
  const openUrl = (url) =>
    links.openUrl(url).catch(() => showToast(t('common.linkFailed'), 'error'));

  return {
    openUrl,
    dialNumber: (phoneNumber) => openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),

    async copyText(text) {
      await setStringAsync(text);
      haptics.playTap();
      showToast(t('common.copied'));
    },
  };
}
