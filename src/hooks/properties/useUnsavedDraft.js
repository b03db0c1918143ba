import { useStore } from 'zustand';
import { hasUnsavedWork } from '../../../functions/domain/propertyDrafts.js';
import { useServices } from '../useServices.js';

/** The property's draft if it holds unsaved work, else null. */
export function useUnsavedDraft(propertyId) {
  const draft = useStore(useServices().propertyDrafts, (state) => state.drafts[propertyId]);
  return draft && hasUnsavedWork(draft) ? draft : null;
}
