import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LEGAL_DOCUMENT_BY_ID } from '@majung/common/content/legal/index.js';
import { setUpTestServer } from '../support/testServer.js';
import { generateEmail, getWrongCode } from '../support/userFixtures.js';

const server = await setUpTestServer({ settings: { SUPPORT_EMAIL: 'help@majung.test' } });

const submitIdentifier = (identifier) =>
  server.guest.post('/account-deletion').type('form').send({ identifier });
const submitCode = (identifier, code) =>
  server.guest.post('/account-deletion/confirmation').type('form').send({ identifier, code });
const isSignedIn = async (user) => (await user.get('/me')).ok;

/** Resolves to the status and text of each page, with `authId` masked. */
async function completeDeletionForm(authId) {
  const responses = [
    await submitIdentifier(authId),
    await submitCode(authId, server.findSignInCode(authId)),
  ];
  return responses.map(({ status, text }) => [status, text.replaceAll(authId, '')]);
}

for (const [id, { sections }] of LEGAL_DOCUMENT_BY_ID) {
  for (const language of ['ko', 'en']) {
    test(`the ${id} page has every point in ${language}`, async () => {
      const { text } = await server.guest
        .get(`/legal/${id}?lang=${language}`)
        .expect('Content-Type', /html/);
      const listItems = [...text.matchAll(/<li>(.+?)<\/li>/g)].map(([, item]) =>
        item.replaceAll('&gt;', '>'),
      );
      assert.deepEqual(
        listItems,
        sections.flatMap(({ points }) => points.map((point) => point[language])),
      );
    });
  }
}

test("an unknown lang falls back to the browser's language", async () => {
  const { text } = await server.guest.get('/legal/terms?lang=xx').set('Accept-Language', 'ko-KR');
  assert.match(text, /<html lang="ko">/);
});

test('a page names the support address', async () => {
  assert.match((await server.guest.get('/legal/privacy')).text, /mailto:help@majung\.test/);
});

test('an unknown document is not found', async () => {
  assert.equal((await server.guest.get('/legal/constructor')).status, 404);
});

test('the right code deletes the account', async () => {
  const user = await server.createUser();
  await completeDeletionForm(user.authId);
  assert.equal(await isSignedIn(user), false);
});

test('a phone number is accepted with separators', async () => {
  const user = await server.createUser({ authId: '+821023456789' });
  await submitIdentifier(' +82 10-2345-6789 ').expect(200);
  await submitCode(user.authId, server.findSignInCode(user.authId));
  assert.equal(await isSignedIn(user), false);
});

test('a phone number without a country code is kept, with the reason', async () => {
  const { text } = await submitIdentifier('010-2345-6789').expect(400);
  assert.match(text, /value="010-2345-6789".*Start with the country code/s);
});

test('a wrong code leaves the account', async () => {
  const user = await server.createUser();
  await submitIdentifier(user.authId);
  const wrongCode = getWrongCode(server.findSignInCode(user.authId));
  await submitCode(user.authId, wrongCode).expect(400, /That code isn’t right/);
  assert.equal(await isSignedIn(user), true);
});

test('the pages are the same with and without an account', async () => {
  const { authId } = await server.createUser();
  assert.deepEqual(await completeDeletionForm(authId), await completeDeletionForm(generateEmail()));
});

test('typed markup stays text', async () => {
  for (const submitForm of [submitIdentifier, submitCode]) {
    const { text } = await submitForm('"><b>Minji</b>').expect(400);
    assert.match(text, /value="&quot;&gt;&lt;b&gt;Minji/);
    assert.doesNotMatch(text, /<b>/);
  }
});

test('a request without a body gets the form with an error', async () => {
  assert.match(
    (await server.guest.post('/account-deletion').expect(400)).text,
    /Please fill this in/,
  );
});
