import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { DAY_MS } from '@majung/common/rules/dates.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { setUpAppTestServer } from './support/appTestServer.js';
import { launchApp, waitForPersistedCache } from './support/launchApp.js';
import { enterText, pressControl } from './support/userActions.js';

// 15:00 on 1 March in Toronto, and 03:00 on 2 March in Bangkok.
const START_TIME = '2027-03-01T20:00:00Z';
const DAY_LABEL_PATTERN = /^\w{3}, \w{3} \d+: low \d+°, high \d+°\. .+, \d+% chance of rain$/;

const server = setUpAppTestServer({ runsJobs: false });
beforeAll(() => server.seedDemoData(['feeds']));

function launchAtStartTime(options) {
  server.clock.setTime(START_TIME);
  const clockOffsetMs = Date.parse(START_TIME) - Date.now();
  return launchApp(server, { ...options, conditions: { clockOffsetMs } });
}

async function addCity(searchText, cityName) {
  await pressControl('Add a city');
  await enterText('Search for a city', searchText);
  await pressControl(cityName);
}

test('acceptance check 5: an added city shows 7 rows with temperatures and precipitation', async () => {
  await launchAtStartTime({ link: '/weather' });
  await addCity('다낭', 'Da Nang');
  await screen.findByText('Da Nang · Today');
  expect(screen.getAllByLabelText(DAY_LABEL_PATTERN)).toHaveLength(7);
});

test('acceptance check 5: an 11th city is refused with a message', async () => {
  // With the four default cities, these make nine.
  const state = { addedCities: DESTINATION_CITIES.LA };
  await AsyncStorage.setItem('store/device/weatherCities', JSON.stringify({ state }));
  await launchAtStartTime({ link: '/weather' });
  await addCity('tokyo', 'Tokyo');
  await addCity('osaka', 'Osaka');
  // The open sheet hides its siblings, including the toast, from queries.
  const options = { includeHiddenElements: true };
  expect(await screen.findByText(/^You can keep up to 10 cities/, options)).toBeOnTheScreen();
  expect(screen.getByText('10 of 10', options)).toBeOnTheScreen();
});

test("after a cold start offline, the cached forecast starts at the city's current date", async () => {
  const app = await launchAtStartTime();
  await waitForPersistedCache(DESTINATION_CITIES.TH[0].id);
  const clockOffsetMs = app.simulator.getState().clockOffsetMs + 2 * DAY_MS;
  await app.restart({ connectionType: 'none', clockOffsetMs });
  await pressControl('7 days');
  const [firstRow] = await screen.findAllByLabelText(DAY_LABEL_PATTERN);
  expect(firstRow).toHaveTextContent(/^TodayMar 4/);
});

test('removing the shown city shows the next one', async () => {
  await launchAtStartTime({ link: '/weather' });
  await pressControl('Your cities');
  await pressControl('Remove Bangkok');
  await pressControl('Remove');
  await pressControl('Done');
  expect(await screen.findByText('Chiang Mai · Today')).toBeVisible();
});

test("switching the country changes Home's times and cities", async () => {
  await launchAtStartTime();
  await pressControl('Thailand');
  await pressControl('Laos', 'radio');
  expect(await screen.findByText(/^Vientiane\s3:\d\d · Seoul\s5:\d\d$/)).toBeVisible();
  expect(await screen.findByLabelText(/^Luang Prabang: low/)).toBeVisible();
});

test("Home shows the weather in any home country's capital", async () => {
  await launchAtStartTime({ settings: { homeCountry: 'CA' } });
  expect(await screen.findByLabelText(/^Ottawa: low/)).toBeVisible();
});

test('a city whose time zone the phone lacks is left out of the search', async () => {
  const rowCount = await server
    .database('cities')
    .where({ nameEn: 'Ouagadougou' })
    .update({ timeZone: 'Africa/New' });
  expect(rowCount).toBe(1);
  await launchAtStartTime({ link: '/weather' });
  await pressControl('Add a city');
  await enterText('Search for a city', 'Ouagadougou');
  expect(await screen.findByText('No matches')).toBeVisible();
});
