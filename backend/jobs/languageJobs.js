import { deleteExpiredPhraseUses } from '../models/phraseUseModel.js';
import { deleteExpiredTranslations } from '../models/translationModel.js';

async function deleteExpiredLanguageRecords(_data, { database, clock }) {
  const now = clock.now();
  await deleteExpiredTranslations(database, now);
  await deleteExpiredPhraseUses(database, now);
}

export default [
  {
    name: 'delete-expired-translations',
    cron: '41 * * * *',
    handler: deleteExpiredLanguageRecords,
  },
];
