// Calls every route as five callers. Each table in routeAccess/ maps "METHOD /path" to:
// - `expected`: the status for `guest`, `user`, `otherUser`, `owner` and `admin`
// - optional `prepareRequest({ server, user, otherUser, owner, admin })`: creates the records, and
//   returns `{ params, query, body, configureRequest }`, all optional
//
// `owner` owns the record, `user` deals with it (a customer, a chat partner), and `otherUser` has
// no relation to it. Every call gets new accounts and records. `configureRequest(request)` receives
// the supertest request, for multipart fields or headers.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRoutes } from '@majung/backend/routes/createRouter.js';
import { setUpTestServer } from '../support/testServer.js';
import { ACCESS_ENTRIES, createCallers, getRouteName } from './routeAccess/index.js';

const CALLER_NAMES = ['guest', 'user', 'otherUser', 'owner', 'admin'];

const server = await setUpTestServer();

function sendRequest(caller, routeName, { params, query = {}, body, configureRequest } = {}) {
  const [method, pathPattern] = routeName.split(' ');
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) => {
    assert.ok(params?.[name] !== undefined, `prepareRequest returned no params.${name}`);
    return encodeURIComponent(params[name]);
  });
  const request = caller[method.toLowerCase()](path).query(query);
  configureRequest?.(request);
  return body ? request.send(body) : request;
}

test('no route is missing from the tables', async () => {
  const routeNames = (await listRoutes()).map(getRouteName);
  const listedNames = ACCESS_ENTRIES.map(([routeName]) => routeName);
  const missingNames = routeNames.filter((routeName) => !listedNames.includes(routeName));
  assert.deepEqual(missingNames, []);
});

for (const [routeName, { expected, prepareRequest }] of ACCESS_ENTRIES) {
  test(`${routeName} answers each caller as expected`, async () => {
    const statusByCaller = {};
    for (const callerName of CALLER_NAMES) {
      const callers = await createCallers(server);
      const request = await prepareRequest?.({ server, ...callers });
      const { status } = await sendRequest(callers[callerName], routeName, request);
      statusByCaller[callerName] = status;
    }
    assert.deepEqual(statusByCaller, expected);
  });
}

const adminEntries = ACCESS_ENTRIES.filter(([routeName]) => routeName.includes(' /admin/'));
for (const [routeName, { prepareRequest }] of adminEntries) {
  test(`${routeName} refuses a demoted admin's old token`, async () => {
    const callers = await createCallers(server);
    const request = await prepareRequest?.({ server, ...callers });
    await server.database('users').where({ id: callers.admin.id }).update({ role: 'user' });
    assert.equal((await sendRequest(callers.admin, routeName, request)).status, 403);
  });
}

const adminWriteEntries = adminEntries.filter(([routeName]) => !routeName.startsWith('GET '));
for (const [routeName, { prepareRequest }] of adminWriteEntries) {
  test(`${routeName} adds an audit entry`, async () => {
    const request = await prepareRequest?.({ server, ...(await createCallers(server)) });
    const admin = await server.createUser({ role: 'admin' });
    await sendRequest(admin, routeName, request);
    assert.ok(await server.database('auditEntries').where({ adminId: admin.id }).first());
  });
}
