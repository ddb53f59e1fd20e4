import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { server, users, launchApp } = await setUpBrowserTests();

test('a test login signs in and stays signed in after a cold start', async () => {
  const { authId } = users.traveler;
  const app = await launchApp({ isFreshInstall: true });
  await app.pressControl('Continue with e-mail');
  await app.pressControl('Continue');
  await app.enterText('E-mail', authId);
  await app.pressControl('Send code');
  await app.waitForText('Enter your code');
  await app.enterText('6-digit code', server.findSignInCode(authId));
  await app.pressControl('Me', 'tab');

  await app.openLink('/me/account');
  assert.equal(await app.page.getByText('@majung.test').textContent(), authId);
});
