import createCalendar, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import parseAddresses from 'nodemailer/lib/addressparser';

/**
 * The iCalendar attachment of an invite. The UID is constant and the sequence rises with each
 * message, so a calendar moves or removes its entry instead of adding one.
 */
export function createCalendarEvent(context, { invite, link }) {
  const isCancelled = invite.status === 'revoked';
  const method = isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  const [sender] = parseAddresses(context.config.mailFrom);

  const calendar = createCalendar({ method, prodId: { company: 'Porchlight', product: 'App' } });
  calendar.createEvent({
    id: `${invite.viewingId}@porchlight`,
    sequence: invite.calendarSequence,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: new Date(invite.sentAt),
    start: new Date(invite.startsAt),
    end: new Date(invite.endsAt),
    summary: `Viewing: ${invite.property.title}`,
    description: `Live video viewing with ${invite.host.displayName}.\n${link}`,
    location: 'Porchlight app',
    url: link,
    organizer: { name: 'Porchlight', email: sender.address },
    // Answers are given in the app, so the calendar must not ask for one.
    attendees: [{ email: invite.email, rsvp: false }],
  });
  return { method, content: calendar.toString() };
}
