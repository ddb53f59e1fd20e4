import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useAccount, useStoreApi } from '../state/storeHooks.js';
import { writeQueueStore } from '../state/writeQueueStore.js';
import { useApiMutation, usePagedQuery } from './apiHooks.js';
import { removeCachedItems, updateCachedRecord } from './queryCache.js';
import { usePendingWrites } from './writeQueueService.js';

const WRITE_KIND = 'comment';

const buildCommentsKey = (target) => ['comments', target.id];

/**
 * Returns the `query` for the comments on `target`, and the `queuedComments` that precede them. A
 * queued comment has `isQueued`, and `error` once the server has refused it.
 */
export function useComments(target) {
  const account = useAccount();
  const query = usePagedQuery({
    queryKey: buildCommentsKey(target),
    path: '/comments',
    query: { targetType: target.type, targetId: target.id },
    staleTime: 0,
  });
  const storedClientIds = new Set(query.data?.map(({ clientId }) => clientId));
  const queuedComments = usePendingWrites(WRITE_KIND)
    .filter(({ body }) => body.targetId === target.id && !storedClientIds.has(body.clientId))
    .map(({ id, body, error }) => ({ id, text: body.text, author: account, isQueued: true, error }))
    .reverse();
  return { query, queuedComments };
}

/** The actions also adjust `commentCount` in the record that is cached under `target.queryKey`. */
export function useCommentActions(target) {
  const queryClient = useQueryClient();
  const { enqueueWrite, removeWrite, setWriteError } = useStoreApi(writeQueueStore).getState();
  const commentsKey = buildCommentsKey(target);
  const deletion = useApiMutation({
    sendRequest: (apiClient, id) => apiClient.delete(`/comments/${id}`),
    onSuccess: (_data, id) => removeCachedItems(queryClient, commentsKey, (item) => item.id === id),
    isErrorHandled: true,
  });

  function adjustCommentCount(difference) {
    updateCachedRecord(queryClient, target.queryKey, target.id, (record) => ({
      ...record,
      commentCount: Math.max(record.commentCount + difference, 0),
    }));
  }

  return {
    enqueueComment(text) {
      enqueueWrite({
        kind: WRITE_KIND,
        method: 'post',
        path: '/comments',
        body: { clientId: randomUUID(), targetType: target.type, targetId: target.id, text },
        invalidatedKeys: [commentsKey],
        isRetainedOnRefusal: true,
      });
      adjustCommentCount(1);
    },

    retryComment: (comment) => setWriteError(comment.id, null),

    async removeComment(comment) {
      if (comment.isQueued) removeWrite(comment.id);
      else await deletion.mutateAsync(comment.id);
      adjustCommentCount(-1);
    },
  };
}
