import { arrayUnion, collection, doc, onSnapshot, query, setDoc, where } from 'firebase/firestore';
import { toRecord } from '../../../functions/domain/records.js';
import { toAppError } from '../core/errors.js';
import { createRoster } from './roster.js';

/**
 * Opens the signalling channel of one call session.
 * Writes use `setDoc`, which waits out an outage. One that lands after its session was replaced is
 * denied by the rules, so it cannot disturb a later call.
 */
export function openFirestoreChannel(firestore, { roomName, userId, token, listeners }) {
  const getCollection = (name) => collection(firestore, 'viewings', roomName, name);
  const handleError = (error) => listeners.onError(toAppError(error));
  const records = { sessions: null, presences: null };

  function subscribeToRecords(target, onRecords) {
    let hasServerResult = false;
    const handleSnapshot = (snapshot) => {
      // Until the server responds, the SDK reports its partial cache, which lacks this session.
      const isFirstServerResult = !hasServerResult && !snapshot.metadata.fromCache;
      hasServerResult ||= isFirstServerResult;
      if (isFirstServerResult || (hasServerResult && snapshot.docChanges().length > 0)) {
        onRecords(snapshot.docs.map(toRecord));
      }
    };
    return onSnapshot(target, { includeMetadataChanges: true }, handleSnapshot, handleError);
  }

  function updateRoster(changedRecords) {
    Object.assign(records, changedRecords);
    if (records.sessions && records.presences) {
      listeners.onRoster(createRoster({ ...records, hostId: token.hostId }));
    }
  }

  async function writeDocument(collectionName, documentId, fields) {
    try {
      await setDoc(doc(getCollection(collectionName), documentId), fields, { merge: true });
    } catch (error) {
      // A denial means that the session is over, and the sessions listener reports the reason.
      if (error.code !== 'permission-denied') handleError(error);
    }
  }

  const unsubscribers = [
    subscribeToRecords(
      query(getCollection('signals'), where('recipientId', '==', userId)),
      listeners.onSignals,
    ),
    subscribeToRecords(getCollection('sessions'), (sessions) => updateRoster({ sessions })),
    subscribeToRecords(getCollection('presence'), (presences) => updateRoster({ presences })),
  ];

  return {
    sendSignal: (recipient, signal) =>
      writeDocument('signals', `${userId}_${recipient.userId}`, {
        ...signal,
        senderId: userId,
        senderSessionId: token.sessionId,
        recipientId: recipient.userId,
        recipientSessionId: recipient.sessionId,
      }),

    /** Resolves once the server has responded. Only the host passes `currentRoomTag`. */
    publishPresence: (presence) =>
      writeDocument('presence', userId, {
        ...presence,
        ...(presence.currentRoomTag && { shownRooms: arrayUnion(presence.currentRoomTag) }),
        sessionId: token.sessionId,
      }),

    close: () => unsubscribers.forEach((unsubscribe) => unsubscribe()),
  };
}
