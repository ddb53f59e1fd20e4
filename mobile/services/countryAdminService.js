// A record is `{ id, version, state, data }`. `state` is `bundled`, `edited`, `added` or `deleted`.
import { COUNTRY_RESOURCES } from '@majung/common/schemas/countryContentSchemas.js';
import { useQueryClient } from '@tanstack/react-query';
import { useApiMutation, useApiQuery } from './apiHooks.js';
import { COUNTRY_CONTENT_KEY } from './countryService.js';

const RECORDS_KEY = ['countryRecords'];

const selectItems = ({ items }) => items;
const getRecordPath = (collection, id) => `${COUNTRY_RESOURCES[collection].path}/${id}`;

export function useCountryRecords(collection, countryCode) {
  return useApiQuery({
    queryKey: [...RECORDS_KEY, collection, { countryCode }],
    path: COUNTRY_RESOURCES[collection].path,
    query: { countryCode },
    isPersisted: false,
    select: selectItems,
  });
}

/** Resolves once the records are read again, so that the next edit starts from the new version. */
function useCountryRecordMutation(sendRequest) {
  const queryClient = useQueryClient();
  return useApiMutation({
    sendRequest,
    onSettled() {
      queryClient.invalidateQueries({ queryKey: COUNTRY_CONTENT_KEY });
      return queryClient.invalidateQueries({ queryKey: RECORDS_KEY });
    },
  });
}

export function useRecordSave(collection) {
  return useCountryRecordMutation((apiClient, { id, version, data }) =>
    apiClient.put(getRecordPath(collection, id), { query: { version }, body: data }),
  );
}

export function useRecordDeletion(collection) {
  return useCountryRecordMutation((apiClient, id) =>
    apiClient.delete(getRecordPath(collection, id)),
  );
}

export function useRecordRestoration(collection) {
  return useCountryRecordMutation((apiClient, id) =>
    apiClient.post(`${getRecordPath(collection, id)}/restore`),
  );
}
