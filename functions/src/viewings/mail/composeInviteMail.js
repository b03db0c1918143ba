import { createInviteWebLink } from '../../../domain/invites.js';
import { formatRent } from '../../../domain/rent.js';
import {
  formatTimeZone,
  formatZonedDate,
  formatZonedTimeRange,
} from '../../../domain/timeZones.js';
import { createInviteToken } from '../inviteTokens.js';
import { createCalendarEvent } from './calendarEvent.js';

const CALENDAR_REMOVAL = 'The attached update removes it from your calendar.';

function describeCancellation({ cancelReason, host }) {
  if (cancelReason === 'hostAbsent') {
    return `${host.displayName} didn’t start this viewing, so it has been cancelled. We’re sorry if you were waiting.`;
  }
  if (cancelReason === 'hostCancelled') return `${host.displayName} has cancelled this viewing.`;
  return 'This home is no longer listed, so the viewing has been cancelled.';
}

const CONTENT_BY_KIND = {
  invited: ({ host, property }) => ({
    subject: `Invitation to view ${property.title}`,
    heading: 'You’re invited to a viewing',
    paragraphs: [`${host.displayName} would like to show you this home on a live video call.`],
    actionLabel: 'Open invitation',
  }),
  rescheduled: ({ host, property }) => ({
    subject: `New time for your viewing of ${property.title}`,
    heading: 'Your viewing has a new time',
    paragraphs: [
      `${host.displayName} has moved this viewing. If the new time doesn’t suit you, you can decline.`,
    ],
    actionLabel: 'Open invitation',
  }),
  revoked: ({ host, property }) => ({
    subject: `Invitation withdrawn: ${property.title}`,
    heading: 'Your invitation was withdrawn',
    paragraphs: [
      `${host.displayName} has withdrawn your invitation to this viewing.`,
      CALENDAR_REMOVAL,
    ],
  }),
  cancelled: (invite) => ({
    subject: `Viewing cancelled: ${invite.property.title}`,
    heading: 'Your viewing is cancelled',
    paragraphs: [describeCancellation(invite), CALENDAR_REMOVAL],
  }),
};

function listDetails(invite) {
  const { property, startsAt, timeZone } = invite;
  const isRevoked = invite.status === 'revoked';
  return [
    { label: 'Home', value: property.title },
    { label: 'Address', value: isRevoked ? '' : property.addressText },
    { label: 'Rent', value: isRevoked ? '' : formatRent(property) },
    { label: 'Date', value: formatZonedDate(startsAt, timeZone) },
    {
      label: 'Time',
      value: `${formatZonedTimeRange(invite)}, ${formatTimeZone(startsAt, timeZone)}`,
    },
  ].filter(({ value }) => value);
}

/** Builds the `sendMail` input for the invite's `mailKind`. */
export function composeInviteMail(context, { invite, photo }) {
  const token = createInviteToken(context, invite.id);
  const link = createInviteWebLink(context.config.linkOrigin, { inviteId: invite.id, token });
  const { actionLabel, ...content } = CONTENT_BY_KIND[invite.mailKind](invite);

  return {
    ...content,
    to: invite.email,
    photo,
    details: listDetails(invite),
    action: actionLabel && { label: actionLabel, url: link },
    footer: actionLabel
      ? `This invitation is for ${invite.email} only. If you weren’t expecting it, you can ignore it.`
      : `You’re getting this because ${invite.email} was invited to this viewing.`,
    calendarEvent: createCalendarEvent(context, { invite, link }),
  };
}
