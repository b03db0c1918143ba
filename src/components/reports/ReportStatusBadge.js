import { getReportStatus } from '../../../functions/domain/reports.js';
import { Badge } from '../common/Badge.js';

const BADGES = {
  preparing: { label: 'Preparing', tone: 'blue', icon: 'progress-clock' },
  updating: { label: 'Updating', tone: 'blue', icon: 'sync' },
  ready: { label: 'Ready', tone: 'green', icon: 'check' },
  failed: { label: 'Failed', tone: 'red', icon: 'alert-circle-outline' },
};

export function ReportStatusBadge({ report }) {
  return <Badge {...BADGES[getReportStatus(report)]} />;
}
