import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { DAY_MS } from '@majung/common/rules/dates.js';
import { QUERY_STATES } from '../states.js';

const HOME = { route: 'Home', link: '/' };
const EXCHANGE = { route: 'Exchange', link: '/exchange' };
const WEATHER = { route: 'Weather', link: '/weather' };
const FEEDS = { route: 'AdminFeeds', link: '/admin/feeds', user: 'admin' };
const STALE = { state: 'offline', conditions: { clockOffsetMs: 2 * DAY_MS } };

const pressLabel = (key) => (app) => app.pressControl(app.t(key));
const enterAmount = (text) => (app) => app.enterText(app.t('exchange.amount'), text);

/** Opens `link` with an empty cache, as on a server without data at `apiPath`. */
function openWithoutData(link, apiPath) {
  return async (app, { server }) => {
    await app.page.route(`${server.url}${apiPath}?*`, (route) =>
      route.fulfill({ json: [], headers: { 'Access-Control-Allow-Origin': '*' } }),
    );
    await app.page.addInitScript(() => localStorage.removeItem('queryCache'));
    await app.openLink(link);
  };
}

async function searchCity(app, searchText, expectedText) {
  await app.pressControl(app.t('weather.addCity'));
  await app.enterText(app.t('weather.searchPlaceholder'), searchText);
  await app.waitForText(expectedText);
}

export default {
  name: 'home',
  seeds: ['feeds', 'ads'],
  scenarios: [
    { ...HOME, name: 'home', user: 'traveler', otherStates: ['loading', 'error'] },
    { ...HOME, name: 'home-guest', settings: { homeCountry: 'CA', currentCountry: 'VN' } },
    {
      ...HOME,
      name: 'home-long-name',
      user: ({ server }) =>
        server.createUser({
          displayName: '비엔티안에서 십 년째 사는 하늘맘',
          currentCountry: 'LA',
        }),
    },
    { ...HOME, ...STALE, name: 'home-stale' },
    { ...HOME, name: 'home-never-online', conditions: { connectionType: 'none' } },

    { ...EXCHANGE, name: 'exchange', otherStates: ['loading', 'error'] },
    { ...EXCHANGE, ...STALE, name: 'exchange-stale' },
    {
      ...EXCHANGE,
      name: 'exchange-large-amount',
      settings: { currentCountry: 'VN' },
      prepareScreen: enterAmount('999999999999'),
    },
    { ...EXCHANGE, name: 'exchange-invalid-amount', prepareScreen: enterAmount('1000000000000') },
    { ...EXCHANGE, name: 'exchange-editing', prepareScreen: pressLabel('common.edit') },
    { ...EXCHANGE, name: 'exchange-new-pair', prepareScreen: pressLabel('exchange.addPair') },
    {
      ...EXCHANGE,
      name: 'exchange-currencies',
      prepareScreen: (app) => app.pressControl(`${app.t('exchange.base')}, USD`),
    },
    { ...EXCHANGE, name: 'exchange-empty', prepareScreen: openWithoutData('/exchange', '/rates') },

    { ...WEATHER, name: 'weather', otherStates: ['loading', 'error'] },
    {
      ...WEATHER,
      ...STALE,
      name: 'weather-offline',
      link: `/weather?cityId=${DESTINATION_CITIES.KR[0].id}`,
    },
    {
      ...WEATHER,
      name: 'weather-search',
      prepareScreen: (app) => searchCity(app, 'san', /San Diego|샌디에이고/),
    },
    {
      ...WEATHER,
      name: 'weather-no-matches',
      prepareScreen: (app) => searchCity(app, 'zzzz', app.t('states.noResultsTitle')),
    },
    {
      ...WEATHER,
      name: 'weather-city-limit',
      async prepareScreen(app) {
        for (const { name } of DESTINATION_CITIES.VN.slice(0, 7)) {
          await app.pressControl(app.t('weather.addCity'));
          await app.pressControl(new RegExp(`^${name[app.language]}`));
        }
      },
    },
    {
      ...WEATHER,
      name: 'weather-cities',
      prepareScreen: (app) => app.pressControl(new RegExp(app.t('weather.yourCities'))),
    },
    { ...WEATHER, name: 'weather-empty', prepareScreen: openWithoutData('/weather', '/weather') },

    { ...FEEDS, name: 'feeds', otherStates: [...QUERY_STATES, 'guest'] },
    {
      ...FEEDS,
      name: 'feed-form',
      route: 'AdminFeedForm',
      prepareScreen: pressLabel('common.edit'),
    },
    // This scenario breaks the group's feeds, so it comes last.
    {
      ...FEEDS,
      name: 'feeds-failing',
      async link({ server, user }) {
        const feed = await server.database('feeds').where({ kind: 'rates' }).first();
        const url = new URL('/missing', feed.url).href;
        await user.api.put('/admin/feeds/rates', { body: { url, feedFormat: 'frankfurter' } });
        await server.database('feeds').where({ kind: 'weather' }).delete();
        return FEEDS.link;
      },
      prepareScreen: (app) =>
        app.waitForText(app.t('importFeeds.failureReasons.httpError', { httpStatus: 404 })),
    },
  ],
};
