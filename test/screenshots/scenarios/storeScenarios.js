import * as testStores from '../../support/storeFixtures.js';
import { LIST_STATES, QUERY_STATES } from '../states.js';

const createUser = ({ server }) => server.createUser();
const pressTranslated = (key, role) => (app) => app.pressControl(app.t(key), role);

function buildRecordLink(table, conditions, buildPath = (id) => `/${table}/${id}`) {
  return async ({ server }) =>
    buildPath((await server.database(table).where(conditions).first('id')).id);
}

const buildStoreLink = (name, suffix = '') =>
  buildRecordLink('businesses', { name }, (id) => `/stores/${id}${suffix}`);

/** The store is in Hanoi, so that it stays out of the other pictures. */
function createLongContentStore(server, fields) {
  return testStores.createStore(server, {
    name: 'Nhà hàng Hải sản Hoàng Gia Hồ Tây 하노이 호떠이 로열 씨푸드 레스토랑',
    address: 'Tầng 12, Tòa nhà Hoàng Gia, 614 Đường Lạc Long Quân, Phường Nhật Tân, Hà Nội',
    lat: 21.07,
    lng: 105.82,
    currency: 'VND',
    deliveryFee: '150000',
    deliveryMinimum: '2000000',
    dish: {
      name: 'Imperial seafood tower for twelve with lobster and king crab',
      price: '128500000',
    },
    ...fields,
  });
}

/** Places a new order at Seoul Table, pays by `paymentMethod` and applies the owner's `changes`. */
function buildOrderLink({ paymentMethod, changes = [], fields }) {
  return async ({ server, users, user }) => {
    const menuItem = await server.database('menuItems').where({ name: 'Seafood pancake' }).first();
    const store = { business: { id: menuItem.businessId }, menuItem };
    const order = await testStores.createOrder(user, store, {
      items: [{ menuItemId: menuItem.id, qty: 2 }],
      ...fields,
    });
    const path = `/orders/${order.id}`;
    if (paymentMethod) await testStores.payOrder(user, order, paymentMethod);
    for (const body of changes)
      await users.owner.api.patch(body.paymentStatus ? `${path}/payment` : path, { body });
    return path;
  };
}

/** Requests a new reservation and applies the owner's `change`, if any. */
function buildReservationLink(change) {
  return async ({ server, user }) => {
    const store = await createLongContentStore(server);
    const { id } = await testStores.createReservation(server, user, store);
    if (change) await store.owner.patch(`/reservations/${id}`).send(change);
    return `/reservations/${id}`;
  };
}

async function addDishes(app) {
  await app.page.getByText(app.t('stores.menu'), { exact: true }).last().scrollIntoViewIfNeeded();
  await app.pressControl(app.t('stores.addItem', { name: 'Kimchi stew' }));
  await app.pressControl(app.t('common.increase', { label: 'Kimchi stew' }));
  await app.pressControl(app.t('stores.addItem', { name: 'Bibimbap' }));
}

async function openCart(app) {
  await addDishes(app);
  await app.page.getByText(app.t('cart.view', { count: 3 })).click();
}

async function openCheckout(app) {
  await openCart(app);
  await app.pressControl(app.t('cart.checkOut'));
}

async function chooseDelivery(app) {
  await openCheckout(app);
  await app.pressControl(app.t('storeServices.delivery'), 'radio');
}

async function openDeliveryPin(app) {
  await chooseDelivery(app);
  await app.page.getByText(app.t('checkout.pinRequiredPlaceholder')).click();
}

/** Lets each request reach the server, except a signed-in user's for a store or its menu. */
function limitStateToStoreRequests(app, server) {
  return app.page.route(`${server.url}/**`, (route) => {
    const request = route.request();
    const isAffected = request.url().includes('/businesses/') && request.headers().authorization;
    return isAffected ? route.fallback() : route.continue();
  });
}

/** A reorder opens the cart of a store that is not cached. */
async function reorderLatestOrder(app, { server }) {
  await limitStateToStoreRequests(app, server);
  await app.openLink('/orders');
  await app.page.getByText(app.t('orders.reorder')).first().click();
}

/** The store is loaded again for the account that signs in. */
async function signInAtCheckout(app, { server }) {
  const { authId } = await server.createUser();
  await limitStateToStoreRequests(app, server);
  await app.openLink(await buildStoreLink('Seoul Table')({ server }));
  await openCheckout(app);
  await app.enterText(app.t('signIn.email.label'), authId);
  await app.pressControl(app.t('signIn.sendCode'));
  await app.waitForText(app.t('signIn.codeHeadline'));
  await app.enterText(app.t('signIn.codeLabel'), server.findSignInCode(authId));
  await app.page.getByRole('heading', { name: app.t('checkout.title') }).waitFor();
}

async function expireSessionAtCheckout(app, { server }) {
  await signInAtCheckout(app, { server });
  await app.page.route(`${server.url}/orders`, (route) =>
    route.continue({ headers: { ...route.request().headers(), authorization: 'Bearer expired' } }),
  );
  await app.pressControl(app.t('checkout.submit', { total: '฿640' }));
}

