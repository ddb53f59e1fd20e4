import { insertOnce, queryRow } from '../database/queries.js';

const toPhrase = (row) => row && { id: row.id, ...row.phrase };

/** `key` is `{ id }` or `{ requestHash }`. */
export async function findTranslation(database, key, now = database.fn.now()) {
  return toPhrase(
    await database('translations').where(key).where('expiresAt', '>', now).first('id', 'phrase'),
  );
}

/** Returns the stored translation, which is that of a parallel request if that one came first. */
export async function insertTranslation(database, translation, now) {
  const { requestHash } = translation;
  await database('translations').where({ requestHash }).where('expiresAt', '<=', now).delete();
  const { id } = await insertOnce(database, 'translations', ['requestHash'], translation);
  return findTranslation(database, { id }, now);
}

/** Their audio clips and area counts are deleted with them. */
export async function deleteExpiredTranslations(database, now) {
  await database('translations').where('expiresAt', '<=', now).delete();
}

export function findAudioClip(database, contentHash) {
  return queryRow(database, 'SELECT bytes FROM audio_clips WHERE content_hash = :contentHash', {
    contentHash,
  });
}

export async function insertAudioClip(database, clip) {
  await database('audioClips').insert(clip).onConflict('contentHash').ignore();
}
