import { requireRecord } from '@majung/common/ApiError.js';
import { mapPage } from '../models/fragments/pagination.js';
import { advanceReadMarker, clearHistory } from '../models/threadMemberModel.js';
import * as threadModel from '../models/threadModel.js';
import { sendSocketEvent } from '../services/socketEventService.js';
import * as threadService from '../services/threadService.js';

export async function getThread({ viewer, params: { id } }, context) {
  const thread = await threadService.loadThread(context, { id, viewerId: viewer.id });
  return requireRecord(thread, `Thread ${id}`);
}

export async function openThread({ viewer, body }, context) {
  const id = await threadService.openDirectThread(context, { ...body, userId: viewer.id });
  return getThread({ viewer, params: { id } }, context);
}

export async function listThreads({ viewer, query }, { database, contentTypes }) {
  const page = await threadModel.listThreads(database, contentTypes, {
    ...query,
    viewerId: viewer.id,
  });
  return mapPage(page, threadService.serializeThread);
}

/** A two-person thread returns, without its earlier messages, when the other member writes again. */
export async function leaveThread({ viewer, params }, context) {
  const thread = await getThread({ viewer, params }, context);
  const membership = { threadId: thread.id, userId: viewer.id };
  if (thread.isGroup) {
    await threadService.removeThreadMember(context.database, membership);
    return;
  }
  await clearHistory(context.database, {
    ...membership,
    clearedSequenceNumber: thread.lastSequenceNumber,
  });
  await threadService.announceThreadChange(context.database, membership);
}

export async function markThreadRead({ viewer, data }, { database }) {
  const marker = await advanceReadMarker(database, { ...data, userId: viewer.id });
  const { sequenceNumber, counterpartId } = requireRecord(marker, `Thread ${data.threadId}`);
  await sendSocketEvent(database, {
    userIds: [viewer.id, counterpartId].filter(Boolean),
    type: 'thread.read',
    data: { threadId: data.threadId, userId: viewer.id, sequenceNumber },
  });
}

export function getUnreadCounts({ viewer }, { database }) {
  return threadModel.countUnreadItems(database, viewer.id);
}
