import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

function ignoreMissingPath(error) {
  if (error.code !== 'ENOENT') throw error;
  return null;
}

/**
 * Keeps each object as a file under `rootDirectory`.
 * @returns {import('../../functions/src/media/s3ObjectStore.js').ObjectStore}
 */
export function createDirectoryObjectStore(rootDirectory) {
  const objectDirectory = path.resolve(rootDirectory, 'objects');
  const temporaryDirectory = path.resolve(rootDirectory, 'temporary');

  function getPath(key) {
    if (key.split('/').includes('..')) throw new Error(`key must not contain "..": ${key}`);
    return path.join(objectDirectory, key);
  }

  // Renaming is atomic, so a concurrent reader never sees part of an object.
  async function put(key, bytes) {
    const temporaryPath = path.join(temporaryDirectory, randomUUID());
    await mkdir(temporaryDirectory, { recursive: true });
    await mkdir(path.dirname(getPath(key)), { recursive: true });
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, getPath(key));
  }

  function remove(key) {
    return rm(getPath(key), { force: true });
  }

  async function listKeys(prefix) {
    const directory = getPath(prefix.slice(0, prefix.lastIndexOf('/') + 1));
    const entries = await readdir(directory, { recursive: true, withFileTypes: true }).catch(
      ignoreMissingPath,
    );
    return (entries ?? [])
      .filter((entry) => entry.isFile())
      .map((entry) => path.relative(objectDirectory, path.join(entry.parentPath, entry.name)))
      .map((relativePath) => relativePath.replaceAll(path.sep, '/'))
      .filter((key) => key.startsWith(prefix))
      .sort();
  }

  return {
    put,
    remove,
    listKeys,

    get(key) {
      return readFile(getPath(key)).catch(ignoreMissingPath);
    },

    async copy(fromKey, toKey) {
      await put(toKey, await readFile(getPath(fromKey)));
    },

    async removePrefix(prefix) {
      await Promise.all((await listKeys(prefix)).map(remove));
    },
  };
}
