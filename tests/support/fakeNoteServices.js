import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../dev/node/memoryStorage.js';
import { createScopedStorage } from '../../src/services/core/scopedStorage.js';
import { createComposerDrafts } from '../../src/services/outbox/composerDrafts.js';
import { createOutbox } from '../../src/services/outbox/outbox.js';
import { createFakeLiveQuery } from './fakeServices.js';

/** The real outbox and drafts on an empty device. The outbox is not started, so nothing is sent. */
export function createIdleOutboxServices() {
  const storage = createScopedStorage(createMemoryStorage(), 'user');
  const network = createStore(() => ({ isOnline: true, connectionCount: 0 }));
  return {
    outbox: createOutbox({ storage, network, createId: randomUUID }),
    composerDrafts: createComposerDrafts({ storage }),
  };
}

export function createFakeHistory(records) {
  return { ...createFakeLiveQuery(records), loadOlder: async () => {} };
}
