import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMenuItem, createStore } from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

/** The menu is Stew, Rice and Tea, in that order. */
async function createStoreWithMenu() {
  const store = await createStore(server, { dish: { name: 'Stew', section: 'Mains' } });
  const rice = await createMenuItem(store, { name: 'Rice', section: 'Mains' });
  const tea = await createMenuItem(store, { name: 'Tea', section: 'Drinks' });
  return { ...store, stew: store.menuItem, rice, tea };
}

function sortMenu({ owner, business }, menuItems) {
  return owner
    .put(`/businesses/${business.id}/menu-sort-order`)
    .send({ menuItemIds: menuItems.map(({ id }) => id) })
    .expect(200);
}

async function fetchMenuNames({ business }) {
  const { body } = await server.guest.get(`/businesses/${business.id}/menu-items`);
  return body.items.map(({ name }) => name);
}

test("customers get the menu in the owner's sort order", async () => {
  const store = await createStoreWithMenu();
  await sortMenu(store, [store.tea, store.rice, store.stew]);
  assert.deepEqual(await fetchMenuNames(store), ['Tea', 'Rice', 'Stew']);
});

test('a dish added after sorting comes last', async () => {
  const store = await createStoreWithMenu();
  await sortMenu(store, [store.tea, store.rice, store.stew]);
  await createMenuItem(store, { name: 'Cake' });
  assert.deepEqual(await fetchMenuNames(store), ['Tea', 'Rice', 'Stew', 'Cake']);
});

test('omitted dishes follow the listed ones', async () => {
  const store = await createStoreWithMenu();
  await sortMenu(store, [store.tea]);
  assert.deepEqual(await fetchMenuNames(store), ['Tea', 'Stew', 'Rice']);
});

test("ids of another store's dishes leave its menu unchanged", async () => {
  const [store, otherStore] = await Promise.all([createStoreWithMenu(), createStoreWithMenu()]);
  await sortMenu(store, [otherStore.tea, otherStore.rice, otherStore.stew]);
  assert.deepEqual(await fetchMenuNames(otherStore), ['Stew', 'Rice', 'Tea']);
});

test('a dish moved to another section comes last', async () => {
  const store = await createStoreWithMenu();
  await store.owner.patch(`/menu-items/${store.stew.id}`).send({ section: 'Drinks' }).expect(200);
  assert.deepEqual(await fetchMenuNames(store), ['Rice', 'Tea', 'Stew']);
});

test('a dish saved with the same section keeps its index', async () => {
  const store = await createStoreWithMenu();
  await store.owner.patch(`/menu-items/${store.stew.id}`).send({ section: 'Mains' }).expect(200);
  assert.deepEqual(await fetchMenuNames(store), ['Stew', 'Rice', 'Tea']);
});

test('a dish that sells out keeps its index', async () => {
  const store = await createStoreWithMenu();
  await store.owner.patch(`/menu-items/${store.stew.id}`).send({ available: false }).expect(200);
  assert.deepEqual(await fetchMenuNames(store), ['Stew', 'Rice', 'Tea']);
});
