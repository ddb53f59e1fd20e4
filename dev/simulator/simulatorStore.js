import { createStore } from 'zustand';

/** The conditions that the preview's controls and the tests set. */
const DEFAULT_CONDITIONS = {
  connectionType: 'wifi',
  position: { lat: 13.737, lng: 100.5604 },
  /** A request turns `undetermined` into `granted`. */
  locationPermission: 'granted',
  notificationPermission: 'undetermined',
  photoPermission: 'undetermined',
  /** `accepts` or `rejects` the owner, or `none` for a phone without a lock. */
  deviceLock: 'accepts',
  isInForeground: true,
  locale: { languageCode: 'en', regionCode: 'KR', decimalSeparator: '.' },
  clockOffsetMs: 0,
};

/** Returns a store of the simulated phone's conditions, and of what the app has done to it. */
export function createSimulatorStore(conditions) {
  return createStore((set) => ({
    ...DEFAULT_CONDITIONS,
    ...conditions,
    notifications: [],
    tappedNotification: null,
    openedUrls: [],
    savedImageUris: [],
    isHiddenInAppSwitcher: false,
    isKeepAwakeEnabled: false,
    appendItem: (key, item) => set((state) => ({ [key]: [...state[key], item] })),
    tapNotification: (notification) => set({ tappedNotification: { ...notification } }),
  }));
}

export function subscribeToKey(simulator, key, listener) {
  return simulator.subscribe((state, previousState) => {
    if (state[key] !== previousState[key]) listener(state[key]);
  });
}
