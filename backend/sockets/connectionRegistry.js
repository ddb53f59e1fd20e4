import { encodeFrame } from '@majung/common/socketProtocol.js';

const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

/** Disconnects a client that has stopped reading. It catches up when it reconnects. */
export function sendFrame(socket, frame) {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(frame);
}

/** Holds this instance's connections, each `{ id, viewer, socket }`. */
export function createConnectionRegistry() {
  const connectionsByUserId = new Map();
  const listUserConnections = (userId) => [...(connectionsByUserId.get(userId) ?? [])];
  const listConnections = () => [...connectionsByUserId.keys()].flatMap(listUserConnections);

  function sendToConnections(connections, type, data) {
    const frame = encodeFrame(type, data);
    for (const { socket } of connections) sendFrame(socket, frame);
  }

  return {
    listConnections,
    listUserConnections,
    sendToAll: (type) => sendToConnections(listConnections(), type),
    sendToUsers: (userIds, type, data) =>
      sendToConnections(userIds.flatMap(listUserConnections), type, data),

    addConnection(connection) {
      const userId = connection.viewer.id;
      if (!connectionsByUserId.has(userId)) connectionsByUserId.set(userId, new Set());
      connectionsByUserId.get(userId).add(connection);
    },

    removeConnection(connection) {
      const connections = connectionsByUserId.get(connection.viewer.id);
      connections.delete(connection);
      if (connections.size === 0) connectionsByUserId.delete(connection.viewer.id);
    },
  };
}
