import assert from 'node:assert/strict';
import { test } from 'node:test';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { startInstance } from './support/instance.js';
import { startPendingHttpServer } from './support/pendingHttpServer.js';

const server = await setUpTestServer();

test('after SIGTERM', async (t) => {
  const modelServer = await startPendingHttpServer(t);
  const rateFeed = await startPendingHttpServer(t);
  const instance = await startInstance(t, server, {
    settings: { TRANSLATION_URL: modelServer.url },
  });
  const admin = await server.createUser({ role: 'admin' });
  const client = instance.createClient(admin);
  const socketClient = await connectSocket(instance, admin);
  await client.put('/admin/feeds/rates').send({ url: rateFeed.url, feedFormat: 'frankfurter' });
  const feedResponse = await rateFeed.waitForRequest();
  const translationPromise = Promise.resolve(
    client.post('/translate').send({ sourceLang: 'en', targetLang: 'th', text: 'My kayak leaks' }),
  );
  const modelResponse = await modelServer.waitForRequest();

  const exitPromise = instance.stop('SIGTERM');

  await t.test('sockets are closed as going away', async () => {
    assert.equal(await socketClient.waitForClose(), 1001);
  });

  await t.test('new connections are refused', async () => {
    await assert.rejects(client.get('/health'), /ECONNREFUSED/);
  });

  await t.test('a request in progress is answered', async () => {
    modelResponse.writeHead(500).end();
    assert.equal((await translationPromise).body.code, 'TRANSLATION_FAILED');
  });

  await t.test('the process exits with 0 once its job has finished', async () => {
    feedResponse.end('[]');
    await exitPromise;
    const jobs = await server
      .database('pgboss.job')
      .where({ name: 'import-rates' })
      .whereNotNull('startedOn');
    assert.deepEqual(new Set(jobs.map(({ state }) => state)), new Set(['completed']));
    assert.equal(instance.child.exitCode, 0);
  });
});
