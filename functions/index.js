import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit } from 'firebase-functions/core';
import { defineSecret, defineString } from 'firebase-functions/params';
import nodemailer from 'nodemailer';
import { parseServerSettings, SECRET_NAMES } from './src/core/config.js';
import { createFunctions } from './src/createFunctions.js';
import { createS3ObjectStore } from './src/media/s3ObjectStore.js';

let context;

// Runs when an instance starts. Secrets are not readable while the deploy tool loads this module.
onInit(() => {
  const { config, s3Options, smtpOptions } = parseServerSettings(process.env);
  const app = initializeApp();
  context = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    objectStore: createS3ObjectStore(s3Options),
    mailTransport: nodemailer.createTransport(smtpOptions),
    config,
    getNow: Date.now,
  };
});

export const functions = createFunctions(() => context, {
  region: defineString('FUNCTIONS_REGION', { default: 'us-central1' }),
  secrets: SECRET_NAMES.map((name) => defineSecret(name)),
  // Image and PDF libraries load into the same process, and 256 MiB does not hold them.
  memory: '512MiB',
});
