import { ApiError } from '@majung/common/ApiError.js';
import { createStore } from 'zustand';
import { writeQueueStore } from '../state/writeQueueStore.js';
import { createQueryClient } from './queryCache.js';
import { startWriteQueueWorker } from './writeQueueService.js';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Runs a worker over `writes` for ten simulated seconds, and returns the writes that remain. */
async function runWorker(writes, post) {
  const store = createStore(writeQueueStore.createState);
  for (const write of writes) store.getState().enqueueWrite({ method: 'post', ...write });
  const stopWorker = startWriteQueueWorker({
    store,
    apiClient: { post },
    queryClient: createQueryClient(),
  });
  await jest.advanceTimersByTimeAsync(10_000);
  stopWorker();
  return store.getState().writes;
}

const listSentPaths = (post) => post.mock.calls.map(([path]) => path);

test('a write that fails to arrive is repeated before the next one', async () => {
  const post = jest.fn().mockRejectedValueOnce(new ApiError('NETWORK_FAILED'));
  await runWorker([{ path: '/first' }, { path: '/second' }], post);
  expect(listSentPaths(post)).toEqual(['/first', '/first', '/second']);
});

test('a refused write is not repeated', async () => {
  const post = jest.fn().mockRejectedValueOnce(new ApiError('NOT_FOUND'));
  await runWorker([{ path: '/first' }, { path: '/second' }], post);
  expect(listSentPaths(post)).toEqual(['/first', '/second']);
});

test('a refused write that asks to be retained keeps its error', async () => {
  const post = jest.fn().mockRejectedValue(new ApiError('NOT_FOUND'));
  const writes = await runWorker([{ path: '/comments', isRetainedOnRefusal: true }], post);
  expect(writes).toMatchObject([{ error: { code: 'NOT_FOUND' } }]);
});

test('a write survives a 401', async () => {
  const post = jest.fn().mockRejectedValue(new ApiError('UNAUTHENTICATED'));
  expect(await runWorker([{ path: '/first' }], post)).toHaveLength(1);
});

test('a later write replaces one with the same key', async () => {
  const post = jest.fn();
  await runWorker(
    [
      { path: '/like', replacementKey: 'post' },
      { path: '/unlike', replacementKey: 'post' },
    ],
    post,
  );
  expect(listSentPaths(post)).toEqual(['/unlike']);
});
