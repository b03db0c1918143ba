import { randomUUID } from 'node:crypto';
import { test } from '@jest/globals';
import { doc, getDoc, serverTimestamp, setDoc } from 'firebase/firestore';
import { QUESTION_MAX_COUNT } from '../../functions/domain/questionnaires.js';
import { expectAllowed, expectDenied, setUpRules } from '../support/rules.js';

const rules = setUpRules();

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

async function seedQuestionnaire() {
  const [ownerId, tenantId, strangerId] = await Promise.all([
    rules.createUser(),
    rules.createUser({ role: 'tenant' }),
    rules.createUser(),
  ]);
  const propertyId = randomUUID();
  const fields = {
    ownerId,
    propertyId,
    questions: buildQuestions(1),
    updatedAt: serverTimestamp(),
  };
  await rules.seedDocuments({
    [`properties/${propertyId}`]: { ownerId },
    [`propertyAccess/${propertyId}_${tenantId}`]: { propertyId, tenantId },
    [`questionnaires/${propertyId}`]: fields,
  });

  const callerIds = { owner: ownerId, tenant: tenantId, stranger: strangerId, signedOut: null };
  const getReference = (caller) =>
    doc(rules.getFirestore(callerIds[caller]), 'questionnaires', propertyId);
  return {
    strangerId,
    readAs: (caller) => getDoc(getReference(caller)),
    writeAs: (caller, changes) => setDoc(getReference(caller), { ...fields, ...changes }),
  };
}

test.each(['owner', 'tenant'])('allows the %s to read a questionnaire', async (caller) => {
  await expectAllowed((await seedQuestionnaire()).readAs(caller));
});

test.each(['stranger', 'signedOut'])('denies a read from the %s caller', async (caller) => {
  await expectDenied((await seedQuestionnaire()).readAs(caller));
});

test.each(['tenant', 'stranger', 'signedOut'])(
  'denies a write from the %s caller',
  async (caller) => {
    await expectDenied((await seedQuestionnaire()).writeAs(caller));
  },
);

test('allows the owner to save the maximum number of questions', async () => {
  const { writeAs } = await seedQuestionnaire();
  await expectAllowed(writeAs('owner', { questions: buildQuestions(QUESTION_MAX_COUNT) }));
});

test('denies another landlord taking a questionnaire over', async () => {
  const { writeAs, strangerId } = await seedQuestionnaire();
  await expectDenied(writeAs('stranger', { ownerId: strangerId }));
});

test.each([
  ['one question over the limit', { questions: buildQuestions(QUESTION_MAX_COUNT + 1) }],
  ['a changed owner', { ownerId: 'other-user' }],
  ['a changed property', { propertyId: 'other-property' }],
  ['an unknown field', { isFeatured: true }],
  ['a client-chosen time', { updatedAt: new Date(0) }],
])('denies a save with %s', async (_, changes) => {
  await expectDenied((await seedQuestionnaire()).writeAs('owner', changes));
});
