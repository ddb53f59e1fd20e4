import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { showErrorToast } from '../utils/toasts.js';

/** Returns a function that opens the screen at a path such as `/posts/ID`, or says that none is. */
export function useLinkOpener() {
  const linkTo = useLinkTo();
  return useCallback(
    (path) => {
      try {
        linkTo(path);
      } catch {
        // The path matches no screen of this version of the app.
        showErrorToast({ code: 'NOT_FOUND' });
      }
    },
    [linkTo],
  );
}
