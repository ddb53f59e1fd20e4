import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import range from 'lodash-es/range.js';
import { createChat, fetchMessages } from '../support/chatFixtures.js';
import { createFlaggedWord } from '../support/moderationFixtures.js';
import { fetchAllPages } from '../support/pagedLists.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { uploadPhoto } from '../support/uploadFixtures.js';

const server = await setUpTestServer();

const listNumbers = (messages) => messages.map(({ sequenceNumber }) => sequenceNumber);
const listTexts = (messages) => messages.map(({ text }) => text);

test('both members receive the stored message', async () => {
  const { threadId, sender, recipient } = await createChat(server);
  const acknowledgement = await sender.sendText('아직 있나요?');
  assert.deepEqual(await recipient.client.waitForFrame('message.new'), acknowledgement);
  assert.deepEqual(await fetchMessages(recipient, threadId), [acknowledgement]);
});

test('the sender comes from the token', async () => {
  const { sender, recipient } = await createChat(server);
  assert.equal((await sender.sendText('Hello', { senderId: recipient.id })).senderId, sender.id);
});

test('a resend is acknowledged with the first message, and delivered once', async () => {
  const { sender, recipient } = await createChat(server);
  const message = await sender.sendText('Hello');
  assert.deepEqual(await sender.sendText('Hello', { clientId: message.clientId }), message);
  await recipient.sendText('Hi');
  assert.deepEqual(listTexts(recipient.client.listFrames('message.new')), ['Hello', 'Hi']);
});

test('the same text under a new client id is a second message', async () => {
  const { sender } = await createChat(server);
  await sender.sendText('Hello');
  assert.equal((await sender.sendText('Hello')).sequenceNumber, 2);
});

test('concurrent copies on ten sockets store one message and leave no gap', async () => {
  const { threadId, sender } = await createChat(server);
  const clients = await Promise.all(range(10).map(() => connectSocket(server, sender)));
  const message = { threadId, clientId: randomUUID(), text: 'Hello' };
  const acknowledgements = await Promise.all(
    clients.map((client) => client.submitMessage(message)),
  );
  assert.deepEqual(listNumbers(acknowledgements), Array(10).fill(1));
  assert.equal((await sender.sendText('Next')).sequenceNumber, 2);
});

test('a burst of 200 messages is stored and delivered in the order sent', async () => {
  const { sender, recipient } = await createChat(server);
  const texts = range(200).map(String);
  await Promise.all(texts.map((text) => sender.sendText(text)));
  await recipient.client.waitForFrame(
    'message.new',
    ({ sequenceNumber }) => sequenceNumber === 200,
  );
  assert.deepEqual(listTexts(recipient.client.listFrames('message.new')), texts);
});

test('text whose JSON exceeds the size of a NOTIFY payload is delivered', async () => {
  const { sender } = await createChat(server);
  const text = '\u0001가'.repeat(1000);
  assert.equal((await sender.sendText(text)).text, text);
});

for (const [name, text] of Object.entries({
  blank: ' \n',
  'too long': 'a'.repeat(2001),
  'with NUL': 'a\0',
  'with a lone surrogate': 'a\ud800',
})) {
  test(`refuses text: ${name}`, async () => {
    const { sender } = await createChat(server);
    assert.equal((await sender.sendText(text)).code, 'VALIDATION_FAILED');
  });
}

test('a non-member cannot send', async () => {
  const { threadId } = await createChat(server);
  const client = await connectSocket(server, await server.createUser());
  assert.equal((await client.submitMessage({ threadId, text: 'Hello' })).code, 'NOT_FOUND');
});

test('a block stops messages in both directions', async () => {
  const { sender, recipient } = await createChat(server);
  await recipient.put(`/blocks/${sender.id}`).expect(204);
  assert.equal((await sender.sendText('Hello')).code, 'RECIPIENT_UNAVAILABLE');
  assert.equal((await recipient.sendText('Hello')).code, 'RECIPIENT_UNAVAILABLE');
});

for (const [description, position, expectedNumbers] of [
  ['catch-up pages forward', { afterSequenceNumber: 1 }, [2, 3, 4, 5]],
  ['history pages backward', { beforeSequenceNumber: 5 }, [4, 3, 2, 1]],
]) {
  test(description, async () => {
    const { threadId, sender } = await createChat(server);
    await Promise.all(range(5).map(() => sender.sendText('Hello')));
    const path = `/threads/${threadId}/messages`;
    const [firstPage, secondPage] = await fetchAllPages(sender, path, { ...position, limit: 2 });
    assert.deepEqual(listNumbers([...firstPage.items, ...secondPage.items]), expectedNumbers);
  });
}

test("only members can load a message's photo", async () => {
  const { sender, recipient } = await createChat(server);
  const { photo } = await sender.sendText('', { mediaId: (await uploadPhoto(server, sender)).id });
  const otherUser = await server.createUser();
  assert.equal((await recipient.get(`/media/${photo.id}/file`)).status, 200);
  assert.equal((await otherUser.get(`/media/${photo.id}/file`)).status, 404);
});

test("a message with another user's photo is not stored", async () => {
  const { threadId, sender, recipient } = await createChat(server);
  const { id: mediaId } = await uploadPhoto(server, recipient);
  assert.equal((await sender.sendText('', { mediaId })).code, 'MEDIA_UNAVAILABLE');
  assert.deepEqual(await fetchMessages(sender, threadId), []);
});

test('a message with a listed word goes to the report queue', async () => {
  const admin = await server.createUser({ role: 'admin' });
  await createFlaggedWord(admin, 'forbiddenword');
  const { sender } = await createChat(server);
  const { id } = await sender.sendText('This has a forbiddenword in it');
  const reportCase = await server.database('reportCases').where({ targetId: id }).first();
  assert.equal(reportCase.targetType, 'message');
});

test('a removed message keeps its sequence number and loses its text', async () => {
  const { threadId, sender, recipient } = await createChat(server);
  const { id } = await sender.sendText('Insult');
  await server.database('messages').where({ id }).update({ moderationState: 'removed' });
  const [{ sequenceNumber, text, isHidden }] = await fetchMessages(recipient, threadId);
  assert.deepEqual([sequenceNumber, text, isHidden], [1, '', true]);
});

for (const [name, deleteAccount] of Object.entries({
  'a deletion request': (userQuery) => userQuery.update({ deletionRequestedAt: new Date() }),
  erasure: (userQuery) => userQuery.delete(),
})) {
  test(`after ${name} the chat keeps the text and omits its sender`, async () => {
    const { threadId, sender, recipient } = await createChat(server);
    await sender.sendText('Hello');
    await deleteAccount(server.database('users').where({ id: sender.id }));
    const messages = await fetchMessages(recipient, threadId);
    const { body: threads } = await recipient.get('/threads');
    assert.deepEqual(listTexts([...messages, threads.items[0].lastMessage]), ['Hello', 'Hello']);
    assert.doesNotMatch(
      JSON.stringify([messages, threads]),
      new RegExp(`${sender.id}|${sender.displayName}`),
    );
  });
}
