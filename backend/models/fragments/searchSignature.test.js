import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/support/propertyTest.js';
import { computeSearchSignature } from './searchSignature.js';
import { buildSearchColumns, listRequiredGrams } from './textSearch.js';

const computeBits = (grams) => BigInt(`0b${computeSearchSignature(grams)}`);

test("a text's signature has every bit of a query that occurs in it", () => {
  const word = fc.string({ unit: fc.constantFrom(...'aBé9냉장고đ', 'ตู้', 'ມື'), minLength: 1 });
  assertProperty(word, word, word, (prefix, query, suffix) => {
    const textBits = computeBits(buildSearchColumns([prefix + query + suffix]).searchGrams);
    const queryBits = computeBits(listRequiredGrams(query));
    assert.equal(textBits & queryBits, queryBits);
  });
});

test('the stored signature format is stable', () => {
  const signature = computeSearchSignature(['냉장']);
  assert.deepEqual([signature.length, signature.indexOf('1')], [512, 38]);
});
