import { applyEntries, isUndelivered } from '../../utils/outboxRecords.js';
import { useOutboxEntries } from '../outbox/useOutboxEntries.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';
import {
  getCommentDraftKey,
  getRatingNoteDraftKey,
  useInterruptedDraft,
} from './useInterruptedDraft.js';
import { useScreenshots } from './useScreenshots.js';

function useUndeliveredRecords(collectionName, viewingId) {
  return applyEntries([], useOutboxEntries(collectionName, { viewingId })).filter(isUndelivered);
}

/** What the user noted in a viewing and the server does not have, by kind. */
export function useUnsentNotes(viewing) {
  const viewingId = viewing.id;
  const { comments, responses } = useServices();
  useInterruptedDraft(viewing, getCommentDraftKey(viewing), (draft) =>
    comments.keepInterruptedDraft(viewing, draft),
  );
  useInterruptedDraft(viewing, getRatingNoteDraftKey(viewing), ({ rating, text }) =>
    responses.keepInterruptedFeedback(viewing, { rating, note: text }),
  );

  return {
    comments: useUndeliveredRecords('comments', viewingId),
    answers: useUndeliveredRecords('answers', viewingId),
    ratings: useUndeliveredRecords('feedback', viewingId),
    screenshots: useScreenshots(viewingId).data.filter(isUndelivered),
  };
}

/** The action `run(comment, tenantId)`, which calls `onSent` with the Thread route's params. */
export function useSendCommentAsMessage(viewing, onSent) {
  const { threads } = useServices();

  return useAction(async (comment, tenantId) => {
    const members = { propertyId: viewing.propertyId, landlordId: viewing.hostId, tenantId };
    await threads.sendCommentAsMessage(members, comment);
    onSent(members);
  });
}
