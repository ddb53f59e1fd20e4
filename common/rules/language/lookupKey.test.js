import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/support/propertyTest.js';
import { PHRASE_LANGUAGES } from './languages.js';
import { createLookupKey } from './lookupKey.js';
import { listPhrases } from './phrases.js';

const EQUIVALENT_WORDINGS = [
  ['Korean copula spellings', 'ko', '역이 어디예요?', '역이 어디에요'],
  ['Korean speech levels', 'ko', '역이 어디예요?', '역이 어디입니까'],
  ['Korean request forms', 'ko', '물 주세요', '물 좀 주십시오'],
  ['English contractions', 'en', 'Where is the station?', 'where’s the station'],
  ['positions of "please"', 'en', 'Please call the police', 'Call the police, please'],
  ['Thai polite endings', 'th', 'ขอบคุณค่ะ', 'ขอบคุณครับ'],
  ['Thai with and without a polite ending', 'th', 'เท่าไหร่คะ', 'เท่าไหร่'],
  ['Thai sara am spellings', 'th', 'น\u0e49\u0e33', 'น\u0e4d\u0e49\u0e32'],
  ['Lao am spellings', 'lo', 'ນ\u0ec9\u0eb3', 'ນ\u0ecd\u0ec9\u0eb2'],
  ['Lao ligatures', 'lo', 'ໂຮງໝໍ', 'ໂຮງຫມໍ'],
  ['Vietnamese tone mark positions', 'vi', 'hóa đơn', 'hoá đơn'],
  ['Vietnamese with and without a polite ending', 'vi', 'Cảm ơn ạ', 'Cảm ơn'],
  ['text with and without an emoji', 'en', 'Thanks ❤️', 'Thanks'],
];

const DISTINCT_WORDINGS = [
  ['an English answer and negation', 'en', 'No, ice please', 'No ice, please'],
  ['a Thai answer and negation', 'th', 'ไม่ครับ เผ็ดครับ', 'ไม่เผ็ดครับ'],
  ['a Lao answer and negation', 'lo', 'ບໍ່, ໃສ່ນ້ຳກ້ອນ', 'ບໍ່ໃສ່ນ້ຳກ້ອນ'],
  ['a Vietnamese answer and negation', 'vi', 'Không. Cho đá', 'Không cho đá'],
  ['Vietnamese tones', 'vi', 'dứa', 'dừa'],
  ['Thai tones', 'th', 'ใกล้', 'ใกล'],
  ['a Korean question and statement', 'ko', '괜찮아요?', '괜찮아요.'],
  ['formal Korean question and statement endings', 'ko', '아직 있습니까', '아직 있습니다'],
  ['a full-width question mark and a statement', 'ko', '괜찮아요？', '괜찮아요'],
];

const sentenceArbitrary = fc.constantFrom(
  ...PHRASE_LANGUAGES.flatMap((sourceLang) => listPhrases({ sourceLang, targetLang: 'en' })),
);

function assertKeyIsInvariant(parameterArbitrary, transformText) {
  assertProperty(sentenceArbitrary, parameterArbitrary, ({ sourceText, sourceLang }, parameter) => {
    assert.equal(
      createLookupKey(transformText(sourceText, parameter), sourceLang),
      createLookupKey(sourceText, sourceLang),
    );
  });
}

for (const [description, language, first, second] of EQUIVALENT_WORDINGS) {
  test(`merges ${description}`, () => {
    assert.equal(createLookupKey(first, language), createLookupKey(second, language));
  });
}

for (const [description, language, first, second] of DISTINCT_WORDINGS) {
  test(`distinguishes ${description}`, () => {
    assert.notEqual(createLookupKey(first, language), createLookupKey(second, language));
  });
}

test('ignores the Unicode form', () => {
  assertKeyIsInvariant(fc.constantFrom('NFD', 'NFKC', 'NFKD'), (text, form) =>
    text.normalize(form),
  );
});

test('ignores case', () => {
  assertKeyIsInvariant(
    fc.nat(10),
    (text, index) => text.slice(0, index) + text.slice(index).toUpperCase(),
  );
});

test('ignores the kind and amount of whitespace', () => {
  assertKeyIsInvariant(fc.constantFrom('  ', '\t', '\n', '\u00a0'), (text, space) =>
    ` ${text} `.replaceAll(' ', space),
  );
});

test('ignores zero-width characters', () => {
  assertKeyIsInvariant(fc.constantFrom('\u200b', '\u200c', '\ufeff'), (text, separator) =>
    [...text].join(separator),
  );
});

test('ignores punctuation other than the question mark', () => {
  assertKeyIsInvariant(
    fc.constantFrom('"', '!!', '…', '~', '.'),
    (text, mark) => mark + text + mark,
  );
});
