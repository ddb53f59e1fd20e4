import { requireRecord } from '@majung/common/ApiError.js';
import { findHiddenContentCase } from '../models/reportCaseModel.js';
import { countEligibleReportsByReason } from '../models/reportModel.js';
import { submitReport } from '../services/reportService.js';

export function createReport({ viewer, body }, context) {
  return submitReport(context, { ...body, reporterId: viewer.id });
}

/** Tells an author why content is hidden. The reporters and their notes stay private. */
export async function getHiddenContentReasons({ viewer, params }, { database }) {
  const reportCase = await findHiddenContentCase(database, { ...params, authorId: viewer.id });
  requireRecord(reportCase, `Hidden ${params.targetType} ${params.targetId}`);
  const reasonCounts = await countEligibleReportsByReason(database, reportCase.id);
  return { reasons: reasonCounts.map(({ reason }) => reason) };
}
