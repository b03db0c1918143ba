import { serverTimestamp } from 'firebase/firestore';
import { PARTICIPANTS } from './scenario.js';

const OWNER = ['owner'];
const TENANT = ['tenant'];
const OWNER_AND_TENANT = ['owner', 'tenant'];
const TENANTS = ['tenant', 'otherTenant'];

export const SESSION_ID = 'session';

const getEmptyFields = () => ({});

/**
 * One document of each collection, and who may do what with it during a live viewing. An operation
 * that `allowed` omits is allowed to nobody.
 * - `getFields(scenario)`: a valid document, unless the scenario already has one at `path`.
 * - `changes`: a valid update.
 * - `create` writes the same document. `createOwn` first replaces the ID of its `author` with the
 *   caller's.
 * - `list` is a query of the whole collection.
 */
export const COLLECTION_ROWS = [
  {
    path: 'users/{tenantId}',
    changes: { displayName: 'Tomi' },
    allowed: { get: TENANT, update: TENANT },
  },
  {
    path: 'users/{tenantId}/readMarkers/{threadId}',
    getFields: () => ({ readAt: new Date() }),
    changes: { readAt: new Date() },
    author: 'tenant',
    allowed: {
      get: TENANT,
      list: TENANT,
      create: TENANT,
      update: TENANT,
      createOwn: OWNER_AND_TENANT,
    },
  },
  {
    path: 'users/{tenantId}/blocks/{fileId}',
    getFields: () => ({ createdAt: new Date() }),
    changes: { createdAt: serverTimestamp() },
    allowed: { get: TENANT, list: TENANT, create: TENANT, update: TENANT, delete: TENANT },
  },
  {
    path: 'properties/{propertyId}',
    changes: { title: 'Renamed', updatedAt: serverTimestamp() },
    allowed: { get: PARTICIPANTS, create: OWNER, update: OWNER },
  },
  {
    path: 'media/{photoId}',
    changes: { roomTag: 'study' },
    author: 'owner',
    allowed: { get: PARTICIPANTS, create: OWNER, createOwn: OWNER, update: OWNER, delete: OWNER },
  },
  {
    path: 'questionnaires/{propertyId}',
    getFields: ({ ownerId, propertyId }) => ({
      ownerId,
      propertyId,
      questions: [],
      updatedAt: new Date(),
    }),
    changes: { updatedAt: serverTimestamp() },
    author: 'owner',
    allowed: { get: PARTICIPANTS, create: OWNER, createOwn: OWNER, update: OWNER },
  },
  { path: 'viewings/{viewingId}', changes: { status: 'ended' }, allowed: { get: PARTICIPANTS } },
  {
    path: 'invites/{tenantInviteId}',
    changes: { status: 'declined' },
    allowed: { get: OWNER_AND_TENANT },
  },
  {
    path: 'invites/{inviteeInviteId}',
    changes: { status: 'accepted' },
    allowed: { get: ['owner', 'invitee'] },
  },
  {
    path: 'invites/{unverifiedInviteId}',
    changes: { status: 'accepted' },
    allowed: { get: OWNER },
  },
  {
    path: 'viewings/{viewingId}/sessions/{tenantId}',
    author: 'tenant',
    allowed: { get: PARTICIPANTS, list: PARTICIPANTS },
  },
  {
    path: 'viewings/{viewingId}/signals/{tenantId}_{ownerId}',
    getFields: ({ ownerId, tenantId }) => ({
      senderId: tenantId,
      senderSessionId: SESSION_ID,
      recipientId: ownerId,
      recipientSessionId: SESSION_ID,
      revision: 1,
      sdp: 'v=0',
      candidates: [],
      restartRequestCount: 0,
    }),
    changes: { revision: 2 },
    author: 'tenant',
    allowed: { get: OWNER, create: TENANT, createOwn: TENANTS, update: TENANT },
  },
  {
    path: 'viewings/{viewingId}/presence/{tenantId}',
    getFields: () => ({ sessionId: SESSION_ID, isInCall: true, isMuted: true, isCameraOn: false }),
    changes: { isMuted: false },
    author: 'tenant',
    allowed: {
      get: PARTICIPANTS,
      list: PARTICIPANTS,
      create: TENANT,
      createOwn: PARTICIPANTS,
      update: TENANT,
    },
  },
  {
    path: 'comments/{fileId}',
    getFields: ({ viewingId, tenantId }) => ({
      viewingId,
      authorId: tenantId,
      category: 'light',
      sentiment: 'positive',
      text: 'Bright',
      videoOffsetSec: 5,
      createdAt: new Date(),
    }),
    changes: { text: 'Dark' },
    author: 'tenant',
    allowed: { get: PARTICIPANTS, create: TENANT, createOwn: PARTICIPANTS },
  },
  {
    path: 'screenshots/{fileId}',
    getFields: ({ viewingId, tenantId, fileId }) => ({
      viewingId,
      authorId: tenantId,
      storageKey: `users/${tenantId}/viewings/${viewingId}/screenshots/${fileId}`,
      roomTag: null,
      videoOffsetSec: 5,
      createdAt: new Date(),
    }),
    changes: { roomTag: 'kitchen' },
    author: 'tenant',
    allowed: {
      get: OWNER_AND_TENANT,
      create: TENANT,
      createOwn: PARTICIPANTS,
      update: TENANT,
      delete: TENANT,
    },
  },
  {
    path: 'answers/{viewingId}_{tenantId}_question',
    getFields: ({ viewingId, tenantId }) => ({
      viewingId,
      tenantId,
      questionId: 'question',
      value: 'yes',
      updatedAt: new Date(),
    }),
    changes: { value: 'no', updatedAt: serverTimestamp() },
    author: 'tenant',
    allowed: {
      get: OWNER_AND_TENANT,
      create: TENANT,
      createOwn: TENANTS,
      update: TENANT,
      delete: TENANT,
    },
  },
  {
    path: 'feedback/{viewingId}_{tenantId}',
    getFields: ({ viewingId, tenantId, propertyId }) => ({
      viewingId,
      tenantId,
      propertyId,
      rating: 4,
      note: null,
      updatedAt: new Date(),
    }),
    changes: { rating: 5, updatedAt: serverTimestamp() },
    author: 'tenant',
    allowed: { get: OWNER_AND_TENANT, create: TENANT, createOwn: TENANTS, update: TENANT },
  },
  {
    path: 'reports/{viewingId}_{tenantId}',
    getFields: ({ viewingId, tenantId, ownerId }) => ({ viewingId, tenantId, hostId: ownerId }),
    changes: { state: 'pending' },
    author: 'tenant',
    allowed: { get: OWNER_AND_TENANT },
  },
  {
    path: 'threads/{threadId}',
    changes: { lastMessage: null },
    allowed: { get: OWNER_AND_TENANT },
  },
  {
    path: 'messages/{fileId}',
    getFields: ({ threadId, tenantId }) => ({
      threadId,
      senderId: tenantId,
      body: 'Hello',
      createdAt: new Date(),
    }),
    changes: { body: 'Goodbye' },
    author: 'tenant',
    allowed: { get: OWNER_AND_TENANT, create: TENANT, createOwn: OWNER_AND_TENANT },
  },
  { path: 'propertyAccess/{propertyId}_{tenantId}', author: 'tenant', allowed: {} },
  { path: 'uploads/{photoId}', allowed: {} },
  { path: 'users/{tenantId}/rateLimits/uploadMedia', getFields: getEmptyFields, allowed: {} },
  { path: 'users/{tenantId}/mailMarkers/{threadId}', getFields: getEmptyFields, allowed: {} },
  { path: 'inviteMailJobs/{fileId}', getFields: getEmptyFields, allowed: {} },
  { path: 'notifications/{fileId}', getFields: getEmptyFields, allowed: {} },
  { path: 'accountDeletions/{tenantId}', getFields: getEmptyFields, allowed: {} },
];
