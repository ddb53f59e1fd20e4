import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash-es/range.js';
import sumBy from 'lodash-es/sumBy.js';
import times from 'lodash-es/times.js';
import { fetchMessages } from '../support/chatFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { startChatClient } from './support/chatClient.js';
import { startInstance } from './support/instance.js';

const THREAD_COUNT = 25;
const KILL_COUNT = 3;
const BURST_MESSAGE_COUNT = 12;
const WAIT_OPTIONS = { timeoutMs: 60_000 };

const server = await setUpTestServer();

/** Returns a client for each of a new thread's two members, on different instances. */
async function startThreadClients(instances) {
  const users = await server.createUsers(2);
  const { body: thread } = await users[0].post('/threads').send({ userId: users[1].id });
  return users.map((user, index) =>
    startChatClient({ user, threadId: thread.id, getServerUrl: () => instances[index].url }),
  );
}

const countPendingMessages = (clients) => sumBy(clients, (client) => client.countPendingMessages());

test('50 clients get every message once and in order while an instance is killed repeatedly', async (t) => {
  const instances = await Promise.all([startInstance(t, server), startInstance(t, server)]);
  const pairs = await Promise.all(times(THREAD_COUNT, () => startThreadClients(instances)));
  const clients = pairs.flat();
  const affectedClients = pairs.map(([client]) => client);
  t.after(() => clients.forEach((client) => client.stop()));

  for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
    await waitUntil(() => clients.every((client) => client.isConnected()), WAIT_OPTIONS);
    for (const client of clients) times(BURST_MESSAGE_COUNT, client.submitMessage);
    const burstCount = countPendingMessages(affectedClients);
    await waitUntil(() => countPendingMessages(affectedClients) < burstCount / 2, WAIT_OPTIONS);
    await instances[0].stop('SIGKILL');
    t.diagnostic(`Unacknowledged at the kill: ${countPendingMessages(affectedClients)}`);
    instances[0] = await startInstance(t, server);
  }

  const messageCount = 2 * KILL_COUNT * BURST_MESSAGE_COUNT;
  const isComplete = (client) =>
    client.countPendingMessages() === 0 && client.listMessages().length >= messageCount;
  await waitUntil(() => clients.every(isComplete), WAIT_OPTIONS);
  for (const { user, threadId, sentTexts, listMessages } of clients) {
    const messages = listMessages();
    const ownMessages = messages.filter(({ senderId }) => senderId === user.id);
    assert.deepEqual(messages, await fetchMessages(user, threadId));
    assert.deepEqual(
      messages.map(({ sequenceNumber }) => sequenceNumber),
      range(1, messageCount + 1),
    );
    assert.deepEqual(
      ownMessages.map(({ text }) => text),
      sentTexts,
    );
  }
});
