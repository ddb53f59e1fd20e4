import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { request as createRequest } from 'node:http';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@majung/common/rules/dates.js';
import { glob } from 'tinyglobby';
import { createPhotoBytes, createVideoBytes } from '../support/mediaFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { postChunk } from '../support/uploadFixtures.js';
import { waitUntil } from '../support/waitUntil.js';
import { startInstance } from './support/instance.js';

const server = await setUpTestServer();
const { adapters, config } = server.context;
const user = await server.createUser();

const listTemporaryFiles = () =>
  glob('temporary/*/*', { cwd: config.mediaDirectory, absolute: true });
const fetchMedia = async ({ id }) => (await user.get(`/media/${id}`)).body;

/** Resolves to an open `request`, once the server has begun to write its chunk to `chunkPath`. */
async function startPartialChunk(serverUrl) {
  // A killed instance leaves its temporary files.
  const earlierPaths = await listTemporaryFiles();
  const request = createRequest(`${serverUrl}/media`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${user.token}`,
      'Content-Type': 'multipart/form-data; boundary=a',
    },
  });
  request.on('response', ({ statusCode }) => assert.fail(`Unexpected response ${statusCode}`));
  request.write('--a\r\nContent-Disposition: form-data; name="chunk"; filename="a"\r\n\r\n');
  request.write(Buffer.alloc(100));
  const chunkPath = await waitUntil(async () =>
    (await listTemporaryFiles()).find((path) => !earlierPaths.includes(path)),
  );
  return { request, chunkPath };
}

test('a connection lost in the middle of a chunk leaves no file', async () => {
  const { request, chunkPath } = await startPartialChunk(server.url);
  await once(request.destroy(), 'error');
  assert.ok(await waitUntil(() => !existsSync(chunkPath)));
});

test('an upload continues after its instance is killed in the middle of a chunk', async (t) => {
  const bytes = await createPhotoBytes();
  const upload = { uploadId: randomUUID(), chunkCount: 2 };
  const { body: media } = await postChunk(user, bytes.subarray(0, 100), upload);

  const instance = await startInstance(t, server);
  const { request } = await startPartialChunk(instance.url);
  await Promise.all([once(request, 'error'), instance.stop('SIGKILL')]);

  await postChunk(user, bytes.subarray(100), { ...upload, chunkIndex: 1 });
  await server.runQueuedJobs();
  assert.equal((await fetchMedia(media)).status, 'ready');
});

test('a video is finished after its instance is killed in the middle of transcoding', async (t) => {
  const { body: media } = await postChunk(
    user,
    await createVideoBytes({ seconds: 60, outputArguments: ['-r', '60'] }),
  );
  const instance = await startInstance(t, server);
  await waitUntil(() => server.database('media').where({ id: media.id, attemptCount: 1 }).first());
  await instance.stop('SIGKILL');

  server.clock.advanceTime(MINUTE_MS);
  await server.runJob('resume-media-processing');
  await server.runQueuedJobs();
  assert.equal((await fetchMedia(media)).status, 'ready');
});

test('cleanup removes a temporary directory only once it is old', async () => {
  await adapters.fileStorage.withTemporaryDirectory(async (directory) => {
    await server.runJob('delete-unused-media');
    assert.equal(existsSync(directory), true);
    server.clock.advanceTime(2 * HOUR_MS);
    await server.runJob('delete-unused-media');
    assert.equal(existsSync(directory), false);
  });
});

test('a video fails cleanly after three interrupted attempts', async (t) => {
  t.mock.method(adapters.transcoder, 'transcodeVideo', () => Promise.reject(new Error('Killed')));
  const { body: media } = await postChunk(user, await createVideoBytes());
  for (let attempt = 1; attempt <= 3; attempt += 1) {
    await assert.rejects(server.runJob('process-video', { mediaId: media.id }), /Killed/);
    server.clock.advanceTime(MINUTE_MS);
  }
  await server.runJob('process-video', { mediaId: media.id });
  assert.equal((await fetchMedia(media)).errorCode, 'MEDIA_PROCESSING_FAILED');
});
