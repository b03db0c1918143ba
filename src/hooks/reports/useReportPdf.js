import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../../utils/toast.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

/**
 * Returns `{ file, error, isOutdated, retry, share, save }` for the report's PDF. `file` stays the
 * previous PDF until its successor has been downloaded. `share` and `save` come from `useAction`.
 */
export function useReportPdf(report) {
  const { reportFiles, network } = useServices();
  const connectionCount = useStore(network, (state) => state.connectionCount);
  const [result, setResult] = useState({ file: null, error: null, requestedKey: null });
  const [retryCount, setRetryCount] = useState(0);
  const { id, pdfKey } = report;
  const isHostDeleted = report.host.isDeleted;
  // Each answer edited on the screen above this one makes a new PDF. Only the last is downloaded.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (pdfKey === null || !isFocused) return undefined;
    let isCurrent = true;
    function updateResult(changes) {
      if (isCurrent) setResult((previous) => ({ ...previous, ...changes, requestedKey: pdfKey }));
    }
    reportFiles.openPdf({ id, pdfKey, host: { isDeleted: isHostDeleted } }).then(
      (openedFile) => updateResult({ file: openedFile, error: null }),
      (error) => updateResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [reportFiles, id, pdfKey, isHostDeleted, isFocused, connectionCount, retryCount]);

  const file = pdfKey === null ? null : result.file;
  const share = useAction(() => reportFiles.sharePdf(report, file.uri));
  const save = useAction(async () => {
    await reportFiles.savePdf(report, file.uri);
    showToast('Report saved');
  });

  function retry() {
    setResult((previous) => ({ ...previous, error: null, requestedKey: null }));
    setRetryCount(retryCount + 1);
  }

  const isOutdated = file !== null && result.requestedKey === pdfKey && file.pdfKey !== pdfKey;
  return { file, error: result.error, isOutdated, retry, share, save };
}
