import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { getPassportValidity, maskPassportNumber } from './passport.js';

test('masks the middle of a passport number', () => {
  assert.equal(maskPassportNumber('M123A4567'), 'M12•••567');
});

test('masks at least a third of any passport number', () => {
  assertProperty(fc.stringMatching(/^[A-Z0-9]{6,12}$/), (number) => {
    assert.ok(maskPassportNumber(number).match(/•/g).length >= number.length / 3);
  });
});

for (const [expiryDate, expected] of [
  ['2027-02-28', 'expired'],
  ['2027-03-01', 'expiringSoon'],
  ['2027-08-01', 'expiringSoon'],
  ['2027-08-31', 'expiringSoon'],
  ['2027-09-01', 'valid'],
]) {
  test(`a passport expiring on ${expiryDate} is ${expected} on 2027-03-01`, () => {
    assert.equal(getPassportValidity(expiryDate, '2027-03-01'), expected);
  });
}
