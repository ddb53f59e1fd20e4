import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getDistanceKm } from '@majung/common/rules/geo.js';
import { POST_CATEGORIES } from '@majung/common/schemas/postSchemas.js';
import orderBy from 'lodash-es/orderBy.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { WAT_ARUN } from '../support/postFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const ANTIMERIDIAN = { lat: -16.8, lng: 180 };

const server = await setUpTestServer();
const [author, reader] = await server.createUsers(2);

function buildPostRow(fields) {
  return {
    id: randomUUID(),
    clientId: randomUUID(),
    authorId: author.id,
    category: 'hotspot',
    caption: '',
    placeName: 'Somewhere',
    likeCount: 0,
    createdAt: new Date('2026-01-01'),
    ...fields,
  };
}

/** Pairs of posts on a spiral from 50 m to 200 km around Wat Arun, with ties in every sort key. */
function buildSpiralRow(_value, index) {
  const step = Math.floor(index / 2);
  const offsetDegrees = 0.0005 * 1.15 ** step;
  return buildPostRow({
    lat: WAT_ARUN.lat + offsetDegrees * Math.sin(step),
    lng: WAT_ARUN.lng + offsetDegrees * Math.cos(step),
    category: POST_CATEGORIES[index % 3],
    likeCount: (index * 7) % 11,
    createdAt: new Date(Date.UTC(2026, 5, (index * 5) % 29)),
  });
}

const antimeridianRows = [179.999, -179.999].map((lng) => buildPostRow({ ...ANTIMERIDIAN, lng }));
// More than a scan for a page of one reads, just outside a circle of 200 m.
const neighborRows = Array.from({ length: 210 }, () =>
  buildPostRow({ ...ANTIMERIDIAN, lng: 179.998, category: 'stay', createdAt: new Date() }),
);
const rows = [...Array.from({ length: 120 }, buildSpiralRow), ...antimeridianRows, ...neighborRows];
await server.database('posts').insert(rows);

function listExpectedIds({ sort, category, radiusKm = Infinity, ...origin }) {
  const matchingRows = rows
    .map((row) => ({ ...row, distanceKm: getDistanceKm(origin, row) }))
    .filter((row) => row.distanceKm <= radiusKm && row.category === (category ?? row.category));
  const sortField = { latest: 'createdAt', popular: 'likeCount', distance: 'distanceKm' }[sort];
  const direction = sort === 'distance' ? 'asc' : 'desc';
  return orderBy(matchingRows, [sortField, 'id'], [direction, direction]).map(({ id }) => id);
}

for (const sort of ['latest', 'popular', 'distance']) {
  for (const category of [undefined, 'restaurant']) {
    for (const radiusKm of [undefined, 1, 5, 25, 100]) {
      const filters = { sort, category, radiusKm };
      test(`the pages of ${JSON.stringify(filters)} equal an in-memory sort`, async () => {
        const query = { ...filters, ...WAT_ARUN, limit: 13 };
        assert.deepEqual(await fetchAllIds(reader, '/posts', query), listExpectedIds(query));
      });
    }
  }
}

test('a sparse circle across the antimeridian is found beside many newer posts', async () => {
  const ids = await fetchAllIds(reader, '/posts', { ...ANTIMERIDIAN, radiusKm: 0.2, limit: 1 });
  assert.deepEqual(ids.sort(), antimeridianRows.map(({ id }) => id).sort());
});

test('the largest page size reaches every post', async () => {
  assert.equal((await fetchAllIds(reader, '/posts', { limit: 100 })).length, rows.length);
});

test('an area without posts has an empty feed', async () => {
  assert.deepEqual(await fetchAllIds(reader, '/posts', { lat: 90, lng: 0, radiusKm: 5 }), []);
});

test('the distance sort falls back to popularity without a position', async () => {
  const ids = await fetchAllIds(reader, '/posts', { sort: 'distance', limit: 100 });
  assert.deepEqual(ids, listExpectedIds({ sort: 'popular', ...WAT_ARUN }));
});

test('a radius without a position is refused', async () => {
  const { body } = await reader.get('/posts').query({ radiusKm: 5 }).expect(400);
  assert.match(body.message, /query\.lat/);
});

test('a cursor from another sort is refused', async () => {
  const { nextCursor } = (await reader.get('/posts')).body;
  await reader.get('/posts').query({ sort: 'popular', cursor: nextCursor }).expect(400);
});

test("no sort lists a blocked author's posts", async () => {
  const blocker = await server.createUser();
  await blocker.put(`/blocks/${author.id}`);
  for (const query of [{}, { sort: 'popular', radiusKm: 5 }, { sort: 'distance' }]) {
    assert.deepEqual(await fetchAllIds(blocker, '/posts', { ...query, ...WAT_ARUN }), []);
  }
});
