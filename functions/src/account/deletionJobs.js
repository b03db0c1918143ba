import { DAY_MS, MINUTE_MS } from '../../domain/time.js';
import { defineTrigger } from '../core/definitions.js';
import { getRecord, listRecords } from '../core/documents.js';
import { settleAll } from '../core/settleAll.js';
import { anonymizeReceivedInvites, anonymizeSentInvites } from './anonymizeInvites.js';
import { anonymizeReports } from './anonymizeReports.js';
import { anonymizeThreads } from './anonymizeThreads.js';
import { anonymizeViewings } from './anonymizeViewings.js';
import { closeAccount, ignoreMissingAccount } from './closeAccount.js';
import { deleteOwnedData } from './deleteOwnedData.js';

/** Longer than a function can run, so that two attempts never overlap. */
export const DELETION_RETRY_DELAY_MS = 10 * MINUTE_MS;
/** The `users` document outlives every ID token, because it is what makes the rules refuse them. */
export const MARKER_RETENTION_MS = DAY_MS;
const MAIL_WAIT_MS = MINUTE_MS;
const SWEEP_BATCH_SIZE = 10;

/**
 * `accountDeletions/<userId>` is `{ email, state, dueAt }`. Its state goes from `requested` through
 * `closed` to `erased`, and the sweep runs it at `dueAt`.
 */
export function getDeletionReference({ firestore }, userId) {
  return firestore.doc(`accountDeletions/${userId}`);
}

function claimJob(context, { id, dueAt }) {
  const reference = getDeletionReference(context, id);
  return context.firestore.runTransaction(async (transaction) => {
    const job = await getRecord(reference, transaction);
    if (job?.dueAt !== dueAt) return null;
    transaction.update(reference, { dueAt: new Date(context.getNow() + DELETION_RETRY_DELAY_MS) });
    return job;
  });
}

/** Every step is safe to repeat. Resolves to whether nothing is left. */
async function eraseAccount(context, { id: userId, email }) {
  await closeAccount(context, { userId, email });
  await anonymizeThreads(context, userId);
  await anonymizeViewings(context, userId);
  await anonymizeReports(context, userId);
  await anonymizeReceivedInvites(context, { userId, email });
  await deleteOwnedData(context, userId);

  // Once the account is gone its address can register again, and later invites are that account's.
  await getDeletionReference(context, userId).update({ email: null });
  await context.auth.deleteUser(userId).catch(ignoreMissingAccount);
  return anonymizeSentInvites(context, userId);
}

/** An erased job runs once more, for whatever a request that was in flight wrote afterwards. */
async function runJob(context, dueJob) {
  const job = await claimJob(context, dueJob);
  if (!job) return;

  const { firestore, getNow } = context;
  const reference = getDeletionReference(context, job.id);
  if (!(await eraseAccount(context, job))) {
    await reference.update({ dueAt: new Date(getNow() + MAIL_WAIT_MS) });
  } else if (job.state !== 'erased') {
    await reference.update({ state: 'erased', dueAt: new Date(getNow() + MARKER_RETENTION_MS) });
  } else {
    await firestore
      .batch()
      .delete(reference)
      .delete(firestore.doc(`users/${job.id}`))
      .commit();
  }
}

export const eraseClosedAccount = defineTrigger({
  document: 'accountDeletions/{userId}',
  event: 'updated',
  runtimeOptions: { timeoutSeconds: 540 },

  async execute({ context, before, after }) {
    if (before.state === 'requested' && after.state === 'closed') await runJob(context, after);
  },
});

/** Sweep task: finishes interrupted deletions, and removes the markers of finished ones. */
export async function resumeAccountDeletions(context) {
  const dueJobs = await listRecords(
    context.firestore
      .collection('accountDeletions')
      .where('dueAt', '<=', new Date(context.getNow()))
      .limit(SWEEP_BATCH_SIZE),
  );
  await settleAll(dueJobs.map((job) => runJob(context, job)));
}
