import { DAY_MS } from '@majung/common/rules/dates.js';
import { jwtDecode } from 'jwt-decode';
import { useAppRuntime } from '../contexts/AppContext.js';
import { useLocale } from '../hooks/useLocale.js';
import { useSettings } from '../state/settingsStore.js';
import { useIsSignedIn } from '../state/storeHooks.js';
import { useSettingsUpdate } from './accountService.js';
import { createApiClient } from './apiClient.js';
import { useApiClient, useApiQuery } from './apiHooks.js';

/** Invalidate this key after an action that changes the account on the server, such as its role. */
export const ACCOUNT_KEY = ['account'];

/** Returns the steps of signing in. An `identifier` is `{ email }` or `{ phone }`. */
export function useSignInSteps() {
  const { device, sessionStore } = useAppRuntime();
  const apiClient = useApiClient();
  const { homeCountry, currentCountry, wifiOnlyUpload } = useSettings();
  const updateSettings = useSettingsUpdate();
  const { language } = useLocale();

  async function startSession(token, account) {
    await sessionStore.getState().startSession({ token, account });
    // The countries chosen on this phone are newer than the account's.
    updateSettings({ wifiOnlyUpload: wifiOnlyUpload || account.wifiOnlyUpload });
  }

  return {
    requestCode: (identifier) =>
      apiClient.post('/auth/request-code', { body: { ...identifier, language } }),

    /** Resolves to `{ isSignedIn }`, which is false until `completeProfile` for a new account. */
    async verifyCode(identifier, code) {
      const body = { ...identifier, code, language, homeCountry, currentCountry };
      const { token, user } = await apiClient.post('/auth/verify', { body });
      const isSignedIn = user.termsAcceptedAt !== null;
      if (isSignedIn) await startSession(token, user);
      else sessionStore.setState({ pendingToken: token });
      return { isSignedIn };
    },

    async completeProfile(profile) {
      const token = sessionStore.getState().pendingToken;
      const pendingClient = createApiClient({ transport: device.transport, getToken: () => token });
      await startSession(token, await pendingClient.patch('/me', { body: profile }));
    },
  };
}

/** Keeps the account current, and renews a token that is a day old or carries an outdated role. */
export function useSessionRenewal() {
  const { device, sessionStore } = useAppRuntime();
  const apiClient = useApiClient();

  useApiQuery({
    queryKey: ACCOUNT_KEY,
    enabled: useIsSignedIn(),
    isPersisted: false,
    async queryFn() {
      const { token, updateSession } = sessionStore.getState();
      const account = await apiClient.get('/me');
      const { iat: issuedAtSeconds, role } = jwtDecode(token);
      const isOutdated =
        role !== account.role || device.clock.now() - issuedAtSeconds * 1000 > DAY_MS;
      const renewal = isOutdated ? await apiClient.post('/auth/renew') : {};
      await updateSession({ account, token: renewal.token });
      return account;
    },
  });
}
