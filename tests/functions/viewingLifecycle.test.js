import { beforeEach, describe, expect, test } from '@jest/globals';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { createCallSession } from '../../functions/src/call/sessions.js';
import { cancelScheduledViewing } from '../../functions/src/viewings/cancelViewing.js';
import {
  cancelUnstartedViewings,
  endOverdueViewings,
} from '../../functions/src/viewings/sweepViewings.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { createViewingTestbed, ENDS_AT, STARTS_AT } from '../fixtures/viewingTestbed.js';
import { listMail } from '../support/mail.js';

let testbed;
beforeEach(async () => {
  testbed = await createViewingTestbed();
  testbed.context.setNow(STARTS_AT);
});

const getToken = (user, { id }) => testbed.call(user, 'getVideoToken', { viewingId: id });
const endViewing = ({ id }) => testbed.callAsHost('endViewing', { viewingId: id });
const getStatus = async ({ id }) => (await testbed.getViewing(id)).status;

describe('getVideoToken', () => {
  test.each(['host', 'tenant'])(
    'refuses the %s 20 minutes early, with the time at which the lobby opens',
    async (role) => {
      const viewing = await testbed.addViewing();
      testbed.context.setNow(STARTS_AT - 20 * MINUTE_MS);

      await expect(getToken(testbed[role], viewing)).rejects.toMatchObject({
        code: 'lobby-not-open',
        details: { opensAt: Date.parse('2027-03-20T17:50:00Z') },
      });
    },
  );

  test('makes the viewing live when the host joins 10 minutes early', async () => {
    const viewing = await testbed.addViewing();
    testbed.context.setNow(STARTS_AT - 10 * MINUTE_MS);

    const token = await getToken(testbed.host, viewing);

    expect(token.sessionId).toEqual(expect.any(String));
    expect(await getStatus(viewing)).toBe('live');
    expect(await testbed.listInvites(viewing.id)).toMatchObject([{ viewingStatus: 'live' }]);
  });

  test('keeps startedAt when the host rejoins', async () => {
    const viewing = await testbed.addViewing();
    await getToken(testbed.host, viewing);
    testbed.context.setNow(STARTS_AT + MINUTE_MS);

    await getToken(testbed.host, viewing);

    expect(await testbed.getViewing(viewing.id)).toMatchObject({ startedAt: STARTS_AT });
  });

  test('refuses a tenant until the host has joined', async () => {
    await expect(getToken(testbed.tenant, await testbed.addViewing())).rejects.toMatchObject({
      code: 'host-not-joined',
    });
  });

  test('records a tenant once, however often they join', async () => {
    const viewing = await testbed.addViewing({ status: 'live', joinedTenantIds: [] });

    await getToken(testbed.tenant, viewing);
    await getToken(testbed.tenant, viewing);

    expect((await testbed.getViewing(viewing.id)).joinedTenantIds).toEqual([testbed.tenant.userId]);
  });

  test.each(['sent', 'declined', 'revoked'])('refuses an invite that is %s', async (status) => {
    const invites = [{ tenantId: testbed.tenant.userId, status }];
    const viewing = await testbed.addViewing({ status: 'live', tenantIds: [], invites });

    await expect(getToken(testbed.tenant, viewing)).rejects.toMatchObject({ code: 'invite-only' });
  });

  test.each([
    ['scheduled', 'at its end', ENDS_AT, 'viewing-ended'],
    ['live', '30 minutes after its end', ENDS_AT + 30 * MINUTE_MS, 'viewing-ended'],
    ['ended', 'at its start', STARTS_AT, 'viewing-ended'],
    ['cancelled', 'at its start', STARTS_AT, 'viewing-cancelled'],
  ])('refuses a viewing that is %s %s', async (status, _, now, code) => {
    const viewing = await testbed.addViewing({ status });
    testbed.context.setNow(now);

    await expect(getToken(testbed.host, viewing)).rejects.toMatchObject({ code });
  });

  test('writes no session for a viewing that ended while the token was requested', async () => {
    const { id: viewingId } = await testbed.addViewing({ status: 'ended' });

    const creation = createCallSession(testbed.context, { viewingId, userId: testbed.host.userId });

    await expect(creation).rejects.toMatchObject({ code: 'call-closed' });
  });
});

