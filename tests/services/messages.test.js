import { expect, test } from '@jest/globals';
import { createMessages, createThread } from '../fixtures/notes.js';
import { createTestContext } from '../support/context.js';
import { startTestDevice } from '../support/devices.js';
import { createTestUser } from '../support/users.js';
import { waitForQueryData, waitUntil } from '../support/waitUntil.js';

const context = createTestContext();

async function startThreadDevice() {
  const landlord = await createTestUser(context, { role: 'landlord' });
  const tenant = await createTestUser(context, { role: 'tenant' });
  const thread = await createThread(context, {
    landlordId: landlord.userId,
    tenantId: tenant.userId,
  });
  return { landlord, thread, device: await startTestDevice(tenant) };
}

async function sendAndGetStatus(device, thread) {
  await device.services.threads.sendMessage(thread.id, 'Hello');
  const getStatus = () => device.services.outbox.getState().entries.at(-1).status;
  await waitUntil(() => getStatus() !== 'sending');
  return getStatus();
}

test('delivers messages written offline in order', async () => {
  const { thread, device } = await startThreadDevice();
  await device.setOnline(false);
  await device.services.threads.sendMessage(thread.id, 'First');
  await device.services.threads.sendMessage(thread.id, 'Second');

  await device.setOnline(true);

  const history = device.services.threads.createMessageHistory(thread.id);
  const messages = await waitForQueryData(history, (data) => data.length === 2);
  expect(messages.map(({ body }) => body)).toEqual(['Second', 'First']);
});

test('previews a sent message on its thread', async () => {
  const { thread, device } = await startThreadDevice();

  await device.services.threads.sendMessage(thread.id, ' Is there\nparking? ');

  const threads = await waitForQueryData(
    device.services.threads.observeThreads(),
    (data) => data[0].lastMessage,
  );
  expect(threads[0].lastMessage.body).toBe('Is there parking?');
});

test('pages through messages that share one timestamp without a gap or a repeat', async () => {
  const { thread, device } = await startThreadDevice();
  await createMessages(context, { thread, messageCount: 22, intervalMs: 0 });
  const history = device.services.threads.createMessageHistory(thread.id);
  await waitForQueryData(history);

  await history.loadOlder();

  const { data: messages, hasOlder } = history.getState();
  expect(messages).toHaveLength(22);
  expect(new Set(messages.map(({ body }) => body)).size).toBe(22);
  expect(hasOlder).toBe(false);
});

test('keeps a draft across a restart', async () => {
  const device = await startTestDevice(await createTestUser(context));
  await waitUntil(() => device.services.composerDrafts.getState().isRestored);
  device.services.composerDrafts.setDraft('message:thread', { text: 'Half a sen' });

  await device.restart();

  await waitUntil(() => device.services.composerDrafts.getState().isRestored);
  expect(device.services.composerDrafts.getState().drafts).toEqual({
    'message:thread': { text: 'Half a sen' },
  });
});

test('refuses messages only while the sender is blocked', async () => {
  const { landlord, thread, device } = await startThreadDevice();
  const { safety } = (await startTestDevice(landlord)).services;

  await safety.blockUser(thread.tenantId);
  const statusWhileBlocked = await sendAndGetStatus(device, thread);
  await safety.unblockUser(thread.tenantId);
  const statusAfterUnblocking = await sendAndGetStatus(device, thread);

  expect([statusWhileBlocked, statusAfterUnblocking]).toEqual(['refused', 'sent']);
});
