// Each parser returns `{ value }` or `{ reason }`. A failure never carries the typed text.
import {
  COUNTRY_CODES,
  listCountrySearchNames,
  toAlpha2Code,
  toAlpha3Code,
} from './countryNames.js';
import { normalizeSearchText } from './searchText.js';

const HANGUL_PATTERN = /[\u1100-\u11ff\u3130-\u318f\uac00-\ud7a3]/;

// ICAO 9303 spellings of the letters that Unicode does not decompose.
const TRANSLITERATIONS = {
  Æ: 'AE',
  Ð: 'D',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'OE',
  Œ: 'OE',
  Þ: 'TH',
  ẞ: 'SS',
};

const SPELLINGS_BY_SEX = {
  F: ['f', 'female', '여', '여자', '여성'],
  M: ['m', 'male', '남', '남자', '남성'],
  X: ['x', 'unspecified'],
};

/** Returns a passport or flight number in uppercase, without whitespace or dashes. */
export function normalizeDocumentCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '');
}

/** The value holds only A to Z, single spaces, hyphens and apostrophes. */
export function parsePassportName(text) {
  if (HANGUL_PATTERN.test(text)) return { reason: 'passportNameHangul' };
  const value = text
    .replace(/[‘’ʼ`´]/g, "'")
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036f]|\p{Cf}/gu, '')
    .replace(/[^A-Z]/g, (character) => TRANSLITERATIONS[character] ?? character)
    .replace(/[\s.,]+/g, ' ')
    .replace(/ ?\p{Pd} ?/gu, '-')
    .trim();
  const isLatinName = /^[A-Z' -]+$/.test(value) && /[A-Z]/.test(value);
  return isLatinName ? { value } : { reason: 'passportNameInvalid' };
}

export function parsePassportNumber(text) {
  const value = normalizeDocumentCode(text);
  return /^[A-Z0-9]{6,12}$/.test(value) ? { value } : { reason: 'passportNumberInvalid' };
}

/** Reads a country's ISO code, or its Korean or English name, as its alpha-3 code. */
export function parseNationality(text) {
  const code = normalizeDocumentCode(text);
  // German passports print the code D.
  if (code === 'D') return { value: 'DEU' };
  if (toAlpha2Code(code)) return { value: code };

  const query = normalizeSearchText(text);
  const matches = COUNTRY_CODES.filter((countryCode) =>
    listCountrySearchNames(countryCode).some((name) => normalizeSearchText(name) === query),
  );
  return matches.length === 1 ? { value: toAlpha3Code(matches[0]) } : { reason: 'countryUnknown' };
}

export function parseSex(text) {
  const spelling = normalizeSearchText(text);
  const value = Object.keys(SPELLINGS_BY_SEX).find((sex) =>
    SPELLINGS_BY_SEX[sex].includes(spelling),
  );
  return value ? { value } : { reason: 'invalid' };
}
