import {
  getContiguousSuffix,
  hasGap,
  HIDDEN_MESSAGE_FIELDS,
  mergeMessages,
} from '@majung/common/rules/messageHistory.js';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useApiClient, useApiMutation, useApiQuery } from './apiHooks.js';

export const MESSAGES_KEY = ['messages'];
const PAGE_SIZE = 50;
const MAX_CATCH_UP_COUNT = 500;

export const buildHistoryKey = (threadId) => [...MESSAGES_KEY, threadId];

function findHistoryQuery(queryClient, threadId) {
  return queryClient.getQueryCache().find({ queryKey: buildHistoryKey(threadId), exact: false });
}

function updateHistory(queryClient, threadId, getNewHistory) {
  const query = findHistoryQuery(queryClient, threadId);
  if (query) queryClient.setQueryData(query.queryKey, getNewHistory);
}

/** A thread that is not on screen keeps one page, which bounds the stored history. */
function trimHistory(queryClient, threadId) {
  if (findHistoryQuery(queryClient, threadId)?.isActive()) return;
  updateHistory(queryClient, threadId, (history) => history?.slice(-PAGE_SIZE));
}

/** Adds a message from the socket to its thread's cached history, and fetches any before it. */
export function addLiveMessage(queryClient, message) {
  const query = findHistoryQuery(queryClient, message.threadId);
  if (!query) return;
  updateHistory(queryClient, message.threadId, (history = []) => mergeMessages(history, [message]));
  trimHistory(queryClient, message.threadId);
  if (!hasGap(query.state.data)) return;
  // A catch-up in progress continues, because restarting it for each message could starve it.
  queryClient.invalidateQueries({ queryKey: query.queryKey }, { cancelRefetch: false });
}

export function hideCachedMessage(queryClient, { id, threadId }) {
  updateHistory(queryClient, threadId, (history) =>
    history?.map((message) =>
      message.id === id ? { ...message, ...HIDDEN_MESSAGE_FIELDS } : message,
    ),
  );
}

function fetchPage(apiClient, threadId, { signal, ...query }) {
  return apiClient.get(`/threads/${threadId}/messages`, {
    query: { ...query, limit: PAGE_SIZE },
    signal,
  });
}

/**
 * Fetches pages from the newest backward until they cover the cached history, in which a message
 * can have been removed. The cache is read again after each page, because live messages arrive
 * meanwhile. Past MAX_CATCH_UP_COUNT the messages before a gap are dropped, and load again on scroll.
 */
async function catchUpHistory({ apiClient, queryClient, threadId, signal }) {
  const fetchedMessages = [];
  let history;
  let cursor;
  do {
    const page = await fetchPage(apiClient, threadId, { cursor, signal });
    fetchedMessages.push(...page.items);
    cursor = page.nextCursor;
    const cachedHistory = findHistoryQuery(queryClient, threadId)?.state.data ?? [];
    history = mergeMessages(cachedHistory, fetchedMessages);
  } while (
    cursor &&
    history[0].sequenceNumber < fetchedMessages.at(-1).sequenceNumber &&
    fetchedMessages.length < MAX_CATCH_UP_COUNT
  );
  return getContiguousSuffix(history);
}

/** Its data is the thread's loaded messages, oldest first. */
export function useMessageHistory(threadId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const query = useApiQuery({
    queryKey: buildHistoryKey(threadId),
    queryFn: ({ signal }) => catchUpHistory({ apiClient, queryClient, threadId, signal }),
    staleTime: 0,
    // Sharing compares by index, so it would copy every message when older ones are added.
    structuralSharing: false,
  });
  useEffect(() => () => trimHistory(queryClient, threadId), [queryClient, threadId]);
  return query;
}

/** Its variable is the sequence number of the oldest loaded message. */
export function useOlderMessagesRequest(threadId) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest: (apiClient, beforeSequenceNumber) =>
      fetchPage(apiClient, threadId, { beforeSequenceNumber }),
    onSuccess({ items }) {
      updateHistory(queryClient, threadId, (history = []) => mergeMessages(history, items));
      trimHistory(queryClient, threadId);
    },
    isErrorHandled: true,
  });
}
