// The hooks from which each resource's service builds its own.
import { ApiError } from '@majung/common/ApiError.js';
import { MINUTE_MS } from '@majung/common/rules/dates.js';
import {
  hashKey,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAppRuntime } from '../contexts/AppContext.js';
import { useAccountId } from '../state/storeHooks.js';
import { showErrorToast } from '../utils/toasts.js';
import { createApiClient } from './apiClient.js';
import { buildAccountQueryKey } from './queryCache.js';

/** Returns a client bound to the current account. It refuses to send once the account changes. */
export function useApiClient() {
  const { device, sessionStore } = useAppRuntime();
  const accountId = useAccountId();

  return useMemo(() => {
    const isCurrentAccount = () => sessionStore.getState().account?.id === accountId;
    return createApiClient({
      transport: device.transport,
      getToken() {
        if (accountId === null) return null;
        if (isCurrentAccount()) return sessionStore.getState().token;
        throw new ApiError('UNAUTHENTICATED', `Account ${accountId} has signed out`);
      },
      onUnauthenticated() {
        if (!isCurrentAccount()) return;
        sessionStore.getState().endSession();
        showErrorToast({ code: 'UNAUTHENTICATED' });
      },
    });
  }, [device, sessionStore, accountId]);
}

function useCacheOptions({ queryKey, isPublic = false, isPersisted = true, ...queryOptions }) {
  const accountId = useAccountId();
  const guestQueryHash = hashKey(buildAccountQueryKey(queryKey, null));
  return {
    queryKey: isPublic ? queryKey : buildAccountQueryKey(queryKey, accountId),
    // What a guest was reading stays on screen through sign-in.
    placeholderData: (data, query) => (query?.queryHash === guestQueryHash ? data : undefined),
    ...(!isPersisted && { meta: { isTransient: true }, gcTime: 5 * MINUTE_MS }),
    ...queryOptions,
  };
}

/**
 * `useQuery` for `GET path?query`. The cache entry belongs to the current account unless `isPublic`
 * is set, and survives a restart unless `isPersisted` is false.
 */
export function useApiQuery({ path, query, ...options }) {
  const apiClient = useApiClient();
  return useQuery({
    queryFn: ({ signal }) => apiClient.get(path, { query, signal }),
    ...useCacheOptions(options),
  });
}

function findListedRecord(queries, id, accountId) {
  for (const { queryKey, state } of queries) {
    const record = state.data?.pages?.flatMap((page) => page.items).find((item) => item.id === id);
    if (record && queryKey.at(-1).cacheOwnerId === accountId) {
      return { record, updatedAt: state.dataUpdatedAt };
    }
  }
  return {};
}

/**
 * `useApiQuery` for one record. It starts from the record's copy in a list cached under
 * `resourceKey`, so that it opens at once and offline.
 */
export function useRecordQuery({ resourceKey, id, ...options }) {
  const queries = useQueryClient().getQueryCache().findAll({ queryKey: resourceKey });
  const { record, updatedAt } = findListedRecord(queries, id, useAccountId());
  return useApiQuery({
    queryKey: [...resourceKey, 'detail', id],
    initialData: record,
    initialDataUpdatedAt: updatedAt,
    staleTime: 0,
    ...options,
  });
}

/** An item whose sort key changes between two requests can arrive on two pages. */
function flattenPages({ pages }) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** `useApiQuery` for a `{ items, nextCursor }` list. Its `data` holds the items of every page. */
export function usePagedQuery({ path, query, ...options }) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      apiClient.get(path, { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...useCacheOptions(options),
  });
}

/**
 * `useMutation` for `sendRequest(apiClient, variables)`. It refetches `invalidatedKeys` afterwards.
 * A failure shows a toast, unless `isErrorHandled` says that the caller shows it, as a form does.
 */
export function useApiMutation({ sendRequest, invalidatedKeys = [], isErrorHandled, ...options }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(apiClient, variables),
    onSettled(_data, error) {
      if (error && !isErrorHandled) showErrorToast(error);
      for (const queryKey of invalidatedKeys) queryClient.invalidateQueries({ queryKey });
    },
    ...options,
  });
}
