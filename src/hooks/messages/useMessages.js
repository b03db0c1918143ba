import { useMemo } from 'react';
import { MESSAGE_MAX_LENGTH } from '../../../functions/domain/messages.js';
import { useComposer } from '../outbox/useComposer.js';
import { useOutboxEntries } from '../outbox/useOutboxEntries.js';
import { useQueuedHistory } from '../outbox/useQueuedHistory.js';
import { useServices } from '../useServices.js';

const EMPTY_DRAFT = { text: '' };

/** A thread's messages, newest first, including those still queued. */
export function useMessages(threadId) {
  const { threads } = useServices();
  const history = useMemo(() => threads.createMessageHistory(threadId), [threads, threadId]);
  return useQueuedHistory(history, useOutboxEntries('messages', { threadId }));
}

export function useMessageComposer(threadId) {
  const { threads } = useServices();
  return useComposer({
    draftKey: `message:${threadId}`,
    emptyDraft: EMPTY_DRAFT,
    maxLength: MESSAGE_MAX_LENGTH,
    send: ({ text }) => threads.sendMessage(threadId, text),
  });
}
