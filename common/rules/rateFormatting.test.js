import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { formatChangePercent, formatQuoteUnit, formatRate } from './rateFormatting.js';

for (const [base, rate, expected] of [
  ['USD', 36.5, '1 USD = 36.50'],
  ['USD', 1391.4, '1 USD = 1,391.40'],
  ['USD', 21610, '1 USD = 21,610'],
  ['USD', 0.9213, '1 USD = 0.9213'],
  ['VND', 0.05478, '100 VND = 5.478'],
  ['VND', 0.00003937, '1,000 VND = 0.03937'],
]) {
  test(`${rate} per ${base} is quoted as ${expected}`, () => {
    assert.equal(`${formatQuoteUnit({ base, rate })} = ${formatRate(rate)}`, expected);
  });
}

test('a formatted rate keeps four significant digits', () => {
  assertProperty(fc.double({ min: 1e-6, max: 1e6, noNaN: true }), (rate) => {
    const shownRate = Number(formatRate(rate, 1).replaceAll(',', ''));
    assert.ok(Math.abs(shownRate / rate - 1) <= 0.0005);
  });
});

test('a change carries its sign unless it is zero', () => {
  assert.deepEqual([1.39, -0.4, 0].map(formatChangePercent), ['+1.39%', '−0.40%', '0.00%']);
});
