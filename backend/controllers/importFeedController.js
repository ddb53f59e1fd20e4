import { ApiError } from '@majung/common/ApiError.js';
import { FEED_KINDS } from '@majung/common/schemas/importFeedSchemas.js';
import { toSinglePage } from '../models/fragments/pagination.js';
import {
  findImportFeed,
  listImportFeeds,
  replaceImportFeed,
  updateImportFeed,
} from '../models/importFeedModel.js';
import { recordAdminAction } from '../services/auditService.js';
import { IMPORT_JOB_NAME_BY_KIND } from '../services/feedImportService.js';

const UNCONFIGURED_FEED = {
  url: null,
  feedFormat: null,
  status: 'unconfigured',
  lastSuccessAt: null,
  lastErrorAt: null,
  lastError: null,
};

async function enqueueImport(transaction, context, { kind, adminId, action }) {
  await recordAdminAction(transaction, context, {
    adminId,
    action,
    targetType: 'feed',
    targetId: kind,
  });
  await context.jobQueue.enqueueJob(transaction, IMPORT_JOB_NAME_BY_KIND[kind], {});
}

export async function listFeeds(_input, { database }) {
  const feeds = await listImportFeeds(database);
  const items = FEED_KINDS.map(
    (kind) => feeds.find((feed) => feed.kind === kind) ?? { kind, ...UNCONFIGURED_FEED },
  );
  return toSinglePage(items);
}

export function configureFeed(kind, { viewer, body }, context) {
  return context.database.transaction(async (transaction) => {
    await enqueueImport(transaction, context, { kind, adminId: viewer.id, action: 'feedUpdated' });
    return replaceImportFeed(transaction, { kind, ...body });
  });
}

export function requestImport({ viewer, params: { kind } }, context) {
  return context.database.transaction(async (transaction) => {
    const feed = await findImportFeed(transaction, kind);
    if (!feed) throw new ApiError('FEED_NOT_CONFIGURED', `Feed ${kind} has no url`);
    await updateImportFeed(transaction, feed, { status: 'importing' });
    await enqueueImport(transaction, context, {
      kind,
      adminId: viewer.id,
      action: 'feedImportRequested',
    });
    return { ...feed, status: 'importing' };
  });
}
