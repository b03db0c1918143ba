import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../components/common/Card.js';
import { Notice } from '../../components/common/Notice.js';
import { QueryState } from '../../components/common/QueryState.js';
import { SkeletonRows } from '../../components/common/Skeleton.js';
import { TenantReportRow } from '../../components/reports/TenantReportRow.js';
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
          <ListCard>
            {reports.map((report) => (
              <TenantReportRow
                key={report.id}
                report={report}
                onPress={() =>
                  navigation.navigate('Report', { viewingId, tenantId: report.tenantId })
                }
              />
            ))}
          </ListCard>
        )}
      </QueryState>
    </ViewingSection>
  );
}
