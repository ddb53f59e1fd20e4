import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { convertAmount, formatAmount, formatPrice } from './money.js';

test('100 USD at 36.50 shows as 3,650.00 THB', () => {
  assert.equal(formatAmount(convertAmount('100', 36.5, 'THB'), 'THB'), '3,650.00');
});

test('a half rounds away from zero: 1.15 USD at 36.50 is 41.98 THB', () => {
  assert.equal(convertAmount('1.15', 36.5, 'THB'), '41.98');
});

for (const currency of ['KRW', 'VND', 'LAK']) {
  test(`${currency} has no decimals`, () => {
    assert.equal(convertAmount('1', 1391.5, currency), '1392');
  });
}

test('twelve digits of USD convert to VND exactly', () => {
  assertProperty(fc.bigInt(10n ** 11n, 10n ** 12n - 1n), (amount) => {
    assert.equal(convertAmount(String(amount), 25_417, 'VND'), String(amount * 25_417n));
  });
});

test('a price omits only an all-zero fraction', () => {
  assert.deepEqual(
    [formatPrice('4500', 'THB'), formatPrice('4500.5', 'THB')],
    ['฿4,500', '฿4,500.50'],
  );
});
