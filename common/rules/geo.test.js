import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { convertChordToKm, convertKmToChord, getBoundingBox, getDistanceKm } from './geo.js';

test('one degree of latitude is 111.2 km', () => {
  assert.equal(getDistanceKm({ lat: 13, lng: 100 }, { lat: 14, lng: 100 }).toFixed(1), '111.2');
});

test('a distance survives conversion to a chord and back', () => {
  assertProperty(fc.double({ min: 0, max: 19_000, noNaN: true }), (distanceKm) => {
    assert.ok(Math.abs(convertChordToKm(convertKmToChord(distanceKm)) - distanceKm) < 1e-6);
  });
});

test("a bounding box holds each position on its circle's edge", () => {
  const position = fc.record({
    lat: fc.double({ min: -25, max: 25, noNaN: true }),
    lng: fc.double({ min: -10, max: 10, noNaN: true }),
  });
  assertProperty(fc.tuple(position, position), ([center, { lat, lng }]) => {
    const radiusKm = getDistanceKm(center, { lat, lng }) + 1e-6;
    const box = getBoundingBox({ ...center, radiusKm });
    fc.pre(box !== null);
    assert.ok(box.south <= lat && lat <= box.north && box.west <= lng && lng <= box.east);
  });
});

test('a circle across the antimeridian has no bounding box', () => {
  assert.equal(getBoundingBox({ lat: -16.8, lng: 179.999, radiusKm: 1 }), null);
});

test('a circle around a pole has no bounding box', () => {
  assert.equal(getBoundingBox({ lat: 89.999, lng: 0, radiusKm: 1 }), null);
});
