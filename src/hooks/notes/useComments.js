import { useMemo } from 'react';
import { COMMENT_MAX_LENGTH } from '../../../functions/domain/notes.js';
import { useComposer } from '../outbox/useComposer.js';
import { useOutboxEntries } from '../outbox/useOutboxEntries.js';
import { useQueuedHistory } from '../outbox/useQueuedHistory.js';
import { useServices } from '../useServices.js';
import { getCommentDraftKey } from './useInterruptedDraft.js';

const EMPTY_DRAFT = { text: '', category: 'condition', sentiment: 'neutral' };

/** A viewing's comments, newest first, including those still queued. */
export function useComments(viewingId) {
  const { comments } = useServices();
  const history = useMemo(() => comments.createCommentHistory(viewingId), [comments, viewingId]);
  return useQueuedHistory(history, useOutboxEntries('comments', { viewingId }));
}

export function useCommentComposer(viewing) {
  const { comments } = useServices();
  return useComposer({
    draftKey: getCommentDraftKey(viewing),
    emptyDraft: EMPTY_DRAFT,
    maxLength: COMMENT_MAX_LENGTH,
    send: (draft) => comments.postComment(viewing, draft),
  });
}
