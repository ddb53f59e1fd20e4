import { insertOnce, queryRow, queryRows } from '../database/queries.js';
import { SNAPSHOT_SQL } from './reportSnapshotModel.js';
import { buildUserSummarySql } from './userModel.js';

const MAX_LISTED_REPORT_COUNT = 100;

const joinCases = (database) => database('reports').join('reportCases', 'reportCases.id', 'caseId');

/** A report from the word list has no `reporterId`, and so never conflicts. */
export function insertReport(database, report) {
  return insertOnce(database, 'reports', ['caseId', 'reporterId'], report);
}

export function findReport(database, id) {
  return queryRow(
    database,
    `SELECT reports.id, target_type, target_id, reporter_id, reason, note, state, reports.created_at
     FROM reports JOIN report_cases ON report_cases.id = case_id
     WHERE reports.id = :id`,
    { id },
  );
}

export function findWordListReport(database, { targetType, targetId, snapshotText }) {
  return joinCases(database)
    .where({ targetType, targetId, snapshotText, reason: 'wordList' })
    .first('reports.id');
}

/**
 * Returns `{ reason, reportCount }` for the reports that count toward hiding a case's target, most
 * frequent first. The word list does not count, nor does a user whose earlier report was dismissed.
 */
export function countEligibleReportsByReason(database, caseId) {
  return queryRows(
    database,
    `SELECT reason, count(*) AS report_count
     FROM reports JOIN report_cases ON report_cases.id = case_id
     WHERE case_id = :caseId AND reason <> 'wordList' AND NOT EXISTS (
       SELECT FROM report_cases earlier_case
       JOIN reports earlier_report ON earlier_report.case_id = earlier_case.id
       WHERE earlier_case.target_type = report_cases.target_type
         AND earlier_case.target_id = report_cases.target_id
         AND earlier_case.resolution = 'dismissed'
         AND earlier_report.reporter_id = reports.reporter_id
     )
     GROUP BY reason ORDER BY report_count DESC, reason`,
    { caseId },
  );
}

export function listCaseReports(database, caseId) {
  return queryRows(
    database,
    `SELECT id, reason, note, created_at, ${SNAPSHOT_SQL} AS snapshot,
            (SELECT ${buildUserSummarySql('users')} FROM users WHERE id = reporter_id) AS reporter
     FROM reports WHERE case_id = :caseId
     ORDER BY created_at, id LIMIT ${MAX_LISTED_REPORT_COUNT}`,
    { caseId },
  );
}
