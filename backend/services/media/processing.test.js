import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { createPhotoBytes } from '../../../test/support/mediaFixtures.js';
import { setUpTestServer } from '../../../test/support/testServer.js';
import { postChunk } from '../../../test/support/uploadFixtures.js';
import { createDatabase } from '../../database/createDatabase.js';
import { processMedia } from './processing.js';

const server = await setUpTestServer();
const { adapters, config, logger } = server.context;

test('keeps the original for another attempt when the result cannot be stored', async () => {
  const user = await server.createUser();
  const { body: media } = await postChunk(user, await createPhotoBytes());
  const database = createDatabase(config.databaseUrl, logger);
  const fileStorage = { ...adapters.fileStorage, storeFile: () => database.destroy() };
  const failingContext = { ...server.context, database, adapters: { fileStorage } };
  await assert.rejects(processMedia(failingContext, media.id), /Unable to acquire a connection/);

  server.clock.advanceTime(MINUTE_MS);
  await processMedia(server.context, media.id);

  assert.equal((await user.get(`/media/${media.id}`)).body.status, 'ready');
});
