/** Also deletes every cached translation of the text, with its audio and nearby counts. */
export async function insertRemovedPhrase(transaction, { translationId, textHash }) {
  await transaction('removedPhrases').insert({ translationId, textHash }).onConflict().ignore();
  await transaction('translations').where({ textHash }).delete();
}

export async function deleteRemovedPhrase(database, translationId) {
  await database('removedPhrases').where({ translationId }).delete();
}

export async function isPhraseRemoved(database, textHash) {
  return Boolean(await database('removedPhrases').where({ textHash }).first('translationId'));
}
