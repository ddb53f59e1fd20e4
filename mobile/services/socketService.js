import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';
import { useDevice } from '../contexts/AppContext.js';
import { useConnectionType } from '../hooks/useConnection.js';
import { useSession } from '../state/storeHooks.js';
import { useApiClient } from './apiHooks.js';
import { openSocket } from './socketClient.js';
import { emitSocketEvent } from './socketEvents.js';

const openSocketStore = createStore(() => ({ socket: null }));

/** Returns `sendFrame(type, data)`, or null while the socket is not open. */
export function useFrameSender() {
  return useStore(openSocketStore, ({ socket }) => socket?.sendFrame ?? null);
}

/** Keeps the account's socket open. A change of network replaces it at once. */
export function useSocketConnection() {
  const { application, transport } = useDevice();
  const apiClient = useApiClient();
  const token = useSession((session) => session.token);
  const connectionType = useConnectionType();

  useEffect(() => {
    if (!token || connectionType === 'none') return undefined;
    const handleClose = () =>
      openSocketStore.setState((state) => (state.socket === socket ? { socket: null } : state));
    const socket = openSocket({
      transport,
      token,
      onOpen() {
        openSocketStore.setState({ socket });
        emitSocketEvent({ type: 'sync.required', data: {} });
      },
      onClose: handleClose,
      // A socket does not report the status of a refused upgrade. A 401 here signs the user out.
      onError: () => apiClient.get('/me').catch(() => {}),
      onFrame: emitSocketEvent,
    });
    const unsubscribe = application.subscribeToForeground((isInForeground) => {
      if (isInForeground) socket.sendPing();
    });
    return () => {
      unsubscribe();
      socket.close();
      handleClose();
    };
  }, [application, transport, apiClient, token, connectionType]);
}
