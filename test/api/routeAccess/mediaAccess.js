import { randomUUID } from 'node:crypto';
import { uploadPhoto } from '../../support/uploadFixtures.js';
import { allowSignedIn } from './expectations.js';

const UPLOADER_ONLY = { guest: 404, user: 404, otherUser: 404, owner: 200, admin: 404 };

async function prepareUnattachedPhoto({ server, owner }) {
  return { params: { id: (await uploadPhoto(server, owner)).id, variant: 'file' } };
}

export default {
  'POST /media': {
    expected: allowSignedIn(),
    prepareRequest: () => ({
      configureRequest: (request) =>
        request
          .field({ uploadId: randomUUID(), chunkIndex: 0, chunkCount: 2 })
          .attach('chunk', Buffer.from('a'), 'chunk'),
    }),
  },
  'GET /media/:id': { expected: UPLOADER_ONLY, prepareRequest: prepareUnattachedPhoto },
  'GET /media/:id/:variant': {
    expected: UPLOADER_ONLY,
    prepareRequest: prepareUnattachedPhoto,
  },
  'DELETE /media/:id': {
    expected: { guest: 401, user: 404, otherUser: 404, owner: 204, admin: 404 },
    prepareRequest: prepareUnattachedPhoto,
  },
  'PUT /me/avatar': {
    expected: allowSignedIn(),
    prepareRequest: () => ({ body: { mediaId: null } }),
  },
};
