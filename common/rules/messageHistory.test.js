import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { getContiguousSuffix, hasGap, mergeMessages } from './messageHistory.js';

const toMessages = (numbers) => numbers.map((sequenceNumber) => ({ sequenceNumber }));

test('batches in any order, with repeats, merge into each message once in server order', () => {
  assertProperty(fc.array(fc.array(fc.integer({ min: 1, max: 30 }))), (batches) => {
    const history = batches.map(toMessages).reduce(mergeMessages, []);
    const expectedNumbers = [...new Set(batches.flat())].sort((a, b) => a - b);
    assert.deepEqual(history, toMessages(expectedNumbers));
  });
});

test('a newer copy of a message replaces the older one', () => {
  const hiddenMessage = { sequenceNumber: 1, text: '' };
  assert.deepEqual(mergeMessages([{ sequenceNumber: 1, text: 'Insult' }], [hiddenMessage]), [
    hiddenMessage,
  ]);
});

test('the contiguous suffix starts after the last gap', () => {
  assert.deepEqual(getContiguousSuffix(toMessages([1, 3, 4, 8, 9])), toMessages([8, 9]));
});

test('only a missing number between two messages is a gap', () => {
  assert.deepEqual([[], [7, 8], [1, 62]].map(toMessages).map(hasGap), [false, false, true]);
});
