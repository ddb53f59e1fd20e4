import appConfig from '@majung/mobile/app.config.js';
import { subscribeToKey } from './simulatorStore.js';

const SETTINGS_URL = 'app-settings:';

export function createPermissionMethods(simulator, key) {
  const getPermission = async () => simulator.getState()[key];
  async function requestPermission() {
    if ((await getPermission()) === 'undetermined') simulator.setState({ [key]: 'granted' });
    return getPermission();
  }
  return { getPermission, requestPermission };
}

function createNotifications(simulator) {
  async function cancelNotification(id) {
    const { notifications } = simulator.getState();
    simulator.setState({ notifications: notifications.filter((item) => item.id !== id) });
  }

  return {
    ...createPermissionMethods(simulator, 'notificationPermission'),
    registerChannels: async (channelNames) => simulator.setState({ channelNames }),
    cancelNotification,
    dismissNotification: cancelNotification,

    async dismissAllNotifications() {
      const { notifications } = simulator.getState();
      simulator.setState({ notifications: notifications.filter(({ date }) => date) });
    },

    async scheduleNotification(notification) {
      if (notification.id) await cancelNotification(notification.id);
      const { notificationPermission, appendItem } = simulator.getState();
      if (notificationPermission === 'granted') appendItem('notifications', notification);
    },

    subscribeToTaps: (listener) =>
      subscribeToKey(simulator, 'tappedNotification', ({ link }) => listener(link)),
  };
}

/** Returns the stand-ins that the browser preview and the app tests share. */
export function createSimulatedAdapters(simulator, secureValues) {
  const { getState, setState } = simulator;
  const { appendItem } = getState();

  return {
    application: {
      version: appConfig.version,
      hideSplashScreen: () => setState({ isSplashScreenHidden: true }),
      getLocales: () => [getState().locale],
      isInForeground: () => getState().isInForeground,
      subscribeToForeground: (listener) => subscribeToKey(simulator, 'isInForeground', listener),
    },
    clock: { now: () => new Date(Date.now() + getState().clockOffsetMs) },
    deviceLock: {
      isEnrolled: async () => getState().deviceLock !== 'none',
      authenticateOwner: async () => getState().deviceLock === 'accepts',
    },
    haptics: {
      playTap: () => setState({ lastHaptic: 'tap' }),
      playSuccess: () => setState({ lastHaptic: 'success' }),
      playError: () => setState({ lastHaptic: 'error' }),
    },
    links: {
      getDeepLinkPrefixes: () => [`${appConfig.scheme}://`],
      openUrl: async (url) => appendItem('openedUrls', url),
      openSettings: async () => appendItem('openedUrls', SETTINGS_URL),
    },
    location: {
      ...createPermissionMethods(simulator, 'locationPermission'),
      async getPosition() {
        if (!getState().position) throw new Error('The simulated phone has no GPS fix');
        return getState().position;
      },
    },
    network: {
      getConnectionType: async () => getState().connectionType,
      subscribeToConnectionType: (listener) =>
        subscribeToKey(simulator, 'connectionType', listener),
    },
    notifications: createNotifications(simulator),
    photoLibrary: {
      ...createPermissionMethods(simulator, 'photoPermission'),
      saveImage: async (uri) => appendItem('savedImageUris', uri),
    },
    screen: {
      setHiddenInAppSwitcher: async (isHiddenInAppSwitcher) => setState({ isHiddenInAppSwitcher }),
      setKeepAwake: async (isKeepAwakeEnabled) => setState({ isKeepAwakeEnabled }),
    },
    secureStore: {
      getItem: async (key) => secureValues.get(key) ?? null,
      setItem: async (key, value) => secureValues.set(key, value),
      removeItem: async (key) => secureValues.delete(key),
    },
  };
}
