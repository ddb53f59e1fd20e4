import '../utils/messageEventPolyfill.js';
import { encodeFrame, HEARTBEAT_INTERVAL_MS, SOCKET_PATH } from '@majung/common/socketProtocol.js';
import ReconnectingWebSocket from 'partysocket/ws';

const RESPONSE_TIMEOUT_MS = 10_000;

/**
 * Keeps a socket open until `close`: it reconnects with backoff, and replaces a connection that
 * stops answering. `onError` runs after each failed connection.
 */
export function openSocket({ transport, token, onOpen, onClose, onError, onFrame }) {
  const socket = new ReconnectingWebSocket(
    transport.apiUrl.replace(/^http/, 'ws') + SOCKET_PATH,
    null,
    {
      // partysocket calls this with `new`, which an arrow function does not allow.
      WebSocket: function AuthorizedSocket(url) {
        return transport.createSocket(url, token);
      },
      // Randomized, so that phones do not all reconnect at once after a server restart.
      minReconnectionDelay: 500 + Math.random() * 1000,
      maxReconnectionDelay: 20_000,
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: RESPONSE_TIMEOUT_MS,
      maxEnqueuedMessages: 0,
    },
  );
  let pongTimer;

  function sendFrame(type, data) {
    if (socket.readyState === socket.OPEN) socket.send(encodeFrame(type, data));
  }

  // A phone's WebSocket does not expose protocol pings, so this one is an ordinary frame.
  function sendPing() {
    if (socket.readyState !== socket.OPEN) return;
    sendFrame('ping');
    clearTimeout(pongTimer);
    pongTimer = setTimeout(() => socket.reconnect(), RESPONSE_TIMEOUT_MS);
  }
  const pingTimer = setInterval(sendPing, HEARTBEAT_INTERVAL_MS);

  socket.addEventListener('open', onOpen);
  socket.addEventListener('error', onError);
  socket.addEventListener('close', () => {
    clearTimeout(pongTimer);
    onClose();
  });
  socket.addEventListener('message', (event) => {
    clearTimeout(pongTimer);
    onFrame(JSON.parse(event.data));
  });

  return {
    sendFrame,
    sendPing,

    close() {
      clearInterval(pingTimer);
      clearTimeout(pongTimer);
      socket.close();
    },
  };
}
