import { Image } from 'expo-image';
import { useAppRuntime } from '../contexts/AppContext.js';
import { useIsSignedIn } from '../state/storeHooks.js';
import { isRefusal } from './apiClient.js';
import { useApiClient, useApiQuery } from './apiHooks.js';
import { useVaultErasure } from './vaultService.js';

export function useRefundsDue() {
  return useApiQuery({
    queryKey: ['refundsDue'],
    path: '/me/refunds-due',
    enabled: useIsSignedIn(),
    isPersisted: false,
    // An earlier visit's answer could omit a refund.
    gcTime: 0,
  });
}

/** Repeats an unanswered request once. A 401 then means that only the first response was lost. */
async function requestDeletion(apiClient) {
  const sendRequest = () => apiClient.post('/me/deletion-request');
  try {
    await sendRequest();
  } catch (error) {
    if (isRefusal(error)) throw error;
    await sendRequest().catch((retryError) => {
      if (retryError.code !== 'UNAUTHENTICATED') throw retryError;
    });
  }
}

/** Returns a function that requests the deletion and then erases the account from the phone. */
export function useAccountDeletion() {
  const { sessionStore } = useAppRuntime();
  const apiClient = useApiClient();
  const eraseVault = useVaultErasure();

  return async function deleteAccount({ erasesVault }) {
    // Read before the request, because another request's 401 can end the session first.
    const { account, accountScope, eraseAccountData } = sessionStore.getState();
    await requestDeletion(apiClient);
    await eraseAccountData({ account, accountScope });
    if (erasesVault) await eraseVault();
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  };
}
