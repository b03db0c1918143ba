import { describe, expect, test } from '@jest/globals';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { notifyUnreadMessage } from '../../functions/src/notifications/triggers.js';
import { createMessage, createThread } from '../fixtures/notes.js';
import {
  createUsers,
  disableSetting,
  listSubjects,
  runSweepAfter,
  runWithTrigger,
} from '../fixtures/notifications.js';
import { listMail } from '../support/mail.js';

describe('an unread message', () => {
  async function setUpUnmarkThreadRead() {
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
      // The marker is 1 ms old, so that a message sent next is unread.
      markThreadRead: () =>
        context.firestore
          .doc(`users/${landlord.userId}/readMarkers/${threadId}`)
          .set({ readAt: new Date(context.getNow() - 1) }),
      runDueSweep: () => runSweepAfter(context, 5 * MINUTE_MS),
    };
  }

  test('is e-mailed after five minutes', async () => {
    const { landlord, sendMessage, runDueSweep } = await setUpUnmarkThreadRead();

    await sendMessage();
    await runDueSweep();

    const [mail] = await listMail(landlord.email);
    expect(mail.text).toContain('Message: Is there room for a bike?');
  });

  test('is not e-mailed sooner', async () => {
    const { context, landlord, sendMessage } = await setUpUnmarkThreadRead();

    await sendMessage();
    await runSweepAfter(context, 5 * MINUTE_MS - 1);

    expect(await listSubjects(landlord)).toEqual([]);
  });

  test('is not e-mailed once it has been read', async () => {
    const { context, landlord, sendMessage, markThreadRead, runDueSweep } =
      await setUpUnmarkThreadRead();
    await sendMessage();
    await runSweepAfter(context, MINUTE_MS);

    await markThreadRead();
    await runDueSweep();

    expect(await listSubjects(landlord)).toEqual([]);
  });

  test('causes no second e-mail while the thread stays unread', async () => {
    const { landlord, sendMessage, runDueSweep } = await setUpUnmarkThreadRead();
    await sendMessage();
    await runDueSweep();

    await sendMessage('Hello?');
    await runDueSweep();

    expect(await listSubjects(landlord)).toHaveLength(1);
  });

  test('is e-mailed again after the thread was read', async () => {
    const { landlord, sendMessage, markThreadRead, runDueSweep } = await setUpUnmarkThreadRead();
    await sendMessage();
    await runDueSweep();
    await markThreadRead();

    await sendMessage('Hello?');
    await runDueSweep();

    expect(await listSubjects(landlord)).toHaveLength(2);
  });

  test('is not e-mailed when the recipient turns it off during the delay', async () => {
    const { context, landlord, sendMessage, runDueSweep } = await setUpUnmarkThreadRead();
    await sendMessage();

    await disableSetting(context, landlord, 'unreadMessages');
    await runDueSweep();

    expect(await listSubjects(landlord)).toEqual([]);
  });

  test('is not e-mailed when the recipient has blocked the sender', async () => {
    const { context, landlord, tenant, sendMessage, runDueSweep } = await setUpUnmarkThreadRead();
    await sendMessage();

    await context.firestore.doc(`users/${landlord.userId}/blocks/${tenant.userId}`).set({});
    await runDueSweep();

    expect(await listSubjects(landlord)).toEqual([]);
  });
});
