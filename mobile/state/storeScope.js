import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

async function listKeys(keyPrefix) {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/**
 * Loads the persisted stores of the phone or of one account. Their values are read up front, so
 * that a store is complete on first use.
 *
 * A store definition is `{ name, scope, createState }` plus zustand's `persist` options. `scope` is
 * `device` or `account`. Raise `version` and add `migrate` when a released shape changes.
 */
export async function loadStoreScope(scopeName) {
  const keyPrefix = `store/${scopeName}/`;
  const initialValues = new Map(await AsyncStorage.multiGet(await listKeys(keyPrefix)));
  const storeByName = new Map();
  let isErased = false;

  const storage = createJSONStorage(() => ({
    getItem: (key) => initialValues.get(key) ?? null,
    setItem: (key, value) => (isErased ? undefined : AsyncStorage.setItem(key, value)),
    removeItem: (key) => AsyncStorage.removeItem(key),
  }));

  return {
    getStore({ name, scope, createState, ...persistOptions }) {
      if (!storeByName.has(name)) {
        const options = { ...persistOptions, name: keyPrefix + name, storage };
        storeByName.set(name, createStore(persist(createState, options)));
      }
      return storeByName.get(name);
    },

    async eraseStores() {
      isErased = true;
      await Promise.all((await listKeys(keyPrefix)).map((key) => AsyncStorage.removeItem(key)));
    },
  };
}
