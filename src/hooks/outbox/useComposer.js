import { useStore } from 'zustand';
import { showErrorToast } from '../../utils/toast.js';
import { useServices } from '../useServices.js';

/**
 * A draft, `{ text, ...options }`, that survives unmounting and restarts.
 * Returns `{ draft, updateDraft(changes), canSend, sendDraft() }`.
 * @param {(draft: object) => Promise<void>} options.send If it rejects, the text is put back.
 */
export function useComposer({ draftKey, emptyDraft, maxLength, send }) {
  const { composerDrafts } = useServices();
  const selectDraft = ({ drafts }) => drafts[draftKey] ?? emptyDraft;
  const isSendable = ({ text }) => text.trim() !== '' && text.length <= maxLength;
  const draft = useStore(composerDrafts, selectDraft);

  function updateDraft(changes) {
    composerDrafts.setDraft(draftKey, { ...selectDraft(composerDrafts.getState()), ...changes });
  }

  async function sendDraft() {
    // Read from the store, which a first tap has already cleared when a second one arrives.
    const currentDraft = selectDraft(composerDrafts.getState());
    if (!isSendable(currentDraft)) return;
    composerDrafts.setDraft(draftKey, null);
    try {
      await send(currentDraft);
    } catch (error) {
      updateDraft(currentDraft);
      showErrorToast(error);
    }
  }

  return { draft, updateDraft, canSend: isSendable(draft), sendDraft };
}
