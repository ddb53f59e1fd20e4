import { DESTINATION_CITIES } from '@majung/common/content/cities.js';
import { DAY_MS, HOUR_MS } from '@majung/common/rules/dates.js';
import { getZonedDate } from '@majung/common/rules/timeZones.js';
import chunk from 'lodash-es/chunk.js';
import { FeedError } from '../adapters/feeds/feedClient.js';
import { fetchRateObservations } from '../adapters/feeds/rateFeed.js';
import { fetchForecastDays } from '../adapters/feeds/weatherFeed.js';
import {
  deleteForecastsBefore,
  listOutdatedCities,
  upsertForecasts,
} from '../models/forecastModel.js';
import { findImportFeed, updateImportFeed } from '../models/importFeedModel.js';
import { upsertRateObservations } from '../models/rateModel.js';

export const IMPORT_JOB_NAME_BY_KIND = { rates: 'import-rates', weather: 'import-weather' };

const CITY_IN_USE_DURATION_MS = 3 * DAY_MS;
const FORECAST_REFRESH_INTERVAL_MS = 3 * HOUR_MS;
const CITIES_PER_REQUEST = 50;
/** Imported to check a weather feed while no city is in use. */
const PROBE_CITY = DESTINATION_CITIES.TH[0];

/** Runs `importData` and stores the outcome on `feed`. The next scheduled import is the retry. */
async function runImport({ database, clock, logger }, feed, importData) {
  try {
    await importData();
    await updateImportFeed(database, feed, { status: 'healthy', lastSuccessAt: clock.now() });
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    logger.warn({ feedKind: feed.kind, ...error.toJSON() }, 'Feed import failed');
    await updateImportFeed(database, feed, {
      status: 'failing',
      lastErrorAt: clock.now(),
      lastError: error.toJSON(),
    });
  }
}

export async function importRates(context) {
  const { database, clock } = context;
  const feed = await findImportFeed(database, 'rates');
  if (!feed) return;
  await runImport(context, feed, async () => {
    const observations = await fetchRateObservations(feed, clock.now());
    await upsertRateObservations(database, observations, clock.now());
  });
}

export function importForecasts(context, feed, cities) {
  const { database, clock } = context;
  return runImport(context, feed, async () => {
    for (const cityBatch of chunk(cities, CITIES_PER_REQUEST)) {
      const days = await fetchForecastDays(feed, cityBatch, clock.now());
      await upsertForecasts(database, days, clock.now());
    }
  });
}

/** Refreshes the cities in use: those that are due, or all while the feed is not known to work. */
export async function refreshForecasts(context) {
  const { database, clock } = context;
  const now = clock.now();
  const feed = await findImportFeed(database, 'weather');
  if (!feed) return;

  const isHealthy = feed.status === 'healthy';
  const cities = await listOutdatedCities(database, {
    requestedAfter: new Date(now - CITY_IN_USE_DURATION_MS),
    fetchedAfter: isHealthy ? new Date(now - FORECAST_REFRESH_INTERVAL_MS) : now,
  });
  if (cities.length > 0) await importForecasts(context, feed, cities);
  else if (!isHealthy) await importForecasts(context, feed, [PROBE_CITY]);
  // Yesterday in UTC is still today in the Americas.
  await deleteForecastsBefore(database, getZonedDate(now - DAY_MS, 'UTC'));
}
