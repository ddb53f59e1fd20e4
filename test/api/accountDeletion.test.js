import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChat, fetchMessages } from '../support/chatFixtures.js';
import { fetchBody } from '../support/fetchBody.js';
import { createListing, createMeetup } from '../support/listingFixtures.js';
import { createComment, publishPost } from '../support/postFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import {
  createReservation,
  createStore,
  fetchOrder,
  setUpOrder,
  setUpStore,
} from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { setUpTransferredOrder } from '../support/transferredOrder.js';
import {
  listNotificationKinds,
  purgeAccount,
  requestDeletion,
  requestFreshCode,
} from '../support/userFixtures.js';

const server = await setUpTestServer();

test("a deletion request refuses the token of the user's other phone", async () => {
  const user = await server.createUser();
  const otherSession = await server.createUser({ authId: user.authId });
  await requestDeletion(user);
  assert.equal((await otherSession.get('/me')).status, 401);
});

test("a deletion request closes the user's sockets", async () => {
  const user = await server.createUser();
  const client = await connectSocket(server, user);
  await requestDeletion(user);
  assert.equal(await client.waitForClose(), 4401);
});

test('a deletion request hides the profile, posts, listings and stores before the purge', async () => {
  const { owner, business } = await createStore(server);
  const [post, listing] = await Promise.all([publishPost(server, owner), createListing(owner)]);
  const paths = [
    `/users/${owner.id}`,
    `/posts/${post.id}`,
    `/listings/${listing.id}`,
    `/businesses/${business.id}`,
  ];
  for (const path of paths) await server.guest.get(path).expect(200);
  await requestDeletion(owner);
  for (const path of paths) assert.equal((await server.guest.get(path)).status, 404, path);
});

test('a deletion request hides comments before the purge', async () => {
  const [author, user] = await server.createUsers(2);
  const post = await publishPost(server, author);
  await createComment(user, post);
  await requestDeletion(user);
  assert.equal((await fetchBody(author, `/posts/${post.id}`)).commentCount, 0);
});

test("a customer's open order is cancelled with notice", async () => {
  const { owner, customer, order } = await setUpOrder(server);
  await requestDeletion(customer);
  assert.equal((await fetchOrder(owner, order)).status, 'cancelled');
  assert.equal((await listNotificationKinds(owner))[0], 'orderWithdrawn');
});

test("a reservation at an owner's store is cancelled with notice", async () => {
  const store = await setUpStore(server);
  await createReservation(server, store.customer, store);
  await requestDeletion(store.owner);
  assert.equal((await listNotificationKinds(store.customer))[0], 'reservationCancelled');
});

test('a paid, open order is listed as a refund due', async () => {
  const { customer, order } = await setUpTransferredOrder(server);
  const { items } = await fetchBody(customer, '/me/refunds-due');
  assert.deepEqual(
    items.map(({ orderId, party }) => [orderId, party]),
    [[order.id, 'customer']],
  );
});

test("a refund due stays on the store's record", async () => {
  const { owner, customer, order } = await setUpTransferredOrder(server);
  await purgeAccount(server, customer);
  const receipt = await fetchOrder(owner, order);
  assert.deepEqual([receipt.paymentStatus, receipt.customer], ['refundDue', null]);
});

test("a meetup's cancellation notice outlives its host", async () => {
  const [host, attendee] = await server.createUsers(2);
  const meetup = await createMeetup(host);
  await attendee.put(`/listings/${meetup.id}/attendance`);
  await purgeAccount(server, host);
  const [{ kind, data }] = (await fetchBody(attendee, '/notifications')).items;
  assert.deepEqual([kind, data], ['meetupHostDeleted', { date: meetup.date }]);
});

test("a purge subtracts the user's like, comment, favorite and seat", async () => {
  const [author, user] = await server.createUsers(2);
  const [post, meetup] = await Promise.all([publishPost(server, author), createMeetup(author)]);
  async function fetchCounts() {
    const { likeCount, commentCount } = await fetchBody(author, `/posts/${post.id}`);
    const { favoriteCount, attendeeCount } = await fetchBody(author, `/listings/${meetup.id}`);
    return [likeCount, commentCount, favoriteCount, attendeeCount];
  }
  await user.put(`/posts/${post.id}/like`);
  await createComment(user, post);
  await user.put(`/listings/${meetup.id}/favorite`);
  await user.put(`/listings/${meetup.id}/attendance`);
  const expectedCounts = (await fetchCounts()).map((count) => count - 1);
  await purgeAccount(server, user);
  assert.deepEqual(await fetchCounts(), expectedCounts);
});

test('message text stays for the other member, without its sender', async () => {
  const { threadId, sender, recipient } = await createChat(server);
  await sender.sendText('See you at six');
  await purgeAccount(server, sender);
  const [message] = await fetchMessages(recipient, threadId);
  assert.deepEqual([message.text, message.sender], ['See you at six', null]);
});

test("a chat partner's app is told to reload its conversations", async () => {
  const { sender, recipient } = await createChat(server);
  await requestDeletion(sender);
  assert.deepEqual(await recipient.client.waitForFrame('sync.required'), {});
});

test('the same e-mail signs up at once, and the purge leaves the new account', async () => {
  const user = await server.createUser();
  await requestDeletion(user);
  const code = await requestFreshCode(server, user);
  const { body } = await server.guest
    .post('/auth/verify')
    .send({ email: user.authId, code })
    .expect(200);
  await server.runQueuedJobs();
  assert.notEqual(body.user.id, user.id);
  await server.guest.get('/me').auth(body.token, { type: 'bearer' }).expect(200);
});

test('the purge job leaves an account without a deletion request', async () => {
  const user = await server.createUser();
  await server.runJob('purge-account', { userId: user.id });
  assert.equal((await user.get('/me')).status, 200);
});
