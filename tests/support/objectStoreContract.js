import { randomBytes, randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { PDF_MAX_BYTES } from '../../functions/domain/media.js';

const MIME_TYPE = 'application/octet-stream';

/** Declares the tests that every ObjectStore passes. Each test uses, then empties, its own prefix. */
export function testObjectStoreContract(getObjectStore) {
  let store;
  let prefix;

  const putText = (key, text = key) => store.put(prefix + key, Buffer.from(text), MIME_TYPE);
  const getText = async (key) => (await store.get(prefix + key))?.toString() ?? null;
  const listKeys = async (keyPrefix = '') =>
    (await store.listKeys(prefix + keyPrefix)).map((key) => key.slice(prefix.length));

  beforeEach(() => {
    store = getObjectStore();
    prefix = `contract/${randomUUID()}/`;
  });
  afterEach(() => store.removePrefix(prefix));

  test('returns the bytes of the largest allowed file', async () => {
    const bytes = randomBytes(PDF_MAX_BYTES);
    await store.put(`${prefix}plan`, bytes, MIME_TYPE);
    expect((await store.get(`${prefix}plan`)).equals(bytes)).toBe(true);
  }, 60_000);

  test('stores only the viewed range of a Uint8Array', async () => {
    await store.put(`${prefix}a`, new TextEncoder().encode('0123456').subarray(2, 5), MIME_TYPE);
    expect(await getText('a')).toBe('234');
  });

  test('returns null for a missing key', async () => {
    expect(await store.get(`${prefix}missing`)).toBeNull();
  });

  test('replaces an existing object', async () => {
    await putText('a', 'first');
    await putText('a', 'second');
    expect(await getText('a')).toBe('second');
  });

  test('keeps a copy after its source is removed', async () => {
    await putText('photos/a.thumbnail', 'content');
    await store.copy(`${prefix}photos/a.thumbnail`, `${prefix}history/a.thumbnail`);
    await store.remove(`${prefix}photos/a.thumbnail`);
    expect(await getText('history/a.thumbnail')).toBe('content');
  });

  test('rejects a copy of a missing key', async () => {
    await expect(store.copy(`${prefix}missing`, `${prefix}copy`)).rejects.toThrow();
  });

  test('removes only the named key', async () => {
    await Promise.all([putText('a'), putText('a.thumbnail')]);
    await store.remove(`${prefix}a`);
    expect(await listKeys()).toEqual(['a.thumbnail']);
  });

  test('accepts the removal of a missing key', async () => {
    await expect(store.remove(`${prefix}missing`)).resolves.toBeUndefined();
  });

  test('lists the keys under a prefix at any depth, in order', async () => {
    await Promise.all(['one/b/c', 'one/a', 'one-more/a', 'two/a'].map((key) => putText(key)));
    expect(await listKeys('one/')).toEqual(['one/a', 'one/b/c']);
  });

  test('lists nothing under an unused prefix', async () => {
    expect(await listKeys('unused/')).toEqual([]);
  });

  test('removes a prefix and keeps one that starts with the same letters', async () => {
    await Promise.all(['one/a', 'one/b/c', 'one-more/a'].map((key) => putText(key)));
    await store.removePrefix(`${prefix}one/`);
    expect(await listKeys()).toEqual(['one-more/a']);
  });

  test('removes more keys than one S3 page holds', async () => {
    for (let batchIndex = 0; batchIndex < 21; batchIndex += 1) {
      await Promise.all(
        Array.from({ length: 50 }, (_, index) => putText(`${batchIndex}-${index}`)),
      );
    }
    expect(await listKeys()).toHaveLength(1050);

    await store.removePrefix(prefix);

    expect(await listKeys()).toEqual([]);
  }, 120_000);
}
