import { useEffect, useRef } from 'react';

const DOUBLE_TAP_TIMEOUT_MS = 280;

/** Returns a press handler. `onSingleTap` runs once no second tap can follow. */
export function useDoubleTap({ onSingleTap, onDoubleTap }) {
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return function handlePress() {
    if (timerRef.current) {
      clearTimeout(timerRef.current);
      timerRef.current = null;
      onDoubleTap();
      return;
    }
    timerRef.current = setTimeout(() => {
      timerRef.current = null;
      onSingleTap?.();
    }, DOUBLE_TAP_TIMEOUT_MS);
  };
}
