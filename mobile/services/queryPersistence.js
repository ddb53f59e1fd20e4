import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';

// Android cannot read an AsyncStorage value over 2 MB, and a character takes up to three bytes.
export const MAX_PERSISTED_LENGTH = 600_000;
const MAX_PERSISTED_PAGES = 2;

/** Stores a list's first pages only, and data whose refresh failed as the good data that it is. */
function compactQuery(query) {
  const { data } = query.state;
  const compactData = data?.pages
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
      }
    : data;
  const state = {
    ...query.state,
    data: compactData,
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
  return { ...query, state };
}

/** Public entries, such as rates and weather, rank first; then the most recently fetched. */
function compareQueryPriority(a, b) {
  const getRank = ({ queryKey }) => Number(queryKey.at(-1)?.cacheOwnerId !== undefined);
  return getRank(a) - getRank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

export function serializeWithinLimit(persistedClient) {
  const candidates = persistedClient.clientState.queries
    .map(compactQuery)
    .sort(compareQueryPriority);
  const queries = [];
  let totalLength = 0;
  for (const query of candidates) {
    const { length } = JSON.stringify(query);
    if (totalLength + length > MAX_PERSISTED_LENGTH) continue;
    queries.push(query);
    totalLength += length;
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: 'queryCache',
      serialize: serializeWithinLimit,
    }),
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.isTransient,
    },
  };
}
