import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { parseInput } from '@majung/common/schemas/parseInput.js';
import { idSchema } from '@majung/common/schemas/primitives.js';
import sumBy from 'lodash-es/sumBy.js';
import { z } from 'zod';
import { lockContent, updateModerationState } from '../models/moderatedContentModel.js';
import { updateCase, upsertOpenCase } from '../models/reportCaseModel.js';
import * as reportModel from '../models/reportModel.js';
import { listOwnerMediaIds } from '../models/reportSnapshotModel.js';
import { findFlaggedWords } from './flaggedWordService.js';
import { notifyUser } from './notificationService.js';

const AUTO_HIDE_REPORTER_COUNT = 3;

/** Stores a report with a snapshot of `content` in the target's open case. */
async function storeReport(transaction, { clock }, { targetType, targetId, content, ...fields }) {
  const createdAt = clock.now();
  const reportCase = await upsertOpenCase(transaction, {
    targetType,
    targetId,
    authorId: content.authorId ?? null,
    link: content.link ?? null,
    createdAt,
  });
  const canOwnMedia = idSchema.safeParse(targetId).success;
  const { id } = await reportModel.insertReport(transaction, {
    ...fields,
    caseId: reportCase.id,
    snapshotTitle: content.title ?? '',
    snapshotText: content.text ?? '',
    snapshotMediaIds: canOwnMedia
      ? await listOwnerMediaIds(transaction, { ownerType: targetType, ownerId: targetId })
      : [],
    createdAt,
  });
  return { reportId: id, reportCase };
}

async function hideContentAtThreshold(transaction, context, reportCase) {
  const { id, targetType, targetId, authorId, link } = reportCase;
  const reasonCounts = await reportModel.countEligibleReportsByReason(transaction, id);
  if (sumBy(reasonCounts, 'reportCount') < AUTO_HIDE_REPORTER_COUNT) return;

  const { table } = context.contentTypes[targetType];
  const transition = { id: targetId, fromState: 'visible', toState: 'hidden' };
  if (!(await updateModerationState(transaction, table, transition))) return;
  await updateCase(transaction, id, { contentState: 'hidden' });
  await notifyUser(transaction, context, {
    userId: authorId,
    kind: 'contentHidden',
    data: { targetType, reason: reasonCounts[0].reason },
    link,
  });
}

/** A repeat in an open case returns the first report. */
export function submitReport(context, { targetType, targetId: targetIdText, ...report }) {
  parseInput(z.enum(Object.keys(context.contentTypes)), targetType, 'body.targetType');
  const contentType = context.contentTypes[targetType];
  const targetId = parseInput(contentType.idSchema ?? idSchema, targetIdText, 'body.targetId');
  const description = `${targetType} ${targetId}`;
  const viewerId = report.reporterId;
  const findContent = contentType.findReportableContent ?? contentType.findVisibleContent;

  return context.database.transaction(async (transaction) => {
    if (contentType.hidesAfterReports) await lockContent(transaction, contentType.table, targetId);
    const content = await findContent(transaction, { id: targetId, viewerId });
    if (requireRecord(content, description).authorId === viewerId) {
      throw new ApiError('SELF_REPORT_NOT_ALLOWED', `${description} belongs to the reporter`);
    }
    const { reportId, reportCase } = await storeReport(transaction, context, {
      ...report,
      targetType,
      targetId,
      content,
    });
    if (contentType.hidesAfterReports) {
      await hideContentAtThreshold(transaction, context, reportCase);
    }
    return reportModel.findReport(transaction, reportId);
  });
}

/**
 * Sends content to the report queue when `text` matches the word list. The content stays visible.
 * Call it after storing the content and its media, on creation and on each edit.
 */
export async function screenContent(
  transaction,
  context,
  { targetType, targetId, authorId, text },
) {
  const matchedWords = await findFlaggedWords(transaction, context, text);
  if (matchedWords.length === 0) return;

  const target = { targetType, targetId };
  if (await reportModel.findWordListReport(transaction, { ...target, snapshotText: text })) return;
  const content = await context.contentTypes[targetType].findVisibleContent(transaction, {
    id: targetId,
    viewerId: authorId,
  });
  await storeReport(transaction, context, {
    ...target,
    content: { ...content, authorId, text },
    reason: 'wordList',
    note: matchedWords.join(', '),
  });
}
