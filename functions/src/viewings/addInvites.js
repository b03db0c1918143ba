import { randomUUID } from 'node:crypto';
import { AppError } from '../../domain/errors.js';
import { MAX_INVITEE_COUNT } from '../../domain/viewings.js';
import { createInviteDocument, getInviteReference } from './documents.js';
import { consumeMailQuota, queueInviteMail } from './mail/queueInviteMail.js';
import { listSuppressedEmails } from './suppression.js';

/** Checks `emails` and charges the host's quota. Returns the `invitees` for `addInvites`. */
export async function prepareInvitees(context, caller, emails) {
  if (emails.includes(caller.email)) {
    throw new AppError('self-invite', `emails contains the address of host ${caller.userId}`);
  }
  const [suppressedEmails] = await Promise.all([
    listSuppressedEmails(context, { hostId: caller.userId, emails }),
    consumeMailQuota(context, caller.userId, emails.length),
  ]);
  return emails.map((email) => ({ email, isSuppressed: suppressedEmails.includes(email) }));
}

/**
 * Writes an invite and queues its e-mail for each invitee who has no current invite.
 * Returns the viewing's new `inviteCount`.
 */
export function addInvites(context, transaction, { viewing, existingInvites, invitees }) {
  const currentInvites = existingInvites.filter((invite) => invite.status !== 'revoked');
  const newInvitees = invitees.filter(
    ({ email }) => !currentInvites.some((invite) => invite.email === email),
  );
  const inviteCount = currentInvites.length + newInvitees.length;
  if (inviteCount > MAX_INVITEE_COUNT) {
    throw new AppError('too-many-invitees', `inviteCount ${inviteCount} > ${MAX_INVITEE_COUNT}`);
  }
  if (newInvitees.length === 0) return inviteCount;

  const mailFields = queueInviteMail(context, transaction, 'invited');
  for (const invitee of newInvitees) {
    // Reusing a revoked invite keeps its calendar sequence rising.
    const inviteId = existingInvites.find(({ email }) => email === invitee.email)?.id;
    transaction.set(
      getInviteReference(context, inviteId ?? randomUUID()),
      { ...createInviteDocument({ viewing, ...invitee, now: context.getNow() }), ...mailFields },
      { merge: true },
    );
  }
  return inviteCount;
}
