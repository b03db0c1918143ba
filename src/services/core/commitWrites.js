import { runTransaction } from 'firebase/firestore';
import { AppError } from '../../../functions/domain/errors.js';
import { throwAppError } from './errors.js';

/**
 * Returns `commitWrites(addWrites)`, which commits atomically or rejects with an AppError.
 * `setDoc` and `writeBatch` never settle offline and commit at an unknown later time; a
 * single-attempt transaction fails at once, so the caller decides whether to retry.
 */
export function createWriteCommitter({ firestore, network }) {
  return async function commitWrites(addWrites) {
    if (!network.getState().isOnline) {
      throw new AppError('network', 'A write was attempted while offline');
    }
    return runTransaction(firestore, async (transaction) => addWrites(transaction), {
      maxAttempts: 1,
    }).catch(throwAppError);
  };
}
