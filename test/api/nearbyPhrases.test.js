import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@majung/common/rules/dates.js';
import { fetchBody } from '../support/fetchBody.js';
import { openReportCase, resolveReportCase } from '../support/moderationFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const ASOK = { lat: 13.7372, lng: 100.5604 };
const CHATUCHAK = { lat: 13.8, lng: 100.55 };
const CHIANG_MAI = { lat: 18.79, lng: 98.98 };
const FREE_TEXT = 'Can I sit here?';

const server = await setUpTestServer();
const users = await server.createUsers(5);
const admin = await server.createUser({ role: 'admin' });

beforeEach(() =>
  server.database.raw('TRUNCATE translations, phrase_totals, phrase_uses, removed_phrases CASCADE'),
);

function translateAs(clients, text, position = ASOK) {
  const body = { sourceLang: 'en', targetLang: 'th', text, ...position };
  return Promise.all(clients.map((client) => client.post('/translate').send(body).expect(200)));
}

function fetchPage(query = ASOK) {
  return fetchBody(server.guest, '/phrases', { targetLang: 'th', ...query });
}

const listTexts = async (query) => (await fetchPage(query)).items.map((item) => item.sourceText);

async function seedTwoAreas() {
  await translateAs([users[0]], 'Hello');
  await translateAs(users, 'Thanks', CHATUCHAK);
}

test('sorts by popularity', async () => {
  await seedTwoAreas();
  assert.deepEqual(await listTexts(), ['Thank you.', 'Hello.']);
});

test('sorts by distance', async () => {
  await seedTwoAreas();
  const { items } = await fetchPage({ ...ASOK, sort: 'distance' });
  assert.deepEqual(
    items.map(({ id, distanceKm }) => `${id} ${distanceKm}`),
    ['hello 0', 'thank-you 7'],
  );
});

test('sorts by popularity without a position', async () => {
  await seedTwoAreas();
  assert.deepEqual(await listTexts({ sort: 'distance' }), ['Thank you.', 'Hello.']);
});

for (const sort of ['popular', 'distance']) {
  test(`pages through ties in ${sort} order`, async () => {
    await translateAs([users[0]], 'Hello. Thanks. Goodbye.', CHATUCHAK);
    const query = { ...ASOK, sort, limit: 2 };
    const { nextCursor } = await fetchPage(query);
    assert.deepEqual(await listTexts({ ...query, cursor: nextCursor }), ['Thank you.']);
  });
}

test('omits a use in another city', async () => {
  await translateAs(users, 'Hello', CHIANG_MAI);
  assert.deepEqual(await listTexts(), []);
});

test('omits a use in another language', async () => {
  await translateAs(users, 'Hello');
  assert.deepEqual(await listTexts({ ...ASOK, targetLang: 'lo' }), []);
});

test("does not count a guest's use", async () => {
  await translateAs([server.guest], 'Hello');
  assert.deepEqual(await listTexts({}), []);
});

test('counts at most ten uses by one account', async () => {
  await translateAs(Array(12).fill(users[0]), 'Hello', {});
  assert.equal((await fetchPage({})).items[0].useCount, 10);
});

test('stores only a rounded position', async () => {
  await translateAs([users[0]], 'Hello');
  for (const table of ['phraseUses', 'phraseAreas']) {
    assert.deepEqual(await server.database(table).select('lat', 'lng'), [
      { lat: 13.74, lng: 100.56 },
    ]);
  }
});

test('lists free text after five accounts used it in one area', async () => {
  await translateAs(users, FREE_TEXT);
  assert.deepEqual(await listTexts(), [FREE_TEXT]);
});

test('hides free text that four accounts used repeatedly', async () => {
  await translateAs([...users.slice(1), ...users.slice(1)], FREE_TEXT);
  assert.deepEqual(await listTexts(), []);
});

test('hides free text whose fifth account was in another area', async () => {
  await translateAs(users.slice(1), FREE_TEXT);
  await translateAs([users[0]], FREE_TEXT, CHATUCHAK);
  assert.deepEqual([...(await listTexts()), ...(await listTexts({}))], []);
});

test('hides free text once it has expired', async () => {
  await translateAs(users, FREE_TEXT);
  server.clock.advanceTime(30 * DAY_MS);
  assert.deepEqual(await listTexts(), []);
});

test('deletes which account used a phrase after 30 days', async () => {
  await translateAs(users, 'Hello');
  server.clock.advanceTime(30 * DAY_MS);
  await server.runJob('delete-expired-translations');
  assert.deepEqual(await server.database('phraseUses'), []);
});

/** Lists FREE_TEXT nearby, and removes it through the report queue. Resolves to the case's id. */
async function removeFreeText() {
  const [{ body: phrase }] = await translateAs(users, FREE_TEXT);
  const { caseId } = await openReportCase(server, { targetType: 'phrase', targetId: phrase.id });
  await resolveReportCase(admin, caseId, 'removed').expect(200);
  return caseId;
}

test('removed free text leaves the list', async () => {
  await removeFreeText();
  assert.deepEqual(await listTexts(), []);
});

test('removed free text stays out of the cache, also with other case and punctuation', async () => {
  await removeFreeText();
  await translateAs(users, FREE_TEXT);
  await translateAs(users, 'can i sit  HERE');
  assert.deepEqual(await server.database('translations'), []);
});

test('undoing a removal lets the text be listed again', async () => {
  await admin.post(`/admin/reports/${await removeFreeText()}/undo`).expect(200);
  await translateAs(users, FREE_TEXT);
  assert.deepEqual(await listTexts(), [FREE_TEXT]);
});

test('a bundled phrase can only be dismissed', async () => {
  const { caseId } = await openReportCase(server, { targetType: 'phrase', targetId: 'hello' });
  await resolveReportCase(admin, caseId, 'removed').expect(/RESOLUTION_NOT_AVAILABLE/);
  assert.deepEqual((await admin.get(`/admin/reports/${caseId}`)).body.availableResolutions, [
    'dismissed',
  ]);
});
