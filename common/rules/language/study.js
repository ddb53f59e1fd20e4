// A study record is `{ savedPhrases, reviewCards, quizResults, practiceDates }`.
import { fsrs, Rating } from 'ts-fsrs';
import { addDays, countDaysBetween, DAY_MS } from '../dates.js';
import { getZonedDate } from '../timeZones.js';
import { getPhrase } from './phrases.js';

// Reviews are daily, so the scheduler's steps of minutes are turned off.
const scheduler = fsrs({ enable_short_term: false });

export function isSamePhrase(first, second) {
  return first.id === second.id && first.targetLang === second.targetLang;
}

/** The phrasebook renders its own phrases, so that they follow `speaker` and later corrections. */
export function resolveSavedPhrases(savedPhrases, speaker) {
  return savedPhrases
    .map(({ id, translation, ...languages }) =>
      translation
        ? { id, ...languages, ...translation, translationSource: 'model' }
        : getPhrase(id, { ...languages, speaker }),
    )
    .filter(Boolean);
}

function scheduleCard(card, isCorrect, now) {
  const elapsedDays = card
    ? Math.max(countDaysBetween(getZonedDate(card.reviewedAt), getZonedDate(now)), 0)
    : 0;
  const { stability, difficulty } = scheduler.next_state(
    card ?? null,
    elapsedDays,
    isCorrect ? Rating.Good : Rating.Again,
  );
  const intervalDays = scheduler.next_interval(stability, elapsedDays);
  return {
    stability,
    difficulty,
    reviewedAt: now.toISOString(),
    dueAt: new Date(now.getTime() + intervalDays * DAY_MS).toISOString(),
  };
}

/**
 * Scores `answers`, each `{ phrase, isCorrect }`. A review reschedules all of its phrases, and a
 * game only the missed ones.
 */
export function buildQuizResult({ reviewCards }, { mode, answers, now }) {
  return {
    lang: answers[0].phrase.targetLang,
    mode,
    score: answers.filter(({ isCorrect }) => isCorrect).length,
    total: answers.length,
    at: now.toISOString(),
    localDate: getZonedDate(now),
    reviewCards: answers
      .filter(({ isCorrect }) => mode === 'review' || !isCorrect)
      .map(({ phrase, isCorrect }) => {
        const previousCard = reviewCards.find((card) => isSamePhrase(card, phrase));
        return { id: phrase.id, ...scheduleCard(previousCard, isCorrect, now) };
      }),
  };
}

/**
 * Returns the phrases in `options.targetLang` to review on the phone's date at `now`: the most
 * overdue first, then saved phrases that were never reviewed.
 */
export function listDuePhrases(record, options, now) {
  const isInLanguage = ({ targetLang }) => targetLang === options.targetLang;
  const savedPhrases = resolveSavedPhrases(
    record.savedPhrases.filter(isInLanguage),
    options.speaker,
  );
  const cards = record.reviewCards.filter(isInLanguage);
  const endOfDay = new Date(now).setHours(24, 0, 0, 0);

  const scheduledPhrases = cards
    .filter(({ dueAt }) => Date.parse(dueAt) < endOfDay)
    .sort((first, second) => Date.parse(first.dueAt) - Date.parse(second.dueAt))
    .map(({ id }) => savedPhrases.find((phrase) => phrase.id === id) ?? getPhrase(id, options));
  const newPhrases = savedPhrases.filter(({ id }) => !cards.some((card) => card.id === id));
  return [...scheduledPhrases.filter(Boolean), ...newPhrases];
}

/** Counts consecutive practice dates up to `today`. A streak holds until today has passed unused. */
export function countStreakDays(practiceDates, today) {
  const dates = new Set(practiceDates);
  const lastDate = dates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (dates.has(addDays(lastDate, -dayCount))) dayCount += 1;
  return dayCount;
}
