import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { HIDDEN_MESSAGE_FIELDS } from '@majung/common/rules/messageHistory.js';
import { isUniqueViolation } from '../database/databaseErrors.js';
import { insertMessage } from '../models/messageModel.js';
import { findFlaggedWords } from './flaggedWordService.js';
import { attachMedia } from './media/mediaService.js';
import { screenContent } from './reportService.js';

export function serializeMessage({ message, isVisible }) {
  return isVisible ? message : { ...message, ...HIDDEN_MESSAGE_FIELDS };
}

async function insertPermittedMessage(database, { clock }, message) {
  const { insertedId, existingId, canSend } = await insertMessage(database, {
    ...message,
    now: clock.now(),
  });
  if (insertedId) return { id: insertedId, isNew: true };
  if (existingId) return { id: existingId, isNew: false };
  requireRecord(canSend !== null, `Thread ${message.threadId}`);
  throw new ApiError('RECIPIENT_UNAVAILABLE', `Thread ${message.threadId} accepts no messages`);
}

/** Ordinary text costs one statement. A photo or a listed word needs a transaction. */
async function storeMessage(context, message) {
  const { database } = context;
  const { senderId, text, mediaId } = message;
  const flaggedWords = await findFlaggedWords(database, context, text);
  if (!mediaId && flaggedWords.length === 0)
    return insertPermittedMessage(database, context, message);

  return database.transaction(async (transaction) => {
    const result = await insertPermittedMessage(transaction, context, message);
    if (!result.isNew) return result;
    await attachMedia(transaction, {
      uploaderId: senderId,
      ownerType: 'message',
      ownerId: result.id,
      mediaIds: mediaId ? [mediaId] : [],
    });
    await screenContent(transaction, context, {
      targetType: 'message',
      targetId: result.id,
      authorId: senderId,
      text,
    });
    return result;
  });
}

/** Stores and publishes `message` unless its `clientId` is stored. Returns `{ id, isNew }`. */
export async function storeMessageOnce(context, message) {
  try {
    return await storeMessage(context, message);
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    // A copy on another socket committed first, so this attempt finds it.
    return storeMessage(context, message);
  }
}
