import { setTimeout as delay } from 'node:timers/promises';

/** Polls `getValue` and resolves to its first truthy result. */
export async function waitUntil(
  getValue,
  { timeoutMs = 45_000, intervalMs = 50, description } = {},
) {
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await getValue();
    if (value) return value;
    await delay(intervalMs);
  } while (Date.now() < deadline);
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description ?? getValue}`);
}

/** Subscribes to a LiveQuery until the server confirms data that satisfies `isExpected`. */
export async function waitForQueryData(liveQuery, isExpected = () => true) {
  const unsubscribe = liveQuery.subscribe(() => {});
  try {
    await waitUntil(
      () => {
        const { status, data, isFromCache, error } = liveQuery.getState();
        if (error) throw error;
        return status === 'ready' && !isFromCache && isExpected(data);
      },
      { description: `query data that satisfies ${isExpected}` },
    );
    return liveQuery.getState().data;
  } finally {
    unsubscribe();
  }
}
