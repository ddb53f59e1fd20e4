import { LOCAL_LANGUAGES } from '@majung/common/rules/language/languages.js';
import { phraseIdSchema } from '@majung/common/schemas/languageSchemas.js';
import { deleteRemovedPhrase, insertRemovedPhrase } from '../../models/removedPhraseModel.js';
import { findTranslation } from '../../models/translationModel.js';
import { computeTextHash, findPhrasebookPhrase, isTranslationId } from '../phraseService.js';

function describePhrases(phrases, link) {
  if (!phrases[0]) return undefined;
  const lines = phrases.map(({ translatedText, phonetic }) =>
    phonetic ? `${translatedText} (${phonetic})` : translatedText,
  );
  return { authorId: null, title: phrases[0].sourceText, text: lines.join('\n'), link };
}

export default {
  name: 'phrase',
  idSchema: phraseIdSchema,
  isRemovable: isTranslationId,

  async findVisibleContent(database, { id }) {
    if (isTranslationId(id))
      return describePhrases([await findTranslation(database, { id })], '/language');
    const phrases = LOCAL_LANGUAGES.map((targetLang) =>
      findPhrasebookPhrase(id, { sourceLang: 'en', targetLang }),
    );
    return describePhrases(phrases, `/phrases/${id}`);
  },

  onModerationChange(transaction, { config }, { id, state, snapshot }) {
    if (state === 'visible') return deleteRemovedPhrase(transaction, id);
    // The snapshot supplies the text, because the cached translation can have expired.
    const textHash = computeTextHash(config, snapshot.title);
    return insertRemovedPhrase(transaction, { translationId: id, textHash });
  },
};
