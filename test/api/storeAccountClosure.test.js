import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchBody } from '../support/fetchBody.js';
import {
  createOrder,
  createReservation,
  fetchOrder,
  payOrder,
  setUpOrder,
  setUpStore,
} from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { listNotificationKinds, purgeAccount } from '../support/userFixtures.js';

const server = await setUpTestServer();

const NOTICE_CASES = [
  ['owner', 'customer', ['reservationCancelled', 'orderCancelled']],
  ['customer', 'owner', ['reservationWithdrawn', 'orderWithdrawn']],
];

for (const [closingParty, otherParty, expectedKinds] of NOTICE_CASES) {
  test(`closing the ${closingParty}'s account cancels with notice to the ${otherParty}`, async () => {
    const store = await setUpOrder(server);
    await createReservation(server, store.customer, store);
    await purgeAccount(server, store[closingParty]);
    assert.deepEqual((await listNotificationKinds(store[otherParty])).slice(0, 2), expectedKinds);
  });
}

test("an order outlives its store's owner", async () => {
  const { owner, customer, order } = await setUpOrder(server);
  await purgeAccount(server, owner);
  const { business, businessName, total } = await fetchOrder(customer, order);
  assert.deepEqual([business, businessName, total], [null, 'Seoul Table', '220.00']);
});

test("a store's receipt keeps nothing personal of a deleted customer", async () => {
  const store = await setUpStore(server);
  const details = {
    address: 'Room 1204',
    deliveryPosition: { lat: 13.74, lng: 100.56 },
    phone: '081 000 0001',
    note: 'Ask for Minji',
  };
  const order = await createOrder(store.customer, store, { mode: 'delivery', ...details });
  await purgeAccount(server, store.customer);
  const receipt = await fetchOrder(store.owner, order);
  assert.deepEqual(
    [...Object.keys(details), 'userId', 'customer'].filter((field) => receipt[field] !== null),
    [],
  );
});

test('a paid open order is listed as a refund that a deletion would make due', async () => {
  const { owner, customer, order } = await setUpOrder(server);
  await payOrder(customer, order, 'card').expect(200);
  const refundLists = await Promise.all(
    [owner, customer].map(async (user) => (await fetchBody(user, '/me/refunds-due')).items),
  );
  assert.deepEqual(
    refundLists.flat().map(({ party, total }) => `${party} ${total}`),
    ['owner 220.00', 'customer 220.00'],
  );
});
