import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChat } from '../support/chatFixtures.js';
import { resolveReportCase, sendReport } from '../support/moderationFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const admin = await server.createUser({ role: 'admin' });

/** Resolves to the report's case as an admin sees it. */
async function reportTarget(reporter, targetType, targetId) {
  await sendReport(reporter, { targetType, targetId }).expect(201);
  const { id } = await server.database('reportCases').where({ targetId }).first();
  return (await admin.get(`/admin/reports/${id}`)).body;
}

async function setUpMessage() {
  const chat = await createChat(server);
  return { ...chat, message: await chat.sender.sendText('Send the deposit first') };
}

async function setUpRemovedMessage() {
  const chat = await setUpMessage();
  const { id: caseId } = await reportTarget(chat.recipient, 'message', chat.message.id);
  await resolveReportCase(admin, caseId, 'removed').expect(200);
  return { ...chat, caseId };
}

for (const [blockerName, blockedName] of [
  ['recipient', 'sender'],
  ['sender', 'recipient'],
]) {
  test(`a received message can be reported after its ${blockerName} blocks`, async () => {
    const chat = await setUpMessage();
    await chat[blockerName].put(`/blocks/${chat[blockedName].id}`).expect(204);
    const { snapshot } = await reportTarget(chat.recipient, 'message', chat.message.id);
    assert.equal(snapshot.text, 'Send the deposit first');
  });

  test(`a user report holds the received messages after the ${blockerName} blocks`, async () => {
    const chat = await setUpMessage();
    await chat.recipient.sendText('No');
    await chat.sender.sendText('Last chance');
    await chat[blockerName].put(`/blocks/${chat[blockedName].id}`).expect(204);
    const { snapshot } = await reportTarget(chat.recipient, 'user', chat.sender.id);
    assert.equal(snapshot.text, 'Send the deposit first\nLast chance');
  });
}

test('a user report without a block holds no messages', async () => {
  const { sender, recipient } = await setUpMessage();
  assert.equal((await reportTarget(recipient, 'user', sender.id)).snapshot.text, '');
});

test('the blocked user keeps the thread to report from', async () => {
  const { sender, recipient } = await setUpMessage();
  await sender.put(`/blocks/${recipient.id}`);
  const [thread] = (await recipient.get('/threads')).body.items;
  assert.deepEqual(
    [thread.counterpart.id, thread.canSend, thread.lastMessage],
    [sender.id, false, null],
  );
});

test('a non-member cannot report a message', async () => {
  const { message } = await setUpMessage();
  assert.equal(
    (await sendReport(admin, { targetType: 'message', targetId: message.id })).status,
    404,
  );
});

test("a removal reaches both members' sockets", async () => {
  const { threadId, message, sender, recipient } = await setUpRemovedMessage();
  for (const { client } of [sender, recipient]) {
    assert.deepEqual(await client.waitForFrame('message.removed'), { id: message.id, threadId });
  }
});

test('undoing a removal tells the app to catch up', async () => {
  const { caseId, recipient } = await setUpRemovedMessage();
  await admin.post(`/admin/reports/${caseId}/undo`).expect(200);
  assert.deepEqual(await recipient.client.waitForFrame('sync.required'), {});
});
