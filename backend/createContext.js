import keyBy from 'lodash-es/keyBy.js';
import { createSocketTracker } from './database/connectionOptions.js';
import { createDatabase } from './database/createDatabase.js';
import { createEventBus } from './database/eventBus.js';
import { createJobQueue } from './database/jobQueue.js';
import { createSearchSampleCache } from './models/fragments/searchPlan.js';
import { createViewerLoader } from './models/sessionModel.js';
import { importDirectory } from './utils/importDirectory.js';

const JOBS_URL = new URL('./jobs/', import.meta.url);
const CONTENT_TYPES_URL = new URL('./services/contentTypes/', import.meta.url);

/** Returns the dependencies that every controller, job and socket handler receives. */
export async function createContext({ config, adapters, logger }) {
  const jobDefinitions = (await importDirectory(JOBS_URL, 'Jobs.js')).flat();
  const contentTypes = await importDirectory(CONTENT_TYPES_URL, 'ContentType.js');
  const socketTracker = createSocketTracker();
  const database = createDatabase(config.databaseUrl, logger, {
    socketTracker,
    publicUrl: config.publicUrl,
    poolSize: config.databasePoolSize,
  });
  return {
    config,
    adapters,
    logger,
    clock: adapters.clock,
    contentTypes: keyBy(contentTypes, 'name'),
    database,
    viewerLoader: createViewerLoader(database),
    searchSampleCache: createSearchSampleCache(),
    eventBus: createEventBus(config.databaseUrl, logger, socketTracker),
    jobQueue: createJobQueue(config.databaseUrl, jobDefinitions, logger, socketTracker),
  };
}

export async function closeContext({ database, eventBus, jobQueue }) {
  await Promise.all([jobQueue.stop(), eventBus.stop()]);
  await database.destroy();
}
