import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LISTING_TYPES } from '@majung/common/content/listingSections.js';
import { buildListingBody, createListing } from '../support/listingFixtures.js';
import { sendReport } from '../support/moderationFixtures.js';
import { fetchAllIds } from '../support/pagedLists.js';
import { insertReadyMedia } from '../support/postFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadFixtures.js';

const server = await setUpTestServer();

async function setUpListing(fields) {
  const [author, reader] = await server.createUsers(2);
  const listing = await createListing(author, fields);
  return { author, reader, listing, path: `/listings/${listing.id}` };
}

function reportListing(reporter, { id }, reason = 'spam') {
  return sendReport(reporter, { targetType: 'listing', targetId: id, reason });
}

function postComment(user, { id }) {
  return user
    .post('/comments')
    .send({ clientId: randomUUID(), targetType: 'listing', targetId: id, text: 'Thanks!' });
}

async function openThread(user, { id }) {
  return (await user.post('/threads').send({ listingId: id }).expect(201)).body;
}

for (const type of LISTING_TYPES) {
  test(`the minimal request creates a ${type} listing`, async () => {
    const { listing } = await setUpListing({ type });
    assert.deepEqual(
      [listing.type, listing.status, listing.price, listing.photos],
      [type, 'active', null, []],
    );
  });
}

test('concurrent requests with one clientId create one listing', async () => {
  const author = await server.createUser();
  const fields = { clientId: randomUUID(), type: 'meetup' };
  const listings = await Promise.all([1, 2, 3].map(() => createListing(author, fields)));
  assert.equal(new Set(listings.map(({ id }) => id)).size, 1);
});

test('photos are media ids in the order sent', async () => {
  const author = await server.createUser();
  const photos = await Promise.all([1, 2, 3].map(() => insertReadyMedia(server, author)));
  assert.deepEqual((await createListing(author, { photos })).photos, photos);
});

test("another user's photo is refused and leaves no listing behind", async () => {
  const [author, uploader] = await server.createUsers(2);
  const photos = [await insertReadyMedia(server, uploader)];
  await author.post('/listings').send(buildListingBody({ photos })).expect(404);
  assert.deepEqual(await fetchAllIds(author, `/users/${author.id}/listings`), []);
});

test('deleting a listing withdraws its photos', async () => {
  const author = await server.createUser();
  const photo = await uploadPhoto(server, author);
  const { id } = await createListing(author, { photos: [photo.id] });
  await server.guest.get(`/media/${photo.id}/file`).expect(200);
  await author.delete(`/listings/${id}`).expect(204);
  await server.guest.get(`/media/${photo.id}/file`).expect(404);
});

test('an edit changes only the fields that it names', async () => {
  const author = await server.createUser();
  const photos = [await insertReadyMedia(server, author)];
  const listing = await createListing(author, {
    type: 'realEstate',
    price: '1,250.50',
    deposit: '2,501',
    areaSqm: '35.25',
    roomCount: 0,
    photos,
  });
  const { body } = await author
    .patch(`/listings/${listing.id}`)
    .send({ status: 'reserved' })
    .expect(200);
  assert.deepEqual(body, { ...listing, status: 'reserved' });
});

test('an edit is validated like a new listing', async () => {
  const { author, path } = await setUpListing({ type: 'usedCar' });
  const { body } = await author.patch(path).send({ fuel: 'coal' }).expect(400);
  assert.equal(body.details.issues[0].field, 'fuel');
});

test("a user's listings can be filtered by status", async () => {
  const { author, listing, path } = await setUpListing();
  await createListing(author);
  await author.patch(path).send({ status: 'closed' }).expect(200);
  assert.deepEqual(
    await fetchAllIds(author, `/users/${author.id}/listings`, { status: 'closed' }),
    [listing.id],
  );
});

