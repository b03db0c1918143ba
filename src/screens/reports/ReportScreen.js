import { OPEN_VIEWING_STATUSES } from '../../../functions/domain/viewings.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { useReport } from '../../hooks/reports/useReport.js';
import { useSession } from '../../hooks/useSession.js';
import { useViewing } from '../../hooks/viewings/useViewing.js';
import { HostReports } from './HostReports.js';
import { ReportLayout, ReportPlaceholder } from './ReportLayout.js';
import { ReportView } from './ReportView.js';

function NoReport({ viewing }) {
  if (OPEN_VIEWING_STATUSES.includes(viewing?.status)) {
    return (
      <EmptyState
        illustration="viewings"
        title="The viewing hasn’t ended"
        message="The report is made as soon as it ends, and will appear here."
      />
    );
  }
  return (
    <EmptyState
      illustration="reports"
      title="No report for this viewing"
      message="A report is made for each tenant who joins the call."
    />
  );
}

function TenantReport({ viewingId, tenantId, viewing }) {
  const query = useReport({ viewingId, tenantId });
  const report = query.data;
  if (!report) return <ReportPlaceholder query={query} empty={<NoReport viewing={viewing} />} />;
  // The key drops the PDF on screen when the landlord's account is deleted.
  return (
    <ReportView key={`${report.id}:${report.host.isDeleted}`} report={report} viewing={viewing} />
  );
}

/** One tenant's report. Without `tenantId`: the user's own, or the host's list by tenant. */
export function ReportScreen({ navigation, route }) {
  const { viewingId, tenantId } = route.params;
  const { userId } = useSession();
  const viewingQuery = useViewing(viewingId);
  const viewing = viewingQuery.data;

  if (!tenantId && !viewing) return <ReportPlaceholder query={viewingQuery} empty={<NoReport />} />;
  if (tenantId || viewing.hostId !== userId) {
    return <TenantReport viewingId={viewingId} tenantId={tenantId ?? userId} viewing={viewing} />;
  }
  return (
    <ReportLayout title="Viewing reports">
      {viewing.status === 'ended' ? (
        <HostReports
          viewing={viewing}
          onOpenReport={(report) =>
            navigation.push('Report', { viewingId, tenantId: report.tenantId })
          }
        />
      ) : (
        <NoReport viewing={viewing} />
      )}
    </ReportLayout>
  );
}
