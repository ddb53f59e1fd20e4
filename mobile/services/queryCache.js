import { MINUTE_MS } from '@majung/common/rules/dates.js';
import { QueryClient } from '@tanstack/react-query';
import { isRefusal } from './apiClient.js';

/** A prefix of every key, for a change that can affect any list, detail or count. */
export const ALL_QUERIES_KEY = [];

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS / 2,
        // Entries are shown offline at any age. The persister bounds what is stored.
        gcTime: Infinity,
        retry: (failureCount, error) =>
          failureCount < 1 && !isRefusal(error) && error.code !== 'TIMEOUT',
      },
      // Offline, a mutation fails at once with a message. Writes that wait use the write queue.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** The account comes last, so that a service's own key matches its queries as a prefix. */
export function buildAccountQueryKey(queryKey, accountId) {
  return [...queryKey, { cacheOwnerId: accountId }];
}

export function removeOtherAccountsQueries(queryClient, accountId) {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => ![undefined, accountId].includes(queryKey.at(-1)?.cacheOwnerId),
  });
}

/** Leaves each entry's age unchanged, because the server has not confirmed the rest of it. */
function updateCachedData(queryClient, queryKey, updateData) {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (!data) continue;
    queryClient.setQueryData(query.queryKey, updateData(data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

function updatePageItems(data, updateItems) {
  if (!data.pages) return data;
  return {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })),
  };
}

/** Applies `updateRecord` to the record `id` in every cached list and detail under `queryKey`. */
export function updateCachedRecord(queryClient, queryKey, id, updateRecord) {
  const updateIfMatching = (record) => (record.id === id ? updateRecord(record) : record);
  updateCachedData(queryClient, queryKey, (data) =>
    updatePageItems(updateIfMatching(data), (items) => items.map(updateIfMatching)),
  );
}

/** Removes the items that match `predicate` from every cached list under `queryKey`. */
export function removeCachedItems(queryClient, queryKey, predicate) {
  updateCachedData(queryClient, queryKey, (data) =>
    updatePageItems(data, (items) => items.filter((item) => !predicate(item))),
  );
}
