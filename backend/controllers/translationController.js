import { randomUUID } from 'node:crypto';
import { ApiError } from '@majung/common/ApiError.js';
import { DAY_MS } from '@majung/common/rules/dates.js';
import { roundToArea } from '@majung/common/rules/language/areas.js';
import { selectSpeaker } from '@majung/common/rules/language/languages.js';
import { findPhraseId, suggestPhrases } from '@majung/common/rules/language/phraseLookup.js';
import { splitPhraseId } from '@majung/common/rules/language/phrases.js';
import { getPronunciation } from '@majung/common/rules/language/pronunciation.js';
import omit from 'lodash-es/omit.js';
import { recordPhraseUse } from '../models/phraseUseModel.js';
import { isPhraseRemoved } from '../models/removedPhraseModel.js';
import { findTranslation, insertTranslation } from '../models/translationModel.js';
import {
  computeTextHash,
  findPhrasebookPhrase,
  getTranslationId,
  serializePhrase,
} from '../services/phraseService.js';
import { consumeRequestRateLimit } from '../services/rateLimitService.js';
import { computeKeyedHash } from '../utils/computeKeyedHash.js';

const RETENTION_MS = 30 * DAY_MS;
const MODEL_CALL_LIMIT = { name: 'modelCalls', maxCount: 40, windowSeconds: 600 };
const NO_PRONUNCIATION = { phonetic: null, phoneticHangul: null };

const getExpiryDate = (clock) => new Date(clock.now().getTime() + RETENTION_MS);

function createNotFoundError(body) {
  const suggestions = suggestPhrases(body).map(({ id, sourceText }) => ({ id, sourceText }));
  const message = `body.text has no translation from ${body.sourceLang} to ${body.targetLang}`;
  return new ApiError('TRANSLATION_NOT_FOUND', message, { suggestions });
}

function createModelPhrase(
  { text: sourceText, ...options },
  { translatedText, romanization, example },
) {
  const derivePronunciation = (sentence) =>
    getPronunciation({ language: options.targetLang, ...sentence }) ?? NO_PRONUNCIATION;
  return {
    ...options,
    translationSource: 'model',
    sourceText,
    translatedText,
    ...derivePronunciation({ text: translatedText, romanization }),
    examples: example
      ? [{ ...omit(example, 'romanization'), ...derivePronunciation(example) }]
      : [],
  };
}

async function requestModelPhrase({ request, body }, context) {
  const { translator } = context.adapters;
  if (!translator) throw createNotFoundError(body);
  // The model stops generating when the client has gone.
  const abortController = new AbortController();
  request.res.once('close', () => abortController.abort());
  await consumeRequestRateLimit(context, MODEL_CALL_LIMIT, request);

  const { text, sourceLang, targetLang } = body;
  const modelRequest = { text, sourceLang, targetLang, speaker: selectSpeaker(body) };
  const answer = await translator.translateText(modelRequest, abortController.signal);
  if (!answer) throw createNotFoundError(body);
  return createModelPhrase(modelRequest, answer);
}

/** Text that is private, or that an admin has removed, is not stored and so has no `id`. */
async function translateFreeText(input, context) {
  const { body } = input;
  if (body.isPrivate) return requestModelPhrase(input, context);

  const { config, database, clock } = context;
  // Case and punctuation stay in the key, because they carry meaning: "US" and "us", 2.5 and 25.
  const keyParts = [
    body.sourceLang,
    body.targetLang,
    selectSpeaker(body),
    body.text.replace(/[^\S\n]+/g, ' '),
  ];
  const requestHash = computeKeyedHash(config, keyParts.join(' '));
  const cachedPhrase = await findTranslation(database, { requestHash }, clock.now());
  if (cachedPhrase) return cachedPhrase;

  const phrase = await requestModelPhrase(input, context);
  const textHash = computeTextHash(config, body.text);
  if (await isPhraseRemoved(database, textHash)) return phrase;
  return insertTranslation(
    database,
    { requestHash, textHash, phrase, expiresAt: getExpiryDate(clock) },
    clock.now(),
  );
}

/** Each sentence of a sequence counts by itself, so that no list shows what one person combined. */
async function recordUses(phrase, { viewer, body }, { database, clock }) {
  for (const phraseId of new Set(splitPhraseId(phrase.id))) {
    await recordPhraseUse(database, {
      userId: viewer.id,
      targetLang: body.targetLang,
      phraseId,
      translationId: getTranslationId(phrase),
      ...(body.lat === undefined ? { lat: null, lng: null } : roundToArea(body)),
      expiresAt: getExpiryDate(clock),
    });
  }
}

export async function translateText(input, context) {
  const { viewer, body } = input;
  const phraseId = findPhraseId(body.text, body.sourceLang);
  const phrase = phraseId
    ? findPhrasebookPhrase(phraseId, body)
    : await translateFreeText(input, context);
  if (body.isPrivate) return { ...phrase, audioUrl: null };
  // The app needs an id to save a phrase.
  if (!phrase.id) return { ...phrase, id: randomUUID(), audioUrl: null };

  if (viewer.id) await recordUses(phrase, input, context);
  return serializePhrase(context.config, phrase);
}
