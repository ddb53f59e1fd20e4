import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpTestServer } from '../support/testServer.js';
import { launchChromium } from './support/browserEnvironment.js';

const server = await setUpTestServer();

test('the web form deletes an account within the content security policy', async (t) => {
  const browser = await launchChromium();
  t.after(() => browser.close());
  const page = await browser.newPage();
  const consoleTexts = [];
  page.on('console', (message) => consoleTexts.push(message.text()));
  const user = await server.createUser();

  await page.goto(`${server.url}/account-deletion?lang=en`);
  await page.getByLabel('E-mail or phone number').fill(user.authId);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByText('Enter your code').waitFor();
  await page.getByLabel('6-digit code').fill(server.findSignInCode(user.authId));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByText('We have your request').waitFor();

  assert.equal((await user.get('/me')).status, 401);
  assert.doesNotMatch(consoleTexts.join(), /Content.Security.Policy/i);
});
