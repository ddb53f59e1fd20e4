import {
  createImportFeedSchema,
  FEED_KINDS,
  feedKindParamsSchema,
} from '@majung/common/schemas/importFeedSchemas.js';
import { configureFeed, listFeeds, requestImport } from '../controllers/importFeedController.js';

export default [
  { method: 'get', path: '/admin/feeds', access: 'admin', controller: listFeeds },
  ...FEED_KINDS.map((kind) => ({
    method: 'put',
    path: `/admin/feeds/${kind}`,
    access: 'admin',
    body: createImportFeedSchema(kind),
    controller: (input, context) => configureFeed(kind, input, context),
  })),
  {
    method: 'post',
    path: '/admin/feeds/:kind/import',
    access: 'admin',
    status: 202,
    params: feedKindParamsSchema,
    controller: requestImport,
  },
];
