// Sends malformed variants of each route's valid example in test/api/routeAccess/ to a real process.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import { listRoutes } from '@majung/backend/routes/createRouter.js';
import frameRoutes from '@majung/backend/sockets/frameRoutes.js';
import {
  editedListingSchema,
  listingChangesSchema,
} from '@majung/common/schemas/listingSchemas.js';
import { chunkSchema } from '@majung/common/schemas/mediaSchemas.js';
import chunk from 'lodash-es/chunk.js';
import { ACCESS_ENTRIES, createCallers, getRouteName } from '../api/routeAccess/index.js';
import { createChat } from '../support/chatFixtures.js';
import { buildListingBody } from '../support/listingFixtures.js';
import { startMockSmtpServer } from '../support/mockSmtpServer.js';
import { connectSocket } from '../support/socketClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { startInstance } from './support/instance.js';
import { applyChanges, generateCases } from './support/malformedCases.js';
import { MALFORMED_DOCUMENTS, MALFORMED_VALUES } from './support/malformedValues.js';

const SIGNED_IN_CALLER_NAMES = ['user', 'otherUser', 'owner', 'admin'];
const INPUT_PARTS = ['params', 'query', 'body'];
const CONCURRENT_REQUEST_COUNT = 8;
const FAILURE_CODES = ['INTERNAL_ERROR', 'SERVICE_UNAVAILABLE'];

const accessByRouteName = Object.fromEntries(ACCESS_ENTRIES);
const server = await setUpTestServer();
const smtpServer = await startMockSmtpServer();
const instance = await startInstance({ after }, server, { settings: { SMTP_URL: smtpServer.url } });
after(smtpServer.stop);

const toText = (value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''));

/** A lone surrogate becomes bytes that are not valid UTF-8. */
function encodeValue(value) {
  return encodeURIComponent(toText(value).toWellFormed()).replaceAll('%EF%BF%BD', '%ED%A0%80');
}

function buildUrl(route, { params, query }) {
  const path = route.path.replace(/:(\w+)/g, (_match, name) => encodeValue(params[name]));
  const queryPairs = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, values]) => [values].flat().map((value) => `${name}=${encodeValue(value)}`));
  return `${instance.url}${path}?${queryPairs.join('&')}`;
}

/** Resolves to the error's code, or to nothing for a success. `rawBody` replaces `body`. */
async function sendRequest(route, input) {
  const { token, body, rawBody = route.body && JSON.stringify(body) } = input;
  const response = await fetch(buildUrl(route, input), {
    method: route.method.toUpperCase(),
    headers: {
      Authorization: `Bearer ${token}`,
      ...(route.body && { 'Content-Type': 'application/json' }),
    },
    body: rawBody,
  });
  const responseText = await response.text();
  if (response.status === 429) {
    await server.database('rateLimits').delete();
    if (!input.isRetry) return sendRequest(route, { ...input, isRetry: true });
  }
  return response.ok ? undefined : JSON.parse(responseText).code;
}

/** Resolves to the `{ token, params, query, body }` of a request that succeeds. */
async function prepareExample({ expected, prepareRequest }) {
  const callers = await createCallers(server);
  const request = await prepareRequest?.({ server, ...callers });
  const { params = {}, query = {}, body = {} } = request ?? {};
  const { token } = callers[SIGNED_IN_CALLER_NAMES.find((name) => expected[name] < 300)];
  return JSON.parse(JSON.stringify({ token, params, query, body }));
}

/** A repeated `clientId` would return the first record without storing the input. */
function renewClientId(input) {
  return 'clientId' in input ? { ...input, clientId: randomUUID() } : input;
}

/** A listing's changes are validated only after they are merged into the stored listing. */
function generateRouteCases(schema, example) {
  return schema === listingChangesSchema
    ? generateCases(editedListingSchema, buildListingBody({ status: 'active' }))
    : generateCases(schema, example);
}

function assertNoFailure(results) {
  const failures = results.filter(({ code }) => FAILURE_CODES.includes(code));
  assert.equal(
    failures.length,
    0,
    inspect(failures.slice(0, 5), { depth: 4, maxStringLength: 80, breakLength: Infinity }),
  );
}

const routesWithInput = (await listRoutes()).filter((route) =>
  INPUT_PARTS.some((part) => route[part]),
);
for (const route of routesWithInput) {
  const routeName = getRouteName(route);

  test(`${routeName} handles malformed input`, async () => {
    const access = accessByRouteName[routeName];
    let example = await prepareExample(access);
    const sendCase = (part, changes) =>
      sendRequest(route, {
        ...example,
        [part]: applyChanges(renewClientId(example[part]), changes),
      });
    assert.equal(await sendCase('body', []), undefined, 'The valid example failed');
    // Such as a deletion: each success needs new records for the next case.
    const isSingleUse = (await sendCase('body', [])) !== undefined;
    if (isSingleUse) example = await prepareExample(access);

    const results = [];
    for (const part of INPUT_PARTS.filter((name) => route[name])) {
      const cases = generateRouteCases(route[part], example[part]);
      assert.ok(cases.length > 0, `The ${part} schema gave no cases`);
      for (const batch of chunk(cases, isSingleUse ? 1 : CONCURRENT_REQUEST_COUNT)) {
        const codes = await Promise.all(batch.map((changes) => sendCase(part, changes)));
        results.push(...codes.map((code, index) => ({ code, part, changes: batch[index] })));
        if (isSingleUse && !codes[0]) example = await prepareExample(access);
      }
    }
    for (const rawBody of route.body ? MALFORMED_DOCUMENTS : []) {
      results.push({ code: await sendRequest(route, { ...example, rawBody }), rawBody });
    }
    assertNoFailure(results);
  });
}

test('POST /media handles malformed fields', async () => {
  const route = { method: 'post', path: '/media' };
  const example = await prepareExample(accessByRouteName['POST /media']);
  const buildFields = () => ({ uploadId: randomUUID(), chunkIndex: 0, chunkCount: 1 });
  const results = [];
  for (const changes of generateCases(chunkSchema, buildFields())) {
    const rawBody = new FormData();
    for (const [name, value] of Object.entries(applyChanges(buildFields(), changes))) {
      rawBody.append(name, toText(value));
    }
    rawBody.append('chunk', new Blob(['a']));
    results.push({ code: await sendRequest(route, { ...example, rawBody }), changes });
  }
  assertNoFailure(results);
});

/** Sends `frames` on one socket, and resolves to its error frames once all are handled. */
async function sendFrames(user, frames) {
  const client = await connectSocket(instance, user);
  for (const frame of frames) client.socket.send(frame);
  await client.submitMessage({});
  return client.listFrames('error');
}

for (const [type, { schema }] of Object.entries(frameRoutes)) {
  test(`the frame ${type} handles malformed input`, async () => {
    const { threadId, sender } = await createChat(server);
    const example = { threadId, clientId: randomUUID(), text: 'Hello', sequenceNumber: 1 };
    await sender.sendText(example.text);
    const inputs = generateCases(schema, example).map((changes) =>
      applyChanges(renewClientId(example), changes),
    );
    const frames = [...inputs, ...MALFORMED_VALUES].map((data) => JSON.stringify({ type, data }));
    assertNoFailure(await sendFrames(sender, frames));
  });
}

test('the socket handles malformed frames', async () => {
  assertNoFailure(await sendFrames(await server.createUser(), MALFORMED_DOCUMENTS));
});

test('no job or event handler has failed on the stored input', () => {
  const errorLines = instance.logLines.filter((line) => line.startsWith('{"level":50'));
  assert.deepEqual(errorLines, []);
});
