import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchAllIds } from '../support/pagedLists.js';
import {
  buildBusinessBody,
  buildPromotionBody,
  createMenuItem,
  createStore,
  PROMPT_PAY_DETAILS,
} from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadFixtures.js';
import { listNotificationKinds, requestFreshCode } from '../support/userFixtures.js';

const server = await setUpTestServer();
const admin = await server.createUser({ role: 'admin' });

test('a registration is pending and gives the business role', async () => {
  const owner = await server.createUser();
  const { body } = await owner.post('/businesses').send(buildBusinessBody()).expect(201);
  assert.deepEqual([body.status, (await owner.get('/me')).body.role], ['pending', 'business']);
});

test('an admin who registers a store stays admin', async () => {
  await createStore(server, { owner: admin });
  assert.equal((await admin.get('/me')).body.role, 'admin');
});

test('a repeated registration stores one business', async () => {
  const owner = await server.createUser();
  const body = buildBusinessBody();
  await Promise.all([1, 2].map(() => owner.post('/businesses').send(body).expect(201)));
  assert.equal((await fetchAllIds(owner, '/me/businesses')).length, 1);
});

test('the country and time zone follow the position', async () => {
  const { owner, business } = await createStore(server);
  const { body } = await owner
    .patch(`/businesses/${business.id}`)
    .send({ lat: 16.06, lng: 108.22 });
  assert.deepEqual(
    [business, body].map(({ countryCode, timeZone }) => `${countryCode} ${timeZone}`),
    ['TH Asia/Bangkok', 'VN Asia/Ho_Chi_Minh'],
  );
});

test("beside a border, the owner's country takes precedence", async () => {
  const thanaleng = { lat: 17.885, lng: 102.712 };
  const { business } = await createStore(server, { ...thanaleng, countryCode: 'LA' });
  assert.equal(business.countryCode, 'LA');
});

test('beside a border, the time zone follows a corrected country', async () => {
  const laoCai = { lat: 22.5, lng: 103.97 };
  const { owner, business } = await createStore(server, { ...laoCai, countryCode: 'CN' });
  const { body } = await owner.patch(`/businesses/${business.id}`).send({ countryCode: 'VN' });
  assert.equal(body.timeZone, 'Asia/Ho_Chi_Minh');
});

test("a local phone number is read in the store's country", async () => {
  const { business } = await createStore(server, { phone: '02-000 0112' });
  assert.equal(business.phone, '+6620000112');
});

test("a price is read in the store's currency", async () => {
  const { menuItem } = await createStore(server, { currency: 'VND', dish: { price: '65.000đ' } });
  assert.deepEqual([menuItem.price, menuItem.currency], ['65000', 'VND']);
});

test('a negative price is refused', async () => {
  const { owner, menuItem } = await createStore(server);
  const { body } = await owner
    .patch(`/menu-items/${menuItem.id}`)
    .send({ price: '-5' })
    .expect(400);
  assert.deepEqual(body.details.issues, [{ field: 'price', reason: 'amountNegative' }]);
});

test('an edit keeps the fields that it omits', async () => {
  const { owner, business } = await createStore(server, { deliveryFee: '30', phone: '020000112' });
  const { body } = await owner.patch(`/businesses/${business.id}`).send({ isPaused: true });
  assert.deepEqual(body, { ...business, status: 'approved', isPaused: true });
});

test("an omitted delivery fee is zero with the currency's decimals", async () => {
  const { business } = await createStore(server, { deliveryFee: undefined });
  assert.equal(business.deliveryFee, '0.00');
});

test('the currency of a store with a menu cannot change', async () => {
  const { owner, business } = await createStore(server);
  const { body } = await owner.patch(`/businesses/${business.id}`).send({ currency: 'USD' });
  assert.equal(body.code, 'STORE_CURRENCY_LOCKED');
});

test('an owner cannot approve their own store', async () => {
  const { owner, business } = await createStore(server, { status: 'pending' });
  const { body } = await owner.patch(`/businesses/${business.id}`).send({ status: 'approved' });
  assert.equal(body.status, 'pending');
});

