import { beforeAll, describe, expect, test } from '@jest/globals';
import { createViewingTestbed, STARTS_AT } from '../fixtures/viewingTestbed.js';
import { createTestUser } from '../support/users.js';

let testbed;
let stranger;
let inputs;

beforeAll(async () => {
  testbed = await createViewingTestbed();
  stranger = await createTestUser(testbed.context);
  const { id: viewingId, invites } = await testbed.addViewing();
  const inviteId = invites[0].id;
  inputs = {
    scheduleViewing: testbed.createScheduleInput(),
    rescheduleViewing: { viewingId, startsAt: STARTS_AT + 1, durationMin: 30, timeZone: 'UTC' },
    cancelViewing: { viewingId },
    endViewing: { viewingId },
    sendInvites: { viewingId, emails: ['ben@example.test'] },
    resendInvite: { inviteId },
    revokeInvite: { inviteId },
    respondToInvite: { inviteId, status: 'accepted' },
    getVideoToken: { viewingId },
  };
});

const HOST_FUNCTIONS = [
  'scheduleViewing',
  'rescheduleViewing',
  'cancelViewing',
  'endViewing',
  'sendInvites',
  'resendInvite',
  'revokeInvite',
];
const INVITEE_FUNCTIONS = ['respondToInvite', 'getVideoToken'];

describe.each([...HOST_FUNCTIONS, ...INVITEE_FUNCTIONS])('%s', (name) => {
  test('refuses a signed-out caller', async () => {
    await expect(testbed.call(null, name, inputs[name])).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('refuses an ID that is a path', async () => {
    const idField = 'viewingId' in inputs[name] ? 'viewingId' : 'inviteId';

    await expect(
      testbed.callAsHost(name, { ...inputs[name], [idField]: 'a/b/c' }),
    ).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

test.each(HOST_FUNCTIONS)('%s refuses another landlord', async (name) => {
  await expect(testbed.call(stranger, name, inputs[name])).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

test.each(['cancelViewing', 'endViewing', 'revokeInvite', 'rescheduleViewing'])(
  '%s refuses an accepted tenant',
  async (name) => {
    await expect(testbed.call(testbed.tenant, name, inputs[name])).rejects.toMatchObject({
      code: 'permission-denied',
    });
  },
);

test.each(INVITEE_FUNCTIONS)('%s refuses an account that was not invited', async (name) => {
  await expect(testbed.call(stranger, name, inputs[name])).rejects.toMatchObject({
    code: 'invite-only',
  });
});

test.each(['scheduleViewing', 'rescheduleViewing', 'sendInvites', 'resendInvite'])(
  '%s refuses a host whose address is unverified',
  async (name) => {
    const unverifiedHost = { ...testbed.host, isEmailVerified: false };

    await expect(testbed.call(unverifiedHost, name, inputs[name])).rejects.toMatchObject({
      code: 'email-unverified',
    });
  },
);
