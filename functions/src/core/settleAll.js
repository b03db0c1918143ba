/** Waits for every promise, so that one failure holds back no other, then throws all failures. */
export async function settleAll(promises) {
  const results = await Promise.allSettled(promises);
  const errors = results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${results.length} operations failed`);
  }
}
