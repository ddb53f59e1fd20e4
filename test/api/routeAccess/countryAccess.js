import { THAILAND } from '@majung/common/content/countries/thailand.js';
import { LAOS_DECLARATION } from '@majung/common/content/declarations/laos.js';
import { CAMBODIA, buildAppLink } from '../../support/countryFixtures.js';
import { allowAdmin, allowEveryone } from './expectations.js';

const countryRead = {
  expected: allowEveryone(),
  prepareRequest: () => ({ params: { code: 'TH' } }),
};

function createAdminEntries(path, id, body) {
  const params = { id };
  return {
    [`GET ${path}`]: { expected: allowAdmin() },
    [`PUT ${path}/:id`]: { expected: allowAdmin(), prepareRequest: () => ({ params, body }) },
    [`DELETE ${path}/:id`]: { expected: allowAdmin(204), prepareRequest: () => ({ params }) },
    [`POST ${path}/:id/restore`]: { expected: allowAdmin(), prepareRequest: () => ({ params }) },
  };
}

export default {
  'GET /country-content': { expected: allowEveryone() },
  'GET /countries/:code': countryRead,
  'GET /countries/:code/declaration-template': countryRead,
  'GET /countries/:code/app-links': countryRead,
  ...createAdminEntries('/admin/declaration-templates', 'LA', LAOS_DECLARATION),
  ...createAdminEntries('/admin/app-links', 'th-grab', buildAppLink('TH')),
  ...createAdminEntries('/admin/countries', 'TH', THAILAND),
  'DELETE /admin/countries/:id': {
    expected: allowAdmin(204),
    async prepareRequest({ admin }) {
      await admin.put('/admin/countries/KH').send(CAMBODIA);
      return { params: { id: 'KH' } };
    },
  },
};
