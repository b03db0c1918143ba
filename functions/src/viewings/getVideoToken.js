import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { getJoinWindow, getLobbyOpensAt } from '../../domain/viewings.js';
import { createCallSession } from '../call/sessions.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';
import { assertViewingOpen } from './assertions.js';
import { getInviteReference, getViewingReference, listViewingInvites } from './documents.js';
import { createViewingHistory } from './viewingHistory.js';

async function getJoinableViewing(context, { viewingId, userId }, transaction) {
  const viewing = await getRecord(getViewingReference(context, viewingId), transaction);
  if (!viewing?.participantIds.includes(userId)) {
    throw new AppError('invite-only', `User ${userId} is not a participant of ${viewingId}`);
  }

  const now = context.getNow();
  assertViewingOpen(viewing, now);
  if (getJoinWindow(viewing, now) === 'early') {
    const opensAt = getLobbyOpensAt(viewing);
    throw new AppError('lobby-not-open', `Joining opens at ${opensAt}, now is ${now}`, { opensAt });
  }
  if (viewing.status === 'scheduled' && viewing.hostId !== userId) {
    throw new AppError('host-not-joined', `The host has not started viewing ${viewingId}`);
  }
  return viewing;
}

function startViewing(context, participant, history) {
  const { viewingId } = participant;
  return context.firestore.runTransaction(async (transaction) => {
    const viewing = await getJoinableViewing(context, participant, transaction);
    if (viewing.status === 'live') return;

    const invites = await listViewingInvites(context, viewingId, transaction);
    transaction.update(getViewingReference(context, viewingId), {
      ...history,
      status: 'live',
      startedAt: new Date(context.getNow()),
    });
    for (const invite of invites) {
      transaction.update(getInviteReference(context, invite.id), {
        viewingStatus: 'live',
        property: history.property,
      });
    }
  });
}

function recordAttendance(context, participant) {
  return context.firestore.runTransaction(async (transaction) => {
    await getJoinableViewing(context, participant, transaction);
    transaction.update(getViewingReference(context, participant.viewingId), {
      joinedTenantIds: FieldValue.arrayUnion(participant.userId),
    });
  });
}

/** Admits the host or an accepted invitee to the call. The host's first join starts the viewing. */
export const getVideoToken = defineCallable({
  inputSchema: z.strictObject({ viewingId: idSchema }),

  async execute({ context, caller: { userId }, input: { viewingId } }) {
    const participant = { viewingId, userId };
    const viewing = await getJoinableViewing(context, participant);

    if (viewing.status === 'scheduled') {
      await startViewing(context, participant, await createViewingHistory(context, viewing));
    } else if (viewing.hostId !== userId && !viewing.joinedTenantIds.includes(userId)) {
      await recordAttendance(context, participant);
    }
    return createCallSession(context, participant);
  },
});
