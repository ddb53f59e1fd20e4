import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/support/propertyTest.js';
import { transcribeSyllable } from './hangul.js';
import { parseRomanization } from './romanization.js';

const TONE_MARKS = { mid: '', low: '\u0300', falling: '\u0302', high: '\u0301', rising: '\u030c' };
const ONSETS = ['', ...'k p t j kh ph th ch m n ng ny b d f s h l r w y'.split(' ')];
const CLUSTERS = [
  ['k', 'l'],
  ['kh', 'r'],
  ['kh', 'w'],
  ['p', 'l'],
  ['t', 'r'],
];
const VOWELS = 'a aa i ii u uu e ee o oo ɛ ɛɛ ɔ ɔɔ ə əə ʉ ʉʉ ia ua ʉa'.split(' ');
const CODAS = ['', ...'p t k m n ng i o s f l'.split(' ')];

const syllableArbitrary = fc
  .tuple(
    fc.constantFrom(...ONSETS.map((onset) => [onset, '']), ...CLUSTERS),
    fc.constantFrom(...VOWELS),
    fc.constantFrom(...CODAS),
    fc.constantFrom(...Object.keys(TONE_MARKS)),
  )
  .map(([[onset, medial], vowel, coda, tone]) => ({ onset, medial, vowel, coda, tone }))
  .filter(({ vowel, coda }) => vowel !== coda);
const wordsArbitrary = fc.array(fc.array(syllableArbitrary, { minLength: 1 }), { minLength: 1 });

function formatSyllable({ onset, medial, vowel, coda, tone }) {
  return onset + medial + vowel[0] + TONE_MARKS[tone] + vowel.slice(1) + coda;
}

test('groups syllables into words', () => {
  assert.deepEqual(parseRomanization('khɔ̀ɔp-khun khráp'), [
    [
      { onset: 'kh', medial: '', vowel: 'ɔɔ', coda: 'p', tone: 'low' },
      { onset: 'kh', medial: '', vowel: 'u', coda: 'n', tone: 'mid' },
    ],
    [{ onset: 'kh', medial: 'r', vowel: 'a', coda: 'p', tone: 'high' }],
  ]);
});

test('ignores case and sentence punctuation', () => {
  assert.deepEqual(parseRomanization(' Dâai  mái? '), parseRomanization('dâai mái'));
});

test('reads the codas y, w and u as i and o', () => {
  const codas = parseRomanization('dâay khâaw hǐu').map(([syllable]) => syllable.coda);
  assert.deepEqual(codas, ['i', 'o', 'o']);
});

for (const text of ['', ' ? ', 'สวัสดี', 'sawatdii', 'khun-', 'khàá', 'ńa', 'mraa', 'khun 2']) {
  test(`returns null for ${JSON.stringify(text)}`, () => {
    assert.equal(parseRomanization(text), null);
  });
}

test('parses formatted syllables back in either Unicode form', () => {
  assertProperty(wordsArbitrary, fc.constantFrom('NFC', 'NFD'), (words, form) => {
    const text = words.map((word) => word.map(formatSyllable).join('-')).join(' ');
    assert.deepEqual(parseRomanization(text.normalize(form)), words);
  });
});

test('returns null for any text that contains an invalid word', () => {
  assertProperty(fc.string({ unit: 'binary' }), (text) => parseRomanization(`${text} xq`) === null);
});

test('transcribes every valid syllable to complete Hangul blocks', () => {
  assertProperty(syllableArbitrary, (syllable) => /^[가-힣]+$/.test(transcribeSyllable(syllable)));
});
