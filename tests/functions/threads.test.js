import { describe, expect, test } from '@jest/globals';
import { DELETED_PERSON_SUMMARY } from '../../functions/domain/users.js';
import { getRecord } from '../../functions/src/core/documents.js';
import { MAX_ABUSE_REPORTS_PER_DAY } from '../../functions/src/messages/reportUser.js';
import { addMessageToThread } from '../../functions/src/messages/summarizeMessage.js';
import { createMessage, createThread } from '../fixtures/notes.js';
import { createViewing } from '../fixtures/viewings.js';
import { createTestContext } from '../support/context.js';
import { callHandler } from '../support/handlers.js';
import { setMailBehavior, waitForMail } from '../support/mail.js';
import { createTestUser, createUniqueEmail } from '../support/users.js';

const context = createTestContext({ isIsolated: true });
const getThread = (threadId) => getRecord(context.firestore.doc(`threads/${threadId}`));

async function createMembers(tenantOptions) {
  const landlord = await createTestUser(context, { role: 'landlord' });
  const tenant = await createTestUser(context, { role: 'tenant', ...tenantOptions });
  return { landlord, tenant, memberIds: { landlordId: landlord.userId, tenantId: tenant.userId } };
}

/** The tenant has an invite in `status`, or none for null. */
async function createInvitedMembers(status, tenantOptions) {
  const { landlord, tenant, memberIds } = await createMembers(tenantOptions);
  const invites = status ? [{ tenantId: tenant.userId, status }] : [];
  const viewing = await createViewing(context, { hostId: landlord.userId, invites });
  return { landlord, tenant, viewing, input: { propertyId: viewing.propertyId, ...memberIds } };
}

