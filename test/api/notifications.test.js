import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notifyUser } from '@majung/backend/services/notificationService.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

const listInbox = async (user) => (await user.get('/notifications').expect(200)).body.items;

function sendNotification(user, fields) {
  const notification = { userId: user.id, kind: 'sample', link: '/me', ...fields };
  return notifyUser(server.database, server.context, notification);
}

test('the socket delivers the entry that the inbox lists', async () => {
  const [user, actor] = await server.createUsers(2);
  const client = await connectSocket(server, user);
  await sendNotification(user, { actorId: actor.id, data: { place_name: '왓 아룬' } });
  const entry = await client.waitForFrame('notification.new');
  assert.deepEqual(await listInbox(user), [entry]);
  assert.deepEqual([entry.actor.id, entry.data], [actor.id, { place_name: '왓 아룬' }]);
});

test("a user's own action adds no entry", async () => {
  const user = await server.createUser();
  await sendNotification(user, { actorId: user.id });
  assert.deepEqual(await listInbox(user), []);
});

test('isSentOnce ignores a repeated action', async () => {
  const [user, actor] = await server.createUsers(2);
  await sendNotification(user, { actorId: actor.id, isSentOnce: true });
  await sendNotification(user, { actorId: actor.id, isSentOnce: true });
  assert.equal((await listInbox(user)).length, 1);
});

test("a blocked actor's entries are hidden", async () => {
  const [user, actor] = await server.createUsers(2);
  await sendNotification(user, { actorId: actor.id });
  await server.database('blocks').insert({ blockerId: user.id, blockedId: actor.id });
  assert.deepEqual(await listInbox(user), []);
});

test('the inbox pages from newest to oldest', async () => {
  const user = await server.createUser();
  for (const index of [1, 2, 3]) await sendNotification(user, { data: { index } });
  const { body: firstPage } = await user.get('/notifications?limit=2');
  const { body: secondPage } = await user.get(`/notifications?cursor=${firstPage.nextCursor}`);
  const indexes = [...firstPage.items, ...secondPage.items].map(({ data }) => data.index);
  assert.deepEqual(indexes, [3, 2, 1]);
});

test('marking as read leaves a later entry unread', async () => {
  const user = await server.createUser();
  await sendNotification(user);
  const [{ sequenceNumber }] = await listInbox(user);
  await sendNotification(user);
  await user.post('/notifications/read').send({ sequenceNumber }).expect(204);
  assert.deepEqual(
    (await listInbox(user)).map(({ isRead }) => isRead),
    [false, true],
  );
});
