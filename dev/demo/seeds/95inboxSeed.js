import { DAY_MS } from '@majung/common/rules/dates.js';

/** The other seeds backdate their posts and comments, but not the entries that announce them. */
function backdateEntries(database) {
  return database.raw(`
    UPDATE notifications SET created_at = coalesce(
      (SELECT created_at FROM comments WHERE id = CAST(data ->> 'commentId' AS uuid)),
      (SELECT created_at + interval '10 minutes' FROM posts WHERE id = CAST(data ->> 'postId' AS uuid)),
      created_at
    )`);
}

export default {
  name: 'inbox',

  async seedData({ context: { database, clock } }) {
    await backdateEntries(database);
    // An inbox is ordered by sequence number, so each entry gets a new one in date order.
    for (const { id, createdAt } of await database('notifications').orderBy('createdAt')) {
      await database('notifications')
        .where({ id })
        .update({
          sequenceNumber: database.raw('DEFAULT'),
          ...(clock.now() - createdAt > DAY_MS && { isRead: true }),
        });
    }
  },
};
