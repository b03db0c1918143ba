import { Card } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Notice } from '../../components/common/Notice.js';
import { useReportRetry } from '../../hooks/reports/useReportRetry.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';

/** The cause of a failed report with Retry: a notice above the previous PDF, if there is one. */
export function ReportFailure({ report }) {
  const retryAction = useReportRetry(report.id);
  const cause = getErrorMessage({ code: report.failureCode });

  if (report.pdfKey) {
    return (
      <Notice
        tone="red"
        icon="alert-circle-outline"
        title="We couldn’t update this report"
        message={`${cause} The PDF below doesn’t have the latest changes.`}
        action={retryAction}
      />
    );
  }
  return (
    <Card isPadded={false}>
      <EmptyState
        illustration="error"
        title="We couldn’t make this report"
        message={`${cause} Everything from the viewing is still saved.`}
        action={retryAction}
      />
    </Card>
  );
}
