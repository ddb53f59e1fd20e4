import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getHomeCountry } from '../content/countries/homeCountries.js';
import { compareVoltage, getPlugFit } from './power.js';

for (const [home, destination, expected] of [
  ['KR', 'VN', 'all'],
  ['US', 'VN', 'some'],
  ['CH', 'KR', 'some'],
  ['US', 'KR', 'none'],
  ['GB', 'TH', 'none'],
  ['FJ', 'TH', 'unknown'],
]) {
  test(`the plug fit from ${home} to ${destination} is ${expected}`, () => {
    assert.equal(getPlugFit(getHomeCountry(home), getHomeCountry(destination)), expected);
  });
}

test('a type C plug fits a type F socket', () => {
  assert.equal(getPlugFit({ plugTypes: ['C'] }, { plugTypes: ['F'] }), 'all');
});

test('a type F plug does not fit a type C socket', () => {
  assert.equal(getPlugFit({ plugTypes: ['F'] }, { plugTypes: ['C'] }), 'none');
});

for (const [home, expected] of [
  ['KR', 'similar'],
  ['US', 'different'],
  ['FJ', 'unknown'],
]) {
  test(`the voltage of ${home} against Laos is ${expected}`, () => {
    assert.equal(compareVoltage(getHomeCountry(home), getHomeCountry('LA')), expected);
  });
}
