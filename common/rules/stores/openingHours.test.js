import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/support/propertyTest.js';
import { formatMinuteOfDay, getOpeningStatus } from './openingHours.js';

const SATURDAY_NIGHT = [{ weekday: 6, opensAt: '18:00', closesAt: '02:00' }];

// 2027-01-10 is a Sunday.
function getStatusAt(hours, weekday, time) {
  return getOpeningStatus(
    { hours, timeZone: 'Asia/Bangkok' },
    `2027-01-${10 + weekday}T${time}:00+07:00`,
  );
}

test('a store without hours never closes', () => {
  assert.deepEqual(getStatusAt(null, 6, '23:59'), { isOpen: true, closesAt: null });
});

test("Saturday's hours continue into Sunday", () => {
  assert.deepEqual(getStatusAt(SATURDAY_NIGHT, 6, '23:00'), { isOpen: true, closesAt: '02:00' });
});

test('at its closing time a store names its next opening', () => {
  assert.deepEqual(getStatusAt(SATURDAY_NIGHT, 0, '02:00'), {
    isOpen: false,
    opensAt: '18:00',
    daysUntilOpening: 6,
  });
});

test('adjacent periods close at the end of the last one', () => {
  const hours = [{ weekday: 6, opensAt: '11:00', closesAt: '18:00' }, ...SATURDAY_NIGHT];
  assert.equal(getStatusAt(hours, 6, '12:00').closesAt, '02:00');
});

test("a store is open exactly within today's periods and the rest of yesterday's", () => {
  const weekdays = fc.nat(6);
  const times = fc.nat(23).map((hour) => formatMinuteOfDay(hour * 60));
  const periods = fc.array(fc.record({ weekday: weekdays, opensAt: times, closesAt: times }), {
    minLength: 1,
  });
  assertProperty(periods, weekdays, times, (hours, today, time) => {
    const expected = hours.some(({ weekday, opensAt, closesAt }) => {
      const isOvernight = closesAt <= opensAt;
      if (weekday === today) return time >= opensAt && (isOvernight || time < closesAt);
      return (weekday + 1) % 7 === today && isOvernight && time < closesAt;
    });
    assert.equal(getStatusAt(hours, today, time).isOpen, expected);
  });
});
