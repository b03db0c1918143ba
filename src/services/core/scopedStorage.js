const FORMAT_VERSION = 1;

/**
 * JSON values in AsyncStorage under `porchlight:v<format version>:<scope>:`.
 * `scope` is a user ID, or `device` for what exists before sign-in.
 */
export function createScopedStorage(asyncStorage, scope) {
  const prefix = `porchlight:v${FORMAT_VERSION}:${scope}:`;
  let isDestroyed = false;

  async function listKeys(keyPrefix = '') {
    const allKeys = await asyncStorage.getAllKeys();
    return allKeys
      .filter((key) => key.startsWith(prefix + keyPrefix))
      .map((key) => key.slice(prefix.length));
  }

  return {
    listKeys,

    /** Resolves to null for a missing key. */
    async get(key) {
      return JSON.parse(await asyncStorage.getItem(prefix + key));
    },

    async set(key, value) {
      if (!isDestroyed) await asyncStorage.setItem(prefix + key, JSON.stringify(value));
    },

    remove(key) {
      return asyncStorage.removeItem(prefix + key);
    },

    /** Removes the scope and ignores later writes, so work still in flight cannot restore it. */
    async destroy() {
      isDestroyed = true;
      const keys = await listKeys();
      await Promise.all(keys.map((key) => asyncStorage.removeItem(prefix + key)));
    },
  };
}
