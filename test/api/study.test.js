import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fetchBody } from '../support/fetchBody.js';
import { sendReport } from '../support/moderationFixtures.js';
import { createQuizResultBody } from '../support/quizResults.js';
import { setUpTestServer } from '../support/testServer.js';

const CARD = {
  id: 'hello',
  stability: 2.3,
  difficulty: 5,
  reviewedAt: '2027-01-05T03:00:00.000Z',
  dueAt: '2027-01-07T03:00:00.000Z',
};

const server = await setUpTestServer();

const fetchRecord = (user) => fetchBody(user, '/me/study');
const savePhrase = (user, id, fields) =>
  user.put(`/me/saved-phrases/th/${id}`).send({ sourceLang: 'ko', ...fields });
const sendResult = (user, fields) => user.post('/quiz-results').send(createQuizResultBody(fields));

test('a repeated save keeps one phrase', async () => {
  const user = await server.createUser();
  await Promise.all([savePhrase(user, 'hello'), savePhrase(user, 'hello')]);
  assert.deepEqual((await fetchRecord(user)).savedPhrases, [
    { id: 'hello', targetLang: 'th', sourceLang: 'ko', translation: null },
  ]);
});

test("an account does not see another's record", async () => {
  const user = await server.createUser();
  await savePhrase(user, 'hello').expect(204);
  await sendResult(user, { reviewCards: [CARD] }).expect(201);
  assert.deepEqual(Object.values(await fetchRecord(await server.createUser())).flat(), []);
});

test("a model's translation is saved without a cache entry", async () => {
  const user = await server.createUser();
  const translation = {
    sourceText: '더워요',
    translatedText: 'ร้อน',
    phonetic: 'rɔ́ɔn',
    phoneticHangul: '런',
    examples: [],
  };
  await savePhrase(user, randomUUID(), { translation }).expect(204);
  assert.deepEqual((await fetchRecord(user)).savedPhrases[0].translation, translation);
});

test('an unknown phrase cannot be saved', async () => {
  await savePhrase(await server.createUser(), 'unknown').expect(404);
});

test('parallel saves cannot exceed 500 phrases', async () => {
  const user = await server.createUser();
  await server.database.raw(
    `INSERT INTO saved_phrases SELECT ?, 'th', n, 'ko', NULL, now() FROM generate_series(1, 499) n`,
    [user.id],
  );
  const responses = await Promise.all([savePhrase(user, 'yes'), savePhrase(user, 'no')]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 409]);
});

test('removing a phrase also removes its review card', async () => {
  const user = await server.createUser();
  await savePhrase(user, 'hello').expect(204);
  await sendResult(user, { reviewCards: [CARD] }).expect(201);
  await user.delete('/me/saved-phrases/th/hello');
  const { savedPhrases, reviewCards } = await fetchRecord(user);
  assert.deepEqual([...savedPhrases, ...reviewCards], []);
});

test('a repeated result is stored once', async () => {
  const user = await server.createUser();
  const clientId = randomUUID();
  await Promise.all([sendResult(user, { clientId }), sendResult(user, { clientId })]);
  assert.equal((await fetchRecord(user)).quizResults.length, 1);
});

test("practice dates are the phone's dates", async () => {
  const user = await server.createUser();
  await sendResult(user, { at: '2027-01-05T18:00:00Z', localDate: '2027-01-06' });
  assert.deepEqual((await fetchRecord(user)).practiceDates, ['2027-01-06']);
});

test('an older review that arrives later does not replace a card', async () => {
  const user = await server.createUser();
  await sendResult(user, { reviewCards: [CARD] });
  await sendResult(user, { reviewCards: [{ ...CARD, reviewedAt: '2027-01-01T00:00:00Z' }] }).expect(
    201,
  );
  assert.deepEqual((await fetchRecord(user)).reviewCards, [{ ...CARD, targetLang: 'th' }]);
});

test('a card for an unknown phrase is skipped', async () => {
  const user = await server.createUser();
  await sendResult(user, { reviewCards: [{ ...CARD, id: randomUUID() }] }).expect(201);
  assert.deepEqual((await fetchRecord(user)).reviewCards, []);
});

for (const [description, fields] of Object.entries({
  'a score above the total': { score: 11 },
  'a repeated card': { reviewCards: [CARD, CARD] },
  'an impossible date': { localDate: '2027-02-30' },
  'the year zero': { at: '0000-01-01T00:00:00Z' },
})) {
  test(`refuses a result with ${description}`, async () => {
    await sendResult(await server.createUser(), fields).expect(400);
  });
}

test('a wrong phrase can be reported', async () => {
  const user = await server.createUser();
  await sendReport(user, {
    targetType: 'phrase',
    targetId: 'where-is.station',
    reason: 'other',
  }).expect(201);
});
