import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startInstance } from '../faults/support/instance.js';
import { advanceOrder, createOrder, payOrder, setUpStore } from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

test('the production server takes a cash delivery from order to hand-over', async (t) => {
  const { createClient } = await startInstance(t, server);
  const store = await setUpStore(server);
  const [customer, owner] = [store.customer, store.owner].map(createClient);
  const order = await createOrder(customer, store, { mode: 'delivery', address: 'Room 1204' });
  await payOrder(customer, order, 'cash').expect(200);
  const { paymentStatus } = await advanceOrder(owner, order, 'accepted', 'ready', 'delivered');
  assert.equal(paymentStatus, 'paid');
});