const list = { name: 'list', route: 'Stores', link: '/stores', user: 'traveler' };
const store = {
  name: 'store',
  route: 'Store',
  link: buildStoreLink('Seoul Table'),
  user: 'traveler',
};
const checkout = { ...store, name: 'checkout', route: 'Checkout', prepareScreen: openCheckout };
const guestCheckout = { route: 'Checkout', link: '/cart', prepareScreen: signInAtCheckout };
const newOrder = { route: 'Order', user: createUser };
const qrOrder = {
  ...newOrder,
  name: 'order-qr',
  link: buildOrderLink({ paymentMethod: 'bankQr', changes: [{ status: 'accepted' }] }),
};
const orders = { name: 'orders', route: 'Orders', link: '/orders', user: 'traveler' };
const reservation = {
  name: 'reservation',
  route: 'Reservation',
  user: 'traveler',
  link: buildRecordLink('reservations', { partySize: 4 }),
};
const reservations = {
  name: 'reservations',
  route: 'Reservations',
  link: '/reservations',
  user: 'traveler',
};

export default {
  name: 'stores',
  seeds: ['feeds', 'stores', 'ads'],
  scenarios: [
    { ...list, otherStates: LIST_STATES },
    { ...list, name: 'list-map', prepareScreen: pressTranslated('stores.showMap') },
    {
      ...list,
      name: 'list-location-denied',
      state: 'denied',
      conditions: { locationPermission: 'denied' },
    },
    {
      ...list,
      name: 'list-no-matches',
      async prepareScreen(app) {
        await app.enterText(app.t('stores.searchPlaceholder'), 'haggis');
        await app.waitForText(app.t('stores.noMatchesTitle'));
      },
    },
    { ...store, otherStates: QUERY_STATES },
    { ...store, name: 'store-menu', prepareScreen: addDishes },
    { ...store, name: 'store-hours', prepareScreen: pressTranslated('stores.openAllDay') },
    { ...store, name: 'store-price-list', link: buildStoreLink('연꽃 스파 Lotus Spa') },
    {
      ...store,
      name: 'store-long-content',
      async link({ server }) {
        const { business } = await createLongContentStore(server, { isPaused: true });
        return `/stores/${business.id}`;
      },
    },
    { ...store, name: 'cart', route: 'Cart', prepareScreen: openCart, otherStates: ['offline'] },
    {
      ...orders,
      name: 'cart-reorder',
      route: 'Cart',
      prepareScreen: reorderLatestOrder,
      otherStates: ['loading', 'error'],
    },
    { name: 'cart-empty', route: 'Cart', link: '/cart' },
    { ...checkout, otherStates: ['offline'] },
    { ...guestCheckout, name: 'checkout-loading', state: 'loading' },
    { ...guestCheckout, name: 'checkout-error', state: 'error' },
    {
      ...guestCheckout,
      name: 'checkout-guest',
      state: 'guest',
      prepareScreen: expireSessionAtCheckout,
    },
    { ...checkout, name: 'checkout-delivery', prepareScreen: chooseDelivery },
    {
      ...checkout,
      name: 'checkout-requests',
      async prepareScreen(app) {
        await openCheckout(app);
        await app.pressControl(/cilantro|고수/);
        await app.page.getByLabel(app.t('checkout.note')).scrollIntoViewIfNeeded();
      },
    },
    {
      ...checkout,
      name: 'delivery-pin',
      route: 'DeliveryPin',
      async prepareScreen(app) {
        await openDeliveryPin(app);
        await app.page.getByTestId('map').click();
      },
    },
    {
      ...checkout,
      name: 'delivery-pin-denied',
      route: 'DeliveryPin',
      state: 'denied',
      conditions: { locationPermission: 'denied' },
      async prepareScreen(app) {
        await openDeliveryPin(app);
        await app.pressControl(app.t('map.useMyLocation'));
      },
    },
    {
      name: 'order',
      route: 'Order',
      user: 'traveler',
      link: buildRecordLink('orders', { number: 'A-27' }),
      otherStates: [...QUERY_STATES, 'guest'],
    },
    { ...newOrder, name: 'order-unpaid', link: buildOrderLink({}) },
    qrOrder,
    {
      ...qrOrder,
      name: 'order-qr-denied',
      state: 'denied',
      conditions: { photoPermission: 'denied' },
      prepareScreen: pressTranslated('payments.saveQr'),
    },
    {
      ...newOrder,
      name: 'order-dispatched',
      link: buildOrderLink({
        paymentMethod: 'cash',
        fields: { mode: 'delivery', address: 'Asok Garden Residence, room 1204' },
        changes: [{ status: 'accepted' }, { status: 'ready' }],
      }),
    },
    {
      ...newOrder,
      name: 'order-refund-due',
      link: buildOrderLink({
        paymentMethod: 'bankQr',
        changes: [
          { status: 'accepted' },
          { paymentStatus: 'paid' },
          {
            status: 'cancelled',
            statusReason: 'soldOut',
            statusNote: '오징어가 다 떨어졌어요. 죄송해요!',
          },
        ],
      }),
    },
    {
      ...newOrder,
      name: 'order-long-content',
      link: async ({ server, user }) =>
        `/orders/${(await testStores.createOrder(user, await createLongContentStore(server))).id}`,
    },
    { ...orders, otherStates: [...LIST_STATES, 'guest'] },
    {
      ...store,
      name: 'reservation-form',
      route: 'ReservationForm',
      link: buildStoreLink('연꽃 스파 Lotus Spa', '/reserve'),
      otherStates: QUERY_STATES,
    },
    { ...reservation, otherStates: [...QUERY_STATES, 'guest'] },
    {
      ...reservation,
      name: 'reservation-requested',
      user: createUser,
      link: buildReservationLink(),
    },
    {
      ...reservation,
      name: 'reservation-declined',
      user: createUser,
      link: buildReservationLink({ status: 'declined', statusReason: 'fullyBooked' }),
    },
    { ...reservations, otherStates: [...LIST_STATES, 'guest'] },
  ],
};