describe('going live', () => {
  async function addViewingWithPhotos() {
    const roomTags = [null, 'kitchen', 'kitchen', null, 'garden'];
    const property = await createActiveProperty(testbed.context, {
      ownerId: testbed.host.userId,
      photos: roomTags.map((roomTag) => ({ roomTag })),
    });
    return { property, viewing: await testbed.addViewing({ property }) };
  }

  test('copies the cover and the first photo of each room', async () => {
    const { property, viewing } = await addViewingWithPhotos();
    const prefix = `users/${testbed.host.userId}/viewings/${viewing.id}/photos/`;

    await getToken(testbed.host, viewing);

    const liveViewing = await testbed.getViewing(viewing.id);
    expect(liveViewing.listingPhotos).toEqual([
      { storageKey: prefix + property.photos[0].id, roomTag: null },
      { storageKey: prefix + property.photos[1].id, roomTag: 'kitchen' },
      { storageKey: prefix + property.photos[4].id, roomTag: 'garden' },
    ]);
    expect(await testbed.context.objectStore.listKeys(prefix)).toHaveLength(6);
    expect(liveViewing.property.coverKey).toBe(prefix + property.photos[0].id);
  });

  test('still starts when a photo cannot be copied', async () => {
    const { property, viewing } = await addViewingWithPhotos();
    await testbed.context.objectStore.remove(property.photos[1].storageKey);

    await getToken(testbed.host, viewing);

    const { listingPhotos } = await testbed.getViewing(viewing.id);
    expect(listingPhotos.map((photo) => photo.roomTag)).toEqual([null, 'garden']);
  });

  test('copies the questions', async () => {
    const viewing = await testbed.addViewing();
    const question = { id: 'q1', text: 'Is it quiet?', type: 'yesno', options: null };
    await testbed.context.firestore
      .doc(`questionnaires/${testbed.property.id}`)
      .set({ questions: [question] });

    await getToken(testbed.host, viewing);

    expect((await testbed.getViewing(viewing.id)).questions).toMatchObject([question]);
  });
});

describe('endViewing', () => {
  test('ends the viewing with its end time and the rooms that were shown', async () => {
    const viewing = await testbed.addViewing({ status: 'live' });
    await testbed.context.firestore
      .doc(`viewings/${viewing.id}/presence/${testbed.host.userId}`)
      .set({ shownRooms: ['kitchen'] });

    await endViewing(viewing);

    expect(await testbed.getViewing(viewing.id)).toMatchObject({
      status: 'ended',
      endedAt: STARTS_AT,
      shownRooms: ['kitchen'],
    });
  });

  test('deletes the call sessions', async () => {
    const viewing = await testbed.addViewing({ status: 'live' });
    await getToken(testbed.host, viewing);

    await endViewing(viewing);

    expect(await testbed.listCollection(`viewings/${viewing.id}/sessions`)).toEqual([]);
  });

  test('succeeds with one report when called twice concurrently with the sweep', async () => {
    const viewing = await testbed.addViewing({ status: 'live' });
    testbed.context.setNow(ENDS_AT + 30 * MINUTE_MS);

    await Promise.all([
      endViewing(viewing),
      endViewing(viewing),
      endOverdueViewings(testbed.context),
    ]);

    expect(await testbed.listCollection('reports')).toHaveLength(1);
  });

  test('refuses a viewing that has not started', async () => {
    await expect(endViewing(await testbed.addViewing())).rejects.toMatchObject({
      code: 'viewing-not-live',
    });
  });
});

describe('the sweep', () => {
  test('ends only live viewings that are 30 minutes overdue', async () => {
    const overdue = await testbed.addViewing({ status: 'live' });
    const overrunning = await testbed.addViewing({ status: 'live', startsAt: STARTS_AT + 1 });
    testbed.context.setNow(ENDS_AT + 30 * MINUTE_MS);

    await endOverdueViewings(testbed.context);

    expect([await getStatus(overdue), await getStatus(overrunning)]).toEqual(['ended', 'live']);
  });

  test('cancels a viewing that has not started by its end', async () => {
    const viewing = await testbed.addViewing();
    testbed.context.setNow(ENDS_AT);

    await cancelUnstartedViewings(testbed.context);

    expect(await testbed.getViewing(viewing.id)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'hostAbsent',
    });
  });

  test('e-mails the invitees that the host did not start the viewing', async () => {
    await testbed.addViewing();
    testbed.context.setNow(ENDS_AT);

    await cancelUnstartedViewings(testbed.context);
    await testbed.deliverMail();

    expect((await listMail(testbed.tenant.email))[0].text).toContain('didn’t start this viewing');
  });

  test('does not cancel a viewing that was rescheduled after the sweep’s query', async () => {
    const viewing = await testbed.addViewing({ startsAt: STARTS_AT + 60 * MINUTE_MS });

    await cancelScheduledViewing(testbed.context, viewing.id, 'hostAbsent');

    expect(await getStatus(viewing)).toBe('scheduled');
  });
});
