import { allowSignedIn } from './expectations.js';

function allowMembers(status = 200) {
  return {
    expected: { guest: 401, user: status, otherUser: 404, owner: status, admin: 404 },
    async prepareRequest({ user, owner }) {
      const { body } = await user.post('/threads').send({ userId: owner.id });
      return { params: { id: body.id } };
    },
  };
}

export default {
  'POST /threads': {
    expected: { ...allowSignedIn(201), owner: 400 },
    prepareRequest: ({ owner }) => ({ body: { userId: owner.id } }),
  },
  'GET /threads': { expected: allowSignedIn() },
  'GET /threads/:id': allowMembers(),
  'GET /threads/:id/messages': allowMembers(),
  'DELETE /threads/:id/membership': allowMembers(204),
  'GET /me/unread-counts': { expected: allowSignedIn() },
  'GET /notifications': { expected: allowSignedIn() },
  'POST /notifications/read': { expected: allowSignedIn(204) },
};
