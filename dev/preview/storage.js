// The `secureStore` adapter on localStorage and the `storage` adapter on IndexedDB.
import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

const store = createStore('cellhaul-storage', 'values');

export const secureStore = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

export const storage = {
  capacityBytes: 100 * 1024 * 1024,
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  getAllKeys: () => keys(store),
  async multiGet(requestedKeys) {
    const values = await getMany(requestedKeys, store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (requestedKeys) => delMany(requestedKeys, store),
};