describe('openThread', () => {
  test('creates a thread with both names and the property', async () => {
    const { tenant, viewing, input } = await createInvitedMembers('accepted');

    const { threadId } = await callHandler(context, tenant, 'openThread', input);

    expect(await getThread(threadId)).toMatchObject({
      ...input,
      landlord: { displayName: 'Laura Bennett' },
      tenant: { displayName: 'Tom Okafor' },
      property: viewing.property,
      lastMessageAt: null,
    });
  });

  test('succeeds for both members when they open it at the same time', async () => {
    const { landlord, tenant, input } = await createInvitedMembers('accepted');

    const [first, second] = await Promise.all(
      [landlord, tenant].map((user) => callHandler(context, user, 'openThread', input)),
    );

    expect(first.threadId).toBe(second.threadId);
  });

  test('leaves an existing thread unchanged', async () => {
    const { tenant, input } = await createInvitedMembers('accepted');
    const { threadId } = await callHandler(context, tenant, 'openThread', input);
    await createMessage(context, { threadId, senderId: tenant.userId, body: 'Hello' });

    await callHandler(context, tenant, 'openThread', input);

    expect((await getThread(threadId)).lastMessage.body).toBe('Hello');
  });

  test.each(['sent', 'declined', 'revoked'])(
    'admits a tenant whose invite is %s',
    async (status) => {
      const { tenant, input } = await createInvitedMembers(status);

      await expect(callHandler(context, tenant, 'openThread', input)).resolves.toEqual({
        threadId: `${input.propertyId}_${tenant.userId}`,
      });
    },
  );

  test.each([
    ['a tenant without an invite', null, 'tenant', {}],
    ['a landlord who has not invited the tenant', null, 'landlord', {}],
    ['a landlord whose invite is unanswered', 'sent', 'landlord', {}],
    ['an invited address that is unverified', 'sent', 'tenant', { isEmailVerified: false }],
  ])('refuses %s', async (_, status, caller, tenantOptions) => {
    const members = await createInvitedMembers(status, tenantOptions);

    await expect(
      callHandler(context, members[caller], 'openThread', members.input),
    ).rejects.toMatchObject({ code: 'not-connected' });
  });

  test('ignores an invite that a block suppressed', async () => {
    const { tenant, viewing, input } = await createInvitedMembers('sent');
    await context.firestore.doc(`invites/${viewing.invites[0].id}`).update({ isSuppressed: true });

    await expect(callHandler(context, tenant, 'openThread', input)).rejects.toMatchObject({
      code: 'not-connected',
    });
  });

  test('refuses a caller who is not one of the members', async () => {
    const { input } = await createInvitedMembers('accepted');
    const stranger = await createTestUser(context);

    await expect(callHandler(context, stranger, 'openThread', input)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('refuses a thread with a user who has requested deletion', async () => {
    const { landlord, tenant, input } = await createInvitedMembers('accepted');
    await context.firestore
      .doc(`users/${landlord.userId}`)
      .set({ deletionRequestedAt: new Date() });

    await expect(callHandler(context, tenant, 'openThread', input)).rejects.toMatchObject({
      code: 'member-deleted',
    });
  });
});

describe('addMessageToThread', () => {
  /** Adds a message of the tenant's for each of `times`, and resolves to the thread. */
  async function summarizeMessages(times, threadFields) {
    const { memberIds } = await createMembers();
    const { id: threadId } = await createThread(context, { ...memberIds, ...threadFields });
    for (const createdAt of times) {
      const message = {
        threadId,
        senderId: memberIds.tenantId,
        body: `At ${createdAt}`,
        createdAt,
      };
      await addMessageToThread(context, message);
    }
    return getThread(threadId);
  }

  test('previews the latest message when events arrive out of order', async () => {
    const thread = await summarizeMessages([200, 100]);

    expect(thread).toMatchObject({ lastMessage: { body: 'At 200' }, lastMessageAt: 200 });
  });

  test('counts a repeated event once', async () => {
    const thread = await summarizeMessages([100, 100]);

    expect(thread.recentMessageTimes[thread.tenantId]).toEqual([100]);
  });

  test('keeps the ten latest times', async () => {
    const thread = await summarizeMessages([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);

    expect(thread.recentMessageTimes[thread.tenantId]).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  test('does not restore the text of a deleted user', async () => {
    const thread = await summarizeMessages([100], { tenant: DELETED_PERSON_SUMMARY });

    expect(thread.lastMessage).toBeNull();
  });
});

describe('reportUser', () => {
  async function prepareReport() {
    const { landlord, tenant, memberIds } = await createMembers();
    const { id: threadId } = await createThread(context, memberIds);
    const supportEmail = createUniqueEmail('support');
    const reportContext = { ...context, config: { ...context.config, supportEmail } };
    const sendReport = (details = '', user = tenant) =>
      callHandler(reportContext, user, 'reportUser', { threadId, reason: 'scam', details });
    return { landlord, threadId, supportEmail, sendReport };
  }

  test('mails the reason and the latest messages to the support address', async () => {
    const { landlord, threadId, supportEmail, sendReport } = await prepareReport();
    await createMessage(context, {
      threadId,
      senderId: landlord.userId,
      body: 'Wire me £900 today',
    });

    await sendReport();

    const mail = await waitForMail(supportEmail);
    expect(mail.subject).toBe('Reported landlord: Scam or request for money');
    expect(mail.text).toMatch(/Landlord, .*: Wire me £900 today/);
  });

  test('keeps the reporter’s markup as text', async () => {
    const { supportEmail, sendReport } = await prepareReport();

    await sendReport('<b>Loft</b> & garden');

    expect((await waitForMail(supportEmail)).html).toContain(
      '&lt;b&gt;Loft&lt;/b&gt; &amp; garden',
    );
  });

  test('refuses a caller who is not in the thread', async () => {
    const { sendReport } = await prepareReport();
    const stranger = await createTestUser(context);

    await expect(sendReport('', stranger)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('tells the caller when the mail server refuses the report', async () => {
    const { supportEmail, sendReport } = await prepareReport();
    await setMailBehavior(supportEmail, { isRefused: true });

    await expect(sendReport()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('limits the reports of one user in a day', async () => {
    const { sendReport } = await prepareReport();
    for (let count = 0; count < MAX_ABUSE_REPORTS_PER_DAY; count += 1) await sendReport();

    await expect(sendReport()).rejects.toMatchObject({ code: 'rate-limited' });
  });
});
