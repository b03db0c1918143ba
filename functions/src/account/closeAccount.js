import { OPEN_VIEWING_STATUSES } from '../../domain/viewings.js';
import { listRecords } from '../core/documents.js';
import { cancelScheduledViewing } from '../viewings/cancelViewing.js';
import { finishViewing } from '../viewings/endViewing.js';
import { cancelPropertyViewings } from '../viewings/propertyViewings.js';
import { revokeOpenInvites } from '../viewings/revokeInvite.js';
import { processInBatches, queryByField } from './queries.js';

/** For `promise.catch(ignoreMissingAccount)`, in a step that repeats after the account is gone. */
export function ignoreMissingAccount(error) {
  if (error.code !== 'auth/user-not-found') throw error;
}

async function closeHostedViewings(context, userId) {
  const viewings = await listRecords(
    queryByField(context, 'viewings', 'hostId', userId).where(
      'status',
      'in',
      OPEN_VIEWING_STATUSES,
    ),
  );
  for (const { id } of viewings) {
    const status = await cancelScheduledViewing(context, id, 'accountDeleted');
    if (status === 'live') await finishViewing(context, id);
  }
}

/**
 * The part of deletion that takes effect before `deleteMyData` returns: sign-in stops, viewings
 * are cancelled or ended, and tenants lose access to the properties. Safe to repeat.
 */
export async function closeAccount(context, { userId, email }) {
  await context.auth.updateUser(userId, { disabled: true }).catch(ignoreMissingAccount);
  await closeHostedViewings(context, userId);

  const properties = await listRecords(
    queryByField(context, 'properties', 'ownerId', userId).select(),
  );
  await processInBatches(properties, ({ id }) => cancelPropertyViewings(context, id));
  if (email) await revokeOpenInvites(context, email);
}
