import { once } from 'node:events';
import { encodeFrame, SOCKET_PATH } from '@majung/common/socketProtocol.js';
import { WebSocketServer } from 'ws';

/**
 * A stand-in for the chat socket, without a database. It echoes each message to the members in
 * `memberIdsByThreadId`, and reads a Bearer token as the user's id. While `isMuted` is set on the
 * result, it stores messages and sends nothing.
 */
export async function startEchoSocketServer(memberIdsByThreadId) {
  const socketServer = new WebSocketServer({ host: '127.0.0.1', port: 0, path: SOCKET_PATH });
  await once(socketServer, 'listening');
  const userIdBySocket = new WeakMap();

  const server = {
    url: `http://127.0.0.1:${socketServer.address().port}`,
    messages: [],
    isMuted: false,
    dropConnections: () => socketServer.clients.forEach((socket) => socket.terminate()),
    stop() {
      server.dropConnections();
      socketServer.close();
    },
  };

  function sendFrame(userIds, type, data) {
    if (server.isMuted) return;
    for (const socket of socketServer.clients) {
      if (userIds.includes(userIdBySocket.get(socket))) socket.send(encodeFrame(type, data));
    }
  }

  function echoMessage(senderId, { threadId, clientId, text }) {
    const memberIds = memberIdsByThreadId[threadId] ?? [];
    const threadMessages = server.messages.filter((message) => message.threadId === threadId);
    const storedMessage = threadMessages.find((message) => message.clientId === clientId);
    if (!memberIds.includes(senderId)) {
      sendFrame([senderId], 'error', { clientId, code: 'NOT_FOUND' });
    } else if (storedMessage) {
      sendFrame([senderId], 'message.new', storedMessage);
    } else {
      const message = {
        threadId,
        clientId,
        senderId,
        text,
        sequenceNumber: threadMessages.length + 1,
      };
      server.messages.push(message);
      sendFrame(memberIds, 'message.new', message);
    }
  }

  socketServer.on('connection', (socket, request) => {
    const userId = request.headers.authorization.replace('Bearer ', '');
    userIdBySocket.set(socket, userId);
    socket.on('message', (bytes) => {
      const { type, data } = JSON.parse(bytes);
      if (type === 'ping') sendFrame([userId], 'pong');
      if (type === 'message.send') echoMessage(userId, data);
    });
  });
  return server;
}
