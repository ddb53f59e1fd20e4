import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SIMILAR_MEANING_GROUPS } from '../../content/phrasebook/similarMeanings.js';
import { findEntry } from './entries.js';
import { LOCAL_LANGUAGES, SPEAKERS } from './languages.js';
import { listPhrases } from './phrases.js';
import { createQuestions, isCorrectWordOrder } from './quiz.js';

const ROUND_COUNT = 5;
const ALL_OPTIONS = LOCAL_LANGUAGES.flatMap((targetLang) =>
  SPEAKERS.map((speaker) => ({ sourceLang: 'ko', targetLang, speaker })),
);
const [integers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat(999_999)), { noHistory: true }), {
  seed: 1,
  numRuns: 1,
});
const getRandomNumber = () => integers.next().value / 1_000_000;

function sampleQuestions(mode) {
  return ALL_OPTIONS.flatMap((options) =>
    Array.from({ length: ROUND_COUNT }, () =>
      createQuestions(mode, options, getRandomNumber),
    ).flat(),
  );
}

test('the answer is one of four choices', () => {
  for (const { phrase, choices } of sampleQuestions('meaning')) {
    assert.ok(choices.length === 4 && choices.includes(phrase), phrase.id);
  }
});

test('the answer appears at every index', () => {
  const indexes = sampleQuestions('listening').map(({ phrase, choices }) =>
    choices.indexOf(phrase),
  );
  assert.equal(new Set(indexes).size, 4);
});

for (const mode of ['meaning', 'matching']) {
  test(`no two ${mode} choices share a text, a sound or a category`, () => {
    for (const { choices } of sampleQuestions(mode)) {
      for (const field of ['sourceText', 'translatedText', 'phoneticHangul', 'category']) {
        assert.equal(new Set(choices.map((choice) => choice[field])).size, choices.length);
      }
    }
  });

  test(`no two ${mode} choices have similar meanings`, () => {
    for (const { choices } of sampleQuestions(mode)) {
      assert.ok(
        SIMILAR_MEANING_GROUPS.every(
          (ids) => choices.filter(({ id }) => ids.includes(id)).length <= 1,
        ),
      );
    }
  });
}

test('the similar meaning groups name existing phrases', () => {
  assert.deepEqual(
    SIMILAR_MEANING_GROUPS.flat().filter((id) => !findEntry(id)),
    [],
  );
});

test("every sentence's own word order is correct", () => {
  const refusedPhrases = ALL_OPTIONS.flatMap(listPhrases).filter(
    (phrase) => !isCorrectWordOrder(phrase, phrase.words),
  );
  assert.deepEqual(refusedPhrases, []);
});

test('the words are never offered in a correct order', () => {
  for (const { phrase, words } of sampleQuestions('building')) {
    assert.equal(isCorrectWordOrder(phrase, words), false, phrase.id);
  }
});
