import { createTimeKeyset, queryPage } from './fragments/pagination.js';

/** Returns whether a suspended user matched `conditions`. */
export async function clearSuspension(database, conditions) {
  const rowCount = await database('users')
    .where(conditions)
    .whereNotNull('suspendedAt')
    .update({ suspendedAt: null });
  return rowCount > 0;
}

export function listSuspendedUsers(database, page) {
  const query = database('users')
    .whereNotNull('suspendedAt')
    .whereNull('deletionRequestedAt')
    .select('id', 'displayName', 'suspendedAt');
  return queryPage(database, createTimeKeyset('suspended_at'), query, page);
}
