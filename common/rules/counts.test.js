import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCappedCount, formatCount } from './counts.js';

for (const [count, language, expected] of [
  [9999, 'en', '9,999'],
  [10_000, 'en', '10K'],
  [999_999, 'en', '999.9K'],
  [1_234_567, 'en', '1.2M'],
  [10_000, 'ko', '1만'],
  [1_234_567, 'ko', '123.4만'],
]) {
  test(`${count} is formatted as ${expected} in ${language}`, () => {
    assert.equal(formatCount(count, language), expected);
  });
}

test('a count below the cap is shown exactly', () => {
  assert.equal(formatCappedCount(99), '99');
});

test('a count at the cap is shown as a lower bound', () => {
  assert.equal(formatCappedCount(100), '99+');
});
