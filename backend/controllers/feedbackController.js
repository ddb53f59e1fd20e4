import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import * as feedbackModel from '../models/feedbackModel.js';
import { recordAdminAction } from '../services/auditService.js';

const AUDIT_ACTION_BY_STATUS = {
  new: 'feedbackReopened',
  read: 'feedbackRead',
  done: 'feedbackCompleted',
};

export async function createFeedback({ viewer, body }, { database, clock }) {
  const userId = viewer.id;
  const { id } = await feedbackModel.insertFeedback(database, {
    ...body,
    userId,
    createdAt: clock.now(),
  });
  const feedback = await feedbackModel.findOwnFeedback(database, { id, userId });
  if (!feedback) {
    throw new ApiError('CONFLICT', `body.clientId: ${body.clientId} belongs to another sender`);
  }
  return feedback;
}

export function listFeedback({ query }, { database }) {
  return feedbackModel.listFeedback(database, query);
}

export function updateFeedbackStatus({ viewer, params: { id }, body: { status } }, context) {
  return context.database.transaction(async (transaction) => {
    const feedback = await feedbackModel.updateFeedbackStatus(transaction, id, status);
    requireRecord(feedback, `Feedback ${id}`);
    await recordAdminAction(transaction, context, {
      adminId: viewer.id,
      action: AUDIT_ACTION_BY_STATUS[status],
      targetType: 'feedback',
      targetId: id,
    });
    return feedback;
  });
}
