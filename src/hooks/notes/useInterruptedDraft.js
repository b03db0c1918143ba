import { useEffect, useEffectEvent } from 'react';
import { showErrorToast } from '../../utils/toast.js';
import { useDraft } from '../outbox/useDraft.js';

export const getCommentDraftKey = (viewing) => `comment:${viewing.id}`;
export const getRatingNoteDraftKey = (viewing) => `ratingNote:${viewing.id}`;

/** Once `viewing` has ended, hands a draft that still has `text` to `keepDraft`, and clears it. */
export function useInterruptedDraft(viewing, draftKey, keepDraft) {
  const [draft, setDraft] = useDraft(draftKey);
  const isInterrupted = viewing.status === 'ended' && Boolean(draft?.text.trim());

  const moveDraft = useEffectEvent(() => {
    setDraft(null);
    keepDraft(draft).catch(showErrorToast);
  });
  useEffect(() => {
    if (isInterrupted) moveDraft();
  }, [isInterrupted]);
}
