import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { normalizeSearchText } from './searchText.js';

test('Latin case, accents and spaces are ignored', () => {
  assert.equal(normalizeSearchText('Đà Nẵng'), normalizeSearchText('danang'));
});

test('Thai tone marks distinguish words', () => {
  assert.notEqual(normalizeSearchText('ข้าว'), normalizeSearchText('ข่าว'));
});

test('composed and decomposed text normalize alike', () => {
  assertProperty(fc.string({ unit: fc.constantFrom(...'냉장고ĐàẵệงำນາaZ9 -') }), (text) => {
    assert.equal(normalizeSearchText(text.normalize('NFD')), normalizeSearchText(text));
  });
});
