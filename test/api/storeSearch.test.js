// These searches have enough stores for a full sample, so that they use both plans.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SAMPLE_SIZE } from '@majung/backend/models/fragments/searchPlan.js';
import { buildSearchColumns } from '@majung/backend/models/fragments/textSearch.js';
import { getDistanceKm } from '@majung/common/rules/geo.js';
import sortBy from 'lodash-es/sortBy.js';
import times from 'lodash-es/times.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { SUKHUMVIT } from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const ALWAYS_PROMOTED = '{(,)}';
const QUERY_BY_DESCRIPTION = {
  'a common term': 'noodle',
  'a rare term': 'bakery',
  'a term that is common only at the end of the list': 'massage',
};

const server = await setUpTestServer();
const [viewer, owner, blockedOwner] = await server.createUsers(3);
await viewer.put(`/blocks/${blockedOwner.id}`);

function getStoreName(index) {
  if (index % 90 === 0) return 'Bakery';
  if (index >= SAMPLE_SIZE - 25) return 'Massage';
  return index % 30 === 0 ? 'Noodle' : 'Grocery';
}

function buildStoreRow(index) {
  const name = getStoreName(index);
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    ownerId: index % 7 === 6 ? blockedOwner.id : owner.id,
    name,
    category: 'other',
    lat: SUKHUMVIT.lat + index / 10_000,
    lng: SUKHUMVIT.lng,
    countryCode: 'TH',
    timeZone: 'Asia/Bangkok',
    currency: 'THB',
    offers: {},
    status: 'approved',
    popularity: SAMPLE_SIZE - index,
    promotionPeriods: index % 4 === 2 ? ALWAYS_PROMOTED : '{}',
    createdAt: new Date(),
    ...buildSearchColumns([name]),
  };
}

const stores = times(SAMPLE_SIZE, buildStoreRow);
await server.database('businesses').insert(stores);

const listMatches = (query) =>
  stores.filter(({ ownerId, searchText }) => ownerId === owner.id && searchText === query);
const listIds = (rows) => rows.map(({ id }) => id);

function getTier(store) {
  return store.promotionPeriods === ALWAYS_PROMOTED && getDistanceKm(SUKHUMVIT, store) <= 5 ? 0 : 1;
}

for (const [description, query] of Object.entries(QUERY_BY_DESCRIPTION)) {
  test(`a nearby search for ${description} lists promoted stores first, then by distance`, async () => {
    const ids = await fetchAllIds(viewer, '/businesses', { ...SUKHUMVIT, query, limit: 3 });
    assert.deepEqual(ids, listIds(sortBy(listMatches(query), getTier)));
  });

  test(`a search without a position for ${description} lists by popularity`, async () => {
    const ids = await fetchAllIds(viewer, '/businesses', { countryCode: 'TH', query, limit: 3 });
    assert.deepEqual(ids, listIds(listMatches(query)));
  });
}
