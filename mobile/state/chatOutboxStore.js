/**
 * Messages that the server has not acknowledged, in the order written. An entry has:
 * - `clientId`, `threadId` and `text`
 * - for a photo, `localPhoto` as `{ path, width, height }`, and `mediaId` once it is uploaded
 * - `error` after a refusal, until the user retries or deletes the message
 */
export const chatOutboxStore = {
  name: 'chatOutbox',
  scope: 'account',
  createState: (set) => ({
    entries: [],

    addEntry: (entry) => set(({ entries }) => ({ entries: [...entries, entry] })),

    updateEntry(clientId, changes) {
      set(({ entries }) => ({
        entries: entries.map((entry) =>
          entry.clientId === clientId ? { ...entry, ...changes } : entry,
        ),
      }));
    },

    removeEntry(clientId) {
      set(({ entries }) => ({ entries: entries.filter((entry) => entry.clientId !== clientId) }));
    },
  }),
};
