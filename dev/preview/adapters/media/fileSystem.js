const CACHE_NAME = 'porchlight-files';

/** An object URL by path, so that one file keeps one URI. */
const objectUrls = new Map();

async function fetchBlob(url) {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`${url} responded with HTTP ${response.status}`);
  return response.blob();
}

async function copyFile(url, path) {
  const blob = await fetchBlob(url);
  await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(blob));
  objectUrls.delete(path);
}

/**
 * Keeps files in the browser's Cache Storage, which survives a reload.
 * @type {import('../../../../src/adapters/media/fileSystem.js').FileSystem}
 */
export const fileSystem = {
  copyFile,
  downloadFile: copyFile,

  async getUri(path) {
    const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
    if (!response) return null;
    const blob = await response.blob();
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
    return objectUrls.get(path);
  },

  async getSize(uri) {
    return (await fetchBlob(uri)).size;
  },

  async readBytes(uri, maxByteCount) {
    const blob = await fetchBlob(uri);
    return new Uint8Array(await blob.slice(0, maxByteCount).arrayBuffer());
  },

  async removeFile(path) {
    await (await caches.open(CACHE_NAME)).delete(`/${path}`);
  },

  async removeDirectory(path) {
    const cache = await caches.open(CACHE_NAME);
    const requests = (await cache.keys()).filter(({ url }) =>
      new URL(url).pathname.startsWith(`/${path}/`),
    );
    await Promise.all(requests.map((request) => cache.delete(request)));
  },

  async removeTemporaryFile(uri) {
    URL.revokeObjectURL(uri);
  },
};
