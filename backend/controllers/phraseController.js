import { requireRecord } from '@majung/common/ApiError.js';
import { convertChordToKm } from '@majung/common/rules/geo.js';
import { roundToArea } from '@majung/common/rules/language/areas.js';
import { mergeJsonObjects } from '../models/fragments/json.js';
import { listUsedPhrases } from '../models/phraseUseModel.js';
import { findAudioClip, findTranslation, insertAudioClip } from '../models/translationModel.js';
import {
  findPhrasebookPhrase,
  getAudioUrl,
  getSpeechText,
  getTranslationId,
  isTranslationId,
} from '../services/phraseService.js';
import { consumeRequestRateLimit } from '../services/rateLimitService.js';
import { computeKeyedHash } from '../utils/computeKeyedHash.js';
import { memoizeByIdentity } from '../utils/memoizeByIdentity.js';

const SYNTHESIS_LIMIT = { name: 'speechSyntheses', maxCount: 150, windowSeconds: 600 };

const getPhraseJson = memoizeByIdentity(JSON.stringify);

export async function listNearbyPhrases({ query }, { database, config, clock }) {
  const { items: rows, nextCursor } = await listUsedPhrases(database, {
    ...query,
    area: query.lat === undefined ? null : roundToArea(query),
    now: clock.now(),
  });
  const items = rows.flatMap(({ phraseId: id, translation, useCount, chord }) => {
    const phrase = translation ? { id, ...translation } : findPhrasebookPhrase(id, query);
    // A count outlives a phrase that was removed from the phrasebook.
    if (!phrase) return [];
    const distanceKm = chord === null ? null : Math.round(convertChordToKm(chord));
    const listFields = { audioUrl: getAudioUrl(config, phrase), useCount, distanceKm };
    return { json: mergeJsonObjects(getPhraseJson(phrase), JSON.stringify(listFields)) };
  });
  return { items, nextCursor };
}

/** Returns WAV bytes. Only the phrasebook and the model's cached answers are ever spoken. */
export async function getPhraseAudio({ request, params: { id }, query }, context) {
  const { database, config, clock, adapters } = context;
  const phrase = isTranslationId(id)
    ? await findTranslation(database, { id }, clock.now())
    : findPhrasebookPhrase(id, { sourceLang: 'en', ...query });
  const text = requireRecord(phrase && getSpeechText(phrase), `Audio of phrase ${id}`);

  const contentHash = computeKeyedHash(config, `${id} ${phrase.targetLang} ${text}`);
  const clip = await findAudioClip(database, contentHash);
  if (clip) return clip.bytes;

  await consumeRequestRateLimit(context, SYNTHESIS_LIMIT, request);
  const bytes = await adapters.speechSynthesizer.synthesizeSpeech({
    language: phrase.targetLang,
    text,
  });
  // Anybody can form sequences of sentences without end, so storing them could fill the disk.
  if (phrase.kind !== 'sequence') {
    await insertAudioClip(database, {
      contentHash,
      translationId: getTranslationId(phrase),
      bytes,
    });
  }
  return bytes;
}
