import { beforeEach, describe, expect, test } from '@jest/globals';
import { createInviteToken } from '../../functions/src/viewings/inviteTokens.js';
import { revokeOpenInvites } from '../../functions/src/viewings/revokeInvite.js';
import { createViewingTestbed, ENDS_AT, STARTS_AT } from '../fixtures/viewingTestbed.js';
import { listMail } from '../support/mail.js';
import { createUniqueEmail } from '../support/users.js';

let testbed;
beforeEach(async () => {
  testbed = await createViewingTestbed();
});

const respondToInvite = (invite, status, user = testbed.tenant) =>
  testbed.call(user, 'respondToInvite', { inviteId: invite.id, status });

async function addInvite({ status = 'sent', viewingStatus = 'scheduled' } = {}) {
  const { invites } = await testbed.addViewing({
    status: viewingStatus,
    tenantIds: [],
    invites: [{ tenantId: testbed.tenant.userId, status }],
  });
  return invites[0];
}

describe('respondToInvite', () => {
  test('accepting twice admits the tenant once', async () => {
    const { host, tenant } = testbed;
    const invite = await addInvite();

    await respondToInvite(invite, 'accepted');
    await respondToInvite(invite, 'accepted');

    const viewing = await testbed.getViewing(invite.viewingId);
    expect(viewing.participantIds).toEqual([host.userId, tenant.userId]);
  });

  test('names the tenant on the viewing by first name only', async () => {
    const { tenant } = testbed;
    const invite = await addInvite();

    await respondToInvite(invite, 'accepted');

    const viewing = await testbed.getViewing(invite.viewingId);
    expect(viewing.participants[tenant.userId]).toEqual({ firstName: 'Tom', isDeleted: false });
  });

  test('declining after accepting ends access to the viewing and the property', async () => {
    const invite = await addInvite({ status: 'accepted' });

    await respondToInvite(invite, 'declined');

    const viewing = await testbed.getViewing(invite.viewingId);
    expect(viewing.participantIds).toEqual([testbed.host.userId]);
    expect(await testbed.listCollection('propertyAccess')).toEqual([]);
  });

  test('keeps access to the property while another viewing of it is accepted', async () => {
    const [firstInvite, secondInvite] = [await addInvite(), await addInvite()];
    await respondToInvite(firstInvite, 'accepted');
    await respondToInvite(secondInvite, 'accepted');

    await respondToInvite(firstInvite, 'declined');

    expect(await testbed.listCollection('propertyAccess')).toMatchObject([
      { viewingIds: [secondInvite.viewingId] },
    ]);
  });

  test('lets a declined invite be accepted while the viewing overruns', async () => {
    const invite = await addInvite({ status: 'declined', viewingStatus: 'live' });
    testbed.context.setNow(ENDS_AT + 1);

    await respondToInvite(invite, 'accepted');

    expect(await testbed.getInvite(invite.id)).toMatchObject({ status: 'accepted' });
  });

  test('refuses an unverified account with the invited address', async () => {
    const unverifiedTenant = { ...testbed.tenant, isEmailVerified: false };

    await expect(
      respondToInvite(await addInvite(), 'accepted', unverifiedTenant),
    ).rejects.toMatchObject({
      code: 'email-unverified',
    });
  });

  test.each([
    [{ status: 'revoked' }, 'invite-revoked'],
    [{ viewingStatus: 'cancelled' }, 'viewing-cancelled'],
    [{ viewingStatus: 'ended' }, 'invite-expired'],
  ])('refuses an invite with %j', async (options, code) => {
    await expect(respondToInvite(await addInvite(options), 'accepted')).rejects.toMatchObject({
      code,
    });
  });
});

