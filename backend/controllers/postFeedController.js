import { listFeedPosts } from '../models/postFeedModel.js';
import * as postModel from '../models/postModel.js';

function loadPostPage({ database, clock }, viewer, listRows, query) {
  return listRows(database, { viewerId: viewer.id, now: clock.now(), ...query });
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
