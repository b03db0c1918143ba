import { AppError } from '../../domain/errors.js';
import { createPropertySummary } from '../../domain/properties.js';
import { createPersonSummary, getFirstName } from '../../domain/users.js';
import { getEndsAt } from '../../domain/viewings.js';
import { getRecord, listRecords } from '../core/documents.js';

export function getViewingReference(context, viewingId) {
  return context.firestore.doc(`viewings/${viewingId}`);
}

export function getInviteReference(context, inviteId) {
  return context.firestore.doc(`invites/${inviteId}`);
}

export function listViewingInvites(context, viewingId, transaction) {
  const query = context.firestore.collection('invites').where('viewingId', '==', viewingId);
  return listRecords(query, transaction);
}

/** A missing record is refused like another host's, so that IDs cannot be probed. */
export async function getHostedRecord(reference, hostId, transaction) {
  const record = await getRecord(reference, transaction);
  if (record?.hostId !== hostId) {
    throw new AppError('permission-denied', `User ${hostId} is not the host of ${reference.path}`);
  }
  return record;
}

export function createParticipant(user) {
  return { firstName: getFirstName(user.displayName), isDeleted: false };
}

/** The time fields that a viewing and its invites share. */
export function createTimeFields({ startsAt, durationMin, timeZone }) {
  return {
    startsAt: new Date(startsAt),
    endsAt: new Date(getEndsAt({ startsAt, durationMin })),
    durationMin,
    timeZone,
  };
}

export function createViewingDocument({ viewingId, host, property, time, now }) {
  return {
    propertyId: property.id,
    hostId: host.id,
    host: createPersonSummary(host),
    property: createPropertySummary(property),
    ...createTimeFields(time),
    roomName: viewingId,
    status: 'scheduled',
    startedAt: null,
    endedAt: null,
    cancelReason: null,
    inviteCount: 0,
    participantIds: [host.id],
    participants: { [host.id]: createParticipant(host) },
    joinedTenantIds: [],
    questions: [],
    createdAt: new Date(now),
  };
}

/** An invite repeats what its invitee may see, because the viewing is closed until they accept. */
export function createInviteDocument({ viewing, email, isSuppressed, now }) {
  return {
    viewingId: viewing.id,
    propertyId: viewing.propertyId,
    hostId: viewing.hostId,
    host: viewing.host,
    property: viewing.property,
    ...createTimeFields(viewing),
    viewingStatus: viewing.status,
    cancelReason: null,
    email,
    tenantId: null,
    tenant: null,
    status: 'sent',
    isSuppressed,
    sentAt: new Date(now),
  };
}
