import { insertAuditEntry } from '../models/auditEntryModel.js';

/** Adds an audit entry. `action` is a key under `auditActions` in the app's locales. */
export async function recordAdminAction(
  transaction,
  { clock },
  { adminId, action, targetType, targetId },
) {
  const createdAt = clock.now();
  await insertAuditEntry(transaction, { adminId, action, targetType, targetId, createdAt });
}
