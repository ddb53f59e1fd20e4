import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { discardDelayedWrites } from './mocks/queryPersister.js';

jest.mock('@gorhom/bottom-sheet', () => require('./mocks/bottomSheet.js'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@shopify/flash-list', () => require('./mocks/flashList.js'));
jest.mock('@tanstack/query-async-storage-persister', () => require('./mocks/queryPersister.js'));
jest.mock('expo-audio', () => require('./mocks/expoAudio.js'));
jest.mock('expo-clipboard', () => require('./mocks/expoClipboard.js'));
jest.mock('expo-crypto', () => require('./mocks/expoCrypto.js'));
jest.mock('expo-video', () => require('./mocks/expoVideo.js'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

const { AbortController, Blob, FormData } = global.nodeRealm;
Object.assign(global, { AbortController, Blob, FormData });

// The query cache's garbage collection timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(async () => {
  discardDelayedWrites();
  await AsyncStorage.clear();
});
