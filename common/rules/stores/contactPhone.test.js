import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseContactPhone } from './contactPhone.js';

const CASES = [
  ['010-2345-6789', 'TH', '+821023456789'],
  ['010 2345 6789', 'VN', '+821023456789'],
  ['081 000 0001', 'TH', '+66810000001'],
  ['02-000-0112', 'TH', '+6620000112'],
  ['020 5500 0001', 'LA', '+8562055000001'],
  ['+84 90 000 0001', 'TH', '+84900000001'],
];

for (const [text, storeCountry, value] of CASES) {
  test(`a Korean customer's ${text} in ${storeCountry} is ${value}`, () => {
    assert.deepEqual(parseContactPhone(text, [storeCountry, 'KR']), { value });
  });
}

test('a number that is a mobile in both countries needs its country code', () => {
  assert.deepEqual(parseContactPhone('090 000 0001', ['TH', 'VN']), {
    reason: 'phoneNeedsCountryCode',
  });
});
