import { fileURLToPath } from 'node:url';
import { importDirectory } from '../utils/importDirectory.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations/', import.meta.url));
const CONTENT_LOADERS_URL = new URL('../contentLoaders/', import.meta.url);

/** Migrates, creates the job queues and loads bundled content, one instance at a time. */
export async function prepareDatabase({ database, jobQueue }) {
  const contentLoaders = await importDirectory(CONTENT_LOADERS_URL, 'Loader.js');
  await database.transaction(async (transaction) => {
    await transaction.raw(`SELECT pg_advisory_xact_lock(hashtext('majung_prepare_database'))`);
    await database.migrate.latest({ directory: MIGRATIONS_DIRECTORY });
    await jobQueue.createQueues();
    for (const loadContent of contentLoaders) await loadContent(transaction);
  });
}
