import { AppError } from '../../domain/errors.js';
import { getRecord } from './documents.js';

/** Adds `count` to the user's fixed-window counter `name`, or throws `rate-limited`. */
export async function consumeRateLimit(context, { userId, name, maxCount, windowMs, count = 1 }) {
  const reference = context.firestore.doc(`users/${userId}/rateLimits/${name}`);
  await context.firestore.runTransaction(async (transaction) => {
    const now = context.getNow();
    const counter = await getRecord(reference, transaction);
    const isWindowOpen = counter !== null && counter.resetsAt > now;
    const usedCount = (isWindowOpen ? counter.usedCount : 0) + count;
    const resetsAt = isWindowOpen ? counter.resetsAt : now + windowMs;
    if (usedCount > maxCount) {
      throw new AppError('rate-limited', `${name} allows ${maxCount} per ${windowMs} ms`, {
        resetsAt,
      });
    }
    transaction.set(reference, { usedCount, resetsAt: new Date(resetsAt) });
  });
}
