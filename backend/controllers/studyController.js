import { ApiError, requireRecord } from '@majung/common/ApiError.js';
import { findEntry } from '@majung/common/rules/language/entries.js';
import { MAX_SAVED_PHRASE_COUNT } from '@majung/common/schemas/languageSchemas.js';
import sortBy from 'lodash-es/sortBy.js';
import * as studyModel from '../models/studyModel.js';
import { findPhrasebookPhrase, isTranslationId } from '../services/phraseService.js';

const getPhraseKey = ({ viewer, params }) => ({
  userId: viewer.id,
  targetLang: params.targetLang,
  phraseId: params.id,
});

export function getStudyRecord({ viewer }, { database }) {
  return studyModel.findStudyRecord(database, viewer.id);
}

export async function savePhrase(input, { database, clock }) {
  const { id, targetLang } = input.params;
  const { sourceLang } = input.body;
  const translation = isTranslationId(id) ? input.body.translation : null;
  requireRecord(
    translation ?? findPhrasebookPhrase(id, { sourceLang, targetLang }),
    `Phrase ${id}`,
  );

  await database.transaction(async (transaction) => {
    const savedPhrase = { ...getPhraseKey(input), sourceLang, translation, createdAt: clock.now() };
    const savedCount = await studyModel.insertSavedPhrase(transaction, savedPhrase);
    if (savedCount > MAX_SAVED_PHRASE_COUNT) {
      const message = `An account can save at most ${MAX_SAVED_PHRASE_COUNT} phrases`;
      throw new ApiError('SAVED_PHRASE_LIMIT_REACHED', message, {
        maximum: MAX_SAVED_PHRASE_COUNT,
      });
    }
  });
}

export async function removeSavedPhrase(input, { database }) {
  await database.transaction((transaction) =>
    studyModel.deleteSavedPhrase(transaction, getPhraseKey(input)),
  );
}

export function createQuizResult({ viewer, body: { reviewCards, ...result } }, { database }) {
  const deckKey = { userId: viewer.id, targetLang: result.lang };
  return database.transaction(async (transaction) => {
    // Another phone may have removed a reviewed translation meanwhile.
    const savedIds = await studyModel.listSavedPhraseIds(transaction, deckKey);
    const cards = sortBy(reviewCards, 'id')
      .filter(({ id }) => findEntry(id) || savedIds.includes(id))
      .map(({ id, ...card }) => ({ ...deckKey, ...card, phraseId: id }));
    await studyModel.upsertReviewCards(transaction, cards);
    return studyModel.insertQuizResult(transaction, { ...result, userId: viewer.id });
  });
}
