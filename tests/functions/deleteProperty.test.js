import { describe, expect, test } from '@jest/globals';
import { createPropertySummary } from '../../functions/domain/properties.js';
import { getRecord, listRecords } from '../../functions/src/core/documents.js';
import { createThread } from '../fixtures/notes.js';
import { createActiveProperty } from '../fixtures/properties.js';
import { readListing } from '../fixtures/propertyEditor.js';
import { createViewing } from '../fixtures/viewings.js';
import { createTestContext } from '../support/context.js';
import { callFunction } from '../support/functions.js';
import { callHandler } from '../support/handlers.js';
import { createTestUser } from '../support/users.js';

const context = createTestContext();
const readDocument = (path) => getRecord(context.firestore.doc(path));

async function setUpProperty({ viewingStatus, ...propertyOptions } = {}) {
  const landlord = await createTestUser(context);
  const tenant = await createTestUser(context, { role: 'tenant' });
  const ownerId = landlord.userId;
  const property = await createActiveProperty(context, {
    ownerId,
    photoCount: 1,
    ...propertyOptions,
  });
  const viewing =
    viewingStatus &&
    (await createViewing(context, {
      hostId: ownerId,
      property,
      status: viewingStatus,
      tenantIds: [tenant.userId],
    }));
  const input = { propertyId: property.id };
  const getListing = () => readListing(context, { ownerId, ...input });
  return { landlord, tenant, property, viewing, input, getListing };
}

describe('deleteProperty', () => {
  test('deletes the property, its media, files and questionnaire', async () => {
    const { landlord, property, input, getListing } = await setUpProperty({
      photoCount: 2,
      floorplanCount: 1,
    });
    await context.firestore.doc(`questionnaires/${property.id}`).set({ questions: [] });

    await callFunction(landlord, 'deleteProperty', input);

    const uploads = context.firestore.collection('uploads').where('ownerId', '==', landlord.userId);
    expect(await getListing()).toEqual({ property: null, photos: [], floorplans: [], fileIds: [] });
    expect(await readDocument(`questionnaires/${property.id}`)).toBeNull();
    expect(await listRecords(uploads)).toEqual([]);
  });

  test('leaves the owner’s other property unchanged', async () => {
    const { landlord, input } = await setUpProperty();
    const ownerId = landlord.userId;
    const otherProperty = await createActiveProperty(context, { ownerId });

    await callHandler(context, landlord, 'deleteProperty', input);

    const listing = await readListing(context, { ownerId, propertyId: otherProperty.id });
    expect(listing.photos).toHaveLength(2);
    expect(listing.fileIds).toHaveLength(2);
  });

  test('cancels a scheduled viewing', async () => {
    const { landlord, viewing, input } = await setUpProperty({ viewingStatus: 'scheduled' });

    await callHandler(context, landlord, 'deleteProperty', input);

    expect((await readDocument(`viewings/${viewing.id}`)).status).toBe('cancelled');
  });

  test.each(['scheduled', 'ended'])(
    'ends the access of the tenant of a viewing that is %s',
    async (viewingStatus) => {
      const { landlord, tenant, input } = await setUpProperty({ viewingStatus });

      await callHandler(context, landlord, 'deleteProperty', input);

      expect(await readDocument(`propertyAccess/${input.propertyId}_${tenant.userId}`)).toBeNull();
    },
  );

  test('keeps a past viewing with the cover that its reports show', async () => {
    const { landlord, viewing, input } = await setUpProperty({ viewingStatus: 'ended' });

    await callHandler(context, landlord, 'deleteProperty', input);

    const { status, property } = await readDocument(`viewings/${viewing.id}`);
    expect(status).toBe('ended');
    expect(await context.objectStore.get(property.coverKey)).not.toBeNull();
  });

  test('keeps a thread about the property', async () => {
    const { landlord, tenant, property, input } = await setUpProperty();
    const thread = await createThread(context, {
      propertyId: property.id,
      property: createPropertySummary(property),
      landlordId: landlord.userId,
      tenantId: tenant.userId,
    });

    await callHandler(context, landlord, 'deleteProperty', input);

    expect((await readDocument(`threads/${thread.id}`)).property.title).toBe(property.title);
  });

  test('refuses during a live viewing and changes nothing', async () => {
    const { landlord, input, getListing } = await setUpProperty({ viewingStatus: 'live' });
    const listingBefore = await getListing();

    const deletion = callHandler(context, landlord, 'deleteProperty', input);

    await expect(deletion).rejects.toMatchObject({ code: 'viewing-live' });
    expect(await getListing()).toEqual(listingBefore);
  });

  test('refuses an accepted tenant', async () => {
    const { tenant, input } = await setUpProperty({ viewingStatus: 'scheduled' });

    const deletion = callHandler(context, tenant, 'deleteProperty', input);

    await expect(deletion).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('refuses a signed-out caller', async () => {
    const deletion = callHandler(context, null, 'deleteProperty', { propertyId: 'any' });

    await expect(deletion).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('succeeds when it is repeated', async () => {
    const { landlord, input } = await setUpProperty();
    await callHandler(context, landlord, 'deleteProperty', input);

    await expect(callHandler(context, landlord, 'deleteProperty', input)).resolves.toBeUndefined();
  });

  test('leaves an archived property to delete again when the object store fails', async () => {
    const { landlord, input, getListing } = await setUpProperty();
    const removePrefix = () => Promise.reject(new Error('The object store is unreachable'));
    const failingContext = { ...context, objectStore: { ...context.objectStore, removePrefix } };

    const deletion = callHandler(failingContext, landlord, 'deleteProperty', input);

    await expect(deletion).rejects.toThrow('The object store is unreachable');
    expect((await getListing()).property).toMatchObject({ status: 'archived', coverKey: null });
  });
});
