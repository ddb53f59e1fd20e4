import { setUpOrder } from './storeFixtures.js';

/** `setUpOrder`, with the order paid by bank transfer. */
export async function setUpTransferredOrder(server, storeFields) {
  const store = await setUpOrder(server, storeFields);
  await server
    .database('orders')
    .where({ id: store.order.id })
    .update({ paymentMethod: 'bankQr', paymentStatus: 'paid' });
  return store;
}
