import { OVERRUN_LIMIT_MS } from '../../domain/viewings.js';
import { listRecords } from '../core/documents.js';
import { settleAll } from '../core/settleAll.js';
import { cancelScheduledViewing } from './cancelViewing.js';
import { finishViewing } from './endViewing.js';

const BATCH_SIZE = 100;

function listViewingsEndingBy(context, status, latestEndsAt) {
  return listRecords(
    context.firestore
      .collection('viewings')
      .where('status', '==', status)
      .where('endsAt', '<=', new Date(latestEndsAt))
      .limit(BATCH_SIZE),
  );
}

export async function endOverdueViewings(context) {
  const viewings = await listViewingsEndingBy(context, 'live', context.getNow() - OVERRUN_LIMIT_MS);
  await settleAll(viewings.map(({ id }) => finishViewing(context, id)));
}

export async function cancelUnstartedViewings(context) {
  const viewings = await listViewingsEndingBy(context, 'scheduled', context.getNow());
  await settleAll(viewings.map(({ id }) => cancelScheduledViewing(context, id, 'hostAbsent')));
}
