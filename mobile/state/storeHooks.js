import { jwtDecode } from 'jwt-decode';
import { useStore } from 'zustand';
import { useAppRuntime } from '../contexts/AppContext.js';

export function useSession(selector) {
  return useStore(useAppRuntime().sessionStore, selector);
}

/** Returns the signed-in user, or null for a guest. */
export function useAccount() {
  return useSession((session) => session.account);
}

export function useAccountId() {
  return useSession((session) => session.account?.id ?? null);
}

export function useIsSignedIn() {
  return useAccountId() !== null;
}

/** Returns the token's role, or `guest`. It selects what to show; the server checks its own record. */
export function useRole() {
  return useSession(({ token }) => (token ? jwtDecode(token).role : 'guest'));
}

/** Returns the guest's instance of an account-scoped store, also while somebody is signed in. */
export function useGuestStoreApi(definition) {
  return useAppRuntime().deviceScope.getStore(definition);
}

/** Returns the zustand store for `definition`: the phone's, the account's or the guest's. */
export function useStoreApi(definition) {
  const { deviceScope } = useAppRuntime();
  const accountScope = useSession((session) => session.accountScope);
  const scope = definition.scope === 'account' && accountScope ? accountScope : deviceScope;
  return scope.getStore(definition);
}

export function useStoreState(definition, selector) {
  return useStore(useStoreApi(definition), selector);
}
