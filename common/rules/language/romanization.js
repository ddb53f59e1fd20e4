const TONES_BY_MARK = {
  '\u0300': 'low',
  '\u0302': 'falling',
  '\u0301': 'high',
  '\u030c': 'rising',
};
const TONE_MARK_ON_VOWEL = /([aiueoɛɔəʉ])([\u0300\u0301\u0302\u030c])/;
const WORD_SEPARATOR = /[\s.,!?]+/;

const ONSET = 'kh|ph|th|ch|ng|ny|[kptjmnbdfshlrwy]';
const VOWEL = 'ia|ua|ʉa|aa?|ii?|uu?|ee?|oo?|ɛɛ?|ɔɔ?|əə?|ʉʉ?';
const CODA = 'ng|[ptkmnsflioywu]';
const SYLLABLE = new RegExp(`^(?:(${ONSET})([lrw])?)?(${VOWEL})(${CODA})?$`);

const CLUSTER_ONSETS = ['k', 'kh', 'p', 'ph', 't', 'th', 'b', 'd', 'f', 's'];
const CODA_ALIASES = { y: 'i', w: 'o', u: 'o' };

function parseSyllable(text) {
  const toneMark = text.match(TONE_MARK_ON_VOWEL)?.[2];
  const match = text.replace(TONE_MARK_ON_VOWEL, '$1').match(SYLLABLE);
  if (!match) return null;
  const [, onset = '', medial = '', vowel, coda = ''] = match;
  if (medial && !CLUSTER_ONSETS.includes(onset)) return null;
  const tone = TONES_BY_MARK[toneMark] ?? 'mid';
  return { onset, medial, vowel, coda: CODA_ALIASES[coda] ?? coda, tone };
}

/**
 * Parses Thai or Lao romanization such as "khɔ̀ɔp-khun khâ": spaces separate words, hyphens
 * separate syllables and a long vowel is doubled.
 *
 * Returns one array of `{ onset, medial, vowel, coda, tone }` per word, or null when `text` is
 * empty or has an invalid syllable. An absent part is ''. `tone` is 'mid', 'low', 'falling',
 * 'high' or 'rising'.
 */
export function parseRomanization(text) {
  const words = text
    .normalize('NFD')
    .toLowerCase()
    .split(WORD_SEPARATOR)
    .filter(Boolean)
    .map((word) => word.split('-').map(parseSyllable));
  return words.length === 0 || words.flat().includes(null) ? null : words;
}
