import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasLiveSocket } from '@majung/backend/models/socketConnectionModel.js';
import { sendSocketEvent } from '@majung/backend/services/socketEventService.js';
import { HEARTBEAT_INTERVAL_MS } from '@majung/common/socketProtocol.js';
import range from 'lodash-es/range.js';
import { createChat } from '../support/chatFixtures.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer, startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = await setUpTestServer();

const startSecondInstance = () =>
  startTestServer({ settings: { DATABASE_URL: server.context.config.databaseUrl } });

async function connectNewUser() {
  const user = await server.createUser();
  return { user, client: await connectSocket(server, user) };
}

function terminateEventBusConnection() {
  return server.database.raw(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'majung_events'`);
}

test('an invalid token is refused at the upgrade', async () => {
  await assert.rejects(connectSocket(server, { token: 'invalid' }), /401/);
});

test("signing out closes only that session's sockets", async () => {
  const { user, client } = await connectNewUser();
  const otherClient = await connectSocket(server, await server.createUser({ authId: user.authId }));
  await user.post('/auth/sign-out');
  assert.equal(await client.waitForClose(), 4401);
  otherClient.sendFrame('ping');
  assert.deepEqual(await otherClient.waitForFrame('pong'), {});
});

test('each malformed frame gets an error and leaves the socket open', async () => {
  const { client } = await connectNewUser();
  const frames = [
    '{',
    'null',
    '[]',
    '{"type":"constructor"}',
    '{"type":"ping","data":7}',
    '['.repeat(20_000) + ']'.repeat(20_000),
    Buffer.from([0xff, 0]),
  ];
  for (const frame of frames) client.socket.send(frame);
  client.sendFrame('ping');
  await client.waitForFrame('pong');
  assert.deepEqual(
    client.listFrames('error').map(({ code }) => code),
    frames.map(() => 'VALIDATION_FAILED'),
  );
});

test('an oversized frame closes the socket', async () => {
  const { client } = await connectNewUser();
  client.socket.send('a'.repeat(70_000));
  assert.equal(await client.waitForClose(), 1009);
});

test('frames above the rate limit are refused', async () => {
  const { client } = await connectNewUser();
  range(1100).forEach(() => client.sendFrame('ping'));
  assert.equal((await client.waitForFrame('error')).code, 'RATE_LIMITED');
});

test('the heartbeat drops a socket that does not answer', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const instance = await startSecondInstance();
  t.after(instance.stop);
  const client = await connectSocket(instance, await server.createUser(), { autoPong: false });
  t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  t.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
  assert.equal(await client.waitForClose(), 1006);
});

test('an event of a transaction that rolls back is not sent', async () => {
  const { user, client } = await connectNewUser();
  const sendEvent = (database, data) =>
    sendSocketEvent(database, { userIds: [user.id], type: 'sample', data });
  const transaction = await server.database.transaction();
  await sendEvent(transaction, { isCommitted: false });
  await transaction.rollback();
  await sendEvent(server.database, { isCommitted: true });
  assert.deepEqual(await client.waitForFrame('sample'), { isCommitted: true });
});

test('after the event bus reconnects, clients are told to catch up and delivery resumes', async () => {
  const { sender, recipient } = await createChat(server);
  await terminateEventBusConnection();
  await recipient.client.waitForFrame('sync.required');
  await sender.sendText('Hello');
  assert.equal((await recipient.client.waitForFrame('message.new')).text, 'Hello');
});

test('a session that ended while the event bus was down loses its socket', async () => {
  const { user, client } = await connectNewUser();
  await server.database('sessions').where({ userId: user.id }).delete();
  await terminateEventBusConnection();
  assert.equal(await client.waitForClose(), 4401);
});

test('members on two instances receive the same messages in the same order', async (t) => {
  const secondInstance = await startSecondInstance();
  t.after(secondInstance.stop);
  const { threadId, sender, recipient } = await createChat(server);
  const clients = [sender.client, await connectSocket(secondInstance, recipient)];
  await Promise.all(
    range(40).map((index) => clients[index % 2].submitMessage({ threadId, text: 'Hello' })),
  );

  for (const client of clients) {
    await client.waitForFrame('message.new', ({ sequenceNumber }) => sequenceNumber === 40);
    const numbers = client.listFrames('message.new').map(({ sequenceNumber }) => sequenceNumber);
    assert.deepEqual(numbers, range(1, 41));
  }
});

test('a user has a live socket until it closes', async () => {
  const { user, client } = await connectNewUser();
  assert.equal(await hasLiveSocket(server.database, user.id), true);
  client.socket.close();
  await waitUntil(async () => !(await hasLiveSocket(server.database, user.id)));
});

test('a stopping instance closes its sockets and removes their records', async () => {
  const secondInstance = await startSecondInstance();
  const user = await server.createUser();
  const client = await connectSocket(secondInstance, user);
  await secondInstance.stop();
  assert.equal(await client.waitForClose(), 1001);
  assert.equal(await hasLiveSocket(server.database, user.id), false);
});
