import { ApiError } from '@majung/common/ApiError.js';
import * as blockModel from '../models/blockModel.js';

export function listBlockedUsers({ viewer, query }, { database }) {
  return blockModel.listBlockedUsers(database, viewer.id, query);
}

export async function blockUser({ viewer, params: { userId } }, { database, clock }) {
  if (userId === viewer.id) {
    throw new ApiError('SELF_BLOCK_NOT_ALLOWED', `params.userId: ${userId} is the caller`);
  }
  await blockModel.insertBlock(database, {
    blockerId: viewer.id,
    blockedId: userId,
    createdAt: clock.now(),
  });
}

export async function unblockUser({ viewer, params }, { database }) {
  await blockModel.deleteBlock(database, { blockerId: viewer.id, blockedId: params.userId });
}
