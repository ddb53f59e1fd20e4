import { buildListingBody, createMeetup } from '../../support/listingFixtures.js';
import { allowEveryone, allowSignedIn } from './expectations.js';

const allowOnlyOwner = (status) => ({ ...allowSignedIn(403), owner: status });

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
  'PATCH /listings/:id': { expected: allowOnlyOwner(200), prepareRequest },
  'DELETE /listings/:id': { expected: allowOnlyOwner(204), prepareRequest },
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
