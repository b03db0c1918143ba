import { describe, expect, test } from '@jest/globals';
import { UNREAD_MESSAGE_DELAY_MS } from '../../functions/domain/notifications.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { notifyUnreadMessage } from '../../functions/src/notifications/triggers.js';
import { createMessage, createThread } from '../fixtures/notes.js';
import { listMail } from '../support/mail.js';
import {
  createUsers,
  disableSetting,
  listSubjects,
  runSweepAfter,
  runWithTrigger,
} from '../fixtures/notifications.js';

describe('an unread message', () => {
  async function setUpUnreadThread() {
    const users = await createUsers();
    const { context, landlord, tenant } = users;
    const { id: threadId } = await createThread(context, {
      landlordId: landlord.userId,
      tenantId: tenant.userId,
    });
    return {
      ...users,
      sendMessage: (body = 'Is there room for a bike?') =>
        runWithTrigger(context, notifyUnreadMessage, `threads/${threadId}`, () =>
          createMessage(context, { threadId, senderId: tenant.userId, body }),
        ),
      readThread: () =>
        context.firestore
          .doc(`users/${landlord.userId}/readMarkers/${threadId}`)
          .set({ readAt: new Date(context.getNow() - 1) }),
      waitForDelay: () => runSweepAfter(context, UNREAD_MESSAGE_DELAY_MS),
    };
  }

  test('is e-mailed after five minutes', async () => {
    const { landlord, sendMessage, waitForDelay } = await setUpUnreadThread();

    await sendMessage();
    await waitForDelay();

    const [mail] = await listMail(landlord.email);
    expect(mail.text).toContain('Message: Is there room for a bike?');
  });

  test('is not e-mailed sooner', async () => {
    const { context, landlord, sendMessage } = await setUpUnreadThread();

    await sendMessage();
    await runSweepAfter(context, UNREAD_MESSAGE_DELAY_MS - 1);

    expect(await listSubjects(landlord)).toEqual([]);
  });

  test('is not e-mailed once it has been read', async () => {
    const { context, landlord, sendMessage, readThread, waitForDelay } = await setUpUnreadThread();
    await sendMessage();
    await runSweepAfter(context, MINUTE_MS);

    await readThread();
    await waitForDelay();

    expect(await listSubjects(landlord)).toEqual([]);
  });

  test('causes no second e-mail while the thread stays unread', async () => {
    const { landlord, sendMessage, waitForDelay } = await setUpUnreadThread();
    await sendMessage();
    await waitForDelay();

    await sendMessage('Hello?');
    await waitForDelay();

    expect(await listSubjects(landlord)).toHaveLength(1);
  });

  test('is e-mailed again after the thread was read', async () => {
    const { landlord, sendMessage, readThread, waitForDelay } = await setUpUnreadThread();
    await sendMessage();
    await waitForDelay();
    await readThread();

    await sendMessage('Hello?');
    await waitForDelay();

    expect(await listSubjects(landlord)).toHaveLength(2);
  });

  test('is not e-mailed when the recipient turns it off during the delay', async () => {
    const { context, landlord, sendMessage, waitForDelay } = await setUpUnreadThread();
    await sendMessage();

    await disableSetting(context, landlord, 'unreadMessages');
    await waitForDelay();

    expect(await listSubjects(landlord)).toEqual([]);
  });

  test('is not e-mailed when the recipient has blocked the sender', async () => {
    const { context, landlord, tenant, sendMessage, waitForDelay } = await setUpUnreadThread();
    await sendMessage();

    await context.firestore.doc(`users/${landlord.userId}/blocks/${tenant.userId}`).set({});
    await waitForDelay();

    expect(await listSubjects(landlord)).toEqual([]);
  });
});
