import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { application } from './application.js';
import { dateTimePicker } from './dateTimePicker.js';
import { deviceLock } from './deviceLock.js';
import { fileSystem } from './fileSystem.js';
import { haptics } from './haptics.js';
import { links } from './links.js';
import { location } from './location.js';
import { map } from './map.js';
import { mediaPicker } from './mediaPicker.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { photoLibrary } from './photoLibrary.js';
import { screen } from './screen.js';
import { secureStore } from './secureStore.js';
import { speech } from './speech.js';
import { transport } from './transport.js';

/** Everything that only a phone can do. Screens reach these through `useDevice()`. */
export const nativeAdapters = {
  application,
  clock: { now: () => new Date() },
  deviceLock,
  fileSystem,
  haptics,
  links,
  location,
  map,
  mediaPicker,
  network,
  notifications,
  photoLibrary,
  screen,
  secureStore,
  speech,
  transport,
  dateTimePicker,
  SafeAreaProvider,
  SheetTextInput: BottomSheetTextInput,
  StatusBar,
};
