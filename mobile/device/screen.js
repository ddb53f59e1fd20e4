import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

export const screen = {
  /** Android's secure flag also blocks screenshots. iOS blurs the app while it is not active. */
  async setHiddenInAppSwitcher(isHidden) {
    if (Platform.OS === 'android') {
      await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    } else if (isHidden) {
      await enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY);
    } else {
      await disableAppSwitcherProtectionAsync();
    }
  },

  setKeepAwake: (isEnabled) => (isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
};
