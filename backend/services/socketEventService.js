import chunk from 'lodash-es/chunk.js';
import { publishEvent } from '../database/eventBus.js';

export const SOCKET_FRAME_EVENT = 'socket.frame';
// Leaves half of an event's 8,000 bytes for `data`.
const USER_IDS_PER_EVENT = 100;

/**
 * Sends the frame `{ type, data }` to the open sockets of `userIds` on every instance, when the
 * transaction commits. `data` holds ids and statuses, under 4,000 bytes. The frame is not stored.
 */
export async function sendSocketEvent(transaction, { userIds, type, data }) {
  for (const ids of chunk([...new Set(userIds)], USER_IDS_PER_EVENT)) {
    await publishEvent(transaction, SOCKET_FRAME_EVENT, { userIds: ids, type, data });
  }
}
