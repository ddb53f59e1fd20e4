import { publishEvent } from '../database/eventBus.js';
import { hasNotification, insertNotification } from '../models/notificationModel.js';

/** Its data is `{ id, userId }`. */
export const NOTIFICATION_STORED_EVENT = 'notification.stored';

/**
 * Adds an entry to the inbox of `userId` and sends it as `notification.new` when the transaction
 * commits. It does nothing for a null `userId`, for a user's own action, and, with `isSentOnce`,
 * when the inbox already has an entry with this `kind`, `actorId` and `link`.
 */
export async function notifyUser(
  transaction,
  { clock },
  { userId, kind, actorId = null, data = {}, link = null, isSentOnce = false },
) {
  if (userId === null || userId === actorId) return;
  const values = { userId, kind, actorId, link };
  if (isSentOnce && (await hasNotification(transaction, values))) return;

  const id = await insertNotification(transaction, { ...values, data, createdAt: clock.now() });
  await publishEvent(transaction, NOTIFICATION_STORED_EVENT, { id, userId });
}
