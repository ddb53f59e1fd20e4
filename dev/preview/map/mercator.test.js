import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDistanceKm } from '@majung/common/rules/geo.js';
import fc from 'fast-check';
import { assertProperty } from '../../../test/support/propertyTest.js';
import { convertMetersToPixels, projectPosition, unprojectPoint } from './mercator.js';

const positionArbitrary = fc.record({
  lat: fc.double({ min: -80, max: 80, noNaN: true }),
  lng: fc.double({ min: -179, max: 179, noNaN: true }),
});

test('a point 1,000 meters of pixels from a projected position is 1 km from it', () => {
  assertProperty(positionArbitrary, fc.integer({ min: 5, max: 19 }), (position, zoom) => {
    const { x, y } = projectPosition(position, zoom);
    const point = { x: x + convertMetersToPixels(1000, position.lat, zoom), y };
    assert.ok(Math.abs(getDistanceKm(position, unprojectPoint(point, zoom)) - 1) < 0.001);
  });
});
