import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/support/propertyTest.js';
import { convertToIsoInstant, mergeJsonObjects } from './json.js';

test('merging JSON texts equals merging their objects', () => {
  const object = fc.dictionary(fc.constantFrom('a', 'b', '"}'), fc.jsonValue({ maxDepth: 2 }));
  assertProperty(fc.array(fc.option(object)), (objects) => {
    const texts = objects.map((value) => value && JSON.stringify(value));
    const expectedText = JSON.stringify(Object.assign({}, ...objects));
    assert.deepEqual(JSON.parse(mergeJsonObjects(...texts)), JSON.parse(expectedText));
  });
});

for (const [text, expected] of [
  ['2027-01-08 09:30:00+00', '2027-01-08T09:30:00.000Z'],
  ['2027-01-08 09:30:00.5+00', '2027-01-08T09:30:00.500Z'],
  ['2027-01-08 09:30:00.025+00', '2027-01-08T09:30:00.025Z'],
]) {
  test(`${text} is sent as ${expected}`, () => {
    assert.equal(convertToIsoInstant(text), expected);
  });
}
