import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPronunciation } from './pronunciation.js';

const HANGUL_BY_ROMANIZATION = {
  'sà-thǎa-nii yùu thîi-nǎi khá': '싸타니 유 티나이 카',
  'khɔ̀ɔp-khun khráp': '컵쿤 크랍',
  'thâo-rài': '타오라이',
  plaa: '쁠라',
  khwǎa: '콰',
  ngən: '응언',
  nyǎng: '냥',
  hǐo: '히우',
  klûai: '끌루아이',
  khrʉ̂ang: '크르앙',
  yʉʉn: '이은',
};

const VIETNAMESE_PRONUNCIATIONS = [
  ['Bao nhiêu tiền?', 'baao nyieu tìen', '바오 니에우 띠엔'],
  ['Xin chào.', 'sin jàao', '씬 짜오'],
  ['Cảm ơn', 'kǎam əən', '깜 언'],
  ['gì', 'zì', '지'],
  ['giá', 'záa', '자'],
  ['giếng', 'zíeng', '지엥'],
  ['quá', 'kwáa', '꽈'],
  ['quốc', 'kúok', '꾸옥'],
  ['khỏe', 'khwɛ̌', '퀘'],
  ['người', 'ngʉ̀əi', '응으어이'],
  ['chuyển', 'jwǐen', '쮜엔'],
  ['khách sạn', 'kháik sạan', '카익 싼'],
  ['taxi', 'ták si', '딱 씨'],
];

for (const [romanization, expected] of Object.entries(HANGUL_BY_ROMANIZATION)) {
  test(`transcribes ${romanization} as ${expected}`, () => {
    assert.equal(getPronunciation({ language: 'th', romanization }).phoneticHangul, expected);
  });
}

for (const [text, phonetic, phoneticHangul] of VIETNAMESE_PRONUNCIATIONS) {
  test(`derives the pronunciation of ${text} from its spelling`, () => {
    assert.deepEqual(getPronunciation({ language: 'vi', text }), { phonetic, phoneticHangul });
  });
}

test('keeps numbers and foreign words in Vietnamese text', () => {
  const { phoneticHangul } = getPronunciation({ language: 'vi', text: 'Honda giá 50.000' });
  assert.equal(phoneticHangul, 'Honda 자 50.000');
});

test('returns null for an invalid romanization', () => {
  assert.equal(getPronunciation({ language: 'lo', romanization: 'sabaidee' }), null);
});

test('romanizes Korean', () => {
  assert.equal(getPronunciation({ language: 'ko', text: '감사합니다' }).phonetic, 'gamsahamnida');
});

test('rejects an unsupported language', () => {
  assert.throws(() => getPronunciation({ language: 'ja', text: '駅' }), RangeError);
});
