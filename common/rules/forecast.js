import { getZonedDate } from './timeZones.js';

export const FORECAST_DAY_COUNT = 7;

const WMO_CODES_BY_CONDITION = {
  clear: [0],
  mostlyClear: [1],
  partlyCloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55, 56, 57],
  rain: [61, 63, 65, 66, 67],
  showers: [80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 97, 99],
};

/** Returns up to seven of `days`, starting with the date that it is in `timeZone`. */
export function selectUpcomingDays(days, timeZone, now) {
  const today = getZonedDate(now, timeZone);
  return days.filter(({ date }) => date >= today).slice(0, FORECAST_DAY_COUNT);
}

export function hasTemperatures({ minC, maxC }) {
  return minC !== null && maxC !== null;
}

export function getWeatherCondition(weatherCode) {
  const conditions = Object.keys(WMO_CODES_BY_CONDITION);
  return conditions.find((name) => WMO_CODES_BY_CONDITION[name].includes(weatherCode)) ?? 'unknown';
}

/** Returns where `day`'s temperatures lie within those of all `days`, as fractions from 0 to 1. */
export function getTemperatureSpan(day, days) {
  const temperatures = days.filter(hasTemperatures).flatMap(({ minC, maxC }) => [minC, maxC]);
  const lowestC = Math.min(...temperatures);
  const rangeC = Math.max(...temperatures) - lowestC;
  if (rangeC === 0) return { start: 0, end: 1 };
  return { start: (day.minC - lowestC) / rangeC, end: (day.maxC - lowestC) / rangeC };
}
