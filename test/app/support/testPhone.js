import { Platform, TextInput, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import {
  createPermissionMethods,
  createSimulatedAdapters,
} from '../../../dev/simulator/simulatedAdapters.js';
import { createSimulatedFileSystem } from '../../../dev/simulator/simulatedFileSystem.js';
import { createSimulatedTransport } from '../../../dev/simulator/simulatedTransport.js';
import { createSimulatorStore } from '../../../dev/simulator/simulatorStore.js';
import TestMap from './TestMap.js';

const DOCUMENT_URI = 'file:///documents/';
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

function TestSafeAreaProvider({ children }) {
  return <SafeAreaProvider initialMetrics={WINDOW_METRICS}>{children}</SafeAreaProvider>;
}

/**
 * Returns a simulated phone whose storage outlives an app launch:
 * - `simulator`: its conditions, and what the app has done to it
 * - `secureValues` and `files`: Maps of what the app has stored
 * - `pickedAssets`: what the media picker returns, each with its `bytes`
 * - `fetch`: a Jest mock over the real one, to inspect or disturb requests
 */
export function createTestPhone(apiUrl, conditions) {
  const simulator = createSimulatorStore(conditions);
  const secureValues = new Map();
  const files = new Map();
  const pickedAssets = [];
  const fetch = jest.fn(global.nodeRealm.fetch);

  const adapters = {
    ...createSimulatedAdapters(simulator, secureValues),
    fileSystem: createSimulatedFileSystem({
      files,
      getUri: (path) => DOCUMENT_URI + path,
      readUri: async (uri) =>
        files.get(uri.replace(DOCUMENT_URI, '')) ??
        pickedAssets.find((asset) => asset.uri === uri).bytes,
    }),
    map: { isAvailable: conditions?.hasMapKey ?? true, MapView: TestMap },
    mediaPicker: {
      ...createPermissionMethods(simulator, 'photoPermission'),
      pickMedia: async () => pickedAssets.map(({ bytes, ...asset }) => asset),
      createVideoPoster: async (uri) => uri,
      convertToJpeg: async ({ uri, width, height }) => ({ uri, width, height }),
    },
    speech: {
      findVoice: jest.fn(async () => undefined),
      speakText: jest.fn(async () => {}),
      stopSpeech: jest.fn(async () => {}),
    },
    transport: createSimulatedTransport(simulator, {
      apiUrl,
      fetch,
      createSocket: (url, token) =>
        // Unlike a phone's socket, ws throws an error that has no listener.
        new global.nodeRealm.WebSocket(url, { headers: { Authorization: `Bearer ${token}` } }).on(
          'error',
          () => {},
        ),
    }),
    dateTimePicker: {
      isDialog: Platform.OS === 'android',
      Picker: (pickerProps) => <View testID="dateTimePicker" {...pickerProps} />,
    },
    SafeAreaProvider: TestSafeAreaProvider,
    SheetTextInput: TextInput,
    StatusBar: () => null,
  };
  return { simulator, secureValues, files, pickedAssets, fetch, adapters };
}
