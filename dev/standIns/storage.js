import { createStore, del, get, set } from 'idb-keyval';

/** IndexedDB, because AsyncStorage in a browser holds only about three years of records. */
export function openStorage(databaseName) {
  const store = createStore(databaseName, 'keyval');
  return {
    load: async (key) => (await get(key, store)) ?? null,
    save: (key, text) => set(key, text, store),
    remove: (key) => del(key, store),
  };
}
