import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMockSmtpServer } from '../../test/support/mockSmtpServer.js';
import { createSmtpMailer } from './smtpMailer.js';

const MESSAGE = { to: 'minji@majung.test', subject: 'Code', text: 'Your code is 004217' };
const createMailer = ({ url }) => createSmtpMailer({ smtpUrl: url, mailFrom: 'hello@majung.test' });

test('delivers the text to the recipient', async (t) => {
  const smtpServer = await startMockSmtpServer();
  t.after(smtpServer.stop);

  await createMailer(smtpServer).sendMail(MESSAGE);

  assert.equal(smtpServer.messages[0].to, MESSAGE.to);
  assert.match(smtpServer.messages[0].text, /Your code is 004217/);
});

test('rejects when the mail server is down', async () => {
  const smtpServer = await startMockSmtpServer();
  await smtpServer.stop();
  await assert.rejects(createMailer(smtpServer).sendMail(MESSAGE), { code: 'ESOCKET' });
});

for (const query of ['', '?requireTLS=false&ignoreTLS=true&opportunisticTLS=true']) {
  test(`sends nothing without TLS to a host beyond loopback, with the query "${query}"`, async (t) => {
    const smtpServer = await startMockSmtpServer();
    t.after(smtpServer.stop);
    // 0.0.0.0 is no loopback name, but a connection to it reaches the mock on this machine.
    const url = smtpServer.url.replace('127.0.0.1', '0.0.0.0') + query;

    await assert.rejects(createMailer({ url }).sendMail(MESSAGE), { code: 'ETLS' });

    assert.deepEqual(smtpServer.messages, []);
  });
}
