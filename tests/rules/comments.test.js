import { randomUUID } from 'node:crypto';
import { beforeAll, describe, test } from '@jest/globals';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import {
  COMMENT_CATEGORIES,
  COMMENT_MAX_LENGTH,
  MAX_VIDEO_OFFSET_SEC,
  SENTIMENTS,
} from '../../functions/domain/notes.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';
import { buildEndedFields, seedViewingNotes } from './seedViewingNotes.js';

const rules = setUpRules();
let liveViewing;

beforeAll(async () => {
  liveViewing = await seedViewingNotes(rules);
});

async function postComment({ viewingId, userIds, clients }, author, overrides) {
  const reference = doc(clients[author], 'comments', randomUUID());
  await setDoc(reference, {
    viewingId,
    authorId: userIds[author] ?? 'nobody',
    category: 'space',
    sentiment: 'positive',
    text: 'Room for a six-seat table',
    videoOffsetSec: 60,
    createdAt: serverTimestamp(),
    ...overrides,
  });
  return reference;
}

function listComments({ viewingId, clients }, reader) {
  return getDocs(
    query(collection(clients[reader], 'comments'), where('viewingId', '==', viewingId)),
  );
}

describe('posting', () => {
  test.each(['host', 'tenant'])('allows the %s while the viewing is live', (author) =>
    expectAllowed(postComment(liveViewing, author)),
  );

  test.each(['stranger', 'signedOut'])('denies a user who is not a participant: %s', (author) =>
    expectDenied(postComment(liveViewing, author)),
  );

  test('denies a comment in another participant’s name', () =>
    expectDenied(postComment(liveViewing, 'tenant', { authorId: liveViewing.userIds.host })));

  test.each([{ status: 'scheduled' }, { status: 'cancelled' }, buildEndedFields(0)])(
    'denies a comment on a viewing that is $status',
    async (viewingFields) => {
      await expectDenied(postComment(await seedViewingNotes(rules, viewingFields), 'tenant'));
    },
  );

  test('denies a user who has requested deletion', () =>
    expectDenied(postComment(liveViewing, 'deletedTenant')));

  test.each([
    ...COMMENT_CATEGORIES.map((category) => [`the category ${category}`, { category }]),
    ...SENTIMENTS.map((sentiment) => [`the sentiment ${sentiment}`, { sentiment }]),
    ['the longest text', { text: 'a'.repeat(COMMENT_MAX_LENGTH) }],
    ['the longest text in emoji', { text: '👍'.repeat(COMMENT_MAX_LENGTH / 2) }],
    ['the largest offset', { videoOffsetSec: MAX_VIDEO_OFFSET_SEC }],
  ])('allows %s', (_, overrides) => expectAllowed(postComment(liveViewing, 'tenant', overrides)));

  test.each([
    ['blank text', { text: '  ' }],
    ['text that is too long', { text: 'a'.repeat(COMMENT_MAX_LENGTH + 1) }],
    ['an unknown category', { category: 'smell' }],
    ['an unknown sentiment', { sentiment: 'angry' }],
    ['a negative offset', { videoOffsetSec: -1 }],
    ['an offset that is too large', { videoOffsetSec: MAX_VIDEO_OFFSET_SEC + 1 }],
    ['the device’s time', { createdAt: new Date(0) }],
    ['an extra field', { isPinned: true }],
  ])('denies %s', (_, overrides) => expectDenied(postComment(liveViewing, 'tenant', overrides)));
});

describe('a posted comment', () => {
  test('cannot be edited', async () => {
    await expectDenied(updateDoc(await postComment(liveViewing, 'tenant'), { text: 'Edited' }));
  });

  test('cannot be deleted', async () => {
    await expectDenied(deleteDoc(await postComment(liveViewing, 'tenant')));
  });

  test.each(['host', 'tenant', 'otherTenant'])('is listed for the %s', (reader) =>
    expectAllowed(listComments(liveViewing, reader)),
  );

  test.each(['stranger', 'signedOut'])('is hidden from a non-participant: %s', (reader) =>
    expectDenied(listComments(liveViewing, reader)),
  );
});
