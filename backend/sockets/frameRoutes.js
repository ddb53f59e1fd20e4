import { messageSendSchema, threadReadSchema } from '@majung/common/schemas/chatSchemas.js';
import { z } from 'zod';
import { markThreadRead } from '../controllers/threadController.js';
import { submitMessage } from '../controllers/threadMessageController.js';

/**
 * The frames that a client may send, by type. `handler({ viewer, data }, context)` may return a
 * `{ type, data }` reply for the same socket.
 */
export default {
  'message.send': { schema: messageSendSchema, handler: submitMessage },
  'thread.read': { schema: threadReadSchema, handler: markThreadRead },
  ping: { schema: z.object({}), handler: () => ({ type: 'pong' }) },
};
