import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { tripStore } from '@majung/mobile/state/tripStore.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { CAMBODIA } from '../support/countryFixtures.js';
import { TRIP } from '../support/entryPrepFixtures.js';
import { setUpAppTestServer } from './support/appTestServer.js';
import { getClockConditions } from './support/entrySteps.js';
import { launchApp, waitForPersistedCache } from './support/launchApp.js';
import { pressControl } from './support/userActions.js';

const server = setUpAppTestServer();

const getOpenedUrls = (app) => app.simulator.getState().openedUrls;

function launchOffline(link, { conditions, ...options } = {}) {
  return launchApp(server, {
    link,
    conditions: { connectionType: 'none', ...conditions },
    ...options,
  });
}

/** Opens `link` on `date` for a resident of Laos whose trip to Thailand is from 1 to 8 March. */
async function launchWithTrip(link, date) {
  const state = { trip: TRIP };
  await AsyncStorage.setItem(
    'store/device/trip',
    JSON.stringify({ state, version: tripStore.version }),
  );
  return launchOffline(link, {
    settings: { currentCountry: 'LA' },
    conditions: { deviceLock: 'rejects', ...getClockConditions(`${date}T12:00:00+07:00`) },
  });
}

test('a fresh install with no connection reaches the emergency card from Home', async () => {
  const app = await launchOffline(undefined, { isFreshInstall: true });
  await pressControl('Look around first');
  await pressControl('Continue');
  await pressControl('Emergency');

  expect(await screen.findByText('13.73700, 100.56040')).toBeVisible();
  for (const text of ['191', '+66-81-914-5803', '+82-2-3210-0404', /^ช่วยด้วย/]) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(app.fetch).not.toHaveBeenCalled();
});

test("the visa rule is that of the user's nationality, with its date", async () => {
  await launchOffline('/countries/TH', { settings: { homeCountry: 'US' } });
  expect(await screen.findByText('Visa-free · 30 days')).toBeVisible();
  expect(screen.getByText(/^As of .* 2026/)).toBeVisible();
});

test('a nationality without a rule gets the official link and no guess', async () => {
  const app = await launchOffline('/countries/LA', { settings: { homeCountry: 'BR' } });
  await pressControl('Official site');
  expect(screen.getByText('Check before you go')).toBeVisible();
  expect(getOpenedUrls(app)).toEqual(['https://laoevisa.gov.la']);
});

test('the time difference from home includes part of an hour', async () => {
  await launchOffline('/countries/TH', { settings: { homeCountry: 'IN' } });
  expect(await screen.findByText('1 hour 30 min ahead of New Delhi')).toBeVisible();
});

test("the clock runs in the country's time zone", async () => {
  const app = await launchOffline('/countries/TH', {
    conditions: getClockConditions('2027-03-01T16:00:00Z'),
  });
  await screen.findByText('Thailand · Mon, Mar 1');
  await app.setConditions(getClockConditions('2027-03-01T17:00:00Z'));
  expect(await screen.findByText('Thailand · Tue, Mar 2')).toBeVisible();
});

test('both values of a disputed number dial', async () => {
  const app = await launchOffline('/countries/LA');
  await pressControl('Call Police, 1191');
  await pressControl('Call Police, 191');
  expect(getOpenedUrls(app)).toEqual(['tel:1191', 'tel:191']);
});

test('an attraction opens as a pin on the map', async () => {
  await launchOffline('/countries/TH');
  await pressControl('Wat Arun');
  expect((await screen.findByTestId('map')).props.pins).toMatchObject([
    { lat: 13.7437, lng: 100.4889 },
  ]);
});

test("a mission's estimated position opens as an area without a pin", async () => {
  await launchOffline('/countries/TH');
  await pressControl('Show the rough area');
  const { pins, areas } = (await screen.findByTestId('map')).props;
  expect([pins.length, areas.length]).toEqual([0, 1]);
  expect(screen.queryByText('Copy coordinates')).toBeNull();
});

test("a build without a map key shows a place's coordinates and mounts no map", async () => {
  await launchOffline('/countries/TH', { conditions: { hasMapKey: false } });
  await pressControl('Wat Arun');
  expect(await screen.findByText('13.74370, 100.48890')).toBeVisible();
  expect(screen.queryByTestId('map')).toBeNull();
});

test('the emergency card names the nearest mission', async () => {
  const { lat, lng } = DESTINATION_CITIES.VN.find(({ name }) => name.en === 'Da Nang');
  await launchOffline('/emergency', {
    settings: { currentCountry: 'VN' },
    conditions: { position: { lat, lng } },
  });
  expect(await screen.findByText('+84-93-112-0404')).toBeVisible();
});

for (const [date, expectedNumber] of [
  ['2027-02-28', '1195'],
  ['2027-03-01', '1669'],
]) {
  test(`with a trip from 1 March, the emergency card's ambulance on ${date} is ${expectedNumber}`, async () => {
    await launchWithTrip('/emergency', date);
    expect(await screen.findByLabelText(`Call Ambulance, ${expectedNumber}`)).toBeVisible();
  });
}

test('the emergency card shows the accommodation without an unlock', async () => {
  await launchWithTrip('/emergency', '2027-03-02');
  expect(await screen.findByText(TRIP.accommodationAddress)).toBeVisible();
});

test("Home's trip card switches the current country to the destination", async () => {
  await launchWithTrip(undefined, '2027-03-02');
  await pressControl('Switch Home to Thailand');
  expect(await screen.findByText(/^Bangkok\s12:\d\d · Seoul/)).toBeVisible();
});

test('a country that an admin added stays readable offline after a restart', async () => {
  const admin = await server.createUser({ role: 'admin' });
  await admin.put('/admin/countries/KH').send(CAMBODIA).expect(200);
  const app = await launchApp(server, { link: '/countries/TH' });
  await waitForPersistedCache(CAMBODIA.visaText.en);

  await app.restart({ connectionType: 'none' });
  await app.openLink('/countries/TH');
  await pressControl('Cambodia');
  expect(await screen.findByText(CAMBODIA.visaText.en)).toBeVisible();
});
