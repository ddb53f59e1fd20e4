import { hasTemperatures, selectUpcomingDays } from '@majung/common/rules/forecast.js';
import { z } from 'zod';
import { FeedError, fetchFeedReply } from './feedClient.js';

// Two more than are shown, so that seven days remain after local midnight.
const REQUESTED_DAY_COUNT = 9;
const MAX_REPLY_DAY_COUNT = 100;

const createSeriesSchema = (min, max) => z.array(z.number().min(min).max(max).nullable());

const SERIES_SCHEMA_BY_VARIABLE = {
  temperature_2m_min: createSeriesSchema(-100, 70),
  temperature_2m_max: createSeriesSchema(-100, 70),
  precipitation_probability_max: createSeriesSchema(0, 100).optional(),
  weather_code: z.array(z.int().min(0).max(99).nullable()).optional(),
};

const locationSchema = z.object({
  daily: z
    .object({
      time: z.array(z.iso.date().startsWith('2')).max(MAX_REPLY_DAY_COUNT),
      ...SERIES_SCHEMA_BY_VARIABLE,
    })
    .refine((daily) => {
      const dateCount = new Set(daily.time).size;
      return Object.values(daily).every((series) => series.length === dateCount);
    }),
});

// Open-Meteo answers one location with an object, and several with an array in request order.
const replySchema = z.preprocess((reply) => [reply].flat(), z.array(locationSchema));

function listDays(cityId, daily) {
  return daily.time.map((date, index) => {
    const probability = daily.precipitation_probability_max?.[index] ?? null;
    return {
      cityId,
      date,
      minC: daily.temperature_2m_min[index],
      maxC: daily.temperature_2m_max[index],
      precipPct: probability === null ? null : Math.round(probability),
      weatherCode: daily.weather_code?.[index] ?? null,
    };
  });
}

/** Returns the forecast days of all `cities` from an Open-Meteo feed, or throws a FeedError. */
export async function fetchForecastDays({ url }, cities, now) {
  const joinValues = (key) => cities.map((city) => city[key]).join();
  const parameters = {
    latitude: joinValues('lat'),
    longitude: joinValues('lng'),
    timezone: joinValues('timeZone'),
    daily: Object.keys(SERIES_SCHEMA_BY_VARIABLE).join(),
    forecast_days: REQUESTED_DAY_COUNT,
  };
  const locations = await fetchFeedReply(url, parameters, replySchema);
  if (locations.length !== cities.length) {
    throw new FeedError(
      'malformedReply',
      `Feed reply has ${locations.length} locations, expected ${cities.length}`,
    );
  }

  const days = cities.flatMap((city, index) => {
    const cityDays = listDays(city.id, locations[index].daily);
    return selectUpcomingDays(cityDays, city.timeZone, now).some(hasTemperatures) ? cityDays : [];
  });
  if (days.length === 0)
    throw new FeedError('emptyReply', 'Feed reply has no upcoming temperature');
  return days;
}
