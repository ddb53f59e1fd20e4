import { getWeatherCondition } from '@majung/common/rules/forecast.js';

const APPEARANCE_BY_CONDITION = {
  clear: { illustration: 'sun', gradient: 'clearSky' },
  mostlyClear: { illustration: 'sun-behind-small-cloud', gradient: 'clearSky' },
  partlyCloudy: { illustration: 'sun-behind-cloud', gradient: 'clearSky' },
  cloudy: { illustration: 'cloud', gradient: 'rainySky' },
  fog: { illustration: 'fog', gradient: 'rainySky' },
  drizzle: { illustration: 'cloud-with-rain', gradient: 'rainySky' },
  rain: { illustration: 'cloud-with-rain', gradient: 'rainySky' },
  showers: { illustration: 'sun-behind-rain-cloud', gradient: 'rainySky' },
  snow: { illustration: 'cloud-with-snow', gradient: 'rainySky' },
  thunderstorm: { illustration: 'cloud-with-lightning-and-rain', gradient: 'rainySky' },
  unknown: { illustration: 'cityscape', gradient: 'clearSky' },
};

/** Returns the `condition` of a WMO code, with the names of its illustration and gradient. */
export function getWeatherAppearance(weatherCode) {
  const condition = getWeatherCondition(weatherCode);
  return { condition, ...APPEARANCE_BY_CONDITION[condition] };
}

export function formatTemperature(celsius) {
  return celsius === null ? '–' : `${Math.round(celsius)}°`.replace('-', '−');
}

/** Returns "Sunny, 10% chance of rain". */
export function describeConditions(t, { weatherCode, precipPct }) {
  const condition = getWeatherCondition(weatherCode);
  const chanceKey = condition === 'snow' ? 'weather.snowChance' : 'weather.rainChance';
  return [
    condition !== 'unknown' && t(`weather.conditions.${condition}`),
    precipPct !== null && t(chanceKey, { percent: precipPct }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns what a screen reader says for `day` under `title`, a city or a weekday. */
export function describeForecastDay(t, title, day) {
  return t('weather.dayLabel', {
    title,
    low: formatTemperature(day.minC),
    high: formatTemperature(day.maxC),
    conditions: describeConditions(t, day),
  });
}