describe('sendInvites', () => {
  test('invites only the addresses that are new, also when repeated', async () => {
    const { id: viewingId } = await testbed.addViewing();
    const input = { viewingId, emails: [testbed.tenant.email, createUniqueEmail()] };

    await testbed.callAsHost('sendInvites', input);
    await testbed.callAsHost('sendInvites', input);
    await testbed.deliverMail();

    expect(await testbed.getViewing(viewingId)).toMatchObject({ inviteCount: 2 });
    expect(await listMail(input.emails[0])).toHaveLength(0);
    expect(await listMail(input.emails[1])).toHaveLength(1);
  });

  test('refuses an eleventh invitee', async () => {
    const invites = Array.from({ length: 9 }, () => ({ email: createUniqueEmail() }));
    const { id: viewingId } = await testbed.addViewing({ invites });

    await expect(
      testbed.callAsHost('sendInvites', { viewingId, emails: [createUniqueEmail()] }),
    ).rejects.toMatchObject({ code: 'too-many-invitees' });
  });

  test('reopens a revoked invite with a higher calendar sequence', async () => {
    const { id, viewingId } = await addInvite({ status: 'revoked' });

    await testbed.callAsHost('sendInvites', { viewingId, emails: [testbed.tenant.email] });

    expect(await testbed.listInvites(viewingId)).toMatchObject([
      { id, status: 'sent', calendarSequence: 2 },
    ]);
  });
});

describe('revokeInvite', () => {
  test('ends the tenant’s access to a live call and the property', async () => {
    const { id: viewingId, invites } = await testbed.addViewing({ status: 'live' });
    testbed.context.setNow(STARTS_AT);
    await testbed.call(testbed.tenant, 'getVideoToken', { viewingId });

    await testbed.callAsHost('revokeInvite', { inviteId: invites[0].id });

    expect(await testbed.listCollection(`viewings/${viewingId}/sessions`)).toEqual([]);
    expect(await testbed.listCollection('propertyAccess')).toEqual([]);
  });

  test('counts and e-mails the revocation once when repeated', async () => {
    const invite = await addInvite();

    await testbed.callAsHost('revokeInvite', { inviteId: invite.id });
    await testbed.callAsHost('revokeInvite', { inviteId: invite.id });
    await testbed.deliverMail();

    expect(await testbed.getViewing(invite.viewingId)).toMatchObject({ inviteCount: 0 });
    expect(await listMail(testbed.tenant.email)).toMatchObject([
      { subject: 'Invitation withdrawn: Mews house with courtyard' },
    ]);
  });

  test('sends no e-mail when account deletion revokes the invite', async () => {
    const invite = await addInvite({ status: 'accepted' });

    await revokeOpenInvites(testbed.context, testbed.tenant.email);
    await testbed.deliverMail();

    expect(await testbed.getInvite(invite.id)).toMatchObject({ status: 'revoked' });
    expect(await listMail(testbed.tenant.email)).toEqual([]);
  });
});

describe('getInvitePreview', () => {
  const getPreview = (user, { id }, token = createInviteToken(testbed.context, id)) =>
    testbed.call(user, 'getInvitePreview', { inviteId: id, token });

  test('shows a signed-out holder only the title, cover and time', async () => {
    expect(await getPreview(null, await addInvite())).toEqual({
      availability: 'open',
      title: 'Mews house with courtyard',
      coverUrl: null,
      startsAt: STARTS_AT,
      endsAt: ENDS_AT,
      timeZone: 'Europe/London',
    });
  });

  test('shows nothing once the viewing’s end has passed', async () => {
    const invite = await addInvite();
    testbed.context.setNow(ENDS_AT);

    expect(await getPreview(null, invite)).toEqual({ availability: 'expired' });
  });

  test.each([
    ['an empty token', () => '', 'invite-link-invalid'],
    [
      'another invite’s token',
      () => createInviteToken(testbed.context, 'x'),
      'invite-link-invalid',
    ],
    ['a token that is not text', () => 42, 'invalid-argument'],
  ])('refuses %s', async (_, getToken, code) => {
    await expect(getPreview(null, await addInvite(), getToken())).rejects.toMatchObject({ code });
  });

  test('refuses an account with another address', async () => {
    const otherUser = { ...testbed.tenant, email: createUniqueEmail() };

    await expect(getPreview(otherUser, await addInvite())).rejects.toMatchObject({
      code: 'invite-only',
    });
  });
});
