import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMockSmtpServer } from '../support/mockSmtpServer.js';
import { connectSocket } from '../support/socketClient.js';
import { buildOrderBody, createStore, SUKHUMVIT } from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { startInstance } from './support/instance.js';

const EMAIL = 'minji.private@majung.test';
const MESSAGE_TEXT = 'The key is under the orchid';
const DELIVERY_ADDRESS = 'Room 1204, Asok Tower';

const server = await setUpTestServer();

/** Makes each later insert into `table` fail with an error that quotes its values. */
function breakInserts(table, checkSql) {
  return server.database.raw(`ALTER TABLE ${table} ADD CHECK (${checkSql}) NOT VALID`);
}

test('after a session with successes and failures', async (t) => {
  const smtpServer = await startMockSmtpServer({ acceptedAddress: EMAIL });
  t.after(smtpServer.stop);
  const store = await createStore(server);
  const instance = await startInstance(t, server, { settings: { SMTP_URL: smtpServer.url } });
  const listEntries = () => instance.logLines.map((line) => JSON.parse(line));
  const waitForEntry = (message) =>
    waitUntil(() => listEntries().find(({ msg }) => msg === message));

  const guest = instance.createClient();
  await guest.post('/auth/request-code').send({ email: EMAIL, language: 'en' }).expect(204);
  const [, code] = /code is (\d{6})/.exec(smtpServer.messages[0].text);
  const { body: session } = await guest
    .post('/auth/verify')
    .send({ email: EMAIL, code })
    .expect(200);
  const user = instance.createClient(session);
  const socketClient = await connectSocket(instance, session);
  const { body: thread } = await user.post('/threads').send({ userId: store.owner.id });
  const submitMessage = () =>
    socketClient.submitMessage({ threadId: thread.id, text: MESSAGE_TEXT });
  const placeOrder = () =>
    user
      .post('/orders')
      .send(buildOrderBody(store, { mode: 'delivery', address: DELIVERY_ADDRESS }));

  await user.get('/posts').query(SUKHUMVIT).expect(200);
  await user
    .get('/posts')
    .query({ ...SUKHUMVIT, cursor: MESSAGE_TEXT })
    .expect(400);
  await user.get(`/${session.token}`).query(SUKHUMVIT).expect(404);
  await submitMessage();
  await placeOrder().expect(201);
  // The mail server refuses the owner's alert, and quotes the address.
  await waitForEntry('Job failed');

  await breakInserts('messages', 'CAST(text AS integer) > 0');
  await submitMessage();
  await waitForEntry('Socket frame failed');
  await breakInserts('orders', 'false');
  const failedResponse = await placeOrder().expect(500);
  const failureEntry = await waitForEntry('Request failed');

  await t.test("a failure's log entry has the response's request id", () => {
    assert.equal(failureEntry.requestId, failedResponse.headers['x-request-id']);
  });

  await t.test('the log holds no token, code, message text, address or position', () => {
    // Ids and times are removed, because their digits can contain the code by chance.
    const log = JSON.stringify(listEntries(), (key, value) =>
      /^(time|pid|hostname)$|Id$/.test(key) ? undefined : value,
    );
    const privateValues = [
      session.token,
      code,
      MESSAGE_TEXT,
      EMAIL,
      store.owner.authId,
      DELIVERY_ADDRESS,
      SUKHUMVIT.lat,
      SUKHUMVIT.lng,
    ];
    assert.deepEqual(
      privateValues.filter((value) => log.includes(value)),
      [],
    );
  });
});
