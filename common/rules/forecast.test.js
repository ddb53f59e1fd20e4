import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTemperatureSpan, getWeatherCondition, selectUpcomingDays } from './forecast.js';

test("days before the city's own date are dropped", () => {
  const days = [{ date: '2027-03-01' }, { date: '2027-03-02' }];
  assert.deepEqual(selectUpcomingDays(days, 'Asia/Bangkok', new Date('2027-03-01T17:00:00Z')), [
    { date: '2027-03-02' },
  ]);
});

test('a missing weather code is not read as a clear sky', () => {
  assert.equal(getWeatherCondition(null), 'unknown');
});

test("a bar's scale ignores days without temperatures", () => {
  const days = [
    { minC: 20, maxC: 25 },
    { minC: 22, maxC: 30 },
    { minC: null, maxC: null },
  ];
  assert.deepEqual(getTemperatureSpan(days[0], days), { start: 0, end: 0.5 });
});

test('a week of one temperature fills the bar', () => {
  const day = { minC: 25, maxC: 25 };
  assert.deepEqual(getTemperatureSpan(day, [day]), { start: 0, end: 1 });
});
