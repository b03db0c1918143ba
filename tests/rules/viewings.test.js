import { beforeAll, describe, test } from '@jest/globals';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';

const rules = setUpRules();

const CLAIMS = {
  host: { email: 'host@example.test', email_verified: true },
  tenant: { email: 'tenant@example.test', email_verified: true },
  invitee: { email: 'Invitee@example.test', email_verified: true },
  unverified: { email: 'invitee@example.test', email_verified: false },
  stranger: { email: 'stranger@example.test', email_verified: true },
};
const getClient = (userId) => rules.getFirestore(userId, CLAIMS[userId]);
const readDocument = (userId, path) => getDoc(doc(getClient(userId), path));
const runQuery = (userId, path, ...constraints) =>
  getDocs(query(collection(getClient(userId), path), ...constraints));

beforeAll(() => {
  const invite = { hostId: 'host', tenantId: null, isSuppressed: false };
  return rules.seedDocuments({
    'users/host': { role: 'landlord' },
    'users/tenant': { role: 'tenant' },
    'viewings/v1': { hostId: 'host', participantIds: ['host', 'tenant'], status: 'scheduled' },
    'invites/open': { ...invite, email: 'invitee@example.test' },
    'invites/answered': { ...invite, email: 'former@example.test', tenantId: 'tenant' },
    'invites/suppressed': { ...invite, email: 'invitee@example.test', isSuppressed: true },
    'propertyAccess/p1_tenant': { propertyId: 'p1', tenantId: 'tenant', viewingIds: ['v1'] },
    'inviteMailJobs/j1': { attemptCount: 0 },
  });
});

describe('reading', () => {
  test.each([
    ['host', 'viewings/v1'],
    ['tenant', 'viewings/v1'],
    ['host', 'invites/open'],
    ['invitee', 'invites/open'],
    ['tenant', 'invites/answered'],
  ])('allows %s to read %s', (userId, path) => expectAllowed(readDocument(userId, path)));

  test.each([
    [null, 'viewings/v1'],
    ['stranger', 'viewings/v1'],
    ['invitee', 'viewings/v1'],
    [null, 'invites/open'],
    ['stranger', 'invites/open'],
    ['unverified', 'invites/open'],
    ['tenant', 'invites/open'],
    ['invitee', 'invites/suppressed'],
    ['tenant', 'propertyAccess/p1_tenant'],
    ['host', 'inviteMailJobs/j1'],
  ])('denies %s reading %s', (userId, path) => expectDenied(readDocument(userId, path)));
});

describe('listing', () => {
  const byEmail = where('email', '==', 'invitee@example.test');
  const isVisible = where('isSuppressed', '==', false);

  test('allows a verified address to list its invites', () =>
    expectAllowed(runQuery('invitee', 'invites', byEmail, isVisible)));

  test.each(['unverified', 'stranger'])('denies %s listing that address’s invites', (userId) =>
    expectDenied(runQuery(userId, 'invites', byEmail, isVisible)),
  );

  test('denies a list that could include suppressed invites', () =>
    expectDenied(runQuery('invitee', 'invites', byEmail)));

  test.each(['viewings', 'invites'])('denies a tenant listing the host’s %s', (path) =>
    expectDenied(runQuery('tenant', path, where('hostId', '==', 'host'))),
  );
});

describe('writing', () => {
  test.each([
    ['host', 'viewings/v2', { hostId: 'host', participantIds: ['host'] }],
    ['host', 'invites/new', { hostId: 'host', email: 'new@example.test' }],
    ['tenant', 'propertyAccess/p2_tenant', { propertyId: 'p2', tenantId: 'tenant' }],
    ['host', 'inviteMailJobs/j2', { attemptCount: 0 }],
  ])('denies %s creating %s', (userId, path, fields) =>
    expectDenied(setDoc(doc(getClient(userId), path), fields)),
  );

  test.each([
    ['host', 'viewings/v1', { status: 'live' }],
    ['stranger', 'viewings/v1', { participantIds: ['stranger'] }],
    ['invitee', 'invites/open', { status: 'accepted' }],
  ])('denies %s updating %s', (userId, path, fields) =>
    expectDenied(updateDoc(doc(getClient(userId), path), fields)),
  );

  test.each(['viewings/v1', 'invites/open'])('denies the host deleting %s', (path) =>
    expectDenied(deleteDoc(doc(getClient('host'), path))),
  );
});
