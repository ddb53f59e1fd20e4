import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createGroupThread, openDirectThread } from '@majung/backend/services/threadService.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { createChat, fetchMessages } from '../support/chatFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
server.context.contentTypes.club = {
  name: 'club',
  // A club has its author's id.
  findVisibleContent: (_database, { id }) => ({ authorId: id }),
  buildThreadSubjectSql: (idSql) => `SELECT json_build_object('id', ${idSql}, 'title', 'Run club')`,
};

const listThreads = async (user) => (await user.get('/threads').expect(200)).body.items;
const listIds = (records) => records.map(({ id }) => id);

function createGroup(members, subjectId = randomUUID()) {
  return server.database.transaction((transaction) =>
    createGroupThread(transaction, server.context, {
      subjectType: 'club',
      subjectId,
      memberIds: listIds(members),
    }),
  );
}

function markRead({ client }, { threadId, sequenceNumber }) {
  client.sendFrame('thread.read', { threadId, sequenceNumber });
  return client.waitForFrame('thread.read');
}

async function countRemindersAfter(minuteCount, user) {
  server.clock.advanceTime(minuteCount * MINUTE_MS);
  await server.runJob('queue-chat-reminders');
  await server.runQueuedJobs();
  return server.sentMessages.filter(({ to }) => to === user.authId).length;
}

test('two users who open a chat with each other at once get one thread', async () => {
  const [first, second] = await server.createUsers(2);
  const responses = await Promise.all([
    first.post('/threads').send({ userId: second.id }).expect(201),
    second.post('/threads').send({ userId: first.id }).expect(201),
  ]);
  assert.equal(responses[0].body.id, responses[1].body.id);
});

test('the subject of a user thread is the other member', async () => {
  const { threadId, sender, recipient } = await createChat(server);
  const { body } = await recipient.get(`/threads/${threadId}`);
  assert.deepEqual(
    [body.subjectType, body.subjectId, body.title],
    ['user', sender.id, sender.displayName],
  );
});

test("each user gets their own thread with a subject's author", async () => {
  const [author, first, second] = await server.createUsers(3);
  const openThread = ({ id: userId }) =>
    openDirectThread(server.context, { subjectType: 'club', subjectId: author.id, userId });
  assert.equal(await openThread(first), await openThread(first));
  assert.notEqual(await openThread(first), await openThread(second));
});

test('a request with two subjects is refused', async () => {
  const user = await server.createUser();
  const { body } = await user.post('/threads').send({ userId: user.id, listingId: randomUUID() });
  assert.match(body.message, /exactly one of listingId, businessId and userId/);
});

test('a thread without messages is not listed', async () => {
  const { recipient } = await createChat(server);
  assert.deepEqual(await listThreads(recipient), []);
});

test("a block removes the thread from the blocker's list", async () => {
  const { sender, recipient } = await createChat(server);
  await sender.sendText('Hello');
  await recipient.put(`/blocks/${sender.id}`);
  assert.deepEqual(await listThreads(recipient), []);
});

test('the list pages by latest message', async () => {
  const { threadId, sender } = await createChat(server);
  const groupId = await createGroup([sender]);
  server.clock.advanceTime(MINUTE_MS);
  await sender.sendText('Hello');
  const { body: firstPage } = await sender.get('/threads?limit=1');
  const { body: secondPage } = await sender.get(`/threads?cursor=${firstPage.nextCursor}`);
  assert.deepEqual(listIds([...firstPage.items, ...secondPage.items]), [threadId, groupId]);
});

test("the unread count has the other member's messages after the read marker", async () => {
  const { sender, recipient } = await createChat(server);
  await markRead(recipient, await sender.sendText('Read'));
  await sender.sendText('Unread');
  await recipient.sendText('Own');
  assert.equal((await listThreads(recipient))[0].unreadCount, 1);
  assert.deepEqual((await recipient.get('/me/unread-counts')).body, {
    threadCount: 1,
    notificationCount: 0,
  });
});

