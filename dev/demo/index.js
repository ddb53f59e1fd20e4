import { findOrInsertAccount } from '@majung/backend/models/userModel.js';
import { startSession } from '@majung/backend/services/sessionService.js';
import { importDirectory } from '@majung/backend/utils/importDirectory.js';
import { DAY_MS } from '@majung/common/rules/dates.js';
import { createApiClient } from '@majung/mobile/services/apiClient.js';
import { DEMO_USERS } from './demoUsers.js';

const SEEDS_URL = new URL('./seeds/', import.meta.url);

/** Returns each demo user's account by key, with a `token` and an `api` client signed in as it. */
async function signInDemoUsers(context) {
  const transport = { apiUrl: `http://127.0.0.1:${context.config.port}`, fetch };
  const createdAt = new Date(context.clock.now() - 200 * DAY_MS);
  const users = {};
  for (const [key, columns] of Object.entries(DEMO_USERS)) {
    const user = await findOrInsertAccount(context.database, {
      ...columns,
      createdAt,
      termsAcceptedAt: createdAt,
    });
    const token = await startSession(context, user);
    users[key] = { ...user, token, api: createApiClient({ transport, getToken: () => token }) };
  }
  return users;
}

async function listPendingSeeds(database) {
  await database.raw('CREATE TABLE IF NOT EXISTS demo_seeds (name text PRIMARY KEY)');
  const completedNames = await database('demoSeeds').pluck('name');
  const seeds = await importDirectory(SEEDS_URL, 'Seed.js');
  return seeds.filter(({ name }) => !completedNames.includes(name));
}

export async function hasDemoData(database) {
  return (await listPendingSeeds(database)).every((seed) => seed.runsOnEveryStart);
}

/**
 * Runs the seeds in seeds/, or those in `seedNames`, in file name order against a running server.
 * A seed is `{ name, seedData({ context, users }), runsOnEveryStart? }` and runs once per database.
 */
export async function seedDemoData(context, seedNames) {
  const { database } = context;
  const users = await signInDemoUsers(context);

  for (const { name, seedData, runsOnEveryStart } of await listPendingSeeds(database)) {
    if (seedNames && !seedNames.includes(name)) continue;
    await seedData({ context, users });
    if (!runsOnEveryStart) await database('demoSeeds').insert({ name });
  }
  return users;
}
