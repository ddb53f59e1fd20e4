import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildListingSearchColumns } from '@majung/backend/models/fragments/listingGrams.js';
import { SAMPLE_SIZE } from '@majung/backend/models/fragments/searchPlan.js';
import { BANGKOK_CITY_ID } from '../support/countryFixtures.js';
import { buildListingBody, createListing } from '../support/listingFixtures.js';
import { fetchAllPages } from '../support/pagedLists.js';
import { setUpTestServer } from '../support/testServer.js';

const CHIANG_MAI_CITY_ID = '1153671';
const QUERIES_BY_TITLE = {
  삼성중고냉장고팝니다: ['냉장고', '중고', '삼', '냉장고 삼성', '냉장고'.normalize('NFD')],
  ขายตู้เย็นมือสอง: ['ตู้เย็น', 'มือสอง'],
  ຂາຍຕູ້ເຢັນມືສອງ: ['ຕູ້ເຢັນ', 'ມື'],
  'Bán tủ lạnh cũ ở Đà Nẵng': ['tủ lạnh', 'TU LANH', 'da nang'],
  'Café-style REFRIGERATOR': ['refrigerator', 'frig', 'cafe style'],
  LG세탁기9kg: ['lg세탁', '9KG'],
};

const server = await setUpTestServer();
beforeEach(async () => {
  server.context.searchSampleCache.clear();
  await server.database('listings').delete();
  await server.database('rateObservations').delete();
});

/** Creates the listings in order, so that the last one is the latest. */
async function createListings(fieldsByTitle, sharedFields) {
  const author = await server.createUser();
  for (const [title, fields] of Object.entries(fieldsByTitle)) {
    server.clock.advanceTime(1000);
    await createListing(author, { title, ...sharedFields, ...fields });
  }
}

/** Inserts listings in Bangkok that are later than all others, the first title being the latest. */
async function insertLatestListings(titles) {
  const author = await server.createUser();
  const latestTimeMs = server.clock.now().getTime() + titles.length;
  const rows = titles.map((title, index) => {
    const listing = buildListingBody({ title, cityId: BANGKOK_CITY_ID });
    return {
      ...listing,
      ...buildListingSearchColumns(listing),
      authorId: author.id,
      createdAt: new Date(latestTimeMs - index),
    };
  });
  await server.database('listings').insert(rows);
}

/** Fills a search's sample with other listings, so that the search uses the n-gram index. */
const insertUnrelatedListings = () => insertLatestListings(Array(SAMPLE_SIZE).fill('침대'));

async function fetchTitles(query) {
  const pages = await fetchAllPages(server.guest, '/listings', { limit: 2, ...query });
  return pages.flatMap(({ items }) => items.map(({ title }) => title));
}

function storeKipRate(rate) {
  const fetchedAt = server.clock.now();
  return server
    .database('rateObservations')
    .insert({ currency: 'LAK', date: fetchedAt, rate, fetchedAt });
}

for (const [title, queries] of Object.entries(QUERIES_BY_TITLE)) {
  test(`substrings find only "${title}"`, async () => {
    await createListings(Object.fromEntries(Object.keys(QUERIES_BY_TITLE).map((key) => [key, {}])));
    await insertUnrelatedListings();
    for (const query of queries) assert.deepEqual(await fetchTitles({ query }), [title], query);
  });
}

test('the bigrams of a word do not match when they are apart', async () => {
  await createListings({ '냉장 보관한 장고': {} });
  await insertUnrelatedListings();
  assert.deepEqual(await fetchTitles({ query: '냉장고' }), []);
});

test('pattern characters match nothing', async () => {
  await createListings({ Lamp: {}, Sofa: {} });
  for (const query of ['%', '_', '\\'])
    assert.deepEqual(await fetchTitles({ query, limit: 1 }), [], query);
});

test("a search covers the section's text fields", async () => {
  await createListings({ 'Family car': { make: 'Honda', model: 'HR-V' } }, { type: 'usedCar' });
  assert.deepEqual(await fetchTitles({ query: 'honda hrv' }), ['Family car']);
});

test('a search follows an edit', async () => {
  const author = await server.createUser();
  const { id } = await createListing(author, { title: '소파' });
  await author.patch(`/listings/${id}`).send({ title: '침대' }).expect(200);
  assert.deepEqual(
    [await fetchTitles({ query: '소파' }), await fetchTitles({ query: '침대' })],
    [[], ['침대']],
  );
});

