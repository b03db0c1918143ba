import { readFile } from 'node:fs/promises';
import { LOGO_URL } from './brand.js';
import { LOGO_CONTENT_ID, PHOTO_CONTENT_ID, renderMailHtml, renderMailText } from './renderMail.js';

/**
 * Sends one message in the Porchlight layout, as HTML and text. Rejects when SMTP fails.
 * Every string is plain text: the layout escapes it, and nodemailer encodes the headers.
 * @param {object} mail
 * @param {string} mail.to One address.
 * @param {string} mail.subject
 * @param {string} mail.heading
 * @param {string[]} mail.paragraphs
 * @param {Buffer|null} [mail.photo] A JPEG, shown last so that it keeps the action in view.
 * @param {{label: string, value: string}[]} [mail.details]
 * @param {{label: string, url: string}} [mail.action]
 * @param {string} mail.footer Why the recipient gets this message.
 * @param {{method: string, content: string}} [mail.calendarEvent] An iCalendar attachment.
 */
export async function sendMail(context, mail) {
  const logo = { filename: 'logo.png', cid: LOGO_CONTENT_ID, content: await readFile(LOGO_URL) };
  const photo = mail.photo && { filename: 'photo.jpg', cid: PHOTO_CONTENT_ID, content: mail.photo };

  await context.mailTransport.sendMail({
    from: context.config.mailFrom,
    to: { name: '', address: mail.to },
    subject: mail.subject,
    html: renderMailHtml(mail),
    text: renderMailText(mail),
    attachments: photo ? [logo, photo] : [logo],
    icalEvent: mail.calendarEvent && { filename: 'viewing.ics', ...mail.calendarEvent },
  });
}
