import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

function runGrantAdmin(email) {
  return promisify(execFile)(process.execPath, ['backend/scripts/grantAdmin.js', email], {
    env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl },
  });
}

test('a profile update stores typed values in clean form', async () => {
  const user = await server.createUser();
  await user.patch('/me').send({ displayName: '  김  민지 ', currentCountry: 'la' }).expect(200);
  const { body } = await user.get('/me');
  assert.deepEqual([body.displayName, body.currentCountry], ['김 민지', 'LA']);
});

test('a profile update cannot change the role', async () => {
  const user = await server.createUser();
  const { body } = await user.patch('/me').send({ role: 'admin' }).expect(200);
  assert.equal(body.role, 'user');
});

test('accepting the terms records the time', async () => {
  const user = await server.createUser({ termsAcceptedAt: null });
  const { body } = await user.patch('/me').send({ acceptsTerms: true });
  assert.ok(Date.parse(body.termsAcceptedAt) > 0);
});

test('a validation error names the parameter and its value', async () => {
  const user = await server.createUser();
  const { body } = await user.patch('/me').send({ homeCountry: 'ZZ' }).expect(400);
  assert.match(body.message, /body\.homeCountry.*"ZZ"/);
});

test('malformed JSON is a validation error', async () => {
  const user = await server.createUser();
  const { body } = await user.patch('/me').type('json').send('{"displayName":');
  assert.equal(body.code, 'VALIDATION_FAILED');
});

test('an oversized body is refused', async () => {
  const user = await server.createUser();
  const { status } = await user.patch('/me').send({ displayName: 'a'.repeat(300_000) });
  assert.equal(status, 413);
});

test('admin:grant gives an existing account the admin role', async () => {
  const user = await server.createUser();
  await runGrantAdmin(user.authId.toUpperCase());
  assert.equal((await user.get('/me')).body.role, 'admin');
});

test('admin:grant names an unknown address', async () => {
  await assert.rejects(runGrantAdmin('nobody@majung.test'), /No account.*nobody@majung\.test/);
});
