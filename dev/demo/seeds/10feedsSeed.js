import { importRates } from '@majung/backend/services/feedImportService.js';
import { isFakeFeedUrl, startFakeFeedServer } from '../../fakes/fakeFeedServer.js';

/** Points both importers at the local feed server, unless a developer has configured another feed. */
async function seedData({ context, users: { admin } }) {
  const { items: currentFeeds } = await admin.api.get('/admin/feeds');
  for (const { kind, ...body } of await startFakeFeedServer(context.clock)) {
    const { url } = currentFeeds.find((feed) => feed.kind === kind);
    if (url && !isFakeFeedUrl(url)) continue;
    await admin.api.put(`/admin/feeds/${kind}`, { body });
    // The first screen must not depend on when the queued import runs.
    if (kind === 'rates') await importRates(context);
  }
}

export default { name: 'feeds', runsOnEveryStart: true, seedData };
