import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { parseDateInput } from './dateInput.js';
import { addDays, formatDatePattern } from './dates.js';

const SPELLINGS = [
  '19900101',
  '1990.1.1',
  '1990. 1. 1.',
  '01 JAN 1990',
  '01jan1990',
  '1990년 1월 1일',
  '01 1월/JAN 1990',
  'January 1st, 1990',
  '1/1/1990',
];

const REFUSED_CASES = [
  ['1990-02-30', 'dateInvalid'],
  ['tomorrow', 'dateInvalid'],
  ['01 XYZ 1990', 'dateInvalid'],
  ['900101', 'dateNeedsFullYear'],
  ['01 JAN 90', 'dateNeedsFullYear'],
];

for (const text of SPELLINGS) {
  test(`reads "${text}" as 1990-01-01`, () => {
    assert.deepEqual(parseDateInput(text), { value: '1990-01-01' });
  });
}

for (const [text, expectedReason] of REFUSED_CASES) {
  test(`refuses "${text}" as ${expectedReason}`, () => {
    assert.equal(parseDateInput(text).reason, expectedReason);
  });
}

test('names both readings of an ambiguous date', () => {
  assert.deepEqual(parseDateInput('03/04/1990'), {
    reason: 'dateAmbiguous',
    firstReading: '1990-04-03',
    secondReading: '1990-03-04',
  });
});

test('every date survives each unambiguous spelling', () => {
  const patterns = fc.constantFrom(
    'YYYYMMDD',
    'YYYY.M.D',
    'YYYY/MM/DD',
    'DD MMM YYYY',
    'MMMM D, YYYY',
  );
  assertProperty(fc.nat(50_000), patterns, (dayCount, pattern) => {
    const date = addDays('1910-01-01', dayCount);
    assert.deepEqual(parseDateInput(formatDatePattern(date, pattern)), { value: date });
  });
});
