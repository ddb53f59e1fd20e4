import { useSyncExternalStore } from 'react';
import { useDevice } from '../contexts/AppContext.js';

export function useIsInForeground() {
  const { subscribeToForeground, isInForeground } = useDevice().application;
  return useSyncExternalStore(subscribeToForeground, isInForeground);
}
