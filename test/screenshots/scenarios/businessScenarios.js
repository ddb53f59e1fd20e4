import { MINUTE_MS } from '@majung/common/rules/dates.js';
import {
  advanceOrder,
  buildDailyHours,
  createOrder,
  createStore,
  payOrder,
  setUpOrder,
} from '../../support/storeFixtures.js';
import { LIST_STATES, QUERY_STATES } from '../states.js';

const GATE_STATES = [...QUERY_STATES, 'guest'];
const LONG_STORE_FIELDS = {
  name: '다낭 미케비치 원조 할머니 숯불갈비와 해산물 전문점 안트엉 2호점',
  lat: 16.05,
  lng: 108.245,
  currency: 'VND',
  bankQr: { scheme: 'vietQr', bankBin: '970424', accountNumber: '0000000000' },
  dish: {
    name: 'Charcoal-grilled lobster and short rib platter for the whole family',
    localName: 'Mẹt tôm hùm và sườn nướng than',
    price: '12500000',
  },
};

const createOwner =
  (storeFields) =>
  async ({ server }) =>
    (await createStore(server, storeFields)).owner;

async function createOwnerInEveryState({ server, users }) {
  const owner = await server.createUser();
  const storeStates = [
    { name: LONG_STORE_FIELDS.name, status: 'approved' },
    {
      name: 'Seoul Table Silom',
      status: 'suspended',
      statusNote: 'Paid orders were not delivered.',
    },
    { name: 'Seoul Table Thonglor', status: 'pending' },
    { name: 'Seoul Table Ari', status: 'rejected', statusNote: 'Please add the street address.' },
  ];
  for (const { name, ...body } of storeStates) {
    const { business } = await createStore(server, { owner, name });
    await users.admin.api.patch(`/admin/businesses/${business.id}`, { body });
  }
  return owner;
}

async function createOwnerAwaitingTransfer({ server }) {
  const store = await createStore(server, LONG_STORE_FIELDS);
  const customer = await server.createUser({ displayName: 'Maximiliana Wolfeschlegelstein' });
  const order = await createOrder(customer, store, {
    items: [{ menuItemId: store.menuItem.id, qty: 12 }],
    mode: 'delivery',
    address: 'Ocean Villa Resort, Tower B, 38th floor, room 3812, Võ Nguyên Giáp',
    phone: '090 000 0128',
  });
  await payOrder(customer, order, 'bankQr');
  await advanceOrder(store.owner, order, 'accepted');
  return store.owner;
}

async function createOwnerWithExpiringOrder({ server }) {
  const { owner, order } = await setUpOrder(server);
  const createdAt = new Date(server.clock.now() - 11 * MINUTE_MS);
  await server.database('orders').where({ id: order.id }).update({ createdAt });
  return owner;
}

/** Returns a scenario for `linkSuffix` under the console of the user's store. */
function buildOwnerScenario(name, route, linkSuffix, options) {
  async function buildLink({ server, user }) {
    const { id } = await server.database('businesses').where({ ownerId: user.id }).first('id');
    return `/business/${id}${linkSuffix}`;
  }
  return { name, route, user: 'owner', link: buildLink, ...options };
}

const buildConsoleScenario = (name, tab, options) =>
  buildOwnerScenario(`console-${name}`, 'BusinessConsole', `?tab=${tab}`, options);

const pressLabels =
  (...labelKeys) =>
  async (app) => {
    for (const labelKey of labelKeys) await app.pressControl(app.t(labelKey));
  };

function buildReviewScenario(name, { route = 'AdminBusiness', linkSuffix = '', ...options } = {}) {
  async function buildLink({ user }) {
    const { items } = await user.api.get('/admin/businesses', { query: { status: 'pending' } });
    return `/admin/businesses/${items[0].id}${linkSuffix}`;
  }
  return { name, route, user: 'admin', link: buildLink, ...options };
}

const REGISTRATION = { route: 'BusinessRegistration', link: '/business/new', user: 'traveler' };
const ADMIN_LIST = { route: 'AdminBusinesses', link: '/admin/businesses', user: 'admin' };

