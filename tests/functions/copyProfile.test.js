import { beforeAll, describe, expect, test } from '@jest/globals';
import { copyProfile } from '../../functions/src/account/copyProfile.js';
import { getRecord } from '../../functions/src/core/documents.js';
import { createFullHistory, setAvatar } from '../fixtures/account.js';
import { createThread } from '../fixtures/notes.js';
import { createTestContext } from '../support/context.js';
import { listAllDocuments } from '../support/searchData.js';
import { createTestUser } from '../support/users.js';

/** Resolves to a function that delivers the trigger for the change that `changeProfile` made. */
async function recordProfileChange(context, { userId }, changeProfile) {
  const reference = context.firestore.doc(`users/${userId}`);
  const before = await getRecord(reference);
  await changeProfile(reference);
  const after = await getRecord(reference);
  return () => copyProfile.execute({ context, before, after, params: { userId } });
}

describe.each(['landlord', 'tenant'])('when a %s changes their name and photo', (role) => {
  const context = createTestContext({ isIsolated: true });
  let history;
  let oldAvatarKey;

  beforeAll(async () => {
    history = await createFullHistory(context);
    const user = history[role];
    const runTrigger = await recordProfileChange(context, user, async (reference) => {
      oldAvatarKey = (await getRecord(reference)).avatarKey;
      await reference.update({ displayName: 'Robin Newname' });
      await setAvatar(context, user);
    });
    await runTrigger();
  });

  test('no document keeps the old name or photo', async () => {
    const documentText = JSON.stringify(await listAllDocuments(context.firestore));

    expect(documentText).not.toContain(history[role].displayName);
    expect(documentText).not.toContain(oldAvatarKey);
  });

  test('a viewing shows the new first name', async () => {
    const viewing = await getRecord(context.firestore.doc(`viewings/${history.liveViewing.id}`));

    expect(viewing.participants[history[role].userId].firstName).toBe('Robin');
  });

  test('the old photo and its thumbnail are removed', async () => {
    expect(await context.objectStore.listKeys(oldAvatarKey)).toEqual([]);
  });
});

describe('a trigger that arrives late', () => {
  const context = createTestContext({ isIsolated: true });

  async function renameLandlordThenSet(laterFields) {
    const landlord = await createTestUser(context);
    const tenant = await createTestUser(context, { role: 'tenant' });
    const thread = await createThread(context, {
      landlordId: landlord.userId,
      tenantId: tenant.userId,
    });
    const runTrigger = await recordProfileChange(context, landlord, (reference) =>
      reference.update({ displayName: 'First Change' }),
    );
    await context.firestore.doc(`users/${landlord.userId}`).set(laterFields);
    await runTrigger();
    return getRecord(context.firestore.doc(`threads/${thread.id}`));
  }

  test('copies the current name', async () => {
    const thread = await renameLandlordThenSet({ displayName: 'Second Change', avatarKey: null });

    expect(thread.landlord.displayName).toBe('Second Change');
  });

  test('copies nothing of an account that has since been deleted', async () => {
    const thread = await renameLandlordThenSet({ deletionRequestedAt: new Date() });

    expect(thread.landlord.displayName).toBe('Laura Bennett');
  });
});
