import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertProperty } from '../../../test/support/propertyTest.js';
import { createQuizResultBody } from '../../../test/support/quizResults.js';
import { quizResultSchema } from '../../schemas/languageSchemas.js';
import { buildQuizResult, countStreakDays, listDuePhrases } from './study.js';

const OPTIONS = { sourceLang: 'ko', targetLang: 'th' };
const PHRASE = { id: 'hello', ...OPTIONS };
const EMPTY_RECORD = { savedPhrases: [], reviewCards: [] };
const SAVED_RECORD = { ...EMPTY_RECORD, savedPhrases: [PHRASE] };

const getLocalTime = (day, hour = 20) => new Date(2027, 0, day, hour);
const listDueIds = (record, now) => listDuePhrases(record, OPTIONS, now).map(({ id }) => id);

function answerPhrase(record, { mode = 'review', isCorrect, now = getLocalTime(1) }) {
  const { reviewCards } = buildQuizResult(record, {
    mode,
    answers: [{ phrase: PHRASE, isCorrect }],
    now,
  });
  return { ...record, reviewCards: reviewCards.map((card) => ({ ...card, targetLang: 'th' })) };
}

test('a newly saved phrase is due at once', () => {
  assert.deepEqual(listDueIds(SAVED_RECORD, getLocalTime(1)), ['hello']);
});

test('a phrase saved in another language is not due', () => {
  assert.deepEqual(
    listDueIds(
      { ...EMPTY_RECORD, savedPhrases: [{ ...PHRASE, targetLang: 'lo' }] },
      getLocalTime(1),
    ),
    [],
  );
});

test('a reviewed phrase is not due again on the same day', () => {
  assert.deepEqual(
    listDueIds(answerPhrase(SAVED_RECORD, { isCorrect: false }), getLocalTime(1, 23)),
    [],
  );
});

test('a phrase missed in the evening is due the next morning', () => {
  const record = answerPhrase(EMPTY_RECORD, { mode: 'meaning', isCorrect: false });
  assert.deepEqual(listDueIds(record, getLocalTime(2, 7)), ['hello']);
});

test('a correct answer in a game creates no card', () => {
  assert.deepEqual(
    answerPhrase(EMPTY_RECORD, { mode: 'meaning', isCorrect: true }).reviewCards,
    [],
  );
});

test('the interval grows with each remembered review', () => {
  const getInterval = ({ reviewCards: [card] }) =>
    Date.parse(card.dueAt) - Date.parse(card.reviewedAt);
  const first = answerPhrase(SAVED_RECORD, { isCorrect: true });
  const second = answerPhrase(first, {
    isCorrect: true,
    now: new Date(first.reviewCards[0].dueAt),
  });
  assert.ok(getInterval(second) > getInterval(first));
});

test('the server accepts the card after any reviews, also with the clock set back', () => {
  assertProperty(fc.array(fc.tuple(fc.boolean(), fc.nat(3000)), { maxLength: 12 }), (reviews) => {
    const { reviewCards } = reviews.reduce(
      (record, [isCorrect, day]) => answerPhrase(record, { isCorrect, now: getLocalTime(day) }),
      SAVED_RECORD,
    );
    assert.ok(quizResultSchema.safeParse(createQuizResultBody({ reviewCards })).success);
  });
});

for (const [description, dates, expected] of [
  ['runs across the new year', ['2027-01-02', '2027-01-01', '2026-12-31'], 3],
  ['holds until today has passed', ['2027-01-01'], 1],
  ['starts again after a gap', ['2027-01-02', '2026-12-31'], 1],
  ['ends after a day without practice', ['2026-12-31'], 0],
]) {
  test(`a streak ${description}`, () => {
    assert.equal(countStreakDays(dates, '2027-01-02'), expected);
  });
}
