import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchPhrases } from './phraseSearch.js';

for (const [description, query, expected] of [
  ['ranks an exact match first', '물', 'word.water'],
  ['finds Vietnamese typed without accents', 'cam on', 'thank-you'],
  ['finds words in any order', 'METER use', 'use-meter'],
  ['finds Thai with a polite ending', 'ขอบคุณครับ', 'thank-you'],
  ['finds nothing for punctuation', '?!', undefined],
]) {
  test(description, () => {
    assert.equal(searchPhrases(query, { sourceLang: 'ko', targetLang: 'lo' })[0]?.id, expected);
  });
}
