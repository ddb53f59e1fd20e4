import { createHash } from 'node:crypto';
import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { deleteMember } from '../models/threadMemberModel.js';
import { findThread, upsertThread } from '../models/threadModel.js';
import { sendSocketEvent } from './socketEventService.js';

export function serializeThread(thread) {
  const { subjectId, subject, counterpart } = thread;
  return {
    ...thread,
    // The subject of a `user` thread is, for each member, the other one.
    subjectId: subjectId ?? counterpart?.id ?? null,
    listingId: thread.subjectType === 'listing' ? subjectId : null,
    title: subject?.title ?? counterpart?.displayName ?? null,
  };
}

/** Returns the thread as `viewerId` sees it, or nothing for a non-member. */
export async function loadThread({ database, contentTypes }, { id, viewerId }) {
  const thread = await findThread(database, contentTypes, { id, viewerId });
  return thread && serializeThread(thread);
}

/** Returns the id of the thread between `userId` and the subject's author, which it may create. */
export async function openDirectThread(context, { subjectType, subjectId, userId }) {
  const { database, contentTypes, clock } = context;
  const subject = await contentTypes[subjectType]?.findVisibleContent(database, {
    id: subjectId,
    viewerId: userId,
  });
  const authorId = requireRecord(subject?.authorId, `${subjectType} ${subjectId}`);
  if (authorId === userId) {
    throw new ApiError('SELF_CHAT_NOT_ALLOWED', `${subjectType} ${subjectId} is the caller's own`);
  }

  const memberIds = [userId, authorId].sort();
  return upsertThread(database, {
    subjectType,
    subjectId: subjectType === 'user' ? null : subjectId,
    memberIds,
    // A hash, so that the thread keeps no id of a deleted account.
    memberPairHash: createHash('sha256').update(memberIds.join()).digest('base64url'),
    now: clock.now(),
  });
}

/** Tells the user's apps to reload the thread and the thread list. */
export function announceThreadChange(transaction, { threadId, userId }) {
  return sendSocketEvent(transaction, {
    userIds: [userId],
    type: 'thread.changed',
    data: { threadId },
  });
}

export async function removeThreadMember(transaction, { threadId, userId }) {
  await deleteMember(transaction, { threadId, userId });
  await announceThreadChange(transaction, { threadId, userId });
}

/** Creates the subject's group thread if it has none, adds `memberIds`, and returns its id. */
export async function createGroupThread(
  transaction,
  { clock },
  { subjectType, subjectId, memberIds },
) {
  const threadId = await upsertThread(transaction, {
    subjectType,
    subjectId,
    memberIds,
    memberPairHash: null,
    now: clock.now(),
  });
  for (const userId of memberIds) await announceThreadChange(transaction, { threadId, userId });
  return threadId;
}
