import { createPersonSummary } from '../../domain/users.js';
import { defineTrigger } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';
import { removeUnreferencedFile } from '../media/unreferencedFiles.js';
import { createParticipant } from '../viewings/documents.js';
import { queryByField, queryNamedViewings } from './queries.js';

const WRITES_PER_TRANSACTION = 200;

/** Each PersonSummary is `field` of the documents whose `idField` is the user's ID. */
const PERSON_SUMMARY_LOCATIONS = [
  { collectionName: 'viewings', idField: 'hostId', field: 'host' },
  { collectionName: 'invites', idField: 'hostId', field: 'host' },
  { collectionName: 'invites', idField: 'tenantId', field: 'tenant' },
  { collectionName: 'threads', idField: 'landlordId', field: 'landlord' },
  { collectionName: 'threads', idField: 'tenantId', field: 'tenant' },
  { collectionName: 'reports', idField: 'hostId', field: 'host' },
  { collectionName: 'reports', idField: 'tenantId', field: 'tenant' },
];

/** Reads the profile in each transaction, so a late trigger restores no old or deleted name. */
async function updateCopies(context, { userId, query, getChanges }) {
  const { firestore } = context;
  const references = (await query.select().get()).docs.map((document) => document.ref);

  for (let start = 0; start < references.length; start += WRITES_PER_TRANSACTION) {
    await firestore.runTransaction(async (transaction) => {
      const user = await getRecord(firestore.doc(`users/${userId}`), transaction);
      if (!user || user.deletionRequestedAt) return;
      for (const reference of references.slice(start, start + WRITES_PER_TRANSACTION)) {
        transaction.update(reference, getChanges(user));
      }
    });
  }
}

/** Copies a changed name or avatar to where other people see it, and removes the old avatar. */
export const copyProfile = defineTrigger({
  document: 'users/{userId}',
  event: 'updated',
  runtimeOptions: { retry: true },

  async execute({ context, before, after, params: { userId } }) {
    const hasNewAvatar = before.avatarKey !== after.avatarKey;
    if (after.deletionRequestedAt) return;
    if (before.displayName === after.displayName && !hasNewAvatar) return;

    for (const { collectionName, idField, field } of PERSON_SUMMARY_LOCATIONS) {
      await updateCopies(context, {
        userId,
        query: queryByField(context, collectionName, idField, userId),
        getChanges: (user) => ({ [field]: createPersonSummary(user) }),
      });
    }
    await updateCopies(context, {
      userId,
      query: queryNamedViewings(context, userId),
      getChanges: (user) => ({ [`participants.${userId}`]: createParticipant(user) }),
    });
    if (hasNewAvatar && before.avatarKey) await removeUnreferencedFile(context, before.avatarKey);
  },
});
