import { buildListingBody, createMeetup } from '../../support/listingFixtures.js';
import { allowEveryone, allowOwner, allowSignedIn } from './expectations.js';

async function prepareRequest({ owner }) {
  return { params: { id: (await createMeetup(owner)).id } };
}

export default {
  'GET /listings': { expected: allowEveryone() },
  'POST /listings': {
    expected: allowSignedIn(201),
    prepareRequest: () => ({ body: buildListingBody() }),
  },
  'GET /listings/:id': { expected: allowEveryone(), prepareRequest },
  'PATCH /listings/:id': { expected: allowOwner(200), prepareRequest },
  'DELETE /listings/:id': { expected: allowOwner(204), prepareRequest },
  'PUT /listings/:id/favorite': { expected: allowSignedIn(204), prepareRequest },
  'DELETE /listings/:id/favorite': { expected: allowSignedIn(204), prepareRequest },
  'PUT /listings/:id/attendance': { expected: allowSignedIn(), prepareRequest },
  'DELETE /listings/:id/attendance': {
    expected: { ...allowSignedIn(204), owner: 409 },
    prepareRequest,
  },
  'GET /me/favorite-listings': { expected: allowSignedIn() },
  'GET /users/:id/listings': {
    expected: allowEveryone(),
    prepareRequest: ({ owner }) => ({ params: { id: owner.id } }),
  },
};
