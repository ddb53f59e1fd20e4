import { createHash, randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { closeContext, createContext } from '@majung/backend/createContext.js';
import { prepareDatabase } from '@majung/backend/database/prepareDatabase.js';
import { createLogger } from '@majung/backend/utils/logger.js';
import { globSync } from 'tinyglobby';
import {
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  withMaintenanceDatabase,
} from '../../dev/backend/databaseAdministration.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../backend/migrations', import.meta.url));

const hashText = (text) => createHash('sha256').update(text).digest('hex').slice(0, 12);
const generateDatabaseName = () => `majung_test_${randomBytes(8).toString('hex')}`;

// Each checkout has its own template, which is rebuilt when a migration changes.
const TEMPLATE_PREFIX = `majung_template_${hashText(MIGRATIONS_DIRECTORY)}_`;

function getTemplateName() {
  const files = globSync('*.js', { cwd: MIGRATIONS_DIRECTORY, absolute: true }).sort();
  return TEMPLATE_PREFIX + hashText(files.map((file) => readFileSync(file, 'utf8')).join());
}

async function buildTemplate(maintenanceDatabase, templateName) {
  const outdatedNames = await maintenanceDatabase('pg_database')
    .whereLike('datname', `${TEMPLATE_PREFIX}%`)
    .pluck('datname');
  for (const name of outdatedNames) await dropDatabase(name);

  // The final name appears only after the build has succeeded.
  const partialName = `${templateName}_partial`;
  await maintenanceDatabase.raw('CREATE DATABASE ??', [partialName]);
  const context = await createContext({
    config: { databaseUrl: getDatabaseUrl(partialName) },
    adapters: {},
    logger: createLogger({ level: 'error' }),
  });
  await prepareDatabase(context).finally(() => closeContext(context));
  await maintenanceDatabase.raw('ALTER DATABASE ?? RENAME TO ??', [partialName, templateName]);
}

/** Clones a migrated database. Returns `{ name, url, drop }`. */
export async function createTestDatabase() {
  const name = generateDatabaseName();
  const templateName = getTemplateName();
  await withMaintenanceDatabase(async (database) => {
    await database.transaction(async (lockHolder) => {
      await lockHolder.raw('SELECT pg_advisory_xact_lock(hashtext(?))', [TEMPLATE_PREFIX]);
      if (!(await hasDatabase(database, templateName))) await buildTemplate(database, templateName);
    });
    await database.raw('CREATE DATABASE ?? TEMPLATE ??', [name, templateName]);
  });
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}
