import { generateEmail } from '../../support/userFixtures.js';
import { allowEveryone, allowSignedIn } from './expectations.js';

export default {
  'GET /health': { expected: allowEveryone() },
  'GET /capabilities': { expected: allowEveryone() },
  'POST /auth/request-code': {
    expected: allowEveryone(204),
    prepareRequest: () => ({ body: { email: generateEmail() } }),
  },
  'POST /auth/verify': {
    expected: allowEveryone(),
    async prepareRequest({ server }) {
      const email = generateEmail();
      await server.guest.post('/auth/request-code').send({ email });
      return { body: { email, code: server.findSignInCode(email) } };
    },
  },
  'POST /auth/renew': { expected: allowSignedIn() },
  'POST /auth/sign-out': { expected: allowSignedIn(204) },
  'GET /me': { expected: allowSignedIn() },
  'PATCH /me': {
    expected: allowSignedIn(),
    prepareRequest: () => ({ body: { displayName: 'Minji' } }),
  },
};
