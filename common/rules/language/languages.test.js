import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detectLanguage, PHRASE_LANGUAGES } from './languages.js';
import { listPhrases } from './phrases.js';

for (const language of PHRASE_LANGUAGES) {
  test(`detects every ${language} sentence of the phrasebook`, () => {
    for (const { sourceText } of listPhrases({ sourceLang: language, targetLang: 'en' })) {
      assert.equal(detectLanguage(sourceText), language, sourceText);
    }
  });
}

test('ignores a Latin brand name in Korean text', () => {
  assert.equal(detectLanguage('iPhone 15 Pro Max 팔아요'), 'ko');
});

test('detects decomposed Hangul', () => {
  assert.equal(detectLanguage('안녕'.normalize('NFD')), 'ko');
});

test('does not detect Thai from a baht sign', () => {
  assert.equal(detectLanguage('Is ฿4,500 okay?'), 'en');
});

test('does not detect Vietnamese from an English loanword', () => {
  assert.equal(detectLanguage('See you at the café'), 'en');
});

test('returns null for text without a letter of the five languages', () => {
  for (const text of ['', '4,500', '👍', '你好']) assert.equal(detectLanguage(text), null);
});
