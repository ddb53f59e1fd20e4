import { queryRow } from '../database/queries.js';
import { buildCappedCountSql } from './fragments/cappedCount.js';

const SOURCE_SQL_BY_COUNT_NAME = {
  open_report_count: "report_cases WHERE state = 'open'",
  pending_business_count: `businesses JOIN users ON users.id = owner_id
    WHERE status = 'pending' AND deletion_requested_at IS NULL`,
  new_feedback_count: "feedback WHERE status = 'new'",
  failed_job_count: "pgboss.job WHERE state = 'failed'",
  suspended_user_count: 'users WHERE suspended_at IS NOT NULL AND deletion_requested_at IS NULL',
};

const COUNTS_SQL = Object.entries(SOURCE_SQL_BY_COUNT_NAME).map(
  ([name, sourceSql]) => `${buildCappedCountSql(`SELECT FROM ${sourceSql}`)} AS ${name}`,
);

export function findAdminSummary(database) {
  return queryRow(database, `SELECT ${COUNTS_SQL}`);
}
