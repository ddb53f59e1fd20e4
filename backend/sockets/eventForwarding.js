import { RECONNECTED_EVENT } from '../database/eventBus.js';
import { listDeliveries, MESSAGE_STORED_EVENT } from '../models/messageModel.js';
import { findNotification } from '../models/notificationModel.js';
import { NOTIFICATION_STORED_EVENT } from '../services/notificationService.js';
import { SOCKET_FRAME_EVENT } from '../services/socketEventService.js';
import { createBatchQueue } from './batchQueue.js';

/** Sends the events of all instances to the sockets in `registry`. */
export function forwardEvents({ database, eventBus, logger }, registry) {
  const requestSync = () => registry.sendToAll('sync.required');
  eventBus.subscribe(RECONNECTED_EVENT, requestSync);

  const deliveryQueue = createBatchQueue({
    async processBatch(messageIds) {
      for (const { message, recipientIds } of await listDeliveries(database, messageIds)) {
        registry.sendToUsers(recipientIds, 'message.new', message);
      }
    },
    onError(error) {
      logger.warn({ error }, 'Message delivery failed');
      requestSync();
    },
  });
  eventBus.subscribe(MESSAGE_STORED_EVENT, deliveryQueue.addItem);

  eventBus.subscribe(SOCKET_FRAME_EVENT, ({ userIds, type, data }) =>
    registry.sendToUsers(userIds, type, data),
  );

  eventBus.subscribe(NOTIFICATION_STORED_EVENT, async ({ id, userId }) => {
    if (registry.listUserConnections(userId).length === 0) return;
    const notification = await findNotification(database, { id, viewerId: userId });
    if (notification) registry.sendToUsers([userId], 'notification.new', notification);
  });
}
