import {
  createLocalItem,
  getFreeSlotCount,
  insertItem,
} from '../../../functions/domain/propertyDrafts.js';

const REQUEST_ID_PATTERN = /^property:(.+):(photo|floorplan)$/;

/**
 * Adds picked files to a draft as each one is converted. The store's `imports[propertyId]` is
 * `{ kind, isRunning, doneCount, totalCount, errors }`, and outlives the editor.
 */
export function createDraftImports({ mediaImporter, localFiles, userId }, draftStore) {
  function updateImport(propertyId, changes) {
    if (!draftStore.getDraft(propertyId)) return;
    draftStore.setState(({ imports }) => ({
      imports: { ...imports, [propertyId]: { ...imports[propertyId], ...changes } },
    }));
  }

  async function addFile({ propertyId, kind, localFile }) {
    const draft = draftStore.getDraft(propertyId);
    // A resumed import may deliver a file again.
    const knownItems = draft ? [...draft.items, ...draft.removedItems] : [];
    if (knownItems.some((item) => item.id === localFile.id)) return;
    if (!draft || getFreeSlotCount(draft, kind) === 0) return localFiles.remove(localFile);

    const item = createLocalItem({ ownerId: userId, propertyId, kind, localFile });
    await draftStore.putDraft(insertItem(draft, item));
  }

  async function runImport({ propertyId, kind }, startImport) {
    updateImport(propertyId, { kind, isRunning: true, doneCount: 0, totalCount: 0, errors: [] });
    const { errors } = await startImport({
      requestId: `property:${propertyId}:${kind}`,
      onFile: (localFile) => addFile({ propertyId, kind, localFile }),
      onProgress: (counts) => updateImport(propertyId, counts),
    }).catch((error) => ({ errors: [error] }));
    updateImport(propertyId, { isRunning: false, errors });
  }

  return {
    pickFiles(propertyId, { kind, source }) {
      const maxCount = getFreeSlotCount(draftStore.getDraft(propertyId), kind);
      return runImport({ propertyId, kind }, (options) =>
        mediaImporter.pickFiles({ ...options, kind, source, maxCount }),
      );
    },

    /** Returns the import that the app was killed during, as `{ propertyId, kind }`, or null. */
    async getInterruptedImport() {
      const match = REQUEST_ID_PATTERN.exec(await mediaImporter.getPendingRequestId());
      return match && { propertyId: match[1], kind: match[2] };
    },

    resumeImport(request) {
      return runImport(request, (options) => mediaImporter.resumeImport(options));
    },

    dismissImportErrors(propertyId) {
      updateImport(propertyId, { errors: [] });
    },
  };
}
