import { requireRecord } from '@majung/common/ApiError.js';
import * as flaggedWordModel from '../models/flaggedWordModel.js';
import { recordAdminAction } from '../services/auditService.js';
import { changeWordList } from '../services/flaggedWordService.js';

export function listFlaggedWords({ query }, { database }) {
  return flaggedWordModel.listFlaggedWords(database, query);
}

/** A word that differs from a listed one only in case or spacing returns the listed one. */
export function createFlaggedWord({ viewer, body: { word } }, context) {
  return changeWordList(context, async (transaction) => {
    const createdAt = context.clock.now();
    const { id, isNew } = await flaggedWordModel.insertFlaggedWord(transaction, {
      word,
      createdAt,
    });
    const entry = { adminId: viewer.id, action: 'wordAdded', targetType: 'word', targetId: id };
    if (isNew) await recordAdminAction(transaction, context, entry);
    return flaggedWordModel.findFlaggedWord(transaction, id);
  });
}

export async function deleteFlaggedWord({ viewer, params: { id } }, context) {
  await changeWordList(context, async (transaction) => {
    requireRecord(await flaggedWordModel.deleteFlaggedWord(transaction, id), `Word ${id}`);
    const entry = { adminId: viewer.id, action: 'wordRemoved', targetType: 'word', targetId: id };
    await recordAdminAction(transaction, context, entry);
  });
}
