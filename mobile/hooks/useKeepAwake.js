import { useEffect } from 'react';
import { useDevice } from '../contexts/AppContext.js';

let mountedCallerCount = 0;

/** Keeps the screen on while any calling component is mounted. */
export function useKeepAwake() {
  const { screen } = useDevice();
  useEffect(() => {
    mountedCallerCount += 1;
    screen.setKeepAwake(true);
    return () => {
      mountedCallerCount -= 1;
      screen.setKeepAwake(mountedCallerCount > 0);
    };
  }, [screen]);
}
