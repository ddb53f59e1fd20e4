import {
  buildAccountQueryKey,
  createQueryClient,
  removeOtherAccountsQueries,
} from './queryCache.js';

test('a query is not retried after a 4xx', async () => {
  const queryFn = jest.fn().mockRejectedValue({ status: 404 });
  await createQueryClient().prefetchQuery({ queryKey: ['post'], queryFn });
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test("switching accounts removes only the previous account's entries", () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['rates'], 'public');
  queryClient.setQueryData(buildAccountQueryKey(['threads'], 'first'), 'first');
  queryClient.setQueryData(buildAccountQueryKey(['threads'], 'second'), 'second');

  removeOtherAccountsQueries(queryClient, 'second');

  expect(queryClient.getQueriesData({}).map(([, data]) => data)).toEqual(['public', 'second']);
});
