import { beforeAll, describe, test } from '@jest/globals';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import {
  FEEDBACK_NOTE_MAX_LENGTH,
  getFeedbackId,
  MAX_RATING,
  MIN_RATING,
} from '../../functions/domain/notes.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';
import { buildEndedFields, seedViewingNotes } from './seedViewingNotes.js';

const rules = setUpRules();
let ratedViewing;

function getReference({ viewingId, userIds, clients }, user, owner = user) {
  return doc(clients[user], 'feedback', getFeedbackId({ viewingId, tenantId: userIds[owner] }));
}

function buildFeedback({ viewingId, userIds }, owner) {
  return {
    viewingId,
    tenantId: userIds[owner],
    propertyId: 'property',
    rating: 4,
    note: null,
    updatedAt: serverTimestamp(),
  };
}

function saveFeedback(viewing, user, overrides, owner = user) {
  const fields = { ...buildFeedback(viewing, owner), ...overrides };
  return setDoc(getReference(viewing, user, owner), fields);
}

beforeAll(async () => {
  ratedViewing = await seedViewingNotes(rules);
  await saveFeedback(ratedViewing, 'tenant');
});

describe('rating', () => {
  test('allows a tenant’s first rating while the viewing is live', async () => {
    await expectAllowed(saveFeedback(await seedViewingNotes(rules), 'tenant'));
  });

  test.each([
    ['the lowest rating', { rating: MIN_RATING }],
    ['the highest rating', { rating: MAX_RATING }],
    ['the longest note', { note: 'a'.repeat(FEEDBACK_NOTE_MAX_LENGTH) }],
  ])('allows a change to %s', (_, overrides) =>
    expectAllowed(saveFeedback(ratedViewing, 'tenant', overrides)),
  );

  test.each([
    ['a value that is too low', { rating: MIN_RATING - 1 }],
    ['a value that is too high', { rating: MAX_RATING + 1 }],
    ['a fractional value', { rating: 3.5 }],
    ['a note that is too long', { note: 'a'.repeat(FEEDBACK_NOTE_MAX_LENGTH + 1) }],
    ['another property', { propertyId: 'other' }],
    ['the device’s time', { updatedAt: new Date(0) }],
    ['an extra field', { weight: 10 }],
  ])('denies a first rating with %s', (_, overrides) =>
    expectDenied(saveFeedback(ratedViewing, 'otherTenant', overrides)),
  );

  test('denies a change to a rating that is too high', () =>
    expectDenied(saveFeedback(ratedViewing, 'tenant', { rating: MAX_RATING + 1 })));

  test.each(['host', 'stranger', 'deletedTenant'])('denies the %s', (user) =>
    expectDenied(saveFeedback(ratedViewing, user)),
  );

  test.each(['host', 'otherTenant'])('denies the %s a change to a tenant’s rating', (user) =>
    expectDenied(saveFeedback(ratedViewing, user, { rating: 5 }, 'tenant')),
  );

  test('denies a second rating under another document ID', () => {
    const reference = doc(ratedViewing.clients.tenant, 'feedback', 'second-rating');

    return expectDenied(setDoc(reference, buildFeedback(ratedViewing, 'tenant')));
  });

  test('denies a rating after the end', async () => {
    await expectDenied(saveFeedback(await seedViewingNotes(rules, buildEndedFields(0)), 'tenant'));
  });

  test('denies deleting a rating', () =>
    expectDenied(deleteDoc(getReference(ratedViewing, 'tenant'))));
});

describe('reading', () => {
  test.each(['tenant', 'host'])('allows the %s', (reader) =>
    expectAllowed(getDoc(getReference(ratedViewing, reader, 'tenant'))),
  );

  test.each(['otherTenant', 'stranger', 'signedOut'])('denies the %s user', (reader) =>
    expectDenied(getDoc(getReference(ratedViewing, reader, 'tenant'))),
  );

  test('allows a tenant to list their ratings of every viewing', () => {
    const feedback = collection(ratedViewing.clients.tenant, 'feedback');

    return expectAllowed(
      getDocs(query(feedback, where('tenantId', '==', ratedViewing.userIds.tenant))),
    );
  });

  test('allows a tenant to see that they have not rated', () =>
    expectAllowed(getDoc(getReference(ratedViewing, 'otherTenant'))));

  test('does not reveal that another tenant has not rated', () =>
    expectDenied(getDoc(getReference(ratedViewing, 'tenant', 'otherTenant'))));
});
