import { generateEmail } from '../../support/userFixtures.js';
import { allowEveryone, allowSignedIn } from './expectations.js';

export default {
  'GET /me/refunds-due': { expected: allowSignedIn() },
  'POST /me/deletion-request': { expected: allowSignedIn(204) },
  'GET /legal/:id': {
    expected: allowEveryone(),
    prepareRequest: () => ({ params: { id: 'terms' } }),
  },
  'GET /fonts/:fileName': {
    expected: allowEveryone(),
    prepareRequest: () => ({ params: { fileName: 'Pretendard-Bold.subset.woff2' } }),
  },
  'GET /account-deletion': { expected: allowEveryone() },
  'POST /account-deletion': {
    expected: allowEveryone(),
    prepareRequest: () => ({ body: { identifier: generateEmail() } }),
  },
  'POST /account-deletion/confirmation': {
    expected: allowEveryone(),
    async prepareRequest({ server }) {
      const identifier = generateEmail();
      await server.guest.post('/account-deletion').send({ identifier });
      return { body: { identifier, code: server.findSignInCode(identifier) } };
    },
  },
};
