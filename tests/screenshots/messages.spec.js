import { MESSAGE_MAX_LENGTH } from '../../functions/domain/messages.js';
import { createPropertySummary } from '../../functions/domain/properties.js';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/time.js';
import { DELETED_PERSON_SUMMARY } from '../../functions/domain/users.js';
import { createConversation } from '../fixtures/conversation.js';
import { createMessage, createThread } from '../fixtures/notes.js';
import { grantPropertyAccess } from '../fixtures/properties.js';
import { createViewing } from '../fixtures/viewings.js';
import { createSampleHome } from '../fixtures/sampleViewings.js';
import { pressButton } from '../support/browser/buttons.js';
import { captureScreen, captureWithText } from '../support/browser/captureScreen.js';
import { COMMIT_REQUESTS, openThread, sendMessage } from '../support/browser/noteSteps.js';
import { expect, test } from '../support/browser/test.js';
import { callHandler } from '../support/handlers.js';
import { waitForMail } from '../support/mail.js';
import { createTestUser, createUniqueEmail } from '../support/users.js';

const LONGEST_NAME = 'Wolfeschlegelsteinhausen Bergerdorff-Featherstonehaugh Smyth';
const LONGEST_TITLE =
  'Exceptionally bright three-bedroom maisonette with a roof terrace and river view';

/** `messages` is `[[role, body]]`, a minute apart and ending `ageMs` ago. */
async function createInboxThread(
  server,
  tenant,
  { name, home, title, messages, ageMs = 0, ...fields },
) {
  const { userId: landlordId } = await createTestUser(server, { displayName: name });
  const property = await createSampleHome(server, {
    home,
    ownerId: landlordId,
    ...(title && { title }),
  });
  const ids = { propertyId: property.id, tenantId: tenant.userId };
  await grantPropertyAccess(server, ids);
  const thread = await createThread(server, {
    ...ids,
    landlordId,
    property: createPropertySummary(property),
    ...fields,
  });
  for (const [index, [role, body]] of messages.entries()) {
    const createdAt = Date.now() - ageMs - (messages.length - index) * MINUTE_MS;
    await createMessage(server, {
      threadId: thread.id,
      senderId: thread[`${role}Id`],
      body,
      createdAt,
    });
  }
  return thread;
}

async function createInbox(server) {
  const tenant = await createTestUser(server, { role: 'tenant', displayName: 'Anya Brandt' });
  const conversations = [
    {
      name: 'Imogen Hale',
      home: 'mews',
      messages: [
        ['tenant', 'Thank you for the tour!'],
        ['landlord', 'A pleasure, Anya. Is there anything you’d like a second look at?'],
        ['tenant', 'I loved the kitchen. When is the worktop being replaced?'],
        ['landlord', 'The fitter comes on 22 January, so it will be done before you move in.'],
      ],
    },
    {
      name: 'Owen Larch',
      home: 'loft',
      ageMs: DAY_MS,
      messages: [['tenant', 'Is the parking space included?']],
    },
    {
      name: LONGEST_NAME,
      home: 'cottage',
      title: LONGEST_TITLE,
      ageMs: 4 * DAY_MS,
      messages: [
        ...Array(11).fill(['landlord', 'Hello?']),
        ['landlord', 'W'.repeat(MESSAGE_MAX_LENGTH)],
      ],
    },
    {
      name: 'Ruth Calder',
      home: 'cottage',
      ageMs: 9 * DAY_MS,
      landlord: DELETED_PERSON_SUMMARY,
      messages: [['tenant', 'Could I see the garden again?']],
    },
  ];
  const threads = await Promise.all(
    conversations.map((options) => createInboxThread(server, tenant, options)),
  );
  return { tenant, threads };
}

