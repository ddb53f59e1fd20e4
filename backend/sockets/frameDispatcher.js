import { ApiError } from '@majung/common/ApiError.js';
import { parseInput } from '@majung/common/schemas/parseInput.js';
import { encodeFrame } from '@majung/common/socketProtocol.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { z } from 'zod';
import { toApiError } from '../utils/toApiError.js';
import { sendFrame } from './connectionRegistry.js';
import frameRoutes from './frameRoutes.js';

const MAX_FRAMES_PER_WINDOW = 500;
const WINDOW_SECONDS = 10;
const MAX_PENDING_FRAMES = 5000;
const MAX_PENDING_BYTES = 4 * 1024 * 1024;

const frameSchema = z.object({
  type: z.enum(Object.keys(frameRoutes)),
  data: z.looseObject({ clientId: z.string().max(100).optional() }).default({}),
});

function parseFrame(bytes) {
  let value;
  try {
    value = JSON.parse(bytes);
  } catch {
    throw new ApiError('VALIDATION_FAILED', 'frame: Expected JSON');
  }
  return parseInput(frameSchema, value, 'frame');
}

function rejectExcessFrame() {
  const message = `A user may send ${MAX_FRAMES_PER_WINDOW} frames per ${WINDOW_SECONDS} s`;
  throw new ApiError('RATE_LIMITED', message, { retryAfterSeconds: WINDOW_SECONDS });
}

/** Handles each connection's frames one at a time, so that messages are stored in the order sent. */
export function createFrameDispatcher(context) {
  // Counted in memory, because a counter in the database would double the cost of a message.
  const rateLimiter = new RateLimiterMemory({
    points: MAX_FRAMES_PER_WINDOW,
    duration: WINDOW_SECONDS,
  });
  const queueByConnection = new Map();

  async function handleFrame({ viewer, socket }, bytes) {
    let frame;
    try {
      frame = parseFrame(bytes);
      await rateLimiter.consume(viewer.id).catch(rejectExcessFrame);
      const { schema, handler } = frameRoutes[frame.type];
      const reply = await handler(
        { viewer, data: parseInput(schema, frame.data, 'data') },
        context,
      );
      if (reply) sendFrame(socket, encodeFrame(reply.type, reply.data));
    } catch (error) {
      const apiError = toApiError(error);
      if (apiError.code === 'INTERNAL_ERROR') {
        context.logger.error({ error, frameType: frame?.type }, 'Socket frame failed');
      }
      const clientId = frame?.data.clientId ?? null;
      sendFrame(socket, encodeFrame('error', { clientId, ...apiError.toJSON() }));
    }
  }

  return {
    dispatchFrame(connection, bytes) {
      const queue = queueByConnection.get(connection) ?? {
        lastFramePromise: Promise.resolve(),
        frameCount: 0,
        byteCount: 0,
      };
      if (queue.frameCount > MAX_PENDING_FRAMES || queue.byteCount > MAX_PENDING_BYTES) {
        connection.socket.terminate();
        return;
      }
      queueByConnection.set(connection, queue);
      queue.frameCount += 1;
      queue.byteCount += bytes.length;
      queue.lastFramePromise = queue.lastFramePromise.then(async () => {
        await handleFrame(connection, bytes);
        queue.frameCount -= 1;
        queue.byteCount -= bytes.length;
        if (queue.frameCount === 0) queueByConnection.delete(connection);
      });
    },

    waitUntilHandled: () =>
      Promise.all([...queueByConnection.values()].map((queue) => queue.lastFramePromise)),
  };
}
