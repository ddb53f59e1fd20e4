import assert from 'node:assert/strict';
import { json as readJson } from 'node:stream/consumers';
import { test } from 'node:test';
import { createFakePaymentProvider } from '../../dev/fakes/fakePaymentProvider.js';
import { fetchOrder, payOrder, settleCharges, setUpOrder } from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { FAULT_ENTRY_PATH, startInstance } from './support/instance.js';
import { startPendingHttpServer } from './support/pendingHttpServer.js';

const paymentProvider = createFakePaymentProvider();
const server = await setUpTestServer({ adapters: { paymentProvider } });

const countCharges = ({ total }) =>
  paymentProvider.listCharges().filter(({ amount }) => amount === total).length;

/** Kills an instance that is waiting for the provider. `charge` is the request that it had sent. */
async function killDuringPayment(t, price) {
  const { customer, order } = await setUpOrder(server, { dish: { price } });
  const provider = await startPendingHttpServer(t);
  const instance = await startInstance(t, server, {
    entryPath: FAULT_ENTRY_PATH,
    settings: { PAYMENT_PROVIDER_URL: provider.url },
  });
  const paymentPromise = assert.rejects(payOrder(instance.createClient(customer), order, 'card'));
  const charge = await readJson((await provider.waitForRequest()).req);
  await Promise.all([instance.stop('SIGKILL'), paymentPromise]);
  return { customer, order, charge };
}

test('paying again after a kill does not charge twice', async (t) => {
  const { customer, order, charge } = await killDuringPayment(t, '110');
  await paymentProvider.createCharge(charge);

  const { body } = await payOrder(customer, order, 'card').expect(200);

  assert.equal(body.paymentStatus, 'paid');
  assert.equal(countCharges(order), 1);
});

test("a killed instance's charge is recorded without the customer's help", async (t) => {
  const { customer, order, charge } = await killDuringPayment(t, '120');
  await paymentProvider.createCharge(charge);

  await settleCharges(server);

  assert.equal((await fetchOrder(customer, order)).paymentStatus, 'paid');
  assert.equal(countCharges(order), 1);
});

test("a killed instance's charge that arrives after another payment takes no money", async (t) => {
  const { customer, order, charge } = await killDuringPayment(t, '130');
  await settleCharges(server);
  await payOrder(customer, order, 'card').expect(200);

  await paymentProvider.createCharge(charge);

  assert.equal(countCharges(order), 1);
});
