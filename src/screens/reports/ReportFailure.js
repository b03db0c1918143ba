import { Card } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { Notice } from '../../components/common/Notice.js';
import { getErrorMessage } from '../../utils/errorMessages/index.js';

/** The cause of a failed report. Above a previous PDF, it is a notice that holds `retryAction`. */
export function ReportFailure({ report, retryAction }) {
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
        icon="file-alert-outline"
        title="We couldn’t make this report"
        message={`${cause} Everything from the viewing is still saved.`}
      />
    </Card>
  );
}
