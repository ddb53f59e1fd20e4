import { randomUUID } from 'node:crypto';
import { markThreadRead } from '@majung/backend/controllers/threadController.js';
import { storeMessageOnce } from '@majung/backend/services/messageService.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { uploadDemoMedia } from './uploadDemoMedia.js';

/**
 * Stores `lines`, each `[user, minutesAgo, text or photo bytes]`, through the socket's own handlers
 * with a clock set back. Every sender has read all but the last `unreadCount` lines.
 */
export async function seedConversation(context, { threadId, lines, unreadCount = 0 }) {
  // A message is never dated before its thread's last update.
  await context
    .database('threads')
    .where({ id: threadId })
    .update({ updatedAt: new Date(0) });
  for (const [user, minutesAgo, content] of lines) {
    const isText = typeof content === 'string';
    const clock = { now: () => new Date(context.clock.now() - minutesAgo * MINUTE_MS) };
    await storeMessageOnce(
      { ...context, clock },
      {
        threadId,
        senderId: user.id,
        clientId: randomUUID(),
        text: isText ? content : '',
        mediaId: isText ? undefined : (await uploadDemoMedia(context, user, content)).id,
      },
    );
  }
  const data = { threadId, sequenceNumber: lines.length - unreadCount };
  for (const viewer of new Set(lines.map(([user]) => user)))
    await markThreadRead({ viewer, data }, context);
}
