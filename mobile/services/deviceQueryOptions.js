/** For a query that reads the phone: it runs offline and on each return, and is not persisted. */
export const DEVICE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: 0,
  retry: false,
  meta: { isTransient: true },
};
