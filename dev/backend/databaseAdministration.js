import { userInfo } from 'node:os';
import { checkConnection } from '@majung/backend/database/checkConnection.js';
import { createDatabase } from '@majung/backend/database/createDatabase.js';
import { createLogger } from '@majung/backend/utils/logger.js';
import { config as loadEnvironmentFile } from 'dotenv';
import { escapeIdentifier } from 'pg';

loadEnvironmentFile({ quiet: true });

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/majung_dev`;

/** Returns the URL of the database `databaseName` on the development PostgreSQL server. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Calls `callback` with a connection from which other databases can be created and dropped. */
export async function withMaintenanceDatabase(callback) {
  const database = createDatabase(getDatabaseUrl('postgres'), createLogger({ level: 'silent' }));
  try {
    await checkConnection(database, DEV_DATABASE_URL);
    return await callback(database);
  } finally {
    await database.destroy();
  }
}

export async function hasDatabase(maintenanceDatabase, databaseName) {
  return Boolean(await maintenanceDatabase('pg_database').where({ datname: databaseName }).first());
}

export function createDatabaseIfMissing(databaseUrl) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return withMaintenanceDatabase(async (database) => {
    if (await hasDatabase(database, databaseName)) return;
    await database.raw(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseName) {
  return withMaintenanceDatabase((database) =>
    database.raw(`DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`),
  );
}
