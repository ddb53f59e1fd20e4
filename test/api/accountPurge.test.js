import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PURGE_JOB } from '@majung/backend/services/accountDeletionService.js';
import { glob } from 'tinyglobby';
import { createChat } from '../support/chatFixtures.js';
import { createListing, createMeetup } from '../support/listingFixtures.js';
import {
  createFlaggedWord,
  openReportCase,
  resolveReportCase,
  sendReport,
} from '../support/moderationFixtures.js';
import { createComment, publishPost } from '../support/postFixtures.js';
import { createQuizResultBody } from '../support/quizResults.js';
import * as stores from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { listStoredFiles, postChunk, uploadPhoto } from '../support/uploadFixtures.js';
import { requestDeletion, requestFreshCode } from '../support/userFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

const PERSON = {
  email: 'haneul.seomun@majung.test',
  name: 'Haneul Seomun',
  phone: '+66812345678',
  address: '77 Frangipani Lane',
};
// The user types every personal detail into every text field.
const PERSONAL_TEXT = Object.values(PERSON).join(' ');
const SEARCH_PATTERN = 'haneul|seomun|812345678|frangipani';

const translator = { translateText: async () => ({ translatedText: 'Xin chào' }) };
const server = await setUpTestServer({ runsJobs: true, adapters: { translator } });

/** Returns the tables, of every schema, with a row that matches `pattern` outside message text. */
async function findTablesMatching(pattern) {
  const { rows: tables } = await server.database.raw(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const retainedColumn = name === 'public.messages' ? 'text' : '';
    const { rows } = await server.database.raw(
      `SELECT 1 FROM ${name} AS record WHERE CAST(to_jsonb(record) - :retainedColumn AS text) ~* :pattern`,
      { retainedColumn, pattern },
    );
    if (rows.length > 0) matchingNames.push(name);
  }
  return matchingNames;
}

const listMediaFiles = () => glob('**', { cwd: server.context.config.mediaDirectory });
const uploadPhotoId = async (user) => (await uploadPhoto(server, user)).id;
const waitForPurge = ({ id }) =>
  waitUntil(async () => !(await server.database('users').where({ id }).first()));

async function useAccount({ user, admin }) {
  await user
    .put('/me/avatar')
    .send({ mediaId: await uploadPhotoId(user) })
    .expect(200);
  await postChunk(user, Buffer.from('unfinished'), { chunkCount: 2 });
  await requestFreshCode(server, user);
  await user.post('/feedback').send({ text: PERSONAL_TEXT }).expect(201);
  await user.put(`/blocks/${admin.id}`).expect(204);
}

async function useExplore({ user, partner }) {
  const post = await publishPost(server, user, {
    caption: PERSONAL_TEXT,
    mediaIds: [await uploadPhotoId(user)],
  });
  await sendReport(partner, { targetId: post.id }).expect(201);
  await user.delete(`/posts/${post.id}`).expect(204);
  await publishPost(server, user, {
    placeName: PERSON.address,
    mediaIds: [await uploadPhotoId(user)],
  });

  const partnerPost = await publishPost(server, partner);
  await user.put(`/posts/${partnerPost.id}/like`).expect(204);
  await user.put(`/posts/${partnerPost.id}/save`).expect(204);
  await createComment(user, partnerPost, PERSONAL_TEXT);
  await sendReport(user, { targetId: partnerPost.id, note: PERSONAL_TEXT }).expect(201);
}

async function useLanguage({ user, partner }) {
  const request = { sourceLang: 'en', targetLang: 'vi', text: PERSONAL_TEXT, ...stores.SUKHUMVIT };
  const { body: translation } = await user.post('/translate').send(request).expect(200);
  await user
    .put(`/me/saved-phrases/vi/${translation.id}`)
    .send({ sourceLang: 'en', translation })
    .expect(204);
  await user.post('/quiz-results').send(createQuizResultBody()).expect(201);
  await sendReport(partner, { targetType: 'phrase', targetId: translation.id }).expect(201);
}

