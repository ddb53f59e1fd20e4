import { addDays, DAY_MS } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp, waitForPersistedCache } from './support/launchApp.js';
import { enterText, pressControl } from './support/userActions.js';

// Without job workers, no scheduled import can replace a test's rates.
const server = setUpAppTestServer({ runsJobs: false });

/** Each currency's previous close and current rate, per US dollar. */
const RATES_BY_CURRENCY = {
  THB: [36, 36.5],
  KRW: [1400, 1460],
  VND: [25400, 25437],
  JPY: [150, 146],
};

async function storeRates(fetchedAt) {
  const date = getZonedDate(fetchedAt, 'UTC');
  await server.database('rateObservations').delete();
  await server.database('rateObservations').insert(
    Object.entries(RATES_BY_CURRENCY).flatMap(([currency, [previousClose, rate]]) => [
      { currency, date: addDays(date, -1), rate: previousClose, fetchedAt },
      { currency, date, rate, fetchedAt },
    ]),
  );
}

beforeEach(() => storeRates(new Date().toISOString()));

async function restartOffline(app, conditions) {
  await waitForPersistedCache('previousClose');
  await app.restart({ connectionType: 'none', ...conditions });
}

test('acceptance check 2: 100 USD at a cached 36.50 is 3,650.00 THB', async () => {
  const app = await launchApp(server, { link: '/exchange' });
  await enterText('Amount', '1');
  await screen.findByText('36.50 THB');
  await app.setConditions({ connectionType: 'none' });
  await enterText('Amount', '100');
  expect(screen.getByText('3,650.00 THB')).toBeVisible();
});

test('acceptance check 3: 36.50 after a close of 36.00 shows +1.39% on the card', async () => {
  await launchApp(server);
  expect(await screen.findByRole('button', { name: '฿36.50' })).toHaveTextContent(/\+1\.39%$/);
});

test('acceptance check 4: two-day-old rates show as stale after a cold start offline', async () => {
  await restartOffline(await launchApp(server), { clockOffsetMs: 2 * DAY_MS });
  expect(await screen.findByRole('button', { name: '฿36.50' })).toHaveTextContent(
    /Stale · 2 days old/,
  );
  expect(screen.getByText(/^You’re offline\. Last updated/)).toBeVisible();
});

test('Exchange shows one stale tag while all rates are equally old', async () => {
  await storeRates(new Date(Date.now() - 2.5 * DAY_MS).toISOString());
  await launchApp(server, { link: '/exchange' });
  await screen.findByText('Your pairs');
  expect(screen.getAllByText(/^Stale/)).toHaveLength(1);
});

test('"last updated" is the time of the rate, not of the download', async () => {
  await storeRates('2025-06-15T11:00:00Z');
  const app = await launchApp(server);
  await screen.findByText('฿36.50');
  await app.setConditions({ connectionType: 'none' });
  expect(screen.getByText(/Last updated Jun 1[456],/)).toBeVisible();
});

test('1,15 USD on a decimal-comma keypad is 41.98 THB', async () => {
  const locale = { languageCode: 'en', decimalSeparator: ',' };
  await launchApp(server, { link: '/exchange', conditions: { locale } });
  await enterText('Amount', '1,15');
  expect(screen.getByText('41.98 THB')).toBeVisible();
});

test('a pasted 1,000 is a thousand in Korean', async () => {
  await launchApp(server, { link: '/exchange', settings: { language: 'ko' } });
  await enterText('금액', '1,000');
  expect(screen.getByText('36,500.00 THB')).toBeVisible();
});

test('twelve digits of USD convert to VND exactly', async () => {
  await launchApp(server, { link: '/exchange', settings: { currentCountry: 'VN' } });
  await enterText('Amount', '999999999999');
  expect(screen.getByText('25,436,999,999,974,563 VND')).toBeVisible();
});

test('a half-typed amount shows its error only after the field is left', async () => {
  await launchApp(server, { link: '/exchange' });
  await enterText('Amount', '1,500,0');
  expect(screen.queryByRole('alert')).toBeNull();
  await fireEventAsync(screen.getByLabelText('Amount'), 'blur');
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter an amount in digits/);
});

test('a quick amount converts in the swapped direction', async () => {
  await launchApp(server, { link: '/exchange' });
  await pressControl('Swap currencies');
  await pressControl('5,000');
  expect(screen.getByText('136.99 USD')).toBeVisible();
});

test('a pair added offline has its rate beside the others', async () => {
  const app = await launchApp(server);
  await restartOffline(app);
  await pressControl('Calculator');
  await pressControl('Add a pair');
  await pressControl(/^From, KRW · /);
  await pressControl(/^JPY/, 'radio');
  await pressControl('Add');
  await pressControl('Back');
  expect(await screen.findByText('฿0.2500')).toBeVisible();
  expect(screen.getByText('฿36.50')).toBeVisible();
});

test('unpinned and removed pairs stay off Home after a restart', async () => {
  const app = await launchApp(server, { link: '/exchange' });
  await pressControl('Edit');
  await pressControl('Show USD → THB on Home', 'checkbox');
  await pressControl('Remove THB → KRW');
  await pressControl('Remove');
  await waitFor(() => expect(screen.queryAllByText('THB → KRW').length).toBe(0));
  await app.restart();
  await screen.findByText('₩1,460.00');
  expect(screen.queryAllByText(/฿36\.50|₩40\.00/)).toHaveLength(0);
});

test('Home says so when the server has no rates', async () => {
  await server.database('rateObservations').delete();
  await launchApp(server);
  expect(await screen.findByText('No rates yet')).toBeVisible();
});

test('an admin sets up a feed and sees its first import succeed', async () => {
  const { startFakeFeedServer } = await global.nodeRealm.importModule(
    'dev/fakes/fakeFeedServer.js',
  );
  const { url } = (await startFakeFeedServer(server.clock)).find(({ kind }) => kind === 'weather');
  await launchApp(server, {
    user: await server.createUser({ role: 'admin' }),
    link: '/admin/feeds',
  });
  await pressControl('Set up');
  await enterText('Feed address', url);
  await pressControl('Save and import');
  await screen.findByText('Importing');
  await server.runQueuedJobs();
  expect(await screen.findByText('Working')).toBeVisible();
});
