import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { convertChordToKm, convertKmToChord, getDistanceKm } from './geo.js';

test('one degree of latitude is 111.2 km', () => {
  assert.equal(getDistanceKm({ lat: 13, lng: 100 }, { lat: 14, lng: 100 }).toFixed(1), '111.2');
});

test('a distance survives conversion to a chord and back', () => {
  assertProperty(fc.double({ min: 0, max: 19_000, noNaN: true }), (distanceKm) => {
    assert.ok(Math.abs(convertChordToKm(convertKmToChord(distanceKm)) - distanceKm) < 1e-6);
  });
});
