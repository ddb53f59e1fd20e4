// The real persister delays a write by up to a second. A phone's process takes that timer with it,
// but here it would outlive its test and put that test's cache into the next one's storage.
const realModule = jest.requireActual('@tanstack/query-async-storage-persister');

let testIndex = 0;

export function discardDelayedWrites() {
  testIndex += 1;
}

export function createAsyncStoragePersister({ storage, ...options }) {
  const ownTestIndex = testIndex;
  async function setItem(key, value) {
    if (ownTestIndex === testIndex) await storage.setItem(key, value);
  }
  return realModule.createAsyncStoragePersister({ ...options, storage: { ...storage, setItem } });
}
