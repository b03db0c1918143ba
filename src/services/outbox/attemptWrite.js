import { AppError } from '../../../functions/domain/errors.js';

const ATTEMPT_TIMEOUT_MS = 8000;

/**
 * Calls `writeEntry(entry, signal)` once and resolves to its error, or to null on success.
 * A request can hang on a dead connection, so a timeout or going offline ends the attempt.
 */
export async function attemptWrite({ writeEntry, network, entry }) {
  const controller = new AbortController();
  const abortion = new Promise((resolve) => {
    controller.signal.addEventListener('abort', () =>
      resolve(new AppError('network', `The write of ${entry.documentId} got no response`)),
    );
  });
  const timeout = setTimeout(() => controller.abort(), ATTEMPT_TIMEOUT_MS);
  const unsubscribe = network.subscribe(({ isOnline }) => {
    if (!isOnline) controller.abort();
  });

  try {
    return await Promise.race([writeEntry(entry, controller.signal).then(() => null), abortion]);
  } catch (error) {
    return error;
  } finally {
    clearTimeout(timeout);
    unsubscribe();
  }
}
