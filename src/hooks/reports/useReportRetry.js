import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

/** Returns the Button props that generate a failed report again. */
export function useReportRetry(reportId) {
  const { reports } = useServices();
  const { run, isPending } = useAction(() => reports.retryReport(reportId));
  return { label: 'Retry', icon: 'refresh', isBusy: isPending, onPress: run };
}
