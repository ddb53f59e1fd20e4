import { createContext, useContext } from 'react';

/** Holds the result of `loadAppRuntime`. */
export const AppContext = createContext(null);

export function useAppRuntime() {
  return useContext(AppContext);
}

/** Returns the device adapters that the entry point handed in. */
export function useDevice() {
  return useAppRuntime().device;
}
