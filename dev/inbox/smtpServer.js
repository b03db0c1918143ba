import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

function toMessage(parsedMail, recipients) {
  return {
    id: randomUUID(),
    receivedAt: Date.now(),
    recipients,
    from: parsedMail.from?.text ?? '',
    replyTo: parsedMail.replyTo?.text ?? null,
    subject: parsedMail.subject ?? '',
    text: parsedMail.text ?? '',
    html: parsedMail.html || '',
    attachments: parsedMail.attachments.map(({ filename, contentType, content, related }) => ({
      filename,
      contentType,
      isInline: related === true,
      content: content.toString('base64'),
    })),
  };
}

/**
 * An SMTP server that delivers nothing and passes each message to `onMessage`.
 * @param {object} options
 * @param {Map<string, {delayMs?: number, isRefused?: boolean}>} options.behaviors By recipient.
 */
export function createSmtpServer({ behaviors, onMessage }) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,

    onRcptTo({ address }, _session, callback) {
      const { delayMs = 0, isRefused = false } = behaviors.get(address) ?? {};
      const error = isRefused ? new Error(`Mailbox ${address} is unavailable`) : null;
      setTimeout(callback, delayMs, error);
    },

    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((parsedMail) => {
        onMessage(toMessage(parsedMail, recipients));
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));
  return server;
}
