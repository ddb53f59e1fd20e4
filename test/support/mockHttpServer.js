import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handleRequest` on loopback until the test `t` ends. Returns the server's URL. */
export async function startMockHttpServer(t, handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}
