import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildListingBody } from '../support/listingFixtures.js';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { users, launchApp } = await setUpBrowserTests();

test("acceptance check 9: a message about a used car appears on the seller's phone", async () => {
  await users.somchai.api.post('/listings', {
    body: buildListingBody({ type: 'usedCar', title: '2019 Honda HR-V', price: '485,000' }),
  });
  const sellerApp = await launchApp({ user: users.somchai, link: '/threads' });
  const buyerApp = await launchApp({ user: users.traveler, link: '/community' });

  await buyerApp.pressControl('Used Cars', 'tab');
  await buyerApp.pressControl(/2019 Honda HR-V/);
  await buyerApp.pressControl('Chat');
  await buyerApp.enterText('Message', 'Is the car still available?');
  await buyerApp.pressControl('Send');

  await sellerApp.pressControl(/Is the car still available/);
  const subjectCard = sellerApp.page.getByRole('button', { name: /2019 Honda HR-V.*For sale/ });
  assert.match(await subjectCard.textContent(), /฿485,000/);
});
