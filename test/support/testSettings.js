import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from './findFreePort.js';
import { createTestDatabase } from './testDatabase.js';

/** Returns the HOST, PORT and PUBLIC_URL settings of one more instance on loopback. */
export async function createAddressSettings() {
  const port = await findFreePort();
  return { HOST: '127.0.0.1', PORT: String(port), PUBLIC_URL: `http://127.0.0.1:${port}` };
}

/** Returns valid server `settings` with a new database and media directory, and their `cleanUp`. */
export async function createTestSettings() {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'majung-media-'));
  const settings = {
    ...(await createAddressSettings()),
    DATABASE_URL: database.url,
    JWT_SECRET: 'test-secret-with-more-than-32-characters',
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'Majung <hello@majung.test>',
  };

  async function cleanUp() {
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }
  return { settings, cleanUp };
}
