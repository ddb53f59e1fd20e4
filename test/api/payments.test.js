import assert from 'node:assert/strict';
import { test } from 'node:test';
import decodeQr from 'jsqr';
import sharp from 'sharp';
import { fetchAllIds } from '../support/pagedLists.js';
import {
  advanceOrder,
  buildOrderBody,
  fetchOrder,
  payOrder,
  PROMPT_PAY_DETAILS,
  settleCharges,
  setUpOrder,
  setUpStore,
} from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const { adapters } = server.context;
const { paymentProvider } = adapters;

// Each test has its own price, which identifies its charges. The fake's outcome follows the cents.
const setUpOrderCosting = (price) => setUpOrder(server, { dish: { price } });
const listCharges = (price) =>
  paymentProvider.listCharges().filter(({ amount }) => amount === price);
const confirmPayment = (owner, order, paymentStatus) =>
  owner.patch(`/orders/${order.id}/payment`).send({ paymentStatus });

async function setUpQrOrder() {
  const store = await setUpOrder(server, { bankQr: PROMPT_PAY_DETAILS });
  await payOrder(store.customer, store.order, 'bankQr').expect(200);
  return store;
}

test('repeated order and payment requests give one order, one charge and one paymentRef', async () => {
  const store = await setUpStore(server, { dish: { price: '101.00' } });
  const body = buildOrderBody(store);
  async function orderAndPay() {
    const { body: order } = await store.customer.post('/orders').send(body).expect(201);
    return (await payOrder(store.customer, order, 'card').expect(200)).body.paymentRef;
  }
  const paymentRefs = [...(await Promise.all([1, 2, 3].map(orderAndPay))), await orderAndPay()];
  assert.equal((await fetchAllIds(store.customer, '/orders')).length, 1);
  assert.equal(listCharges('101.00').length, 1);
  assert.deepEqual([...new Set(paymentRefs)], [listCharges('101.00')[0].paymentRef]);
});

test('a repeated cash payment keeps its paymentRef', async () => {
  const { customer, order } = await setUpOrder(server);
  const { body } = await payOrder(customer, order, 'cash');
  assert.match(body.paymentRef, /^MJ A1 /);
  assert.deepEqual((await payOrder(customer, order, 'cash')).body, body);
});

test('cash counts as paid only at hand-over', async () => {
  const { owner, customer, order } = await setUpOrder(server);
  const paymentStatuses = [(await payOrder(customer, order, 'cash')).body.paymentStatus];
  for (const status of ['accepted', 'ready', 'delivered'])
    paymentStatuses.push((await advanceOrder(owner, order, status)).paymentStatus);
  assert.deepEqual(paymentStatuses, ['pending', 'pending', 'pending', 'paid']);
});

test('an owner cannot mark cash as paid before hand-over', async () => {
  const { owner, customer, order } = await setUpOrder(server);
  await payOrder(customer, order, 'cash');
  await advanceOrder(owner, order, 'accepted', 'ready');
  await confirmPayment(owner, order, 'paid').expect(409);
});

test('without a provider, as in production, a card is refused', async (t) => {
  adapters.paymentProvider = null;
  t.after(() => Object.assign(adapters, { paymentProvider }));
  const { customer, order } = await setUpOrder(server);
  assert.equal((await payOrder(customer, order, 'card')).body.code, 'PAYMENT_METHOD_UNAVAILABLE');
});

test('after a declined card the customer can pay cash', async () => {
  const { customer, order } = await setUpOrderCosting('102.01');
  await payOrder(customer, order, 'card').expect(402);
  assert.equal((await payOrder(customer, order, 'cash')).body.paymentStatus, 'pending');
});

test('a retry after a timeout finds the first charge', async () => {
  const { customer, order } = await setUpOrderCosting('103.02');
  await payOrder(customer, order, 'card').expect(504);
  assert.equal((await payOrder(customer, order, 'card')).body.paymentStatus, 'paid');
  assert.equal(listCharges('103.02').length, 1);
});

test('the method cannot change while a charge is unsettled', async () => {
  const { customer, order } = await setUpOrderCosting('104.02');
  await payOrder(customer, order, 'card').expect(504);
  assert.equal((await payOrder(customer, order, 'cash')).body.code, 'PAYMENT_IN_PROGRESS');
});