async function useCommunity({ user, partner }) {
  const listing = await createListing(user, {
    body: PERSONAL_TEXT,
    photos: [await uploadPhotoId(user)],
  });
  await partner.post('/threads').send({ listingId: listing.id }).expect(201);
  const hostedMeetup = await createMeetup(user, { title: PERSON.name, venue: PERSON.address });
  await partner.put(`/listings/${hostedMeetup.id}/attendance`).expect(200);
  const joinedMeetup = await createMeetup(partner);
  await user.put(`/listings/${joinedMeetup.id}/attendance`).expect(200);
  await user.put(`/listings/${joinedMeetup.id}/favorite`).expect(204);
}

async function useChat({ user, admin }) {
  const message = await user.sendText(PERSONAL_TEXT, { mediaId: await uploadPhotoId(user) });
  const wordListCase = await server.database('reportCases').where({ targetId: message.id }).first();
  await resolveReportCase(admin, wordListCase.id, 'removed').expect(200);
  await openReportCase(server, { targetType: 'user', targetId: user.id });
}

async function useStores({ user, partner }) {
  const store = await stores.createStore(server, { owner: partner });
  const delivery = {
    mode: 'delivery',
    address: PERSON.address,
    phone: PERSON.phone,
    note: PERSONAL_TEXT,
  };
  await stores.advanceOrder(
    partner,
    await stores.createOrder(user, store, delivery),
    'accepted',
    'ready',
    'delivered',
  );
  await stores.createOrder(user, store, delivery);
  await stores.createReservation(server, user, store, { note: PERSONAL_TEXT });
}

async function useBusinessConsole({ user, partner }) {
  const store = await stores.createStore(server, {
    owner: user,
    address: PERSON.address,
    phone: PERSON.phone,
  });
  await stores.createPromotion(server, store, { text: PERSON.name });
  await stores.createReservation(server, partner, store);
  const order = await stores.createOrder(partner, store);
  await user
    .patch(`/orders/${order.id}`)
    .send({ status: 'rejected', statusNote: PERSONAL_TEXT })
    .expect(200);
}

const FEATURE_STEPS = [
  useAccount,
  useExplore,
  useLanguage,
  useCommunity,
  useChat,
  useStores,
  useBusinessConsole,
];

test('after a purge, no table or file holds anything of a user who used every feature', async () => {
  const { sender: partner, recipient: user } = await createChat(server, {
    authId: PERSON.email,
    displayName: PERSON.name,
  });
  const admin = await server.createUser({ role: 'admin' });
  await createFlaggedWord(admin, 'lane');
  for (const runStep of FEATURE_STEPS) await runStep({ user, partner, admin });
  assert.ok((await findTablesMatching(SEARCH_PATTERN)).length > 10);
  assert.ok((await listMediaFiles()).length > 10);

  await requestDeletion(user);
  await waitForPurge(user);

  assert.deepEqual(await findTablesMatching(SEARCH_PATTERN), []);
  assert.deepEqual(await listMediaFiles(), []);
  assert.ok(
    (await findTablesMatching(user.id)).includes('pgboss.job'),
    'The search must cover the pgboss schema',
  );
});

test('a purge that has used up its attempts is queued again until it is done', async (t) => {
  const { adapters, jobQueue, logger } = server.context;
  const user = await server.createUser();
  const photo = await uploadPhoto(server, user);
  await jobQueue.boss.updateQueue(PURGE_JOB, { retryLimit: 1, retryDelay: 0, retryBackoff: false });
  t.mock.method(logger, 'error', () => {});
  t.mock.method(adapters.fileStorage, 'deleteDirectory', () => Promise.reject(new Error('EIO')));
  await requestDeletion(user);
  await waitUntil(() =>
    server
      .database('pgboss.job')
      .where({ name: PURGE_JOB, state: 'failed', retryCount: 1 })
      .first(),
  );

  t.mock.restoreAll();
  await server.runJob('requeue-account-purges');
  await waitForPurge(user);
  assert.deepEqual(await listStoredFiles(server, photo), []);
});
