// Signing out works offline. The token then waits in the secure store until the server has ended it.
import { useEffect } from 'react';
import { useAppRuntime, useDevice } from '../contexts/AppContext.js';
import { useIsOnline } from '../hooks/useConnection.js';
import { useAccountId } from '../state/storeHooks.js';
import { createApiClient, isRefusal } from './apiClient.js';

const SIGNED_OUT_TOKEN_KEY = 'signedOutToken';

async function revokeSignedOutToken({ secureStore, transport }) {
  const token = await secureStore.getItem(SIGNED_OUT_TOKEN_KEY);
  if (!token) return;
  try {
    await createApiClient({ transport, getToken: () => token }).post('/auth/sign-out');
  } catch (error) {
    if (!isRefusal(error)) return;
  }
  await secureStore.removeItem(SIGNED_OUT_TOKEN_KEY);
}

export function useSignOut() {
  const { device, sessionStore } = useAppRuntime();
  return async function signOut() {
    const { token, endSession } = sessionStore.getState();
    await device.secureStore.setItem(SIGNED_OUT_TOKEN_KEY, token);
    await endSession();
  };
}

export function useTokenRevocation() {
  const device = useDevice();
  const isOnline = useIsOnline();
  const accountId = useAccountId();
  useEffect(() => {
    if (isOnline) revokeSignedOutToken(device);
  }, [device, isOnline, accountId]);
}