export default {
  name: 'business',
  seeds: ['stores'],
  scenarios: [
    { name: 'introduction', route: 'MyBusinesses', link: '/business' },
    { name: 'my-stores', route: 'MyBusinesses', link: '/business', user: createOwnerInEveryState },
    {
      name: 'my-store-pending',
      route: 'MyBusinesses',
      link: '/business',
      user: createOwner({ status: 'pending' }),
      otherStates: LIST_STATES,
    },
    { name: 'registration', ...REGISTRATION, otherStates: ['guest'] },
    {
      name: 'registration-location',
      ...REGISTRATION,
      async prepareScreen(app) {
        await app.enterText(app.t('businessForm.name'), 'Mapo Galbi');
        await app.pressControl(app.t('common.continue'));
        await app.page.getByTestId('map').waitFor();
        await app.pressControl(app.t('common.continue'));
      },
    },
    buildConsoleScenario('orders', 'orders', { otherStates: GATE_STATES }),
    ...['reservations', 'menu', 'promotions'].map((tab) => buildConsoleScenario(tab, tab)),
    ...['orders', 'reservations', 'menu', 'promotions'].map((tab) =>
      buildConsoleScenario(`${tab}-empty`, tab, { user: createOwner(), state: 'empty' }),
    ),
    buildConsoleScenario('expiring', 'orders', { user: createOwnerWithExpiringOrder }),
    buildConsoleScenario('pending', 'menu', {
      user: createOwner({ ...LONG_STORE_FIELDS, status: 'pending' }),
    }),
    buildConsoleScenario('completed', 'orders', {
      prepareScreen: pressLabels('queue.groups.completed'),
    }),
    buildConsoleScenario('rejection', 'orders', {
      prepareScreen: pressLabels('queue.refusal.rejected.action', 'queue.refusal.reasons.tooBusy'),
    }),
    buildConsoleScenario('long-order', 'orders', { user: createOwnerAwaitingTransfer }),
    buildConsoleScenario('transfer', 'orders', {
      user: createOwnerAwaitingTransfer,
      prepareScreen: pressLabels('queue.payment.paid.action'),
    }),
    buildConsoleScenario('cancellation', 'orders', {
      user: createOwnerAwaitingTransfer,
      async prepareScreen(app) {
        await app.pressControl(/^A-1/);
        await app.pressControl(app.t('queue.refusal.cancelled.action'));
      },
    }),
    buildOwnerScenario('form-menu-item', 'MenuItemForm', '?tab=menu', {
      prepareScreen: (app) => app.pressControl(/^Kimchi stew/),
    }),
    buildOwnerScenario('form-new-item', 'MenuItemForm', '/menu-item', { otherStates: GATE_STATES }),
    buildOwnerScenario('form-new-item-denied', 'MenuItemForm', '/menu-item', {
      state: 'denied',
      conditions: { photoPermission: 'denied' },
      prepareScreen: pressLabels('media.addPhotos'),
    }),
    buildOwnerScenario('menu-sort', 'MenuSort', '/menu-sort-order', { otherStates: GATE_STATES }),
    buildOwnerScenario('form-promotion', 'PromotionForm', '/promotion', {
      otherStates: GATE_STATES,
    }),
    buildOwnerScenario('settings', 'BusinessSettings', '/settings', { otherStates: GATE_STATES }),
    buildOwnerScenario('settings-services', 'BusinessForm', '/settings/services', {
      otherStates: GATE_STATES,
    }),
    buildOwnerScenario('settings-hours', 'BusinessForm', '/settings/hours', {
      user: createOwner({ hours: buildDailyHours('17:00', '02:00') }),
    }),
    buildOwnerScenario('payment-details', 'PaymentDetails', '/payment-details', {
      user: createOwner(LONG_STORE_FIELDS),
      otherStates: GATE_STATES,
    }),
    buildOwnerScenario('payment-code', 'PaymentDetails', '/payment-details', {
      user: createOwner(),
      async prepareScreen(app) {
        await app.enterText(app.t('paymentDetails.promptPayId.label'), '081 000 0128');
        await app.pressControl(app.t('paymentDetails.submit'));
        await app.waitForText(app.t('paymentDetails.codeTitle'));
      },
    }),
    { name: 'admin-stores', ...ADMIN_LIST, otherStates: [...LIST_STATES, 'guest'] },
    buildReviewScenario('admin-store', { otherStates: GATE_STATES }),
    buildReviewScenario('admin-store-rejection', {
      prepareScreen: pressLabels('adminBusinesses.decisions.rejected.action'),
    }),
    buildReviewScenario('admin-store-edit', {
      route: 'AdminBusinessForm',
      linkSuffix: '/details',
      otherStates: GATE_STATES,
    }),
  ],
};
