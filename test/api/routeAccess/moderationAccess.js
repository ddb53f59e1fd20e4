import { openReportCase } from '../../support/moderationFixtures.js';
import { publishPost } from '../../support/postFixtures.js';
import { allowSignedIn } from './expectations.js';

async function prepareBlockRequest({ server }) {
  return { params: { userId: (await server.createUser()).id } };
}

export default {
  'POST /reports': {
    expected: { guest: 401, user: 201, otherUser: 201, owner: 400, admin: 201 },
    prepareRequest: ({ owner }) => ({
      body: { targetType: 'user', targetId: owner.id, reason: 'spam' },
    }),
  },
  'GET /me/hidden-content/:targetType/:targetId': {
    expected: { guest: 401, user: 404, otherUser: 404, owner: 200, admin: 404 },
    async prepareRequest({ server, owner }) {
      const target = { targetType: 'post', targetId: (await publishPost(server, owner)).id };
      await openReportCase(server, target, 3);
      return { params: target };
    },
  },
  'GET /blocks': { expected: allowSignedIn() },
  'PUT /blocks/:userId': { expected: allowSignedIn(204), prepareRequest: prepareBlockRequest },
  'DELETE /blocks/:userId': { expected: allowSignedIn(204), prepareRequest: prepareBlockRequest },
};
