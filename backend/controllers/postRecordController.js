import { requireRecord } from '@majung/common/ApiError.js';
import * as postModel from '../models/postModel.js';
import { attachMedia } from '../services/media/mediaService.js';
import { getRevealInstant, requirePostSummary } from '../services/postService.js';
import { screenContent } from '../services/reportService.js';
import { checkOwner } from '../utils/checkOwner.js';

async function loadPost(context, id, viewer) {
  const viewerId = viewer.id;
  const now = context.clock.now();
  const post = await postModel.findVisiblePost(context.database, { id, viewerId, now });
  return requireRecord(post, `Post ${id}`);
}

async function lockOwnPost(transaction, id, viewer) {
  const post = await postModel.lockPost(transaction, id);
  const { authorId } = await requirePostSummary(transaction, id, viewer);
  checkOwner(authorId, viewer.id, `Post ${id}`);
  return post;
}

function setPostMedia(transaction, id, viewer, mediaIds) {
  return attachMedia(transaction, {
    uploaderId: viewer.id,
    ownerType: 'post',
    ownerId: id,
    mediaIds,
    allowsVideo: true,
  });
}

/** A place name with a reveal date is left out, because moderators read the screened text. */
function screenPost(transaction, context, { id, authorId, caption, placeName, locationRevealAt }) {
  const text = locationRevealAt ? caption : `${caption}\n${placeName}`;
  return screenContent(transaction, context, { targetType: 'post', targetId: id, authorId, text });
}

export function getPost({ viewer, params }, context) {
  return loadPost(context, params.id, viewer);
}

export async function publishPost({ viewer, body: { mediaIds, ...fields } }, context) {
  const values = {
    ...fields,
    authorId: viewer.id,
    locationRevealInstant: getRevealInstant(fields),
    createdAt: context.clock.now(),
  };
  const postId = await context.database.transaction(async (transaction) => {
    const { id, isNew } = await postModel.insertPost(transaction, values);
    if (isNew) {
      await setPostMedia(transaction, id, viewer, mediaIds);
      await screenPost(transaction, context, { ...values, id });
    }
    return id;
  });
  return loadPost(context, postId, viewer);
}

export async function updatePost({ viewer, params: { id }, body }, context) {
  await context.database.transaction(async (transaction) => {
    const post = { ...(await lockOwnPost(transaction, id, viewer)), ...body };
    const locationRevealInstant = getRevealInstant(post);
    await postModel.updatePost(transaction, id, { ...body, locationRevealInstant });
    await screenPost(transaction, context, { ...post, id, authorId: viewer.id });
  });
  return loadPost(context, id, viewer);
}

export async function deleteOwnPost({ viewer, params: { id } }, { database }) {
  await database.transaction(async (transaction) => {
    await lockOwnPost(transaction, id, viewer);
    await setPostMedia(transaction, id, viewer, []);
    await postModel.deletePostRow(transaction, id);
  });
}

/** Undoes a create request whose response the client never received. There may be no such post. */
export async function deletePostByClientId({ viewer, query: { clientId } }, context) {
  const post = await postModel.findPostByClientId(context.database, {
    authorId: viewer.id,
    clientId,
  });
  if (post) await deleteOwnPost({ viewer, params: post }, context);
}
