import { requireRecord } from '@majung/common/ApiError.js';
import * as commentModel from '../models/commentModel.js';
import { findCommentTarget } from '../services/commentService.js';
import { notifyUser } from '../services/notificationService.js';
import { screenContent } from '../services/reportService.js';
import { checkOwner } from '../utils/checkOwner.js';

async function requireTarget({ database }, { targetType, targetId }, viewer) {
  const target = await findCommentTarget(database, { targetType, targetId }, viewer.id);
  return requireRecord(target, `Comment target ${targetType} ${targetId}`);
}

async function requireComment(database, id, viewer) {
  const comment = await commentModel.findVisibleComment(database, { id, viewerId: viewer.id });
  return requireRecord(comment, `Comment ${id}`);
}

export async function listComments({ viewer, query }, context) {
  await requireTarget(context, query, viewer);
  return commentModel.listComments(context.database, { ...query, viewerId: viewer.id });
}

export async function createComment({ viewer, body }, context) {
  const target = await requireTarget(context, body, viewer);
  const values = { ...body, authorId: viewer.id, createdAt: context.clock.now() };
  return context.database.transaction(async (transaction) => {
    const { id, isNew } = await commentModel.insertComment(transaction, values);
    if (isNew) {
      await screenContent(transaction, context, {
        targetType: 'comment',
        targetId: id,
        authorId: viewer.id,
        text: body.text,
      });
      await notifyUser(transaction, context, {
        userId: target.authorId,
        kind: 'commentAdded',
        actorId: viewer.id,
        data: { commentId: id, ...(body.targetType === 'post' && { postId: body.targetId }) },
        link: `${target.link}?section=comments`,
      });
    }
    return requireComment(transaction, id, viewer);
  });
}

/** A comment can be deleted by its author and by the author of its target. */
export async function deleteCommentById({ viewer, params: { id } }, context) {
  const comment = await requireComment(context.database, id, viewer);
  if (comment.author.id !== viewer.id) {
    const target = await requireTarget(context, comment, viewer);
    checkOwner(target.authorId, viewer.id, `Comment ${id}`);
  }
  await commentModel.deleteCommentRow(context.database, id);
}
