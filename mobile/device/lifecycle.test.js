// The adapters that depend on the app's move between foreground and background.
import { refresh } from '@react-native-community/netinfo';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { AppState, Platform } from 'react-native';
import { mockNativeEvents } from '../../test/app/support/nativeEvents.js';
import { application } from './application.js';
import { network } from './network.js';
import { secureStore } from './secureStore.js';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: () => () => {},
  configure: () => {},
  refresh: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

const emitAppState = mockNativeEvents(AppState);

function setAppState(state) {
  AppState.currentState = state;
  emitAppState(state);
}

beforeEach(() => {
  setAppState('active');
  jest.clearAllMocks();
});

test('a system prompt does not count as the background', () => {
  setAppState('inactive');
  expect(application.isInForeground()).toBe(true);
});

test('a subscriber learns of the background and of the return', () => {
  const listener = jest.fn();
  const unsubscribe = application.subscribeToForeground(listener);
  setAppState('background');
  setAppState('active');
  unsubscribe();
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('the connection type is read again on a return to the app', () => {
  const unsubscribe = network.subscribeToConnectionType(() => {});
  setAppState('background');
  setAppState('active');
  unsubscribe();
  expect(refresh).toHaveBeenCalledTimes(1);
});

test('an ended subscription no longer reads the connection type', () => {
  const unsubscribe = network.subscribeToConnectionType(() => {});
  unsubscribe();
  setAppState('active');
  expect(refresh).not.toHaveBeenCalled();
});

test('on iOS, a secure value is read only once the app is in the foreground', async () => {
  getItemAsync.mockImplementationOnce(async () => AppState.currentState);
  setAppState('background');
  const stateAtRead = secureStore.getItem('session');
  setAppState('active');
  expect(await stateAtRead).toBe(Platform.select({ ios: 'active', android: 'background' }));
});

test('a secure value is bound to this phone', async () => {
  await secureStore.setItem('session', 'token');
  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});
