import { countUnreadMessages, getOtherMember } from '../../functions/domain/messages.js';
import { searchItems } from '../../functions/domain/search.js';

function getLatestMessage(thread, entries) {
  const threadEntries = entries.filter((entry) => entry.fields.threadId === thread.id);
  const entry = threadEntries[threadEntries.length - 1];
  const isEntryLatest =
    entry && (entry.status === 'sending' || entry.queuedAt > (thread.lastMessageAt ?? 0));
  if (isEntryLatest) return { ...entry.fields, time: entry.queuedAt };
  return thread.lastMessageAt === null
    ? null
    : { ...thread.lastMessage, time: thread.lastMessageAt };
}

function hasUndeliveredMessage(thread, entries) {
  return entries.some(
    ({ fields, status }) => fields.threadId === thread.id && ['failed', 'refused'].includes(status),
  );
}

/**
 * The rows of the Messages tab, latest first: threads that have a message, sent or queued.
 * `latestMessage` has only `time` when its text went with a deleted account.
 * @param {object|null} options.readTimes Null while loading, when nothing counts as unread.
 */
export function createThreadRows({ threads, entries, readTimes, userId }) {
  return threads
    .map((thread) => ({
      thread,
      member: getOtherMember(thread, userId),
      latestMessage: getLatestMessage(thread, entries),
      hasUndelivered: hasUndeliveredMessage(thread, entries),
      unreadCount: readTimes ? countUnreadMessages(thread, userId, readTimes[thread.id]) : 0,
    }))
    .filter((row) => row.latestMessage !== null)
    .sort((first, second) => second.latestMessage.time - first.latestMessage.time);
}

export function searchThreadRows(rows, searchText) {
  return searchItems(rows, searchText, ({ member, thread: { property }, latestMessage }) =>
    [member.displayName, property.title, property.addressText, latestMessage.body].join(' '),
  );
}
