export const LOCAL_LANGUAGES = ['th', 'lo', 'vi'];
export const PHRASE_LANGUAGES = ['ko', 'en', ...LOCAL_LANGUAGES];
export const SPEAKERS = ['female', 'male'];
/** The languages whose pronunciation and speech derive from a stored romanization. */
export const ROMANIZED_LANGUAGES = ['th', 'lo'];

/** Only Thai wording depends on the speaker, so other languages share one translation and clip. */
export function selectSpeaker({ targetLang, speaker = SPEAKERS[0] }) {
  return targetLang === 'th' ? speaker : SPEAKERS[0];
}

const NON_LATIN_SCRIPTS = {
  ko: /[가-힣ㄱ-ㅣ]/g,
  // U+0E3F, the baht sign, is excluded because it occurs in text of any language.
  th: /[\u0e01-\u0e3a\u0e40-\u0e4e]/g,
  lo: /[\u0e81-\u0edf]/g,
};

// Matches NFD text. "é" is excluded because English uses it too ("café").
const VIETNAMESE_LETTER = /đ|[aeiouy][\u0300\u0302\u0303\u0306\u0309\u031b\u0323]|[aiouy]\u0301/i;

export function containsScript(text, language) {
  return text.normalize('NFC').search(NON_LATIN_SCRIPTS[language] ?? /[a-z]/i) >= 0;
}

/**
 * Returns the member of PHRASE_LANGUAGES that `text` is written in, or null when it has no letter
 * of any. A non-Latin script takes precedence, because such text often contains Latin brand names.
 */
export function detectLanguage(text) {
  const composedText = text.normalize('NFC');
  const [mostFrequent] = Object.entries(NON_LATIN_SCRIPTS)
    .map(([language, script]) => ({ language, count: composedText.match(script)?.length ?? 0 }))
    .sort((first, second) => second.count - first.count);
  if (mostFrequent.count > 0) return mostFrequent.language;
  if (VIETNAMESE_LETTER.test(text.normalize('NFD'))) return 'vi';
  return containsScript(text, 'en') ? 'en' : null;
}
