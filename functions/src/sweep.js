/** Runs every task even if one fails, then reports all failures together. */
export async function runSweep(context, sweepTasks) {
  const errors = [];
  for (const runTask of sweepTasks) {
    await runTask(context).catch((error) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} sweep tasks failed`);
}
