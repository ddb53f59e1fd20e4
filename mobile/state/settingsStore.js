import { useStoreState } from './storeHooks.js';

export const settingsStore = {
  name: 'settings',
  scope: 'device',
  createState: () => ({
    hasOnboarded: false,
    /** Null follows the phone's language. */
    language: null,
    homeCountry: 'KR',
    currentCountry: 'TH',
    wifiOnlyUpload: false,
  }),
};

/** Change a setting with `useSettingsUpdate`, which also sends it to the account. */
export function useSettings() {
  return useStoreState(settingsStore);
}
