import { NEWEST_FIRST, queryPage } from './fragments/pagination.js';
import { buildUserSummarySql } from './userModel.js';

const ADMIN_SQL = `(SELECT ${buildUserSummarySql('users')} FROM users WHERE id = admin_id) AS admin`;

// The name is read here, so that an entry holds only ids.
const TARGET_NAME_SQL = `CASE target_type
  WHEN 'user' THEN (SELECT display_name FROM users WHERE id = CAST(target_id AS uuid))
  WHEN 'word' THEN (SELECT word FROM flagged_words WHERE id = CAST(target_id AS uuid))
  WHEN 'ad' THEN (SELECT title ->> :language FROM ads WHERE id = CAST(target_id AS uuid))
  WHEN 'business' THEN (SELECT name FROM businesses WHERE id = CAST(target_id AS uuid))
END AS target_name`;

export async function insertAuditEntry(database, entry) {
  await database('auditEntries').insert(entry);
}

export function listAuditEntries(database, { language, ...page }) {
  const query = database('auditEntries')
    .select('id', 'action', 'targetType', 'targetId', 'createdAt')
    .select(database.raw(ADMIN_SQL), database.raw(TARGET_NAME_SQL, { language }));
  return queryPage(database, NEWEST_FIRST, query, page);
}
