import path from 'node:path';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import nodemailer from 'nodemailer';
import { LOOPBACK_HOST, PROJECT_ID } from '../stack/addresses.js';
import { createDirectoryObjectStore } from './directoryObjectStore.js';

function getAdminApp({ host, ports }, projectId) {
  // The Admin SDK takes emulator addresses only from the environment.
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  return getApps().find((app) => app.name === projectId) ?? initializeApp({ projectId }, projectId);
}

function getRelayConfig() {
  const { TURN_URL, TURN_SECRET } = process.env;
  return TURN_URL ? { urls: [TURN_URL], secret: TURN_SECRET } : null;
}

/** @returns {import('../../functions/src/core/definitions.js').Context} */
export function createLocalContext(settings, projectId = PROJECT_ID) {
  const app = getAdminApp(settings, projectId);
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    objectStore: createDirectoryObjectStore(
      path.join(settings.dataDirectory, 'objects', projectId),
    ),
    mailTransport: nodemailer.createTransport({ host: LOOPBACK_HOST, port: settings.ports.smtp }),
    config: {
      functionsUrl: settings.functionsUrl,
      linkOrigin: settings.linkOrigin,
      signingSecret: 'local-signing-secret-for-the-emulator-only',
      mailFrom: 'Porchlight <hello@porchlight.test>',
      supportEmail: 'support@porchlight.test',
      relay: getRelayConfig(),
      appLinks: null,
    },
    getNow: Date.now,
  };
}
