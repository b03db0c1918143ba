import { useEffect, useState } from 'react';
import { useServices } from '../useServices.js';
import { useReadTimes } from './useReadTimes.js';

/** Marks the messages of `senderId` as read while the screen is focused and the app is in front. */
export function useReadMarker({ threadId, senderId, messages, isFocused }) {
  const { threads, adapters } = useServices();
  const readTimes = useReadTimes();
  const [isForeground, setIsForeground] = useState(true);
  const latestTime = messages.find((message) => message.senderId === senderId)?.createdAt ?? 0;
  const hasUnread = readTimes !== null && latestTime > (readTimes[threadId] ?? 0);
  const shouldMark = hasUnread && isFocused && isForeground;

  useEffect(
    () => adapters.subscribeToAppState((state) => setIsForeground(state.isForeground)),
    [adapters],
  );

  useEffect(() => {
    if (!shouldMark) return;
    threads.markThreadRead(threadId, latestTime).catch((error) => {
      console.warn(`The read marker of thread ${threadId} was not saved`, error);
    });
  }, [shouldMark, threads, threadId, latestTime]);
}
