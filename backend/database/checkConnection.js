import { StartupError } from '../utils/StartupError.js';

export function pingDatabase(database) {
  return database.raw('SELECT 1');
}

export async function checkConnection(database, databaseUrl) {
  try {
    await pingDatabase(database);
  } catch (error) {
    const address = databaseUrl.replace(/\/\/.*@/, '//').replace(/\?.*/, '');
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${address} (${error.message || error.code}). ` +
        'Start PostgreSQL 15 or newer, and set DATABASE_URL to its address: ' +
        'postgres://USER:PASSWORD@HOST:5432/DATABASE',
    );
  }
}
