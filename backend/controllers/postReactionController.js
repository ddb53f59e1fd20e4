import { deleteLike, deleteSave, insertLike, insertSave } from '../models/postReactionModel.js';
import { notifyUser } from '../services/notificationService.js';
import { requirePostSummary } from '../services/postService.js';

export async function likePost({ viewer, params: { id } }, context) {
  const { authorId } = await requirePostSummary(context.database, id, viewer);
  await context.database.transaction(async (transaction) => {
    await insertLike(transaction, { postId: id, userId: viewer.id });
    await notifyUser(transaction, context, {
      userId: authorId,
      kind: 'postLiked',
      actorId: viewer.id,
      data: { postId: id },
      link: `/posts/${id}`,
      isSentOnce: true,
    });
  });
}

export async function unlikePost({ viewer, params: { id } }, { database }) {
  await deleteLike(database, { postId: id, userId: viewer.id });
}

export async function savePost({ viewer, params: { id } }, { database, clock }) {
  await requirePostSummary(database, id, viewer);
  await insertSave(database, { postId: id, userId: viewer.id, createdAt: clock.now() });
}

export async function unsavePost({ viewer, params: { id } }, { database }) {
  await deleteSave(database, { postId: id, userId: viewer.id });
}
