import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from '@jest/globals';
import { testObjectStoreContract } from '../../tests/support/objectStoreContract.js';
import { createDirectoryObjectStore } from './directoryObjectStore.js';

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-objects-'));
const store = createDirectoryObjectStore(rootDirectory);

afterAll(() => rmSync(rootDirectory, { recursive: true }));

testObjectStoreContract(() => store);

test('refuses a key that leaves the object directory', async () => {
  await expect(store.put('../outside', Buffer.from('x'))).rejects.toThrow('must not contain ".."');
});
