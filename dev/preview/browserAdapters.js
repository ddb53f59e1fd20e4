import { TextInput } from 'react-native';
import {
  createPermissionMethods,
  createSimulatedAdapters,
} from '../simulator/simulatedAdapters.js';
import { createSimulatedFileSystem } from '../simulator/simulatedFileSystem.js';
import { createSimulatedTransport } from '../simulator/simulatedTransport.js';
import { createSimulatorStore } from '../simulator/simulatorStore.js';
import { browserMediaPicker } from './browserMediaPicker.js';
import { browserSpeech } from './browserSpeech.js';
import PreviewMap from './map/PreviewMap.js';
import { loadPersistentMap } from './persistentMap.js';
import PreviewDateTimePicker from './PreviewDateTimePicker.js';
import { PreviewSafeAreaProvider, PreviewStatusBar } from './PreviewSystemBars.js';

function createBrowserFileSystem(files) {
  const objectUrlByBytes = new WeakMap();
  return createSimulatedFileSystem({
    files,
    readUri: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    getUri(path) {
      const bytes = files.get(path) ?? new Uint8Array();
      if (!objectUrlByBytes.has(bytes))
        objectUrlByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
      return objectUrlByBytes.get(bytes);
    },
  });
}

/**
 * The page around the phone frame, or a browser test, may define `majungPreview` with `apiUrl`,
 * `conditions`, `secureValues` and `onSimulatorReady`. The simulator is `window.majungSimulator`.
 */
export async function loadBrowserAdapters() {
  const setup = window.parent.majungPreview ?? {};
  const [files, secureValues] = await Promise.all(['files', 'secureValues'].map(loadPersistentMap));
  for (const [key, value] of Object.entries(setup.secureValues ?? {}))
    await secureValues.set(key, value);

  const [languageCode, regionCode] = navigator.language.split('-');
  const simulator = createSimulatorStore({
    locale: { languageCode, regionCode, decimalSeparator: '.' },
    ...setup.conditions,
  });
  window.majungSimulator = simulator;
  setup.onSimulatorReady?.(simulator);

  return {
    ...createSimulatedAdapters(simulator, secureValues),
    fileSystem: createBrowserFileSystem(files),
    map: { isAvailable: setup.conditions?.hasMapKey ?? true, MapView: PreviewMap },
    mediaPicker: {
      ...browserMediaPicker,
      ...createPermissionMethods(simulator, 'photoPermission'),
    },
    speech: browserSpeech,
    transport: createSimulatedTransport(simulator, {
      apiUrl: setup.apiUrl ?? process.env.EXPO_PUBLIC_API_URL,
      fetch: (url, options) => fetch(url, options),
      // A browser cannot set a socket's headers. dev/backend/browserSupport.js reads this instead.
      createSocket: (url, token) => new WebSocket(url, ['bearer', token]),
    }),
    dateTimePicker: { isDialog: false, Picker: PreviewDateTimePicker },
    SafeAreaProvider: PreviewSafeAreaProvider,
    SheetTextInput: TextInput,
    StatusBar: PreviewStatusBar,
  };
}
