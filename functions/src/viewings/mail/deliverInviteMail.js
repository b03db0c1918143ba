import { logger } from 'firebase-functions';
import { getInviteAvailability } from '../../../domain/invites.js';
import { getThumbnailKey } from '../../../domain/storageKeys.js';
import { defineTrigger } from '../../core/definitions.js';
import { getRecord, listRecords } from '../../core/documents.js';
import { settleAll } from '../../core/settleAll.js';
import { sendMail } from '../../mail/sendMail.js';
import { getInviteReference } from '../documents.js';
import { listSuppressedEmails } from '../suppression.js';
import { MAIL_RETRY_DELAY_MS } from './queueInviteMail.js';

const MAX_ATTEMPT_COUNT = 3;
const SWEEP_BATCH_SIZE = 20;

/** Only the first caller that saw `attemptCount` gets the attempt: triggers can fire twice. */
function claimAttempt(context, reference, attemptCount) {
  return context.firestore.runTransaction(async (transaction) => {
    const job = await getRecord(reference, transaction);
    if (job?.attemptCount !== attemptCount) return false;
    transaction.update(reference, {
      attemptCount: attemptCount + 1,
      retryAt: new Date(context.getNow() + MAIL_RETRY_DELAY_MS),
    });
    return true;
  });
}

function setDeliveryState(context, { id, mailJobId }, deliveryState) {
  const reference = getInviteReference(context, id);
  return context.firestore.runTransaction(async (transaction) => {
    const invite = await getRecord(reference, transaction);
    if (invite?.mailJobId === mailJobId) transaction.update(reference, { deliveryState });
  });
}

async function loadCoverPhoto(context, { status, property }) {
  if (status === 'revoked' || !property.coverKey) return null;
  return context.objectStore.get(getThumbnailKey(property.coverKey)).catch((error) => {
    logger.warn(`Sending without the cover ${property.coverKey}`, error);
    return null;
  });
}

async function listRecipientInvites(context, invites) {
  const candidates = invites.filter(
    (invite) =>
      invite.email &&
      !invite.isSuppressed &&
      !invite.tenant?.isDeleted &&
      getInviteAvailability(invite, context.getNow()) !== 'expired',
  );
  const suppressedEmails = await listSuppressedEmails(context, {
    hostId: invites[0].hostId,
    emails: candidates.map((invite) => invite.email),
  });
  return candidates.filter((invite) => !suppressedEmails.includes(invite.email));
}

/** Resolves to each invite's delivery state. A skipped invite counts as sent, to hide a block. */
async function deliverInvites(context, invites) {
  const [{ composeInviteMail }, recipientInvites, photo] = await Promise.all([
    import('./composeInviteMail.js'),
    listRecipientInvites(context, invites),
    loadCoverPhoto(context, invites[0]),
  ]);

  async function sendInviteMail(invite) {
    try {
      await sendMail(context, composeInviteMail(context, { invite, photo }));
      return 'sent';
    } catch (error) {
      logger.warn(`Mail for invite ${invite.id} failed with code ${error.code ?? error.message}`);
      return 'failed';
    }
  }

  return Promise.all(
    invites.map(async (invite) => {
      const state = recipientInvites.includes(invite) ? await sendInviteMail(invite) : 'sent';
      await setDeliveryState(context, invite, state);
      return state;
    }),
  );
}

async function runMailJob(context, { id, attemptCount }) {
  const reference = context.firestore.doc(`inviteMailJobs/${id}`);
  if (!(await claimAttempt(context, reference, attemptCount))) return;

  const invites = await listRecords(
    context.firestore.collection('invites').where('mailJobId', '==', id),
  );
  const unsentInvites = invites.filter((invite) => invite.deliveryState !== 'sent');
  const states = unsentInvites.length > 0 ? await deliverInvites(context, unsentInvites) : [];
  if (!states.includes('failed') || attemptCount + 1 >= MAX_ATTEMPT_COUNT) await reference.delete();
}

/** Sends after the commit, so a slow SMTP server never delays the host. */
export const deliverInviteMail = defineTrigger({
  document: 'inviteMailJobs/{jobId}',
  event: 'created',
  runtimeOptions: { timeoutSeconds: 120 },
  execute: ({ context, after }) => runMailJob(context, after),
});

/** Sweep task: repeats jobs that had a failure, or whose trigger never finished. */
export async function retryInviteMail(context) {
  const jobs = await listRecords(
    context.firestore
      .collection('inviteMailJobs')
      .where('retryAt', '<=', new Date(context.getNow()))
      .limit(SWEEP_BATCH_SIZE),
  );
  await settleAll(jobs.map((job) => runMailJob(context, job)));
}
