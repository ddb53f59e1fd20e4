import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../support/testServer.js';
import { generateEmail } from '../support/userFixtures.js';

const failingMailer = { sendMail: () => Promise.reject(new Error('SMTP is down')) };
const server = await setUpTestServer({ adapters: { mailer: failingMailer, smsGateway: null } });

test('phone sign-in is not offered without a gateway', async () => {
  const { body } = await server.guest.get('/capabilities');
  assert.equal(body.hasPhoneSignIn, false);
});

test('a phone code request is refused without a gateway', async () => {
  const { body } = await server.guest.post('/auth/request-code').send({ phone: '+821023456789' });
  assert.equal(body.code, 'PHONE_SIGN_IN_UNAVAILABLE');
});

test('a mail server failure is reported as a delivery failure', async () => {
  const { body } = await server.guest.post('/auth/request-code').send({ email: generateEmail() });
  assert.equal(body.code, 'CODE_DELIVERY_FAILED');
});
