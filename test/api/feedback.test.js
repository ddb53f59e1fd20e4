import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { fetchAllIds } from '../support/pagedLists.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
const admin = await server.createUser({ role: 'admin' });

const sendFeedback = (sender, fields) =>
  sender.post('/feedback').send({ text: 'Please add Cambodia', ...fields });
const isInInbox = async (id, status) =>
  (await fetchAllIds(admin, '/admin/feedback', { status })).includes(id);

test("a guest's feedback arrives as new", async () => {
  const { body } = await sendFeedback(server.guest);
  assert.equal(await isInInbox(body.id, 'new'), true);
});

test("a guest's repeated clientId returns the first feedback", async () => {
  const clientId = randomUUID();
  const { body } = await sendFeedback(server.guest, { clientId }).expect(201);
  assert.equal((await sendFeedback(server.guest, { clientId })).body.id, body.id);
});

test("another sender's clientId does not reveal their feedback", async () => {
  const clientId = randomUUID();
  await sendFeedback(admin, { clientId });
  assert.equal((await sendFeedback(server.guest, { clientId })).status, 409);
});

test('blank feedback is refused', async () => {
  assert.equal((await sendFeedback(server.guest, { text: ' \n' })).status, 400);
});

test('feedback marked done moves to the done list', async () => {
  const { id } = (await sendFeedback(server.guest)).body;
  await admin.patch(`/admin/feedback/${id}`).send({ status: 'done' });
  assert.deepEqual([await isInInbox(id, 'new'), await isInInbox(id, 'done')], [false, true]);
});
