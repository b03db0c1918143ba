import { z } from 'zod';
import { createTextSchema, emailSchema } from './schemas.js';

export const ROLES = ['landlord', 'tenant'];
export const DISPLAY_NAME_MAX_LENGTH = 60;
export const PASSWORD_MIN_LENGTH = 8;
export const DELETED_USER_NAME = 'Deleted user';

export const DEFAULT_NOTIFICATION_SETTINGS = {
  reminders: true,
  inviteReplies: true,
  reportReady: true,
  unreadMessages: true,
};

export const displayNameSchema = z
  .string()
  .transform((name) => name.replace(/\s+/g, ' '))
  .pipe(
    createTextSchema({
      minLength: 1,
      maxLength: DISPLAY_NAME_MAX_LENGTH,
      tooShortMessage: 'Enter your name',
    }),
  );

export const signUpSchema = z.object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: z.string().min(PASSWORD_MIN_LENGTH, `Use at least ${PASSWORD_MIN_LENGTH} characters`),
});

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export const passwordResetSchema = z.object({ email: emailSchema });

export function getFirstName(displayName) {
  return displayName.split(' ')[0];
}

/** The copy of a user that the server stores on viewings, invites, reports and threads. */
export function createPersonSummary(user) {
  return { displayName: user.displayName, avatarKey: user.avatarKey, isDeleted: false };
}

export const DELETED_PERSON_SUMMARY = {
  displayName: DELETED_USER_NAME,
  avatarKey: null,
  isDeleted: true,
};
