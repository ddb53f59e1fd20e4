import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchAllIds } from '../support/pagedLists.js';
import { createReservation, setUpStore } from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

test("a store's reservations can be limited to unanswered requests", async () => {
  const store = await setUpStore(server);
  const unanswered = await createReservation(server, store.customer, store);
  const confirmed = await createReservation(server, store.customer, store);
  await store.owner.patch(`/reservations/${confirmed.id}`).send({ status: 'confirmed' });

  const path = `/businesses/${store.business.id}/reservations`;
  assert.deepEqual(await fetchAllIds(store.owner, path, { status: 'requested' }), [unanswered.id]);
});
