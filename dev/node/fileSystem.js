import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/**
 * A device's files under `directory`, addressed by `file:` URIs, plus `writeTemporaryFile(bytes)`.
 * @returns {import('../../src/adapters/media/fileSystem.js').FileSystem}
 */
export function createFileSystem({ directory, isOnline }) {
  const getFilePath = (path) => join(directory, path);
  const toUri = (path) => pathToFileURL(getFilePath(path)).href;

  async function writeBytes(path, bytes) {
    await mkdir(dirname(getFilePath(path)), { recursive: true });
    await writeFile(getFilePath(path), bytes);
  }

  async function readBytes(uri, maxByteCount) {
    return (await readFile(fileURLToPath(uri))).subarray(0, maxByteCount);
  }

  function removePath(path) {
    return rm(getFilePath(path), { recursive: true, force: true });
  }

  return {
    readBytes,
    removeFile: removePath,
    removeDirectory: removePath,

    async getUri(path) {
      return existsSync(getFilePath(path)) ? toUri(path) : null;
    },

    async getSize(uri) {
      return (await stat(fileURLToPath(uri))).size;
    },

    async copyFile(uri, path) {
      await writeBytes(path, await readBytes(uri));
    },

    async downloadFile(url, path) {
      if (!isOnline()) throw new Error('The device is offline');
      const response = await fetch(url);
      if (!response.ok) throw new Error(`${url} responded with HTTP ${response.status}`);
      await writeBytes(path, new Uint8Array(await response.arrayBuffer()));
    },

    /** Resolves to a URI such as a picker or the camera would return. */
    async writeTemporaryFile(bytes) {
      const path = `temporary/${randomUUID()}`;
      await writeBytes(path, bytes);
      return toUri(path);
    },

    async removeTemporaryFile(uri) {
      if (uri.startsWith(toUri('temporary/'))) await rm(fileURLToPath(uri), { force: true });
    },
  };
}
