import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listDefaultPairCodes,
  listSavedPairs,
  replacePairCurrency,
  suggestNewPair,
} from './currencyPairs.js';

for (const [homeCountry, currentCountry, expected] of [
  ['KR', 'TH', ['USD-THB', 'THB-KRW', 'USD-KRW']],
  ['KR', 'KR', ['USD-KRW', 'THB-KRW', 'VND-KRW']],
  ['DE', 'LA', ['USD-LAK', 'LAK-EUR', 'USD-EUR']],
  ['US', 'VN', ['USD-VND', 'USD-THB', 'USD-LAK']],
]) {
  test(`the first pairs from ${homeCountry} in ${currentCountry} are ${expected}`, () => {
    assert.deepEqual(listDefaultPairCodes({ homeCountry, currentCountry }).slice(0, 3), expected);
  });
}

test('the pairs in Laos include baht to kip', () => {
  assert.ok(listDefaultPairCodes({ homeCountry: 'KR', currentCountry: 'LA' }).includes('THB-LAK'));
});

test("a user's choices apply on top of another country's defaults", () => {
  const choiceByPairCode = { 'USD-KRW': 'removed', 'JPY-KRW': 'pinned' };
  const pairs = listSavedPairs({ homeCountry: 'KR', currentCountry: 'LA' }, choiceByPairCode);
  assert.deepEqual(
    pairs.filter(({ isPinned }) => isPinned).map(({ code }) => code),
    ['USD-LAK', 'LAK-KRW', 'JPY-KRW'],
  );
});

test("choosing the other side's currency swaps the pair", () => {
  assert.deepEqual(replacePairCurrency({ base: 'USD', quote: 'THB' }, 'base', 'THB'), {
    base: 'THB',
    quote: 'USD',
  });
});

test('the suggested new pair is not a saved one', () => {
  const savedPairs = listSavedPairs({ homeCountry: 'KR', currentCountry: 'TH' }, {});
  assert.deepEqual(suggestNewPair({ base: 'USD', quote: 'KRW' }, savedPairs), {
    base: 'EUR',
    quote: 'KRW',
  });
});