test('list and threads', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(COMMIT_REQUESTS);
  const { tenant, threads } = await createInbox(server);
  const phone = await openPhone(tenant);
  const { page } = phone;
  await page.getByRole('tab', { name: /^Messages/ }).click();
  await captureWithText(page, 'Owen Larch', 'messages-list');
  await page.getByRole('textbox', { name: 'Search people or homes' }).fill('penthouse');
  await captureWithText(page, 'No matches', 'messages-list-no-matches');
  await pressButton(page, 'Clear search');

  await openThread(page, 'Deleted user');
  await captureWithText(page, /deleted their account/, 'messages-thread-deleted');
  await pressButton(page, 'Back');

  await openThread(page, LONGEST_NAME);
  await server.firestore.doc(`users/${threads[2].landlordId}/blocks/${tenant.userId}`).set({});
  await sendMessage(page, 'Sorry, I have found another home.');
  await page.getByRole('textbox', { name: 'Your message' }).fill('Too long. '.repeat(201));
  await captureWithText(page, /couldn’t receive/, 'messages-thread-longest-refused');
  await pressButton(page, 'Delete');
  await pressButton(page, 'Back');

  await openThread(page, 'Imogen Hale');
  await captureWithText(page, 'Thank you for the tour!', 'messages-thread');
  await page.route(COMMIT_REQUESTS, (route) => route.abort());
  await sendMessage(page, 'Great. Is there room for a bike?');
  await expect(page.getByText('Not sent')).toBeVisible();
  await phone.setOnline(false);
  await sendMessage(page, 'I’d love to see it again on Saturday.');
  await captureWithText(page, 'Sending…', 'messages-thread-unsent');
  await pressButton(page, 'Back');
  await captureWithText(page, 'A message wasn’t sent', 'messages-list-offline');
});

test('blocking and reporting', async ({ server, openPhone }) => {
  const { tenant } = await createConversation(server);
  const { page } = await openPhone(tenant);
  await openThread(page, 'Laura Bennett');
  await pressButton(page, 'Block or report');
  await captureWithText(page, 'Block Laura', 'messages-menu');
  await pressButton(page, 'Report Laura');
  await pressButton(page, 'Send report');
  await captureWithText(page, 'Choose a reason', 'messages-report');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByText(/^Report sent/)).toBeVisible();

  await pressButton(page, 'Block or report');
  await pressButton(page, 'Block Laura');
  await captureWithText(page, 'Block Laura?', 'messages-block-dialog');
  await pressButton(page, 'Block');
  await captureWithText(page, /^You blocked Laura/, 'messages-thread-blocked');

  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Blocked people/ }).click();
  await captureWithText(page, /^Since/, 'messages-blocked-people');
  await pressButton(page, 'Unblock Laura Bennett');
  await captureWithText(page, 'You haven’t blocked anyone', 'messages-blocked-people-empty');
});

test('a first conversation', async ({ server, openPhone, allowFailedRequests }) => {
  allowFailedRequests(/openThread/);
  const host = await createTestUser(server, { displayName: 'Imogen Hale' });
  const tenant = await createTestUser(server, { role: 'tenant' });
  const property = await createSampleHome(server, { home: 'mews', ownerId: host.userId });
  await createViewing(server, {
    hostId: host.userId,
    property,
    invites: [{ tenantId: tenant.userId }],
  });
  const { page } = await openPhone(tenant);
  await page.getByRole('tab', { name: 'Messages' }).click();
  await captureWithText(page, 'No messages yet', 'messages-list-empty');

  await pressButton(page, 'Go to viewings');
  await page
    .getByRole('button', { name: /Mews house/ })
    .first()
    .click();
  const requests = [];
  await page.route(/openThread/, (route) => requests.push(route));
  await page.getByRole('button', { name: /^Message/ }).click();
  await expect.poll(() => requests).toHaveLength(1);
  await captureScreen(page, 'messages-thread-loading');
  await requests[0].abort();
  await captureWithText(page, 'We couldn’t load this', 'messages-thread-error');
  await page.unroute(/openThread/);
  await pressButton(page, 'Retry');
  await captureWithText(page, 'Say hello', 'messages-thread-empty');
});

test('the e-mail that a report sends to support', async ({ server, page }) => {
  const { tenant, thread } = await createConversation(server);
  const supportEmail = createUniqueEmail('support');
  const context = { ...server, config: { ...server.config, supportEmail } };
  const report = { reason: 'scam', details: 'She asked for a deposit before the viewing.' };

  await callHandler(context, tenant, 'reportUser', { threadId: thread.id, ...report });

  await page.setContent((await waitForMail(supportEmail)).html);
  await captureScreen(page, 'mail-abuse-report');
});
