import { requireRecord } from '@majung/common/ApiError.js';
import { findAdminSummary } from '../models/adminSummaryModel.js';
import * as auditEntryModel from '../models/auditEntryModel.js';
import * as failedJobModel from '../models/failedJobModel.js';
import * as suspensionModel from '../models/suspensionModel.js';
import { recordAdminAction } from '../services/auditService.js';
import { liftSuspension } from '../services/suspensionService.js';

export function getAdminSummary(_input, { database }) {
  return findAdminSummary(database);
}

export function listAuditEntries({ viewer, query }, { database }) {
  return auditEntryModel.listAuditEntries(database, { ...query, language: viewer.language });
}

export function listSuspendedUsers({ query }, { database }) {
  return suspensionModel.listSuspendedUsers(database, query);
}

export async function deleteSuspension({ viewer, params: { userId } }, context) {
  await context.database.transaction((transaction) =>
    liftSuspension(transaction, context, { adminId: viewer.id, userId }),
  );
}

export function listFailedJobs({ query }, { database }) {
  return failedJobModel.listFailedJobs(database, query);
}

export async function retryFailedJob({ viewer, params: { id } }, context) {
  const { database, jobQueue } = context;
  const job = requireRecord(await failedJobModel.findFailedJob(database, id), `Failed job ${id}`);
  await jobQueue.boss.retry(job.name, id);
  await recordAdminAction(database, context, {
    adminId: viewer.id,
    action: 'jobRetried',
    targetType: 'job',
    targetId: id,
  });
}