test('the sender is told of a read marker, which stops at the last message', async () => {
  const { threadId, sender, recipient } = await createChat(server);
  await sender.sendText('Hello');
  await markRead(recipient, { threadId, sequenceNumber: 99 });
  assert.deepEqual(await sender.client.waitForFrame('thread.read'), {
    threadId,
    userId: recipient.id,
    sequenceNumber: 1,
  });
});

test('a non-member cannot mark a thread as read', async () => {
  const { threadId } = await createChat(server);
  const client = await connectSocket(server, await server.createUser());
  client.sendFrame('thread.read', { threadId, sequenceNumber: 1 });
  assert.equal((await client.waitForFrame('error')).code, 'NOT_FOUND');
});

test('a thread that was left returns with only its new messages', async () => {
  const { threadId, sender, recipient } = await createChat(server);
  await sender.sendText('Before');
  await recipient.delete(`/threads/${threadId}/membership`).expect(204);
  assert.deepEqual(await listThreads(recipient), []);
  const message = await sender.sendText('After');
  assert.deepEqual(await fetchMessages(recipient, threadId), [message]);
});

test("a group thread takes its title from its subject's content type", async () => {
  const user = await server.createUser();
  await createGroup([user]);
  assert.equal((await listThreads(user))[0].title, 'Run club');
});

test('a new group member sees earlier messages as read', async () => {
  const { sender, recipient } = await createChat(server);
  const subjectId = randomUUID();
  const threadId = await createGroup([sender], subjectId);
  await sender.sendText('We meet at gate 3', { threadId });
  await createGroup([recipient], subjectId);
  const [{ lastMessage, unreadCount }] = await listThreads(recipient);
  assert.deepEqual([lastMessage.text, unreadCount], ['We meet at gate 3', 0]);
});

test('a member who left a group cannot send to it', async () => {
  const { sender, recipient } = await createChat(server);
  const threadId = await createGroup([sender, recipient]);
  await sender.delete(`/threads/${threadId}/membership`).expect(204);
  assert.equal((await sender.sendText('Hello', { threadId })).code, 'NOT_FOUND');
});

test("a blocked member's group message is neither delivered nor readable", async () => {
  const { sender, recipient } = await createChat(server);
  const threadId = await createGroup([sender, recipient]);
  await recipient.put(`/blocks/${sender.id}`);
  await sender.sendText('Blocked', { threadId });
  const ownMessage = await recipient.sendText('Own', { threadId });
  assert.deepEqual(recipient.client.listFrames('message.new'), [ownMessage]);
  assert.equal((await fetchMessages(recipient, threadId))[0].text, '');
});

test("a thread's messages are deleted once both accounts are erased", async () => {
  const { threadId, sender, recipient } = await createChat(server);
  await sender.sendText('Hello');
  async function countMessagesAfterErasing({ id }) {
    await server.database('users').where({ id }).delete();
    await server.runJob('delete-expired-chat-records');
    return (await server.database('messages').where({ threadId })).length;
  }
  assert.equal(await countMessagesAfterErasing(sender), 1);
  assert.equal(await countMessagesAfterErasing(recipient), 0);
});

test('a chat unread for 15 minutes sends one e-mail', async () => {
  const { sender, recipient } = await createChat(server);
  await sender.sendText('Hello');
  assert.equal(await countRemindersAfter(13, recipient), 0);
  assert.equal(await countRemindersAfter(2, recipient), 1);
  await sender.sendText('Anyone there?');
  assert.equal(await countRemindersAfter(16, recipient), 1);
});

test('reading the chat allows another e-mail for a later message', async () => {
  const { sender, recipient } = await createChat(server);
  const message = await sender.sendText('Hello');
  await countRemindersAfter(16, recipient);
  await markRead(recipient, message);
  assert.equal(await countRemindersAfter(16, recipient), 1);
  await sender.sendText('One more thing');
  assert.equal(await countRemindersAfter(16, recipient), 2);
});

for (const [name, columns] of Object.entries({
  'turned the e-mail off': { chatEmailEnabled: false },
  'signs in by phone': { authId: '+66812345678' },
})) {
  test(`no reminder goes to a user who ${name}`, async () => {
    const { sender, recipient } = await createChat(server, columns);
    await sender.sendText('Hello');
    assert.equal(await countRemindersAfter(16, recipient), 0);
  });
}
