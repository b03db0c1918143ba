import { randomUUID } from 'node:crypto';
import {
  buildMediaRecord,
  buildPropertyFields,
  toMediaFields,
} from '../fixtures/propertyDocuments.js';

/** Seeds an active property with two uploaded photos, a floorplan and one accepted tenant. */
export async function seedListing(rules, ownerFields = {}) {
  const [ownerId, tenantId, otherUserId] = await Promise.all([
    rules.createUser({ role: 'landlord', ...ownerFields }),
    rules.createUser({ role: 'tenant' }),
    rules.createUser({ role: 'landlord' }),
  ]);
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
  return { ownerId, tenantId, otherUserId, signedOutId: null, propertyId, photos, floorplan };
}
