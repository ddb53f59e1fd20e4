import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import truncate from 'lodash-es/truncate.js';
import { lockContent, updateModerationState } from '../models/moderatedContentModel.js';
import * as reportCaseModel from '../models/reportCaseModel.js';
import { listCaseReports } from '../models/reportModel.js';
import { recordAdminAction } from '../services/auditService.js';
import { notifyUser } from '../services/notificationService.js';
import { liftSuspension, suspendUser } from '../services/suspensionService.js';

const EXCERPT_LENGTH = 40;
const UNSPECIFIC_REASONS = ['other', 'wordList'];

function isRemovable(contentType, id) {
  return contentType.isRemovable?.(id) ?? Boolean(contentType.table);
}

function listAvailableResolutions({ state, targetType, targetId, author }, { contentTypes }) {
  if (state !== 'open') return [];
  const resolutions = ['dismissed'];
  if (isRemovable(contentTypes[targetType], targetId)) resolutions.push('removed');
  if (author && author.role !== 'admin' && !author.isSuspended) resolutions.push('suspended');
  return resolutions;
}

/** Locks the case and its target, and returns the case as it is after any concurrent change. */
async function findCaseForUpdate(transaction, { contentTypes }, id) {
  const requireCase = async () =>
    requireRecord(await reportCaseModel.findCase(transaction, id), `Report case ${id}`);
  const { targetType, targetId } = await requireCase();
  const { table } = contentTypes[targetType];
  if (table) await lockContent(transaction, table, targetId);
  await reportCaseModel.lockCase(transaction, id);
  return requireCase();
}

/** Returns false when the target cannot be removed, or its author has deleted it. */
async function setContentState(transaction, context, reportCase, toState) {
  const { id, targetType, targetId, contentState, snapshot } = reportCase;
  const contentType = context.contentTypes[targetType];
  if (!isRemovable(contentType, targetId) || contentState === toState) return false;

  const { table, onModerationChange } = contentType;
  const transition = { id: targetId, fromState: contentState, toState };
  if (table && !(await updateModerationState(transaction, table, transition))) return false;
  await reportCaseModel.updateCase(transaction, id, { contentState: toState });
  await onModerationChange?.(transaction, context, { id: targetId, state: toState, snapshot });
  return true;
}

async function restoreContent(transaction, context, reportCase) {
  if (!(await setContentState(transaction, context, reportCase, 'visible'))) return;
  const { authorId, targetType, link } = reportCase;
  await notifyUser(transaction, context, {
    userId: authorId,
    kind: 'contentRestored',
    data: { targetType },
    link,
  });
}

async function removeContent(transaction, context, reportCase) {
  if (!(await setContentState(transaction, context, reportCase, 'removed'))) return;
  const { authorId, targetType, reasons, snapshot } = reportCase;
  const reason = reasons.find((name) => !UNSPECIFIC_REASONS.includes(name));
  const excerpt = truncate(snapshot.title || snapshot.text, { length: EXCERPT_LENGTH });
  await notifyUser(transaction, context, {
    userId: authorId,
    kind: reason ? 'contentRemovedForReason' : 'contentRemoved',
    data: { targetType, reason, excerpt },
  });
}

function recordCaseAction(transaction, context, { adminId, action, reportCase }) {
  const entry = { adminId, action, targetType: 'reportCase', targetId: reportCase.id };
  return recordAdminAction(transaction, context, entry);
}

export function listReportCases({ query }, { database }) {
  return reportCaseModel.listCases(database, query);
}

export async function getReportCase({ params: { id } }, context) {
  const reportCase = await reportCaseModel.findCase(context.database, id);
  return {
    ...requireRecord(reportCase, `Report case ${id}`),
    availableResolutions: listAvailableResolutions(reportCase, context),
    reports: await listCaseReports(context.database, id),
  };
}

/** Suspending the author also removes the reported content. */
export async function resolveReportCase({ viewer, params, body: { resolution } }, context) {
  const adminId = viewer.id;
  await context.database.transaction(async (transaction) => {
    const reportCase = await findCaseForUpdate(transaction, context, params.id);
    if (reportCase.state !== 'open') {
      throw new ApiError('REPORT_ALREADY_RESOLVED', `Report case ${params.id} is resolved`);
    }
    const availableResolutions = listAvailableResolutions(reportCase, context);
    if (!availableResolutions.includes(resolution)) {
      const message = `body.resolution: "${resolution}" is not one of ${availableResolutions}`;
      throw new ApiError('RESOLUTION_NOT_AVAILABLE', message);
    }

    const resolvedAt = context.clock.now();
    await reportCaseModel.updateCase(transaction, params.id, { resolution, resolvedAt });
    const isDismissed = resolution === 'dismissed';
    if (isDismissed) await restoreContent(transaction, context, reportCase);
    else await removeContent(transaction, context, reportCase);
    const action = isDismissed ? 'reportDismissed' : 'reportUpheld';
    await recordCaseAction(transaction, context, { adminId, action, reportCase });
    if (resolution === 'suspended') {
      const suspension = { adminId, userId: reportCase.authorId, suspendedAt: resolvedAt };
      await suspendUser(transaction, context, suspension);
    }
  });
  return getReportCase({ params }, context);
}

/** Reverses the removal and suspension that a case caused. The case then counts as dismissed. */
export async function undoResolution({ viewer, params }, context) {
  const adminId = viewer.id;
  await context.database.transaction(async (transaction) => {
    const reportCase = await findCaseForUpdate(transaction, context, params.id);
    const { resolution, authorId, resolvedAt } = reportCase;
    if (!['removed', 'suspended'].includes(resolution)) {
      throw new ApiError('CONFLICT', `Report case ${params.id} has resolution ${resolution}`);
    }
    await reportCaseModel.updateCase(transaction, params.id, { resolution: 'dismissed' });
    await restoreContent(transaction, context, reportCase);
    await recordCaseAction(transaction, context, { adminId, action: 'reportUndone', reportCase });
    if (resolution === 'suspended') {
      const suspension = { adminId, userId: authorId, suspendedAt: resolvedAt };
      await liftSuspension(transaction, context, suspension);
    }
  });
  return getReportCase({ params }, context);
}
