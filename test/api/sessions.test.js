import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@majung/common/rules/dates.js';
import { createHttpClient, setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

test('a guest cannot read an account', async () => {
  assert.equal((await server.guest.get('/me')).status, 401);
});

test('an invalid token is refused on a guest route', async () => {
  const { status } = await createHttpClient(server.url, 'not-a-token').get('/capabilities');
  assert.equal(status, 401);
});

test('signing out ends the token', async () => {
  const user = await server.createUser();
  await user.post('/auth/sign-out').expect(204);
  assert.equal((await user.get('/me')).status, 401);
});

test("signing out leaves the account's other sessions", async () => {
  const phoneSession = await server.createUser();
  const tabletSession = await server.createUser({ authId: phoneSession.authId });
  await phoneSession.post('/auth/sign-out');
  assert.equal((await tabletSession.get('/me')).status, 200);
});

test('an unused token expires after 60 days', async () => {
  const user = await server.createUser();
  server.clock.advanceTime(61 * DAY_MS);
  assert.equal((await user.get('/me')).status, 401);
});

test('a renewed token outlives the original', async () => {
  const user = await server.createUser();
  server.clock.advanceTime(59 * DAY_MS);
  const { body } = await user.post('/auth/renew').expect(200);
  server.clock.advanceTime(59 * DAY_MS);
  await server.runJob('delete-expired-sign-in-records');
  assert.equal((await createHttpClient(server.url, body.token).get('/me')).status, 200);
});

test('the cleanup job deletes expired sessions', async () => {
  const user = await server.createUser();
  server.clock.advanceTime(61 * DAY_MS);
  await server.runJob('delete-expired-sign-in-records');
  assert.deepEqual(await server.database('sessions').where({ userId: user.id }), []);
});
