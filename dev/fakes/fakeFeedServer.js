import { once } from 'node:events';
import { createServer } from 'node:http';
import { buildFrankfurterReply } from './fakeRateFeed.js';
import { buildOpenMeteoReply } from './fakeWeatherFeed.js';

const FAKE_FEEDS = [
  {
    kind: 'rates',
    feedFormat: 'frankfurter',
    path: '/dev-feeds/v2/rates',
    buildReply: buildFrankfurterReply,
  },
  {
    kind: 'weather',
    feedFormat: 'openMeteo',
    path: '/dev-feeds/v1/forecast',
    buildReply: buildOpenMeteoReply,
  },
];

const findFakeFeed = ({ pathname }) => FAKE_FEEDS.find(({ path }) => path === pathname);

/** Also recognizes the URL of an earlier run, which had another port. */
export function isFakeFeedUrl(url) {
  return url.startsWith('http://127.0.0.1:') && Boolean(findFakeFeed(new URL(url)));
}

function buildResponse(url, now) {
  const feed = findFakeFeed(url);
  if (!feed) return { status: 404, body: { message: `No feed has the path ${url.pathname}` } };
  try {
    return { status: 200, body: feed.buildReply(url.searchParams, now) };
  } catch (error) {
    return { status: 400, body: { message: `Invalid parameters: ${error.message}` } };
  }
}

/**
 * Serves both feeds on loopback until the process ends, without keeping it alive. Returns each feed
 * as `{ kind, url, feedFormat }`.
 */
export async function startFakeFeedServer(clock) {
  const server = createServer((request, response) => {
    const { status, body } = buildResponse(new URL(`http://127.0.0.1${request.url}`), clock.now());
    response.writeHead(status, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return FAKE_FEEDS.map(({ kind, feedFormat, path }) => ({ kind, feedFormat, url: origin + path }));
}
