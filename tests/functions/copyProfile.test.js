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

describe('when a landlord and a tenant change their names and photos', () => {
  const NEW_FIRST_NAMES = { landlord: 'Robin', tenant: 'Sasha' };
  const context = createTestContext({ isIsolated: true });
  const oldAvatarKeys = {};
  let history;
  let documentText;

  beforeAll(async () => {
    history = await createFullHistory(context);
    for (const [role, firstName] of Object.entries(NEW_FIRST_NAMES)) {
      const runTrigger = await recordProfileChange(context, history[role], async (reference) => {
        oldAvatarKeys[role] = (await getRecord(reference)).avatarKey;
        await reference.update({ displayName: `${firstName} Newname` });
        await setAvatar(context, history[role]);
      });
      await runTrigger();
    }
    documentText = JSON.stringify(await listAllDocuments(context.firestore));
  });

  describe.each(Object.entries(NEW_FIRST_NAMES))('the %s', (role, firstName) => {
    test('has their old name in no document', () => {
      expect(documentText).not.toContain(history[role].displayName);
    });

    test('has their old photo in no document', () => {
      expect(documentText).not.toContain(oldAvatarKeys[role]);
    });

    test('is shown in a viewing by their new first name', async () => {
      const viewing = await getRecord(context.firestore.doc(`viewings/${history.liveViewing.id}`));

      expect(viewing.participants[history[role].userId].firstName).toBe(firstName);
    });

    test('no longer has the old photo or its thumbnail stored', async () => {
      expect(await context.objectStore.listKeys(oldAvatarKeys[role])).toEqual([]);
    });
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
