import { MAX_INVITEE_COUNT } from '../../../functions/domain/viewings.js';
import { formatDay, formatTime } from '../dates.js';

export const viewingErrorMessages = {
  'invite-only': 'This viewing is invite-only',
  'invite-link-invalid': 'This invitation link doesn’t work.',
  'invite-expired': 'This invitation has expired.',
  'invite-revoked': 'This invitation was withdrawn.',
  'invite-quota-exceeded': ({ resetsAt }) =>
    `You’ve reached the daily limit for invitations. You can send more from ${formatTime(resetsAt)} ${formatDay(resetsAt).toLowerCase()}.`,
  'self-invite': 'That’s your own address. You’re already in the viewing as its host.',
  'too-many-invitees': `You can invite up to ${MAX_INVITEE_COUNT} people to a viewing.`,
  'property-inactive': 'Only an active property can have a viewing. Save it as active first.',
  'start-in-past': 'Choose a time in the future',
  'start-too-distant': 'Choose a date within the next year',
  'lobby-not-open': ({ opensAt }) => `It’s not time yet. Joining opens at ${formatTime(opensAt)}.`,
  'host-not-joined': 'The landlord hasn’t started the viewing yet.',
  'viewing-exists': 'Your earlier attempt went through, without your latest changes.',
  'viewing-live': 'A viewing is live right now. End it first.',
  'viewing-not-live': 'This viewing hasn’t started.',
  'viewing-ended': 'This viewing has ended.',
  'viewing-cancelled': 'This viewing was cancelled.',
};
