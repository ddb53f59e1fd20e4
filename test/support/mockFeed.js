import { startMockHttpServer } from './mockHttpServer.js';

export const FEED_API_KEY = 'feed-api-key-1234';

/**
 * Configures a feed of `kind` whose reply the test controls, and runs its first import. `reply` is a
 * JSON value, a raw string, or a function of the request's parameters. The returned feed's `reply`
 * and `httpStatus` can be changed, and `requests` holds each request's parameters.
 */
export async function configureMockFeed(t, server, { kind, feedFormat, reply }) {
  const admin = await server.createUser({ role: 'admin' });
  const feed = {
    reply,
    httpStatus: 200,
    requests: [],
    fetchState: async () =>
      (await admin.get('/admin/feeds')).body.items.find((item) => item.kind === kind),
    async importNow() {
      await admin.post(`/admin/feeds/${kind}/import`).expect(202);
      await server.runQueuedJobs();
    },
  };

  const origin = await startMockHttpServer(t, (request, response) => {
    const { searchParams } = new URL(request.url, origin);
    feed.requests.push(searchParams);
    const body = typeof feed.reply === 'function' ? feed.reply(searchParams, response) : feed.reply;
    response.writeHead(feed.httpStatus).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await admin
    .put(`/admin/feeds/${kind}`)
    .send({ url: `${origin}/feed?key=${FEED_API_KEY}`, feedFormat })
    .expect(200);
  await server.runQueuedJobs();
  return feed;
}
