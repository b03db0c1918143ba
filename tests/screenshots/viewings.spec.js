import { format } from 'date-fns/format';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { createViewing, getInviteLink } from '../fixtures/viewings.js';
import {
  createSampleHome,
  createSampleViewings,
  getNoonInDays,
} from '../fixtures/sampleViewings.js';
import { getButton, pressButton } from '../support/browser/buttons.js';
import { captureScreen, captureWithText, scrollTo } from '../support/browser/captureScreen.js';
import { expect, test } from '../support/browser/test.js';
import { openViewingsTab, pickStartTime } from '../support/browser/viewingSteps.js';
import { createTestUser, createUniqueEmail } from '../support/users.js';

test('host tab and viewing detail', async ({ server, openPhone }) => {
  const { host, viewings } = await createSampleViewings(server);
  const phone = await openPhone(host);
  const { page } = phone;
  const openViewing = ({ invites }) => phone.openLink(getInviteLink(server, invites[0].id));

  await openViewingsTab(page);
  await expect(page.getByText('Next viewing', { exact: true })).toBeVisible();
  await captureScreen(page, 'viewings-host');
  await captureScreen(page, 'viewings-host-end', scrollTo(getButton(page, /Nobody joined/)));
  await pressButton(page, 'See all');
  await captureScreen(page, 'viewings-host-past');
  await pressButton(page, 'Back');

  await server.firestore
    .doc(`invites/${viewings.next.invites[2].id}`)
    .update({ deliveryState: 'failed' });
  await expect(page.getByText('1 invitation not delivered')).toBeVisible();
  await captureScreen(page, 'viewings-host-undelivered', scrollTo(getButton(page, 'Review')));
  await pressButton(page, 'Review');
  await captureWithText(page, 'Anya Brandt', 'viewings-detail');
  await pressButton(page, /Anya Brandt/);
  await captureScreen(page, 'viewings-detail-invitee');
  await pressButton(page, 'Withdraw invitation');
  await captureScreen(page, 'viewings-detail-withdraw');
  await pressButton(page, 'Keep invitation');
  await pressButton(page, 'Invite more');
  await page.getByRole('textbox').fill('sam.okoye@example.com, ');
  await captureScreen(page, 'viewings-detail-invite-more');
  await pressButton(page, 'Close');
  await pressButton(page, 'Cancel viewing');
  await captureScreen(page, 'viewings-detail-cancel');
  await pressButton(page, 'Keep viewing');
  await pressButton(page, 'Reschedule');
  await captureScreen(page, 'viewings-reschedule');

  await openViewing(viewings.ended);
  await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
  await captureScreen(page, 'viewings-detail-ended');
  await openViewing(viewings.cancelled);
  await captureWithText(page, 'This viewing was cancelled', 'viewings-detail-cancelled');
});

test('schedule form', async ({ server, openPhone }) => {
  const host = await createTestUser(server);
  const phone = await openPhone(host);
  const { page } = phone;
  await openViewingsTab(page);
  await captureWithText(page, 'Schedule your first viewing', 'viewings-host-empty');
  await pressButton(page, 'Schedule viewing');
  await captureWithText(page, 'List a property first', 'viewings-schedule-no-property');
  await pressButton(page, 'Close');

  await createSampleHome(server, { home: 'mews', ownerId: host.userId });
  const loft = await createSampleHome(server, { home: 'loft', ownerId: host.userId });
  const startsAt = getNoonInDays(4);
  await createViewing(server, { hostId: host.userId, property: loft, startsAt, durationMin: 90 });
  await pressButton(page, 'New viewing');
  await pressButton(page, 'Send invitations');
  await captureScreen(page, 'viewings-schedule-errors');
  await pressButton(page, /Choose a property/);
  await captureScreen(page, 'viewings-schedule-property');
  await page.getByRole('radio', { name: /Mews house/ }).click();
  await page.getByRole('textbox').fill('anya.brandt@example.com, joel.varley@example.com');
  await captureScreen(page, 'viewings-schedule');
  await pressButton(page, /^Date,/);
  await captureScreen(page, 'viewings-schedule-date');
  await pressButton(page, 'Done');
  await pickStartTime(page, { date: format(startsAt, 'yyyy-MM-dd'), time: '13:00' });
  await captureWithText(page, 'This overlaps another viewing', 'viewings-schedule-overlap');
  await phone.setOnline(false);
  await pressButton(page, 'Send 2 invitations');
  await captureScreen(page, 'viewings-schedule-offline');
  await pressButton(page, 'Close');
  await captureScreen(page, 'viewings-schedule-discard');
});

