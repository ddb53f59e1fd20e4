// Shorter than the app's request timeout, because a city's first request waits for the feed.
const FEED_TIMEOUT_MS = 8000;
const MAX_REPLY_BYTES = 5_000_000;

/**
 * A feed's failure, which is stored and shown to admins. A feed's URL can hold an API key and its
 * reply can repeat the key, so `message` quotes neither.
 */
export class FeedError extends Error {
  constructor(reason, message, httpStatus) {
    super(message);
    this.name = 'FeedError';
    this.reason = reason;
    this.httpStatus = httpStatus;
  }

  toJSON() {
    return { reason: this.reason, message: this.message, httpStatus: this.httpStatus };
  }
}

async function downloadReply(url) {
  const response = await fetch(url, {
    headers: { Accept: 'application/json' },
    signal: AbortSignal.timeout(FEED_TIMEOUT_MS),
  });
  if (!response.ok) {
    await response.body?.cancel();
    throw new FeedError('httpError', `Feed answered HTTP ${response.status}`, response.status);
  }

  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_REPLY_BYTES) {
      throw new FeedError('replyTooLarge', `Feed reply exceeds ${MAX_REPLY_BYTES} bytes`);
    }
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

function toFeedError(error) {
  if (error instanceof FeedError) return error;
  if (error instanceof SyntaxError)
    return new FeedError('malformedReply', 'Feed reply is not JSON');
  if (error.name === 'TimeoutError') {
    return new FeedError('timeout', `Feed did not answer within ${FEED_TIMEOUT_MS} ms`);
  }
  return new FeedError('unreachable', `Feed request failed (${error.cause?.code ?? error.name})`);
}

/** Requests `feedUrl` with `parameters` added to its own, and parses the reply with `replySchema`. */
export async function fetchFeedReply(feedUrl, parameters, replySchema) {
  const url = new URL(feedUrl);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);

  let reply;
  try {
    reply = JSON.parse(await downloadReply(url));
  } catch (error) {
    throw toFeedError(error);
  }
  const result = replySchema.safeParse(reply);
  if (!result.success)
    throw new FeedError('malformedReply', 'Feed reply does not match feedFormat');
  return result.data;
}
