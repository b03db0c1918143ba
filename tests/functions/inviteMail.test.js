import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, test } from '@jest/globals';
import nodemailer from 'nodemailer';
import {
  deliverInviteMail,
  retryInviteMail,
} from '../../functions/src/viewings/mail/deliverInviteMail.js';
import { MAIL_RETRY_DELAY_MS } from '../../functions/src/viewings/mail/queueInviteMail.js';
import { getInviteLink } from '../fixtures/viewings.js';
import { createViewingTestbed, NOW } from '../fixtures/viewingTestbed.js';
import { listMail, setMailBehavior } from '../support/mail.js';
import { createUniqueEmail } from '../support/users.js';

async function scheduleViewing(testbed, overrides) {
  const input = testbed.createScheduleInput(overrides);
  await testbed.callAsHost('scheduleViewing', input);
  const invites = await testbed.listInvites(input.viewingId);
  return invites.find((invite) => invite.email === input.emails[0]);
}

function getCalendarLines(mail) {
  const { content } = mail.attachments.find(({ filename }) => filename === 'viewing.ics');
  return content.replace(/\r?\n[ \t]/g, '').split(/\r?\n/);
}

/** Delivers through an SMTP server that drops every connection. */
async function deliverDuringOutage(testbed) {
  const server = createServer((socket) => socket.end('421 Service not available\r\n'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const mailTransport = nodemailer.createTransport({
    host: '127.0.0.1',
    port: server.address().port,
  });
  await testbed.deliverMail({ ...testbed.context, mailTransport });
  server.close();
}

describe('content', () => {
  test('gives the property, the time with its zone and the link in both parts', async () => {
    const testbed = await createViewingTestbed();
    const invite = await scheduleViewing(testbed);

    await testbed.deliverMail();

    const [mail] = await listMail(testbed.tenant.email);
    const link = getInviteLink(testbed.context, invite.id);
    expect(mail.subject).toBe('Invitation to view Mews house with courtyard');
    expect(mail.text).toContain('Saturday 20 March 2027\nTime: 18:00–18:30, London time (GMT)');
    expect(mail.text).toContain(link);
    expect(mail.html).toContain(`href="${link}"`);
  });

  test('names no other invitee', async () => {
    const testbed = await createViewingTestbed();
    const emails = [createUniqueEmail(), createUniqueEmail()];
    await scheduleViewing(testbed, { emails });

    await testbed.deliverMail();

    const messages = await listMail(emails[0]);
    expect(messages).toHaveLength(1);
    expect(JSON.stringify(messages)).not.toContain(emails[1]);
  });

  test('moves the calendar entry across a clock change', async () => {
    const testbed = await createViewingTestbed();
    const { viewingId } = await scheduleViewing(testbed);
    await testbed.deliverMail();

    await testbed.callAsHost('rescheduleViewing', {
      viewingId,
      startsAt: Date.parse('2027-03-29T18:00:00+01:00'),
      durationMin: 30,
      timeZone: 'Europe/London',
    });
    await testbed.deliverMail();

    const messages = await listMail(testbed.tenant.email);
    const uid = `UID:${viewingId}@porchlight`;
    expect(messages[1].text).toContain('18:00–18:30, London time (BST)');
    expect(messages.map(getCalendarLines)).toEqual([
      expect.arrayContaining([uid, 'METHOD:REQUEST', 'SEQUENCE:1', 'DTSTART:20270320T180000Z']),
      expect.arrayContaining([uid, 'METHOD:REQUEST', 'SEQUENCE:2', 'DTSTART:20270329T170000Z']),
    ]);
  });

  test('removes the calendar entry of a cancelled viewing', async () => {
    const testbed = await createViewingTestbed();
    const { id: viewingId } = await testbed.addViewing();

    await testbed.callAsHost('cancelViewing', { viewingId });
    await testbed.deliverMail();

    const [mail] = await listMail(testbed.tenant.email);
    const uid = `UID:${viewingId}@porchlight`;
    expect(getCalendarLines(mail)).toEqual(
      expect.arrayContaining([uid, 'METHOD:CANCEL', 'SEQUENCE:2', 'STATUS:CANCELLED']),
    );
  });

  test('keeps markup in a title literal', async () => {
    const title = '<b>Loft</b> & "garden"';
    const testbed = await createViewingTestbed({ propertyFields: { title } });
    await scheduleViewing(testbed);

    await testbed.deliverMail();

    const [mail] = await listMail(testbed.tenant.email);
    expect(mail.subject).toBe('Invitation to view <b>Loft</b> & "garden"');
    expect(mail.html).toContain('&lt;b&gt;Loft&lt;/b&gt; &amp; &quot;garden&quot;');
    expect(mail.html).not.toContain('<b>');
    expect(getCalendarLines(mail)).toContain('SUMMARY:Viewing: <b>Loft</b> & "garden"');
  });

  test.each(['\r\n', '\n', '\r'])('lets no %j add a header or a calendar line', async (newline) => {
    const otherEmail = createUniqueEmail();
    const testbed = await createViewingTestbed({
      propertyFields: { title: `Loft${newline}Bcc: ${otherEmail}` },
      hostOptions: { displayName: `Laura${newline}STATUS:CANCELLED` },
    });
    await scheduleViewing(testbed);

    await testbed.deliverMail();

    const [mail] = await listMail(testbed.tenant.email);
    expect(mail.subject).toBe(`Invitation to view Loft Bcc: ${otherEmail}`);
    expect(getCalendarLines(mail).join('\n')).not.toMatch(/^(Bcc|STATUS:CANCELLED)/m);
    expect(await listMail(otherEmail)).toEqual([]);
  });
});

describe('delivery', () => {
  test('marks the invite as failed while SMTP is down', async () => {
    const testbed = await createViewingTestbed();
    const { id } = await scheduleViewing(testbed);

    await deliverDuringOutage(testbed);

    expect(await testbed.getInvite(id)).toMatchObject({ status: 'sent', deliveryState: 'failed' });
  });

  test('delivers once when Resend is repeated after SMTP is back', async () => {
    const testbed = await createViewingTestbed();
    const { id: inviteId } = await scheduleViewing(testbed);
    await deliverDuringOutage(testbed);

    await testbed.callAsHost('resendInvite', { inviteId });
    await testbed.deliverMail();
    await testbed.callAsHost('resendInvite', { inviteId });
    await testbed.deliverMail();
    testbed.context.setNow(NOW + MAIL_RETRY_DELAY_MS);
    await retryInviteMail(testbed.context);

    expect(await listMail(testbed.tenant.email)).toHaveLength(1);
    expect(await testbed.getInvite(inviteId)).toMatchObject({ deliveryState: 'sent' });
  });

  test('retries only the refused recipient in the sweep', async () => {
    const testbed = await createViewingTestbed();
    const emails = [createUniqueEmail(), createUniqueEmail()];
    await setMailBehavior(emails[0], { isRefused: true });
    await scheduleViewing(testbed, { emails });
    await testbed.deliverMail();
    await setMailBehavior(emails[0], {});
    testbed.context.setNow(NOW + MAIL_RETRY_DELAY_MS);

    await retryInviteMail(testbed.context);

    expect(await listMail(emails[0])).toHaveLength(1);
    expect(await listMail(emails[1])).toHaveLength(1);
  });

  test('stops retrying after three attempts', async () => {
    const testbed = await createViewingTestbed();
    await setMailBehavior(testbed.tenant.email, { isRefused: true });
    await scheduleViewing(testbed);
    await testbed.deliverMail();

    testbed.context.setNow(NOW + MAIL_RETRY_DELAY_MS);
    await retryInviteMail(testbed.context);
    expect(await testbed.listCollection('inviteMailJobs')).toHaveLength(1);
    testbed.context.setNow(NOW + 2 * MAIL_RETRY_DELAY_MS);
    await retryInviteMail(testbed.context);

    expect(await testbed.listCollection('inviteMailJobs')).toEqual([]);
  });

  test('sends once when the trigger fires twice at once', async () => {
    const testbed = await createViewingTestbed();
    await scheduleViewing(testbed);
    const [job] = await testbed.listCollection('inviteMailJobs');
    const event = { context: testbed.context, after: job };

    await Promise.all([deliverInviteMail.execute(event), deliverInviteMail.execute(event)]);

    expect(await listMail(testbed.tenant.email)).toHaveLength(1);
  });
});

describe('recipients who get nothing', () => {
  const blockHost = ({ context, tenant, host }) =>
    context.firestore.doc(`users/${tenant.userId}/blocks/${host.userId}`).set({});
  const requestDeletion = ({ context, tenant }) =>
    context.firestore.doc(`users/${tenant.userId}`).set({ deletionRequestedAt: new Date(NOW) });
  const CASES = [
    ['has blocked the host', blockHost],
    ['is being deleted', requestDeletion],
  ];

  test.each(CASES)('an account that %s gets no invite', async (_, arrange) => {
    const testbed = await createViewingTestbed();
    await arrange(testbed);

    const invite = await scheduleViewing(testbed);
    await testbed.deliverMail();

    expect(invite.isSuppressed).toBe(true);
    expect(await listMail(testbed.tenant.email)).toEqual([]);
  });

  test.each(CASES)('an earlier invitee that %s gets no cancellation', async (_, arrange) => {
    const testbed = await createViewingTestbed();
    const { id: viewingId } = await testbed.addViewing();
    await arrange(testbed);

    await testbed.callAsHost('cancelViewing', { viewingId });
    await testbed.deliverMail();

    expect(await listMail(testbed.tenant.email)).toEqual([]);
  });

  test('Resend restores a suppressed invite after an unblock', async () => {
    const testbed = await createViewingTestbed();
    const { context, tenant, host } = testbed;
    await blockHost(testbed);
    const { id: inviteId } = await scheduleViewing(testbed);
    await testbed.deliverMail();
    await context.firestore.doc(`users/${tenant.userId}/blocks/${host.userId}`).delete();
    context.setNow(NOW + MAIL_RETRY_DELAY_MS);

    await testbed.callAsHost('resendInvite', { inviteId });
    await testbed.deliverMail();

    expect(await testbed.getInvite(inviteId)).toMatchObject({ isSuppressed: false });
    expect(await listMail(tenant.email)).toHaveLength(1);
  });

  test('a suppressed invite cannot be accepted', async () => {
    const testbed = await createViewingTestbed();
    await blockHost(testbed);
    const { id: inviteId } = await scheduleViewing(testbed);

    await expect(
      testbed.call(testbed.tenant, 'respondToInvite', { inviteId, status: 'accepted' }),
    ).rejects.toMatchObject({ code: 'invite-only' });
  });
});
