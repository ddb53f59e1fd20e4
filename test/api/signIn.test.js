import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeKeyedHash } from '@majung/backend/utils/computeKeyedHash.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { setUpTestServer } from '../support/testServer.js';
import { generateEmail, getWrongCode } from '../support/userFixtures.js';

const server = await setUpTestServer();

const postCodeRequest = (body) => server.guest.post('/auth/request-code').send(body);
const postVerification = (body) => server.guest.post('/auth/verify').send(body);

async function requestEmailCode(email = generateEmail()) {
  await postCodeRequest({ email }).expect(204);
  return { email, code: server.findSignInCode(email) };
}

async function signIn(identifier, authId) {
  await postCodeRequest(identifier).expect(204);
  const code = server.findSignInCode(authId);
  return (await postVerification({ ...identifier, code }).expect(200)).body;
}

test('a correct code returns a token that reads the new account', async () => {
  const { email, code } = await requestEmailCode();
  const { body } = await postVerification({ email, code }).expect(200);

  const account = await server.guest.get('/me').set('Authorization', `Bearer ${body.token}`);
  assert.equal(account.body.authId, email);
});

test('a code with leading zeros is accepted', async () => {
  const { email } = await requestEmailCode();
  const { config } = server.context;
  await server
    .database('signInCodes')
    .where({ authIdHash: computeKeyedHash(config, email) })
    .update({ codeHash: computeKeyedHash(config, `${email} 004217`) });

  const { status } = await postVerification({ email, code: '004217' });
  assert.equal(status, 200);
});

test('neither the code nor the address is stored in clear text', async () => {
  const { email, code } = await requestEmailCode();
  const storedText = JSON.stringify(await server.database('signInCodes'));
  assert.ok(!storedText.includes(code) && !storedText.includes(email));
});

test('only one of several parallel requests can use a code', async () => {
  const credentials = await requestEmailCode();
  const responses = await Promise.all(
    Array.from({ length: 5 }, () => postVerification(credentials)),
  );
  assert.equal(responses.filter(({ status }) => status === 200).length, 1);
});

test('a code works after nine minutes', async () => {
  const credentials = await requestEmailCode();
  server.clock.advanceTime(9 * MINUTE_MS);
  assert.equal((await postVerification(credentials)).status, 200);
});

test('a code expires after ten minutes', async () => {
  const credentials = await requestEmailCode();
  server.clock.advanceTime(10 * MINUTE_MS);
  assert.equal((await postVerification(credentials)).body.code, 'CODE_EXPIRED');
});

test('the fifth attempt can still succeed', async () => {
  const { email, code } = await requestEmailCode();
  const wrongAttempt = { email, code: getWrongCode(code) };
  await Promise.all(Array.from({ length: 4 }, () => postVerification(wrongAttempt)));
  assert.equal((await postVerification({ email, code })).status, 200);
});

test('five parallel wrong attempts invalidate the correct code', async () => {
  const { email, code } = await requestEmailCode();
  const wrongAttempt = { email, code: getWrongCode(code) };
  await Promise.all(Array.from({ length: 5 }, () => postVerification(wrongAttempt)));
  assert.equal((await postVerification({ email, code })).body.code, 'CODE_ATTEMPTS_EXHAUSTED');
});

test('a wrong code reports the remaining attempts', async () => {
  const { email, code } = await requestEmailCode();
  const { body } = await postVerification({ email, code: getWrongCode(code) });
  assert.deepEqual([body.code, body.details], ['CODE_INCORRECT', { count: 4 }]);
});

test('spellings of one e-mail address share an account', async () => {
  const first = await signIn({ email: 'minji@majung.test' }, 'minji@majung.test');
  const second = await signIn({ email: '  MinJi@Majung.TEST ' }, 'minji@majung.test');
  assert.equal(second.user.id, first.user.id);
});

test('spellings of one phone number share an account', async () => {
  const first = await signIn({ phone: '+82 010-2345-6789' }, '+821023456789');
  const second = await signIn({ phone: '010 2345 6789', phoneCountry: 'KR' }, '+821023456789');
  assert.equal(second.user.id, first.user.id);
});

test('a phone number without a country is refused with that reason', async () => {
  const { body } = await postCodeRequest({ phone: '010-2345-6789' }).expect(400);
  assert.deepEqual(body.details.issues, [{ field: 'phone', reason: 'phoneNeedsCountryCode' }]);
});

test('the sixth code for one address in a quarter of an hour is refused', async () => {
  const email = generateEmail();
  for (let count = 0; count < 5; count += 1) await requestEmailCode(email);
  assert.equal((await postCodeRequest({ email })).body.code, 'RATE_LIMITED');
});

test('fifty guests behind one IP address each get a code', async () => {
  const requests = Array.from({ length: 50 }, () => postCodeRequest({ email: generateEmail() }));
  const statuses = (await Promise.all(requests)).map(({ status }) => status);
  assert.deepEqual([...new Set(statuses)], [204]);
});

test('no SMS is sent beyond the daily cap', async (t) => {
  await postCodeRequest({ phone: '+66812345678' }).expect(204);
  const selectSmsCounter = () => server.database('rateLimits').whereLike('key', 'sms:%');
  await selectSmsCounter().update({ points: 1000 });
  t.after(() => selectSmsCounter().delete());

  const { body } = await postCodeRequest({ phone: '+66812345679' });
  assert.equal(body.code, 'SMS_DAILY_LIMIT_REACHED');
});

test('the code is written in the requested language', async () => {
  await postCodeRequest({ email: generateEmail(), language: 'ko' });
  assert.match(server.sentMessages.at(-1).subject, /인증번호/);
});

test('a suspended account cannot sign in', async () => {
  const { authId } = await server.createUser({ suspendedAt: new Date() });
  const { body } = await postVerification(await requestEmailCode(authId));
  assert.equal(body.code, 'ACCOUNT_SUSPENDED');
});
