import { Directory, File, FileMode, Paths } from 'expo-file-system';

/**
 * @typedef {object} FileSystem A `path` starts with `persistent/`, or with `cache/` for files that
 *   the system may delete. A `uri` comes from `getUri`, a picker or `convertImage`.
 * @property {(path: string) => Promise<string|null>} getUri Null when no file exists at `path`.
 * @property {(uri: string) => Promise<number>} getSize
 * @property {(uri: string, maxByteCount?: number) => Promise<Uint8Array>} readBytes
 * @property {(uri: string, path: string) => Promise<void>} copyFile Overwrites.
 * @property {(url: string, path: string) => Promise<void>} downloadFile Leaves nothing at `path`
 *   unless the whole file arrived.
 * @property {(path: string) => Promise<void>} removeFile
 * @property {(path: string) => Promise<void>} removeDirectory
 * @property {(uri: string) => Promise<void>} removeTemporaryFile Ignores a file that is not the
 *   app's own temporary copy.
 */

function getRoot(path) {
  return new Directory(path.startsWith('cache/') ? Paths.cache : Paths.document, 'media');
}

function getFile(path) {
  return new File(getRoot(path), path);
}

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** @type {FileSystem} */
export const fileSystem = {
  async getUri(path) {
    const file = getFile(path);
    return file.exists ? file.uri : null;
  },

  async getSize(uri) {
    return new File(uri).size;
  },

  async readBytes(uri, maxByteCount) {
    const file = new File(uri);
    if (maxByteCount === undefined) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(maxByteCount);
    } finally {
      handle.close();
    }
  },

  async copyFile(uri, path) {
    const destination = getFile(path);
    createParentDirectory(destination);
    await new File(uri).copy(destination, { overwrite: true });
  },

  // Android streams into the destination, so an interrupted download leaves part of a file there.
  async downloadFile(url, path) {
    const partialFile = getFile(`${path}.partial`);
    createParentDirectory(partialFile);
    await File.downloadFileAsync(url, partialFile, { idempotent: true });
    await partialFile.move(getFile(path), { overwrite: true });
  },

  async removeFile(path) {
    deleteIfExists(getFile(path));
  },

  async removeDirectory(path) {
    deleteIfExists(new Directory(getRoot(path), path));
  },

  async removeTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) deleteIfExists(new File(uri));
  },
};
