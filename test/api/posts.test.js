import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendReport } from '../support/moderationFixtures.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { buildPostBody, insertReadyMedia, publishPost } from '../support/postFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadFixtures.js';

const server = await setUpTestServer();

async function setUpPost(fields) {
  const [author, reader] = await server.createUsers(2);
  const post = await publishPost(server, author, fields);
  return { author, reader, post, path: `/posts/${post.id}` };
}

test('a post keeps the order of its photos', async () => {
  const author = await server.createUser();
  const mediaIds = await Promise.all([1, 2, 3].map(() => insertReadyMedia(server, author)));
  assert.deepEqual((await publishPost(server, author, { mediaIds })).mediaIds, mediaIds);
});

test("a post's media has the addresses of its upload", async () => {
  const author = await server.createUser();
  const { id } = await uploadPhoto(server, author);
  const [{ url, thumbnailUrl }] = (await publishPost(server, author, { mediaIds: [id] })).media;
  assert.deepEqual(
    [url, thumbnailUrl],
    [`${server.url}/media/${id}/file`, `${server.url}/media/${id}/thumbnail`],
  );
});

test('a list returns a caption with JSON syntax as text', async () => {
  const caption = '"}],"nextCursor":"\\\n😀';
  const { author } = await setUpPost({ caption });
  const { body } = await author.get(`/users/${author.id}/posts`);
  assert.equal(body.items[0].caption, caption);
});

test("a feed with a position has each post's distance", async () => {
  const { reader, post } = await setUpPost({ lat: -40, lng: 20 });
  const { body } = await reader.get('/posts?sort=latest&lat=-41&lng=20&limit=100');
  assert.equal(body.items.find(({ id }) => id === post.id).distanceKm.toFixed(1), '111.2');
});

test('concurrent requests with one clientId create one post', async () => {
  const author = await server.createUser();
  const body = await buildPostBody(server, author);
  const responses = await Promise.all(
    [1, 2, 3].map(() => author.post('/posts').send(body).expect(201)),
  );
  assert.equal(new Set(responses.map((response) => response.body.id)).size, 1);
});

test('refused media leaves no post behind', async () => {
  const author = await server.createUser();
  const body = await buildPostBody(server, await server.createUser());
  assert.equal((await author.post('/posts').send(body)).body.code, 'MEDIA_UNAVAILABLE');
  assert.deepEqual(await fetchAllIds(author, `/users/${author.id}/posts`), []);
});

test('a caption over 2,000 characters is refused', async () => {
  const { author, path } = await setUpPost();
  const { body } = await author.patch(path).send({ caption: '가'.repeat(2001) });
  assert.deepEqual(body.details.issues, [{ field: 'caption', reason: 'tooLong', maximum: 2000 }]);
});

test('an edit changes only the fields sent', async () => {
  const { author, post, path } = await setUpPost({ locationRevealAt: '2099-01-01' });
  const { body } = await author.patch(path).send({ category: 'stay' });
  assert.deepEqual(body, { ...post, category: 'stay' });
});

test("a deleted post's photo is no longer served", async () => {
  const author = await server.createUser();
  const photo = await uploadPhoto(server, author);
  const post = await publishPost(server, author, { mediaIds: [photo.id] });
  await server.guest.get(`/media/${photo.id}/file`).expect(200);
  await author.delete(`/posts/${post.id}`);
  await author.get(`/media/${photo.id}/file`).expect(404);
});

test('three reports hide a post from everybody but its author', async () => {
  const { author, post, path } = await setUpPost();
  for (const reporter of await server.createUsers(3)) {
    await sendReport(reporter, { targetId: post.id });
  }
  await server.guest.get(path).expect(404);
  assert.equal((await author.get(path)).body.moderationState, 'hidden');
});

test('concurrent likes by one user count once', async () => {
  const { reader, path } = await setUpPost();
  await Promise.all([1, 2, 3].map(() => reader.put(`${path}/like`).expect(204)));
  const { body } = await reader.get(path);
  assert.deepEqual([body.likeCount, body.isLiked], [1, true]);
});

test('a withdrawn like is subtracted once', async () => {
  const { reader, path } = await setUpPost();
  for (const method of ['put', 'delete', 'delete']) await reader[method](`${path}/like`);
  assert.equal((await reader.get(path)).body.likeCount, 0);
});

test('liking again does not notify the author again', async () => {
  const { author, reader, path } = await setUpPost();
  for (const method of ['put', 'delete', 'put']) await reader[method](`${path}/like`);
  const { items } = (await author.get('/notifications')).body;
  assert.deepEqual(
    items.map(({ kind, link }) => [kind, link]),
    [['postLiked', path]],
  );
});

test("a deleted account's like is subtracted", async () => {
  const { author, reader, path } = await setUpPost();
  await reader.put(`${path}/like`).expect(204);
  await server.database('users').where({ id: reader.id }).delete();
  assert.equal((await author.get(path)).body.likeCount, 0);
});

test('a blocked user cannot like a post', async () => {
  const { author, reader, path } = await setUpPost();
  await author.put(`/blocks/${reader.id}`);
  await reader.put(`${path}/like`).expect(404);
});

test('saved posts are listed by the time of saving', async () => {
  const { author, reader, post: olderPost } = await setUpPost();
  const newerPost = await publishPost(server, author);
  await reader.put(`/posts/${newerPost.id}/save`);
  server.clock.advanceTime(1000);
  await reader.put(`/posts/${olderPost.id}/save`);
  const ids = await fetchAllIds(reader, '/me/saved-posts', { limit: 1 });
  assert.deepEqual(ids, [olderPost.id, newerPost.id]);
});

test('a public profile has no contact details or current country', async () => {
  const { author } = await setUpPost();
  const { body } = await server.guest.get(`/users/${author.id}`);
  assert.deepEqual(body, {
    id: author.id,
    displayName: author.displayName,
    avatarMediaId: null,
    homeCountry: 'KR',
    createdAt: author.createdAt.toISOString(),
    postCount: 1,
    listingCount: 0,
    likeCount: 0,
  });
});
