import { beforeEach, describe, expect, test } from '@jest/globals';
import { DAY_MS, HOUR_MS } from '../../functions/domain/time.js';
import {
  consumeMailQuota,
  DAILY_MAIL_QUOTA,
} from '../../functions/src/viewings/mail/queueInviteMail.js';
import { createViewingTestbed, ENDS_AT, NOW, STARTS_AT } from '../fixtures/viewingTestbed.js';
import { listMail } from '../support/mail.js';
import { createUniqueEmail } from '../support/users.js';

let testbed;
beforeEach(async () => {
  testbed = await createViewingTestbed();
});

const scheduleViewing = (overrides) =>
  testbed.callAsHost('scheduleViewing', testbed.createScheduleInput(overrides));
const createEmails = (count) => Array.from({ length: count }, () => createUniqueEmail());

describe('scheduleViewing', () => {
  test('creates a scheduled viewing with one invite for each normalised address', async () => {
    const { viewingId } = await scheduleViewing({
      emails: [' Ana@Example.test', 'ana@example.test'],
    });

    expect(await testbed.getViewing(viewingId)).toMatchObject({
      status: 'scheduled',
      startsAt: STARTS_AT,
      endsAt: ENDS_AT,
      inviteCount: 1,
      questions: [],
      participantIds: [testbed.host.userId],
    });
    expect(await testbed.listInvites(viewingId)).toMatchObject([
      { email: 'ana@example.test', status: 'sent', endsAt: ENDS_AT },
    ]);
  });

  test('creates one viewing and sends one e-mail when called twice at once', async () => {
    const input = testbed.createScheduleInput();

    await Promise.all([
      testbed.callAsHost('scheduleViewing', input),
      testbed.callAsHost('scheduleViewing', input),
    ]);
    await testbed.deliverMail();

    expect(await testbed.listCollection('viewings')).toHaveLength(1);
    expect(await listMail(testbed.tenant.email)).toHaveLength(1);
  });

  test.each([
    ['time', { startsAt: STARTS_AT + HOUR_MS }],
    ['invitee', { emails: ['ben@example.test'] }],
  ])('refuses a repeated ID with another %s', async (_, changes) => {
    const { viewingId } = await scheduleViewing();

    await expect(scheduleViewing({ viewingId, ...changes })).rejects.toMatchObject({
      code: 'viewing-exists',
    });
  });

  test.each([15, 90])('accepts %i minutes and 10 invitees', async (durationMin) => {
    const { viewingId } = await scheduleViewing({ durationMin, emails: createEmails(10) });

    expect(await testbed.getViewing(viewingId)).toMatchObject({ durationMin, inviteCount: 10 });
  });

  test.each([
    ['14 minutes', { durationMin: 14 }, 'invalid-argument'],
    ['91 minutes', { durationMin: 91 }, 'invalid-argument'],
    ['no invitee', { emails: [] }, 'invalid-argument'],
    ['11 invitees', { emails: createEmails(11) }, 'invalid-argument'],
    ['a header in an address', { emails: ['a@x.test\nBcc: b@x.test'] }, 'invalid-argument'],
    ['an unknown time zone', { timeZone: 'Mars/Olympus' }, 'invalid-argument'],
    ['a start that is now', { startsAt: NOW }, 'start-in-past'],
    ['a start over a year ahead', { startsAt: NOW + 366 * DAY_MS }, 'start-too-distant'],
  ])('refuses %s', async (_, overrides, code) => {
    await expect(scheduleViewing(overrides)).rejects.toMatchObject({ code });
  });

  test.each(['draft', 'archived'])('refuses a property that is %s', async (status) => {
    await testbed.context.firestore.doc(`properties/${testbed.property.id}`).update({ status });

    await expect(scheduleViewing()).rejects.toMatchObject({ code: 'property-inactive' });
  });

  test('refuses the host’s own address', async () => {
    await expect(scheduleViewing({ emails: [testbed.host.email] })).rejects.toMatchObject({
      code: 'self-invite',
    });
  });

  test('refuses invitations beyond the daily quota', async () => {
    await consumeMailQuota(testbed.context, testbed.host.userId, DAILY_MAIL_QUOTA - 1);

    await expect(scheduleViewing({ emails: createEmails(2) })).rejects.toMatchObject({
      code: 'invite-quota-exceeded',
      details: { resetsAt: NOW + DAY_MS },
    });
  });
});

describe('rescheduleViewing', () => {
  const newTime = { startsAt: STARTS_AT + HOUR_MS, durationMin: 60, timeZone: 'Europe/London' };

  test('moves the invites and keeps their answers', async () => {
    const { id: viewingId } = await testbed.addViewing();

    await testbed.callAsHost('rescheduleViewing', { viewingId, ...newTime });

    expect(await testbed.listInvites(viewingId)).toMatchObject([
      { status: 'accepted', startsAt: STARTS_AT + HOUR_MS, endsAt: STARTS_AT + 2 * HOUR_MS },
    ]);
  });

  test('sends one e-mail when repeated', async () => {
    const { id: viewingId } = await testbed.addViewing();

    await testbed.callAsHost('rescheduleViewing', { viewingId, ...newTime });
    await testbed.deliverMail();
    await testbed.callAsHost('rescheduleViewing', { viewingId, ...newTime });
    await testbed.deliverMail();

    expect(await listMail(testbed.tenant.email)).toHaveLength(1);
  });

  test('refuses a time in the past', async () => {
    const { id: viewingId } = await testbed.addViewing();

    await expect(
      testbed.callAsHost('rescheduleViewing', { viewingId, ...newTime, startsAt: NOW - 1 }),
    ).rejects.toMatchObject({ code: 'start-in-past' });
  });

  test.each(['live', 'ended', 'cancelled'])('refuses a viewing that is %s', async (status) => {
    const { id: viewingId } = await testbed.addViewing({ status });

    await expect(
      testbed.callAsHost('rescheduleViewing', { viewingId, ...newTime }),
    ).rejects.toMatchObject({
      code: `viewing-${status}`,
    });
  });
});

describe('cancelViewing', () => {
  test('cancels the viewing and revokes its invites', async () => {
    const { id: viewingId } = await testbed.addViewing();

    await testbed.callAsHost('cancelViewing', { viewingId });

    expect(await testbed.getViewing(viewingId)).toMatchObject({ status: 'cancelled' });
    expect(await testbed.listInvites(viewingId)).toMatchObject([{ status: 'revoked' }]);
  });

  test('ends the tenant’s access to the property', async () => {
    const { id: viewingId } = await testbed.addViewing();

    await testbed.callAsHost('cancelViewing', { viewingId });

    expect(await testbed.listCollection('propertyAccess')).toEqual([]);
  });

  test('e-mails each current invitee once when repeated', async () => {
    const revokedEmail = createUniqueEmail();
    const { id: viewingId } = await testbed.addViewing({
      invites: [{ email: revokedEmail, status: 'revoked' }],
    });

    await testbed.callAsHost('cancelViewing', { viewingId });
    await testbed.deliverMail();
    await testbed.callAsHost('cancelViewing', { viewingId });
    await testbed.deliverMail();

    expect(await listMail(testbed.tenant.email)).toMatchObject([
      { subject: 'Viewing cancelled: Mews house with courtyard' },
    ]);
    expect(await listMail(revokedEmail)).toEqual([]);
  });

  test('refuses a live viewing', async () => {
    const { id: viewingId } = await testbed.addViewing({ status: 'live' });

    await expect(testbed.callAsHost('cancelViewing', { viewingId })).rejects.toMatchObject({
      code: 'viewing-live',
    });
  });
});
