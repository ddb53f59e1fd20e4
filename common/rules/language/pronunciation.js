import { romanize } from 'es-hangul';
import { transcribeSyllable } from './hangul.js';
import { parseRomanization } from './romanization.js';
import { respellVietnamese, transcribeVietnamese } from './vietnamese.js';

function getRomanizedPronunciation(romanization) {
  const words = parseRomanization(romanization);
  if (!words) return null;
  return {
    phonetic: romanization.normalize('NFC'),
    phoneticHangul: words.map((word) => word.map(transcribeSyllable).join('')).join(' '),
  };
}

/**
 * Returns `{ phonetic, phoneticHangul }` for `text`. Thai and Lao are read from `romanization`,
 * and give null when it does not parse. `phoneticHangul` is null for Korean, and both are null
 * for English.
 */
export function getPronunciation({ language, text, romanization = '' }) {
  switch (language) {
    case 'th':
    case 'lo':
      return getRomanizedPronunciation(romanization);
    case 'vi':
      return { phonetic: respellVietnamese(text), phoneticHangul: transcribeVietnamese(text) };
    case 'ko':
      return { phonetic: romanize(text.normalize('NFC')), phoneticHangul: null };
    case 'en':
      return { phonetic: null, phoneticHangul: null };
    default:
      throw new RangeError(`Unsupported language: ${language}`);
  }
}
