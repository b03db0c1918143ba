import { toRecord } from '../../functions/domain/records.js';
import { readPdf } from '../fixtures/pdf.js';

/** Every document below `parent` as `{ path, record }`, found without knowing any collection. */
export async function listAllDocuments(parent) {
  const documents = [];
  for (const collection of await parent.listCollections()) {
    // `listDocuments` includes the missing parents of subcollections, which a query skips.
    const references = await collection.listDocuments();
    const snapshot = await collection.get();
    documents.push(
      ...snapshot.docs.map((item) => ({ path: item.ref.path, record: toRecord(item) })),
    );
    documents.push(...(await Promise.all(references.map(listAllDocuments))).flat());
  }
  return documents;
}

/** The text of a PDF, or the bytes of any other object as text. */
export async function readObjectText({ objectStore }, key) {
  const bytes = await objectStore.get(key);
  const byteText = bytes.toString('latin1');
  return byteText.startsWith('%PDF') ? (await readPdf(bytes)).text : byteText;
}

/**
 * Searches every document, stored object and Auth account for any of `searchTexts`, ignoring case.
 * Resolves to the locations that match.
 */
export async function searchData(context, searchTexts) {
  const documents = await listAllDocuments(context.firestore);
  const keys = await context.objectStore.listKeys('');
  const { users } = await context.auth.listUsers();
  const entries = [
    ...documents.map(({ path, record }) => [path, JSON.stringify(record)]),
    ...(await Promise.all(
      keys.map(async (key) => [key, key + (await readObjectText(context, key))]),
    )),
    ...users.map((user) => [`auth/${user.uid}`, JSON.stringify(user)]),
  ];
  return entries
    .filter(([, text]) =>
      searchTexts.some((item) => text.toLowerCase().includes(item.toLowerCase())),
    )
    .map(([location]) => location);
}
