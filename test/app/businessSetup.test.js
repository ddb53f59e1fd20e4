import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp } from './support/launchApp.js';
import { enterText, pickDateTime, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();
let stores;
let admin;

beforeAll(async () => {
  stores = await global.nodeRealm.importModule('test/support/storeFixtures.js');
  admin = await server.createUser({ role: 'admin' });
});

/** Opens `linkSuffix` under a new store's console, as its owner. */
async function launchWithStore(linkSuffix, storeFields) {
  const store = await stores.createStore(server, storeFields);
  await launchApp(server, {
    user: store.owner,
    link: `/business/${store.business.id}${linkSuffix}`,
  });
  return store;
}

async function fetchBusiness({ owner, business }) {
  return (await owner.get(`/businesses/${business.id}`)).body;
}

async function fetchMenuItems({ business }) {
  return (await server.guest.get(`/businesses/${business.id}/menu-items`)).body.items;
}

async function submitRegistration({ phone = '', countryName }) {
  const owner = await server.createUser();
  await launchApp(server, { user: owner, link: '/business' });
  await pressControl('Register my store');
  await enterText('Store name', 'Mapo Galbi');
  await pressControl('Continue');
  if (countryName) {
    await pressControl('Country, Thailand');
    await pressControl(countryName, 'radio');
  }
  await fireEventAsync(await screen.findByTestId('map'), 'mapPress', stores.SUKHUMVIT);
  await enterText('Store phone', phone);
  for (const name of ['Continue', 'Continue', 'Submit']) await pressControl(name);
  return owner;
}

async function submitPromptPayId(promptPayId) {
  const store = await launchWithStore('/payment-details');
  await enterText('PromptPay ID', promptPayId);
  await pressControl('Get a code to save');
  await screen.findByText('Confirm with your code');
  return { store, code: await server.findSignInCode(store.owner.authId) };
}

test('a registered store waits for review', async () => {
  const owner = await submitRegistration({ phone: '02 000 0112' });
  expect(await screen.findByText('Under review')).toBeVisible();
  expect((await owner.get('/me/businesses')).body.items).toMatchObject([
    { name: 'Mapo Galbi', phone: '+6620000112', ...stores.SUKHUMVIT },
  ]);
});

test('a store is registered in the chosen country, with its currency', async () => {
  const owner = await submitRegistration({ countryName: /Laos/ });
  await screen.findByText('Under review');
  expect((await owner.get('/me/businesses')).body.items).toMatchObject([
    { countryCode: 'LA', currency: 'LAK' },
  ]);
});

test('registration returns to the step whose field the server refuses', async () => {
  await submitRegistration({ phone: '12' });
  expect(await screen.findByText(/That phone number doesn’t look right/)).toBeVisible();
});

test('a rejected store shows the reason and can be resubmitted', async () => {
  const { owner, business } = await stores.createStore(server, { status: 'pending' });
  await admin
    .patch(`/admin/businesses/${business.id}`)
    .send({ status: 'rejected', statusNote: 'Add the address' });
  await launchApp(server, { user: owner, link: '/business' });
  await screen.findByText(/Reason: Add the address/);
  await pressControl('Resubmit');
  expect(await screen.findByText('Under review')).toBeVisible();
});

test('a dish is added with its section and local name', async () => {
  const store = await launchWithStore('?tab=menu');
  await pressControl('Add an item');
  await enterText('Name', 'Galbi set');
  await enterText('Name in the local language', 'ชุดคาลบี');
  await enterText('Price', '1,200');
  await enterText('Section', 'Grill');
  await pressControl('Save');
  await screen.findByText('฿1,200');
  expect((await fetchMenuItems(store))[1]).toMatchObject({
    name: 'Galbi set',
    localName: 'ชุดคาลบี',
    section: 'Grill',
  });
});

test('the sold-out switch makes a dish unavailable', async () => {
  const store = await launchWithStore('?tab=menu');
  await pressControl('Kimchi stew is sold out', 'switch');
  await waitFor(async () =>
    expect(await fetchMenuItems(store)).toMatchObject([{ available: false }]),
  );
});

test('a menu is saved with its moved sections and dishes', async () => {
  const store = await stores.createStore(server, { dish: { section: 'Mains' } });
  await stores.createMenuItem(store, { name: 'Bibimbap', section: 'Mains' });
  await stores.createMenuItem(store, { name: 'Barley tea', section: 'Drinks' });
  await launchApp(server, { user: store.owner, link: `/business/${store.business.id}?tab=menu` });
  for (const name of ['Arrange', 'Move Drinks up', 'Move Kimchi stew down', 'Save'])
    await pressControl(name);
  await waitFor(async () =>
    expect((await fetchMenuItems(store)).map(({ name }) => name)).toEqual([
      'Barley tea',
      'Bibimbap',
      'Kimchi stew',
    ]),
  );
});

test('a new promotion runs from today', async () => {
  const store = await launchWithStore('?tab=promotions');
  await pressControl('New promotion');
  await enterText('Your offer', 'Free barley tea');
  await pressControl('Save');
  await screen.findByText('Running');
  expect((await fetchBusiness(store)).promotion.text).toBe('Free barley tea');
});

test('a closing time past midnight is copied to every open day', async () => {
  const store = await launchWithStore('/settings/hours', {
    hours: stores.buildDailyHours('17:00', '22:00'),
  });
  await pressControl(/Sunday/, 'switch');
  await pressControl(/Closes on Monday/);
  await pickDateTime('2027-01-08T02:00');
  await pressControl('Use for every open day');
  await pressControl('Save');

  const expectedHours = stores.buildDailyHours('17:00', '02:00').slice(1);
  await waitFor(async () => expect((await fetchBusiness(store)).hours).toEqual(expectedHours));
});

test('payment details are saved with a fresh sign-in code', async () => {
  const { store, code } = await submitPromptPayId('081 000 0128');
  await enterText('6-digit code', code);
  await screen.findByText(/Customers see your QR/);
  expect((await fetchBusiness(store)).bankQr.promptPayId).toBe('+66810000128');
});

test('a wrong code leaves the payment details unchanged', async () => {
  const { store, code } = await submitPromptPayId('081 000 0128');
  await enterText('6-digit code', code === '000000' ? '000001' : '000000');
  expect(await screen.findByRole('alert')).toBeVisible();
  expect((await fetchBusiness(store)).bankQr).toBeNull();
});

test('an admin approves a store from the count on the admin home', async () => {
  const store = await stores.createStore(server, { status: 'pending', name: 'Salt Bread' });
  await launchApp(server, { user: admin, link: '/admin' });
  for (const name of [/Stores to review/, /Salt Bread/, 'Approve', 'Approve store'])
    await pressControl(name);
  await waitFor(async () => expect((await fetchBusiness(store)).status).toBe('approved'));
});

test('a suspension needs a reason', async () => {
  const store = await stores.createStore(server);
  await launchApp(server, { user: admin, link: `/admin/businesses/${store.business.id}` });
  await pressControl('Suspend');
  await pressControl('Suspend store');
  await screen.findByText('Please fill this in.');
  await enterText('Reason, shown to the owner', 'Orders never arrive');
  await pressControl('Suspend store');
  await waitFor(async () =>
    expect(await fetchBusiness(store)).toMatchObject({
      status: 'suspended',
      statusNote: 'Orders never arrive',
    }),
  );
});

test("an admin's edit keeps the owner's photo", async () => {
  const { uploadPhoto } = await global.nodeRealm.importModule('test/support/uploadFixtures.js');
  const owner = await server.createUser();
  const photo = await uploadPhoto(server, owner);
  const store = await stores.createStore(server, { owner, photoId: photo.id });
  await launchApp(server, { user: admin, link: `/admin/businesses/${store.business.id}/details` });
  await enterText('Store name', 'Seoul Table Asok');
  await pressControl('Save');
  await waitFor(async () =>
    expect(await fetchBusiness(store)).toMatchObject({
      name: 'Seoul Table Asok',
      photo: { id: photo.id },
    }),
  );
});
