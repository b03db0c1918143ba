import { randomUUID } from 'node:crypto';
import { createImageBytes } from '../fixtures/media.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { createViewing } from '../fixtures/viewings.js';
import { createTestUser } from '../support/users.js';

/**
 * - `owner` owns the property and hosts the viewing. `tenant` and `otherTenant` accepted.
 * - `invitee` has not answered, `declined` declined, and `revoked` was removed after accepting.
 * - `stranger` is another landlord. `unverified` has an invited address but has not verified it.
 */
const USER_OPTIONS = {
  owner: { role: 'landlord' },
  tenant: { role: 'tenant' },
  otherTenant: { role: 'tenant' },
  invitee: { role: 'tenant' },
  declined: { role: 'tenant' },
  revoked: { role: 'tenant' },
  stranger: { role: 'landlord' },
  unverified: { role: 'tenant', isEmailVerified: false },
};

export const SIGNED_IN = Object.keys(USER_OPTIONS);
const EVERYONE = [...SIGNED_IN, 'signedOut'];
export const PARTICIPANTS = ['owner', 'tenant', 'otherTenant'];
export const INVITE_HOLDERS = [...PARTICIPANTS, 'invitee', 'declined', 'revoked'];

const DENIAL_CODES = [
  'permission-denied',
  'unauthenticated',
  'email-unverified',
  'invite-only',
  'not-connected',
];

export const imageBytes = await createImageBytes({ width: 8, height: 8 });

/** One property and one viewing in `status`, with a user for each kind of caller. */
export async function createScenario(context, status = 'live') {
  const userEntries = Object.entries(USER_OPTIONS).map(async ([callerName, options]) => [
    callerName,
    await createTestUser(context, options),
  ]);
  const users = Object.fromEntries(await Promise.all(userEntries));
  const { owner, tenant, otherTenant, invitee, declined, revoked, unverified } = users;

  const property = await createActiveProperty(context, {
    ownerId: owner.userId,
    photos: [{ bytes: imageBytes }, { bytes: imageBytes, roomTag: 'kitchen' }],
  });
  const viewing = await createViewing(context, {
    hostId: owner.userId,
    property,
    status,
    tenantIds: [tenant.userId, otherTenant.userId],
    invites: [
      { email: invitee.email },
      { email: unverified.email },
      { tenantId: declined.userId, status: 'declined' },
      { tenantId: revoked.userId, status: 'revoked' },
    ],
  });

  return {
    users: { ...users, signedOut: null },
    property,
    viewing,
    ownerId: owner.userId,
    tenantId: tenant.userId,
    propertyId: property.id,
    viewingId: viewing.id,
    threadId: `${property.id}_${tenant.userId}`,
    fileId: randomUUID(),
    getInvite: (callerName) =>
      viewing.invites.find(({ email }) => email === users[callerName].email),
  };
}

/**
 * Runs `operation(user)` as every caller, and resolves to the names of those it succeeded for.
 * An error other than a denial rejects. `expectedNames` only sets the order: the others go first,
 * so that no permitted change can be the reason for their refusal.
 */
export async function listAllowedCallers({ users }, operation, { expectedNames, reset }) {
  const allowedNames = new Set();
  async function runAsCaller(callerName) {
    try {
      await operation(users[callerName]);
      allowedNames.add(callerName);
    } catch (error) {
      if (!DENIAL_CODES.includes(error.code)) throw error;
    }
  }

  await reset?.();
  await Promise.all(EVERYONE.filter((name) => !expectedNames.includes(name)).map(runAsCaller));
  for (const callerName of expectedNames) {
    await runAsCaller(callerName);
    await reset?.();
  }
  return EVERYONE.filter((name) => allowedNames.has(name));
}
