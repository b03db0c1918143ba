import { z } from 'zod';
import {
  httpsOriginSchema,
  httpsUrlSchema,
  parseSettings,
  requiredTextSchema,
} from '../../functions/domain/settings.js';

const appSettingsSchema = z.object({
  FIREBASE_API_KEY: requiredTextSchema,
  FIREBASE_PROJECT_ID: requiredTextSchema,
  FIREBASE_APP_ID: requiredTextSchema,
  FUNCTIONS_URL: httpsUrlSchema,
  LINK_ORIGIN: httpsOriginSchema,
});

/** The variables that `app.config.js` copies into a build. None of them is secret. */
export const APP_SETTING_NAMES = Object.keys(appSettingsSchema.shape);

/** Throws if a setting is missing or an address has no TLS. */
export function parseAppSettings(values) {
  const settings = parseSettings(appSettingsSchema, values);
  return {
    firebaseOptions: {
      apiKey: settings.FIREBASE_API_KEY,
      projectId: settings.FIREBASE_PROJECT_ID,
      appId: settings.FIREBASE_APP_ID,
    },
    functionsUrl: settings.FUNCTIONS_URL,
    linkOrigin: settings.LINK_ORIGIN,
  };
}
