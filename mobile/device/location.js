import { MINUTE_MS } from '@majung/common/rules/dates.js';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { createPermissionMethods } from './permissionStatus.js';

const RECENT_POSITION_OPTIONS = { maxAge: 2 * MINUTE_MS, requiredAccuracy: 100 };
// A position is read again on each return to the app, so a dismissed dialog would reopen at once.
const CURRENT_POSITION_OPTIONS = { accuracy: Accuracy.High, mayShowUserSettingsDialog: false };

export const location = {
  ...createPermissionMethods(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),

  /** Resolves to `{ lat, lng }`. High accuracy uses GPS, which needs no network. */
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync(RECENT_POSITION_OPTIONS)) ??
      (await getCurrentPositionAsync(CURRENT_POSITION_OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
