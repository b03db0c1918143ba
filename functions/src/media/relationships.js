import { getRecord, listRecords } from '../core/documents.js';

function memoizeByArgument(load) {
  const results = new Map();
  return (argument) => {
    if (!results.has(argument)) results.set(argument, load(argument));
    return results.get(argument);
  };
}

/** Reads what connects `caller` to other users, each at most once for a whole batch of keys. */
export function createRelationshipReader({ firestore }, caller) {
  const invites = firestore.collection('invites');
  const threads = firestore.collection('threads');

  /** The invites and threads that the caller can read and whose landlord is `landlordId`. */
  async function listLandlordRecords(landlordId) {
    const hostInvites = invites.where('hostId', '==', landlordId);
    const addressInvites = hostInvites
      .where('email', '==', caller.email)
      .where('isSuppressed', '==', false);
    const queries = [
      hostInvites.where('tenantId', '==', caller.userId),
      ...(caller.isEmailVerified ? [addressInvites] : []),
      threads.where('landlordId', '==', landlordId).where('tenantId', '==', caller.userId),
    ];
    const results = await Promise.all(
      queries.map((query) => listRecords(query.select('property'))),
    );
    return results.flat();
  }

  async function isLandlordOf(tenantId) {
    const queries = [
      invites.where('hostId', '==', caller.userId).where('tenantId', '==', tenantId),
      threads.where('landlordId', '==', caller.userId).where('tenantId', '==', tenantId),
    ];
    const snapshots = await Promise.all(queries.map((query) => query.select().limit(1).get()));
    return snapshots.some((snapshot) => !snapshot.empty);
  }

  return {
    userId: caller.userId,
    getDocument: memoizeByArgument((path) => getRecord(firestore.doc(path))),
    listLandlordRecords: memoizeByArgument(listLandlordRecords),
    isLandlordOf: memoizeByArgument(isLandlordOf),
  };
}
