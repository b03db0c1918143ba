import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

/**
 * Keeps `initialDraft` open while the editor is mounted. Returns `{ draft, importState,
 * storageError, discardDraft }`. A draft that was only looked at leaves nothing on the device.
 */
export function useOpenDraft(initialDraft) {
  const { propertyId } = initialDraft;
  const { propertyDrafts } = useServices();
  const { drafts, imports, storageError } = useStore(propertyDrafts);

  // A saved or discarded draft leaves the store while the editor is still sliding away.
  const [draft, setDraft] = useState(initialDraft);
  if (drafts[propertyId] && drafts[propertyId] !== draft) setDraft(drafts[propertyId]);

  useEffect(() => {
    propertyDrafts.openDraft(initialDraft);
    return () => {
      propertyDrafts.discardIfUnchanged(initialDraft.propertyId);
    };
  }, [propertyDrafts, initialDraft]);

  return {
    draft,
    importState: imports[propertyId] ?? null,
    storageError,
    discardDraft: () => propertyDrafts.discardDraft(propertyId),
  };
}
