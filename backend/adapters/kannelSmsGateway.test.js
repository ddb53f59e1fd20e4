import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMockHttpServer } from '../../test/support/mockHttpServer.js';
import { createKannelSmsGateway } from './kannelSmsGateway.js';

const MESSAGE = { to: '+821023456789', text: '[마중] 인증번호 004217' };

test("sends Unicode text with the URL's credentials", async (t) => {
  let receivedParameters;
  const serverUrl = await startMockHttpServer(t, (request, response) => {
    receivedParameters = Object.fromEntries(new URL(request.url, serverUrl).searchParams);
    response.writeHead(202).end('0: Accepted for delivery');
  });

  await createKannelSmsGateway(`${serverUrl}/cgi-bin/sendsms?username=majung`).sendSms(MESSAGE);

  const expected = {
    ...MESSAGE,
    username: 'majung',
    coding: '2',
    charset: 'UTF-8',
    validity: '10',
  };
  assert.deepEqual(receivedParameters, expected);
});

test('rejects when the gateway refuses the message', async (t) => {
  const serverUrl = await startMockHttpServer(t, (_request, response) =>
    response.writeHead(403).end(),
  );
  await assert.rejects(createKannelSmsGateway(serverUrl).sendSms(MESSAGE), /HTTP 403/);
});
