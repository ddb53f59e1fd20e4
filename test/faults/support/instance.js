import path from 'node:path';
import { startServerProcess } from '../../support/serverProcess.js';
import { createHttpClient } from '../../support/testServer.js';
import { createAddressSettings } from '../../support/testSettings.js';

export const FAULT_ENTRY_PATH = path.join(import.meta.dirname, 'faultServer.js');

/**
 * Starts a server process on the database and files of the test `server`, until the test `t` ends.
 * `createClient(user)` returns request methods for the process; without `user`, as a guest.
 */
export async function startInstance(t, server, { settings, entryPath } = {}) {
  const { config } = server.context;
  const instance = await startServerProcess(
    {
      ...(await createAddressSettings()),
      DATABASE_URL: config.databaseUrl,
      JWT_SECRET: config.secretKey.export().toString(),
      MEDIA_DIRECTORY: config.mediaDirectory,
      SMTP_URL: config.smtpUrl,
      MAIL_FROM: config.mailFrom,
      // An empty setting overrides the developer's .env.
      SMS_GATEWAY_URL: '',
      TRANSLATION_URL: '',
      ...settings,
    },
    { entryPath, stdout: 'pipe' },
  );
  t.after(() => instance.stop('SIGKILL'));
  return { ...instance, createClient: (user) => createHttpClient(instance.url, user?.token) };
}
