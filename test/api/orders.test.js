import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasLiveSocket } from '@majung/backend/models/socketConnectionModel.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { connectSocket } from '../support/socketClient.js';
import {
  advanceOrder,
  buildDailyHours,
  buildOrderBody,
  createOrder,
  createStore,
  fetchOrder,
  setUpOrder,
  setUpStore,
} from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { listNotificationKinds } from '../support/userFixtures.js';
import { waitUntil } from '../support/waitUntil.js';

const DELIVERY = { mode: 'delivery', address: 'Room 1204, Asok Tower' };
const server = await setUpTestServer();

const listMessagesTo = ({ authId }) => server.sentMessages.filter(({ to }) => to === authId);

test('the server computes the total from its prices and the delivery fee', async () => {
  const store = await setUpStore(server, {
    deliveryFee: '30',
    deliveryRadiusKm: 3,
    dish: { price: '19.99' },
  });
  const order = await createOrder(store.customer, store, {
    ...DELIVERY,
    items: [{ menuItemId: store.menuItem.id, qty: 3 }],
    total: '1.00',
  });
  assert.deepEqual([order.status, order.total], ['placed', '89.97']);
});

test('an order keeps the name and price of a dish that changes later', async () => {
  const { owner, customer, menuItem, order } = await setUpOrder(server);
  await owner.patch(`/menu-items/${menuItem.id}`).send({ name: 'Stew', price: '300' }).expect(200);
  const [{ name, price }] = (await fetchOrder(customer, order)).items;
  assert.deepEqual([name, price], ['Kimchi stew', '220.00']);
});

const REFUSAL_CASES = {
  MENU_ITEM_UNAVAILABLE: { storeFields: { dish: { available: false } } },
  MENU_PRICE_CHANGED: { lineFields: { price: '200' } },
  ORDER_TOTAL_CHANGED: {
    storeFields: { deliveryFee: '30' },
    orderFields: { ...DELIVERY, expectedTotal: '220' },
  },
  STORE_CLOSED: { storeFields: { hours: buildDailyHours('17:00', '22:00') } },
  STORE_PAUSED: { storeFields: { isPaused: true } },
  STORE_SERVICE_NOT_OFFERED: { storeFields: { offers: { takeout: true } }, orderFields: DELIVERY },
  DELIVERY_BELOW_MINIMUM: { storeFields: { deliveryMinimum: '220.01' }, orderFields: DELIVERY },
  DELIVERY_OUT_OF_RANGE: {
    storeFields: { deliveryRadiusKm: 3 },
    orderFields: { ...DELIVERY, deliveryPosition: { lat: 13.8, lng: 100.55 } },
  },
  VALIDATION_FAILED: { orderFields: { mode: 'delivery' } },
  NOT_FOUND: { storeFields: { status: 'pending' } },
};

for (const [code, { storeFields, orderFields, lineFields }] of Object.entries(REFUSAL_CASES)) {
  test(`an order refused with ${code} is not stored`, async () => {
    server.clock.setTime('2027-03-01T12:00:00+07:00');
    const store = await setUpStore(server, storeFields);
    const items = [{ menuItemId: store.menuItem.id, qty: 1, ...lineFields }];
    const { body } = await store.customer
      .post('/orders')
      .send(buildOrderBody(store, { items, ...orderFields }));
    assert.equal(body.code, code);
    assert.deepEqual(await fetchAllIds(store.customer, '/orders'), []);
  });
}

test("another store's dish cannot be ordered", async () => {
  const [{ customer, business }, { menuItem }] = await Promise.all([
    setUpStore(server),
    createStore(server),
  ]);
  const { body } = await customer.post('/orders').send(buildOrderBody({ business, menuItem }));
  assert.equal(body.code, 'MENU_ITEM_REMOVED');
});

test('a repeated request returns its order although the dish has sold out since', async () => {
  const store = await setUpOrder(server);
  await store.owner.patch(`/menu-items/${store.menuItem.id}`).send({ available: false });
  assert.deepEqual(
    await createOrder(store.customer, store, { clientId: store.order.clientId }),
    store.order,
  );
});

test('simultaneous orders get distinct numbers', async () => {
  const store = await setUpStore(server);
  const orders = await Promise.all([1, 2, 3].map(() => createOrder(store.customer, store)));
  assert.deepEqual(orders.map(({ number }) => number).sort(), ['A-1', 'A-2', 'A-3']);
});

