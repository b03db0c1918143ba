import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { afterAll, beforeAll, expect } from '@jest/globals';
import { doc, writeBatch } from 'firebase/firestore';
import { ROOT_DIRECTORY } from '../../dev/stack/settings.js';
import { createProjectId } from './projects.js';
import { stackSettings } from './stack.js';
import { createUserFields } from './users.js';

export async function expectAllowed(operation) {
  await expect(operation.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(operation) {
  await expect(operation).rejects.toMatchObject({ code: 'permission-denied' });
}

/** Call at the top of a test file. It loads the real rules into a project without triggers. */
export function setUpRules({ projectId = createProjectId() } = {}) {
  // Each client opens its own connection, so one serves all requests of a user.
  const clients = new Map();
  let environment;

  beforeAll(async () => {
    environment = await initializeTestEnvironment({
      projectId,
      firestore: {
        host: stackSettings.host,
        port: stackSettings.ports.firestore,
        rules: await readFile(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8'),
      },
    });
  });
  afterAll(() => environment.cleanup());

  /** Writes `{ path: fields }` with the rules off. */
  function seedDocuments(documents) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      for (const [documentPath, fields] of Object.entries(documents)) {
        batch.set(doc(firestore, documentPath), fields);
      }
      return batch.commit();
    });
  }

  function createClient(userId, claims) {
    const context = userId
      ? environment.authenticatedContext(userId, claims)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  return {
    seedDocuments,

    /** A client for `userId`, or a signed-out one for null. `claims` go into the ID token. */
    getFirestore(userId, claims) {
      const clientKey = JSON.stringify([userId, claims]);
      if (!clients.has(clientKey)) clients.set(clientKey, createClient(userId, claims));
      return clients.get(clientKey);
    },

    /** Seeds a `users` document for each `{ name: fields }`, and resolves to `{ name: userId }`. */
    async seedUsers(fieldsByName) {
      const userIds = {};
      const documents = {};
      for (const [name, fields] of Object.entries(fieldsByName)) {
        userIds[name] = randomUUID();
        documents[`users/${userIds[name]}`] = createUserFields(fields);
      }
      await seedDocuments(documents);
      return userIds;
    },
  };
}
