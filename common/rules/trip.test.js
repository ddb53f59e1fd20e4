import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateArbitrary, TRIP } from '../../test/support/entryPrepFixtures.js';
import { assertProperty } from '../../test/support/propertyTest.js';
import { getFilingWindow, getLastPermittedDate, getStayProgress, getTripPhase } from './trip.js';

const TIME_ZONE = 'Asia/Bangkok';
const TEMPLATE = { filingWindow: { opensDaysBefore: 2 } };
const VISA_RULE = { permittedDayCount: 45, isCountedFromEntry: true };

const toBangkokInstant = (dateTime) => new Date(`${dateTime}:00+07:00`);
const getWindowAt = (dateTime) =>
  getFilingWindow(TRIP, TEMPLATE, toBangkokInstant(dateTime), TIME_ZONE);
const getProgressOn = (date, trip = TRIP, visaRule = VISA_RULE) =>
  getStayProgress(trip, visaRule, toBangkokInstant(`${date}T00:30`), TIME_ZONE);

for (const [dateTime, expected] of [
  ['2027-02-28T23:59', 'upcoming'],
  ['2027-03-01T00:00', 'staying'],
  ['2027-03-08T23:59', 'staying'],
  ['2027-03-09T00:00', 'finished'],
]) {
  test(`the trip is ${expected} at ${dateTime} destination time`, () => {
    assert.equal(getTripPhase(TRIP, toBangkokInstant(dateTime), TIME_ZONE), expected);
  });
}

test('a trip without a departure date does not finish', () => {
  assert.equal(
    getTripPhase({ ...TRIP, departureDate: null }, toBangkokInstant('2028-01-01T00:00'), TIME_ZONE),
    'staying',
  );
});

for (const [dateTime, expected] of [
  ['2027-02-26T23:59', 'notOpen'],
  ['2027-02-27T00:00', 'open'],
  ['2027-03-01T23:59', 'open'],
  ['2027-03-02T00:00', 'closed'],
]) {
  test(`the filing window is ${expected} at ${dateTime} destination time`, () => {
    assert.equal(getWindowAt(dateTime).status, expected);
  });
}

test('the reminder is at 09:00 destination time on the opening day', () => {
  assert.deepEqual(getWindowAt('2027-02-01T12:00').reminderAt, new Date('2027-02-27T02:00:00Z'));
});

test('there is no reminder once its time has passed', () => {
  assert.equal(getWindowAt('2027-02-27T09:01').reminderAt, null);
});

test('a template without a filing window gives null', () => {
  assert.equal(getFilingWindow(TRIP, {}, toBangkokInstant('2027-02-01T12:00'), TIME_ZONE), null);
});

test('45 days from 1 March end on 14 April', () => {
  assert.equal(getLastPermittedDate(TRIP, VISA_RULE), '2027-04-14');
});

test('a correction replaces the calculated last day', () => {
  assert.equal(
    getLastPermittedDate({ ...TRIP, correctedLastDate: '2027-03-30' }, VISA_RULE),
    '2027-03-30',
  );
});

test('a visa with fixed dates has no calculated last day', () => {
  assert.equal(getLastPermittedDate(TRIP, { ...VISA_RULE, isCountedFromEntry: false }), null);
});

test('an unknown visa rule gives no progress', () => {
  assert.equal(getProgressOn('2027-03-02', TRIP, { requirement: 'unknown' }), null);
});

for (const [date, expected] of [
  ['2027-04-14', 0],
  ['2027-04-16', -2],
]) {
  test(`${expected} days remain on ${date}`, () => {
    assert.equal(getProgressOn(date).remainingDayCount, expected);
  });
}

for (const [departureDate, expected] of [
  ['2027-04-14', false],
  ['2027-04-15', true],
]) {
  test(`isDepartureTooLate is ${expected} for ${departureDate}`, () => {
    assert.equal(
      getProgressOn('2027-03-01', { ...TRIP, departureDate }).isDepartureTooLate,
      expected,
    );
  });
}

test('the day number and the remaining days add up to the permitted days', () => {
  assertProperty(
    dateArbitrary,
    dateArbitrary,
    fc.integer({ min: 1, max: 366 }),
    (arrivalDate, today, permittedDayCount) => {
      const progress = getProgressOn(today, { arrivalDate }, { ...VISA_RULE, permittedDayCount });
      assert.equal(progress.dayNumber + progress.remainingDayCount, permittedDayCount);
    },
  );
});