test('a charge that never reached the provider settles as declined', async (t) => {
  const { customer, order } = await setUpOrderCosting('105.00');
  t.mock.method(paymentProvider, 'createCharge', () => Promise.reject(new Error('ECONNREFUSED')));
  await payOrder(customer, order, 'card').expect(504);
  await settleCharges(server);
  assert.equal((await fetchOrder(customer, order)).paymentStatus, 'declined');
});

test('an unrecorded charge of an order that was cancelled meanwhile is refunded', async () => {
  const { customer, order } = await setUpOrderCosting('106.02');
  await payOrder(customer, order, 'card').expect(504);
  await advanceOrder(customer, order, 'cancelled');
  await settleCharges(server);
  await server.runQueuedJobs();
  assert.deepEqual(
    listCharges('106.02').map(({ isRefunded }) => isRefunded),
    [true],
  );
});

test('a rejected card order is refunded', async () => {
  const { owner, customer, order } = await setUpOrderCosting('107.00');
  await payOrder(customer, order, 'card').expect(200);
  await advanceOrder(owner, order, 'rejected');
  await server.runQueuedJobs();
  assert.equal((await fetchOrder(customer, order)).paymentStatus, 'refunded');
});

test('a cancelled order cannot be charged', async () => {
  const { customer, order } = await setUpOrderCosting('108.00');
  await advanceOrder(customer, order, 'cancelled');
  await payOrder(customer, order, 'card').expect(409);
  assert.deepEqual(listCharges('108.00'), []);
});

test('the bank QR is withheld until the order is accepted', async () => {
  const { customer, order } = await setUpQrOrder();
  await customer.get(`/orders/${order.id}/payment-qr`).expect(409);
});

test("the QR image decodes to a payload with the order's total", async () => {
  const { owner, customer, order } = await setUpQrOrder();
  await advanceOrder(owner, order, 'accepted');
  const { body } = await customer.get(`/orders/${order.id}/payment-qr`).expect(200);
  const { data, info } = await sharp(Buffer.from(body.pngBase64, 'base64'))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  assert.equal(decodeQr(new Uint8ClampedArray(data), info.width, info.height).data, body.payload);
  assert.match(body.payload, /5406220\.00/);
});

test('a transfer is paid only once the owner confirms it', async () => {
  const { owner, order } = await setUpQrOrder();
  const deliveredOrder = await advanceOrder(owner, order, 'accepted', 'ready', 'delivered');
  const { body } = await confirmPayment(owner, order, 'paid');
  assert.deepEqual([deliveredOrder.paymentStatus, body.paymentStatus], ['pending', 'paid']);
});

test('a cancelled transfer stays a refund due until the owner returns it', async () => {
  const { owner, customer, order } = await setUpQrOrder();
  await advanceOrder(owner, order, 'accepted');
  await confirmPayment(owner, order, 'paid');
  await advanceOrder(owner, order, 'cancelled');
  await server.runQueuedJobs();
  assert.equal((await fetchOrder(customer, order)).paymentStatus, 'refundDue');
  assert.equal((await confirmPayment(owner, order, 'refunded')).body.paymentStatus, 'refunded');
});

test('a transfer confirmed after the cancellation is a refund due', async () => {
  const { owner, order } = await setUpQrOrder();
  await advanceOrder(owner, order, 'accepted', 'cancelled');
  assert.equal((await confirmPayment(owner, order, 'paid')).body.paymentStatus, 'refundDue');
});

test('a transfer cannot change to cash once the order is ready', async () => {
  const { owner, customer, order } = await setUpQrOrder();
  await advanceOrder(owner, order, 'accepted', 'ready');
  assert.equal((await payOrder(customer, order, 'cash')).body.code, 'ORDER_STATUS_CONFLICT');
});

test('an unpaid transfer keeps its QR after hand-over', async () => {
  const { owner, customer, order } = await setUpQrOrder();
  await advanceOrder(owner, order, 'accepted', 'ready', 'delivered');
  await customer.get(`/orders/${order.id}/payment-qr`).expect(200);
});
