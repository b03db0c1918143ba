import { useEffect, useMemo } from 'react';
import { COMMENT_MAX_LENGTH } from '../../../functions/domain/notes.js';
import { showErrorToast } from '../../utils/toast.js';
import { useComposer } from '../outbox/useComposer.js';
import { useDraft } from '../outbox/useDraft.js';
import { useOutboxEntries } from '../outbox/useOutboxEntries.js';
import { useQueuedHistory } from '../outbox/useQueuedHistory.js';
import { useServices } from '../useServices.js';

const EMPTY_DRAFT = { text: '', category: 'condition', sentiment: 'neutral' };

const getDraftKey = (viewing) => `comment:${viewing.id}`;

/** A viewing's comments, newest first, including those still queued. */
export function useComments(viewingId) {
  const { comments } = useServices();
  const history = useMemo(() => comments.createCommentHistory(viewingId), [comments, viewingId]);
  return useQueuedHistory(history, useOutboxEntries('comments', { viewingId }));
}

export function useCommentComposer(viewing) {
  const { comments } = useServices();
  return useComposer({
    draftKey: getDraftKey(viewing),
    emptyDraft: EMPTY_DRAFT,
    maxLength: COMMENT_MAX_LENGTH,
    send: (draft) => comments.postComment(viewing, draft),
  });
}

/** Once `viewing` has ended, turns a comment that was still being typed into an unsent one. */
export function useInterruptedDraft(viewing) {
  const { comments, composerDrafts } = useServices();
  const [draft] = useDraft(getDraftKey(viewing));

  useEffect(() => {
    if (viewing.status !== 'ended' || !draft?.text.trim()) return;
    composerDrafts.setDraft(getDraftKey(viewing), null);
    comments.keepInterruptedDraft(viewing, draft).catch(showErrorToast);
  }, [viewing, draft, comments, composerDrafts]);
}
