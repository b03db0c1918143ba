import { HOUR_MS } from '../../functions/domain/time.js';
import { createConversation } from '../fixtures/conversation.js';
import { createMessages } from '../fixtures/notes.js';
import { COMMIT_REQUESTS, openThread, sendMessage } from '../support/browser/noteSteps.js';
import { expect, test } from '../support/browser/test.js';

test('a message is unread on the other phone until its thread is opened', async ({
  server,
  openPhone,
}) => {
  const { landlord, tenant } = await createConversation(server, { messageAgeMs: HOUR_MS });
  const [sender, recipient] = await Promise.all([openPhone(landlord), openPhone(tenant)]);
  await openThread(sender.page, 'Tom Okafor');

  await sendMessage(sender.page, 'There is a bike shed');

  await expect(recipient.page.getByRole('tab', { name: /Messages.*1/ })).toBeVisible();
  await openThread(recipient.page, 'Laura Bennett');
  await expect(
    recipient.page.getByLabel('Conversation').getByText('There is a bike shed'),
  ).toBeVisible();
  await recipient.page.getByRole('button', { name: 'Back' }).click();
  await expect(recipient.page.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('a message fails after three attempts and is sent on Retry', async ({
  server,
  openPhone,
  allowFailedRequests,
}) => {
  allowFailedRequests(COMMIT_REQUESTS);
  const { landlord } = await createConversation(server, { messageAgeMs: HOUR_MS });
  const { page } = await openPhone(landlord);
  await openThread(page, 'Tom Okafor');
  let attemptCount = 0;
  await page.route(COMMIT_REQUESTS, (route) => {
    attemptCount += 1;
    return route.abort();
  });

  await sendMessage(page, 'There is a bike shed');
  await expect(page.getByText('Sending…')).toBeVisible();
  await expect(page.getByText('Not sent')).toBeVisible();
  expect(attemptCount).toBe(3);

  await page.unroute(COMMIT_REQUESTS);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText(/· Sent$/)).toBeVisible();
  await expect(page.getByLabel('Conversation').getByText('There is a bike shed')).toHaveCount(1);
});

test('scrolling back loads earlier messages', async ({ server, openPhone }) => {
  const { tenant, thread } = await createConversation(server, { messageAgeMs: HOUR_MS });
  await createMessages(server, { thread, messageCount: 45 });
  const { page } = await openPhone(tenant);
  await openThread(page, 'Laura Bennett');
  const conversation = page.getByLabel('Conversation');
  await conversation.getByText('Message 45').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(conversation.getByText('Is there room for a bike?')).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
});

test('a person blocked from a thread is unblocked in Settings', async ({ server, openPhone }) => {
  const { tenant } = await createConversation(server, { messageAgeMs: HOUR_MS });
  const { page } = await openPhone(tenant);
  await openThread(page, 'Laura Bennett');

  await page.getByRole('button', { name: 'Block or report' }).click();
  await page.getByRole('button', { name: 'Block Laura' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Your message' })).toBeHidden();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Blocked people/ }).click();
  await page.getByRole('button', { name: 'Unblock Laura Bennett' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
});
