import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@majung/common/rules/dates.js';
import { fetchBody } from '../support/fetchBody.js';
import { configureMockFeed, FEED_API_KEY } from '../support/mockFeed.js';
import { setUpTestServer } from '../support/testServer.js';

const server = await setUpTestServer();
beforeEach(async () => {
  server.clock.setTime('2027-01-07T09:00:00Z');
  await server.database.raw('DELETE FROM feeds; DELETE FROM rate_observations');
});

const buildRow = (date, quote, rate) => ({ date, base: 'USD', quote, rate });
const BAHT_ROWS = [buildRow('2027-01-06', 'THB', 36), buildRow('2027-01-07', 'THB', 36.5)];
const toUnixSeconds = (date) => Date.parse(date) / 1000;

const configureFeed = (t, reply, feedFormat = 'frankfurter') =>
  configureMockFeed(t, server, { kind: 'rates', feedFormat, reply });
const fetchQuotes = (pairs, query) => fetchBody(server.guest, '/rates', { pairs, ...query });

test('saving a feed imports its rate and previous close', async (t) => {
  await configureFeed(t, BAHT_ROWS);
  const [{ fetchedAt, ...rateQuote }] = await fetchQuotes('USD-THB');
  assert.deepEqual(rateQuote, {
    base: 'USD',
    quote: 'THB',
    rate: 36.5,
    previousClose: 36,
    date: '2027-01-07',
  });
  assert.match(fetchedAt, /^2027-01-07T09:.*Z$/);
});

test("the importer adds its parameters to the URL's own", async (t) => {
  const { requests } = await configureFeed(t, BAHT_ROWS);
  const { quotes, ...parameters } = Object.fromEntries(requests[0]);
  assert.deepEqual(parameters, { key: FEED_API_KEY, base: 'USD', from: '2026-12-03' });
  assert.match(quotes, /^KRW,THB,LAK,VND,/);
});

test('a pair without data is left out', async (t) => {
  await configureFeed(t, BAHT_ROWS);
  assert.deepEqual(await fetchQuotes('USD-KRW,THB-KRW'), []);
});

test('pairs are read in any case, spacing and separator', async (t) => {
  await configureFeed(t, BAHT_ROWS);
  const rateQuotes = await fetchQuotes(' usd-thb, USD/THB ,usdthb,');
  assert.deepEqual(
    rateQuotes.map(({ rate }) => rate),
    [36.5, 36.5, 36.5],
  );
});

for (const pairs of ['', 'USD', 'USD-XXX', 'USD-USD', 'USD-THB-KRW', 'USD-THB,'.repeat(51)]) {
  test(`pairs="${pairs.slice(0, 20)}" is refused`, async () => {
    const { body } = await server.guest.get('/rates').query({ pairs }).expect(400);
    assert.match(body.message, /^query\.pairs/);
  });
}

test('historyDays adds the rates of that period', async (t) => {
  await configureFeed(t, [buildRow('2026-12-07', 'THB', 35), ...BAHT_ROWS]);
  const [{ history }] = await fetchQuotes('USD-THB', { historyDays: 30 });
  assert.deepEqual(history, [
    { date: '2027-01-06', rate: 36 },
    { date: '2027-01-07', rate: 36.5 },
  ]);
});

test('a frozen feed does not renew fetchedAt', async (t) => {
  await configureFeed(t, BAHT_ROWS);
  const expectedQuotes = await fetchQuotes('USD-THB');
  server.clock.advanceTime(2 * DAY_MS);
  await server.runJob('import-rates');
  assert.deepEqual(await fetchQuotes('USD-THB'), expectedQuotes);
});

test('a revised rate renews fetchedAt', async (t) => {
  const feed = await configureFeed(t, BAHT_ROWS);
  feed.reply = [buildRow('2027-01-07', 'THB', 36.6)];
  server.clock.advanceTime(5 * HOUR_MS);
  await server.runJob('import-rates');
  assert.match((await fetchQuotes('USD-THB'))[0].fetchedAt, /^2027-01-07T14:/);
});

test('an unusable rate does not hold up the other currencies', async (t) => {
  await configureFeed(t, [buildRow('2027-01-07', 'KRW', null), ...BAHT_ROWS, ...BAHT_ROWS]);
  assert.deepEqual(
    (await fetchQuotes('USD-KRW,USD-THB')).map(({ quote }) => quote),
    ['THB'],
  );
});

