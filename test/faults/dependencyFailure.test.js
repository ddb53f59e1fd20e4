import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { BANGKOK_CITY_ID } from '../support/countryFixtures.js';
import { buildListingBody } from '../support/listingFixtures.js';
import { createPhotoBytes } from '../support/mediaFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { postChunk } from '../support/uploadFixtures.js';
import { generateEmail } from '../support/userFixtures.js';
import { waitUntil } from '../support/waitUntil.js';
import { FAULT_ENTRY_PATH, startInstance } from './support/instance.js';
import { startPendingHttpServer } from './support/pendingHttpServer.js';

// More than the database pool's size, so that a request holding a connection would block the rest.
const WAITING_REQUEST_COUNT = 12;

const server = await setUpTestServer();

const repeatRequest = (sendRequest) =>
  Promise.all(Array.from({ length: WAITING_REQUEST_COUNT }, (_value, index) => sendRequest(index)));

test('with failing dependencies', { concurrency: true }, async (t) => {
  const modelServer = await startPendingHttpServer(t);
  const weatherFeed = await startPendingHttpServer(t);
  const instance = await startInstance(t, server, {
    entryPath: FAULT_ENTRY_PATH,
    settings: { TRANSLATION_URL: modelServer.url },
  });
  const user = instance.createClient(await server.createUser());
  const admin = instance.createClient(await server.createUser({ role: 'admin' }));

  await Promise.all([
    t.test('a hanging model server gives TRANSLATION_TIMEOUT', async () => {
      const responses = await repeatRequest((index) =>
        user
          .post('/translate')
          .send({ sourceLang: 'en', targetLang: 'th', text: `My kayak has ${index} holes` }),
      );
      assert.deepEqual(
        new Set(responses.map(({ body }) => body.code)),
        new Set(['TRANSLATION_TIMEOUT']),
      );
    }),

    t.test('a hanging feed is shown to admins as timed out', async () => {
      await admin
        .put('/admin/feeds/weather')
        .send({ url: weatherFeed.url, feedFormat: 'openMeteo' })
        .expect(200);
      await repeatRequest(() => user.get(`/weather?cityId=${BANGKOK_CITY_ID}`).expect(200, []));

      const { body: feeds } = await admin.get('/admin/feeds');
      assert.equal(feeds.items.find(({ kind }) => kind === 'weather').lastError.reason, 'timeout');
    }),

    t.test('a mail server that is down gives CODE_DELIVERY_FAILED', async () => {
      const { body } = await user.post('/auth/request-code').send({ email: generateEmail() });
      assert.equal(body.code, 'CODE_DELIVERY_FAILED');
    }),

    t.test('a chunk refused with STORAGE_FULL is accepted once there is space', async () => {
      const markerPath = server.context.adapters.fileStorage.getPath('full');
      const bytes = await createPhotoBytes();
      const upload = { uploadId: randomUUID() };
      await writeFile(markerPath, '');
      assert.equal((await postChunk(user, bytes, upload)).body.code, 'STORAGE_FULL');

      await rm(markerPath);
      const { body: media } = await postChunk(user, bytes, upload).expect(200);
      await waitUntil(async () => (await user.get(`/media/${media.id}`)).body.status === 'ready');
    }),

    t.test('other requests are served meanwhile', async () => {
      const modelResponse = await modelServer.waitForRequest();
      await weatherFeed.waitForRequest();
      await user.post('/listings').send(buildListingBody()).expect(201);
      assert.equal(modelResponse.closed, false);
    }),
  ]);
});
