import path from 'node:path';
import { isLoopbackUrl } from '@majung/backend/utils/isLoopbackUrl.js';
import { concurrently } from 'concurrently';

export const PHONE_METRO_PORT = Number(process.env.METRO_PORT ?? 8081);
export const PREVIEW_METRO_PORT = PHONE_METRO_PORT + 1;

/** Runs Metro for the phone and for the browser preview. Resolves when either one exits. */
export async function runMetroServers(apiUrl) {
  // Offline mode skips Expo's account and version requests, which need a network. Expo Go on an
  // iPhone needs the account: see docs/phone.md.
  const { EXPO_OFFLINE = '1' } = process.env;
  const env = { EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE, EXPO_NO_TELEMETRY: '1' };
  const phoneHost = isLoopbackUrl(apiUrl) ? 'localhost' : 'lan';
  const { result } = concurrently(
    [
      {
        name: 'phone',
        command: `expo start --go --host ${phoneHost} --port ${PHONE_METRO_PORT}`,
        cwd: path.join(import.meta.dirname, '../mobile'),
        env,
      },
      {
        name: 'preview',
        command: `expo start --host localhost --port ${PREVIEW_METRO_PORT}`,
        cwd: import.meta.dirname,
        env,
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  await Promise.allSettled([result]);
}
