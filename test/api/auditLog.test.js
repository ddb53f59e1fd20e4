import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../support/storeFixtures.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();

test('the audit log names an approved store', async () => {
  const admin = await server.createUser({ role: 'admin' });
  const { business } = await createStore(server, { name: 'Mekong Deli', status: 'pending' });
  await admin.patch(`/admin/businesses/${business.id}`).send({ status: 'approved' }).expect(200);
  const { body } = await admin.get('/admin/audit-log');
  assert.equal(body.items[0].targetName, 'Mekong Deli');
});
