import { useState } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { showErrorToast, showToast } from '../utils/toasts.js';
import { useLocale } from './useLocale.js';

/** `pickMedia` resolves to the chosen assets, or to `[]` when the user cancels or denies access. */
export function useMediaPicker() {
  const { t } = useLocale();
  const { mediaPicker } = useDevice();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function pickMedia({ selectionLimit = 1, allowsVideo } = {}) {
    const isGranted = (await mediaPicker.requestPermission()) === 'granted';
    setIsPermissionDenied(!isGranted);
    if (!isGranted) return [];

    const assets = await mediaPicker.pickMedia({ selectionLimit, allowsVideo }).catch(() => {
      showErrorToast({ code: 'MEDIA_FILE_UNREADABLE' });
      return [];
    });
    // Some Android galleries ignore the limit.
    if (assets.length > selectionLimit) showToast(t('media.selectionTrimmed'), 'info');
    return assets.slice(0, selectionLimit);
  }

  return { pickMedia, isPermissionDenied };
}
