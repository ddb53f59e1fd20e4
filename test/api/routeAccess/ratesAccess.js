import { replaceImportFeed } from '@majung/backend/models/importFeedModel.js';
import memoize from 'lodash-es/memoize.js';
import { startFakeFeedServer } from '../../../dev/fakes/fakeFeedServer.js';
import { BANGKOK_CITY_ID } from '../../support/countryFixtures.js';
import { allowAdmin, allowEveryone } from './expectations.js';

const startFeedServerOnce = memoize(startFakeFeedServer);

async function findFakeFeed(server, kind) {
  return (await startFeedServerOnce(server.clock)).find((feed) => feed.kind === kind);
}

const describeFeedUpdate = (kind) => ({
  expected: allowAdmin(),
  prepareRequest: async ({ server }) => ({ body: await findFakeFeed(server, kind) }),
});

export default {
  'GET /rates': {
    expected: allowEveryone(),
    prepareRequest: () => ({ query: { pairs: 'USD-THB' } }),
  },
  'GET /cities': { expected: allowEveryone() },
  'GET /weather': {
    expected: allowEveryone(),
    prepareRequest: () => ({ query: { cityId: BANGKOK_CITY_ID } }),
  },
  'GET /admin/feeds': { expected: allowAdmin() },
  'PUT /admin/feeds/rates': describeFeedUpdate('rates'),
  'PUT /admin/feeds/weather': describeFeedUpdate('weather'),
  'POST /admin/feeds/:kind/import': {
    expected: allowAdmin(202),
    async prepareRequest({ server }) {
      await replaceImportFeed(server.database, await findFakeFeed(server, 'rates'));
      return { params: { kind: 'rates' } };
    },
  },
};
