import { subscribeToKey } from './simulatorStore.js';

/** Wraps the host's `fetch` and `createSocket` so that both fail while the connection is `none`. */
export function createSimulatedTransport(simulator, { apiUrl, fetch, createSocket }) {
  const isOffline = () => simulator.getState().connectionType === 'none';

  return {
    apiUrl,
    createFilePart: (bytes) => new Blob([bytes]),

    async fetch(url, options) {
      if (isOffline()) throw new TypeError('The simulated phone is offline');
      return fetch(url, options);
    },

    createSocket(url, token) {
      const socket = createSocket(url, token);
      const closeIfOffline = () => isOffline() && socket.close();
      socket.addEventListener('close', subscribeToKey(simulator, 'connectionType', closeIfOffline));
      closeIfOffline();
      return socket;
    },
  };
}
