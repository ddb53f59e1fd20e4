// The small adapters: device lock, haptics, links, location, photo library and screen.
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';
import { requestPermissionsAsync } from 'expo-media-library';
import * as ScreenCapture from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';
import { deviceLock } from './deviceLock.js';
import { haptics } from './haptics.js';
import { links } from './links.js';
import { location } from './location.js';
import { photoLibrary } from './photoLibrary.js';
import { screen } from './screen.js';

jest.mock('expo-haptics');
jest.mock('expo-local-authentication');
jest.mock('expo-location');
jest.mock('expo-media-library', () => ({
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-screen-capture');

const FIX = { coords: { latitude: 13.75, longitude: 100.5 } };

beforeEach(() => {
  jest.clearAllMocks();
});

test.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
])('with security level %s, isEnrolled is %s', async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValueOnce(SecurityLevel[levelName]);
  expect(await deviceLock.isEnrolled()).toBe(expected);
});

test('a cancelled prompt does not authenticate the owner', async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'user_cancel' });
  expect(await deviceLock.authenticateOwner({ promptMessage: 'Unlock' })).toBe(false);
});

test("an error plays the system's error pattern", () => {
  haptics.playError();
  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Error);
});

test('opening a URL rejects when no app handles it', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));
  await expect(links.openUrl('tel:191')).rejects.toThrow('No activity found');
});

test('a recent position is used without a new fix', async () => {
  getLastKnownPositionAsync.mockResolvedValueOnce(FIX);
  expect(await location.getPosition()).toEqual({ lat: 13.75, lng: 100.5 });
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test("a new fix is requested without Android's settings dialog", async () => {
  getLastKnownPositionAsync.mockResolvedValueOnce(null);
  getCurrentPositionAsync.mockResolvedValueOnce(FIX);
  await location.getPosition();
  expect(getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
});

test('saving an image asks for write access only, as Expo Go requires', async () => {
  await photoLibrary.requestPermission();
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test.each([
  [
    true,
    {
      android: ScreenCapture.preventScreenCaptureAsync,
      ios: ScreenCapture.enableAppSwitcherProtectionAsync,
    },
  ],
  [
    false,
    {
      android: ScreenCapture.allowScreenCaptureAsync,
      ios: ScreenCapture.disableAppSwitcherProtectionAsync,
    },
  ],
])(
  "setHiddenInAppSwitcher(%s) uses the platform's own method",
  async (isHidden, methodByPlatform) => {
    await screen.setHiddenInAppSwitcher(isHidden);
    expect(Platform.select(methodByPlatform)).toHaveBeenCalled();
  },
);
