// espeak-ng misreads Thai script and has no Lao voice. Both are therefore spoken as phonemes by its
// Shan voice, with each syllable's tone set through SSML prosody.
import { parseRomanization } from '@majung/common/rules/language/romanization.js';
import chunk from 'lodash-es/chunk.js';

// A letter that is absent from a table is its own phoneme.
const ONSETS = {
  '': '?',
  j: 'tS;',
  kh: 'k|h',
  ph: 'p|h',
  th: 't|h',
  ch: 'tS;|h',
  ng: 'N',
  ny: 'n^',
  r: 'R',
  y: 'j',
};
const MEDIALS = { r: 'R' };
const VOWELS = { ɛ: 'E', ɔ: 'O', ə: '@', ʉ: 'i.' };
const CODAS = { ng: 'N', i: 'j', o: 'w' };
const TONES = {
  mid: { digit: 3, diphthongDigit: 3, pitch: 40, range: 15 },
  low: { digit: 3, diphthongDigit: 3, pitch: 28, range: 45 },
  falling: { digit: 5, diphthongDigit: 1, pitch: 65, range: 99 },
  high: { digit: 1, diphthongDigit: 3, pitch: 65, range: 50 },
  rising: { digit: 1, diphthongDigit: 3, pitch: 38, range: 99 },
};
// espeak-ng corrupts a longer run of syllables, and can crash on it.
const MAX_RUN_LENGTH = 12;
const BREAK_ELEMENT = '<break time="100ms"/>';

const getPhoneme = (table, letters) => table[letters] ?? letters;

function buildSyllableElement({ onset, medial, vowel, coda, tone }) {
  const { digit, diphthongDigit, pitch, range } = TONES[tone];
  const [firstLetter, secondLetter] = vowel;
  const isLong = firstLetter === secondLetter;
  const isDiphthong = secondLetter !== undefined && !isLong;
  const phonemes = [
    getPhoneme(ONSETS, onset),
    getPhoneme(MEDIALS, medial),
    `'${getPhoneme(VOWELS, firstLetter)}`,
    isDiphthong ? `${diphthongDigit}a${digit}` : digit,
    isLong ? ':' : '',
    getPhoneme(CODAS, coda),
  ].join('');
  const rate = secondLetter ? 100 : 130;
  return `<prosody pitch="${pitch}" range="${range}" rate="${rate}%">[[${phonemes}]] </prosody>`;
}

/** Returns the SSML for a valid Thai or Lao `romanization`. */
export function buildPhonemeMarkup(romanization) {
  const words = parseRomanization(romanization).flatMap((word) => chunk(word, MAX_RUN_LENGTH));
  const runs = [[]];
  for (const syllables of words) {
    if (runs.at(-1).length + syllables.length > MAX_RUN_LENGTH) runs.push([]);
    runs.at(-1).push(...syllables);
  }
  return runs.map((run) => run.map(buildSyllableElement).join('')).join(BREAK_ELEMENT);
}
