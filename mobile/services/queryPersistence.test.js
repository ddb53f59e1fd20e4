import { buildAccountQueryKey } from './queryCache.js';
import { MAX_PERSISTED_LENGTH, serializeWithinLimit } from './queryPersistence.js';

const createQuery = (queryKey, data, dataUpdatedAt) => ({
  queryKey,
  state: { data, dataUpdatedAt },
});
const serializeQueries = (queries) => serializeWithinLimit({ clientState: { queries } });

const LARGE_QUERIES = Array.from({ length: 100 }, (_, index) =>
  createQuery(buildAccountQueryKey(['posts', index], 'user'), '가'.repeat(10_000), 1000 + index),
);

test('the stored cache stays within its limit', () => {
  expect(serializeQueries(LARGE_QUERIES).length).toBeLessThanOrEqual(MAX_PERSISTED_LENGTH);
});

test('old rates outlast newer lists', () => {
  const rateQuery = createQuery(['rates'], 'USD-THB'.repeat(2000), 1);
  expect(serializeQueries([...LARGE_QUERIES, rateQuery])).toContain('USD-THB');
});

test("only a list's first two pages are stored", () => {
  const listQuery = createQuery(['posts'], { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] }, 1);
  const [{ state }] = JSON.parse(serializeQueries([listQuery])).clientState.queries;
  expect(state.data).toEqual({ pages: [1, 2], pageParams: [null, 'a'] });
});
