import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@majung/common/schemas/accountSchemas.js';

const GATEWAY_TIMEOUT_MS = 8000;
const UCS2_CODING = '2';

/** `gatewayUrl` is Kannel's sendsms URL with its `username`, `password` and `from` parameters. */
export function createKannelSmsGateway(gatewayUrl) {
  return {
    async sendSms({ to, text }) {
      const url = new URL(gatewayUrl);
      url.searchParams.set('to', to);
      url.searchParams.set('text', text);
      // Without both of these, Kannel accepts the message and corrupts Hangul.
      url.searchParams.set('coding', UCS2_CODING);
      url.searchParams.set('charset', 'UTF-8');
      url.searchParams.set('validity', String(SIGN_IN_CODE_LIFETIME_MINUTES));

      const response = await fetch(url, { signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS) });
      await response.body?.cancel();
      if (!response.ok) {
        const error = new Error(`SMS gateway answered HTTP ${response.status}`);
        throw Object.assign(error, { code: `HTTP_${response.status}` });
      }
    },
  };
}
