import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isReservationUpcoming } from './reservations.js';

const RESERVATION = { status: 'confirmed', at: '2027-01-09T12:00:00.000Z' };

test('a reservation is still upcoming for a party that is an hour late', () => {
  assert.equal(isReservationUpcoming(RESERVATION, new Date('2027-01-09T13:00Z')), true);
});

test('a reservation is past after the grace period', () => {
  assert.equal(isReservationUpcoming(RESERVATION, new Date('2027-01-09T13:01Z')), false);
});
