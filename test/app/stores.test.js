import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import {
  advanceOrder,
  buildDailyHours,
  createStore,
  payOrder,
  PROMPT_PAY_DETAILS,
  setUpOrder,
  setUpStore,
} from '../support/storeFixtures.js';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp, waitForPersistedCache } from './support/launchApp.js';
import { signInByEmail } from './support/signInSteps.js';
import { enterText, findHeading, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

beforeEach(() => server.database('businesses').delete());

const listOrders = async (customer) => (await customer.get('/orders')).body.items;

async function launchWithCart(storeFields, launchOptions) {
  const store = await setUpStore(server, storeFields);
  const app = await launchApp(server, {
    user: store.customer,
    link: `/stores/${store.business.id}`,
    ...launchOptions,
  });
  await pressControl('Add Kimchi stew');
  return { ...store, app };
}

async function openCheckout(storeFields, launchOptions) {
  const fixtures = await launchWithCart(storeFields, launchOptions);
  await pressControl(/View cart/);
  await pressControl('Check out');
  return fixtures;
}

test('acceptance check 10: a paid takeout order moves from placed to accepted to ready', async () => {
  const { owner, customer } = await openCheckout();
  await pressControl('Card', 'radio');
  await pressControl('Place order · ฿220');
  await findHeading('Waiting for the store');
  await screen.findByText('Paid');
  const [order] = await listOrders(customer);
  await advanceOrder(owner, order, 'accepted');
  await findHeading('Being prepared');
  await advanceOrder(owner, order, 'ready');
  expect(await findHeading('Ready for pickup')).toBeOnTheScreen();
});

test('acceptance check 11: a pending business is not visible in Stores', async () => {
  await createStore(server);
  await createStore(server, { name: 'Pending Bakery', status: 'pending' });
  await launchApp(server, { link: '/stores' });
  await screen.findByText('Seoul Table');
  expect(screen.queryByText('Pending Bakery')).toBeNull();
});

test('a search for a dish keeps only the stores that serve it', async () => {
  await createStore(server);
  await createStore(server, { name: 'Baan Noodle', dish: { name: 'Pad thai' } });
  await launchApp(server, { link: '/stores' });
  await screen.findByText('Seoul Table');
  await enterText('Search stores or dishes', 'pad thai');
  await waitFor(() => expect(screen.queryByText('Seoul Table')).not.toBeOnTheScreen());
  expect(await screen.findByText('Baan Noodle')).toBeOnTheScreen();
});

test('offline, the list from a few streets away still shows', async () => {
  await createStore(server);
  const app = await launchApp(server, { link: '/stores' });
  await waitForPersistedCache('Seoul Table');
  await app.restart({ connectionType: 'none', position: { lat: 13.74, lng: 100.565 } });
  await app.openLink('/stores');
  expect(await screen.findByText('Seoul Table')).toBeOnTheScreen();
});

test('the cart survives a restart', async () => {
  const { app } = await launchWithCart();
  await pressControl('Increase Kimchi stew');
  await app.restart();
  await app.openLink('/stores');
  expect(await screen.findByText('View cart · 2 items')).toBeOnTheScreen();
});

test("another store's dish replaces the cart only after a confirmation", async () => {
  const { app } = await launchWithCart();
  const { business } = await createStore(server, {
    name: 'Baan Noodle',
    dish: { name: 'Pad thai', price: '90' },
  });
  await app.openLink(`/stores/${business.id}`);
  await pressControl('Add Pad thai');
  await pressControl('Start new cart');
  expect(await screen.findByRole('button', { name: /View cart · 1 item/ })).toHaveTextContent(
    /฿90/,
  );
});

test('a guest reaches checkout with their cart after signing in', async () => {
  const { customer } = await openCheckout({}, { user: undefined });
  await signInByEmail(server, customer.authId);
  expect(await screen.findByRole('button', { name: 'Place order · ฿220' })).toBeOnTheScreen();
});

test('a delivery order carries its address, pin, phone and kitchen request', async () => {
  const { customer } = await openCheckout({ deliveryFee: '30' });
  const deliveryPosition = { lat: 13.74, lng: 100.56 };
  await pressControl('Delivery', 'radio');
  await enterText('Delivery address', 'Room 1204');
  await enterText('Phone number', '010-2345-6789');
  await pressControl(/Pin on the map/);
  await fireEventAsync(await screen.findByTestId('map'), 'mapPress', deliveryPosition);
  await pressControl('Deliver here');
  await pressControl(/cilantro/);
  await pressControl('Place order · ฿250');
  await findHeading('Waiting for the store');
  expect(await listOrders(customer)).toMatchObject([
    {
      address: 'Room 1204',
      deliveryPosition,
      phone: '+821023456789',
      requestPhraseIds: ['without.cilantro'],
    },
  ]);
});

test('a price that changes during checkout is named and shown before ordering again', async () => {
  const { owner, menuItem } = await openCheckout();
  await owner.patch(`/menu-items/${menuItem.id}`).send({ price: '240' });
  await pressControl('Place order · ฿220');
  await screen.findByText(/Kimchi stew now costs ฿240/);
  expect(await screen.findByRole('button', { name: 'Place order · ฿240' })).toBeOnTheScreen();
});

async function placeOrderWithLostResponse(app) {
  app.fetch.mockImplementation(async (url, options) => {
    const response = await global.nodeRealm.fetch(url, options);
    if (options.method === 'POST') throw new TypeError('The response was lost');
    return response;
  });
  await pressControl('Place order · ฿220');
  await screen.findByText('Check your connection and try again.');
  app.fetch.mockImplementation(global.nodeRealm.fetch);
}

test('an allergy added after a lost response is reported as not applied', async () => {
  const { app } = await openCheckout();
  await placeOrderWithLostResponse(app);
  await pressControl(/peanuts/);
  await pressControl('Place order · ฿220');
  expect(await screen.findByText(/without your latest changes/)).toBeOnTheScreen();
});

test('ordering again after a lost response places one order', async () => {
  const { app, customer } = await openCheckout();
  await placeOrderWithLostResponse(app);
  await pressControl('Place order · ฿220');
  await findHeading('Waiting for the store');
  expect(await listOrders(customer)).toHaveLength(1);
});

test('leaving checkout keeps the note', async () => {
  await openCheckout();
  await enterText('Note for the store', 'Extra rice');
  await pressControl('Back');
  await pressControl('Check out');
  expect(await screen.findByDisplayValue('Extra rice')).toBeOnTheScreen();
});

test("an order's note does not carry over to the next order", async () => {
  await openCheckout();
  await enterText('Note for the store', 'Extra rice');
  await pressControl(/Place order/);
  await findHeading('Waiting for the store');
  for (const name of ['Back', 'Add Kimchi stew', /View cart/, 'Check out'])
    await pressControl(name);
  expect(await screen.findByLabelText('Note for the store')).toHaveDisplayValue('');
});

test('after a declined card the order offers another way to pay', async () => {
  await openCheckout({ dish: { price: '220.01' } });
  await pressControl('Card', 'radio');
  await pressControl(/Place order/);
  await pressControl('Choose');
  await pressControl(/Cash/, 'radio');
  expect(await screen.findByText('Not paid yet')).toBeOnTheScreen();
});

test('the bank QR can be saved once the store accepts', async () => {
  const { owner, customer, order } = await setUpOrder(server, { bankQr: PROMPT_PAY_DETAILS });
  await payOrder(customer, order, 'bankQr');
  const app = await launchApp(server, { user: customer, link: `/orders/${order.id}` });
  await advanceOrder(owner, order, 'accepted');
  await pressControl('Save QR to photos');
  await waitFor(() => expect(app.simulator.getState().savedImageUris).toHaveLength(1));
});

test('a placed order can be cancelled', async () => {
  const { customer, order } = await setUpOrder(server);
  await launchApp(server, { user: customer, link: `/orders/${order.id}` });
  await pressControl('Cancel order');
  await pressControl('Yes, cancel it');
  expect(await findHeading('Cancelled')).toBeOnTheScreen();
});

test('a reordered dish that has sold out blocks checkout', async () => {
  const { owner, customer, order, menuItem } = await setUpOrder(server);
  await advanceOrder(owner, order, 'accepted', 'ready', 'delivered');
  await owner.patch(`/menu-items/${menuItem.id}`).send({ available: false });
  await launchApp(server, { user: customer, link: '/orders' });
  await pressControl('Order again');
  await screen.findByText('Sold out');
  expect(screen.getByRole('button', { name: 'Check out' })).toBeDisabled();
});

test("a reservation is chosen and shown in the store's time zone", async () => {
  const seoul = { lat: 37.57, lng: 126.98 };
  const { customer, business } = await setUpStore(server, {
    ...seoul,
    hours: buildDailyHours('18:00', '21:00'),
  });
  await launchApp(server, { user: customer, link: `/stores/${business.id}/reserve` });
  await pressControl('Tomorrow');
  await pressControl('7:00 PM');
  await pressControl(/^Request/);
  await findHeading('Waiting for the store');
  expect(screen.getByText(/7:00 PM/)).toBeOnTheScreen();
  expect((await customer.get('/reservations')).body.items[0].at).toMatch(/T10:00:00/);
});
