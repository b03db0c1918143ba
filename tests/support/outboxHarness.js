import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../../dev/node/memoryStorage.js';
import { AppError } from '../../functions/domain/errors.js';
import { createScopedStorage } from '../../src/services/core/scopedStorage.js';
import { createOutbox } from '../../src/services/outbox/outbox.js';

const NO_RESPONSE = new Promise(() => {});

/** By the name of a server behaviour: whether it commits the write, and how it responds. */
const SERVER_BEHAVIORS = {
  accept: { isCommitted: true, respond: async () => {} },
  loseResponse: { isCommitted: true, respond: () => NO_RESPONSE },
  commitThenFail: { isCommitted: true, respond: () => rejectWith('network') },
  loseRequest: { isCommitted: false, respond: () => NO_RESPONSE },
  fail: { isCommitted: false, respond: () => rejectWith('network') },
  deny: { isCommitted: false, respond: () => rejectWith('permission-denied') },
};

function rejectWith(code) {
  return Promise.reject(new AppError(code, `The fake server responded with ${code}`));
}

export function buildMessageWrite(documentId, groupId = 'thread') {
  return { collectionName: 'messages', documentId, operation: 'create', groupId, fields: {} };
}

export function buildRatingWrite(rating) {
  return { collectionName: 'feedback', documentId: 'rating', operation: 'put', fields: { rating } };
}

/** The real outbox between a fake device and a fake server. Use it with fake timers. */
export function createOutboxHarness() {
  const storageEntries = new Map();
  const network = createStore(() => ({ isOnline: true, connectionCount: 0 }));
  let idCount = 0;

  const harness = {
    outbox: null,
    asyncStorage: null,
    serverBehavior: 'accept',
    requestCount: 0,
    /** The server's fields by document ID, in order of creation. */
    documents: new Map(),

    setOnline: (isOnline) => network.setState({ isOnline }),
    listDocumentIds: () => [...harness.documents.keys()],
    listStatuses: () => harness.outbox.getState().entries.map((entry) => entry.status),

    /** Kills the app, dropping storage writes that have not happened, and launches it again. */
    restart() {
      harness.asyncStorage?.close();
      harness.outbox?.stop();
      harness.asyncStorage = createMemoryStorage(storageEntries);
      const storage = createScopedStorage(harness.asyncStorage, 'user');
      harness.outbox = createOutbox({ storage, network, writeEntry, createId: () => ++idCount });
      harness.outbox.start();
    },
  };

  function writeEntry(entry) {
    const { isCommitted, respond } = SERVER_BEHAVIORS[harness.serverBehavior];
    harness.requestCount += 1;
    if (isCommitted) harness.documents.set(entry.documentId, entry.fields);
    return respond();
  }

  harness.restart();
  return harness;
}
