import { Socket } from 'node:net';

export const CONNECT_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const SESSION_SETTINGS = [
  // JIT compilation costs more than it saves on short indexed queries.
  'jit=off',
  // A page repeats too few look-ups to repay the hash table.
  'enable_memoize=off',
  // The default assumes a spinning disk, and prefers sorting all matches to an ordered index scan.
  'random_page_cost=1.1',
  // PostgreSQL releases the locks of an unreachable instance after 25 seconds, not after two hours.
  'tcp_keepalives_idle=10',
  'tcp_keepalives_interval=5',
  'tcp_keepalives_count=3',
];

/** Returns pg's client options. `createSocket` is optional. */
export function buildConnectionOptions(databaseUrl, createSocket) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    stream: createSocket,
  };
}

/**
 * Tracks an instance's database sockets, so that their queries can be failed when the database stops
 * answering. pg's `query_timeout` would also abort a long migration or job, and would return the
 * connection to the pool with its transaction still open.
 */
export function createSocketTracker() {
  const sockets = new Set();
  return {
    createSocket() {
      const socket = new Socket().once('close', () => sockets.delete(socket));
      sockets.add(socket);
      return socket;
    },
    destroySockets() {
      for (const socket of sockets) socket.destroy();
    },
  };
}
