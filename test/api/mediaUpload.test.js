import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_UNFINISHED_UPLOAD_COUNT } from '@majung/backend/services/media/chunkUpload.js';
import { MAX_MEDIA_BYTES } from '@majung/common/rules/media.js';
import times from 'lodash-es/times.js';
import { createPhotoBytes } from '../support/mediaFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { postChunk } from '../support/uploadFixtures.js';

const server = await setUpTestServer();
const photoBytes = await createPhotoBytes();
const unequalChunks = [
  photoBytes.subarray(0, 1),
  photoBytes.subarray(1, 200),
  photoBytes.subarray(200),
];

async function startUpload(uploadId = randomUUID()) {
  const user = await server.createUser();
  async function sendChunk(chunkIndex) {
    return (
      await postChunk(user, unequalChunks[chunkIndex], { uploadId, chunkIndex, chunkCount: 3 })
    ).body;
  }
  return { user, uploadId, sendChunk };
}

async function fetchProcessedStatus(user, media) {
  await server.runQueuedJobs();
  return (await user.get(`/media/${media.id}`)).body.status;
}

const rejectWithFullDisk = () =>
  Promise.reject(Object.assign(new Error('No space left'), { code: 'ENOSPC' }));

test('chunks of any size and in any order make one photo', async () => {
  const { user, sendChunk } = await startUpload();
  await sendChunk(2);
  await sendChunk(0);
  assert.equal(await fetchProcessedStatus(user, await sendChunk(1)), 'ready');
});

test('an unfinished upload reports its progress and has no URL', async () => {
  const { sendChunk } = await startUpload();
  await sendChunk(0);
  const { status, receivedChunkCount, nextChunkIndex, url } = await sendChunk(2);
  assert.deepEqual(
    { status, receivedChunkCount, nextChunkIndex, url },
    { status: 'uploading', receivedChunkCount: 2, nextChunkIndex: 1, url: null },
  );
});

test('the last chunk repeated after processing returns the same ready media', async () => {
  const { sendChunk } = await startUpload();
  const [media] = await Promise.all([0, 1, 2].map(sendChunk));
  await server.runQueuedJobs();
  const { id, status } = await sendChunk(2);
  assert.deepEqual({ id, status }, { id: media.id, status: 'ready' });
});

test('concurrent duplicate chunks make one media record', async () => {
  const { user, sendChunk } = await startUpload();
  const responses = await Promise.all([0, 0, 1, 1, 2, 2].map(sendChunk));
  assert.equal(new Set(responses.map(({ id }) => id)).size, 1);
  assert.equal(await fetchProcessedStatus(user, responses[0]), 'ready');
});

test('two users with the same uploadId get separate media', async () => {
  const firstUpload = await startUpload();
  const secondUpload = await startUpload(firstUpload.uploadId);
  await firstUpload.sendChunk(0);
  assert.equal((await secondUpload.sendChunk(1)).receivedChunkCount, 1);
});

test('a changed chunkCount is a conflict', async () => {
  const { user, uploadId, sendChunk } = await startUpload();
  await sendChunk(0);
  await postChunk(user, photoBytes, { uploadId, chunkIndex: 1, chunkCount: 2 }).expect(409);
});

test('a chunkIndex past the last chunk is refused by name', async () => {
  const { body } = await postChunk(await server.createUser(), photoBytes, { chunkIndex: 1 }).expect(
    400,
  );
  assert.match(body.message, /body\.chunkIndex/);
});

test('a request without a file is refused', async () => {
  const user = await server.createUser();
  await user.post('/media').send({ uploadId: randomUUID() }).expect(400);
});

test('an empty chunk is refused', async () => {
  await postChunk(await server.createUser(), Buffer.alloc(0)).expect(400);
});

test('a truncated multipart body is refused', async () => {
  const user = await server.createUser();
  await user.post('/media').type('multipart/form-data; boundary=a').send('--a\r\nx').expect(400);
});

test('unfinished media cannot be attached', async () => {
  const { user, sendChunk } = await startUpload();
  const { id } = await sendChunk(0);
  const { body } = await user.put('/me/avatar').send({ mediaId: id });
  assert.equal(body.code, 'MEDIA_NOT_READY');
});

test('the chunk that takes a file past the size limit is refused', async () => {
  const { sendChunk } = await startUpload();
  const { id } = await sendChunk(0);
  await server.database('media').where({ id }).update({ receivedByteCount: MAX_MEDIA_BYTES });
  assert.equal((await sendChunk(1)).code, 'MEDIA_TOO_LARGE');
});

test('at the limit of unfinished uploads, a user can continue one but not start one', async () => {
  const { user, sendChunk } = await startUpload();
  await sendChunk(0);
  const createRow = () => ({ uploaderId: user.id, uploadId: randomUUID() });
  await server.database('media').insert(times(MAX_UNFINISHED_UPLOAD_COUNT - 1, createRow));
  assert.equal((await postChunk(user, photoBytes)).body.code, 'UPLOAD_LIMIT_REACHED');
  assert.equal((await sendChunk(1)).receivedChunkCount, 2);
});

test('a chunk refused by a full disk can be sent again', async (t) => {
  const { user, sendChunk } = await startUpload();
  await Promise.all([0, 1].map(sendChunk));
  t.mock.method(server.context.adapters.fileStorage, 'storeFile', rejectWithFullDisk, { times: 1 });
  assert.equal((await sendChunk(2)).code, 'STORAGE_FULL');
  assert.equal(await fetchProcessedStatus(user, await sendChunk(2)), 'ready');
});

test('a disk that fills during processing fails the media with STORAGE_FULL', async (t) => {
  const user = await server.createUser();
  const { body: media } = await postChunk(user, photoBytes);
  t.mock.method(server.context.adapters.fileStorage, 'storeFile', rejectWithFullDisk);
  await server.runQueuedJobs();
  assert.equal((await user.get(`/media/${media.id}`)).body.errorCode, 'STORAGE_FULL');
});
