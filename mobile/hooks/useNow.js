import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { useEffect, useState } from 'react';
import { useDevice } from '../contexts/AppContext.js';

/** Returns the current Date, renewed at each multiple of `intervalMs` and on return to the app. */
export function useNow(intervalMs = MINUTE_MS) {
  const { clock, application } = useDevice();
  const [now, setNow] = useState(clock.now);

  useEffect(() => {
    const updateNow = () => setNow(clock.now());
    const timer = setTimeout(updateNow, intervalMs - (now.getTime() % intervalMs));
    const unsubscribe = application.subscribeToForeground(updateNow);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [clock, application, intervalMs, now]);

  return now;
}
