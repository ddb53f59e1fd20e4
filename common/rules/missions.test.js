import assert from 'node:assert/strict';
import { test } from 'node:test';
import { KOREA } from '../content/countries/korea.js';
import { VIETNAM } from '../content/countries/vietnam.js';
import { findNearestMission } from './missions.js';

test('returns the Da Nang consulate in Hoi An', () => {
  assert.match(findNearestMission(VIETNAM, { lat: 15.88, lng: 108.33 }).name.en, /Da Nang/);
});

test('returns the embassy without a position', () => {
  assert.match(findNearestMission(VIETNAM, null).name.en, /Embassy/);
});

test('returns null for a country without a mission', () => {
  assert.equal(findNearestMission(KOREA, { lat: 37.5, lng: 127 }), null);
});
