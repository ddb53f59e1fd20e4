import { NEWEST_FIRST, queryPage } from './fragments/pagination.js';

export async function insertBlock(database, block) {
  await database('blocks').insert(block).onConflict(['blockerId', 'blockedId']).ignore();
}

export async function deleteBlock(database, { blockerId, blockedId }) {
  await database('blocks').where({ blockerId, blockedId }).delete();
}

export function listBlockedUsers(database, blockerId, page) {
  const query = database('blocks')
    .join('users', 'users.id', 'blocks.blockedId')
    .where({ blockerId, deletionRequestedAt: null })
    .select('users.id', 'displayName', 'avatarMediaId', 'blocks.createdAt');
  return queryPage(database, NEWEST_FIRST, query, page);
}
