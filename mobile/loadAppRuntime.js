import { focusManager, onlineManager } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { createStore } from 'zustand';
import { i18n, selectLanguage } from './locales/index.js';
import { createQueryClient, removeOtherAccountsQueries } from './services/queryCache.js';
import { createPersistOptions } from './services/queryPersistence.js';
import { loadSessionStore } from './state/sessionStore.js';
import { settingsStore } from './state/settingsStore.js';
import { loadStoreScope } from './state/storeScope.js';
import { loadVaultStore } from './state/vaultStore.js';
import { fontSources } from './theme/fontSources.js';

async function loadConnectionStore(network) {
  const connectionStore = createStore(() => ({ connectionType: 'unknown' }));
  function setConnectionType(connectionType) {
    connectionStore.setState({ connectionType });
    onlineManager.setOnline(connectionType !== 'none');
  }
  setConnectionType(await network.getConnectionType());
  onlineManager.setEventListener(() => network.subscribeToConnectionType(setConnectionType));
  return connectionStore;
}

async function followLanguageSetting(settings, application) {
  const applyLanguage = ({ language }) =>
    i18n.changeLanguage(selectLanguage(language, application.getLocales()));
  settings.subscribe((state, previousState) => {
    if (state.language !== previousState.language) applyLanguage(state);
  });
  await applyLanguage(settings.getState());
}

/** Loads everything that the first screen needs from the phone. It makes no request. */
export async function loadAppRuntime(device) {
  const [deviceScope, connectionStore] = await Promise.all([
    loadStoreScope('device'),
    loadConnectionStore(device.network),
    loadFonts(fontSources),
  ]);
  const settings = deviceScope.getStore(settingsStore);
  await followLanguageSetting(settings, device.application);
  const isFirstLaunch = !settings.getState().hasOnboarded;
  const [sessionStore, vaultStore] = await Promise.all([
    loadSessionStore(device, { isFirstLaunch }),
    loadVaultStore(device, { isFirstLaunch }),
  ]);

  const queryClient = createQueryClient();
  focusManager.setEventListener(device.application.subscribeToForeground);
  sessionStore.subscribe(({ account }) =>
    removeOtherAccountsQueries(queryClient, account?.id ?? null),
  );

  return {
    device,
    deviceScope,
    connectionStore,
    sessionStore,
    vaultStore,
    queryClient,
    persistOptions: createPersistOptions(),
  };
}
