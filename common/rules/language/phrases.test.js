import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPhrase, listPhrases } from './phrases.js';

function getText(id, targetLang, speaker) {
  return getPhrase(id, { sourceLang: 'en', targetLang, speaker }).translatedText;
}

const EXPECTED_TEXTS = [
  ['ends a female statement with ค่ะ', 'thank-you', 'th', 'female', 'ขอบคุณค่ะ'],
  ['ends a female question with คะ', 'how-are-you', 'th', 'female', 'สบายดีไหมคะ'],
  ['ends a softened female statement with นะคะ', 'goodbye', 'th', 'female', 'ไปก่อนนะคะ'],
  ['uses the male pronoun and ending', 'doing-well', 'th', 'male', 'ผมสบายดีครับ'],
  ['adds no polite ending to a single word', 'word.station', 'th', 'male', 'สถานี'],
  ['uses 가 after a vowel', 'where-is.exit', 'ko', 'male', '출구가 어디예요?'],
  ['uses 으로 after a consonant', 'take-me-to.airport', 'ko', 'male', '공항으로 가 주세요.'],
  ['uses 로 after ㄹ', 'take-me-to.hotel', 'ko', 'male', '호텔로 가 주세요.'],
  [
    'uses "an" before a vowel sound',
    'is-there-nearby.atm',
    'en',
    'male',
    'Is there an ATM nearby?',
  ],
  ['uses no article for a mass noun', 'request.water', 'en', 'male', 'Water, please.'],
];

for (const [description, id, targetLang, speaker, expected] of EXPECTED_TEXTS) {
  test(description, () => {
    assert.equal(getText(id, targetLang, speaker), expected);
  });
}

test('splits a Thai sentence into words with their pronunciation', () => {
  assert.deepEqual(getPhrase('not-spicy', { sourceLang: 'ko', targetLang: 'th' }).words, [
    { text: 'ไม่', phonetic: 'mâi', phoneticHangul: '마이' },
    { text: 'เผ็ด', phonetic: 'phèt', phoneticHangul: '펫' },
    { text: 'ค่ะ', phonetic: 'khâ', phoneticHangul: '카' },
  ]);
});

test('keeps the syllables of a Vietnamese word together', () => {
  const { words } = getPhrase('where-is.toilet', { sourceLang: 'ko', targetLang: 'vi' });
  assert.deepEqual(
    words.map(({ text }) => text),
    ['Nhà vệ sinh', 'ở', 'đâu'],
  );
});

test('uses a sentence together with another in its example', () => {
  const [example] = getPhrase('call-ambulance', { sourceLang: 'ko', targetLang: 'vi' }).examples;
  assert.equal(example.text, 'Có tai nạn. Làm ơn gọi xe cấp cứu.');
  assert.equal(example.sourceText, '사고가 났어요. 구급차를 불러 주세요.');
});

test('returns null for a pattern with a word that does not fit it', () => {
  assert.equal(getPhrase('allergic-to.station', { sourceLang: 'ko', targetLang: 'th' }), null);
});

test('lists only the requested category and kind', () => {
  const phrases = listPhrases({
    category: 'food',
    kind: 'word',
    sourceLang: 'ko',
    targetLang: 'lo',
  });
  const groups = new Set(phrases.map(({ category, kind }) => `${category} ${kind}`));
  assert.deepEqual([...groups], ['food word']);
});
