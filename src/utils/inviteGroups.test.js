import { expect, test } from '@jest/globals';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { groupOpenInvites } from './inviteGroups.js';

const NOW = 1000;
const createInvite = (id, status) => ({
  id,
  status,
  viewingStatus: 'scheduled',
  startsAt: 2000,
  endsAt: 3000,
});

test('makes the first accepted invite the next viewing and groups the rest by answer', () => {
  const invites = [
    createInvite('a', 'sent'),
    createInvite('b', 'accepted'),
    createInvite('c', 'declined'),
    createInvite('d', 'accepted'),
  ];

  expect(groupOpenInvites(invites, NOW)).toMatchObject({
    next: { id: 'b' },
    upcoming: [{ id: 'd' }],
    unanswered: [{ id: 'a' }],
    declined: [{ id: 'c' }],
  });
});

test('drops a revoked invite', () => {
  expect(groupOpenInvites([createInvite('a', 'revoked')], NOW).all).toEqual([]);
});

test('keeps a scheduled invite that has ended only by a fast device clock', () => {
  const invite = createInvite('a', 'accepted');

  expect(groupOpenInvites([invite], invite.endsAt + 30 * MINUTE_MS).next).toBe(invite);
});

test('drops a cached invite that ended a day ago', () => {
  const invite = createInvite('a', 'accepted');

  expect(groupOpenInvites([invite], invite.endsAt + DAY_MS).all).toEqual([]);
});
