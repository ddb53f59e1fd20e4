import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { listSavedCities, MAX_SAVED_CITY_COUNT } from './savedCities.js';

const createCities = (ids) => ids.map((id) => ({ id }));

function listSavedIds(defaultIds, addedIds, removedCityIds = []) {
  const changes = { addedCities: createCities(addedIds), removedCityIds };
  return listSavedCities(createCities(defaultIds), changes).map(({ id }) => id);
}

test('a removed default city stays removed', () => {
  assert.deepEqual(listSavedIds([1, 2], [3], [1]), [2, 3]);
});

test('a removed city can be added again', () => {
  assert.deepEqual(listSavedIds([1, 2], [1], [1]), [2, 1]);
});

test('any defaults leave at most ten distinct cities, including every added one', () => {
  assertProperty(
    fc.array(fc.nat(15), { maxLength: 4 }),
    fc.uniqueArray(fc.nat(15), { maxLength: MAX_SAVED_CITY_COUNT }),
    (defaultIds, addedIds) => {
      const savedIds = listSavedIds(defaultIds, addedIds);
      assert.ok(savedIds.length <= MAX_SAVED_CITY_COUNT);
      assert.deepEqual([...new Set([...savedIds, ...addedIds])], savedIds);
    },
  );
});
