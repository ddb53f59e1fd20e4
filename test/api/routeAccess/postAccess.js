import { randomUUID } from 'node:crypto';
import {
  buildCommentBody,
  buildPostBody,
  createComment,
  publishPost,
} from '../../support/postFixtures.js';
import { allowEveryone, allowOwner, allowSignedIn } from './expectations.js';

async function preparePostRequest({ server, owner }) {
  return { params: { id: (await publishPost(server, owner)).id } };
}

const reactionAccess = { expected: allowSignedIn(204), prepareRequest: preparePostRequest };
const profileAccess = {
  expected: allowEveryone(),
  prepareRequest: ({ owner }) => ({ params: { id: owner.id } }),
};

export default {
  'GET /posts': { expected: allowEveryone() },
  'POST /posts': {
    // The media is the owner's upload.
    expected: { guest: 401, user: 404, otherUser: 404, owner: 201, admin: 404 },
    prepareRequest: async ({ server, owner }) => ({ body: await buildPostBody(server, owner) }),
  },
  'GET /posts/:id': { expected: allowEveryone(), prepareRequest: preparePostRequest },
  'PATCH /posts/:id': { expected: allowOwner(200), prepareRequest: preparePostRequest },
  'DELETE /posts': {
    expected: allowSignedIn(204),
    prepareRequest: () => ({ query: { clientId: randomUUID() } }),
  },
  'DELETE /posts/:id': { expected: allowOwner(204), prepareRequest: preparePostRequest },
  'PUT /posts/:id/like': reactionAccess,
  'DELETE /posts/:id/like': reactionAccess,
  'PUT /posts/:id/save': reactionAccess,
  'DELETE /posts/:id/save': reactionAccess,
  'GET /me/saved-posts': { expected: allowSignedIn() },
  'GET /users/:id': profileAccess,
  'GET /users/:id/posts': profileAccess,
  'GET /comments': {
    expected: allowEveryone(),
    prepareRequest: async ({ server, owner }) => ({
      query: { targetType: 'post', targetId: (await publishPost(server, owner)).id },
    }),
  },
  'POST /comments': {
    expected: allowSignedIn(201),
    prepareRequest: async ({ server, owner }) => ({
      body: buildCommentBody(await publishPost(server, owner)),
    }),
  },
  'DELETE /comments/:id': {
    expected: { guest: 401, user: 204, otherUser: 403, owner: 204, admin: 403 },
    async prepareRequest({ server, owner, user }) {
      const { id } = await createComment(user, await publishPost(server, owner));
      return { params: { id } };
    },
  },
};
