import { useAppRuntime } from '../contexts/AppContext.js';
import { selectLanguage } from '../locales/index.js';
import { settingsStore } from '../state/settingsStore.js';
import { useSession, useStoreApi } from '../state/storeHooks.js';
import { writeQueueStore } from '../state/writeQueueStore.js';
import { useApiMutation } from './apiHooks.js';

/** Returns a function that changes settings on the phone at once, and on the account when online. */
export function useSettingsUpdate() {
  const { device, sessionStore } = useAppRuntime();
  const settings = useStoreApi(settingsStore);

  return function updateSettings(changes) {
    settings.setState(changes);
    const { accountScope } = sessionStore.getState();
    if (!accountScope) return;

    const { homeCountry, currentCountry, wifiOnlyUpload, language } = settings.getState();
    const { enqueueWrite } = accountScope.getStore(writeQueueStore).getState();
    enqueueWrite({
      kind: 'settings',
      replacementKey: 'settings',
      method: 'patch',
      path: '/me',
      body: {
        homeCountry,
        currentCountry,
        wifiOnlyUpload,
        language: selectLanguage(language, device.application.getLocales()),
      },
    });
  };
}

export function useProfileUpdate({ isErrorHandled } = {}) {
  const updateSession = useSession((session) => session.updateSession);
  return useApiMutation({
    sendRequest: (apiClient, body) => apiClient.patch('/me', { body }),
    onSuccess: (account) => updateSession({ account }),
    isErrorHandled,
  });
}
