import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../test/support/propertyTest.js';
import { createWordMatcher } from './flaggedWords.js';

const listMatchingWords = createWordMatcher(['bet', 'casino', '여권 보관', 'พนัน', 'cá độ']);

const EXPECTED_WORDS_BY_TEXT = {
  'Best CASINO in town': ['casino'],
  'c.a.s.i.n.o tonight': ['casino'],
  'ｃａｓｉｎｏ!': ['casino'],
  'casino에서 일해요': ['casino'],
  '여권보관은 회사가 해요': ['여권 보관'],
  เว็บพนันออนไลน์: ['พนัน'],
  'ca do bong da': ['cá độ'],
  'A better alphabet': [],
  'Be there at six': [],
};

for (const [text, expectedWords] of Object.entries(EXPECTED_WORDS_BY_TEXT)) {
  test(`"${text}" matches [${expectedWords}]`, () => {
    assert.deepEqual(listMatchingWords(text), expectedWords);
  });
}

test('a listed word is found between any two texts', () => {
  const anyText = fc.string({ unit: 'grapheme' });
  assertProperty(
    anyText,
    fc.constantFrom('casino', '여권 보관', 'cá độ'),
    anyText,
    (prefix, word, suffix) => listMatchingWords(`${prefix} ${word} ${suffix}`).includes(word),
  );
});
