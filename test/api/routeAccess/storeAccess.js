import { randomUUID } from 'node:crypto';
import * as storeFixtures from '../../support/storeFixtures.js';
import { requestFreshCode } from '../../support/userFixtures.js';
import { allowAdmin, allowEveryone, allowOwner, allowSignedIn } from './expectations.js';

const allowParties = ({ user = 200, owner = 200 } = {}) => ({
  guest: 401,
  user,
  otherUser: 404,
  owner,
  admin: 404,
});

/** `createRecord` and `buildBody` receive the callers, `server` and `store`. The record gives `:id`. */
function defineAccess(
  expected,
  { status, createRecord = ({ store }) => store.business, buildBody } = {},
) {
  async function prepareRequest(callers) {
    const { server, owner } = callers;
    const store = await storeFixtures.createStore(server, {
      owner,
      status,
      bankQr: storeFixtures.PROMPT_PAY_DETAILS,
    });
    const { id } = await createRecord({ ...callers, store });
    return { params: { id }, body: await buildBody?.({ ...callers, store }) };
  }
  return { expected, prepareRequest };
}

const getMenuItem = ({ store }) => store.menuItem;
const createPromotion = ({ server, store }) => storeFixtures.createPromotion(server, store);
const buildPromotionBody = ({ server }) => storeFixtures.buildPromotionBody(server);
const createOrder = ({ user, store }) => storeFixtures.createOrder(user, store);
const createReservation = ({ server, user, store }) =>
  storeFixtures.createReservation(server, user, store);

async function createAcceptedQrOrder({ user, owner, store }) {
  const order = await storeFixtures.createOrder(user, store);
  await storeFixtures.payOrder(user, order, 'bankQr');
  return storeFixtures.advanceOrder(owner, order, 'accepted');
}

export default {
  'GET /businesses': { expected: allowEveryone() },
  'POST /businesses': {
    expected: allowSignedIn(201),
    prepareRequest: () => ({ body: storeFixtures.buildBusinessBody() }),
  },
  'GET /me/businesses': { expected: allowSignedIn() },
  'GET /businesses/:id': defineAccess(
    { guest: 404, user: 404, otherUser: 404, owner: 200, admin: 200 },
    { status: 'pending' },
  ),
  'PATCH /businesses/:id': defineAccess(allowOwner(), { buildBody: () => ({ isPaused: true }) }),
  'POST /businesses/:id/resubmission': defineAccess(allowOwner(), { status: 'rejected' }),
  'PUT /businesses/:id/payment-details': defineAccess(allowOwner(), {
    buildBody: async ({ server, owner }) => ({
      bankQr: null,
      code: await requestFreshCode(server, owner),
    }),
  }),
  'GET /businesses/:id/menu-items': defineAccess(allowEveryone()),
  'POST /businesses/:id/menu-items': defineAccess(allowOwner(201), {
    buildBody: () => ({ clientId: randomUUID(), name: 'Bibimbap', price: '200' }),
  }),
  'PUT /businesses/:id/menu-sort-order': defineAccess(allowOwner(), {
    buildBody: ({ store }) => ({ menuItemIds: [store.menuItem.id] }),
  }),
  'PATCH /menu-items/:id': defineAccess(allowOwner(), {
    createRecord: getMenuItem,
    buildBody: () => ({ price: '1' }),
  }),
  'DELETE /menu-items/:id': defineAccess(allowOwner(204), { createRecord: getMenuItem }),
  'GET /businesses/:id/promotions': defineAccess(allowOwner()),
  'POST /businesses/:id/promotions': defineAccess(allowOwner(201), {
    buildBody: buildPromotionBody,
  }),
  'PUT /promotions/:id': defineAccess(allowOwner(), {
    createRecord: createPromotion,
    buildBody: buildPromotionBody,
  }),
  'DELETE /promotions/:id': defineAccess(allowOwner(204), { createRecord: createPromotion }),
  'GET /admin/businesses': { expected: allowAdmin() },
  'PATCH /admin/businesses/:id': defineAccess(allowAdmin(), {
    status: 'pending',
    buildBody: () => ({ status: 'approved' }),
  }),

  'GET /orders': { expected: allowSignedIn() },
  'POST /orders': defineAccess(allowSignedIn(201), {
    buildBody: ({ store }) => storeFixtures.buildOrderBody(store),
  }),
  'GET /me/order-count': { expected: allowSignedIn() },
  'GET /orders/:id': defineAccess(allowParties(), { createRecord: createOrder }),
  'PATCH /orders/:id': defineAccess(allowParties({ user: 403 }), {
    createRecord: createOrder,
    buildBody: () => ({ status: 'accepted' }),
  }),
  'POST /orders/:id/pay': defineAccess(allowParties({ owner: 403 }), {
    createRecord: createOrder,
    buildBody: () => ({ paymentMethod: 'cash' }),
  }),
  'PATCH /orders/:id/payment': defineAccess(allowParties({ user: 403 }), {
    createRecord: createAcceptedQrOrder,
    buildBody: () => ({ paymentStatus: 'paid' }),
  }),
  'GET /orders/:id/payment-qr': defineAccess(allowParties(), {
    createRecord: createAcceptedQrOrder,
  }),
  'GET /businesses/:id/orders': defineAccess(allowOwner()),
  'GET /businesses/:id/summary': defineAccess(allowOwner()),

  'GET /reservations': { expected: allowSignedIn() },
  'POST /reservations': defineAccess(allowSignedIn(201), {
    buildBody: ({ server, store }) => storeFixtures.buildReservationBody(server, store),
  }),
  'GET /reservations/:id': defineAccess(allowParties(), { createRecord: createReservation }),
  'PATCH /reservations/:id': defineAccess(allowParties({ user: 403 }), {
    createRecord: createReservation,
    buildBody: () => ({ status: 'confirmed' }),
  }),
  'GET /businesses/:id/reservations': defineAccess(allowOwner()),
  'GET /businesses/:id/reservation-slots': {
    expected: allowEveryone(),
    async prepareRequest({ server }) {
      const { business } = await storeFixtures.createStore(server);
      return { params: { id: business.id }, query: { date: '2027-03-01' } };
    },
  },
};
