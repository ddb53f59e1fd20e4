import { queryRow, queryRows } from '../database/queries.js';

/** Returns the city with `lastRequestedAt` and all its stored `days` in date order. */
export function findCityWithForecast(database, cityId) {
  return queryRow(
    database,
    `SELECT id, lat, lng, time_zone, last_requested_at, (
       SELECT coalesce(json_agg(forecast ORDER BY date), '[]')
       FROM (
         SELECT date, min_c AS "minC", max_c AS "maxC", precip_pct AS "precipPct",
                weather_code AS "weatherCode", fetched_at AS "fetchedAt"
         FROM forecasts WHERE forecasts.city_id = cities.id
       ) AS forecast
     ) AS days
     FROM cities LEFT JOIN requested_cities ON requested_cities.city_id = cities.id
     WHERE id = :cityId`,
    { cityId },
  );
}

export async function recordCityRequest(database, cityId, lastRequestedAt) {
  await database('requestedCities')
    .insert({ cityId, lastRequestedAt })
    .onConflict('cityId')
    .merge();
}

/** Lists the cities requested since `requestedAfter` that have no forecast from after `fetchedAfter`. */
export function listOutdatedCities(database, { requestedAfter, fetchedAfter }) {
  return queryRows(
    database,
    `SELECT id, lat, lng, time_zone
     FROM cities JOIN requested_cities ON requested_cities.city_id = cities.id
     WHERE last_requested_at > :requestedAfter
       AND NOT EXISTS (
         SELECT FROM forecasts WHERE forecasts.city_id = cities.id AND fetched_at > :fetchedAfter
       )
     ORDER BY id`,
    { requestedAfter, fetchedAfter },
  );
}

/** A day that lacks a temperature does not replace a stored one. */
export async function upsertForecasts(database, days, fetchedAt) {
  await database('forecasts')
    .insert(days.map((day) => ({ ...day, fetchedAt })))
    .onConflict(['cityId', 'date'])
    .merge()
    .whereRaw('excluded.min_c IS NOT NULL AND excluded.max_c IS NOT NULL');
}

export async function deleteForecastsBefore(database, date) {
  await database('forecasts').where('date', '<', date).delete();
}
