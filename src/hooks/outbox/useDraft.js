import { useStore } from 'zustand';
import { useServices } from '../useServices.js';

/** `[draft, setDraft]` for a value that survives unmounting and restarts. Null is no draft. */
export function useDraft(draftKey) {
  const { composerDrafts } = useServices();
  const draft = useStore(composerDrafts, ({ drafts }) => drafts[draftKey] ?? null);
  return [draft, (nextDraft) => composerDrafts.setDraft(draftKey, nextDraft)];
}
