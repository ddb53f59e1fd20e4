import { queryRows } from '../database/queries.js';

/** Hides the user and frees their `authId`. Returns false when an earlier request already has. */
export async function markDeletionRequested(database, id, now) {
  const rowCount = await database('users')
    .where({ id, deletionRequestedAt: null })
    .update({ deletionRequestedAt: now, authId: null });
  return rowCount > 0;
}

export function listUnpurgedUserIds(database) {
  return database('users').whereNotNull('deletionRequestedAt').pluck('id');
}

export async function listChatPartnerIds(database, userId) {
  const partners = await database('threadMembers')
    .whereIn('threadId', database('threadMembers').where({ userId }).select('threadId'))
    .whereNot({ userId })
    .distinct('userId');
  return partners.map((partner) => partner.userId);
}

/** Returns `{ userId, date }` for each seat in the host's meetups that start after `now`. */
export function listUpcomingMeetupSeats(database, hostId, now) {
  return queryRows(
    database,
    `SELECT user_id, details ->> 'date' AS date
     FROM listings JOIN meetup_attendees ON listing_id = listings.id
     WHERE author_id = :hostId AND user_id <> :hostId AND starts_at > :now`,
    { hostId, now },
  );
}

export async function clearReportNotes(database, reporterId) {
  await database('reports').where({ reporterId }).update({ note: null });
}

/** Clears what the owner wrote to customers when refusing their orders and reservations. */
export async function clearOwnerNotes(database, ownerId) {
  for (const table of ['orders', 'reservations']) {
    await database(table)
      .whereIn('businessId', database('businesses').where({ ownerId }).select('id'))
      .whereNotNull('statusNote')
      .update({ statusNote: null });
  }
}

/** Deletes the cached free text that no other account has used, with the reports that copy it. */
export async function deleteUnsharedTranslations(database, userId) {
  await queryRows(
    database,
    `WITH deleted AS (
       DELETE FROM translations WHERE CAST(id AS text) IN (
         SELECT phrase_id FROM phrase_uses WHERE user_id = :userId
         EXCEPT SELECT phrase_id FROM phrase_uses WHERE user_id <> :userId
       ) RETURNING id
     )
     DELETE FROM report_cases
     WHERE target_type = 'phrase' AND target_id IN (SELECT CAST(id AS text) FROM deleted)`,
    { userId },
  );
}

/** Foreign keys delete the user's own rows, and unlink messages, receipts and audit entries. */
export async function deleteUser(database, id) {
  await database('users').where({ id }).delete();
}
