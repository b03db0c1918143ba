import { z } from 'zod';
import { MINUTE_MS } from './time.js';
import { displayNameSchema, signInSchema } from './users.js';

export const DELETION_CONFIRMATION = 'DELETE';
/** How long after entering their password a user may request deletion. */
export const RECENT_SIGN_IN_MS = 5 * MINUTE_MS;

const DELETED_PROPERTY_TITLE = 'Deleted property';
export const DELETED_QUESTION_TEXT = 'Deleted question';

export const profileSchema = z.object({ displayName: displayNameSchema });

export const deletionConfirmationSchema = z
  .string()
  .trim()
  .pipe(z.literal(DELETION_CONFIRMATION, `Type ${DELETION_CONFIRMATION} in capital letters`));

export const deletionFormSchema = z.object({
  confirmation: deletionConfirmationSchema,
  password: signInSchema.shape.password,
});

/** A PropertySummary without its owner's words and photo. The rent and room counts name nobody. */
export function anonymizePropertySummary(property) {
  return { ...property, title: DELETED_PROPERTY_TITLE, addressText: '', coverKey: null };
}

/** A question with a `key` is one of the app's suggestions, so its text is not the landlord's. */
export function getAnonymousQuestionText({ key, text }) {
  return key ? text : DELETED_QUESTION_TEXT;
}
