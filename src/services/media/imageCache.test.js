import { expect, jest, test } from '@jest/globals';
import { createLocalFile } from '../../../tests/support/uploadQueue.js';
import { createImageCache } from './imageCache.js';

const storageKey = 'users/u/avatar/f';

function setUpImageCache({ localUri = null, cachedUris = {}, uploads = {} } = {}) {
  const getUrl = jest.fn(async (objectKey) => `https://media.invalid/${objectKey}`);
  const imageCache = createImageCache({
    adapters: { imageDiskCache: { getUri: async (cacheKey) => cachedUris[cacheKey] ?? null } },
    localFiles: { getUri: async () => localUri },
    mediaStore: { getUrl },
    uploadQueue: { getState: () => ({ uploads }) },
  });
  return { getSource: imageCache.getSource, getUrl };
}

test.each([
  ['thumbnail', 'users/u/avatar/f.thumbnail'],
  ['display', 'users/u/avatar/f'],
])('caches a remote %s image by its key', async (variant, cacheKey) => {
  const { getSource } = setUpImageCache();

  expect(await getSource({ storageKey, variant })).toEqual({
    uri: `https://media.invalid/${cacheKey}`,
    cacheKey,
  });
});

test('needs no URL for an image in the disk cache', async () => {
  const { getSource, getUrl } = setUpImageCache({ cachedUris: { [storageKey]: 'file:///cached' } });

  expect(await getSource({ storageKey, variant: 'display' })).toEqual({ uri: 'file:///cached' });
  expect(getUrl).not.toHaveBeenCalled();
});

test('uses the local file of a key that is still in the upload queue', async () => {
  const uploads = { [storageKey]: { file: createLocalFile('f') } };
  const { getSource } = setUpImageCache({ localUri: 'file:///local', uploads });

  expect(await getSource({ storageKey, variant: 'thumbnail' })).toEqual({ uri: 'file:///local' });
});

test('uses the server once the local file has been removed', async () => {
  const { getSource } = setUpImageCache();

  const source = await getSource({
    storageKey,
    localFile: createLocalFile('f'),
    variant: 'display',
  });

  expect(source.uri).toBe('https://media.invalid/users/u/avatar/f');
});
