import { ListCard } from '../common/Card.js';
import { TenantReportRow } from './TenantReportRow.js';

/** A viewing's reports, by tenant name. */
export function TenantReportList({ reports, onOpenReport }) {
  const sortedReports = [...reports].sort((first, second) =>
    first.tenant.displayName.localeCompare(second.tenant.displayName),
  );

  return (
    <ListCard>
      {sortedReports.map((report) => (
        <TenantReportRow key={report.id} report={report} onPress={() => onOpenReport(report)} />
      ))}
    </ListCard>
  );
}
