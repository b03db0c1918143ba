import { randomUUID } from 'node:crypto';
import { runCallable } from '../../functions/src/core/runCallable.js';
import { functionDefinitions } from '../../functions/src/registry.js';
import { listViewingInvites } from '../../functions/src/viewings/documents.js';
import { getDemoPropertyId } from './demoHomes.js';

export const DEMO_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Runs a callable function in this process, so that `context` can set its clock to the past. */
export function callAs(context, { userId, email }, name, data) {
  const token = { uid: userId, email, email_verified: true };
  return runCallable({ context, name, definition: functionDefinitions[name], token, data });
}

/** Schedules a viewing for `invitees`, of whom `acceptingInvitees` accept. Resolves to its ID. */
export async function scheduleDemoViewing(
  context,
  { home, host, invitees, acceptingInvitees, time },
) {
  const viewingId = randomUUID();
  await callAs(context, host, 'scheduleViewing', {
    viewingId,
    propertyId: getDemoPropertyId(home),
    emails: invitees.map(({ email }) => email),
    timeZone: DEMO_TIME_ZONE,
    ...time,
  });

  const invites = await listViewingInvites(context, viewingId);
  for (const invitee of acceptingInvitees) {
    const { id: inviteId, isSuppressed } = invites.find(({ email }) => email === invitee.email);
    // An invitee who has blocked the host cannot respond.
    if (isSuppressed) continue;
    await callAs(context, invitee, 'respondToInvite', { inviteId, status: 'accepted' });
  }
  return viewingId;
}