for (const [description, changes, expectedReason] of [
  ['HTTP 503', { httpStatus: 503 }, 'httpError'],
  [
    'a dropped connection',
    { reply: (_parameters, response) => void response.destroy() },
    'unreachable',
  ],
  ['an empty list', { reply: [] }, 'emptyReply'],
  ['a zero rate', { reply: [buildRow('2027-01-07', 'THB', 0)] }, 'emptyReply'],
  ['a date next year', { reply: [buildRow('2028-01-07', 'THB', 40)] }, 'emptyReply'],
  ['another base', { reply: [{ ...BAHT_ROWS[1], base: 'EUR', rate: 40 }] }, 'malformedReply'],
  ['truncated JSON', { reply: '[{"date":' }, 'malformedReply'],
  ['6 MB of text', { reply: ' '.repeat(6_000_000) }, 'replyTooLarge'],
]) {
  test(`${description} keeps the last good rates and is recorded as ${expectedReason}`, async (t) => {
    const feed = await configureFeed(t, BAHT_ROWS);
    const expectedQuotes = await fetchQuotes('USD-THB');
    await Object.assign(feed, changes).importNow();
    const { status, lastError } = await feed.fetchState();
    assert.deepEqual([status, lastError.reason], ['failing', expectedReason]);
    assert.deepEqual(await fetchQuotes('USD-THB'), expectedQuotes);
  });
}

test('a rate table in euros accumulates dollar history', async (t) => {
  const buildTable = (date, THB) => ({
    timestamp: toUnixSeconds(date),
    base: 'EUR',
    rates: { USD: 1.1, THB },
  });
  const feed = await configureFeed(t, buildTable('2027-01-06', 39.6), 'rateTable');
  assert.equal((await fetchQuotes('USD-THB'))[0].previousClose, null);

  feed.reply = buildTable('2027-01-07', 40.15);
  await feed.importNow();
  const [{ rate, previousClose }] = await fetchQuotes('USD-THB');
  assert.deepEqual([rate, previousClose], [36.5, 36]);
});

test("a rate table's own pair is served as published", async (t) => {
  const reply = {
    timestamp: toUnixSeconds('2027-01-07'),
    base: 'EUR',
    rates: { USD: 1.0873, THB: 39.61, VND: 27601 },
  };
  await configureFeed(t, reply, 'rateTable');
  const rateQuotes = await fetchQuotes('EUR-USD,EUR-THB,EUR-VND');
  assert.deepEqual(
    rateQuotes.map(({ rate }) => rate),
    [1.0873, 39.61, 27601],
  );
});

test("a rate table may use ExchangeRate-API's names", async (t) => {
  const reply = {
    result: 'success',
    time_last_update_unix: toUnixSeconds('2027-01-07'),
    base_code: 'USD',
    rates: { THB: 36.5 },
  };
  await configureFeed(t, reply, 'rateTable');
  assert.equal((await fetchQuotes('USD-THB'))[0].rate, 36.5);
});

for (const [description, reply] of [
  ['a refusal', { success: false, error: { info: `Invalid key ${FEED_API_KEY}` } }],
  ['a text reply', FEED_API_KEY],
  ['a malformed table', { base: FEED_API_KEY, rates: FEED_API_KEY }],
]) {
  test(`the stored error for ${description} does not quote the key`, async (t) => {
    const { lastError } = await (await configureFeed(t, reply, 'rateTable')).fetchState();
    assert.match(lastError.message, /^Feed /);
    assert.doesNotMatch(JSON.stringify(lastError), new RegExp(FEED_API_KEY));
  });
}

test('a feed is healthy again after a good reply', async (t) => {
  const feed = await configureFeed(t, []);
  feed.reply = BAHT_ROWS;
  await server.runJob('import-rates');
  assert.equal((await feed.fetchState()).status, 'healthy');
});

for (const [body, expectedField] of [
  [{ url: 'feeds.test/v2/rates' }, 'url'],
  [{ url: 'ftp://feeds.test/v2/rates' }, 'url'],
  [{ url: 'https://user:password@feeds.test/v2/rates' }, 'url'],
  [{ url: 'https://feeds.test/v2/rates', feedFormat: 'openMeteo' }, 'feedFormat'],
]) {
  test(`the rate feed ${JSON.stringify(body)} is refused`, async () => {
    const admin = await server.createUser({ role: 'admin' });
    const response = await admin.put('/admin/feeds/rates').send(body).expect(400);
    assert.equal(response.body.details.issues[0].field, expectedField);
  });
}

test('an import without a feed is refused', async () => {
  const admin = await server.createUser({ role: 'admin' });
  const { body } = await admin.post('/admin/feeds/rates/import').expect(409);
  assert.equal(body.code, 'FEED_NOT_CONFIGURED');
});

test('the demo seed fills a 30-day chart', async () => {
  await server.seedDemoData(['feeds']);
  assert.equal((await fetchQuotes('VND-KRW', { historyDays: 30 }))[0].history.length, 31);
});

test("the demo seed keeps a developer's own feed on loopback", async (t) => {
  const feed = await configureFeed(t, BAHT_ROWS);
  const expectedState = await feed.fetchState();
  await server.seedDemoData(['feeds']);
  assert.deepEqual(await feed.fetchState(), expectedState);
});
