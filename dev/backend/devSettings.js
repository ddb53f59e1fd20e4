import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { homedir } from 'node:os';
import path from 'node:path';
import { readConfig } from '@majung/backend/config.js';
import { DEV_DATABASE_URL } from './databaseAdministration.js';

// The package that Expo picks its own address with. It exports CommonJS only.
const { lanNetwork } = createRequire(import.meta.url)('lan-network');

// These files belong to the database, which outlives a checkout and can be shared by several.
export const DEV_DATA_DIRECTORY = path.join(
  homedir(),
  '.majung',
  new URL(DEV_DATABASE_URL).pathname,
);

/** The secret is generated once, so that sessions survive a restart. */
function loadJwtSecret() {
  const secretPath = path.join(DEV_DATA_DIRECTORY, 'jwt-secret');
  mkdirSync(DEV_DATA_DIRECTORY, { recursive: true });
  if (!existsSync(secretPath)) writeFileSync(secretPath, randomBytes(32).toString('hex'));
  return readFileSync(secretPath, 'utf8');
}

/** Returns the server's config, whose `publicUrl` a phone on the same Wi-Fi can reach. */
export async function loadDevConfig() {
  const config = readConfig({
    JWT_SECRET: loadJwtSecret(),
    MEDIA_DIRECTORY: path.join(DEV_DATA_DIRECTORY, 'media'),
    SMTP_URL: 'smtp://localhost',
    MAIL_FROM: 'Majung <hello@majung.test>',
    SUPPORT_EMAIL: 'support@majung.test',
    ...process.env,
    DATABASE_URL: DEV_DATABASE_URL,
    PUBLIC_URL: 'http://localhost',
  });
  const publicHost = config.host === '0.0.0.0' ? (await lanNetwork()).address : config.host;
  return { ...config, publicUrl: `http://${publicHost}:${config.port}` };
}
