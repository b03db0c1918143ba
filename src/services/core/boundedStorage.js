const INDEX_KEY = 'queryIndex';

/**
 * Wraps scoped storage so that its values total at most `maxTotalLength` characters of JSON, by
 * evicting the least recently written. A value over `maxValueLength` is not kept.
 * Operations run one at a time, and a failed write only costs the cached value.
 */
export function createBoundedStorage(storage, { maxTotalLength, maxValueLength }) {
  let lengthsByKey = null;
  let previousChange = Promise.resolve();

  function sumLengths() {
    return [...lengthsByKey.values()].reduce((total, length) => total + length, 0);
  }

  async function removeValue(key) {
    await storage.remove(key);
    lengthsByKey.delete(key);
  }

  async function writeValue(key, value) {
    const { length } = JSON.stringify(value);
    if (length > maxValueLength) return removeValue(key);

    lengthsByKey.delete(key);
    lengthsByKey.set(key, length);
    while (sumLengths() > maxTotalLength) await removeValue(lengthsByKey.keys().next().value);
    // The index goes first, so that a kill between the writes leaves no untracked value.
    await storage.set(INDEX_KEY, [...lengthsByKey]);
    await storage.set(key, value);
  }

  function queueChange(applyChange) {
    previousChange = previousChange
      .then(async () => {
        lengthsByKey ??= new Map(await storage.get(INDEX_KEY));
        await applyChange();
      })
      .catch((error) => console.warn('The query cache could not be written', error));
    return previousChange;
  }

  return {
    get: storage.get,
    set: (key, value) => queueChange(() => writeValue(key, value)),
    remove: (key) => queueChange(() => removeValue(key)),
  };
}
