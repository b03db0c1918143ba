const POLL_INTERVAL_MS = 2000;

const getElement = (selector) => document.querySelector(selector);

let inbox = { messages: [] };
let selectedId = null;

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

async function followAuthLink(link, successText) {
  const response = await fetch(link);
  getElement('#result').textContent = response.ok ? successText : 'This link no longer works.';
}

function createActions({ text = '', attachments, authAction }) {
  const actions = attachments
    .filter(({ isInline }) => !isInline)
    .map(({ filename, contentType, content }) =>
      createElement('a', { href: `data:${contentType};base64,${content}`, download: filename }, [
        filename,
      ]),
    );

  // A desktop cannot open porchlight:// links, so the link is handed to the preview instead.
  const appLink = text.split(/\s+/).find((word) => word.startsWith(inbox.linkOrigin));
  if (appLink) {
    const href = `${inbox.previewUrl}/?${new URLSearchParams({ link: appLink })}`;
    actions.unshift(createElement('a', { href, target: '_blank' }, ['Open in the preview']));
  }
  if (authAction?.requestType === 'VERIFY_EMAIL') {
    const onclick = () => followAuthLink(authAction.link, 'The address is verified.');
    actions.push(createElement('button', { onclick }, ['Verify this address']));
  }
  return actions;
}

function showMessage(message) {
  selectedId = message.id;
  getElement('main').hidden = false;
  getElement('#subject').textContent = message.subject;
  getElement('#addresses').textContent = `From ${message.from} to ${message.recipients.join(', ')}`;
  getElement('#actions').replaceChildren(...createActions(message));
  getElement('#result').textContent = '';
  getElement('iframe').srcdoc = `<base target="_blank">${message.html ?? ''}`;

  const resetForm = getElement('#reset-form');
  resetForm.hidden = message.authAction?.requestType !== 'PASSWORD_RESET';
  resetForm.onsubmit = (event) => {
    event.preventDefault();
    const link = new URL(message.authAction.link);
    link.searchParams.set('newPassword', resetForm.elements.newPassword.value);
    followAuthLink(link, 'The password is changed.');
  };
  showMessageList();
}

function showMessageList() {
  const rows = inbox.messages.map((message) =>
    createElement(
      'button',
      { onclick: () => showMessage(message), ariaCurrent: message.id === selectedId },
      [
        createElement('strong', {}, [message.subject]),
        `${message.recipients.join(', ')} · ${new Date(message.receivedAt).toLocaleTimeString()}`,
      ],
    ),
  );
  getElement('#messages').replaceChildren(...rows);
  getElement('#status').hidden = rows.length > 0;
}

async function refreshInbox() {
  const listIds = () => inbox.messages.map((message) => message.id).join();
  const previousIds = listIds();
  inbox = await (await fetch('api/inbox')).json();
  if (listIds() === previousIds) return;

  if (selectedId === null) showMessage(inbox.messages[0]);
  else showMessageList();
}

refreshInbox();
setInterval(refreshInbox, POLL_INTERVAL_MS);
