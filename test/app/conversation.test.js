import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import {
  listRowTexts,
  openConversation,
  sendText,
  waitForNextConnection,
} from './support/chatSteps.js';
import { enterText, pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

const listNumberTexts = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => String(first + index));

/** Reconnects the app through a socket that sends but receives nothing. Resolves to that socket. */
async function reconnectWithoutReceiving(app) {
  const { transport } = app.adapters;
  const { createSocket } = transport;
  const createSocketSpy = jest
    .spyOn(transport, 'createSocket')
    .mockImplementationOnce((url, token) => {
      const socket = createSocket(url, token);
      return socket.once('open', () => socket.removeAllListeners('message'));
    });
  await app.setConditions({ connectionType: 'cellular' });
  await waitFor(() => expect(createSocketSpy).toHaveBeenCalled());
  return createSocketSpy.mock.results[0].value;
}

/** Withholds the responses to history requests from the app until `release` is called. */
function delayHistoryResponses(app) {
  const delay = { responseCount: 0 };
  const releasePromise = new Promise((resolve) => (delay.release = resolve));
  app.fetch.mockImplementation(async (url, options) => {
    const response = await global.nodeRealm.fetch(url, options);
    if (url.includes('/messages')) {
      delay.responseCount += 1;
      await releasePromise;
    }
    return response;
  });
  return delay;
}

test('a sent message is marked as read once the other member has read it', async () => {
  const { partner } = await openConversation(server);
  await sendText('Is it still available?');
  await screen.findByText('Sent');
  const { threadId, sequenceNumber } = await partner.client.waitForFrame('message.new');
  partner.client.sendFrame('thread.read', { threadId, sequenceNumber });
  expect(await screen.findByText('Read')).toBeVisible();
});