test('when the customer cancels while the owner accepts, exactly one succeeds', async () => {
  const store = await setUpStore(server);
  for (let attempt = 0; attempt < 10; attempt += 1) {
    const order = await createOrder(store.customer, store);
    const responses = await Promise.all([
      store.customer.patch(`/orders/${order.id}`).send({ status: 'cancelled' }),
      store.owner.patch(`/orders/${order.id}`).send({ status: 'accepted' }),
    ]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
    assert.equal(
      (await fetchOrder(store.customer, order)).status,
      responses.find(({ ok }) => ok).body.status,
    );
  }
});

test('an owner cannot skip a status', async () => {
  const { owner, order } = await setUpOrder(server);
  await owner.patch(`/orders/${order.id}`).send({ status: 'ready' }).expect(409);
});

test('each step gives the customer one inbox entry, also when it is repeated', async () => {
  const { owner, customer, order } = await setUpOrder(server);
  await advanceOrder(owner, order, 'accepted', 'accepted', 'ready', 'delivered');
  assert.deepEqual(await listNotificationKinds(customer), [
    'orderDelivered',
    'orderReady',
    'orderAccepted',
  ]);
});

test('an estimate counts from the acceptance', async () => {
  const { owner, order } = await setUpOrder(server);
  const { body } = await owner
    .patch(`/orders/${order.id}`)
    .send({ status: 'accepted', estimateMinutes: 25 });
  assert.equal(new Date(body.estimatedReadyAt) - new Date(body.acceptedAt), 25 * MINUTE_MS);
});

test("a status change reaches the customer's socket", async () => {
  const { owner, customer, order } = await setUpOrder(server);
  const client = await connectSocket(server, customer);
  await advanceOrder(owner, order, 'accepted');
  const frame = await client.waitForFrame('order.changed', ({ status }) => status === 'accepted');
  assert.equal(frame.id, order.id);
});

test('an order is rejected once it has gone unanswered for 15 minutes', async () => {
  const { customer, order } = await setUpOrder(server);
  const states = [];
  for (const minutes of [14, 15]) {
    server.clock.setTime(Date.parse(order.createdAt) + minutes * MINUTE_MS);
    await server.runJob('expire-orders');
    const { status, statusReason } = await fetchOrder(customer, order);
    states.push([status, statusReason]);
  }
  assert.deepEqual(states, [
    ['placed', null],
    ['rejected', 'unanswered'],
  ]);
});

for (const [channel, authId] of [
  ['mail', 'offline-owner@majung.test'],
  ['sms', '+66810000001'],
]) {
  test(`an owner who is not connected is alerted by ${channel}`, async () => {
    const { owner } = await setUpOrder(server, { owner: await server.createUser({ authId }) });
    await server.runQueuedJobs();
    assert.deepEqual(
      listMessagesTo(owner).map((message) => message.channel),
      [channel],
    );
  });
}

test('a connected owner gets no e-mail', async () => {
  const { owner } = await setUpOrder(server);
  await connectSocket(server, owner);
  await waitUntil(() => hasLiveSocket(server.database, owner.id));
  await server.runQueuedJobs();
  assert.deepEqual(listMessagesTo(owner), []);
});

test("today's totals begin at the store's midnight and omit rejected orders", async () => {
  server.clock.setTime('2027-03-01T23:50:00+07:00');
  const store = await setUpOrder(server);
  await advanceOrder(store.owner, store.order, 'accepted');
  server.clock.setTime('2027-03-02T00:10:00+07:00');
  for (const status of ['accepted', 'rejected'])
    await advanceOrder(store.owner, await createOrder(store.customer, store), status);
  const { body } = await store.owner.get(`/businesses/${store.business.id}/summary`);
  assert.deepEqual([body.todayOrderCount, body.todayTotal], [1, '220.00']);
});

test('the active queue omits finished orders', async () => {
  const store = await setUpOrder(server);
  await advanceOrder(store.owner, await createOrder(store.customer, store), 'rejected');
  assert.deepEqual(
    await fetchAllIds(store.owner, `/businesses/${store.business.id}/orders`, { group: 'active' }),
    [store.order.id],
  );
});

test("a customer's history holds only their own orders", async () => {
  const store = await setUpOrder(server);
  await createOrder(await server.createUser(), store);
  assert.deepEqual(await fetchAllIds(store.customer, '/orders'), [store.order.id]);
});
