import { randomUUID } from 'node:crypto';
import {
  buildAd,
  createAd,
  createFailedJob,
  createFlaggedWord,
  openReportCase,
  resolveReportCase,
} from '../../support/moderationFixtures.js';
import { allowAdmin, allowEveryone } from './expectations.js';

async function prepareCaseParams({ server, owner }) {
  const { caseId } = await openReportCase(server, { targetType: 'user', targetId: owner.id });
  return { id: caseId };
}

async function suspendOwner(callers) {
  const params = await prepareCaseParams(callers);
  await resolveReportCase(callers.admin, params.id, 'suspended');
  return { params: { ...params, userId: callers.owner.id } };
}

const prepareAdRequest = async ({ admin }) => ({ params: await createAd(admin) });

export default {
  'GET /admin/summary': { expected: allowAdmin() },
  'GET /admin/reports': { expected: allowAdmin() },
  'GET /admin/reports/:id': {
    expected: allowAdmin(),
    prepareRequest: async (callers) => ({ params: await prepareCaseParams(callers) }),
  },
  'PATCH /admin/reports/:id': {
    expected: allowAdmin(),
    prepareRequest: async (callers) => ({
      params: await prepareCaseParams(callers),
      body: { resolution: 'dismissed' },
    }),
  },
  'POST /admin/reports/:id/undo': {
    expected: { guest: 401, user: 403, otherUser: 403, owner: 401, admin: 200 },
    prepareRequest: suspendOwner,
  },
  'GET /admin/suspensions': { expected: allowAdmin() },
  'DELETE /admin/suspensions/:userId': {
    expected: { guest: 401, user: 403, otherUser: 403, owner: 401, admin: 204 },
    prepareRequest: suspendOwner,
  },
  'GET /admin/words': { expected: allowAdmin() },
  'POST /admin/words': {
    expected: allowAdmin(201),
    prepareRequest: () => ({ body: { word: randomUUID() } }),
  },
  'DELETE /admin/words/:id': {
    expected: allowAdmin(204),
    prepareRequest: async ({ admin }) => ({ params: await createFlaggedWord(admin) }),
  },
  'GET /admin/audit-log': { expected: allowAdmin() },
  'GET /admin/failed-jobs': { expected: allowAdmin() },
  'POST /admin/failed-jobs/:id/retry': {
    expected: allowAdmin(204),
    prepareRequest: async ({ server, owner }) => ({
      params: { id: await createFailedJob(server, owner.id) },
    }),
  },

  'GET /ads': { expected: allowEveryone() },
  'GET /admin/ads': { expected: allowAdmin() },
  'POST /admin/ads': { expected: allowAdmin(201), prepareRequest: () => ({ body: buildAd() }) },
  'GET /admin/ads/:id': { expected: allowAdmin(), prepareRequest: prepareAdRequest },
  'PUT /admin/ads/:id': {
    expected: allowAdmin(),
    prepareRequest: async ({ admin }) => ({ params: await createAd(admin), body: buildAd() }),
  },
  'DELETE /admin/ads/:id': { expected: allowAdmin(204), prepareRequest: prepareAdRequest },

  'POST /feedback': {
    expected: allowEveryone(201),
    prepareRequest: () => ({ body: { text: 'Add Cambodia' } }),
  },
  'GET /admin/feedback': { expected: allowAdmin() },
  'PATCH /admin/feedback/:id': {
    expected: allowAdmin(),
    async prepareRequest({ owner }) {
      const { body: feedback } = await owner.post('/feedback').send({ text: 'Add Cambodia' });
      return { params: feedback, body: { status: 'done' } };
    },
  },
};
