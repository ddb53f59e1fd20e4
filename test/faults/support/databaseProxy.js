import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards TCP connections to `databaseUrl` until the test `t` ends. `url` connects through it. */
export async function startDatabaseProxy(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || DEFAULT_POSTGRES_PORT };
  const upstreamByClient = new Map();

  function forwardConnection(client) {
    const upstream = connect({ ...target, noDelay: true }).on('error', () => client.destroy());
    upstreamByClient.set(client, upstream);
    client.pipe(upstream).pipe(client);
  }

  const resetConnection = (client) => client.resetAndDestroy();

  function silenceConnection(client) {
    client.unpipe();
    upstreamByClient.get(client)?.unpipe().destroy();
  }

  let handleConnection = forwardConnection;
  const proxy = createServer({ noDelay: true }, (client) => {
    upstreamByClient.set(client, null);
    client.on('error', () => client.destroy());
    client.on('close', () => {
      upstreamByClient.get(client)?.destroy();
      upstreamByClient.delete(client);
    });
    handleConnection(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  function startOutage(breakConnection) {
    handleConnection = breakConnection;
    for (const client of upstreamByClient.keys()) breakConnection(client);
  }
  t.after(() => {
    startOutage(resetConnection);
    proxy.close();
  });

  return {
    url: url.href,
    resetConnections: () => startOutage(resetConnection),
    /** Connections stay open and never answer again, as after a failover. */
    silenceConnections: () => startOutage(silenceConnection),
    endOutage() {
      handleConnection = forwardConnection;
    },
  };
}
