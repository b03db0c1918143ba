import { randomUUID } from 'node:crypto';
import { beforeAll, describe, test } from '@jest/globals';
import { deleteDoc, doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { ANSWER_EDIT_WINDOW_MS, getAnswerId } from '../../functions/domain/notes.js';
import { ANSWER_MAX_LENGTH } from '../../functions/domain/questionnaires.js';
import { MINUTE_MS } from '../../functions/domain/time.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';
import { buildEndedFields, seedViewingNotes } from './seedViewingNotes.js';

const rules = setUpRules();
let liveViewing;
let editableViewing;
let closedViewing;

beforeAll(async () => {
  liveViewing = await seedViewingNotes(rules);
  editableViewing = await seedViewingNotes(
    rules,
    buildEndedFields(ANSWER_EDIT_WINDOW_MS - 10 * MINUTE_MS),
  );
  closedViewing = await seedViewingNotes(
    rules,
    buildEndedFields(ANSWER_EDIT_WINDOW_MS + MINUTE_MS),
  );
});

function buildAnswer({ viewingId, userIds }, user = 'tenant') {
  const questionId = randomUUID();
  return {
    viewingId,
    tenantId: userIds[user],
    questionId,
    value: 'yes',
    updatedAt: serverTimestamp(),
  };
}

function getReference(viewing, user, answer) {
  return doc(viewing.clients[user], 'answers', getAnswerId(answer));
}

function saveAnswer(viewing, user, overrides, answer = buildAnswer(viewing, user)) {
  return setDoc(getReference(viewing, user, answer), { ...answer, ...overrides });
}

async function seedAnswer(viewing) {
  const answer = buildAnswer(viewing);
  await rules.seedDocuments({ [`answers/${getAnswerId(answer)}`]: answer });
  return answer;
}

describe('answering', () => {
  test('allows a tenant while the viewing is live', () =>
    expectAllowed(saveAnswer(liveViewing, 'tenant')));

  test('allows a tenant shortly before 24 hours have passed', () =>
    expectAllowed(saveAnswer(editableViewing, 'tenant')));

  test('denies a tenant after 24 hours', () => expectDenied(saveAnswer(closedViewing, 'tenant')));

  test('denies a tenant before the viewing starts', async () => {
    await expectDenied(
      saveAnswer(await seedViewingNotes(rules, { status: 'scheduled' }), 'tenant'),
    );
  });

  test.each(['host', 'stranger'])('denies the %s', (user) =>
    expectDenied(saveAnswer(liveViewing, user)),
  );

  test('denies an answer in another tenant’s name', () =>
    expectDenied(saveAnswer(liveViewing, 'otherTenant', {}, buildAnswer(liveViewing))));

  test('denies a user who has requested deletion', () =>
    expectDenied(saveAnswer(liveViewing, 'deletedTenant')));

  test('denies an empty question ID', () => {
    const answer = { ...buildAnswer(liveViewing), questionId: '' };

    return expectDenied(saveAnswer(liveViewing, 'tenant', {}, answer));
  });

  test('allows the longest value', () =>
    expectAllowed(saveAnswer(liveViewing, 'tenant', { value: 'a'.repeat(ANSWER_MAX_LENGTH) })));

  test.each([
    ['a value that is too long', { value: 'a'.repeat(ANSWER_MAX_LENGTH + 1) }],
    ['an empty value', { value: '' }],
    ['a value that is not text', { value: 4 }],
    ['a question that the document ID does not name', { questionId: 'other' }],
    ['the device’s time', { updatedAt: new Date(0) }],
    ['an extra field', { score: 1 }],
  ])('denies %s', (_, overrides) => expectDenied(saveAnswer(liveViewing, 'tenant', overrides)));
});

describe('a stored answer', () => {
  test('can be changed within 24 hours of the end', async () => {
    const answer = await seedAnswer(editableViewing);

    await expectAllowed(saveAnswer(editableViewing, 'tenant', { value: 'no' }, answer));
  });

  test('cannot be changed after 24 hours', async () => {
    const answer = await seedAnswer(closedViewing);

    await expectDenied(saveAnswer(closedViewing, 'tenant', { value: 'no' }, answer));
  });

  test('cannot be changed by the host', async () => {
    await expectDenied(
      saveAnswer(liveViewing, 'host', { value: 'no' }, await seedAnswer(liveViewing)),
    );
  });

  test('can be cleared by its tenant', async () => {
    await expectAllowed(
      deleteDoc(getReference(liveViewing, 'tenant', await seedAnswer(liveViewing))),
    );
  });

  test('cannot be cleared by the host', async () => {
    await expectDenied(deleteDoc(getReference(liveViewing, 'host', await seedAnswer(liveViewing))));
  });

  test('cannot be cleared after 24 hours', async () => {
    const answer = await seedAnswer(closedViewing);

    await expectDenied(deleteDoc(getReference(closedViewing, 'tenant', answer)));
  });

  test.each(['tenant', 'host'])('can be read by the %s', async (reader) => {
    await expectAllowed(getDoc(getReference(liveViewing, reader, await seedAnswer(liveViewing))));
  });

  test.each(['otherTenant', 'stranger', 'signedOut'])(
    'is hidden from the %s user',
    async (reader) => {
      await expectDenied(getDoc(getReference(liveViewing, reader, await seedAnswer(liveViewing))));
    },
  );
});

describe('a missing answer', () => {
  test('can be read by its tenant', () =>
    expectAllowed(getDoc(getReference(liveViewing, 'tenant', buildAnswer(liveViewing)))));

  test('is not revealed to another tenant', () =>
    expectDenied(getDoc(getReference(liveViewing, 'otherTenant', buildAnswer(liveViewing)))));
});
