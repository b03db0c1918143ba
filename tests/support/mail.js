import { stackSettings } from './stack.js';
import { waitUntil } from './waitUntil.js';

async function fetchInbox(path, options) {
  const response = await fetch(`${stackSettings.inboxUrl}/api/${path}`, options);
  if (!response.ok) throw new Error(`The inbox responded to ${path} with ${response.status}`);
  return response;
}

function decodeAttachment(attachment) {
  return { ...attachment, content: Buffer.from(attachment.content, 'base64').toString() };
}

/** What the SMTP server received for `address`, oldest first. Attachment contents are text. */
export async function listMail(address) {
  const response = await fetchInbox(`messages?to=${encodeURIComponent(address)}`);
  const messages = await response.json();
  return messages.map((mail) => ({ ...mail, attachments: mail.attachments.map(decodeAttachment) }));
}

/** Waits for the newest message to `address` whose subject contains `subject`. */
export function waitForMail(address, { subject = '' } = {}) {
  const hasSubject = (mail) => mail.subject.includes(subject);
  return waitUntil(async () => (await listMail(address)).findLast(hasSubject), {
    description: `mail to ${address} with subject "${subject}"`,
  });
}

/** @param {{delayMs?: number, isRefused?: boolean}} behavior `{}` restores normal delivery. */
export async function setMailBehavior(address, behavior) {
  await fetchInbox(`behaviors/${encodeURIComponent(address)}`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(behavior),
  });
}

/** @param {'VERIFY_EMAIL'|'PASSWORD_RESET'} requestType */
export async function waitForAuthLink(address, requestType) {
  const isExpected = ({ recipients, authAction }) =>
    recipients.includes(address) && authAction?.requestType === requestType;
  const message = await waitUntil(
    async () => (await (await fetchInbox('inbox')).json()).messages.find(isExpected),
    { description: `a ${requestType} link for ${address}` },
  );
  return message.authAction.link;
}
