import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../../utils/toast.js';
import { useAction } from '../useAction.js';
import { useServices } from '../useServices.js';

/**
 * Returns `{ uri, error, isOutdated, retry, share, save }` for the report's PDF. `uri` keeps the
 * previous PDF until its successor has been downloaded. `share` and `save` come from `useAction`.
 */
export function useReportPdf(report) {
  const { reportFiles, network } = useServices();
  const connectionCount = useStore(network, (state) => state.connectionCount);
  const [result, setResult] = useState({ file: null, error: null, requestedKey: null });
  const [retryCount, setRetryCount] = useState(0);
  const { id, pdfKey } = report;

  useEffect(() => {
    if (pdfKey === null) return undefined;
    let isCurrent = true;
    function updateResult(changes) {
      if (isCurrent) setResult((previous) => ({ ...previous, ...changes, requestedKey: pdfKey }));
    }
    reportFiles.openPdf({ id, pdfKey }).then(
      (file) => updateResult({ file, error: null }),
      (error) => updateResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [reportFiles, id, pdfKey, connectionCount, retryCount]);

  const uri = pdfKey === null ? null : (result.file?.uri ?? null);
  const share = useAction(() => reportFiles.sharePdf(report, uri));
  const save = useAction(async () => {
    await reportFiles.savePdf(report, uri);
    showToast('Report saved');
  });

  function retry() {
    setResult((previous) => ({ ...previous, error: null, requestedKey: null }));
    setRetryCount(retryCount + 1);
  }

  const isOutdated =
    uri !== null && result.requestedKey === pdfKey && result.file.pdfKey !== pdfKey;
  return { uri, error: result.error, isOutdated, retry, share, save };
}
