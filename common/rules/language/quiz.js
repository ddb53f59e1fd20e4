import { SIMILAR_MEANING_GROUPS } from '../../content/phrasebook/similarMeanings.js';
import { ROMANIZED_LANGUAGES } from './languages.js';
import { findPhraseId } from './phraseLookup.js';
import { listPhrases } from './phrases.js';

const CHOICE_QUESTION_COUNT = 10;
const CHOICE_COUNT = 4;
const MATCHING_QUESTION_COUNT = 2;
const PAIR_COUNT = 5;
const BUILDING_QUESTION_COUNT = 6;
const MIN_WORD_COUNT = 3;
const MAX_WORD_COUNT = 6;

function shuffleItems(items, random) {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Never returns the original order, which would give the answer away. */
function reorderItems(items, random) {
  const shuffledItems = shuffleItems(items, random);
  const isUnchanged = shuffledItems.every((item, index) => item === items[index]);
  return isUnchanged ? shuffledItems.reverse() : shuffledItems;
}

function haveSimilarMeanings(first, second) {
  return (
    first.category === second.category ||
    SIMILAR_MEANING_GROUPS.some((ids) => ids.includes(first.id) && ids.includes(second.id))
  );
}

/** Returns the first `count` of `candidates` of which no two could be taken for each other. */
function selectDistinctPhrases(candidates, count) {
  const phrases = [];
  for (const candidate of candidates) {
    if (!phrases.some((phrase) => haveSimilarMeanings(phrase, candidate))) phrases.push(candidate);
    if (phrases.length === count) break;
  }
  return phrases;
}

function createChoiceQuestions(sentences, random) {
  return sentences.slice(0, CHOICE_QUESTION_COUNT).map((phrase) => {
    // A lone question among statements could be picked without understanding it.
    const isQuestion = phrase.sourceText.endsWith('?');
    const distractors = sentences.filter(
      ({ sourceText }) => sourceText.endsWith('?') === isQuestion,
    );
    const choices = selectDistinctPhrases(
      [phrase, ...shuffleItems(distractors, random)],
      CHOICE_COUNT,
    );
    return { phrase, choices: shuffleItems(choices, random) };
  });
}

function createMatchingQuestions(sentences, random) {
  const allPhrases = selectDistinctPhrases(sentences, MATCHING_QUESTION_COUNT * PAIR_COUNT);
  return Array.from({ length: MATCHING_QUESTION_COUNT }, (_, index) => {
    const phrases = allPhrases.slice(index * PAIR_COUNT, (index + 1) * PAIR_COUNT);
    return { phrases, choices: reorderItems(phrases, random) };
  });
}

function createBuildingQuestions(sentences, random) {
  return sentences
    .filter(({ words }) => words.length >= MIN_WORD_COUNT && words.length <= MAX_WORD_COUNT)
    .slice(0, BUILDING_QUESTION_COUNT)
    .map((phrase) => ({ phrase, words: reorderItems(phrase.words, random) }));
}

const QUESTION_FACTORIES = {
  meaning: createChoiceQuestions,
  listening: createChoiceQuestions,
  matching: createMatchingQuestions,
  building: createBuildingQuestions,
};

/** Returns one round of `mode`. `options` are those of getPhrase; `random` is like Math.random. */
export function createQuestions(mode, options, random) {
  return QUESTION_FACTORIES[mode](shuffleItems(listPhrases(options), random), random);
}

/** Accepts every order of `words` that is a known wording of `phrase`. */
export function isCorrectWordOrder(phrase, words) {
  const separator = ROMANIZED_LANGUAGES.includes(phrase.targetLang) ? '' : ' ';
  return (
    findPhraseId(words.map(({ text }) => text).join(separator), phrase.targetLang) === phrase.id
  );
}
