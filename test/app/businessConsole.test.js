import { screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { loopingPlayers } from './support/mocks/expoAudio.js';
import { enterText, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();
let stores;

beforeAll(async () => {
  stores = await global.nodeRealm.importModule('test/support/storeFixtures.js');
});

function openConsole({ owner, business }, tab = 'orders') {
  return launchApp(server, { user: owner, link: `/business/${business.id}?tab=${tab}` });
}

async function setUpAcceptedTransfer() {
  const store = await stores.setUpOrder(server, { bankQr: stores.PROMPT_PAY_DETAILS });
  await stores.payOrder(store.customer, store.order, 'bankQr');
  await stores.advanceOrder(store.owner, store.order, 'accepted');
  return store;
}

test('the only approved store opens its console, which keeps the screen awake until closed', async () => {
  const { owner } = await stores.createStore(server);
  const { simulator } = await launchApp(server, { user: owner, link: '/business' });
  await screen.findByText('No orders waiting');
  expect(simulator.getState().isKeepAwakeEnabled).toBe(true);
  await pressControl('Back');
  expect(simulator.getState().isKeepAwakeEnabled).toBe(false);
});

test('a new order chimes on any tab until it is seen', async () => {
  const store = await stores.setUpStore(server);
  await openConsole(store, 'menu');
  await screen.findByText('Kimchi stew');
  await stores.createOrder(store.customer, store);
  await waitFor(() => expect(loopingPlayers.size).toBe(1));

  await pressControl('View 1 new order');
  expect(await screen.findByText('1 × Kimchi stew')).toBeVisible();
  expect(loopingPlayers.size).toBe(0);
});

test("an order accepted with an estimate and completed counts in today's totals", async () => {
  const store = await stores.setUpOrder(server);
  await stores.payOrder(store.customer, store.order, 'cash');
  await openConsole(store);
  await pressControl('Change the estimate');
  await pressControl(/40 min/, 'radio');
  for (const name of ['Accept · 40 min', 'Mark ready', 'Mark picked up']) await pressControl(name);
  await screen.findByText('No orders waiting');

  expect(await screen.findByText('Today: 1 order · ฿220')).toBeVisible();
  const { acceptedAt, estimatedReadyAt } = await stores.fetchOrder(store.customer, store.order);
  expect(new Date(estimatedReadyAt) - new Date(acceptedAt)).toBe(40 * 60_000);
});

test('an allergy stays on an accepted order, in the language of the kitchen', async () => {
  const store = await stores.setUpStore(server);
  const order = await stores.createOrder(store.customer, store, {
    requestPhraseIds: ['allergic-to.peanut'],
  });
  await stores.advanceOrder(store.owner, order, 'accepted');
  await openConsole(store);
  expect(await screen.findByText(/แพ้ถั่วลิสง/)).toBeVisible();
});

test('a rejection gives the customer its reason and message', async () => {
  const store = await stores.setUpOrder(server);
  await openConsole(store);
  await pressControl('Reject');
  await pressControl('Too busy');
  await enterText('Message to the customer', 'Try again after eight');
  await pressControl('Reject order');
  await screen.findByText('No orders waiting');

  expect(await stores.fetchOrder(store.customer, store.order)).toMatchObject({
    status: 'rejected',
    statusReason: 'tooBusy',
    statusNote: 'Try again after eight',
  });
});

test('a bank transfer shows as paid once the owner confirms it', async () => {
  await openConsole(await setUpAcceptedTransfer());
  await screen.findByText('Not paid yet');
  await pressControl('Confirm payment');
  await pressControl('Yes, I received it');
  expect(await screen.findByText('Paid')).toBeVisible();
});

test('completing an order with an unconfirmed transfer asks first', async () => {
  const store = await setUpAcceptedTransfer();
  await stores.advanceOrder(store.owner, store.order, 'ready');
  await openConsole(store);
  await pressControl('Mark picked up');

  expect(await screen.findByText('This order isn’t paid yet')).toBeVisible();
  expect((await stores.fetchOrder(store.owner, store.order)).status).toBe('ready');
});

test('a cancelled paid order stays under "To refund" until the owner confirms the refund', async () => {
  const store = await setUpAcceptedTransfer();
  await store.owner.patch(`/orders/${store.order.id}/payment`).send({ paymentStatus: 'paid' });
  await stores.advanceOrder(store.owner, store.order, 'cancelled');
  await openConsole(store);
  await screen.findByText('No orders waiting');
  for (const name of ['To refund 1', 'Confirm refund', 'Yes, I refunded it'])
    await pressControl(name);
  await screen.findByText('No refunds due');

  expect((await stores.fetchOrder(store.customer, store.order)).paymentStatus).toBe('refunded');
});

test('offline, the queue stays visible and its actions are disabled', async () => {
  const app = await openConsole(await stores.setUpOrder(server));
  await screen.findByText('1 × Kimchi stew');
  await app.setConditions({ connectionType: 'none' });
  expect(await screen.findByRole('button', { name: 'Accept · 25 min' })).toBeDisabled();
});

test('pausing refuses new orders', async () => {
  const store = await stores.setUpStore(server);
  await openConsole(store);
  await screen.findByText('No orders waiting');
  await pressControl(/Taking orders/, 'switch');
  await screen.findByText('Orders paused');

  const { body } = await store.customer.post('/orders').send(stores.buildOrderBody(store));
  expect(body.code).toBe('STORE_PAUSED');
});

test('the owner confirms a reservation', async () => {
  const store = await stores.setUpStore(server);
  const { id } = await stores.createReservation(server, store.customer, store);
  await openConsole(store, 'reservations');
  await pressControl('Confirm');
  await screen.findByText('Confirmed');
  expect((await store.customer.get(`/reservations/${id}`)).body.status).toBe('confirmed');
});
