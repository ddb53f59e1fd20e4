import { once } from 'node:events';
import { createApp } from './app.js';
import { closeContext, createContext } from './createContext.js';
import { checkConnection } from './database/checkConnection.js';
import { prepareDatabase } from './database/prepareDatabase.js';
import { startSocketServer } from './sockets/socketServer.js';
import { createHttpServer } from './utils/createHttpServer.js';
import { StartupError } from './utils/StartupError.js';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_MS = 100;
// Longer than a reverse proxy's idle timeout, so that the proxy closes a connection first.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

async function listenOnPort(httpServer, { host, port }) {
  try {
    await once(httpServer.listen(port, host), 'listening');
  } catch (error) {
    throw new StartupError(`Cannot listen on ${host}:${port} (${error.code}). Set HOST or PORT.`);
  }
}

/** Stops accepting connections and waits for the requests in progress. */
async function drainHttpServer(httpServer) {
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_MS);
  const deadlineTimer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/**
 * Starts one instance. Production, dev and tests differ only in the arguments: `leadingMiddleware`
 * runs before the app's own, and without `runsJobs` queued jobs wait for the caller.
 */
export async function startServer({
  config,
  adapters,
  logger,
  leadingMiddleware,
  runsJobs = true,
}) {
  const context = await createContext({ config, adapters, logger });
  await checkConnection(context.database, config.databaseUrl);
  await prepareDatabase(context);
  await context.eventBus.start();
  if (runsJobs) await context.jobQueue.startWorkers(context);

  const httpServer = createHttpServer(await createApp(context, leadingMiddleware));
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  await listenOnPort(httpServer, config);
  const socketServer = startSocketServer(httpServer, context);
  logger.info({ host: config.host, port: config.port }, 'Server is listening');

  async function stopServer() {
    await Promise.all([socketServer.stop(), drainHttpServer(httpServer)]);
    await closeContext(context);
  }
  return { context, httpServer, stop: stopServer };
}
