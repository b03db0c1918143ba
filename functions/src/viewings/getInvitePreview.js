import { z } from 'zod';
import { AppError } from '../../domain/errors.js';
import { getInviteAvailability } from '../../domain/invites.js';
import { idSchema } from '../../domain/schemas.js';
import { defineCallable } from '../core/definitions.js';
import { getRecord } from '../core/documents.js';
import { createSignedUrl } from '../media/signedUrls.js';
import { getInviteReference } from './documents.js';
import { isValidInviteToken } from './inviteTokens.js';

/**
 * What the link's token shows to a holder who cannot read the invite: title, cover and time while
 * the invite is open, and only its availability afterwards.
 */
export const getInvitePreview = defineCallable({
  access: 'anyone',
  inputSchema: z.strictObject({ inviteId: idSchema, token: z.string().max(100) }),

  async execute({ context, caller, input: { inviteId, token } }) {
    const invite = isValidInviteToken(context, inviteId, token)
      ? await getRecord(getInviteReference(context, inviteId))
      : null;
    if (!invite) throw new AppError('invite-link-invalid', `token does not open ${inviteId}`);
    if (caller && caller.email !== invite.email) {
      throw new AppError('invite-only', `Invite ${inviteId} is not for user ${caller.userId}`);
    }

    const availability = getInviteAvailability(invite, context.getNow());
    if (availability !== 'open') return { availability };

    const { property, startsAt, endsAt, timeZone } = invite;
    const coverUrl = property.coverKey && createSignedUrl(context, property.coverKey);
    return { availability, title: property.title, coverUrl, startsAt, endsAt, timeZone };
  },
});
