import { randomUUID } from 'node:crypto';
import { createStorageKey } from '../../functions/domain/storageKeys.js';
import { INVITE_HOLDERS, PARTICIPANTS } from './scenario.js';

const OWNER = ['owner'];
const TENANT = ['tenant'];
const OWNER_AND_TENANT = ['owner', 'tenant'];

function createKeyGetter(kind, callerName) {
  return ({ users, propertyId, viewingId }) =>
    createStorageKey({
      kind,
      ownerId: users[callerName].userId,
      propertyId,
      viewingId,
      fileId: randomUUID(),
    });
}

/**
 * Each kind of stored file, and who may `read` it (signMediaUrls) and `write` it (uploadMedia and
 * removeMedia). `status` is the viewing's, `live` by default.
 */
export const FILE_ROWS = [
  {
    name: 'the cover of a property with a scheduled viewing',
    status: 'scheduled',
    getKey: ({ property }) => property.coverKey,
    allowed: { read: INVITE_HOLDERS, write: OWNER },
  },
  {
    name: 'another photo',
    getKey: createKeyGetter('photo', 'owner'),
    allowed: { read: PARTICIPANTS, write: OWNER },
  },
  {
    name: 'a floorplan',
    getKey: createKeyGetter('floorplan', 'owner'),
    allowed: { read: PARTICIPANTS, write: OWNER },
  },
  {
    name: 'the history copy of the cover',
    getKey: ({ viewing }) => viewing.property.coverKey,
    allowed: { read: INVITE_HOLDERS, write: [] },
  },
  {
    name: 'the history copy of another photo',
    getKey: createKeyGetter('historyPhoto', 'owner'),
    allowed: { read: PARTICIPANTS, write: [] },
  },
  {
    name: 'the tenant’s screenshot',
    getKey: createKeyGetter('screenshot', 'tenant'),
    allowed: { read: OWNER_AND_TENANT, write: TENANT },
  },
  {
    name: 'the host’s screenshot',
    getKey: createKeyGetter('screenshot', 'owner'),
    allowed: { read: OWNER, write: OWNER },
  },
  {
    name: 'the tenant’s report',
    getKey: createKeyGetter('report', 'tenant'),
    allowed: { read: OWNER_AND_TENANT, write: [] },
  },
  {
    name: 'the host’s avatar',
    getKey: createKeyGetter('avatar', 'owner'),
    allowed: { read: INVITE_HOLDERS, write: OWNER },
  },
  {
    name: 'the tenant’s avatar',
    getKey: createKeyGetter('avatar', 'tenant'),
    allowed: { read: OWNER_AND_TENANT, write: TENANT },
  },
];
