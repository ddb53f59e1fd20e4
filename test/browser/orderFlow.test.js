import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpStore } from '../support/storeFixtures.js';
import { setUpBrowserTests } from './support/browserEnvironment.js';

const { server, launchApp } = await setUpBrowserTests();

test('acceptance check 10: a paid takeout order follows the owner from placed to ready, between two phones', async () => {
  const { owner, customer, business } = await setUpStore(server);
  const [ownerApp, customerApp] = await Promise.all([
    launchApp({ user: owner, link: '/business' }),
    launchApp({ user: customer, link: `/stores/${business.id}` }),
  ]);
  await ownerApp.waitForText('No orders waiting');

  await customerApp.pressControl('Add Kimchi stew');
  await customerApp.pressControl(/View cart/);
  await customerApp.pressControl(/Check out/);
  await customerApp.pressControl(/Card/, 'radio');
  await customerApp.pressControl(/Place order/);
  await customerApp.waitForText('Waiting for the store');

  await ownerApp.waitForText(/^Paid$/);
  await ownerApp.pressControl('Accept · 25 min');
  await customerApp.waitForText('Being prepared');
  await ownerApp.pressControl('Mark ready');
  await customerApp.waitForText('Ready for pickup');

  const { items } = (await customer.get('/orders')).body;
  assert.deepEqual(
    items.map(({ mode, status, paymentStatus }) => ({ mode, status, paymentStatus })),
    [{ mode: 'takeout', status: 'ready', paymentStatus: 'paid' }],
  );
});
