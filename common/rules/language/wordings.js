import { SPEAKERS } from './languages.js';

const OPTIONAL_PART = /\(([^)]*)\)/;
const PRONOUN_PLACEHOLDER = '{I}';
const THAI_SOFTENING_PARTICLE = 'นะ';

const THAI_SPEAKER_WORDS = {
  female: {
    pronoun: { text: 'ฉัน', romanization: 'chǎn' },
    statementEnding: { text: 'ค่ะ', romanization: 'khâ' },
    questionEnding: { text: 'คะ', romanization: 'khá' },
  },
  male: {
    pronoun: { text: 'ผม', romanization: 'phǒm' },
    statementEnding: { text: 'ครับ', romanization: 'khráp' },
    questionEnding: { text: 'ครับ', romanization: 'khráp' },
  },
};

function expandOptionalParts(wording) {
  if (!OPTIONAL_PART.test(wording)) return [wording];
  const variants = [wording.replace(OPTIONAL_PART, '$1'), wording.replace(OPTIONAL_PART, '')];
  return variants.flatMap(expandOptionalParts);
}

function expandThaiPronoun(wording) {
  if (!wording.includes(PRONOUN_PLACEHOLDER)) return [wording];
  const pronouns = SPEAKERS.map((speaker) => THAI_SPEAKER_WORDS[speaker].pronoun.text);
  return [...pronouns, ''].map((pronoun) => wording.replace(PRONOUN_PLACEHOLDER, pronoun));
}

/** Returns every text in `language` that a lookup accepts for `entry`. */
export function listAcceptedWordings(entry, language) {
  return entry.wordings[language].flatMap(expandOptionalParts).flatMap(expandThaiPronoun);
}

function applyThaiSpeaker(words, entry, speaker) {
  const { pronoun, statementEnding, questionEnding } = THAI_SPEAKER_WORDS[speaker];
  const isQuestion = entry.wordings.en[0].endsWith('?');
  // A statement that ends with the softening particle takes the question ending: นะคะ, not นะค่ะ.
  const isSoftened = words[words.length - 1].text === THAI_SOFTENING_PARTICLE;
  return [
    ...words.map((word) => (word.text === PRONOUN_PLACEHOLDER ? pronoun : word)),
    isQuestion || isSoftened ? questionEnding : statementEnding,
  ];
}

function renderUnspacedScript(wording, entry, language, speaker) {
  const romanizations = entry.romanizations[language].split(' ');
  const plainWords = wording
    .split(' ')
    .map((text, index) => ({ text, romanization: romanizations[index] }));
  const dependsOnSpeaker = language === 'th' && entry.kind !== 'word';
  const words = dependsOnSpeaker ? applyThaiSpeaker(plainWords, entry, speaker) : plainWords;
  return {
    text: words.map((word) => word.text).join(''),
    romanization: words.map((word) => word.romanization).join(' '),
    words,
  };
}

function renderSpacedScript(wording, entry) {
  const casedWording =
    entry.kind === 'word' ? wording : wording[0].toUpperCase() + wording.slice(1);
  return {
    text: casedWording.replaceAll('_', ' '),
    words: casedWording
      .replace(/[.,!?]/g, '')
      .split(' ')
      .map((word) => ({ text: word.replaceAll('_', ' ') })),
  };
}

/**
 * Returns the displayed wording of `entry` as `{ text, romanization, words }`, where each word is
 * `{ text, romanization }`. Only Thai and Lao have a `romanization`.
 */
export function renderWording(entry, language, speaker) {
  const wording = entry.wordings[language][0].replace(/[()]/g, '');
  return language in entry.romanizations
    ? renderUnspacedScript(wording, entry, language, speaker)
    : renderSpacedScript(wording, entry);
}
