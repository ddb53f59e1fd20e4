import PgBoss from 'pg-boss';
import { buildConnectionOptions } from './connectionOptions.js';
import { isDatabaseUnavailableError } from './databaseErrors.js';

const DEFAULT_QUEUE_OPTIONS = { retryLimit: 3, retryDelay: 10, retryBackoff: true };
const STOP_TIMEOUT_MS = 20_000;
// An admin can retry a failed job until pg-boss archives it.
const FAILED_JOB_RETENTION_SECONDS = 14 * 86_400;

/**
 * A job definition is `{ name, handler(data, context), cron?, queueOptions? }`, where
 * `queueOptions` are pg-boss's retry and expiry options. Job data holds only ids.
 */
export function createJobQueue(databaseUrl, jobDefinitions, logger, { createSocket }) {
  const boss = new PgBoss({
    ...buildConnectionOptions(databaseUrl, createSocket),
    max: 3,
    archiveFailedAfterSeconds: FAILED_JOB_RETENTION_SECONDS,
  });
  boss.on('error', (error) => logger.warn({ error }, 'Job queue operation failed'));
  const workerIdByJobName = new Map();

  /** pg-boss does not await the update that ends a job. A job left active expires and is retried. */
  function handleUnhandledRejection(error) {
    if (!isDatabaseUnavailableError(error)) throw error;
    logger.warn({ error }, 'Job result was not stored');
  }

  async function startWorker({ name, handler, cron }, context) {
    const workerId = await boss.work(name, async ([job]) => {
      try {
        await handler(job.data ?? {}, context);
      } catch (error) {
        logger.error({ error, jobName: name, jobId: job.id }, 'Job failed');
        // pg-boss stores the thrown error, so properties that can hold row values are dropped.
        throw new Error(error.message);
      } finally {
        notifyWorker(name);
      }
    });
    workerIdByJobName.set(name, workerId);
    if (cron) await boss.schedule(name, cron);
  }

  /** Makes this instance's worker fetch its next job without waiting for the polling interval. */
  function notifyWorker(name) {
    boss.notifyWorker(workerIdByJobName.get(name));
  }

  return {
    boss,
    jobDefinitions,

    async createQueues() {
      await boss.start();
      for (const { name, queueOptions } of jobDefinitions) {
        const options = { ...DEFAULT_QUEUE_OPTIONS, ...queueOptions };
        await boss.createQueue(name, options);
        await boss.updateQueue(name, options);
      }
    },

    async startWorkers(context) {
      process.on('unhandledRejection', handleUnhandledRejection);
      await Promise.all(jobDefinitions.map((definition) => startWorker(definition, context)));
    },

    /** Queues a job through `database`, so that inside a transaction it commits with the rest. */
    async enqueueJob(database, name, data, sendOptions) {
      const db = { executeSql: (sql, values) => database.raw(sql).options({ values }) };
      await boss.send(name, data, { ...sendOptions, db });
      Promise.allSettled([database.executionPromise]).then(() => notifyWorker(name));
    },

    async stop() {
      await boss.stop({ timeout: STOP_TIMEOUT_MS });
      process.off('unhandledRejection', handleUnhandledRejection);
    },
  };
}