test('a repeated favorite counts once', async () => {
  const { reader, path } = await setUpListing();
  await reader.put(`${path}/favorite`).expect(204);
  await reader.put(`${path}/favorite`).expect(204);
  const { body } = await reader.get(path);
  assert.deepEqual([body.isFavorite, body.favoriteCount], [true, 1]);
});

test('favorites are listed with the latest addition first', async () => {
  const { author, reader, listing, path } = await setUpListing();
  const laterListing = await createListing(author);
  await reader.put(`/listings/${laterListing.id}/favorite`);
  server.clock.advanceTime(1000);
  await reader.put(`${path}/favorite`);
  assert.deepEqual(await fetchAllIds(reader, '/me/favorite-listings', { limit: 1 }), [
    listing.id,
    laterListing.id,
  ]);
});

test('three different reporters hide a listing from everybody but its author', async () => {
  const { author, reader, listing, path } = await setUpListing({
    type: 'job',
    title: 'Easy money',
  });
  for (let reportCount = 0; reportCount < 3; reportCount += 1) {
    await reader.get(path).expect(200);
    await reportListing(await server.createUser(), listing, 'jobScam').expect(201);
  }
  await reader.get(path).expect(404);
  assert.deepEqual(await fetchAllIds(reader, '/listings', { query: 'easy money' }), []);
  assert.equal((await author.get(path)).body.moderationState, 'hidden');
});

test('three reports from one user do not hide a listing', async () => {
  const { reader, listing, path } = await setUpListing();
  for (const reason of ['spam', 'scam', 'other']) await reportListing(reader, listing, reason);
  await server.guest.get(path).expect(200);
});

test("a block hides the blocker's listings from the blocked user", async () => {
  const { author, reader, listing } = await setUpListing();
  await author.put(`/blocks/${reader.id}`);
  assert.ok(!(await fetchAllIds(reader, '/listings')).includes(listing.id));
});

test('a Travel Info listing counts its comments', async () => {
  const { reader, listing, path } = await setUpListing({ type: 'travelInfo' });
  await postComment(reader, listing).expect(201);
  assert.equal((await server.guest.get(path)).body.commentCount, 1);
});

test('a listing counts each chat with a message once', async () => {
  const { reader, listing, path } = await setUpListing();
  await openThread(await server.createUser(), listing);
  const thread = await openThread(reader, listing);
  const client = await connectSocket(server, reader);
  await client.submitMessage({ threadId: thread.id, text: 'Is it available?' });
  await client.submitMessage({ threadId: thread.id, text: 'I can come today' });
  assert.equal((await server.guest.get(path)).body.chatCount, 1);
});

test('the other sections take no comments', async () => {
  const { reader, listing } = await setUpListing({ type: 'usedCar' });
  await postComment(reader, listing).expect(404);
});

test("a thread's subject has the listing's current status", async () => {
  const { author, reader, listing, path } = await setUpListing();
  const { id } = await openThread(reader, listing);
  await author.patch(path).send({ status: 'reserved' });
  assert.equal((await reader.get(`/threads/${id}`)).body.subject.status, 'reserved');
});

test("an edit is announced to the members of the listing's threads", async () => {
  const { author, reader, listing, path } = await setUpListing();
  await openThread(reader, listing);
  const client = await connectSocket(server, reader);
  await author.patch(path).send({ status: 'closed' });
  assert.deepEqual(await client.waitForFrame('listing.changed'), { listingId: listing.id });
});

test('a thread outlives its listing, without a subject', async () => {
  const { author, reader, listing, path } = await setUpListing();
  const { id } = await openThread(reader, listing);
  await author.delete(path).expect(204);
  assert.equal((await reader.get(`/threads/${id}`).expect(200)).body.subject, null);
});

test('a public profile counts the listings that the viewer may see', async () => {
  const { author, reader, listing } = await setUpListing();
  await createListing(author);
  await server.database('listings').where({ id: listing.id }).update({ moderationState: 'hidden' });
  assert.equal((await reader.get(`/users/${author.id}`)).body.listingCount, 1);
});
