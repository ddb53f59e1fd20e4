// Runs the outbox worker over the socket client, against the echo server.
import { createStore } from 'zustand';
import { waitUntil } from '../../test/support/waitUntil.js';
import { chatOutboxStore } from '../state/chatOutboxStore.js';
import { startOutboxWorker } from './chatOutboxWorker.js';
import { emitSocketEvent } from './socketEvents.js';

// The socket client loads as on a phone, which has no global MessageEvent.
global.MessageEvent = undefined;
const { openSocket } = require('./socketClient.js');

const { importModule, WebSocket } = global.nodeRealm;
let server;
let store;
let socket;
let stopWorker;

function connectOutbox() {
  const createSocket = (url, token) =>
    new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
  return openSocket({
    transport: { apiUrl: server.url, createSocket },
    token: 'minji',
    onOpen: () =>
      (stopWorker = startOutboxWorker({ store, sendFrame: socket.sendFrame, onRefusal() {} })),
    onClose: () => stopWorker(),
    onError() {},
    onFrame: emitSocketEvent,
  });
}

const enqueueText = (text, threadId = 'market') =>
  store.getState().addEntry({ clientId: text, threadId, text });
const listStoredTexts = () => server.messages.map(({ text }) => text);

/** Advances the fake timers by a second at each check. */
function advanceUntil(isDone) {
  return waitUntil(async () => {
    if (isDone()) return true;
    await jest.advanceTimersByTimeAsync(1000);
    return false;
  });
}

const waitUntilAcknowledged = () => advanceUntil(() => store.getState().entries.length === 0);

beforeEach(async () => {
  const { startEchoSocketServer } = await importModule('test/support/echoSocketServer.js');
  server = await startEchoSocketServer({ market: ['minji', 'somchai'] });
  jest.useFakeTimers({ doNotFake: ['Date', 'nextTick'] });
  store = createStore(chatOutboxStore.createState);
  stopWorker = undefined;
  socket = connectOutbox();
  await jest.advanceTimersByTimeAsync(0);
  await waitUntil(() => stopWorker);
});

afterEach(() => {
  socket.close();
  stopWorker();
  server.stop();
  jest.useRealTimers();
});

test("a thread's next message waits for the previous acknowledgement", async () => {
  server.isMuted = true;
  enqueueText('First');
  enqueueText('Second');
  await waitUntil(() => server.messages.length > 0);
  socket.sendFrame('message.send', { threadId: 'market', clientId: 'direct', text: 'Direct' });
  await waitUntil(() => listStoredTexts().includes('Direct'));
  expect(listStoredTexts()).toEqual(['First', 'Direct']);
});

test('a message without an acknowledgement is resent under the same client id', async () => {
  server.isMuted = true;
  enqueueText('Hello');
  await waitUntil(() => server.messages.length === 1);
  server.isMuted = false;
  await waitUntilAcknowledged();
  expect(listStoredTexts()).toEqual(['Hello']);
});

test('messages written during a dropped connection are sent in order after it', async () => {
  server.dropConnections();
  enqueueText('First');
  enqueueText('Second');
  await waitUntilAcknowledged();
  expect(listStoredTexts()).toEqual(['First', 'Second']);
});

test('a refused message stays in the outbox with its error', async () => {
  enqueueText('Hello', 'unknownThread');
  const error = await waitUntil(() => store.getState().entries[0].error);
  expect(error.code).toBe('NOT_FOUND');
});

test('a connection that does not answer the heartbeat is replaced', async () => {
  const stopFirstWorker = stopWorker;
  server.isMuted = true;
  await advanceUntil(() => stopWorker !== stopFirstWorker);
  server.isMuted = false;
  enqueueText('Hello');
  await waitUntilAcknowledged();
  expect(listStoredTexts()).toEqual(['Hello']);
});
