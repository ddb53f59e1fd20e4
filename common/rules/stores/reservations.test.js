import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/support/propertyTest.js';
import { addDays, DAY_MS, MINUTE_MS } from '../dates.js';
import { getZonedDateTime, getZonedInstant } from '../timeZones.js';
import { formatMinuteOfDay } from './openingHours.js';
import {
  findReservationTimeRefusal,
  groupReservationsByDate,
  isReservationUpcoming,
  listReservationSlots,
  listReservationWeek,
} from './reservations.js';

const RESERVATION = { status: 'confirmed', at: '2027-01-09T12:00:00.000Z' };
// 2027-01-09 is a Saturday.
const SATURDAY_NIGHT_STORE = {
  timeZone: 'Asia/Bangkok',
  hours: [{ weekday: 6, opensAt: '22:15', closesAt: '01:00' }],
};
const FRIDAY_NOON = new Date('2027-01-08T12:00+07:00');

function listSlotTimes(date, now = FRIDAY_NOON) {
  return listReservationSlots(SATURDAY_NIGHT_STORE, date, now).map(({ time }) => time);
}

test('slots begin at the first half hour after opening', () => {
  assert.deepEqual(listSlotTimes('2027-01-09'), ['22:30', '23:00', '23:30']);
});

test('hours past midnight give slots on the next date, until before closing', () => {
  assert.deepEqual(listSlotTimes('2027-01-10'), ['00:00', '00:30']);
});

test('the first slot is at least 30 minutes ahead', () => {
  assert.equal(listSlotTimes('2027-01-09', new Date('2027-01-09T22:30:59+07:00'))[0], '23:00');
});

test('a date more than a year ahead has no slots', () => {
  assert.deepEqual(listSlotTimes('2028-01-15'), []);
});

test('the slots are the half hours that a request may book, also around clock changes', () => {
  const zonesAndDates = fc.constantFrom(
    ['Asia/Bangkok', '2027-01-09'],
    ['Asia/Kathmandu', '2027-01-09'],
    ['America/Toronto', '2027-03-14'],
    ['America/Santiago', '2027-09-05'],
    ['Pacific/Auckland', '2027-04-04'],
  );
  const times = fc.nat(95).map((index) => formatMinuteOfDay(index * 15));
  const periods = fc.record({ weekday: fc.nat(6), opensAt: times, closesAt: times });
  const halfHours = Array.from({ length: 48 }, (_value, index) => formatMinuteOfDay(index * 30));

  assertProperty(
    zonesAndDates,
    fc.integer({ min: -2, max: 2 }),
    fc.option(fc.array(periods, { minLength: 1 })),
    fc.nat(2 * 24 * 60),
    ([timeZone, baseDate], dayOffset, hours, elapsedMinutes) => {
      const business = { hours, timeZone };
      const date = addDays(baseDate, dayOffset);
      const now = new Date(Date.parse(date) - DAY_MS + elapsedMinutes * MINUTE_MS);
      const expected = halfHours
        .map((time) => ({ at: getZonedInstant(date, time, timeZone), time }))
        .filter(({ at, time }) => getZonedDateTime(at, timeZone).time === time)
        .filter(({ at }) => !findReservationTimeRefusal(business, at, now));
      assert.deepEqual(listReservationSlots(business, date, now), expected);
    },
  );
});

test('the reservation week marks the dates that have slots', () => {
  const days = listReservationWeek(SATURDAY_NIGHT_STORE, FRIDAY_NOON);
  assert.deepEqual(
    days.filter(({ hasSlots }) => hasSlots).map(({ date }) => date),
    ['2027-01-09', '2027-01-10'],
  );
});

test('a reservation is still upcoming for a party that is an hour late', () => {
  assert.equal(isReservationUpcoming(RESERVATION, new Date('2027-01-09T13:00Z')), true);
});

test('a reservation is past after the grace period', () => {
  assert.equal(isReservationUpcoming(RESERVATION, new Date('2027-01-09T13:01Z')), false);
});

test("guests are counted by the store's date", () => {
  const groups = groupReservationsByDate([
    { at: '2027-01-09T12:00Z', timeZone: 'Asia/Bangkok', partySize: 2 },
    { at: '2027-01-09T16:30Z', timeZone: 'Asia/Bangkok', partySize: 4 },
    { at: '2027-01-09T17:00Z', timeZone: 'Asia/Bangkok', partySize: 3 },
  ]);
  assert.deepEqual(
    groups.map(({ date, guestCount }) => [date, guestCount]),
    [
      ['2027-01-09', 6],
      ['2027-01-10', 3],
    ],
  );
});
