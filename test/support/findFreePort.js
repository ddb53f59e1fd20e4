import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * Leaves the port in TIME_WAIT, so that the system gives it to no other test while the caller's
 * server is starting. Listening on it explicitly still works.
 */
export async function findFreePort() {
  const server = createServer((socket) => socket.end()).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(connect(port, '127.0.0.1'), 'close');
  await once(server.close(), 'close');
  return port;
}