test('tenant tab and invites', async ({ server, openPhone }) => {
  const { tenant, viewings } = await createSampleViewings(server);
  const phone = await openPhone(tenant);
  const { page } = phone;
  await captureWithText(page, /Report ready/, 'viewings-tenant');
  await captureScreen(page, 'viewings-tenant-end', scrollTo(getButton(page, /· Declined/)));

  const expectedTexts = {
    unanswered: 'You’re invited',
    next: 'You’re going',
    declined: 'You declined',
    revoked: 'This invitation was withdrawn',
    cancelled: 'This viewing was cancelled',
    expired: 'This invitation has expired',
    ended: 'View your report',
  };
  for (const [name, text] of Object.entries(expectedTexts)) {
    await phone.openLink(getInviteLink(server, viewings[name].invites[0].id));
    await captureWithText(page, text, `viewings-invite-${name}`);
  }
  await phone.openLink(getInviteLink(server, viewings.next.invites[2].id));
  await captureWithText(page, 'This viewing is invite-only', 'viewings-invite-only');
});

// No capture may precede the restart: its DevTools session resets `navigator.onLine` on a reload.
test('tenant tab after an offline restart', async ({ server, openPhone }) => {
  const { tenant } = await createSampleViewings(server);
  const phone = await openPhone(tenant);
  await expect(phone.page.getByText(/Report ready/)).toBeVisible();
  await phone.setOnline(false);
  await phone.restart();
  await captureWithText(phone.page, 'You’re offline', 'viewings-tenant-offline');
});

test('invite links before verification', async ({ server, openPhone }) => {
  const host = await createTestUser(server);
  const tenant = await createTestUser(server, { role: 'tenant', isEmailVerified: false });
  const property = await createSampleHome(server, { home: 'mews', ownerId: host.userId });
  const { invites } = await createViewing(server, {
    hostId: host.userId,
    property,
    startsAt: getNoonInDays(3),
    invites: [{ email: tenant.email }],
  });
  const link = getInviteLink(server, invites[0].id);

  const visitor = await openPhone(null, { link, timezoneId: 'America/New_York' });
  await expect(getButton(visitor.page, 'Sign in to accept')).toBeVisible();
  await captureScreen(visitor.page, 'viewings-invite-signed-out');

  const phone = await openPhone(tenant);
  await captureWithText(phone.page, 'Viewings arrive by invitation', 'viewings-tenant-empty');
  await phone.openLink(link);
  await expect(getButton(phone.page, 'Verify e-mail to accept')).toBeVisible();
  await captureScreen(phone.page, 'viewings-invite-unverified');
});

test('loading and history only', async ({ server, openPhone }) => {
  const host = await createTestUser(server);
  const property = await createSampleHome(server, { home: 'mews', ownerId: host.userId });
  const { invites } = await createViewing(server, {
    hostId: host.userId,
    property,
    status: 'ended',
    invites: [{ email: createUniqueEmail() }],
  });
  const { page } = await openPhone(host);
  await openViewingsTab(page);
  await captureWithText(page, 'Nothing coming up', 'viewings-host-history-only');

  const visitor = await openPhone(null);
  await visitor.page.route('**/getInvitePreview', () => {});
  await visitor.openLink(getInviteLink(server, invites[0].id));
  await captureScreen(visitor.page, 'viewings-invite-loading');
  await visitor.setOnline(false);
  await visitor.openLink(getInviteLink(server, 'another-invite'));
  await expect(getButton(visitor.page, 'Retry')).toBeVisible();
  await captureScreen(visitor.page, 'viewings-invite-offline');
});

test('invalid invite link', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(/getInvitePreview/);
  const { page } = await openPhone(null, { link: getInviteLink(server, 'missing') });
  await captureWithText(page, 'This link doesn’t work', 'viewings-invite-invalid');
});

test('longest text', async ({ server, openPhone }) => {
  const displayName = 'Wilhelmina Featherstonehaugh-Cholmondeley de la Montagne III';
  const host = await createTestUser(server, { displayName });
  const invitee = await createTestUser(server, { displayName });
  const property = await createSampleHome(server, {
    home: 'cottage',
    ownerId: host.userId,
    title: 'Exceptionally spacious Victorian garden cottage with workshop and river frontage',
    addressText: 'Upper Maisonette, 128 Great Northumberland Crescent, '.repeat(4).slice(0, 200),
    rentAmount: 1_250_000.5,
  });
  const common = { hostId: host.userId, property, timeZone: 'America/Argentina/Buenos_Aires' };
  await createViewing(server, {
    ...common,
    startsAt: Date.now() + 710 * MINUTE_MS,
    invites: [{ email: invitee.email }],
  });
  const { invites } = await createViewing(server, {
    ...common,
    status: 'live',
    tenantIds: [invitee.userId],
    invites: [{ email: createUniqueEmail('a'.repeat(50)) }],
  });
  const link = getInviteLink(server, invites[0].id);

  const hostPhone = await openPhone(host, { link });
  await captureWithText(hostPhone.page, 'Joined', 'viewings-detail-live-long');

  const { page } = await openPhone(invitee, { link });
  await expect(getButton(page, 'Switch to tenant')).toBeVisible();
  await captureScreen(page, 'viewings-invite-landlord-long');
  await pressButton(page, 'Switch to tenant');
  await pressButton(page, 'Back');
  await captureWithText(page, '1 new', 'viewings-tenant-long');
});
