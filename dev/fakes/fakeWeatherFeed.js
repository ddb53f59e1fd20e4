import { addDays, countDaysBetween } from '@majung/common/rules/dates.js';
import { getUtcOffsetMinutes, getZonedDate } from '@majung/common/rules/timeZones.js';

const DAYS_PER_YEAR = 365.25;
/** WMO codes from clear to thunderstorm, each for an equal part of the probability range. */
const WMO_CODES_BY_WETNESS = [0, 1, 2, 3, 80, 80, 63, 95];
const WMO_SNOW_CODE = 73;

/** A hot tropical belt, with seasons that grow with the latitude. */
function computeDay({ lat, lng }, date) {
  const dayNumber = countDaysBetween('2020-01-15', date);
  const degreesFromTropics = Math.max(Math.abs(lat) - 13, 0);
  const winterFactor = Math.sign(lat) * Math.cos((2 * Math.PI * dayNumber) / DAYS_PER_YEAR);
  const wetness = 0.9 * Math.sin(dayNumber * 0.47 + lng * 3 + lat) ** 4;
  const seasonalMaxC = 33 - degreesFromTropics * (0.65 + 0.55 * winterFactor);
  const maxC = seasonalMaxC - 4 * wetness + Math.sin(dayNumber * 1.9 + lng);
  const isSnowing = wetness > 0.5 && maxC < 2;
  return {
    maxC: Number(maxC.toFixed(1)),
    minC: Number((maxC - 9 + 3 * wetness).toFixed(1)),
    precipPct: Math.round(wetness * 20) * 5,
    weatherCode: isSnowing
      ? WMO_SNOW_CODE
      : WMO_CODES_BY_WETNESS[Math.floor(wetness * WMO_CODES_BY_WETNESS.length)],
  };
}

function buildLocation(location, dayCount, now) {
  const today = getZonedDate(now, location.timeZone);
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(today, index));
  const days = dates.map((date) => computeDay(location, date));
  return {
    latitude: location.lat,
    longitude: location.lng,
    utc_offset_seconds: getUtcOffsetMinutes(now, location.timeZone) * 60,
    timezone: location.timeZone,
    daily: {
      time: dates,
      temperature_2m_min: days.map(({ minC }) => minC),
      temperature_2m_max: days.map(({ maxC }) => maxC),
      precipitation_probability_max: days.map(({ precipPct }) => precipPct),
      weather_code: days.map(({ weatherCode }) => weatherCode),
    },
  };
}

/** Answers `/v1/forecast` as Open-Meteo does, with invented weather. */
export function buildOpenMeteoReply(parameters, now) {
  const [latitudes, longitudes, timeZones] = ['latitude', 'longitude', 'timezone'].map((name) =>
    parameters.get(name).split(','),
  );
  const locations = timeZones.map((timeZone, index) =>
    buildLocation(
      { lat: Number(latitudes[index]), lng: Number(longitudes[index]), timeZone },
      Number(parameters.get('forecast_days')),
      now,
    ),
  );
  return locations.length === 1 ? locations[0] : locations;
}
