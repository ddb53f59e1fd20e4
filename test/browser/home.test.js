import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { upsertRateObservations } from '@majung/backend/models/rateModel.js';
import { DAY_MS } from '@majung/common/rules/dates.js';
import { setUpBrowserTests } from './support/browserEnvironment.js';

// 15:00 on 1 March in Toronto, and 03:00 on 2 March in Bangkok.
const START_TIME = '2027-03-01T20:00:00Z';

const { server, launchApp } = await setUpBrowserTests({ seeds: ['feeds'], runsJobs: false });
await server.database('rateObservations').delete();
await upsertRateObservations(
  server.database,
  [
    { currency: 'THB', date: '2027-02-28', rate: 36 },
    { currency: 'THB', date: '2027-03-01', rate: 36.5 },
  ],
  START_TIME,
);
beforeEach(() => server.clock.setTime(START_TIME));

const clockOffsetMs = Date.parse(START_TIME) - Date.now();
const launchInToronto = () =>
  launchApp({ timezoneId: 'America/Toronto', conditions: { clockOffsetMs } });

test('cached rates are marked stale and still convert after a cold start offline', async () => {
  const app = await launchInToronto();
  await app.waitForText('+1.39%');
  await app.page.waitForFunction(() => localStorage.queryCache?.includes('previousClose'));
  await app.setConditions({ connectionType: 'none', clockOffsetMs: clockOffsetMs + 2 * DAY_MS });
  await app.openLink('/');
  await app.waitForText('Stale · 2 days old');

  await app.pressControl('Calculator');
  await app.enterText('Amount', '1.15');
  await app.waitForText('41.98 THB');
  await app.enterText('Amount', '100');
  assert.equal(
    await app.page
      .getByText(/^[\d,.]+ THB$/)
      .filter({ visible: true })
      .textContent(),
    '3,650.00 THB',
  );
});

test("in Toronto on 1 March, Bangkok's first row is 2 March", async () => {
  const app = await launchInToronto();
  await app.pressControl(/^Bangkok: low/);
  await app.waitForText('Bangkok · Today');
  assert.match(
    await app.page
      .getByLabel(/Mar \d+: low/)
      .first()
      .textContent(),
    /^TodayMar 2/,
  );
});

test('a city found by its local spelling shows seven days', async () => {
  const app = await launchInToronto();
  await app.pressControl('7 days');
  await app.pressControl('Add a city');
  await app.enterText('Search for a city', 'Đà Nẵng');
  await app.pressControl(/^Da Nang/);
  await app.waitForText('Da Nang · Today');
  assert.equal(await app.page.getByLabel(/Mar \d+: low/).count(), 7);
});
