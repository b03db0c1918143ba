import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../components/common/Notice.js';
import { QueryState } from '../../components/common/QueryState.js';
import { SkeletonRows } from '../../components/common/Skeleton.js';
import { TenantReportList } from '../../components/reports/TenantReportList.js';
import { ViewingSection } from '../../components/viewings/ViewingSection.js';
import { useViewingReports } from '../../hooks/reports/useViewingReports.js';

export function ViewingReports({ viewingId }) {
  const navigation = useNavigation();
  const query = useViewingReports(viewingId);

  return (
    <ViewingSection title="Reports">
      <QueryState
        query={query}
        skeleton={<SkeletonRows rowCount={1} />}
        empty={<Notice message="No reports here. One is made for each tenant who joins." />}
      >
        {(reports) => (
          <TenantReportList
            reports={reports}
            onOpenReport={({ tenantId }) => navigation.navigate('Report', { viewingId, tenantId })}
          />
        )}
      </QueryState>
    </ViewingSection>
  );
}
