import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, MINUTE_MS } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';

export const SUKHUMVIT = { lat: 13.7372, lng: 100.5588 };
export const PROMPT_PAY_DETAILS = { scheme: 'promptPay', promptPayId: '0000000000000' };

export function buildDailyHours(opensAt, closesAt) {
  return Array.from({ length: 7 }, (_value, weekday) => ({ weekday, opensAt, closesAt }));
}

export function buildBusinessBody(fields) {
  return {
    clientId: randomUUID(),
    name: 'Seoul Table',
    category: 'restaurant',
    ...SUKHUMVIT,
    offers: { takeout: true, delivery: true, reservation: true },
    currency: 'THB',
    ...fields,
  };
}

export async function createMenuItem({ owner, business }, fields) {
  const body = { clientId: randomUUID(), name: 'Kimchi stew', price: '220', ...fields };
  return (await owner.post(`/businesses/${business.id}/menu-items`).send(body).expect(201)).body;
}

/** Resolves to `{ owner, business, menuItem }`: an approved, always open store with one dish. */
export async function createStore(
  server,
  { owner: givenOwner, status = 'approved', bankQr, dish, ...fields } = {},
) {
  const owner = givenOwner ?? (await server.createUser());
  const { body: business } = await owner
    .post('/businesses')
    .send(buildBusinessBody(fields))
    .expect(201);
  await server
    .database('businesses')
    .where({ id: business.id })
    .update({ status, bankQr: bankQr && JSON.stringify(bankQr) });
  return { owner, business, menuItem: await createMenuItem({ owner, business }, dish) };
}

/** The promotion runs today and tomorrow. */
export function buildPromotionBody(server, fields) {
  const startDate = getZonedDate(server.clock.now(), 'Asia/Bangkok');
  return {
    clientId: randomUUID(),
    text: 'Free dumplings',
    startDate,
    endDate: addDays(startDate, 1),
    ...fields,
  };
}

export async function createPromotion(server, { owner, business }, fields) {
  const body = buildPromotionBody(server, fields);
  return (await owner.post(`/businesses/${business.id}/promotions`).send(body).expect(201)).body;
}

export function buildOrderBody({ business, menuItem }, fields) {
  return {
    clientId: randomUUID(),
    businessId: business.id,
    items: [{ menuItemId: menuItem.id, qty: 1 }],
    mode: 'takeout',
    ...fields,
  };
}

export async function createOrder(customer, store, fields) {
  return (await customer.post('/orders').send(buildOrderBody(store, fields)).expect(201)).body;
}

export function payOrder(customer, order, paymentMethod) {
  return customer.post(`/orders/${order.id}/pay`).send({ paymentMethod });
}

/** Runs the job that resolves each charge whose outcome the provider has not reported. */
export async function settleCharges(server) {
  server.clock.advanceTime(2 * MINUTE_MS);
  await server.runJob('settle-charges');
}

/** Moves `order` through `statuses` as `user`, and resolves to its last state. */
export async function advanceOrder(user, order, ...statuses) {
  let response;
  for (const status of statuses)
    response = await user.patch(`/orders/${order.id}`).send({ status }).expect(200);
  return response.body;
}

export function buildReservationBody(server, { business }, fields) {
  const at = new Date(server.clock.now().getTime() + DAY_MS).toISOString();
  return { clientId: randomUUID(), businessId: business.id, at, partySize: 2, ...fields };
}

export async function createReservation(server, customer, store, fields) {
  const body = buildReservationBody(server, store, fields);
  return (await customer.post('/reservations').send(body).expect(201)).body;
}

/** Resolves to a new store's `{ owner, business, menuItem }` with a new `customer`. */
export async function setUpStore(server, storeFields) {
  const [store, customer] = await Promise.all([
    createStore(server, storeFields),
    server.createUser(),
  ]);
  return { ...store, customer };
}

/** `setUpStore`, with the customer's placed `order`. */
export async function setUpOrder(server, storeFields) {
  const store = await setUpStore(server, storeFields);
  return { ...store, order: await createOrder(store.customer, store) };
}

export async function fetchOrder(user, order) {
  return (await user.get(`/orders/${order.id}`).expect(200)).body;
}
