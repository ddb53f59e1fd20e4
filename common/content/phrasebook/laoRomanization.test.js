import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getEntries } from '../../rules/language/entries.js';
import { parseRomanization } from '../../rules/language/romanization.js';
import { renderWording } from '../../rules/language/wordings.js';

// Lao spelling is phonemic, so it determines the onset and tone of each romanized syllable.
const VIENTIANE_TONES = {
  high: { live: 'rising', maiEk: 'mid', maiTho: 'low', deadLong: 'low', deadShort: 'high' },
  mid: { live: 'rising', maiEk: 'mid', maiTho: 'falling', deadLong: 'low', deadShort: 'high' },
  low: { live: 'high', maiEk: 'mid', maiTho: 'falling', deadLong: 'falling', deadShort: 'mid' },
};
const ONSETS_BY_CLASS = {
  high: {
    ຂ: 'kh',
    ສ: 's',
    ຖ: 'th',
    ຜ: 'ph',
    ຝ: 'f',
    ຫ: 'h',
    ຫງ: 'ng',
    ຫຍ: 'ny',
    ໜ: 'n',
    ໝ: 'm',
    ຫຼ: 'l',
    ຫວ: 'w',
  },
  mid: { ກ: 'k', ຈ: 'j', ດ: 'd', ຕ: 't', ບ: 'b', ປ: 'p', ຢ: 'y', ອ: '' },
  low: {
    ຄ: 'kh',
    ງ: 'ng',
    ຊ: 's',
    ຍ: 'ny',
    ທ: 'th',
    ນ: 'n',
    ພ: 'ph',
    ຟ: 'f',
    ມ: 'm',
    ຣ: 'r',
    ລ: 'l',
    ວ: 'w',
    ຮ: 'h',
  },
};

const CONSONANT = '(?:ຫ[ງຍວ\u0ebc]|[ກ-ຮໜໝ])';
const VOWEL_MARK = '[\u0eb1\u0eb4-\u0eb9\u0ebb\u0ecd]';
const TONE_MARK = '[\u0ec8\u0ec9]?';
const SYLLABLE_FORMS = [
  `[ເ-ໄ]${CONSONANT}[ວຣ]?${VOWEL_MARK}?${TONE_MARK}[ອາ]?ະ?`,
  `${CONSONANT}ວ?${VOWEL_MARK}${TONE_MARK}ອ?`,
  `${CONSONANT}ວ?${TONE_MARK}[າຳະຽອວ]`,
];
const SYLLABLE = `((?:${SYLLABLE_FORMS.join('|')})[ກງຍດນບມວ]?)`;

function getSyllableType(spelling, { vowel, coda }) {
  if (spelling.includes('\u0ec8')) return 'maiEk';
  if (spelling.includes('\u0ec9')) return 'maiTho';
  const isLong = vowel.length === 2;
  if (['p', 't', 'k'].includes(coda)) return isLong ? 'deadLong' : 'deadShort';
  return coda || isLong ? 'live' : 'deadShort';
}

function matchesSyllable(spelling, syllable) {
  const [consonant] = spelling.match(CONSONANT);
  const [consonantClass, onsets] = Object.entries(ONSETS_BY_CLASS).find(
    ([, members]) => consonant in members,
  );
  const expectedTone = VIENTIANE_TONES[consonantClass][getSyllableType(spelling, syllable)];
  return syllable.onset === onsets[consonant] && syllable.tone === expectedTone;
}

function matchesSpelling({ text, romanization }) {
  const [syllables] = parseRomanization(romanization);
  const expandedText = text.replace(/^(.+)ໆ$/, '$1$1');
  const spellings = expandedText.match(`^${SYLLABLE.repeat(syllables.length)}$`)?.slice(1);
  return spellings?.every((spelling, index) => matchesSyllable(spelling, syllables[index]));
}

test('romanizes every Lao word with the onsets and Vientiane tones of its spelling', () => {
  const mismatches = getEntries()
    .flatMap((entry) => renderWording(entry, 'lo').words)
    .filter((word) => !matchesSpelling(word))
    .map(({ text, romanization }) => `${text} ${romanization}`);
  assert.deepEqual([...new Set(mismatches)], []);
});

test('rejects a Lao word that is romanized with the tones of its Thai cognate', () => {
  assert.equal(matchesSpelling({ text: 'ສະຖານີ', romanization: 'sà-thǎa-nii' }), false);
});
