import {
  isSamePhrase,
  buildQuizResult,
  resolveSavedPhrases,
} from '@majung/common/rules/language/study.js';
import {
  MAX_SAVED_PHRASE_COUNT,
  QUIZ_HISTORY_LENGTH,
  savedPhraseSchema,
} from '@majung/common/schemas/languageSchemas.js';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useDevice } from '../contexts/AppContext.js';
import { useLanguageSettings } from '../state/languageSettingsStore.js';
import { useIsSignedIn, useStoreApi, useStoreState } from '../state/storeHooks.js';
import { studyStore } from '../state/studyStore.js';
import { showErrorToast } from '../utils/toasts.js';
import { useEnqueueWrite } from './writeQueueService.js';

export const STUDY_WRITE_KIND = 'study';

const getSavedPhrasePath = ({ targetLang, id }) => `/me/saved-phrases/${targetLang}/${id}`;
const excludePhrases = (items, phrases) =>
  items.filter((item) => !phrases.some((phrase) => isSamePhrase(item, phrase)));

/** Returns the changes to the study record. Each applies at once and is queued for the account. */
export function useStudyChanges() {
  const store = useStoreApi(studyStore);
  const enqueueWrite = useEnqueueWrite();
  const isSignedIn = useIsSignedIn();

  function applyChange(write, updateRecord) {
    if (isSignedIn) enqueueWrite({ kind: STUDY_WRITE_KIND, ...write });
    store.setState((record) => ({ ...updateRecord(record), revision: record.revision + 1 }));
  }

  return {
    addSavedPhrase(savedPhrase) {
      applyChange(
        { method: 'put', path: getSavedPhrasePath(savedPhrase), body: savedPhrase },
        ({ savedPhrases }) => ({
          savedPhrases: [savedPhrase, ...excludePhrases(savedPhrases, [savedPhrase])],
        }),
      );
    },

    removeSavedPhrase(phrase) {
      applyChange({ method: 'delete', path: getSavedPhrasePath(phrase) }, (record) => ({
        savedPhrases: excludePhrases(record.savedPhrases, [phrase]),
        reviewCards: excludePhrases(record.reviewCards, [phrase]),
      }));
    },

    addQuizResult(result) {
      const cards = result.reviewCards.map((card) => ({ ...card, targetLang: result.lang }));
      applyChange({ method: 'post', path: '/quiz-results', body: result }, (record) => ({
        quizResults: [result, ...record.quizResults].slice(0, QUIZ_HISTORY_LENGTH),
        reviewCards: [...excludePhrases(record.reviewCards, cards), ...cards],
        practiceDates: [...new Set([result.localDate, ...record.practiceDates])],
      }));
    },
  };
}

export function useSavedPhraseCount() {
  return useStoreState(studyStore, (record) => record.savedPhrases.length);
}

export function useSavedPhrases() {
  const savedPhrases = useStoreState(studyStore, (record) => record.savedPhrases);
  const { speaker } = useLanguageSettings();
  return useMemo(() => resolveSavedPhrases(savedPhrases, speaker), [savedPhrases, speaker]);
}

export function usePhraseBookmark(phrase) {
  const { haptics } = useDevice();
  const { addSavedPhrase, removeSavedPhrase } = useStudyChanges();
  const savedPhrases = useStoreState(studyStore, (record) => record.savedPhrases);

  function savePhrase() {
    if (savedPhrases.length >= MAX_SAVED_PHRASE_COUNT) {
      showErrorToast({
        code: 'SAVED_PHRASE_LIMIT_REACHED',
        details: { maximum: MAX_SAVED_PHRASE_COUNT },
      });
      return;
    }
    const { id, sourceLang, targetLang } = phrase;
    const translation = phrase.translationSource === 'model' ? phrase : null;
    addSavedPhrase({ id, targetLang, ...savedPhraseSchema.parse({ sourceLang, translation }) });
    haptics.playSuccess();
  }

  return {
    isSaved: savedPhrases.some((savedPhrase) => isSamePhrase(savedPhrase, phrase)),
    savePhrase,
    removePhrase: () => removeSavedPhrase(phrase),
  };
}

/** Returns a function that scores a finished round, records it and returns the result. */
export function useQuizRecorder() {
  const { clock } = useDevice();
  const store = useStoreApi(studyStore);
  const { addQuizResult } = useStudyChanges();

  return function recordQuiz(mode, answers) {
    const result = buildQuizResult(store.getState(), { mode, answers, now: clock.now() });
    addQuizResult({ ...result, clientId: randomUUID() });
    return result;
  };
}
