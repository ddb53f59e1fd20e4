import assert from 'node:assert/strict';
import { test } from 'node:test';
import loadCities from '@majung/backend/contentLoaders/cityLoader.js';
import { fetchBody } from '../support/fetchBody.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const fetchPage = (query) => fetchBody(server.guest, '/cities', query);
const searchNames = async (query) => (await fetchPage(query)).items.map(({ name }) => name.en);

for (const query of ['da nang', 'Đà Nẵng', '다낭', ' DANANG ', 'Da Nang, Vietnam']) {
  test(`"${query}" finds one city`, async () => {
    assert.deepEqual((await fetchPage({ query })).items, [
      {
        id: '1583992',
        name: { ko: '다낭', en: 'Da Nang' },
        countryCode: 'VN',
        lat: 16.06778,
        lng: 108.22083,
        timeZone: 'Asia/Ho_Chi_Minh',
      },
    ]);
  });
}

for (const [query, expected] of [
  ['เชียงใหม่', 'Chiang Mai'],
  ['ວຽງຈັນ', 'Vientiane'],
  ['samui', 'Ko Samui'],
  ['방', 'Bangkok'],
  ['york', 'York'],
  ['다낭'.normalize('NFD'), 'Da Nang'],
]) {
  test(`"${query}" lists ${expected} first`, async () => {
    assert.equal((await searchNames({ query }))[0], expected);
  });
}

test('a query of only punctuation matches nothing', async () => {
  assert.deepEqual(await searchNames({ query: '%_' }), []);
});

test('countryCode selects among cities of one name', async () => {
  const { items } = await fetchPage({ query: 'London', countryCode: 'CA' });
  assert.deepEqual(
    items.map(({ timeZone }) => timeZone),
    ['America/Toronto'],
  );
});

test('a second page continues the first', async () => {
  const { items, nextCursor } = await fetchPage({ query: 'san', limit: 5 });
  const secondPage = await fetchPage({ query: 'san', limit: 5, cursor: nextCursor });
  const expectedPage = await fetchPage({ query: 'san', limit: 10 });
  assert.deepEqual([...items, ...secondPage.items], expectedPage.items);
});

test("without a query, the destination countries' largest cities come first", async () => {
  assert.deepEqual(await searchNames({ limit: 2 }), ['Seoul', 'Ho Chi Minh City']);
});

test('the city file is loaded again only after it has changed', async () => {
  const selectPakse = () => server.database('cities').where({ id: '1654379' });
  await selectPakse().update({ nameEn: 'Outdated' });
  await loadCities(server.database);
  assert.equal((await selectPakse().first()).nameEn, 'Outdated');

  await server.database('loadedCityFiles').update({ fileHash: 'hash of an earlier file' });
  await loadCities(server.database);
  assert.equal((await selectPakse().first()).nameEn, 'Pakse');
});
