import { combineCharacter, disassemble } from 'es-hangul';

const INITIALS = {
  '': 'ㅇ',
  k: 'ㄲ',
  p: 'ㅃ',
  t: 'ㄸ',
  j: 'ㅉ',
  kh: 'ㅋ',
  ph: 'ㅍ',
  th: 'ㅌ',
  ch: 'ㅊ',
  m: 'ㅁ',
  n: 'ㄴ',
  ng: 'ㅇ',
  ny: 'ㄴ',
  b: 'ㅂ',
  d: 'ㄷ',
  f: 'ㅍ',
  s: 'ㅆ',
  h: 'ㅎ',
  l: 'ㄹ',
  r: 'ㄹ',
  w: 'ㅇ',
  y: 'ㅇ',
  g: 'ㄱ',
  v: 'ㅂ',
  z: 'ㅈ',
};
const VOWELS = { a: 'ㅏ', i: 'ㅣ', u: 'ㅜ', e: 'ㅔ', o: 'ㅗ', ɛ: 'ㅐ', ɔ: 'ㅓ', ə: 'ㅓ', ʉ: 'ㅡ' };
const Y_GLIDE_VOWELS = { ㅏ: 'ㅑ', ㅜ: 'ㅠ', ㅔ: 'ㅖ', ㅗ: 'ㅛ', ㅐ: 'ㅒ', ㅓ: 'ㅕ' };
const W_GLIDE_VOWELS = { ㅏ: 'ㅘ', ㅣ: 'ㅟ', ㅔ: 'ㅞ', ㅗ: 'ㅝ', ㅐ: 'ㅙ', ㅓ: 'ㅝ' };
const FINALS = { p: 'ㅂ', t: 'ㅅ', k: 'ㄱ', m: 'ㅁ', n: 'ㄴ', ng: 'ㅇ', s: 'ㅅ', f: 'ㅂ', l: 'ㄹ' };
const OFFGLIDES = { i: '이', o: '오', u: '우' };

function composeBlock(initial, vowel, final = '') {
  // combineCharacter takes a compound vowel as its two parts: "ㅗㅏ", not "ㅘ".
  return combineCharacter(initial, disassemble(vowel), final);
}

/** Returns the initial of the vowel's block, and the block before it if the onset needs two. */
function transcribeOnset({ onset, medial, vowel }) {
  const initial = INITIALS[onset];
  if (medial === 'l') return { prefix: composeBlock(initial, 'ㅡ', 'ㄹ'), initial: 'ㄹ' };
  if (medial === 'r') return { prefix: composeBlock(initial, 'ㅡ'), initial: 'ㄹ' };
  if (onset === 'ng') return { prefix: '응', initial };
  if (onset.endsWith('y') && vowel.startsWith('ʉ')) {
    return { prefix: composeBlock(initial, 'ㅣ'), initial: 'ㅇ' };
  }
  return { prefix: '', initial };
}

function transcribeFirstVowel({ onset, medial, vowel }) {
  const plainVowel = VOWELS[vowel[0]];
  if (onset === 'w' || medial === 'w') return W_GLIDE_VOWELS[plainVowel] ?? plainVowel;
  if (onset.endsWith('y')) return Y_GLIDE_VOWELS[plainVowel] ?? plainVowel;
  return plainVowel;
}

function transcribeOffglide({ vowel, coda }) {
  if (coda === 'o' && vowel.endsWith('i')) return OFFGLIDES.u;
  return OFFGLIDES[coda] ?? '';
}

/** Returns the Hangul pronunciation of one `{ onset, medial, vowel, coda }` syllable. */
export function transcribeSyllable(syllable) {
  const { prefix, initial } = transcribeOnset(syllable);
  const firstVowel = transcribeFirstVowel(syllable);
  const final = FINALS[syllable.coda];
  const [firstLetter, secondLetter = firstLetter] = syllable.vowel;
  const nucleus =
    firstLetter === secondLetter
      ? composeBlock(initial, firstVowel, final)
      : composeBlock(initial, firstVowel) + composeBlock('ㅇ', VOWELS[secondLetter], final);
  return prefix + nucleus + transcribeOffglide(syllable);
}
