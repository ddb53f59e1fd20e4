import { POSTS_KEY, SAVED_POSTS_KEY } from './postService.js';
import { useQueuedToggle } from './queuedToggleService.js';

const REACTIONS = {
  like: {
    resourceKey: POSTS_KEY,
    field: 'isLiked',
    invalidatedKeys: [],
    updateRecord: (post, isLiked) => ({
      ...post,
      isLiked,
      likeCount: post.likeCount + Number(isLiked) - Number(post.isLiked),
    }),
  },
  save: {
    resourceKey: POSTS_KEY,
    field: 'isSaved',
    invalidatedKeys: [SAVED_POSTS_KEY],
    updateRecord: (post, isSaved) => ({ ...post, isSaved }),
  },
};

/** A `like` or `save` of `post`. Returns `setReaction(isActive)` and `isPending`. */
export function usePostReaction(post, reactionName) {
  const path = `/posts/${post.id}/${reactionName}`;
  const { setActive, isPending } = useQueuedToggle(post, path, REACTIONS[reactionName]);
  return { setReaction: setActive, isPending };
}
