import { createComposerDrafts } from './composerDrafts.js';
import { createOutbox } from './outbox.js';
import { createEntryWriter } from './writeEntry.js';

export function createOutboxServices({ firestore, commitWrites, storage, network, adapters }) {
  return {
    outbox: createOutbox({
      storage,
      network,
      createId: adapters.createId,
      writeEntry: createEntryWriter({ firestore, commitWrites }),
    }),
    composerDrafts: createComposerDrafts({ storage }),
  };
}
