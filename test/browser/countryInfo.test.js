import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { VIEWPORTS } from './support/browserApp.js';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { launchApp } = await setUpBrowserTests({ runsJobs: false });

test("a tab scrolls the emergency card's phrases into view", async () => {
  const app = await launchApp({ link: '/emergency' });
  const phrase = app.page.getByText('Help!', { exact: true });
  const isPhraseInView = async () => (await phrase.boundingBox()).y < VIEWPORTS.regular.height;
  assert.equal(await isPhraseInView(), false);

  await app.pressControl('Show someone', 'tab');

  await waitUntil(isPhraseInView);
});

test("scrolling to the end selects the last section's tab", async () => {
  const { page } = await launchApp({ link: '/countries/TH' });
  await page.getByText('Patong Beach').scrollIntoViewIfNeeded();

  await page.getByRole('tab', { name: 'Time', selected: false }).waitFor();

  assert.equal(await page.getByRole('tab', { selected: true }).last().textContent(), 'Sights');
});