test('a rejection tells the owner why', async () => {
  const { owner, business } = await createStore(server, { status: 'pending' });
  await admin
    .patch(`/admin/businesses/${business.id}`)
    .send({ status: 'rejected', statusNote: 'Add an address' });
  assert.deepEqual(await listNotificationKinds(owner), ['businessRejected']);
  assert.equal((await owner.get(`/businesses/${business.id}`)).body.statusNote, 'Add an address');
});

test('a resubmitted store counts as pending in the admin summary', async () => {
  const { owner, business } = await createStore(server, { status: 'rejected' });
  const fetchCount = async () => (await admin.get('/admin/summary')).body.pendingBusinessCount;
  const previousCount = await fetchCount();
  await owner.post(`/businesses/${business.id}/resubmission`).expect(200);
  assert.equal(await fetchCount(), previousCount + 1);
});

test('a suspended store cannot be resubmitted', async () => {
  const { owner, business } = await createStore(server, { status: 'suspended' });
  await owner.post(`/businesses/${business.id}/resubmission`).expect(409);
});

test('an admin finds stores by status and name', async () => {
  const { business } = await createStore(server, { name: 'Mekong Deli', status: 'pending' });
  await createStore(server, { name: 'Mekong Grill' });
  assert.deepEqual(
    await fetchAllIds(admin, '/admin/businesses', { status: 'pending', query: 'mekong' }),
    [business.id],
  );
});

test('a fresh code lets the owner add a bank QR', async () => {
  const { owner, business } = await createStore(server);
  const code = await requestFreshCode(server, owner);
  const { body } = await owner
    .put(`/businesses/${business.id}/payment-details`)
    .send({ code, bankQr: PROMPT_PAY_DETAILS });
  assert.ok(body.paymentMethods.includes('bankQr'));
});

test('a used code cannot change payment details', async () => {
  const { owner, business } = await createStore(server);
  const code = await requestFreshCode(server, owner);
  await server.guest.post('/auth/verify').send({ email: owner.authId, code }).expect(200);
  const { body } = await owner
    .put(`/businesses/${business.id}/payment-details`)
    .send({ code, bankQr: PROMPT_PAY_DETAILS });
  assert.equal(body.code, 'CODE_EXPIRED');
});

test('an ordinary edit cannot change payment details', async () => {
  const { owner, business } = await createStore(server);
  const { body } = await owner
    .patch(`/businesses/${business.id}`)
    .send({ bankQr: PROMPT_PAY_DETAILS });
  assert.equal(body.bankQr, null);
});

test("a store's page does not reveal its bank account", async () => {
  const { business } = await createStore(server, { bankQr: PROMPT_PAY_DETAILS });
  const { text } = await server.guest.get(`/businesses/${business.id}`).expect(200);
  assert.doesNotMatch(text, /promptPayId/);
});

test("a dish's photo becomes public with its store", async () => {
  const store = await createStore(server, { status: 'pending' });
  const { photo } = await createMenuItem(store, {
    photoId: (await uploadPhoto(server, store.owner)).id,
  });
  await server.guest.get(`/media/${photo.id}/thumbnail`).expect(404);
  await admin.patch(`/admin/businesses/${store.business.id}`).send({ status: 'approved' });
  await server.guest.get(`/media/${photo.id}/thumbnail`).expect(200);
});

test('a promotion that has already ended is refused', async () => {
  const { owner, business } = await createStore(server);
  const promotion = buildPromotionBody(server, { startDate: '2020-01-01', endDate: '2020-01-02' });
  const { body } = await owner.post(`/businesses/${business.id}/promotions`).send(promotion);
  assert.equal(body.details.issues[0].reason, 'promotionEndsInPast');
});

test('a chat with the owner has the store as its subject', async () => {
  const [{ business }, customer] = await Promise.all([createStore(server), server.createUser()]);
  const { body } = await customer.post('/threads').send({ businessId: business.id });
  assert.deepEqual(
    [body.subject.title, body.subject.link],
    ['Seoul Table', `/stores/${business.id}`],
  );
});
