import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, test } from '@jest/globals';
import { parseStorageKey, STORAGE_KINDS } from '../../functions/domain/storageKeys.js';
import { functionDefinitions } from '../../functions/src/registry.js';
import { storeFile } from '../fixtures/media.js';
import { createThread } from '../fixtures/notes.js';
import { createTestContext } from '../support/context.js';
import { callHandler } from '../support/handlers.js';
import { setUpRules } from '../support/rules.js';
import { COLLECTION_ROWS, SESSION_ID } from './collectionTable.js';
import { FILE_ROWS } from './fileTable.js';
import { FUNCTION_ROWS, FUNCTIONS_WITHOUT_ROW } from './functionTable.js';
import { DOCUMENT_OPERATIONS, FILE_OPERATIONS, getTokenClaims } from './operations.js';
import { createScenario, imageBytes, listAllowedCallers, PARTICIPANTS } from './scenario.js';

const context = createTestContext({ isIsolated: true });
const rules = setUpRules({ projectId: context.firestore.projectId });

function getClient(user) {
  return user ? rules.getFirestore(user.userId, getTokenClaims(user)) : rules.getFirestore(null);
}

describe('documents', () => {
  let scenario;
  let pathValues;

  beforeAll(async () => {
    scenario = await createScenario(context);
    const { users, ownerId, tenantId, propertyId, viewingId, property, getInvite } = scenario;
    await createThread(context, { landlordId: ownerId, tenantId, propertyId });
    for (const callerName of PARTICIPANTS) {
      const sessionPath = `viewings/${viewingId}/sessions/${users[callerName].userId}`;
      await context.firestore.doc(sessionPath).set({ sessionId: SESSION_ID });
    }
    pathValues = {
      ...scenario,
      photoId: property.photos[1].id,
      tenantInviteId: getInvite('tenant').id,
      inviteeInviteId: getInvite('invitee').id,
      unverifiedInviteId: getInvite('unverified').id,
    };
  });

  describe.each(COLLECTION_ROWS)('$path', (row) => {
    const operations = Object.keys(DOCUMENT_OPERATIONS).filter(
      (operation) => operation !== 'createOwn' || row.author,
    );
    let reference;
    let target;

    beforeAll(async () => {
      const path = row.path.replace(/\{(\w+)\}/g, (_, name) => pathValues[name]);
      reference = context.firestore.doc(path);
      if (row.getFields) await reference.set(row.getFields(scenario));
      target = {
        path,
        fields: (await reference.get()).data(),
        changes: row.changes ?? { isChanged: true },
        authorId: scenario.users[row.author]?.userId,
      };
    });

    test.each(operations)('allows %s only to the listed callers', async (operation) => {
      const expectedNames = row.allowed[operation] ?? [];
      const isCreation = operation.startsWith('create');
      const restoreDocument = () => reference.set(target.fields);
      const runOperation = (user) =>
        DOCUMENT_OPERATIONS[operation](getClient(user), { ...target, callerId: user?.userId });

      const allowedNames = await listAllowedCallers(scenario, runOperation, {
        expectedNames,
        reset: isCreation ? () => reference.delete() : restoreDocument,
      }).finally(restoreDocument);

      expect(allowedNames).toEqual(expectedNames);
    });
  });

  test('the table has a row for every collection in the rules', async () => {
    const source = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
    const collectionNames = source.match(/(?<=\/)\w+(?=\/\{\w+\} \{)/g);

    expect(COLLECTION_ROWS.map(({ path }) => path.split('/').at(-2))).toEqual(
      expect.arrayContaining(collectionNames),
    );
  });
});

describe('functions', () => {
  describe.each(FUNCTION_ROWS.map((row) => ({ variant: '', ...row })))('$name $variant', (row) => {
    let scenario;
    let input;
    let allowedNames;

    beforeAll(async () => {
      scenario = await createScenario(context, row.status ?? 'scheduled');
      input = await row.getInput(scenario, context);
      const callAs = (user) => callHandler(context, user, row.name, input);
      allowedNames = await listAllowedCallers(scenario, callAs, { expectedNames: row.allowed });
    });

    test('admits only the listed callers', () => {
      expect(allowedNames).toEqual(row.allowed);
    });

    test('limits the size of every input', () => {
      const enlargeValue = (value) =>
        Array.isArray(value)
          ? Array.from({ length: 1000 }, (_, index) => index + value[0])
          : String(value).padEnd(100_000, 'x');
      const { inputSchema } = functionDefinitions[row.name];

      const unlimitedFields = Object.keys(input).filter(
        (field) => inputSchema.safeParse({ ...input, [field]: enlargeValue(input[field]) }).success,
      );

      expect(unlimitedFields).toEqual([]);
    });

    test('refuses an unknown input field', () => {
      const { inputSchema } = functionDefinitions[row.name];

      expect(inputSchema.safeParse({ ...input, unknownField: 'x' }).success).toBe(false);
    });

    if (row.isRateLimited) {
      test('counts the call against a rate limit', async () => {
        const { userId } = scenario.users[row.allowed[0]];
        const counters = await context.firestore.collection(`users/${userId}/rateLimits`).get();
        expect(counters.size).toBeGreaterThan(0);
      });
    }
  });

  test('the table has a row for every function that a client can call', () => {
    const callableNames = Object.keys(functionDefinitions).filter(
      (name) => functionDefinitions[name].kind !== 'trigger',
    );
    const coveredNames = [
      ...FUNCTION_ROWS.map(({ name }) => name),
      ...Object.keys(FUNCTIONS_WITHOUT_ROW),
    ];

    expect(new Set(coveredNames)).toEqual(new Set(callableNames));
  });
});

describe('files', () => {
  const scenarios = {};
  const getStorageKey = (row) => row.getKey(scenarios[row.status ?? 'live']);

  beforeAll(async () => {
    scenarios.scheduled = await createScenario(context, 'scheduled');
    scenarios.live = await createScenario(context, 'live');
  });

  describe.each(FILE_ROWS)('$name', (row) => {
    test.each(FILE_OPERATIONS)(
      'allows $operation only to the listed callers',
      async ({ permission, run }) => {
        const storageKey = getStorageKey(row);
        if (row.allowed.write.length > 0)
          await storeFile(context, { storageKey, bytes: imageBytes });
        const expectedNames = row.allowed[permission];

        const allowedNames = await listAllowedCallers(
          scenarios[row.status ?? 'live'],
          (user) => run(context, user, storageKey),
          { expectedNames },
        );

        expect(allowedNames).toEqual(expectedNames);
      },
    );
  });

  test('the table has a row for every kind of file', () => {
    const kinds = FILE_ROWS.map((row) => parseStorageKey(getStorageKey(row)).kind);

    expect(new Set(kinds)).toEqual(new Set(STORAGE_KINDS));
  });
});
