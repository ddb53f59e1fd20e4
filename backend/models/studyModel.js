import { QUIZ_HISTORY_LENGTH } from '@majung/common/schemas/languageSchemas.js';
import { insertOnce, queryRow } from '../database/queries.js';

const buildInstantSql = (column) => `to_char(${column}, 'YYYY-MM-DD"T"HH24":"MI":"SS.MS"Z"')`;

export function findStudyRecord(database, userId) {
  return queryRow(
    database,
    `SELECT
       to_json(ARRAY(
         SELECT json_build_object('id', phrase_id, 'targetLang', target_lang,
           'sourceLang', source_lang, 'translation', translation)
         FROM saved_phrases WHERE user_id = :userId ORDER BY created_at DESC, phrase_id
       )) AS saved_phrases,
       to_json(ARRAY(
         SELECT json_build_object('id', phrase_id, 'targetLang', target_lang,
           'stability', stability, 'difficulty', difficulty,
           'dueAt', ${buildInstantSql('due_at')}, 'reviewedAt', ${buildInstantSql('reviewed_at')})
         FROM review_cards WHERE user_id = :userId
       )) AS review_cards,
       to_json(ARRAY(
         SELECT json_build_object('clientId', client_id, 'lang', lang, 'mode', mode,
           'score', score, 'total', total, 'at', ${buildInstantSql('at')})
         FROM quiz_results WHERE user_id = :userId ORDER BY at DESC LIMIT ${QUIZ_HISTORY_LENGTH}
       )) AS quiz_results,
       to_json(ARRAY(
         SELECT DISTINCT local_date FROM quiz_results WHERE user_id = :userId ORDER BY 1 DESC
       )) AS practice_dates`,
    { userId },
  );
}

/** Returns how many phrases the user then has. The lock makes parallel saves count one another. */
export async function insertSavedPhrase(transaction, savedPhrase) {
  const { userId } = savedPhrase;
  await transaction('users').where({ id: userId }).forNoKeyUpdate().first('id');
  await transaction('savedPhrases').insert(savedPhrase).onConflict().ignore();
  const { count } = await transaction('savedPhrases').where({ userId }).count().first();
  return count;
}

export function listSavedPhraseIds(database, { userId, targetLang }) {
  return database('savedPhrases').where({ userId, targetLang }).pluck('phrase_id');
}

/** `key` is `{ userId, targetLang, phraseId }`. */
export async function deleteSavedPhrase(transaction, key) {
  await transaction('savedPhrases').where(key).delete();
  await transaction('reviewCards').where(key).delete();
}

export async function insertQuizResult(database, result) {
  const { id } = await insertOnce(database, 'quizResults', ['userId', 'clientId'], result);
  return database('quizResults').where({ id }).first();
}

/** The later review wins, whichever phone reports first. */
export async function upsertReviewCards(database, cards) {
  if (cards.length === 0) return;
  await database('reviewCards')
    .insert(cards)
    .onConflict(['userId', 'targetLang', 'phraseId'])
    .merge()
    .whereRaw('review_cards.reviewed_at < excluded.reviewed_at');
}
