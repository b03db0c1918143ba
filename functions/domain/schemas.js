import { z } from 'zod';

const EMAIL_MAX_LENGTH = 254;

/** A UUID, a Firebase user ID, or several joined by underscores. */
export const idSchema = z.string().regex(/^[\w-]{1,200}$/);

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address')
  .max(EMAIL_MAX_LENGTH, 'That e-mail address is too long')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an address like name@example.com' }))
  .refine((email) => /@.+\../.test(email), 'Enter an address like name@example.com');

/**
 * Trimmed text measured in UTF-16 units, as `size()` in firestore.rules measures it.
 * zod's own `min` and `max` count code points and would disagree with the rules about emoji.
 */
export function createTextSchema({ minLength = 0, maxLength, tooShortMessage }) {
  return z
    .string()
    .trim()
    .refine((text) => text.length >= minLength, tooShortMessage)
    .refine((text) => text.length <= maxLength, `Use ${maxLength} characters or fewer`);
}
