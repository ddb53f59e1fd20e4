import { useQueryClient } from '@tanstack/react-query';
import {
  addLiveMessage,
  buildHistoryKey,
  hideCachedMessage,
  MESSAGES_KEY,
} from '../services/messageService.js';
import { NOTIFICATIONS_KEY, UNREAD_COUNTS_KEY } from '../services/notificationService.js';
import {
  buildThreadKey,
  clearThreadPreview,
  THREAD_LIST_KEY,
  THREADS_KEY,
} from '../services/threadService.js';
import { useAccountId } from '../state/storeHooks.js';
import { useQueryRefetch } from './useQueryRefetch.js';
import { useSocketEvent } from './useSocketEvent.js';

/** Applies socket events to the cached threads, messages, inbox and unread counts. */
export function useChatCacheSync() {
  const queryClient = useQueryClient();
  const accountId = useAccountId();
  const refetchQueries = useQueryRefetch();

  useSocketEvent('sync.required', () =>
    refetchQueries(MESSAGES_KEY, THREADS_KEY, NOTIFICATIONS_KEY, UNREAD_COUNTS_KEY),
  );
  useSocketEvent('notification.new', () => refetchQueries(NOTIFICATIONS_KEY, UNREAD_COUNTS_KEY));
  useSocketEvent('thread.changed', () => refetchQueries(THREADS_KEY, UNREAD_COUNTS_KEY));
  useSocketEvent('listing.changed', () => refetchQueries(THREADS_KEY));

  useSocketEvent('message.new', (message) => {
    addLiveMessage(queryClient, message);
    refetchQueries(THREAD_LIST_KEY);
    if (message.senderId !== accountId) refetchQueries(UNREAD_COUNTS_KEY);
  });

  useSocketEvent('message.removed', ({ id, threadId }) => {
    hideCachedMessage(queryClient, { id, threadId });
    clearThreadPreview(queryClient, { id, threadId });
    refetchQueries(buildHistoryKey(threadId), THREADS_KEY, UNREAD_COUNTS_KEY);
  });

  useSocketEvent('thread.read', ({ threadId, userId }) => {
    if (userId === accountId) refetchQueries(THREAD_LIST_KEY, UNREAD_COUNTS_KEY);
    else refetchQueries(buildThreadKey(threadId));
  });
}
