import { createStore } from 'zustand';
import { loadStoreScope } from './storeScope.js';

const SESSION_KEY = 'session';
const GUEST_SESSION = { token: null, account: null, accountScope: null };

/** Returns the directory, for the file system adapter, of the files that belong to an account. */
export function getAccountDirectory(accountId) {
  return `accounts/${accountId ?? 'guest'}`;
}

async function loadSession({ token, account }) {
  return { token, account, accountScope: await loadStoreScope(account.id) };
}

/** Returns the store of the signed-in account, restored from the secure store. */
export async function loadSessionStore({ secureStore, fileSystem }, { isFirstLaunch }) {
  // The iOS keychain outlives an uninstall.
  if (isFirstLaunch) await secureStore.removeItem(SESSION_KEY);
  const storedSession = JSON.parse(await secureStore.getItem(SESSION_KEY));
  const initialSession = storedSession ? await loadSession(storedSession) : GUEST_SESSION;
  const saveSession = ({ token, account }) =>
    secureStore.setItem(SESSION_KEY, JSON.stringify({ token, account }));

  return createStore((set, get) => ({
    ...initialSession,
    /** The token of a verified account that has yet to accept the terms. */
    pendingToken: null,

    async startSession(session) {
      await saveSession(session);
      set({ ...(await loadSession(session)), pendingToken: null });
    },

    /** Ignores a response that arrives after its account has signed out. */
    async updateSession({ account, token = get().token }) {
      if (account.id !== get().account?.id) return;
      set({ account, token });
      await saveSession(get());
    },

    /** Leaves the account's stores on the phone, so that its queues resume at its next sign-in. */
    async endSession() {
      set(GUEST_SESSION);
      await secureStore.removeItem(SESSION_KEY);
    },

    /** Ends a session, which a 401 may already have done, and removes its account's stores and files. */
    async eraseAccountData({ account, accountScope }) {
      await get().endSession();
      await accountScope.eraseStores();
      await fileSystem.deleteDirectory(getAccountDirectory(account.id));
    },
  }));
}
