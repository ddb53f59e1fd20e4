import { mapPage } from '../models/fragments/pagination.js';
import { listFeedPosts } from '../models/postFeedModel.js';
import * as postModel from '../models/postModel.js';
import { serializePost } from '../services/postService.js';

async function loadPostPage(context, viewer, listRows, query) {
  const viewerId = viewer.id;
  const page = await listRows(context.database, { ...query, viewerId, now: context.clock.now() });
  return mapPage(page, (row) => serializePost(context, row, { viewerId, origin: query }));
}

/** Without a position, the distance sort falls back to popularity. */
export function listPosts({ viewer, query }, context) {
  const sort = query.sort === 'distance' && query.lat === undefined ? 'popular' : query.sort;
  return loadPostPage(context, viewer, listFeedPosts, { ...query, sort });
}

export function listSavedPosts({ viewer, query }, context) {
  return loadPostPage(context, viewer, postModel.listSavedPosts, query);
}

export function listPostsByAuthor({ viewer, params, query }, context) {
  return loadPostPage(context, viewer, postModel.listPostsByAuthor, {
    ...query,
    authorId: params.id,
  });
}
