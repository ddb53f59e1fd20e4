import { randomUUID } from 'expo-crypto';

/**
 * Small requests that must survive a lost connection or a restart. A write has:
 * - `method`, `path` and `body`: a request that is safe to repeat
 * - `kind`: lets a screen find its pending writes
 * - optional `replacementKey`: a later write with the same key replaces this one
 * - optional `invalidatedKeys`: the query keys to refetch once the server has answered
 * - optional `isRetainedOnRefusal`: a refused write stays, with `error`, until it is removed
 */
export const writeQueueStore = {
  name: 'writeQueue',
  scope: 'account',
  createState: (set) => ({
    writes: [],

    enqueueWrite(newWrite) {
      const isReplaced = ({ replacementKey }) =>
        replacementKey && replacementKey === newWrite.replacementKey;
      set(({ writes }) => ({
        writes: [
          ...writes.filter((write) => !isReplaced(write)),
          { ...newWrite, id: randomUUID() },
        ],
      }));
    },

    removeWrite(id) {
      set(({ writes }) => ({ writes: writes.filter((write) => write.id !== id) }));
    },

    /** A null `error` queues the write again. */
    setWriteError(id, error) {
      set(({ writes }) => ({
        writes: writes.map((write) => (write.id === id ? { ...write, error } : write)),
      }));
    },
  }),
};
