import { randomUUID } from 'node:crypto';
import {
  buildMediaRecord,
  buildPropertyFields,
  toMediaFields,
} from '../fixtures/propertyDocuments.js';

/**
 * Seeds an active property with two uploaded photos, a floorplan and one accepted tenant.
 * `userIds` is keyed `owner`, `tenant`, `otherLandlord` and `signedOut`.
 */
export async function seedListing(rules, ownerFields) {
  const userIds = await rules.seedUsers({
    owner: { role: 'landlord', ...ownerFields },
    tenant: { role: 'tenant' },
    otherLandlord: { role: 'landlord' },
  });
  const { owner: ownerId, tenant: tenantId } = userIds;
  const propertyId = randomUUID();
  const photos = [0, 1].map((order) => buildMediaRecord({ ownerId, propertyId, order }));
  const floorplan = buildMediaRecord({ ownerId, propertyId, kind: 'floorplan' });

  const mediaDocuments = [...photos, floorplan].flatMap((record) => [
    [`media/${record.id}`, toMediaFields(record)],
    [`uploads/${record.id}`, { ownerId, storageKey: record.storageKey }],
  ]);
  await rules.seedDocuments({
    [`properties/${propertyId}`]: buildPropertyFields({ ownerId, photos }),
    [`propertyAccess/${propertyId}_${tenantId}`]: { propertyId, tenantId },
    ...Object.fromEntries(mediaDocuments),
  });
  return { userIds: { ...userIds, signedOut: null }, ownerId, propertyId, photos, floorplan };
}
