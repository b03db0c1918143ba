import { randomUUID } from 'node:crypto';
import { AppError } from '../../domain/errors.js';
import { deleteDocuments, getRecord } from '../core/documents.js';
import { getViewingReference } from '../viewings/documents.js';
import { createIceServers } from './iceServers.js';

const CALL_COLLECTIONS = ['sessions', 'signals', 'presence'];

/**
 * Writes the user's call session, which replaces that of any other device, and returns the video
 * token. The transaction keeps a concurrent revocation or End from leaving a session behind.
 * @returns {Promise<{sessionId: string, hostId: string, iceServers: object[]}>}
 */
export async function createCallSession(context, { viewingId, userId }) {
  const viewingReference = getViewingReference(context, viewingId);
  const sessionId = randomUUID();
  const now = context.getNow();

  const hostId = await context.firestore.runTransaction(async (transaction) => {
    const viewing = await getRecord(viewingReference, transaction);
    if (viewing?.status !== 'live' || !viewing.participantIds.includes(userId)) {
      throw new AppError('call-closed', `Viewing ${viewingId} is not live for user ${userId}`);
    }
    const sessionReference = viewingReference.collection('sessions').doc(userId);
    transaction.set(sessionReference, { sessionId, createdAt: new Date(now) });
    return viewing.hostId;
  });

  return { sessionId, hostId, iceServers: createIceServers(context.config.relay, { userId, now }) };
}

/** Disconnects one tenant: every other device closes its link when the session disappears. */
export async function deleteCallSession(context, { viewingId, userId }) {
  const viewingReference = getViewingReference(context, viewingId);
  const signals = viewingReference.collection('signals');
  // The session goes first, because the rules accept writes for as long as it exists.
  await viewingReference.collection('sessions').doc(userId).delete();
  await Promise.all([
    viewingReference.collection('presence').doc(userId).delete(),
    deleteDocuments(signals.where('senderId', '==', userId)),
    deleteDocuments(signals.where('recipientId', '==', userId)),
  ]);
}

/** Disconnects everyone, and removes the signals, which contain IP addresses. */
export async function deleteCallDocuments(context, viewingId) {
  const viewingReference = getViewingReference(context, viewingId);
  await Promise.all(
    CALL_COLLECTIONS.map((name) => deleteDocuments(viewingReference.collection(name))),
  );
}
