import { z } from 'zod';
import {
  httpsOriginSchema,
  httpsUrlSchema,
  parseSettings,
  requiredTextSchema,
} from '../../domain/settings.js';

export const SECRET_NAMES = [
  'SIGNING_SECRET',
  'S3_SECRET_ACCESS_KEY',
  'SMTP_PASSWORD',
  'TURN_SECRET',
];

const IMPLICIT_TLS_PORT = 465;
const APP_LINK_NAMES = ['APPLE_APP_ID', 'ANDROID_PACKAGE', 'ANDROID_CERTIFICATE_FINGERPRINTS'];

const listSchema = requiredTextSchema.transform((text) =>
  text.split(',').map((item) => item.trim()),
);

const serverSettingsSchema = z
  .object({
    FUNCTIONS_URL: httpsUrlSchema,
    LINK_ORIGIN: httpsOriginSchema,
    SIGNING_SECRET: requiredTextSchema.min(32, 'must have at least 32 characters'),
    S3_ENDPOINT: httpsUrlSchema,
    S3_REGION: requiredTextSchema,
    S3_ACCESS_KEY_ID: requiredTextSchema,
    S3_SECRET_ACCESS_KEY: requiredTextSchema,
    SMTP_HOST: requiredTextSchema,
    SMTP_PORT: requiredTextSchema.regex(/^\d{1,5}$/, 'must be a port number').transform(Number),
    SMTP_USER: requiredTextSchema,
    SMTP_PASSWORD: requiredTextSchema,
    MAIL_FROM: requiredTextSchema.includes('@', 'must contain an e-mail address'),
    SUPPORT_EMAIL: requiredTextSchema.pipe(z.email('must be an e-mail address')),
    TURN_URLS: listSchema.pipe(
      z.array(z.string().regex(/^(stun|turns?):\S+$/, 'must list stun:, turn: or turns: URLs')),
    ),
    TURN_SECRET: requiredTextSchema,
    APPLE_APP_ID: z.string().optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.optional(),
  })
  .superRefine((settings, refinement) => {
    const missingNames = APP_LINK_NAMES.filter((name) => !settings[name]);
    if (missingNames.length === APP_LINK_NAMES.length) return;
    for (const name of missingNames) {
      refinement.addIssue({
        path: [name],
        message: 'is missing: set all three app link values or none',
      });
    }
  });

function getAppLinks(settings) {
  if (!settings.APPLE_APP_ID) return null;
  return {
    appleAppId: settings.APPLE_APP_ID,
    androidPackage: settings.ANDROID_PACKAGE,
    androidCertificateFingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}

/**
 * Validates the server's environment, and throws if a value is missing or an address has no TLS.
 * Returns the handlers' `config` and the options of the object store and the SMTP transport.
 */
export function parseServerSettings(environment) {
  const settings = parseSettings(serverSettingsSchema, environment);
  return {
    config: {
      functionsUrl: settings.FUNCTIONS_URL,
      linkOrigin: settings.LINK_ORIGIN,
      signingSecret: settings.SIGNING_SECRET,
      mailFrom: settings.MAIL_FROM,
      supportEmail: settings.SUPPORT_EMAIL,
      relay: { urls: settings.TURN_URLS, secret: settings.TURN_SECRET },
      appLinks: getAppLinks(settings),
    },
    s3Options: {
      endpoint: settings.S3_ENDPOINT,
      region: settings.S3_REGION,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    smtpOptions: {
      host: settings.SMTP_HOST,
      port: settings.SMTP_PORT,
      secure: settings.SMTP_PORT === IMPLICIT_TLS_PORT,
      requireTLS: true,
      auth: { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD },
      // The defaults are minutes, longer than a function may run.
      connectionTimeout: 10_000,
      greetingTimeout: 10_000,
      socketTimeout: 30_000,
    },
  };
}
