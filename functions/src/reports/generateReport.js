import { setTimeout as delay } from 'node:timers/promises';
import { defineTrigger } from '../core/definitions.js';
import { RETRY_DELAYS_MS } from './reportRuns.js';
import { runReport } from './runReport.js';

/** A report that is due later than this is left to the sweep. */
const MAX_WAIT_MS = Math.max(...RETRY_DELAYS_MS);

/** Runs each time a report becomes pending or a pending report gets a new `dueAt`. */
export const generateReport = defineTrigger({
  document: 'reports/{reportId}',
  event: 'written',
  runtimeOptions: { memory: '1GiB', concurrency: 4, timeoutSeconds: 120 },

  async execute({ context, before, after }) {
    if (after?.state !== 'pending') return;
    if (before?.state === 'pending' && before.dueAt === after.dueAt) return;
    if (after.dueAt - context.getNow() > MAX_WAIT_MS) return;

    // A timer can fire a millisecond before the clock reaches its target.
    while (after.dueAt > context.getNow()) await delay(after.dueAt - context.getNow());
    await runReport(context, after.id);
  },
});
