import { parseEmailList } from '../../functions/domain/invites.js';
import { MAX_INVITEE_COUNT } from '../../functions/domain/viewings.js';
import { getErrorMessage } from './errorMessages/index.js';

const SEPARATOR_PATTERN = /[,;>\n]|@\S+\s/;
const TRAILING_SEPARATOR_PATTERN = /([,;>\n]|@\S+\s)$/;

/** Whether an edit finished an address: a typed separator, or a paste that contains one. */
export function isEntryComplete(previousText, text) {
  const addedLength = text.length - previousText.length;
  if (addedLength <= 0) return false;
  return (addedLength === 1 ? TRAILING_SEPARATOR_PATTERN : SEPARATOR_PATTERN).test(text);
}

/**
 * Moves the addresses in `text` into `emails`. Returns `{ emails, text, errorMessage }`, where
 * `text` keeps what is invalid or over the limit, so that nothing typed is lost.
 * @param {string[]} [options.invitedEmails] The viewing's current invitees.
 */
export function addInvitees({ emails, text }, { ownEmail, invitedEmails = [] }) {
  const { emails: parsedEmails, invalidEntries } = parseEmailList(text);
  const newEmails = parsedEmails.filter(
    (email) => email !== ownEmail && !emails.includes(email) && !invitedEmails.includes(email),
  );
  const freeCount = Math.max(0, MAX_INVITEE_COUNT - invitedEmails.length - emails.length);
  const excessEmails = newEmails.slice(freeCount);
  const repeatedEmail = parsedEmails.find((email) => invitedEmails.includes(email));

  const errorMessages = [
    invalidEntries.length > 0 && 'Enter an address like name@example.com',
    excessEmails.length > 0 && getErrorMessage({ code: 'too-many-invitees' }),
    parsedEmails.includes(ownEmail) && getErrorMessage({ code: 'self-invite' }),
    repeatedEmail && `${repeatedEmail} is already invited.`,
  ];
  return {
    emails: [...emails, ...newEmails.slice(0, freeCount)],
    text: [...invalidEntries, ...excessEmails].join(', '),
    errorMessage: errorMessages.find(Boolean) ?? null,
  };
}
