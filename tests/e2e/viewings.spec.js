import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { listRecords } from '../../functions/src/core/documents.js';
import { pickRole, submitSignUp } from '../fixtures/authForms.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { createViewing, getInviteLink } from '../fixtures/viewings.js';
import { getButton } from '../support/browser/buttons.js';
import { expect, test } from '../support/browser/test.js';
import {
  openViewingsTab,
  pickStartTime,
  readMailedAppLink,
} from '../support/browser/viewingSteps.js';
import { callFunction } from '../support/functions.js';
import { setMailBehavior, waitForAuthLink, waitForMail } from '../support/mail.js';
import { createTestUser, createUniqueEmail } from '../support/users.js';

/** Opens the host's detail screen of a viewing to which `email` is invited. */
async function openHostedViewing({ server, openPhone }, email) {
  const host = await createTestUser(server);
  const { invites } = await createViewing(server, { hostId: host.userId, invites: [{ email }] });
  return openPhone(host, { link: getInviteLink(server, invites[0].id) });
}

test(
  'schedules a viewing whose e-mail opens the invitation',
  { tag: '@acceptance-3' },
  async ({ server, openPhone }) => {
    const host = await createTestUser(server);
    const tenant = await createTestUser(server, { role: 'tenant' });
    await createActiveProperty(server, { ownerId: host.userId });
    const { page } = await openPhone(host);

    await openViewingsTab(page);
    await getButton(page, 'Schedule viewing').click();
    await pickStartTime(page, {
      date: format(addDays(Date.now(), 1), 'yyyy-MM-dd'),
      time: '18:00',
    });
    await page.getByRole('textbox', { name: 'Invite tenants' }).fill(tenant.email);
    await getButton(page, 'Send 1 invitation').click();

    await expect(getButton(page, new RegExp(`${tenant.email} Invited`))).toBeVisible();
    const listHosted = (name) =>
      listRecords(server.firestore.collection(name).where('hostId', '==', host.userId));
    expect(await listHosted('viewings')).toMatchObject([{ status: 'scheduled' }]);
    expect(await listHosted('invites')).toMatchObject([{ status: 'sent', email: tenant.email }]);

    const link = await readMailedAppLink(page.context(), tenant.email);
    expect(link).toMatch(/^porchlight:\/\/invite\//);

    const tenantPhone = await openPhone(tenant, { link });
    await expect(tenantPhone.page.getByText('18:00–18:30 · 30 min video call')).toBeVisible();
    await getButton(tenantPhone.page, 'Accept').click();
    await getButton(tenantPhone.page, /Photos and floorplans/).click();
    await expect(tenantPhone.page.getByText(/A quiet two-storey house/)).toBeVisible();
  },
);

test(
  'blocks an uninvited tenant, who can switch account',
  { tag: '@acceptance-4' },
  async ({ server, openPhone }) => {
    const host = await createTestUser(server);
    const uninvitedTenant = await createTestUser(server, { role: 'tenant' });
    const viewing = await createViewing(server, {
      hostId: host.userId,
      status: 'live',
      invites: [{ email: createUniqueEmail() }],
    });
    const phone = await openPhone(uninvitedTenant);

    await phone.openLink(getInviteLink(server, viewing.invites[0].id));

    await expect(phone.page.getByText('This viewing is invite-only')).toBeVisible();
    await expect(
      callFunction(uninvitedTenant, 'getVideoToken', { viewingId: viewing.id }),
    ).rejects.toMatchObject({ code: 'invite-only' });
    const sessions = server.firestore.collection(`viewings/${viewing.id}/sessions`);
    expect(await listRecords(sessions)).toEqual([]);

    await getButton(phone.page, 'Switch account').click();
    await expect(getButton(phone.page, 'Sign in to accept')).toBeVisible();
  },
);

test('opens an invite once across sign-up and a restart', async ({ server, openPhone }) => {
  const host = await createTestUser(server);
  const email = createUniqueEmail();
  const { invites } = await createViewing(server, { hostId: host.userId, invites: [{ email }] });
  const phone = await openPhone(null, { link: getInviteLink(server, invites[0].id) });
  const { page } = phone;

  await expect(page.getByRole('heading', { name: 'Mews house with courtyard' })).toBeVisible();
  await submitSignUp(page, { displayName: 'Ana Silva', email, password: 'test-password' });
  const verificationLink = await waitForAuthLink(email, 'VERIFY_EMAIL');
  await phone.restart();
  await pickRole(page, 'tenant');
  await expect(getButton(page, 'Verify e-mail to accept')).toBeVisible();

  await phone.setForeground(false);
  await fetch(verificationLink);
  await phone.setForeground(true);
  await getButton(page, 'Accept').click();
  await expect(page.getByText('You’re going')).toBeVisible();

  await phone.restart();
  await expect(page.getByText('Next viewing')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Invitation' })).toBeHidden();
});

test('shows a rescheduled viewing in both time zones', async ({ server, openPhone }) => {
  const host = await createTestUser(server);
  const tenant = await createTestUser(server, { role: 'tenant' });
  const { invites } = await createViewing(server, {
    hostId: host.userId,
    tenantIds: [tenant.userId],
  });
  const { page } = await openPhone(host, { link: getInviteLink(server, invites[0].id) });
  const tenantPhone = await openPhone(tenant, { timezoneId: 'America/New_York' });
  // London and New York are five hours apart on the first of every month but November.
  const day = addDays(Date.now(), 45);
  const date = format(day, day.getMonth() === 10 ? 'yyyy-12-01' : 'yyyy-MM-01');

  await getButton(page, 'Reschedule').click();
  await pickStartTime(page, { date, time: '18:00' });
  await getButton(page, 'Save new time').click();

  await expect(tenantPhone.page.getByText(/, 13:00–13:30$/)).toBeVisible();
  await expect(tenantPhone.page.getByText(/^18:00 London time/)).toBeVisible();
});

test('resends an undelivered invitation', async ({ server, openPhone }) => {
  const { page } = await openHostedViewing({ server, openPhone }, createUniqueEmail());
  const email = createUniqueEmail();
  await setMailBehavior(email, { isRefused: true });
  await getButton(page, 'Invite more').click();
  await page.getByRole('textbox', { name: 'Invite tenants' }).fill(`Ana <${email}>`);
  await getButton(page, 'Send 1 invitation').click();
  await expect(page.getByText('Not delivered')).toBeVisible();
  await setMailBehavior(email, {});

  await getButton(page, `Resend to ${email}`).click();

  await expect(getButton(page, new RegExp(`${email} Invited`))).toBeVisible();
});

test('cancels a viewing and tells the invitee', async ({ server, openPhone }) => {
  const email = createUniqueEmail();
  const { page } = await openHostedViewing({ server, openPhone }, email);

  await getButton(page, 'Cancel viewing').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel viewing' }).click();

  await expect(page.getByText('This viewing was cancelled')).toBeVisible();
  expect((await waitForMail(email, { subject: 'cancelled' })).text).toContain('has cancelled');
});
