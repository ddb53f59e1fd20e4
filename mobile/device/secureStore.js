import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { Platform } from 'react-native';
import { application } from './application.js';

// `requireAuthentication` is not set: it has no passcode fallback and loses the value when the
// enrolled biometrics change.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** iOS can launch the app ahead of time on a locked phone, where the keychain refuses a read. */
async function waitForForeground() {
  if (application.isInForeground()) return;
  await new Promise((resolve) => {
    const unsubscribe = application.subscribeToForeground((isInForeground) => {
      if (!isInForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Keys may hold letters, digits, `.`, `-` and `_`. Keep a value under 2 kB. */
export const secureStore = {
  async getItem(key) {
    if (Platform.OS === 'ios') await waitForForeground();
    return getItemAsync(key, OPTIONS);
  },

  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  removeItem: (key) => deleteItemAsync(key, OPTIONS),
};
