import { describe, expect, test } from '@jest/globals';
import { RECENT_SIGN_IN_MS } from '../../functions/domain/account.js';
import {
  DELETION_RETRY_DELAY_MS,
  MARKER_RETENTION_MS,
  resumeAccountDeletions,
} from '../../functions/src/account/deletionJobs.js';
import { getRecord } from '../../functions/src/core/documents.js';
import { createComment } from '../fixtures/notes.js';
import { createViewing } from '../fixtures/viewings.js';
import { createTestContext } from '../support/context.js';
import { callFunction } from '../support/functions.js';
import { callHandler } from '../support/handlers.js';
import { waitForMail } from '../support/mail.js';
import { createTestUser, getIdToken } from '../support/users.js';
import { waitUntil } from '../support/waitUntil.js';

const INPUT = { confirmation: 'DELETE' };

function getStoredRecord(context, path) {
  return getRecord(context.firestore.doc(path));
}

async function runSweepAfter(context, delayMs) {
  context.setNow(context.getNow() + delayMs);
  await resumeAccountDeletions(context);
}

describe('the request', () => {
  const context = createTestContext({ isIsolated: true });

  async function deleteHostOfViewing(status) {
    const host = await createTestUser(context);
    const tenant = await createTestUser(context, { role: 'tenant' });
    const fields = { hostId: host.userId, tenantIds: [tenant.userId], status };
    const viewing = await createViewing(context, fields);
    await callHandler(context, host, 'deleteMyData', INPUT);
    return { tenant, viewing: await getStoredRecord(context, `viewings/${viewing.id}`) };
  }

  test.each(['delete', '', 'DELETE ME'])(
    'is refused with the confirmation "%s"',
    async (confirmation) => {
      const user = await createTestUser(context);

      await expect(
        callHandler(context, user, 'deleteMyData', { confirmation }),
      ).rejects.toMatchObject({
        code: 'invalid-argument',
      });
    },
  );

  test('is refused when the password was not entered recently', async () => {
    const user = await createTestUser(context);
    const signedInAt = Date.now() - RECENT_SIGN_IN_MS - 1000;

    await expect(
      callHandler(context, { ...user, signedInAt }, 'deleteMyData', INPUT),
    ).rejects.toMatchObject({
      code: 'recent-sign-in-required',
    });
  });

  test('reduces the profile to the time of the request', async () => {
    const user = await createTestUser(context);

    await callHandler(context, user, 'deleteMyData', INPUT);

    expect(await getStoredRecord(context, `users/${user.userId}`)).toEqual({
      id: user.userId,
      deletionRequestedAt: expect.any(Number),
    });
  });

  test('disables the account', async () => {
    const user = await createTestUser(context);

    await callHandler(context, user, 'deleteMyData', INPUT);

    expect((await context.auth.getUser(user.userId)).disabled).toBe(true);
  });

  test('cancels a future viewing', async () => {
    const { viewing } = await deleteHostOfViewing('scheduled');

    expect(viewing).toMatchObject({ status: 'cancelled', cancelReason: 'accountDeleted' });
  });

  test('ends a live viewing', async () => {
    const { viewing } = await deleteHostOfViewing('live');

    expect(viewing.status).toBe('ended');
  });

  test('ends a past tenant’s access to the property', async () => {
    const { tenant, viewing } = await deleteHostOfViewing('ended');

    const accessPath = `propertyAccess/${viewing.propertyId}_${tenant.userId}`;
    expect(await getStoredRecord(context, accessPath)).toBeNull();
  });
});

describe('the sweep', () => {
  async function createErasedUser(options) {
    const context = createTestContext({ isIsolated: true });
    const host = await createTestUser(context);
    const user = await createTestUser(context, { role: 'tenant', ...options });
    const inviteUser = async () => {
      const fields = { hostId: host.userId, invites: [{ email: user.email }] };
      return `invites/${(await createViewing(context, fields)).invites[0].id}`;
    };
    const invitePath = await inviteUser();
    await callHandler(context, user, 'deleteMyData', INPUT);
    await runSweepAfter(context, DELETION_RETRY_DELAY_MS);
    return { context, user, invitePath, inviteUser };
  }

  test('leaves the invites to an address that the account never verified', async () => {
    const { context, user, invitePath } = await createErasedUser({ isEmailVerified: false });

    expect(await getStoredRecord(context, invitePath)).toMatchObject({
      email: user.email,
      status: 'sent',
    });
  });

  test('leaves an invite that was sent to the address after the account had gone', async () => {
    const { context, user, inviteUser } = await createErasedUser();
    const invitePath = await inviteUser();

    await runSweepAfter(context, MARKER_RETENTION_MS);

    expect(await getStoredRecord(context, invitePath)).toMatchObject({
      email: user.email,
      status: 'sent',
    });
  });

  test('keeps the deletion marker until a day has passed', async () => {
    const { context, user } = await createErasedUser();

    await runSweepAfter(context, MARKER_RETENTION_MS - 1);

    expect(await getStoredRecord(context, `users/${user.userId}`)).not.toBeNull();
  });

  test('removes what a request in flight wrote after the erasure', async () => {
    const { context, user } = await createErasedUser();
    const comment = await createComment(context, { viewingId: 'viewing-1', authorId: user.userId });

    await runSweepAfter(context, MARKER_RETENTION_MS);

    expect(await getStoredRecord(context, `comments/${comment.id}`)).toBeNull();
  });
});

describe('the deployed functions', () => {
  const context = createTestContext();

  test('refuse a token that was issued before the deletion', async () => {
    const user = await createTestUser(context);
    const userWithToken = { ...user, idToken: await getIdToken(user) };
    await context.firestore.doc(`users/${user.userId}`).set({ deletionRequestedAt: new Date() });

    await expect(callFunction(userWithToken, 'deleteMyData', INPUT)).rejects.toMatchObject({
      code: 'account-deleted',
    });
  });

  test('erase the account without waiting for the sweep', async () => {
    const user = await createTestUser(context);

    await callFunction(user, 'deleteMyData', INPUT);

    await waitUntil(
      async () =>
        (await getStoredRecord(context, `accountDeletions/${user.userId}`)).state === 'erased',
    );
    await expect(context.auth.getUser(user.userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('e-mail the invitees of a future viewing', async () => {
    const host = await createTestUser(context);
    const tenant = await createTestUser(context, { role: 'tenant' });
    const { property } = await createViewing(context, {
      hostId: host.userId,
      tenantIds: [tenant.userId],
    });

    await callFunction(host, 'deleteMyData', INPUT);

    const mail = await waitForMail(tenant.email, { subject: 'Viewing cancelled' });
    expect(mail.text).toContain(property.title);
  });
});
