import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TRIP } from '../../test/support/entryPrepFixtures.js';
import { listIssueReasons } from '../../test/support/listIssueReasons.js';
import { tripFormSchema } from './tripSchemas.js';

test('requires only a destination and an arrival date', () => {
  assert.deepEqual(tripFormSchema.parse({ destination: 'th', arrivalDate: '2027.3.1' }), {
    destination: 'TH',
    arrivalDate: '2027-03-01',
    travelerIds: [],
  });
});

for (const [input, expected] of [
  ['ke 651', 'KE651'],
  ['7c-2201', '7C2201'],
  [' ', null],
]) {
  test(`reads the flight "${input}" as ${expected}`, () => {
    assert.equal(tripFormSchema.parse({ ...TRIP, arrivalFlight: input }).arrivalFlight, expected);
  });
}

test('refuses a flight number without an airline code', () => {
  assert.deepEqual(listIssueReasons(tripFormSchema, { ...TRIP, arrivalFlight: '651' }), [
    'arrivalFlight: flightNumberInvalid',
  ]);
});

for (const field of ['departureDate', 'correctedLastDate']) {
  test(`refuses a ${field} before arrival`, () => {
    assert.deepEqual(listIssueReasons(tripFormSchema, { ...TRIP, [field]: '2027-02-28' }), [
      `${field}: dateBeforeArrival`,
    ]);
  });
}

test('accepts a departure on the arrival day', () => {
  assert.deepEqual(
    listIssueReasons(tripFormSchema, { ...TRIP, departureDate: TRIP.arrivalDate }),
    [],
  );
});

test('keeps a repeated traveler once', () => {
  const id = '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b';
  assert.deepEqual(tripFormSchema.parse({ ...TRIP, travelerIds: [id, id] }).travelerIds, [id]);
});
