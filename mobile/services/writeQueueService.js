import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useIsOnline } from '../hooks/useConnection.js';
import { useGuestStoreApi, useStoreApi, useStoreState } from '../state/storeHooks.js';
import { writeQueueStore } from '../state/writeQueueStore.js';
import { showErrorToast } from '../utils/toasts.js';
import { createApiClient, isRefusal } from './apiClient.js';
import { useApiClient } from './apiHooks.js';

const FIRST_RETRY_DELAY_MS = 2000;

/** Sends the writes in `store` one at a time, in order. Returns a function that stops it. */
export function startWriteQueueWorker({ store, apiClient, queryClient }) {
  let isBusy = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  /** Rejects when the write has to be sent again. */
  async function sendWrite({ id, method, path, body, invalidatedKeys = [], isRetainedOnRefusal }) {
    const { removeWrite, setWriteError } = store.getState();
    try {
      await apiClient[method](path, { body });
    } catch (error) {
      if (!isRefusal(error) || error.status === 401) throw error;
      showErrorToast(error);
      if (isRetainedOnRefusal) return setWriteError(id, error.toJSON());
    }
    // The write stays pending until the refetched data includes it, so that nothing flickers.
    await Promise.all(
      invalidatedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
    removeWrite(id);
  }

  function resumeSending() {
    isBusy = false;
    sendNextWrite();
  }

  async function sendNextWrite() {
    const write = store.getState().writes.find(({ error }) => !error);
    if (isBusy || isStopped || !write) return;
    isBusy = true;
    try {
      await sendWrite(write);
      failureCount = 0;
      resumeSending();
    } catch {
      if (isStopped) return;
      retryTimer = setTimeout(
        resumeSending,
        Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MINUTE_MS),
      );
      failureCount += 1;
    }
  }

  const unsubscribe = store.subscribe(sendNextWrite);
  sendNextWrite();
  return function stopWorker() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}

/** Sends the account's writes as that account, and the guest's as a guest, while online. */
export function useWriteQueueWorkers() {
  const { transport } = useDevice();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const store = useStoreApi(writeQueueStore);
  const guestStore = useGuestStoreApi(writeQueueStore);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    return startWriteQueueWorker({
      store: guestStore,
      apiClient: createApiClient({ transport }),
      queryClient,
    });
  }, [isOnline, guestStore, transport, queryClient]);

  useEffect(() => {
    if (!isOnline || store === guestStore) return undefined;
    return startWriteQueueWorker({ store, apiClient, queryClient });
  }, [isOnline, store, guestStore, apiClient, queryClient]);
}

/** Returns `enqueueWrite(write)`. `writeQueueStore` describes a write. */
export function useEnqueueWrite() {
  return useStoreState(writeQueueStore, (state) => state.enqueueWrite);
}

export function usePendingWrites(kind) {
  const writes = useStoreState(writeQueueStore, (state) => state.writes);
  return useMemo(() => writes.filter((write) => write.kind === kind), [writes, kind]);
}
