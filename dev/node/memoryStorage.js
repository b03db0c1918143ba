/**
 * The part of AsyncStorage that the services use, kept in `entries`. After `close()` it drops
 * writes, as a killed app does.
 */
export function createMemoryStorage(entries = new Map()) {
  let isClosed = false;
  return {
    getItem: async (key) => entries.get(key) ?? null,
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      if (!isClosed) entries.set(key, value);
    },
    async removeItem(key) {
      if (!isClosed) entries.delete(key);
    },
    close() {
      isClosed = true;
    },
  };
}
