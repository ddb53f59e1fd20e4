import { createQuizResultBody } from '../../support/quizResults.js';
import { allowEveryone, allowSignedIn } from './expectations.js';

const savedPhraseAccess = {
  expected: allowSignedIn(204),
  prepareRequest: () => ({ params: { targetLang: 'th', id: 'hello' }, body: { sourceLang: 'ko' } }),
};

export default {
  'POST /translate': {
    expected: allowEveryone(),
    prepareRequest: () => ({ body: { sourceLang: 'en', targetLang: 'th', text: 'Hello' } }),
  },
  'GET /phrases': {
    expected: allowEveryone(),
    prepareRequest: () => ({ query: { targetLang: 'th' } }),
  },
  'GET /phrases/:id/audio.wav': {
    expected: allowEveryone(),
    prepareRequest: () => ({ params: { id: 'hello' }, query: { targetLang: 'th' } }),
  },
  'GET /me/study': { expected: allowSignedIn() },
  'PUT /me/saved-phrases/:targetLang/:id': savedPhraseAccess,
  'DELETE /me/saved-phrases/:targetLang/:id': savedPhraseAccess,
  'POST /quiz-results': {
    expected: allowSignedIn(201),
    prepareRequest: () => ({ body: createQuizResultBody() }),
  },
};
