import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { omitBlankValues } from './omitBlankValues.js';

test('a text that is blank in both languages is omitted', () => {
  assert.deepEqual(omitBlankValues({ code: 'TH', note: { ko: ' ', en: null } }), { code: 'TH' });
});

test('zero, false and an empty array are kept', () => {
  const values = { lat: 0, isOptional: false, options: [] };
  assert.deepEqual(omitBlankValues(values), values);
});

test('a blank array item keeps its index', () => {
  assert.deepEqual(omitBlankValues(['', 'Asia/Seoul']), [undefined, 'Asia/Seoul']);
});

test('omitBlankValues is idempotent', () => {
  assertProperty(fc.jsonValue(), (value) => {
    assert.deepEqual(omitBlankValues(omitBlankValues(value)), omitBlankValues(value));
  });
});
