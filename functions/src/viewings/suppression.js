import { getRecord } from '../core/documents.js';
import { hasBlocked } from '../messages/blocks.js';

async function isSuppressedAccount(context, userId, hostId) {
  const [user, isBlocked] = await Promise.all([
    getRecord(context.firestore.doc(`users/${userId}`)),
    hasBlocked(context, { blockerId: userId, blockedId: hostId }),
  ]);
  return isBlocked || Boolean(user?.deletionRequestedAt);
}

/** Returns those of `emails` whose account has blocked the host or is being deleted. */
export async function listSuppressedEmails(context, { hostId, emails }) {
  if (emails.length === 0) return [];
  const { users } = await context.auth.getUsers(emails.map((email) => ({ email })));
  const results = await Promise.all(
    users.map((account) => isSuppressedAccount(context, account.uid, hostId)),
  );
  return users.filter((_, index) => results[index]).map((account) => account.email.toLowerCase());
}
