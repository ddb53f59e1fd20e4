import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server on loopback. `messages` collects `{ to, text }`, with the raw message. With
 * `acceptedAddress`, it refuses every other recipient.
 */
export async function startMockSmtpServer({ acceptedAddress } = {}) {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      const isRefused = acceptedAddress && address !== acceptedAddress;
      callback(isRefused ? new Error(`No mailbox for ${address}`) : null);
    },
    async onData(stream, session, callback) {
      messages.push({ to: session.envelope.rcptTo[0].address, text: await readText(stream) });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    messages,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
