import { expect, test } from '@jest/globals';
import { createS3ObjectStore } from '../../functions/src/media/s3ObjectStore.js';
import { testObjectStoreContract } from '../support/objectStoreContract.js';

function readSetting(name) {
  if (!process.env[name]) throw new Error(`Set ${name} to run the S3 integration test`);
  return process.env[name];
}

const settings = {
  endpoint: readSetting('S3_ENDPOINT'),
  region: readSetting('S3_REGION'),
  accessKeyId: readSetting('S3_ACCESS_KEY_ID'),
  secretAccessKey: readSetting('S3_SECRET_ACCESS_KEY'),
};

testObjectStoreContract(() => createS3ObjectStore(settings));

test('rejects a wrong secret instead of reporting a missing file', async () => {
  const store = createS3ObjectStore({ ...settings, secretAccessKey: 'wrong-secret' });

  await expect(store.get('contract/missing')).rejects.toThrow('403');
});
