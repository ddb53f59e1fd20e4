import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildPhonemeMarkup } from './espeakPhonemes.js';
import { espeakSynthesizer } from './espeakSynthesizer.js';

const synthesizeSpeech = (language, text) => espeakSynthesizer.synthesizeSpeech({ language, text });

test('marks up a long low syllable', () => {
  assert.equal(
    buildPhonemeMarkup('khɔ̀ɔp'),
    `<prosody pitch="28" range="45" rate="100%">[[k|h'O3:p]] </prosody>`,
  );
});

test('gives each half of a diphthong its tone digit', () => {
  assert.match(buildPhonemeMarkup('khrʉ̂ang'), /\[\[k\|hR'i\.1a5N\]\]/);
});

test('breaks between words before a run exceeds 12 syllables', () => {
  const runs = buildPhonemeMarkup('maa-maa-maa-maa-maa '.repeat(3)).split('<break');
  assert.deepEqual(
    runs.map((run) => run.match(/<prosody/g).length),
    [10, 5],
  );
});

for (const [language, text] of Object.entries({
  th: 'sà-wàt-dii khráp',
  lo: 'sá-bǎai-dǐi',
  vi: 'Xin chào',
  ko: '안녕하세요',
  en: 'Good morning',
})) {
  test(`writes a complete WAV file for ${language}`, async () => {
    const bytes = await synthesizeSpeech(language, text);
    assert.ok(bytes.length > 20_000);
    assert.equal(bytes.readUInt32LE(4), bytes.length - 8);
  });
}

test('speaks a text of 150 syllables to its end', async () => {
  const [short, long] = await Promise.all(
    [4, 50].map((count) => synthesizeSpeech('th', 'sà-wàt-dii '.repeat(count))),
  );
  assert.ok(long.length > 10 * short.length);
});

test('reads double brackets as text, not as phonemes', async () => {
  const [bracketed, plain] = await Promise.all(
    ['[[station]]', 'station'].map((text) => synthesizeSpeech('en', text)),
  );
  assert.equal(bracketed.length, plain.length);
});