test('a message whose acknowledgement is lost is resent: one row and one bubble', async () => {
  const { app, partner, fetchStoredMessages } = await openConversation(server);
  // The catch-up after the reconnection would otherwise deliver the stored message.
  const delay = delayHistoryResponses(app);
  const socket = await reconnectWithoutReceiving(app);
  await sendText('Hello');
  await partner.client.waitForFrame('message.new');
  expect(screen.getByLabelText('Waiting to send')).toBeVisible();

  delay.release();
  socket.terminate();
  // The outbox sends this only after the resend has been acknowledged.
  await sendText('Next');
  await partner.client.waitForFrame('message.new', ({ text }) => text === 'Next');
  expect((await fetchStoredMessages()).map(({ text }) => text)).toEqual(['Hello', 'Next']);
  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('the same text sent twice is two messages', async () => {
  const { partner } = await openConversation(server);
  await sendText('Hello');
  await sendText('Hello');
  await partner.client.waitForFrame('message.new', ({ sequenceNumber }) => sequenceNumber === 2);
  expect(screen.getAllByText('Hello')).toHaveLength(2);
});

test("a phone whose clock is ten minutes slow shows the server's order", async () => {
  const { partner } = await openConversation(server, { conditions: { clockOffsetMs: -600_000 } });
  await partner.sendText('First');
  await screen.findByText('First');
  await sendText('Second');
  expect(listRowTexts()).toEqual(['First', 'Second']);
  await screen.findByText('Sent');
  await partner.sendText('Third');
  await waitFor(() => expect(listRowTexts()).toEqual(['First', 'Second', 'Third']));
});

test('message 62 arrives live before the catch-up of 2 to 61 ends: 1 to 62, once each', async () => {
  const { app, partner } = await openConversation(server);
  await partner.sendText('1');
  await waitFor(() => expect(listRowTexts()).toEqual(['1']));
  await app.setConditions({ connectionType: 'none' });
  await Promise.all(listNumberTexts(2, 61).map((text) => partner.sendText(text)));

  const delay = delayHistoryResponses(app);
  await Promise.all([waitForNextConnection(), app.setConditions({ connectionType: 'wifi' })]);
  await waitFor(() => expect(delay.responseCount).toBeGreaterThan(0));
  await partner.sendText('62');
  await waitFor(() => expect(listRowTexts()).toEqual(['1', '62']));

  delay.release();
  await waitFor(() => expect(listRowTexts()).toEqual(listNumberTexts(1, 62)));
});

test('a closed conversation stores only its last 50 messages', async () => {
  const { partner } = await openConversation(server);
  await Promise.all(listNumberTexts(1, 55).map((text) => partner.sendText(text)));
  await waitFor(() => expect(listRowTexts()).toContain('55'));
  await pressControl('Back');

  await waitFor(async () => {
    const { queries } = JSON.parse(await AsyncStorage.getItem('queryCache')).clientState;
    const { state } = queries.find(({ queryKey }) => queryKey[0] === 'messages');
    expect(state.data.map(({ text }) => text)).toEqual(listNumberTexts(6, 55));
  });
});

test('a photo and a text written offline are sent in order after a restart', async () => {
  const { app, fetchStoredMessages } = await openConversation(server);
  const { createPhotoBytes } = await global.nodeRealm.importModule('test/support/mediaFixtures.js');
  app.pickedAssets.push({
    uri: 'picked.jpg',
    kind: 'photo',
    width: 64,
    height: 48,
    bytes: await createPhotoBytes(),
  });
  await app.setConditions({ connectionType: 'none' });
  await pressControl('Send photos');
  await screen.findByLabelText('Waiting to send');
  await sendText('The scratch is here');

  app.pickedAssets.length = 0;
  await app.restart({ connectionType: 'wifi' });
  await waitFor(async () =>
    expect(await fetchStoredMessages()).toMatchObject([
      { photo: { kind: 'photo' } },
      { text: 'The scratch is here' },
    ]),
  );
  expect(app.files.size).toBe(0);
});

test('a refused message can be sent again', async () => {
  const { user, partner } = await openConversation(server);
  await partner.put(`/blocks/${user.id}`);
  await sendText('Hello');
  await pressControl('Not sent');
  await partner.delete(`/blocks/${user.id}`);
  await pressControl('Send again');
  expect(await screen.findByText('Sent')).toBeVisible();
});

test('a draft survives a restart', async () => {
  const { app, link } = await openConversation(server);
  await enterText('Message', 'Half a sentence');
  await app.restart();
  await app.openLink(link);
  expect(await screen.findByDisplayValue('Half a sentence')).toBeVisible();
});

test('a received message is translated with one tap', async () => {
  const { partner } = await openConversation(server);
  await partner.sendText('ยังอยู่ครับ มาดูรถได้พรุ่งนี้');
  await pressControl('Translate');
  expect(await screen.findByText(/You can come and see it tomorrow/)).toBeVisible();
});

test('a received message is reported from its long-press menu', async () => {
  const { partner } = await openConversation(server);
  const { id: targetId } = await partner.sendText('Send a deposit first');
  await fireEventAsync(await screen.findByText('Send a deposit first'), 'longPress');
  await pressControl('Report');
  await pressControl(/^Scam/);
  await pressControl('Send report');
  await waitFor(async () =>
    expect(await server.database('reportCases').where({ targetId })).toHaveLength(1),
  );
});

test('leaving a chat removes it from the list', async () => {
  const { app, partner } = await openConversation(server);
  await partner.sendText('Hello');
  await pressControl('More options');
  await pressControl('Leave chat');
  await screen.findByText('Leave this chat?');
  await pressControl('Leave chat');
  await screen.findByRole('tab', { name: 'Home' });
  await app.openLink('/threads');
  expect(await screen.findByText('No chats yet')).toBeVisible();
});

test('a chat with a deleted user keeps its messages and has no composer', async () => {
  const { app, partner } = await openConversation(server);
  await partner.sendText('Goodbye');
  await server.database('users').where({ id: partner.id }).delete();
  await app.restart();
  await app.openLink('/threads');
  await pressControl(/Deleted user/);
  await screen.findByText('You can’t send messages to this person.');
  await waitFor(() => expect(listRowTexts()).toEqual(['Goodbye']));
});
