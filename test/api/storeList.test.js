import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { EARTH_RADIUS_KM } from '@majung/common/rules/geo.js';
import { fetchAllIds } from '../support/pagedLists.js';
import {
  advanceOrder,
  buildDailyHours,
  createOrder,
  createPromotion,
  createStore,
  SUKHUMVIT,
} from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const server = await setUpTestServer();

beforeEach(() => server.database('businesses').delete());

function createStoreAt(distanceKm) {
  return createStore(server, {
    name: `${distanceKm} km`,
    lat: SUKHUMVIT.lat + distanceKm / KM_PER_DEGREE,
  });
}

async function fetchNames(query, client = server.guest) {
  const { body } = await client.get('/businesses').query(query).expect(200);
  return body.items.map(({ name }) => name);
}

for (const status of ['pending', 'rejected', 'suspended']) {
  test(`a ${status} business is not listed`, async () => {
    const { owner } = await createStore(server, { status });
    assert.deepEqual([await fetchNames(SUKHUMVIT, owner), await fetchNames({}, owner)], [[], []]);
  });
}

test('a promoted store at 4.9 km leads, and one at 5.1 km does not', async () => {
  await createStoreAt(0.3);
  await createPromotion(server, await createStoreAt(4.9));
  await createPromotion(server, await createStoreAt(5.1));
  assert.deepEqual(await fetchNames(SUKHUMVIT), ['4.9 km', '0.3 km', '5.1 km']);
});

test('paging lists every store once, also at equal distances', async () => {
  const stores = await Promise.all([1, 1, 1, 1, 2, 4.9, 4.9, 5.1, 8].map(createStoreAt));
  for (const index of [0, 5, 6, 7]) await createPromotion(server, stores[index]);
  const ids = await fetchAllIds(server.guest, '/businesses', { ...SUKHUMVIT, limit: 2 });
  assert.deepEqual(ids.toSorted(), stores.map(({ business }) => business.id).sort());
});

test('a promotion deleted between two pages does not repeat its store', async () => {
  const [, promotedStore] = await Promise.all([1, 2].map(createStoreAt));
  const promotion = await createPromotion(server, promotedStore);
  const { body: firstPage } = await server.guest
    .get('/businesses')
    .query({ ...SUKHUMVIT, limit: 1 });
  server.clock.advanceTime(1000);
  await promotedStore.owner.delete(`/promotions/${promotion.id}`).expect(204);
  assert.deepEqual(await fetchNames({ ...SUKHUMVIT, cursor: firstPage.nextCursor }), ['1 km']);
});

test("a promotion runs from midnight to midnight in the store's time zone", async () => {
  server.clock.setTime('2027-03-01T12:00:00+07:00');
  await createPromotion(server, await createStore(server), {
    startDate: '2027-03-02',
    endDate: '2027-03-03',
  });
  const endDates = [];
  for (const time of ['01T23:50', '02T00:00', '03T23:50', '04T00:00']) {
    server.clock.setTime(`2027-03-${time}:00+07:00`);
    endDates.push(
      (await server.guest.get('/businesses').query(SUKHUMVIT)).body.items[0].promoUntil,
    );
  }
  assert.deepEqual(endDates, [null, '2027-03-03', '2027-03-03', null]);
});

test("without a position, the current country's stores come by popularity", async () => {
  const customer = await server.createUser({ currentCountry: 'TH' });
  const popularStore = await createStore(server, { name: 'Popular' });
  await createStore(server, { name: 'New' });
  await createStore(server, { name: 'In Da Nang', lat: 16.06, lng: 108.22 });
  await advanceOrder(
    popularStore.owner,
    await createOrder(customer, popularStore),
    'accepted',
    'ready',
    'delivered',
  );
  assert.deepEqual(await fetchNames({}, customer), ['Popular', 'New']);
});

for (const query of ['baan', '국수', 'PHO BO']) {
  test(`the search "${query}" finds a store by its name or a dish`, async () => {
    await createStore(server);
    await createStore(server, {
      name: 'Baan Noodle',
      dish: { name: '소고기쌀국수', localName: 'Phở bò' },
    });
    assert.deepEqual(await fetchNames({ ...SUKHUMVIT, query }), ['Baan Noodle']);
  });
}

test('paging a search lists every match once, nearest first', async () => {
  const stores = await Promise.all([1, 2, 3, 4, 5].map(createStoreAt));
  const ids = await fetchAllIds(server.guest, '/businesses', {
    ...SUKHUMVIT,
    query: 'kimchi',
    limit: 2,
  });
  assert.deepEqual(
    ids,
    stores.map(({ business }) => business.id),
  );
});

test('a deleted dish no longer finds its store', async () => {
  const { owner, menuItem } = await createStore(server);
  await owner.delete(`/menu-items/${menuItem.id}`).expect(204);
  assert.deepEqual(await fetchNames({ query: 'kimchi' }), []);
});

test('the category filter keeps only that category', async () => {
  await createStore(server);
  await createStore(server, { name: 'Roasters', category: 'cafe' });
  assert.deepEqual(await fetchNames({ ...SUKHUMVIT, category: 'cafe' }), ['Roasters']);
});

test('the service filter keeps only stores that offer it', async () => {
  await createStore(server);
  await createStore(server, { name: 'Roasters', offers: { takeout: true } });
  assert.deepEqual(await fetchNames({ ...SUKHUMVIT, service: 'delivery' }), ['Seoul Table']);
});

test("open now includes Saturday's hours past midnight", async () => {
  await createStore(server, { hours: buildDailyHours('11:00', '22:00') });
  await createStore(server, {
    name: 'Pocha',
    hours: [{ weekday: 6, opensAt: '18:00', closesAt: '02:00' }],
  });
  server.clock.setTime('2027-01-10T01:30:00+07:00');
  assert.deepEqual(await fetchNames({ ...SUKHUMVIT, openNow: true }), ['Pocha']);
});

test("a blocked owner's store is not listed", async () => {
  const [{ owner }, customer] = await Promise.all([createStore(server), server.createUser()]);
  await customer.put(`/blocks/${owner.id}`);
  assert.deepEqual(await fetchNames(SUKHUMVIT, customer), []);
});

test('a latitude without a longitude is refused', async () => {
  await server.guest.get('/businesses').query({ lat: 13 }).expect(400);
});
