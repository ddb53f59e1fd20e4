import { createStore, del, entries, set } from 'idb-keyval';

/** Returns a Map-like object that reads from memory and writes through to IndexedDB. */
export async function loadPersistentMap(name) {
  const database = createStore(`majung-${name}`, name);
  const values = new Map(await entries(database));
  return {
    get: (key) => values.get(key),
    has: (key) => values.has(key),
    keys: () => values.keys(),
    set(key, value) {
      values.set(key, value);
      return set(key, value, database);
    },
    delete(key) {
      values.delete(key);
      return del(key, database);
    },
  };
}
