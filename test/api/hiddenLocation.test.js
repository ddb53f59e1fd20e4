import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { fetchAllIds, fetchAllPages } from '../support/pagedLists.js';
import { createComment, publishPost, WAT_ARUN } from '../support/postFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const REVEAL_DATE = '2099-01-12';
const SEOUL = { lat: 37.5665, lng: 126.978 };
const DISTANCE_QUERIES = [
  { sort: 'distance' },
  { sort: 'distance', radiusKm: 5, category: 'hotspot' },
  { sort: 'latest', radiusKm: 5 },
  { sort: 'popular', radiusKm: 20_000 },
];

const server = await setUpTestServer();
beforeEach(async () => {
  await server.database('posts').delete();
});

async function setUpHiddenPost(fields) {
  const [author, reader] = await server.createUsers(2);
  const post = await publishPost(server, author, { locationRevealAt: REVEAL_DATE, ...fields });
  return { author, reader, post, path: `/posts/${post.id}` };
}

test('the author receives the location and its reveal date', async () => {
  const { post } = await setUpHiddenPost();
  assert.deepEqual(
    [post.lat, post.lng, post.placeName, post.locationRevealAt, post.isLocationHidden],
    [WAT_ARUN.lat, WAT_ARUN.lng, 'Wat Arun', REVEAL_DATE, true],
  );
});

test('a guest, another user and an admin receive no location fields', async () => {
  const { reader } = await setUpHiddenPost();
  for (const client of [server.guest, reader, await server.createUser({ role: 'admin' })]) {
    const [post] = (await client.get('/posts').query(WAT_ARUN)).body.items;
    for (const field of ['lat', 'lng', 'placeName', 'distanceKm', 'locationRevealAt']) {
      assert.equal(post[field], null, field);
    }
  }
});

test('no response or cursor to another user depends on a hidden location', async () => {
  const { author, reader, post, path } = await setUpHiddenPost();
  await publishPost(server, author);
  await publishPost(server, author, SEOUL);
  await reader.put(`${path}/save`);
  await reader.put(`${path}/like`);
  await createComment(reader, post);
  const feedQueries = [{ sort: 'latest' }, { sort: 'popular' }, ...DISTANCE_QUERIES];
  const requests = [
    [path],
    ['/me/saved-posts'],
    [`/users/${author.id}`],
    [`/users/${author.id}/posts`],
    ['/comments', { targetType: 'post', targetId: post.id }],
    ...feedQueries.map((query) => ['/posts', { ...query, ...WAT_ARUN, limit: 1 }]),
  ];
  const fetchResponses = () =>
    Promise.all(requests.map((request) => fetchAllPages(reader, ...request)));

  const responsesBeforeMove = await fetchResponses();
  await author
    .patch(path)
    .send({ ...SEOUL, placeName: 'City Hall' })
    .expect(200);
  assert.deepEqual(await fetchResponses(), responsesBeforeMove);
});

for (const query of DISTANCE_QUERIES) {
  test(`${JSON.stringify(query)} omits a hidden location, also for its author`, async () => {
    const { author, reader } = await setUpHiddenPost();
    const publicPost = await publishPost(server, author);
    for (const client of [reader, author]) {
      assert.deepEqual(await fetchAllIds(client, '/posts', { ...query, ...WAT_ARUN }), [
        publicPost.id,
      ]);
    }
  });
}

for (const [cityName, position, midnight] of [
  ['Bangkok', WAT_ARUN, '2099-01-12T00:00+07:00'],
  ['Seoul', SEOUL, '2099-01-12T00:00+09:00'],
]) {
  test(`a location in ${cityName} appears at midnight there`, async () => {
    const { post } = await setUpHiddenPost(position);
    const fetchNearbyIds = () =>
      fetchAllIds(server.guest, '/posts', { sort: 'distance', ...position });
    server.clock.setTime(Date.parse(midnight) - 600_000);
    assert.deepEqual(await fetchNearbyIds(), []);
    server.clock.setTime(midnight);
    assert.deepEqual(await fetchNearbyIds(), [post.id]);
  });
}

test('moving a post moves its reveal to the new time zone', async () => {
  const { author, path } = await setUpHiddenPost(SEOUL);
  await author.patch(path).send(WAT_ARUN);
  server.clock.setTime('2099-01-12T00:30+09:00');
  assert.equal((await server.guest.get(path)).body.placeName, null);
});

test('clearing the reveal date shows the location', async () => {
  const { author, reader, path } = await setUpHiddenPost();
  await author.patch(path).send({ locationRevealAt: null });
  assert.equal((await reader.get(path)).body.placeName, 'Wat Arun');
});
