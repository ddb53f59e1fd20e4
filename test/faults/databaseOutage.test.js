import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChat } from '../support/chatFixtures.js';
import { buildListingBody } from '../support/listingFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { startInstance } from './support/instance.js';
import { startPendingHttpServer } from './support/pendingHttpServer.js';

const RESPONSE_TIMEOUT_MS = 30_000;

const server = await setUpTestServer();

async function startProxiedInstance(t) {
  const proxy = await startDatabaseProxy(t, server.context.config.databaseUrl);
  const instance = await startInstance(t, server, { settings: { DATABASE_URL: proxy.url } });
  return { proxy, instance };
}

const OUTAGES = {
  'resets its connections': (proxy) => proxy.resetConnections(),
  'stops answering': (proxy) => proxy.silenceConnections(),
};

for (const [description, startOutage] of Object.entries(OUTAGES)) {
  test(`when the database ${description}`, async (t) => {
    const { proxy, instance } = await startProxiedInstance(t);
    const { threadId, sender, recipient } = await createChat(server);
    const client = instance.createClient(recipient);
    const socketClient = await connectSocket(instance, recipient);

    await t.test('requests and frames are refused as unavailable', async () => {
      startOutage(proxy);
      const requests = [
        instance.createClient().get('/health'),
        client.get('/threads'),
        client.post('/listings').send(buildListingBody()),
      ];
      const [errorFrame] = await Promise.all([
        socketClient.submitMessage({ threadId, text: 'During the outage' }),
        ...requests.map((request) => request.timeout(RESPONSE_TIMEOUT_MS).expect(503)),
      ]);
      assert.equal(errorFrame.code, 'SERVICE_UNAVAILABLE');
    });
    proxy.endOutage();

    await t.test('an open socket receives events again afterwards', async () => {
      await waitUntil(() => socketClient.listFrames('sync.required').length > 0);
      await sender.sendText('After the outage');
      assert.equal((await socketClient.waitForFrame('message.new')).text, 'After the outage');
    });

    await t.test('a transaction commits again afterwards', async () => {
      await waitUntil(async () => (await client.get('/health')).ok);
      const { body: listing } = await client.post('/listings').send(buildListingBody()).expect(201);
      await server.guest.get(`/listings/${listing.id}`).expect(200);
    });
  });
}

test('an instance keeps running jobs after one has ended during an outage', async (t) => {
  const { proxy, instance } = await startProxiedInstance(t);
  const admin = instance.createClient(await server.createUser({ role: 'admin' }));
  async function startImport() {
    const feed = await startPendingHttpServer(t);
    await admin
      .put('/admin/feeds/rates')
      .send({ url: feed.url, feedFormat: 'frankfurter' })
      .expect(200);
    return feed.waitForRequest();
  }

  const feedResponse = await startImport();
  proxy.resetConnections();
  feedResponse.end('[]');
  await waitUntil(() =>
    instance.logLines.some((line) => line.includes('Job result was not stored')),
  );
  proxy.endOutage();

  await waitUntil(async () => (await admin.get('/health')).ok);
  assert.ok(await startImport());
});
