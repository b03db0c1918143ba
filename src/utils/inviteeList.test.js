import { describe, expect, test } from '@jest/globals';
import { addInvitees, isEntryComplete } from './inviteeList.js';

const OPTIONS = { ownEmail: 'host@example.com' };

test.each([
  ['ana@example.com', 'ana@example.com,', true],
  ['ana@example.com', 'ana@example.com ', true],
  ['', 'ana@example.com; ben@example.com', true],
  ['ana@example', 'ana@example.com', false],
  ['Ana', 'Ana ', false],
  ['ana, ben@example.c', 'ana, ben@example.co', false],
  ['ana, ben', 'ana,', false],
])('the edit from %j to %j completes an entry: %s', (previousText, text, expected) => {
  expect(isEntryComplete(previousText, text)).toBe(expected);
});

describe('addInvitees', () => {
  test('adds valid addresses and leaves an invalid one in the field', () => {
    expect(addInvitees({ emails: [], text: 'ana@example.com, ben@' }, OPTIONS)).toEqual({
      emails: ['ana@example.com'],
      text: 'ben@',
      errorMessage: 'Enter an address like name@example.com',
    });
  });

  test('leaves addresses beyond the limit in the field', () => {
    const invitedEmails = Array.from({ length: 9 }, (_, index) => `guest${index}@example.com`);
    const list = { emails: [], text: 'ana@example.com, ben@example.com' };

    expect(addInvitees(list, { ...OPTIONS, invitedEmails })).toEqual({
      emails: ['ana@example.com'],
      text: 'ben@example.com',
      errorMessage: 'You can invite up to 10 people to a viewing.',
    });
  });

  test('refuses the host’s own address', () => {
    expect(addInvitees({ emails: [], text: 'Host@example.com' }, OPTIONS)).toMatchObject({
      emails: [],
      errorMessage: expect.stringContaining('your own address'),
    });
  });

  test('names an address that is already invited', () => {
    const options = { ...OPTIONS, invitedEmails: ['ana@example.com'] };

    expect(addInvitees({ emails: [], text: 'ana@example.com' }, options)).toMatchObject({
      emails: [],
      errorMessage: 'ana@example.com is already invited.',
    });
  });
});
