import { queryRow } from '../database/queries.js';

export function findAdminSummary(database) {
  return queryRow(
    database,
    `SELECT
       (SELECT count(*) FROM report_cases WHERE state = 'open') AS open_report_count,
       (SELECT count(*) FROM businesses JOIN users ON users.id = owner_id
        WHERE status = 'pending' AND deletion_requested_at IS NULL) AS pending_business_count,
       (SELECT count(*) FROM feedback WHERE status = 'new') AS new_feedback_count,
       (SELECT count(*) FROM pgboss.job WHERE state = 'failed') AS failed_job_count,
       (SELECT count(*) FROM users
        WHERE suspended_at IS NOT NULL AND deletion_requested_at IS NULL) AS suspended_user_count`,
  );
}
