import { logger } from 'firebase-functions/logger';
import { z } from 'zod';
import { deletionConfirmationSchema, RECENT_SIGN_IN_MS } from '../../domain/account.js';
import { AppError } from '../../domain/errors.js';
import { defineCallable } from '../core/definitions.js';
import { closeAccount } from './closeAccount.js';
import { DELETION_RETRY_DELAY_MS, getDeletionReference } from './deletionJobs.js';

/** Closes the caller's account and queues the erasure of their data. */
export const deleteMyData = defineCallable({
  inputSchema: z.strictObject({ confirmation: deletionConfirmationSchema }),

  async execute({ context, caller }) {
    const { firestore } = context;
    const { userId, authenticatedAt } = caller;
    const now = context.getNow();
    if (!(authenticatedAt >= now - RECENT_SIGN_IN_MS)) {
      throw new AppError(
        'recent-sign-in-required',
        `authenticatedAt ${authenticatedAt} is more than ${RECENT_SIGN_IN_MS} ms before ${now}`,
      );
    }

    // Invites to an unverified address may be meant for somebody else, so they stay.
    const email = caller.isEmailVerified ? caller.email : null;
    const jobReference = getDeletionReference(context, userId);
    const dueAt = new Date(now + DELETION_RETRY_DELAY_MS);
    // Unlike a batch, a transaction is retried when the result of its commit is unknown.
    await firestore.runTransaction(async (transaction) => {
      transaction.set(firestore.doc(`users/${userId}`), { deletionRequestedAt: new Date(now) });
      transaction.set(jobReference, { email, state: 'requested', dueAt });
    });

    // The request is now recorded and cannot be repeated, so a failure is left to the erasure.
    await closeAccount(context, { userId, email }).catch((error) =>
      logger.error(`Closing account ${userId} failed`, error),
    );
    await jobReference.update({ state: 'closed' });
  },
});
