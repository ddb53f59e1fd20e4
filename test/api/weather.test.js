import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { addDays, DAY_MS, HOUR_MS } from '@majung/common/rules/dates.js';
import { buildOpenMeteoReply } from '../../dev/fakes/fakeWeatherFeed.js';
import { BANGKOK_CITY_ID } from '../support/countryFixtures.js';
import { fetchBody } from '../support/fetchBody.js';
import { configureMockFeed } from '../support/mockFeed.js';
import { setUpTestServer } from '../support/testServer.js';

const LONDON_CITY_ID = '2643743';
const TORONTO_CITY_ID = '6167865';
// 15:00 on 1 March in Toronto, and 03:00 on 2 March in Bangkok.
const START_TIME = '2027-03-01T20:00:00Z';

const server = await setUpTestServer();
beforeEach(async () => {
  server.clock.setTime(START_TIME);
  await server.database.raw(
    'DELETE FROM feeds; DELETE FROM forecasts; DELETE FROM requested_cities',
  );
});

const repeatDaily = (value) => Array(9).fill(value);

function buildBangkokReply(changes) {
  return {
    daily: {
      time: repeatDaily('2027-03-02').map((date, index) => addDays(date, index)),
      temperature_2m_min: repeatDaily(24.1),
      temperature_2m_max: repeatDaily(33.4),
      precipitation_probability_max: repeatDaily(10),
      weather_code: repeatDaily(0),
      ...changes,
    },
  };
}

async function configureFeed(
  t,
  reply = (parameters) => buildOpenMeteoReply(parameters, server.clock.now()),
) {
  const feed = await configureMockFeed(t, server, {
    kind: 'weather',
    feedFormat: 'openMeteo',
    reply,
  });
  feed.requests = [];
  return feed;
}

const fetchDays = (cityId) => fetchBody(server.guest, '/weather', { cityId });

test("a row holds the feed's values", async (t) => {
  await configureFeed(t, buildBangkokReply());
  const [{ fetchedAt, ...day }] = await fetchDays(BANGKOK_CITY_ID);
  assert.deepEqual(day, {
    date: '2027-03-02',
    minC: 24.1,
    maxC: 33.4,
    precipPct: 10,
    weatherCode: 0,
  });
});

test("each city's first row is its own date", async (t) => {
  await configureFeed(t);
  assert.equal((await fetchDays(TORONTO_CITY_ID))[0].date, '2027-03-01');
  assert.equal((await fetchDays(BANGKOK_CITY_ID))[0].date, '2027-03-02');
});

test('a city is imported on its first request only', async (t) => {
  const feed = await configureFeed(t);
  assert.equal((await fetchDays(TORONTO_CITY_ID)).length, 7);
  await fetchDays(TORONTO_CITY_ID);
  assert.equal(feed.requests.length, 1);
});

async function createUserAtImportLimit() {
  const user = await server.createUser();
  await server.database('rateLimits').delete();
  await user.get('/weather').query({ cityId: TORONTO_CITY_ID }).expect(200);
  await server.database('rateLimits').whereLike('key', 'cityImports:%').update({ points: 300 });
  return user;
}

test("a client's 301st city import in an hour is refused before it reaches the feed", async (t) => {
  const feed = await configureFeed(t);
  const user = await createUserAtImportLimit();
  await user.get('/weather').query({ cityId: LONDON_CITY_ID }).expect(429);
  assert.equal(feed.requests.length, 1);
});

test('a client at the import limit still gets a stored forecast', async (t) => {
  await configureFeed(t);
  const user = await createUserAtImportLimit();
  const { body } = await user.get('/weather').query({ cityId: TORONTO_CITY_ID }).expect(200);
  assert.equal(body.length, 7);
});

test('simultaneous first requests all get seven rows', async (t) => {
  await configureFeed(t);
  const forecasts = await Promise.all([1, 2, 3].map(() => fetchDays(TORONTO_CITY_ID)));
  assert.deepEqual(
    forecasts.map((days) => days.length),
    [7, 7, 7],
  );
});

test('seven rows remain after local midnight without the feed', async (t) => {
  const feed = await configureFeed(t);
  feed.httpStatus = 503;
  server.clock.advanceTime(DAY_MS);
  const days = await fetchDays(BANGKOK_CITY_ID);
  assert.deepEqual([days[0].date, days.length], ['2027-03-03', 7]);
});

test('the remaining days are served while the feed fails', async (t) => {
  const feed = await configureFeed(t);
  feed.httpStatus = 503;
  server.clock.advanceTime(5 * DAY_MS);
  assert.equal((await fetchDays(BANGKOK_CITY_ID)).length, 4);
});

test('a missing probability stays null', async (t) => {
  await configureFeed(t, buildBangkokReply({ precipitation_probability_max: repeatDaily(null) }));
  assert.equal((await fetchDays(BANGKOK_CITY_ID))[0].precipPct, null);
});

test('the job refreshes the cities in use with one request', async (t) => {
  const feed = await configureFeed(t);
  await Promise.all([BANGKOK_CITY_ID, TORONTO_CITY_ID].map(fetchDays));
  server.clock.advanceTime(4 * HOUR_MS);
  await server.runJob('import-weather');
  assert.equal(feed.requests.at(-1).get('timezone'), 'Asia/Bangkok,America/Toronto');
  assert.match((await fetchDays(TORONTO_CITY_ID))[0].fetchedAt, /^2027-03-02T00:.*Z$/);
});

for (const [description, elapsedMs] of [
  ['imported an hour ago', HOUR_MS],
  ['not requested for four days', 4 * DAY_MS],
]) {
  test(`the job skips a city ${description}`, async (t) => {
    const feed = await configureFeed(t);
    await fetchDays(BANGKOK_CITY_ID);
    server.clock.advanceTime(elapsedMs);
    await server.runJob('import-weather');
    assert.equal(feed.requests.length, 0);
  });
}

for (const [description, reply] of [
  ['an error body', { error: true, reason: 'Daily limit exceeded' }],
  ['no location', []],
  ['only null temperatures', buildBangkokReply({ temperature_2m_max: repeatDaily(null) })],
  ['series of different lengths', buildBangkokReply({ temperature_2m_min: [20] })],
  ['an impossible temperature', buildBangkokReply({ temperature_2m_max: repeatDaily(300) })],
]) {
  test(`a reply with ${description} keeps the last good forecast`, async (t) => {
    const feed = await configureFeed(t);
    const expectedDays = await fetchDays(BANGKOK_CITY_ID);
    feed.reply = reply;
    await feed.importNow();
    assert.equal((await feed.fetchState()).status, 'failing');
    assert.deepEqual(await fetchDays(BANGKOK_CITY_ID), expectedDays);
  });
}

test('a day without temperatures does not replace the stored day', async (t) => {
  const feed = await configureFeed(t, buildBangkokReply());
  feed.reply = buildBangkokReply({ temperature_2m_max: repeatDaily(30).with(0, null) });
  await feed.importNow();
  const [firstDay, secondDay] = await fetchDays(BANGKOK_CITY_ID);
  assert.deepEqual([firstDay.maxC, secondDay.maxC], [33.4, 30]);
});

test('without a feed, a forecast has no rows', async () => {
  assert.deepEqual(await fetchDays(BANGKOK_CITY_ID), []);
});

test('an unknown city is not found', async () => {
  const { body } = await server.guest.get('/weather').query({ cityId: '1' }).expect(404);
  assert.equal(body.code, 'NOT_FOUND');
});
