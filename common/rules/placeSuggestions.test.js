import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestPlaces } from './placeSuggestions.js';

const position = { lat: 13, lng: 100 };
const createPlace = (name, kmNorth) => ({ name, lat: 13 + kmNorth / 111, lng: 100 });
const listNames = (placesByKind) => suggestPlaces(position, placesByKind).map(({ name }) => name);

test('stores and attractions come nearest first, before the city', () => {
  const names = listNames({
    store: [createPlace('Cafe', 0.1)],
    attraction: [createPlace('Palace', 1), createPlace('Temple', 0.05)],
    city: [createPlace('Bangkok', 0)],
  });
  assert.deepEqual(names, ['Temple', 'Cafe', 'Palace', 'Bangkok']);
});

test('distant places are not suggested', () => {
  const names = listNames({
    attraction: [createPlace('Temple', 3)],
    city: [createPlace('Bangkok', 80)],
  });
  assert.deepEqual(names, []);
});
