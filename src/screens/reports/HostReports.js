import { formatCount } from '../../../functions/domain/text.js';
import { Card } from '../../components/common/Card.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { QueryState } from '../../components/common/QueryState.js';
import { SectionHeader } from '../../components/common/SectionHeader.js';
import { PropertyRow } from '../../components/properties/PropertyRow.js';
import { TenantReportList } from '../../components/reports/TenantReportList.js';
import { useMediaUrlPrefetch } from '../../hooks/media/useMediaUrlPrefetch.js';
import { useViewingReports } from '../../hooks/reports/useViewingReports.js';
import { formatTimeRange } from '../../utils/dates.js';
import { UnsentNotes } from '../notes/UnsentNotes.js';

/** The reports of an ended viewing, by tenant. */
export function HostReports({ viewing, onOpenReport }) {
  const query = useViewingReports(viewing.id);
  useMediaUrlPrefetch((query.data ?? []).map((report) => report.tenant.avatarKey));

  return (
    <>
      <Card isDark isPadded={false}>
        <PropertyRow
          isDark
          property={viewing.property}
          details={[formatTimeRange(viewing.startedAt, viewing.endedAt)]}
        />
      </Card>
      <UnsentNotes viewing={viewing} />
      <QueryState
        query={query}
        empty={
          <EmptyState
            illustration="reports"
            title="No reports for this viewing"
            message="Each tenant who joins gets a report. There are none to show for this one."
          />
        }
      >
        {(reports) => (
          <>
            <SectionHeader
              title="Reports by tenant"
              detail={formatCount(reports.length, 'report')}
            />
            <TenantReportList reports={reports} onOpenReport={onOpenReport} />
          </>
        )}
      </QueryState>
    </>
  );
}
