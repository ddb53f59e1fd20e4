import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { AppState } from 'react-native';

// iOS is `inactive` during a system prompt, such as Face ID, which is not the background.
const isForegroundState = (state) => state !== 'background';

export const application = {
  version: Constants.expoConfig.version,
  hideSplashScreen,

  /** Returns `{ languageCode, regionCode, decimalSeparator }` for each locale, preferred first. */
  getLocales,

  isInForeground: () => isForegroundState(AppState.currentState),

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};
