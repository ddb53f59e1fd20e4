import { once } from 'node:events';
import { HEARTBEAT_INTERVAL_MS, SOCKET_PATH } from '@majung/common/socketProtocol.js';
import { WebSocketServer } from 'ws';
import { RECONNECTED_EVENT } from '../database/eventBus.js';
import * as connectionModel from '../models/socketConnectionModel.js';
import { resolveViewer, SESSIONS_ENDED_EVENT } from '../services/sessionService.js';
import { createBatchQueue } from './batchQueue.js';
import { createConnectionRegistry } from './connectionRegistry.js';
import { forwardEvents } from './eventForwarding.js';
import { createFrameDispatcher } from './frameDispatcher.js';
import { refuseUpgrade } from './refuseUpgrade.js';

const MAX_FRAME_BYTES = 64 * 1024;
const CLOSE_TIMEOUT_MS = 3000;
const GOING_AWAY_CLOSE_CODE = 1001;
const SESSION_ENDED_CLOSE_CODE = 4401;

function closeEndedConnection({ socket }) {
  socket.close(SESSION_ENDED_CLOSE_CODE, 'Session has ended');
}

/** Serves the socket on `httpServer`. Returns `{ stop }`. */
export function startSocketServer(httpServer, context) {
  const { database, eventBus, logger } = context;
  const logFailure = (error) => logger.warn({ error }, 'Socket connection update failed');
  const registry = createConnectionRegistry();
  const dispatcher = createFrameDispatcher(context);
  const socketsAwaitingPong = new WeakSet();
  const deletionQueue = createBatchQueue({
    processBatch: (ids) => connectionModel.deleteConnections(database, ids),
    onError: logFailure,
  });
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: SOCKET_PATH,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: CLOSE_TIMEOUT_MS,
  });
  let isStopping = false;

  function acceptConnection(connection) {
    const { socket } = connection;
    registry.addConnection(connection);
    socket.on('close', () => registry.removeConnection(connection));
    socket.on('error', (error) => logger.debug({ error }, 'Socket protocol error'));
    socket.on('pong', () => socketsAwaitingPong.delete(socket));
    socket.on('message', (bytes) => {
      if (isStopping || socket.readyState !== socket.OPEN) return;
      dispatcher.dispatchFrame(connection, bytes);
    });
  }

  async function handleUpgrade(request, stream, head) {
    stream.on('error', () => stream.destroy());
    try {
      const viewer = await resolveViewer(context, request.headers.authorization);
      const id = await connectionModel.insertConnection(database, viewer.sessionId);
      if (stream.destroyed) deletionQueue.addItem(id);
      else stream.once('close', () => deletionQueue.addItem(id));
      webSocketServer.handleUpgrade(request, stream, head, (socket) =>
        acceptConnection({ id, viewer, socket }),
      );
    } catch (error) {
      refuseUpgrade(stream, error, logger);
    }
  }

  /** Also closes the sockets of sessions whose SESSIONS_ENDED_EVENT this instance missed. */
  async function renewConnections() {
    const connections = registry.listConnections();
    const ids = connections.map(({ id }) => id);
    const renewedIds = new Set(await connectionModel.renewConnections(database, ids));
    connections.filter(({ id }) => !renewedIds.has(id)).forEach(closeEndedConnection);
  }

  async function runHeartbeat() {
    for (const { socket } of registry.listConnections()) {
      if (socketsAwaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      socketsAwaitingPong.add(socket);
    }
    await renewConnections().catch(logFailure);
  }

  httpServer.on('upgrade', handleUpgrade);
  forwardEvents(context, registry);
  eventBus.subscribe(RECONNECTED_EVENT, renewConnections);
  eventBus.subscribe(SESSIONS_ENDED_EVENT, ({ userId, sessionId }) =>
    registry
      .listUserConnections(userId)
      .filter(({ viewer }) => !sessionId || viewer.sessionId === sessionId)
      .forEach(closeEndedConnection),
  );
  const heartbeatTimer = setInterval(runHeartbeat, HEARTBEAT_INTERVAL_MS);

  /** Finishes the frames already received. Clients resend later ones to another instance. */
  async function stopSocketServer() {
    isStopping = true;
    clearInterval(heartbeatTimer);
    webSocketServer.close();
    const closePromise = once(webSocketServer, 'close');
    await dispatcher.waitUntilHandled();
    for (const { socket } of registry.listConnections()) socket.close(GOING_AWAY_CLOSE_CODE);
    await closePromise;
    await deletionQueue.waitUntilProcessed();
  }

  return { stop: stopSocketServer };
}
