import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { idSchema } from '../../domain/schemas.js';
import { deleteCallDocuments } from '../call/sessions.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';
import { queueReports } from '../reports/queueReports.js';
import {
  getHostedRecord,
  getInviteReference,
  getViewingReference,
  listViewingInvites,
} from './documents.js';

/** Ends the viewing if it is live, and queues its reports in the same transaction. */
export async function finishViewing(context, viewingId) {
  const reference = getViewingReference(context, viewingId);

  const isEnded = await context.firestore.runTransaction(async (transaction) => {
    const viewing = await getRecord(reference, transaction);
    if (viewing?.status !== 'live') return viewing?.status === 'ended';

    const [invites, hostPresence] = await Promise.all([
      listViewingInvites(context, viewingId, transaction),
      getRecord(reference.collection('presence').doc(viewing.hostId), transaction),
    ]);
    const endedAt = context.getNow();
    const changes = { status: 'ended', shownRooms: hostPresence?.shownRooms ?? [] };

    transaction.update(reference, { ...changes, endedAt: new Date(endedAt) });
    for (const invite of invites) {
      transaction.update(getInviteReference(context, invite.id), { viewingStatus: 'ended' });
    }
    queueReports(context, transaction, { ...viewing, ...changes, endedAt });
    return true;
  });

  if (isEnded) await deleteCallDocuments(context, viewingId);
}

export const endViewing = defineCallable({
  inputSchema: z.strictObject({ viewingId: idSchema }),

  async execute({ context, caller, input: { viewingId } }) {
    const { status } = await getHostedRecord(
      getViewingReference(context, viewingId),
      caller.userId,
    );
    if (status !== 'live' && status !== 'ended') {
      throw new AppError('viewing-not-live', `Viewing ${viewingId} is ${status}, not live`);
    }
    await finishViewing(context, viewingId);
  },
});
