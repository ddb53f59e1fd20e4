import { useStore } from 'zustand';
import { useAppRuntime } from '../contexts/AppContext.js';

/** Returns `wifi`, `cellular`, `vpn`, `unknown`, `none` or another of NetInfo's types. */
export function useConnectionType() {
  return useStore(useAppRuntime().connectionStore, (state) => state.connectionType);
}

export function useIsOnline() {
  return useConnectionType() !== 'none';
}
