import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { addDays } from './dates.js';
import {
  getUtcOffsetMinutes,
  getZonedDate,
  getZonedDateTime,
  getZonedInstant,
  listZonedInstants,
} from './timeZones.js';

test('one instant has different dates in Toronto and Bangkok', () => {
  const instant = '2027-03-01T20:00:00Z';
  const dates = ['America/Toronto', 'Asia/Bangkok'].map((zone) => getZonedDate(instant, zone));
  assert.deepEqual(dates, ['2027-03-01', '2027-03-02']);
});

test('the UTC offset follows daylight saving time', () => {
  const offsets = ['2027-01-15', '2027-07-15'].map((date) =>
    getUtcOffsetMinutes(date, 'America/Toronto'),
  );
  assert.deepEqual(offsets, [-300, -240]);
});

test('a wall clock survives conversion to an instant and back', () => {
  const zones = fc.constantFrom(
    'Asia/Bangkok',
    'Asia/Kathmandu',
    'America/Toronto',
    'Australia/Sydney',
  );
  assertProperty(
    fc.nat(730),
    fc.constantFrom('00:00', '04:30', '23:59'),
    zones,
    (dayCount, time, zone) => {
      const date = addDays('2027-01-01', dayCount);
      assert.deepEqual(getZonedDateTime(getZonedInstant(date, time, zone), zone), { date, time });
    },
  );
});

test('times on either side of a transition have different offsets', () => {
  assert.deepEqual(listZonedInstants('2027-11-07', ['00:00', '12:00'], 'America/Toronto'), [
    { at: new Date('2027-11-07T00:00-04:00'), time: '00:00' },
    { at: new Date('2027-11-07T12:00-05:00'), time: '12:00' },
  ]);
});

test('a time that daylight saving skips has no instant', () => {
  assert.deepEqual(listZonedInstants('2027-03-14', ['02:30'], 'America/Toronto'), []);
});
