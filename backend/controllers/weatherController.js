import { requireRecord } from '@majung/common/ApiError.js';
import { HOUR_MS } from '@majung/common/rules/dates.js';
import { FORECAST_DAY_COUNT, selectUpcomingDays } from '@majung/common/rules/forecast.js';
import memoize from 'lodash-es/memoize.js';
import { listMatchingCities } from '../models/cityModel.js';
import { findCityWithForecast, recordCityRequest } from '../models/forecastModel.js';
import { findImportFeed } from '../models/importFeedModel.js';
import { importForecasts } from '../services/feedImportService.js';
import { consumeRequestRateLimit } from '../services/rateLimitService.js';

const REQUEST_RECORDING_INTERVAL_MS = HOUR_MS;
// Keeps one client from using up the feed's quota by requesting every city.
const CITY_IMPORT_RATE_LIMIT = { name: 'cityImports', maxCount: 300, windowSeconds: 3600 };

const getPendingImports = memoize((_context) => new Map());

/** Simultaneous requests for one city share one request to the feed. */
function importCityOnce(context, feed, city) {
  const pendingImports = getPendingImports(context);
  if (!pendingImports.has(city.id)) {
    pendingImports.set(
      city.id,
      importForecasts(context, feed, [city]).finally(() => pendingImports.delete(city.id)),
    );
  }
  return pendingImports.get(city.id);
}

function serializeForecast({ days, timeZone }, now) {
  return selectUpcomingDays(days, timeZone, now).map((day) => ({
    ...day,
    fetchedAt: new Date(day.fetchedAt),
  }));
}

export function listCities({ query }, { database }) {
  return listMatchingCities(database, query);
}

export async function getForecast({ request, query: { cityId } }, context) {
  const { database, clock } = context;
  const now = clock.now();
  const city = requireRecord(await findCityWithForecast(database, cityId), `City ${cityId}`);
  if (!city.lastRequestedAt || now - city.lastRequestedAt > REQUEST_RECORDING_INTERVAL_MS) {
    await recordCityRequest(database, cityId, now);
  }
  const storedDays = serializeForecast(city, now);
  if (storedDays.length === FORECAST_DAY_COUNT) return storedDays;

  const feed = await findImportFeed(database, 'weather');
  // With some days to show, a request does not wait for a feed that is known to fail.
  if (!feed || (feed.status === 'failing' && storedDays.length > 0)) return storedDays;
  await consumeRequestRateLimit(context, CITY_IMPORT_RATE_LIMIT, request);
  await importCityOnce(context, feed, city);
  return serializeForecast(await findCityWithForecast(database, cityId), clock.now());
}
