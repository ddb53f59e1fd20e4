import { after, afterEach } from 'node:test';
import { readConfig } from '@majung/backend/config.js';
import { startServer } from '@majung/backend/startServer.js';
import { createLogger } from '@majung/backend/utils/logger.js';
import supertest from 'supertest';
import { acceptSubprotocolToken, browserMiddleware } from '../../dev/backend/browserSupport.js';
import { createDevAdapters } from '../../dev/backend/devAdapters.js';
import { seedDemoData } from '../../dev/demo/index.js';
import { createTestClock } from './testClock.js';
import { createTestSettings } from './testSettings.js';
import { createSignedInUser } from './userFixtures.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Returns `{ get, post, put, patch, delete }`, each of which starts a supertest request. */
export function createHttpClient(serverUrl, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  return Object.fromEntries(
    HTTP_METHODS.map((method) => [
      method,
      (path) => supertest(serverUrl)[method](path).set(headers),
    ]),
  );
}

function runJob(context, jobName, data = {}) {
  const definition = context.jobQueue.jobDefinitions.find(({ name }) => name === jobName);
  return definition.handler(data, context);
}

async function runQueuedJobs(context) {
  const { boss, jobDefinitions } = context.jobQueue;
  let completedCount = 0;
  for (const { name, handler } of jobDefinitions) {
    for (const job of await boss.fetch(name, { batchSize: 100 })) {
      await handler(job.data ?? {}, context);
      await boss.complete(name, job.id);
      completedCount += 1;
    }
  }
  // A job can queue another.
  if (completedCount > 0) await runQueuedJobs(context);
}

/**
 * Starts the real server in this process on its own database. Mail and SMS go to `sentMessages`,
 * and jobs run only through `runJob` and `runQueuedJobs` unless `runsJobs` is set.
 */
export async function startTestServer({
  adapters,
  settings,
  logger,
  runsJobs = false,
  servesBrowser = false,
} = {}) {
  const testSettings = await createTestSettings();
  const config = readConfig({ ...testSettings.settings, ...settings });
  const sentMessages = [];
  const clock = createTestClock();
  const { context, httpServer, stop } = await startServer({
    config,
    runsJobs,
    leadingMiddleware: servesBrowser ? browserMiddleware : [],
    logger: logger ?? createLogger({ level: 'error', destination: process.stderr }),
    adapters: {
      ...createDevAdapters(config, { onMessage: (message) => sentMessages.push(message) }),
      clock,
      ...adapters,
    },
  });
  if (servesBrowser) acceptSubprotocolToken(httpServer);

  /** Returns a new account's fields and `token`, with request methods signed in as it. */
  async function createUser(columns) {
    const { user, token } = await createSignedInUser(context, columns);
    return { ...user, token, ...createHttpClient(config.publicUrl, token) };
  }

  return {
    url: config.publicUrl,
    context,
    clock,
    sentMessages,
    database: context.database,
    guest: createHttpClient(config.publicUrl),
    runJob: (jobName, data) => runJob(context, jobName, data),
    runQueuedJobs: () => runQueuedJobs(context),
    findSignInCode: (authId) =>
      /\d{6}/.exec(sentMessages.findLast(({ to }) => to === authId).text)[0],
    seedDemoData: (seedNames) => seedDemoData(context, seedNames),
    createUser,
    createUsers: (userCount) => Promise.all(Array.from({ length: userCount }, () => createUser())),

    async stop() {
      const stopPromise = stop();
      // After an aborted request, Node's fetch opens a connection and sends nothing on it. The
      // server does not count that as idle, and would wait for its whole drain timeout.
      httpServer.closeAllConnections();
      await stopPromise;
      await testSettings.cleanUp();
    },
  };
}

/** Starts a server for a whole test file. Its clock returns to the present after each test. */
export async function setUpTestServer(options) {
  const server = await startTestServer(options);
  afterEach(() => server.clock.resetTime());
  after(() => server.stop());
  return server;
}
