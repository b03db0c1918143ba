import { Timestamp } from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { AppError } from '../../functions/domain/errors.js';
import { uploadMedia } from '../../functions/src/media/uploadMedia.js';
import { callHandler } from '../support/handlers.js';
import { imageBytes } from './scenario.js';

const SERVER_TIME_FIELDS = ['createdAt', 'updatedAt'];

export function getTokenClaims({ email, isEmailVerified }) {
  return { email, email_verified: isEmailVerified };
}

/** Converts a stored document to what a client would send to create it. */
function toClientFields(storedFields, mapText = (text) => text) {
  const entries = Object.entries(storedFields).map(([name, value]) => {
    if (SERVER_TIME_FIELDS.includes(name)) return [name, serverTimestamp()];
    if (value instanceof Timestamp) return [name, value.toDate()];
    // A thread's ID contains its tenant's, and must keep naming the same thread.
    return [name, typeof value === 'string' && name !== 'threadId' ? mapText(value) : value];
  });
  return Object.fromEntries(entries);
}

/** Each receives a client's Firestore and the target document. */
export const DOCUMENT_OPERATIONS = {
  get: (firestore, { path }) => getDoc(doc(firestore, path)),
  list: (firestore, { path }) => getDocs(collection(firestore, doc(firestore, path).parent.path)),
  create: (firestore, { path, fields }) => setDoc(doc(firestore, path), toClientFields(fields)),
  createOwn(firestore, { path, fields, authorId, callerId }) {
    const replaceAuthor = (text) => text.replace(authorId, callerId);
    return setDoc(doc(firestore, replaceAuthor(path)), toClientFields(fields, replaceAuthor));
  },
  update: (firestore, { path, changes }) => updateDoc(doc(firestore, path), changes),
  delete: (firestore, { path }) => deleteDoc(doc(firestore, path)),
};

/** Runs the endpoint in this process. tests/functions covers its check of real ID tokens. */
function uploadFile(context, user, storageKey) {
  const auth = { verifyIdToken: async () => ({ uid: user.userId, ...getTokenClaims(user) }) };
  const headers = user ? { authorization: 'Bearer token' } : {};
  return uploadMedia.execute({
    context: { ...context, auth },
    request: { method: 'POST', headers, query: { key: storageKey }, rawBody: imageBytes },
    response: { json() {} },
  });
}

async function signFile(context, user, storageKey) {
  const { files } = await callHandler(context, user, 'signMediaUrls', {
    storageKeys: [storageKey],
  });
  const { errorCode } = files[storageKey];
  if (errorCode) throw new AppError(errorCode, `No URL was issued for ${storageKey}`);
}

async function removeFile(context, user, storageKey) {
  await callHandler(context, user, 'removeMedia', { storageKey }).catch((error) => {
    // This refusal comes after authorisation.
    if (error.code !== 'file-in-use') throw error;
  });
}

export const FILE_OPERATIONS = [
  { operation: 'upload', permission: 'write', run: uploadFile },
  { operation: 'read', permission: 'read', run: signFile },
  { operation: 'remove', permission: 'write', run: removeFile },
];
