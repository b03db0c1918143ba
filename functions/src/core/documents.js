import { toRecord } from '../../domain/records.js';

/** Reads one document as a record (null when missing), inside `transaction` if one is given. */
export async function getRecord(reference, transaction) {
  return toRecord(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Runs a query and returns its records, inside `transaction` if one is given. */
export async function listRecords(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(toRecord);
}

/** Deletes every document that `query` matches. */
export async function deleteDocuments(query) {
  const snapshot = await query.select().get();
  const bulkWriter = query.firestore.bulkWriter();
  const deletions = snapshot.docs.map((document) => bulkWriter.delete(document.ref));
  await Promise.all([...deletions, bulkWriter.close()]);
}
