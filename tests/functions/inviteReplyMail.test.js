import { describe, expect, test } from '@jest/globals';
import { listRecords } from '../../functions/src/core/documents.js';
import { consumeRateLimit } from '../../functions/src/core/rateLimit.js';
import {
  NOTIFICATION_RATE_LIMIT,
  NOTIFICATION_RETRY_DELAY_MS,
} from '../../functions/src/notifications/notificationQueue.js';
import { notifyInviteReply } from '../../functions/src/notifications/triggers.js';
import {
  createUsers,
  disableSetting,
  listSubjects,
  runSweepAfter,
  runWithTrigger,
} from '../fixtures/notifications.js';
import { createViewing } from '../fixtures/viewings.js';
import { callFunction } from '../support/functions.js';
import { callHandler } from '../support/handlers.js';
import { listMail, setMailBehavior, waitForMail } from '../support/mail.js';

async function createOpenInvite({ context, landlord, tenant }) {
  const fields = { hostId: landlord.userId, invites: [{ email: tenant.email }] };
  return (await createViewing(context, fields)).invites[0];
}

describe('an invite reply', () => {
  async function replyToInvite(users, status = 'accepted') {
    const { context, tenant } = users;
    const { id: inviteId } = await createOpenInvite(users);
    await runWithTrigger(context, notifyInviteReply, `invites/${inviteId}`, () =>
      callHandler(context, tenant, 'respondToInvite', { inviteId, status }),
    );
  }

  test('reaches the host through the deployed trigger', async () => {
    const users = await createUsers({ isIsolated: false });
    const { id: inviteId } = await createOpenInvite(users);

    await callFunction(users.tenant, 'respondToInvite', { inviteId, status: 'accepted' });

    const mail = await waitForMail(users.landlord.email);
    expect(mail.subject).toMatch(/^Tom Okafor accepted your invitation/);
  });

  test('has “declined” in its subject when the invitee declines', async () => {
    const users = await createUsers();

    await replyToInvite(users, 'declined');

    expect(await listSubjects(users.landlord)).toEqual([
      expect.stringContaining('Tom Okafor declined'),
    ]);
  });

  test('is not e-mailed when the host has turned it off', async () => {
    const users = await createUsers();
    await disableSetting(users.context, users.landlord, 'inviteReplies');

    await replyToInvite(users);

    expect(await listSubjects(users.landlord)).toEqual([]);
  });

  test('keeps a name with markup and a line break as text', async () => {
    const users = await createUsers({ tenantName: '<b>Tom</b>\r\nBcc: other@example.test' });

    await replyToInvite(users);

    const [mail] = await listMail(users.landlord.email);
    expect(mail.html).toContain('&lt;b&gt;Tom&lt;/b&gt;');
    expect(mail.subject).toMatch(/^<b>Tom<\/b> +Bcc: other@example.test accepted/);
    expect(mail.recipients).toEqual([users.landlord.email]);
  });

  test('is sent by the sweep after the mail server refused it', async () => {
    const users = await createUsers();
    await setMailBehavior(users.landlord.email, { isRefused: true });
    await replyToInvite(users);
    await setMailBehavior(users.landlord.email, {});

    await runSweepAfter(users.context, NOTIFICATION_RETRY_DELAY_MS);

    expect(await listSubjects(users.landlord)).toHaveLength(1);
  });

  test('is dropped at the third refusal', async () => {
    const users = await createUsers();
    const listJobs = () => listRecords(users.context.firestore.collection('notifications'));
    await setMailBehavior(users.landlord.email, { isRefused: true });
    await replyToInvite(users);
    await runSweepAfter(users.context, NOTIFICATION_RETRY_DELAY_MS);
    expect(await listJobs()).toMatchObject([{ attemptCount: 2 }]);

    await runSweepAfter(users.context, NOTIFICATION_RETRY_DELAY_MS);

    expect(await listJobs()).toEqual([]);
  });

  test('is not e-mailed beyond the recipient’s daily limit', async () => {
    const users = await createUsers();
    await consumeRateLimit(users.context, {
      ...NOTIFICATION_RATE_LIMIT,
      userId: users.landlord.userId,
      count: NOTIFICATION_RATE_LIMIT.maxCount,
    });

    await replyToInvite(users);

    expect(await listSubjects(users.landlord)).toEqual([]);
  });
});
