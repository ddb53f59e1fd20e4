import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../utils/isLoopbackUrl.js';

const SMTP_TIMEOUT_MS = 8000;

/** The mail server's reply is omitted, because it can quote the recipient and the subject. */
function rejectDelivery({ code, command, responseCode = 'none' }) {
  const error = new Error(`SMTP ${command} failed with ${code} (reply code: ${responseCode})`);
  throw Object.assign(error, { code });
}

export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const isLoopback = isLoopbackUrl(smtpUrl);
  const url = new URL(smtpUrl);
  // Nodemailer reads connection options from the URL's query.
  url.searchParams.set('requireTLS', String(!isLoopback));
  url.searchParams.set('ignoreTLS', String(isLoopback));
  url.searchParams.delete('opportunisticTLS');
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to, subject, text }).catch(rejectDelivery);
    },
  };
}
