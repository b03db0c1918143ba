import { createStore } from 'zustand/vanilla';
import { attemptWrite } from './attemptWrite.js';
import {
  applyAttemptResult,
  countUnsentEntries,
  createEntry,
  getGroupHeads,
  isSameDocument,
  resetAttempts,
  RETRY_DELAYS_MS,
} from './entries.js';
import { createEntryStore } from './entryStore.js';

/**
 * The queue of comments, captures, answers, ratings and messages; a store of
 * `{ entries, isRestored }`.
 * @param {object} options
 * @param {(entry: object, signal: AbortSignal) => Promise<void>} options.writeEntry Must be
 *   idempotent: an entry whose response was lost is written again.
 */
export function createOutbox({ storage, network, writeEntry, createId }) {
  const entryStore = createEntryStore(storage);
  const unsent = createStore(() => ({ count: 0 }));
  const activeGroupIds = new Set();
  let unsubscribeFromNetwork = null;
  let networkChangeCount = 0;
  let timer = null;

  function setTimer(delayMs) {
    clearTimeout(timer);
    if (unsubscribeFromNetwork) timer = setTimeout(resumeQueue, delayMs);
  }

  function handleStorageError(error) {
    console.error('The outbox could not be stored; its last change will be repeated', error);
    setTimer(RETRY_DELAYS_MS[0]);
  }

  function updateInBackground(getNextEntries) {
    entryStore.update(getNextEntries).then(sendDueEntries, handleStorageError);
  }

  function resumeQueue() {
    updateInBackground((entries) =>
      entries.filter((entry) => entry.status !== 'sent' || entry.dueAt > Date.now()),
    );
  }

  async function sendEntry(entry) {
    activeGroupIds.add(entry.groupId);
    try {
      const initialNetworkChangeCount = networkChangeCount;
      const error = await attemptWrite({ writeEntry, network, entry });
      // An attempt counts only if the device stayed online, on one connection.
      if (error?.code === 'network' && networkChangeCount !== initialNetworkChangeCount) return;
      await entryStore.update((entries) =>
        applyAttemptResult(entries, { entryId: entry.entryId, error, now: Date.now() }),
      );
    } finally {
      activeGroupIds.delete(entry.groupId);
    }
  }

  function sendDueEntries() {
    if (!unsubscribeFromNetwork || !network.getState().isOnline) return;
    const now = Date.now();
    const { entries } = entryStore.getState();
    const dueTimes = entries.filter(({ status }) => status === 'sent').map(({ dueAt }) => dueAt);

    for (const entry of getGroupHeads(entries)) {
      if (activeGroupIds.has(entry.groupId)) continue;
      if (entry.dueAt > now) dueTimes.push(entry.dueAt);
      else sendEntry(entry).then(sendDueEntries, handleStorageError);
    }
    if (dueTimes.length > 0) setTimer(Math.min(...dueTimes) - now);
  }

  function handleNetworkState(state, previousState) {
    const isUnchanged =
      state.isOnline === previousState.isOnline &&
      state.connectionCount === previousState.connectionCount;
    if (isUnchanged) return;
    networkChangeCount += 1;
    if (state.isOnline) updateInBackground((entries) => entries.map(resetAttempts));
  }

  function getEntry(entryId) {
    return entryStore.getState().entries.find((entry) => entry.entryId === entryId);
  }

  /** Resolves once `write` is stored on the device. It replaces a queued write of its document. */
  async function enqueue(write) {
    await entryStore.update((entries) => [
      ...entries.filter((entry) => !isSameDocument(entry, write)),
      createEntry(write, { entryId: createId(), now: Date.now() }),
    ]);
    sendDueEntries();
  }

  entryStore.subscribe(({ entries }) => {
    unsent.setState({ count: countUnsentEntries(entries) });
  });

  return {
    getState: entryStore.getState,
    subscribe: entryStore.subscribe,
    unsent,
    getEntry,
    enqueue,

    /** Queues a failed entry again, behind those that are sending. */
    async retry(entryId) {
      const entry = getEntry(entryId);
      if (entry?.status === 'failed') await enqueue(entry);
    },

    /** Keeps `write` on the device without an attempt, because the rules would deny it. */
    addRefused(write) {
      const entry = createEntry(write, { entryId: createId(), now: Date.now() });
      return entryStore.update((entries) => [
        ...entries.filter((other) => !isSameDocument(other, write)),
        { ...entry, status: 'refused' },
      ]);
    },

    discard(entryId) {
      return entryStore.update((entries) => entries.filter((entry) => entry.entryId !== entryId));
    },

    /** Undoes the `discard` of a failed or refused entry, unless a newer write has replaced it. */
    restore(entry) {
      return entryStore.update((entries) =>
        entries.some((other) => isSameDocument(other, entry)) ? entries : [...entries, entry],
      );
    },

    start() {
      unsubscribeFromNetwork = network.subscribe(handleNetworkState);
      resumeQueue();
    },

    stop() {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = null;
      clearTimeout(timer);
      entryStore.close();
    },
  };
}
