import { transcribeSyllable } from './hangul.js';

// Spellings map to Hanoi sounds, written with the letters of the Thai and Lao romanization.
// A spelling that is absent from a table stands for itself.
const ONSET_SOUNDS = {
  c: 'k',
  q: 'k',
  ch: 'j',
  tr: 'j',
  d: 'z',
  gi: 'z',
  đ: 'd',
  gh: 'g',
  ngh: 'ng',
  nh: 'ny',
  ph: 'f',
  x: 's',
};
const VOWEL_SOUNDS = {
  a: 'aa',
  ă: 'a',
  â: 'ə',
  e: 'ɛ',
  ê: 'e',
  y: 'i',
  o: 'ɔ',
  oo: 'ɔɔ',
  ô: 'o',
  ơ: 'əə',
  ư: 'ʉ',
  iê: 'ie',
  yê: 'ie',
  ya: 'ia',
  uô: 'uo',
  ươ: 'ʉə',
  ưa: 'ʉa',
};
const CODA_SOUNDS = { c: 'k', ch: 'k', nh: 'n', y: 'i' };

// Korean convention writes the open vowels "e" and "o" like "ê" and "ô".
const HANGUL_VOWEL_SOUNDS = { ɛ: 'e', ɔ: 'o', ɔɔ: 'o' };

const LOANWORD_SYLLABLES = new Map([
  ['atm', ['ây', 'ti', 'em']],
  ['email', ['i', 'meo']],
  ['internet', ['in', 'tơ', 'nét']],
  ['qr', ['quy', 'rờ']],
  ['taxi', ['tắc', 'xi']],
  ['vali', ['va', 'li']],
  ['visa', ['vi', 'da']],
  ['wifi', ['oai', 'phai']],
]);

const WORD = /[\p{L}\p{M}]+/gu;
const TONE_MARK = /[\u0300\u0301\u0303\u0309\u0323]/;
const HOOK_ABOVE = '\u0309';
const CARON = '\u030c';

const ONSET = 'ngh|ng|nh|ch|gh|gi|kh|ph|th|tr|[bcdđghklmnpqrstvx]';
const MEDIAL = 'o(?=[aăe])|u(?=[yêâơ])|w';
const VOWEL = 'iê|yê|ia|ya|uô|ua|ươ|ưa|oo|[aăâeêioôơuưy]';
const CODA = 'ng|nh|ch|[cmnptiyou]';
const SYLLABLE = new RegExp(`^(${ONSET})?(${MEDIAL})?(${VOWEL})(${CODA})?$`);

function getVowelSound(vowel, coda) {
  if (vowel === 'a' && ['nh', 'ch'].includes(coda)) return 'ai';
  if (vowel === 'a' && ['y', 'u'].includes(coda)) return 'a';
  return VOWEL_SOUNDS[vowel] ?? vowel;
}

function parseSyllable(spelling) {
  const decomposed = spelling.normalize('NFD');
  const match = decomposed
    .replace(TONE_MARK, '')
    .normalize('NFC')
    // The "u" of "qu" is a medial except in "quốc"; the "i" of "gì" is both onset and vowel.
    .replace(/^qu(?!ô)/, 'qw')
    .replace(/^gi(?=ê.|[mnpt]?$)/, 'gii')
    .match(SYLLABLE);
  if (!match) return null;
  const [, onset = '', medial, vowel, coda = ''] = match;
  return {
    onset: ONSET_SOUNDS[onset] ?? onset,
    medial: medial ? 'w' : '',
    vowel: getVowelSound(vowel, coda),
    coda: CODA_SOUNDS[coda] ?? coda,
    toneMark: decomposed.match(TONE_MARK)?.[0] ?? '',
  };
}

/** Applies `formatSyllable` to each syllable. Numbers and foreign words keep their spelling. */
function formatSyllables(text, formatSyllable) {
  return text
    .replace(WORD, (word) => {
      const spelling = word.toLowerCase();
      const syllables = (LOANWORD_SYLLABLES.get(spelling) ?? [spelling]).map(parseSyllable);
      return syllables.includes(null) ? word : syllables.map(formatSyllable).join(' ');
    })
    .replace(/[.,!?]+(?=\s|$)/g, '');
}

export function transcribeVietnamese(text) {
  return formatSyllables(text, ({ vowel, ...syllable }) =>
    transcribeSyllable({ ...syllable, vowel: HANGUL_VOWEL_SOUNDS[vowel] ?? vowel }),
  );
}

/**
 * Respells `text` by sound: "Xin chào" gives "sin jàao". The marks à (low), á (high) and ǎ
 * (dipping, then rising) read as in Thai and Lao; the glottal tones keep their marks, ã and ạ.
 */
export function respellVietnamese(text) {
  return formatSyllables(text, ({ onset, medial, vowel, coda, toneMark }) => {
    const contourMark = toneMark === HOOK_ABOVE ? CARON : toneMark;
    return `${onset}${medial}${vowel[0]}${contourMark}${vowel.slice(1)}${coda}`.normalize('NFC');
  });
}
