import { describe, expect, test } from '@jest/globals';
import { getInviteAvailability, parseEmailList, parseInviteLink } from './invites.js';

describe('parseEmailList', () => {
  test.each([
    'Ana <Ana@Example.com>; ben@example.com,\nana@example.com',
    'ana@example.com ben@example.com',
    '"Silva, Ana" <ana@example.com>, "ben@work" <ben@example.com>',
    'Silva, Ana <ana@example.com>; Ben <ben@example.com>',
    'ana@example.com Ben Ray <ben@example.com>',
    'mailto:ana@example.com\tben@example.com',
  ])('finds both addresses in %j', (text) => {
    expect(parseEmailList(text).emails).toEqual(['ana@example.com', 'ben@example.com']);
  });

  test('reports each entry that is not an address', () => {
    expect(parseEmailList('ana@example, Ben Ray; cy@example.com')).toEqual({
      emails: ['cy@example.com'],
      invalidEntries: ['ana@example', 'Ben Ray'],
    });
  });
});

describe('parseInviteLink', () => {
  const LINK_ORIGIN = 'https://links.example.test';

  test.each([
    ['porchlight://invite/i1?token=t_1', 't_1'],
    ['https://links.example.test/invite/i1?token=t_1', 't_1'],
    ['https://links.example.test/invite/i1/?utm_source=mail&token=t_1#top', 't_1'],
    ['porchlight://invite/i1', null],
  ])('parses %s', (url, token) => {
    expect(parseInviteLink(url, LINK_ORIGIN)).toEqual({ inviteId: 'i1', token });
  });

  test.each([
    'porchlight://',
    'porchlight://invite/a/b',
    'https://links.example.test/open',
    'https://links.example.test.other.test/invite/i1',
  ])('ignores %s', (url) => {
    expect(parseInviteLink(url, LINK_ORIGIN)).toBeNull();
  });
});

test.each([
  ['declined', 'scheduled', 0, 'open'],
  ['sent', 'scheduled', 2000, 'expired'],
  ['accepted', 'ended', 0, 'expired'],
  ['revoked', 'scheduled', 0, 'revoked'],
  ['revoked', 'cancelled', 0, 'cancelled'],
])('a %s invite to a %s viewing at %i is %s', (status, viewingStatus, now, expected) => {
  const invite = { status, viewingStatus, startsAt: 1000, endsAt: 2000 };

  expect(getInviteAvailability(invite, now)).toBe(expected);
});
