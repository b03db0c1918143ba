import { z } from 'zod';
import { DEFAULT_NOTIFICATION_SETTINGS, displayNameSchema, ROLES } from '../../domain/users.js';
import { defineCallable } from '../core/definitions.js';

async function createProfile(context, caller, role) {
  const account = await context.auth.getUser(caller.userId);
  const parsedName = displayNameSchema.safeParse(account.displayName);
  return {
    email: caller.email,
    // Sign-up sets the name in a second request, which a lost connection can prevent.
    displayName: parsedName.success ? parsedName.data : 'Porchlight member',
    role,
    avatarKey: null,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    createdAt: new Date(context.getNow()),
  };
}

/** Sets the caller's role. The first call creates their `users` document. */
export const setRole = defineCallable({
  inputSchema: z.strictObject({ role: z.enum(ROLES) }),

  async execute({ context, caller, input: { role } }) {
    const reference = context.firestore.doc(`users/${caller.userId}`);
    if (caller.user) await reference.update({ role });
    else await reference.set(await createProfile(context, caller, role));
  },
});
