import { describe, expect, test } from '@jest/globals';
import { startOfDay } from 'date-fns/startOfDay';
import { DAY_MS, HOUR_MS } from '../../functions/domain/time.js';
import { createViewing, getInviteLink } from '../fixtures/viewings.js';
import { createTestContext } from '../support/context.js';
import { startTestDevice } from '../support/devices.js';
import { createTestUser, createUniqueEmail } from '../support/users.js';
import { waitForQueryData, waitUntil } from '../support/waitUntil.js';

const context = createTestContext();
const listIds = (records) => records.map((record) => record.id);

async function createInvitation(tenantOptions) {
  const host = await createTestUser(context);
  const tenant = await createTestUser(context, { role: 'tenant', ...tenantOptions });
  const viewing = await createViewing(context, {
    hostId: host.userId,
    invites: [{ email: tenant.email }],
  });
  return { host, tenant, viewing, invite: viewing.invites[0] };
}

describe('a tenant', () => {
  async function verifyAddress({ userId }, services) {
    await context.auth.updateUser(userId, { emailVerified: true });
    await services.authentication.refreshEmailVerification();
  }

  test('lists an invite only after verifying, without signing out', async () => {
    const { tenant, invite } = await createInvitation({ isEmailVerified: false });
    const { services } = await startTestDevice(tenant);
    await expect(waitForQueryData(services.invites.observeOpenInvites(10))).rejects.toMatchObject({
      code: 'permission-denied',
    });

    await verifyAddress(tenant, services);

    const invites = await waitForQueryData(services.invites.observeOpenInvites(10));
    expect(listIds(invites)).toEqual([invite.id]);
  });

  test('accepts an invite after verifying, without signing out', async () => {
    const { tenant, viewing, invite } = await createInvitation({ isEmailVerified: false });
    const { services } = await startTestDevice(tenant);
    await verifyAddress(tenant, services);

    await services.invites.respondToInvite(invite.id, 'accepted');

    const viewings = await waitForQueryData(
      services.viewings.observeUpcomingViewings(),
      (data) => data.length > 0,
    );
    expect(listIds(viewings)).toEqual([viewing.id]);
  });

  test('sees the cached invites after an offline restart', async () => {
    const { tenant, invite } = await createInvitation();
    const device = await startTestDevice(tenant);
    await waitForQueryData(device.services.invites.observeOpenInvites(10));

    await device.restart({ isOnline: false });

    const liveQuery = device.services.invites.observeOpenInvites(10);
    liveQuery.subscribe(() => {});
    expect(listIds(await waitUntil(() => liveQuery.getState().data))).toEqual([invite.id]);
  });

  test('finds a cancelled viewing among the past ones', async () => {
    const { host, tenant } = await createInvitation();
    const { invites } = await createViewing(context, {
      hostId: host.userId,
      status: 'cancelled',
      tenantIds: [tenant.userId],
    });
    const { services } = await startTestDevice(tenant);

    const pastInvites = await waitForQueryData(services.invites.observePastInvites(10));

    expect(listIds(pastInvites)).toEqual([invites[0].id]);
  });
});

describe('a host', () => {
  const dayStart = startOfDay(Date.now() + 3 * DAY_MS).getTime();

  async function startHostDevice(...viewingOptions) {
    const host = await createTestUser(context);
    const viewings = await Promise.all(
      viewingOptions.map((options) => createViewing(context, { hostId: host.userId, ...options })),
    );
    return { viewings, services: (await startTestDevice(host)).services };
  }

  test('gets a page of open viewings, soonest first', async () => {
    const { viewings, services } = await startHostDevice(
      { startsAt: dayStart + DAY_MS },
      { startsAt: dayStart },
      { status: 'live' },
      { status: 'ended' },
    );

    const page = await waitForQueryData(services.viewings.observeOpenHostedViewings(2));

    expect(listIds(page)).toEqual([viewings[2].id, viewings[1].id]);
  });

  test('gets past viewings, latest first', async () => {
    const { viewings, services } = await startHostDevice(
      { status: 'cancelled', startsAt: Date.now() - DAY_MS },
      { status: 'ended' },
      { status: 'scheduled' },
    );

    const page = await waitForQueryData(services.viewings.observePastHostedViewings(10));

    expect(listIds(page)).toEqual([viewings[1].id, viewings[0].id]);
  });

  test('checks overlaps against a viewing that starts before midnight', async () => {
    const { viewings, services } = await startHostDevice(
      { startsAt: dayStart - HOUR_MS, durationMin: 90 },
      { startsAt: dayStart - DAY_MS },
    );

    const nearby = await waitForQueryData(services.viewings.observeHostedViewingsAround(dayStart));

    expect(listIds(nearby)).toEqual([viewings[0].id]);
  });

  test('sees which invites were not delivered', async () => {
    const { viewings, services } = await startHostDevice({
      invites: [
        { email: createUniqueEmail(), deliveryState: 'failed' },
        { email: createUniqueEmail() },
      ],
    });

    const invites = await waitForQueryData(services.invites.observeUndeliveredInvites());

    expect(listIds(invites)).toEqual([viewings[0].invites[0].id]);
  });
});

describe('an invite link', () => {
  const waitForPendingLink = (device) =>
    waitUntil(() => device.services.inviteLinks.getState().pendingLink);

  test('is pending after a cold start', async () => {
    const device = await startTestDevice(null, { initialLink: 'porchlight://invite/i1?token=t1' });

    expect(await waitForPendingLink(device)).toEqual({
      inviteId: 'i1',
      token: 't1',
      isPreviewed: false,
    });
  });

  test('that was opened while running survives a restart', async () => {
    const device = await startTestDevice(null);
    device.openLink(getInviteLink(context, 'i2'));

    await device.restart();

    expect(await waitForPendingLink(device)).toMatchObject({ inviteId: 'i2' });
  });
});
