import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { formatCalculatorInput, listQuickAmounts, parseCalculatorAmount } from './calculator.js';
import { formatAmount } from './money.js';

const parseDollars = (text, decimalSeparator = '.') =>
  parseCalculatorAmount(text, { currency: 'USD', decimalSeparator });

for (const [text, decimalSeparator, expected] of [
  ['1.15', '.', '1.15'],
  ['1,15', ',', '1.15'],
  ['1,000', '.', '1000'],
  ['1,000', ',', '1000'],
  ['1.500', '.', '1.5'],
  ['1.500', ',', '1500'],
  ['', '.', '0'],
]) {
  test(`"${text}" is ${expected} dollars on a phone with the separator "${decimalSeparator}"`, () => {
    assert.deepEqual(parseDollars(text, decimalSeparator), { value: expected });
  });
}

test('an amount stays ambiguous on a phone that reports no separator', () => {
  assert.equal(parseDollars('1.500', null).reason, 'amountAmbiguous');
});

for (const text of ['1000000000000', '-5', '1.234', 'abc']) {
  test(`more digits cannot make "${text}" valid`, () => {
    assert.equal(parseDollars(text).isIncomplete, false);
  });
}

test('every prefix of a valid amount is valid or incomplete', () => {
  assertProperty(
    fc.nat(99_999_999_999),
    fc.constantFrom('USD', 'KRW'),
    fc.constantFrom('.', ','),
    (cents, currency, decimalSeparator) => {
      const groupSeparator = decimalSeparator === '.' ? ',' : '.';
      const text = formatAmount(cents / 100, currency).replace(/[.,]/g, (separator) =>
        separator === '.' ? decimalSeparator : groupSeparator,
      );
      for (let length = 0; length <= text.length; length += 1) {
        const { value, isIncomplete } = parseCalculatorAmount(text.slice(0, length), {
          currency,
          decimalSeparator,
        });
        assert.ok(value !== undefined || isIncomplete);
      }
    },
  );
});

const formatDollarInput = (previousText, text, decimalSeparator = '.') =>
  formatCalculatorInput(previousText, text, { currency: 'USD', decimalSeparator });

for (const [previousText, text, expected] of [
  ['100', '1000', '1,000'],
  ['1,000', '1,0000', '10,000'],
  ['1,000', '1,00', '100'],
  ['100,500', '00,500', '00500'],
  ['1,000.', '1,000.5', '1,000.5'],
  ['1,000', '1,15', '1,15'],
  ['1,15', '1,1', '1,1'],
  ['', '1.500.000', '1.500.000'],
]) {
  test(`editing "${previousText}" to "${text}" shows "${expected}"`, () => {
    assert.equal(formatDollarInput(previousText, text), expected);
  });
}

test('an amount typed key by key keeps its value on either keypad', () => {
  assertProperty(fc.nat(99_999_999_999), fc.constantFrom('.', ','), (cents, decimalSeparator) => {
    let text = '';
    for (const key of (cents / 100).toFixed(2).replace('.', decimalSeparator)) {
      text = formatDollarInput(text, text + key, decimalSeparator);
    }
    assert.equal(Number(parseDollars(text, decimalSeparator).value), cents / 100);
  });
});

test("quick amounts follow the currency's size", () => {
  assert.deepEqual(
    [0.92, 36.5, 25390].map((rate) => listQuickAmounts(rate)[0]),
    [10, 100, 10_000],
  );
});
