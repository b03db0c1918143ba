import { randomUUID } from 'node:crypto';
import { beforeAll, test } from '@jest/globals';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { QUESTION_MAX_COUNT } from '../../functions/domain/questionnaires.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';

const rules = setUpRules();
const PROPERTY_ID = 'property';
let userIds;

function buildQuestions(questionCount) {
  return Array.from({ length: questionCount }, (_, order) => ({
    id: randomUUID(),
    key: null,
    text: 'Is it quiet enough?',
    type: 'yesno',
    options: null,
    order,
  }));
}

function buildQuestionnaire() {
  return {
    ownerId: userIds.owner,
    propertyId: PROPERTY_ID,
    questions: buildQuestions(1),
    updatedAt: serverTimestamp(),
  };
}

function getReference(user) {
  return doc(rules.getFirestore(userIds[user] ?? null), 'questionnaires', PROPERTY_ID);
}

function listOwnerQuestionnaires(user) {
  const questionnaires = collection(rules.getFirestore(userIds[user]), 'questionnaires');
  return getDocs(query(questionnaires, where('ownerId', '==', userIds.owner)));
}

function saveQuestionnaire(user, overrides) {
  return setDoc(getReference(user), { ...buildQuestionnaire(), ...overrides });
}

beforeAll(async () => {
  userIds = await rules.seedUsers({
    owner: { role: 'landlord' },
    tenant: { role: 'tenant' },
    otherLandlord: { role: 'landlord' },
  });
  await rules.seedDocuments({
    [`properties/${PROPERTY_ID}`]: { ownerId: userIds.owner },
    [`propertyAccess/${PROPERTY_ID}_${userIds.tenant}`]: {},
    [`questionnaires/${PROPERTY_ID}`]: buildQuestionnaire(),
  });
});

test.each(['owner', 'tenant'])('allows the %s to read a questionnaire', (user) =>
  expectAllowed(getDoc(getReference(user))),
);

test.each(['otherLandlord', 'signedOut'])('denies a read from the %s user', (user) =>
  expectDenied(getDoc(getReference(user))),
);

test('allows a read of a questionnaire that does not exist yet', () =>
  expectAllowed(getDoc(doc(rules.getFirestore(userIds.owner), 'questionnaires/missing'))));

test('allows the owner to list their questionnaires', () =>
  expectAllowed(listOwnerQuestionnaires('owner')));

test('denies an accepted tenant the list of the owner’s questionnaires', () =>
  expectDenied(listOwnerQuestionnaires('tenant')));

test.each(['tenant', 'otherLandlord', 'signedOut'])('denies a write from the %s user', (user) =>
  expectDenied(saveQuestionnaire(user)),
);

test('allows the owner to save the maximum number of questions', () =>
  expectAllowed(saveQuestionnaire('owner', { questions: buildQuestions(QUESTION_MAX_COUNT) })));

test('denies another landlord who names themselves as the owner', () =>
  expectDenied(saveQuestionnaire('otherLandlord', { ownerId: userIds.otherLandlord })));

test.each([
  ['one question over the limit', { questions: buildQuestions(QUESTION_MAX_COUNT + 1) }],
  ['questions that are not a list', { questions: 'Is it quiet enough?' }],
  ['a changed owner', { ownerId: 'other-user' }],
  ['a changed property', { propertyId: 'other-property' }],
  ['an unknown field', { isFeatured: true }],
  ['a client-chosen time', { updatedAt: new Date(0) }],
])('denies a save with %s', (_, overrides) => expectDenied(saveQuestionnaire('owner', overrides)));
