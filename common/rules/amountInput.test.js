import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { parseAmountInput } from './amountInput.js';
import { groupDigits } from './money.js';

const ACCEPTED_CASES = [
  ['1.15', 2, '1.15'],
  ['1,15', 2, '1.15'],
  ['1,000', 2, '1000'],
  ['1,500,000', 0, '1500000'],
  ['1.500.000', 0, '1500000'],
  ['1.500', 0, '1500'],
  ['1 500 000 ₫', 0, '1500000'],
  ['1.234,56', 2, '1234.56'],
  ['฿ 450', 2, '450'],
  ['15만원', 0, '150000'],
  ['50K', 0, '50000'],
  ['１２３', 0, '123'],
  ['.5', 2, '0.5'],
  ['100.', 2, '100'],
  ['999999999999', 2, '999999999999'],
];

const REFUSED_CASES = [
  ['1.500', 2, 'amountAmbiguous'],
  ['-5', 2, 'amountNegative'],
  ['1e5', 2, 'amountInvalid'],
  ['1,50,000', 0, 'amountInvalid'],
  ['.', 2, 'amountInvalid'],
  ['1000000000000', 2, 'amountTooLarge'],
  ['10.5', 0, 'amountNotWhole'],
  ['0.125', 2, 'amountTooPrecise'],
];

for (const [text, decimalCount, expected] of ACCEPTED_CASES) {
  test(`reads "${text}" with ${decimalCount} decimals as ${expected}`, () => {
    assert.deepEqual(parseAmountInput(text, decimalCount), { value: expected });
  });
}

for (const [text, decimalCount, expectedReason] of REFUSED_CASES) {
  test(`refuses "${text}" with ${decimalCount} decimals as ${expectedReason}`, () => {
    assert.equal(parseAmountInput(text, decimalCount).reason, expectedReason);
  });
}

test('a whole amount reads the same with any thousands separator', () => {
  assertProperty(
    fc.nat(999_999_999_999),
    fc.constantFrom(',', '.', ' ', ''),
    (amount, separator) => {
      const text = groupDigits(amount).replaceAll(',', separator);
      assert.deepEqual(parseAmountInput(text, 0), { value: String(amount) });
    },
  );
});

test('any text gives a decimal string or a reason', () => {
  assertProperty(fc.string({ unit: fc.constantFrom(...'0123456789., -k만฿x\n') }), (text) => {
    const { value, reason } = parseAmountInput(text, 2);
    assert.ok(reason || /^\d+(\.\d{1,2})?$/.test(value));
  });
});
