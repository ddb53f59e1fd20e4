import { listUnpurgedUserIds } from '../models/accountDeletionModel.js';
import { PURGE_JOB, purgeAccount } from '../services/accountDeletionService.js';

/** A job has a limited number of attempts, so an unfinished purge gets a new job. */
async function requeuePurges(_data, { database, jobQueue }) {
  for (const userId of await listUnpurgedUserIds(database)) {
    await jobQueue.enqueueJob(database, PURGE_JOB, { userId });
  }
}

export default [
  { name: PURGE_JOB, handler: purgeAccount },
  { name: 'requeue-account-purges', cron: '29 * * * *', handler: requeuePurges },
];
