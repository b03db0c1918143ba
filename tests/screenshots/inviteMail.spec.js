import { createViewing, getInviteLink } from '../fixtures/viewings.js';
import { createSampleHome, getNoonInDays } from '../fixtures/sampleViewings.js';
import { captureScreen } from '../support/browser/captureScreen.js';
import { test } from '../support/browser/test.js';
import { callFunction } from '../support/functions.js';
import { waitForMail } from '../support/mail.js';
import { createTestUser, createUniqueEmail } from '../support/users.js';

test('invite e-mails', async ({ server, page }) => {
  const host = await createTestUser(server, { displayName: 'Imogen Hale' });
  const property = await createSampleHome(server, { home: 'mews', ownerId: host.userId });
  const [email, revokedEmail] = [createUniqueEmail('anya'), createUniqueEmail('joel')];
  const { id: viewingId, invites } = await createViewing(server, {
    hostId: host.userId,
    property,
    startsAt: getNoonInDays(3),
    invites: [{ email: revokedEmail }],
  });

  async function captureMail(name, address, subject) {
    await page.setContent((await waitForMail(address, { subject })).html);
    await captureScreen(page, `mail-viewing-${name}`);
  }

  await callFunction(host, 'sendInvites', { viewingId, emails: [email] });
  await captureMail('invited', email, 'Invitation to view');
  await callFunction(host, 'revokeInvite', { inviteId: invites[0].id });
  await captureMail('revoked', revokedEmail, 'Invitation withdrawn');
  const time = { startsAt: getNoonInDays(4), durationMin: 45, timeZone: 'Europe/London' };
  await callFunction(host, 'rescheduleViewing', { viewingId, ...time });
  await captureMail('rescheduled', email, 'New time');
  await callFunction(host, 'cancelViewing', { viewingId });
  await captureMail('cancelled', email, 'Viewing cancelled');
});

test('link pages', async ({ server, page }) => {
  await page.goto(getInviteLink(server, 'any-invite'));
  await captureScreen(page, 'link-page-invite');
  await page.goto(`${server.config.linkOrigin}/open`);
  await captureScreen(page, 'link-page-open');
  await page.goto(`${server.config.linkOrigin}/invite`);
  await captureScreen(page, 'link-page-not-found');
});
