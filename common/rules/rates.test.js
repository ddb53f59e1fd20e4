import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { countStaleDays, deriveRateQuote, getDayChangePercent } from './rates.js';

const createObservation = (date, rate) => ({ date, rate, fetchedAt: `${date}T09:00:00.000Z` });
const publishedRateArbitrary = fc
  .integer({ min: 1000, max: 300_000_000 })
  .map((value) => value / 10_000);

test('a cross rate and its previous close come from common dates', () => {
  const observationsByCurrency = {
    THB: [
      createObservation('2027-01-04', 40),
      createObservation('2027-01-06', 35),
      createObservation('2027-01-07', 50),
    ],
    KRW: [
      createObservation('2027-01-04', 1520),
      createObservation('2027-01-05', 1000),
      createObservation('2027-01-06', 1400),
    ],
  };
  assert.deepEqual(deriveRateQuote(observationsByCurrency, { base: 'THB', quote: 'KRW' }), {
    base: 'THB',
    quote: 'KRW',
    rate: 40,
    previousClose: 38,
    date: '2027-01-06',
    fetchedAt: '2027-01-06T09:00:00.000Z',
  });
});

test('currencies without a common date have no cross rate', () => {
  const observationsByCurrency = {
    THB: [createObservation('2027-01-06', 35)],
    KRW: [createObservation('2027-01-07', 1400)],
  };
  assert.equal(deriveRateQuote(observationsByCurrency, { base: 'THB', quote: 'KRW' }), null);
});

test('a rate published in euros is unchanged by its storage in dollars', () => {
  assertProperty(publishedRateArbitrary, publishedRateArbitrary, (dollarsPerEuro, bahtPerEuro) => {
    const observationsByCurrency = {
      EUR: [createObservation('2027-01-07', 1 / dollarsPerEuro)],
      THB: [createObservation('2027-01-07', bahtPerEuro / dollarsPerEuro)],
    };
    assert.equal(
      deriveRateQuote(observationsByCurrency, { base: 'EUR', quote: 'THB' }).rate,
      bahtPerEuro,
    );
  });
});

for (const [rate, previousClose, expected] of [
  [36.5, 36, 1.39],
  [38.12, 38.28, -0.42],
  [101.005, 100, 1.01],
  [98.995, 100, -1.01],
  [99.999, 100, 0],
  [36.5, null, null],
]) {
  test(`the day change from ${previousClose} to ${rate} is ${expected}`, () => {
    assert.equal(getDayChangePercent({ rate, previousClose }), expected);
  });
}

for (const [now, expected] of [
  ['2027-01-07T09:00:00.000Z', 0],
  ['2027-01-07T09:00:00.001Z', 1],
  ['2027-01-08T10:00:00.000Z', 2],
]) {
  test(`a rate from 09:00 on 6 January has ${expected} stale days at ${now}`, () => {
    assert.equal(countStaleDays(createObservation('2027-01-06', 36.5), new Date(now)), expected);
  });
}

test('an old observation is stale as soon as it is received', () => {
  const fetchedAt = '2027-01-07T09:00:00Z';
  assert.equal(countStaleDays({ date: '2027-01-01', fetchedAt }, new Date(fetchedAt)), 5);
});
