import * as schemas from '@majung/common/schemas/languageSchemas.js';
import { getPhraseAudio, listNearbyPhrases } from '../controllers/phraseController.js';
import {
  createQuizResult,
  getStudyRecord,
  removeSavedPhrase,
  savePhrase,
} from '../controllers/studyController.js';
import { translateText } from '../controllers/translationController.js';
import { sendAudio } from '../utils/sendAudio.js';
import { sendJsonTextPage } from '../utils/sendJson.js';

// The translation and audio controllers limit the rate of their costly paths themselves.
export default [
  {
    method: 'post',
    path: '/translate',
    access: 'guest',
    body: schemas.translationRequestSchema,
    controller: translateText,
  },
  {
    method: 'get',
    path: '/phrases',
    access: 'guest',
    query: schemas.nearbyPhrasesQuerySchema,
    controller: listNearbyPhrases,
    send: sendJsonTextPage,
  },
  {
    method: 'get',
    path: '/phrases/:id/audio.wav',
    access: 'guest',
    params: schemas.phraseParamsSchema,
    query: schemas.audioQuerySchema,
    controller: getPhraseAudio,
    send: sendAudio,
  },
  { method: 'get', path: '/me/study', access: 'user', controller: getStudyRecord },
  {
    method: 'put',
    path: '/me/saved-phrases/:targetLang/:id',
    access: 'user',
    rateLimit: { name: 'phraseSaves', maxCount: 2000, windowSeconds: 3600 },
    params: schemas.savedPhraseParamsSchema,
    body: schemas.savedPhraseSchema,
    controller: savePhrase,
  },
  {
    method: 'delete',
    path: '/me/saved-phrases/:targetLang/:id',
    access: 'user',
    params: schemas.savedPhraseParamsSchema,
    controller: removeSavedPhrase,
  },
  {
    method: 'post',
    path: '/quiz-results',
    access: 'user',
    status: 201,
    rateLimit: { name: 'quizResults', maxCount: 1000, windowSeconds: 3600 },
    body: schemas.quizResultSchema,
    controller: createQuizResult,
  },
];
