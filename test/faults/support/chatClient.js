import { randomUUID } from 'node:crypto';
import { encodeFrame, SOCKET_PATH } from '@majung/common/socketProtocol.js';
import { WebSocket } from 'ws';
import { fetchMessages } from '../../support/chatFixtures.js';
import { createHttpClient } from '../../support/testServer.js';

const RECONNECT_DELAY_MS = 200;

/**
 * A client of one thread that follows docs/api/chat.md: on each connection it fetches the history
 * and resends what is unacknowledged. It never fetches otherwise, so a lost frame stays missing.
 */
export function startChatClient({ getServerUrl, user, threadId }) {
  const pendingFrameByClientId = new Map();
  const messageBySequenceNumber = new Map();
  const sentTexts = [];
  let socket;
  let reconnectTimer;

  function receiveFrame(bytes) {
    const { type, data } = JSON.parse(bytes);
    if (type !== 'message.new') return;
    pendingFrameByClientId.delete(data.clientId);
    messageBySequenceNumber.set(data.sequenceNumber, data);
  }

  async function catchUp(serverUrl) {
    for (const frame of pendingFrameByClientId.values()) socket.send(frame);
    for (const message of await fetchMessages(createHttpClient(serverUrl, user.token), threadId)) {
      messageBySequenceNumber.set(message.sequenceNumber, message);
    }
  }

  function openSocket() {
    const serverUrl = getServerUrl();
    const headers = { Authorization: `Bearer ${user.token}` };
    const newSocket = new WebSocket(serverUrl + SOCKET_PATH, { headers });
    const closeSocket = () => newSocket.terminate();
    socket = newSocket
      .on('open', () => catchUp(serverUrl).catch(closeSocket))
      .on('message', receiveFrame)
      .on('error', closeSocket)
      .on('close', () => (reconnectTimer = setTimeout(openSocket, RECONNECT_DELAY_MS)));
  }
  openSocket();

  return {
    user,
    threadId,
    sentTexts,
    isConnected: () => socket.readyState === WebSocket.OPEN,
    countPendingMessages: () => pendingFrameByClientId.size,
    listMessages: () =>
      [...messageBySequenceNumber.values()].sort((a, b) => a.sequenceNumber - b.sequenceNumber),

    submitMessage() {
      const data = { threadId, clientId: randomUUID(), text: `Message ${sentTexts.length}` };
      const frame = encodeFrame('message.send', data);
      sentTexts.push(data.text);
      pendingFrameByClientId.set(data.clientId, frame);
      if (socket.readyState === WebSocket.OPEN) socket.send(frame);
    },

    stop() {
      clearTimeout(reconnectTimer);
      socket.removeAllListeners('close').terminate();
    },
  };
}