test('a search stays within the section, country and city', async () => {
  await createListings({
    'Sofa in Bangkok': { cityId: BANGKOK_CITY_ID },
    'Sofa in Chiang Mai': { cityId: CHIANG_MAI_CITY_ID },
    'Sofa in Laos': { countryCode: 'LA' },
    'Sofa mover': { type: 'job', cityId: BANGKOK_CITY_ID },
  });
  await insertUnrelatedListings();
  const query = { query: 'sofa', type: 'secondHand', countryCode: 'TH', cityId: BANGKOK_CITY_ID };
  assert.deepEqual(await fetchTitles(query), ['Sofa in Bangkok']);
});

test('paging lists each match once where a term turns from common to rare', async () => {
  const titles = Array.from(
    { length: SAMPLE_SIZE },
    (_, index) => `${index < 7 || index > 997 ? '소파' : '침대'} ${index}`,
  );
  await insertLatestListings(titles);
  assert.deepEqual(
    await fetchTitles({ query: '소파', limit: 1 }),
    titles.filter((title) => title.includes('소파')),
  );
});

test('a search finds a listing that is newer than its sample', async () => {
  await insertUnrelatedListings();
  await fetchTitles({ query: '소파' });
  await createListings({ 소파: {} });
  assert.deepEqual(await fetchTitles({ query: '소파' }), ['소파']);
});

test("a rare term's matches are filtered and sorted by price", async () => {
  await createListings({
    'Sofa 30': { price: '30' },
    'Sofa 10': { price: '10' },
    'Sofa 20': { price: '20' },
  });
  await insertUnrelatedListings();
  const query = {
    query: 'sofa',
    type: 'secondHand',
    countryCode: 'TH',
    sort: 'lowestPrice',
    priceMax: 25,
  };
  assert.deepEqual(await fetchTitles(query), ['Sofa 10', 'Sofa 20']);
});

test('choice and range filters combine', async () => {
  await createListings(
    {
      'Old diesel': { fuel: 'diesel', year: 2012 },
      'New diesel': { fuel: 'diesel', year: 2021 },
      'New hybrid': { fuel: 'hybrid', year: 2022 },
      Unspecified: {},
    },
    { type: 'usedCar' },
  );
  assert.deepEqual(await fetchTitles({ type: 'usedCar', fuel: 'diesel', yearMin: 2018 }), [
    'New diesel',
  ]);
});

test('jobs can be filtered by work-permit support', async () => {
  await createListings(
    { Supported: { hasWorkPermitSupport: true }, Unsupported: {} },
    { type: 'job' },
  );
  assert.deepEqual(await fetchTitles({ type: 'job', hasWorkPermitSupport: true }), ['Supported']);
});

test('a maximum price of zero lists free items', async () => {
  await createListings({ Free: { price: '0' }, Priced: { price: '10' }, Unpriced: {} });
  assert.deepEqual(await fetchTitles({ countryCode: 'TH', priceMax: 0 }), ['Free']);
});

for (const [sort, expectedTitles] of [
  ['lowestPrice', ['₭500,000', '$100', '₭3,000,000', 'Unpriced']],
  ['highestPrice', ['₭3,000,000', '$100', '₭500,000', 'Unpriced']],
]) {
  test(`${sort} compares prices across currencies`, async () => {
    await storeKipRate(21_000);
    await createListings(
      {
        '₭3,000,000': { price: '3000000' },
        Unpriced: {},
        $100: { price: '100', currency: 'USD' },
        '₭500,000': { price: '500000' },
      },
      { countryCode: 'LA' },
    );
    assert.deepEqual(
      await fetchTitles({ type: 'secondHand', countryCode: 'LA', sort, limit: 1 }),
      expectedTitles,
    );
  });
}

test('a foreign price becomes comparable once its rate is known', async () => {
  await createListings({ $100: { countryCode: 'LA', price: '100', currency: 'USD' } });
  await storeKipRate(21_000);
  await server.runJob('refresh-listing-prices');
  assert.deepEqual(
    await fetchTitles({ countryCode: 'LA', priceMin: '2.000.000', priceMax: '2,200,000' }),
    ['$100'],
  );
});

test('a price filter without a country is refused', async () => {
  const { body } = await server.guest.get('/listings?priceMax=100').expect(400);
  assert.equal(body.details.issues[0].field, 'countryCode');
});
