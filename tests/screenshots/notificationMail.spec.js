import { UNREAD_MESSAGE_DELAY_MS } from '../../functions/domain/notifications.js';
import { getReportId } from '../../functions/domain/reports.js';
import { queueNotification } from '../../functions/src/notifications/notificationQueue.js';
import { finishViewing } from '../../functions/src/viewings/endViewing.js';
import { runPendingReports } from '../fixtures/account.js';
import { createComment, createFeedback, createMessage, createThread } from '../fixtures/notes.js';
import { createUsers, runSweepAfter } from '../fixtures/notifications.js';
import { createViewing } from '../fixtures/viewings.js';
import { createSampleHome } from '../fixtures/sampleViewings.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/test.js';
import { listMail } from '../support/mail.js';
import { createTestUser } from '../support/users.js';

test('notification e-mails', async ({ page }) => {
  const { context, landlord, tenant } = await createUsers({ tenantName: 'Anya Brandt' });
  const [hostId, tenantId] = [landlord.userId, tenant.userId];
  const otherTenant = await createTestUser(context, { role: 'tenant' });
  const property = await createSampleHome(context, { home: 'mews', ownerId: hostId });
  const {
    id: viewingId,
    propertyId,
    invites,
  } = await createViewing(context, {
    hostId,
    property,
    status: 'live',
    tenantIds: [tenantId, otherTenant.userId],
    invites: [
      { tenantId: (await createTestUser(context, { role: 'tenant' })).userId, status: 'declined' },
    ],
  });
  await createComment(context, { viewingId, authorId: tenantId });
  await createFeedback(context, { viewingId, tenantId, propertyId });
  await finishViewing(context, viewingId);
  await runPendingReports(context);
  const { id: threadId } = await createThread(context, { landlordId: hostId, tenantId });
  await createMessage(context, {
    threadId,
    senderId: tenantId,
    body: 'I loved the kitchen. When is the worktop being replaced?',
  });

  async function captureMail(name, recipient, kind, documentId) {
    await queueNotification(context, { kind, recipientId: recipient.userId, documentId });
    await runSweepAfter(context, UNREAD_MESSAGE_DELAY_MS);
    await page.setContent((await listMail(recipient.email)).at(-1).html);
    await captureScreen(page, `mail-${name}`);
  }

  await captureMail('invite-accepted', landlord, 'inviteReply', invites[0].id);
  await captureMail('invite-declined', landlord, 'inviteReply', invites[2].id);
  await captureMail('report-tenant', tenant, 'tenantReport', getReportId(viewingId, tenantId));
  await captureMail('report-host', landlord, 'hostReports', viewingId);
  await captureMail('unread-message', landlord, 'unreadMessages', threadId);
});
