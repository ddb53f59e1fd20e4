// pg-boss 10 has no method that lists jobs, so these read its documented `job` table.
import { createTimeKeyset, queryPage } from './fragments/pagination.js';

const FAILED_JOBS_SQL = `(
  SELECT id, name, CAST(completed_on AS timestamptz(3)) AS failed_at,
         retry_count + 1 AS attempt_count,
         coalesce(output ->> 'message', output #>> '{value,message}') AS error_message
  FROM pgboss.job WHERE state = 'failed'
) AS failed_jobs`;

const selectFailedJobs = (database) => database.fromRaw(FAILED_JOBS_SQL);

export function listFailedJobs(database, page) {
  return queryPage(database, createTimeKeyset('failed_at'), selectFailedJobs(database), page);
}

export function findFailedJob(database, id) {
  return selectFailedJobs(database).where({ id }).first();
}
