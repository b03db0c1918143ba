import { S3mini } from 's3mini';

/**
 * @typedef {object} ObjectStore Durable storage for file bytes. Every method rejects when the
 *   store cannot be reached.
 * @property {(key: string, bytes: Uint8Array, mimeType: string) => Promise<void>} put
 * @property {(key: string) => Promise<Buffer|null>} get Null when the key does not exist.
 * @property {(fromKey: string, toKey: string) => Promise<void>} copy Rejects when `fromKey` does
 *   not exist.
 * @property {(key: string) => Promise<void>} remove Succeeds when the key does not exist.
 * @property {(prefix: string) => Promise<string[]>} listKeys In ascending order, at any depth.
 * @property {(prefix: string) => Promise<void>} removePrefix
 */

const REQUEST_TIMEOUT_MS = 60_000;

/**
 * @param {object} options
 * @param {string} options.endpoint The bucket's address, such as `https://s3.example.com/media`.
 * @returns {ObjectStore}
 */
export function createS3ObjectStore({ endpoint, region, accessKeyId, secretAccessKey }) {
  const client = new S3mini({
    endpoint,
    region,
    accessKeyId,
    secretAccessKey,
    requestAbortTimeout: REQUEST_TIMEOUT_MS,
  });

  async function listKeys(prefix) {
    const objects = await client.listObjects('/', prefix);
    if (objects === null) throw new Error(`No bucket exists at ${endpoint}`);
    return objects.map((object) => object.Key).sort();
  }

  return {
    listKeys,

    async put(key, bytes, mimeType) {
      await client.putObject(key, bytes, mimeType);
    },

    async get(key) {
      const arrayBuffer = await client.getObjectArrayBuffer(key);
      return arrayBuffer && Buffer.from(arrayBuffer);
    },

    async copy(fromKey, toKey) {
      await client.copyObject(fromKey, toKey);
    },

    async remove(key) {
      await client.deleteObject(key);
    },

    async removePrefix(prefix) {
      const results = await client.deleteObjects(await listKeys(prefix));
      const failureCount = results.filter((isDeleted) => !isDeleted).length;
      if (failureCount > 0) throw new Error(`${failureCount} objects remain under ${prefix}`);
    },
  };
}
