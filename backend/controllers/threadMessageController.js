import { requireRecord } from '@majung/common/ApiError.js';
import { mapPage } from '../models/fragments/pagination.js';
import * as messageModel from '../models/messageModel.js';
import { isThreadMember } from '../models/threadMemberModel.js';
import { serializeMessage, storeMessageOnce } from '../services/messageService.js';

export async function listMessages({ viewer, params, query }, { database }) {
  const threadId = params.id;
  const page = await messageModel.listMessages(database, {
    ...query,
    threadId,
    viewerId: viewer.id,
  });
  if (page.items.length === 0) {
    requireRecord(
      await isThreadMember(database, { threadId, userId: viewer.id }),
      `Thread ${threadId}`,
    );
  }
  return mapPage(page, serializeMessage);
}

/** A new message reaches every member through the event bus. A resend is answered directly. */
export async function submitMessage({ viewer, data }, context) {
  const { id, isNew } = await storeMessageOnce(context, { ...data, senderId: viewer.id });
  if (isNew) return undefined;
  const [{ message, recipientIds }] = await messageModel.listDeliveries(context.database, [id]);
  const isVisible = recipientIds.includes(viewer.id);
  return { type: 'message.new', data: serializeMessage({ message, isVisible }) };
}
