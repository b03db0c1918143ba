import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPARE_MIN_COUNT } from '../../../functions/domain/reports.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { IconButton } from '../../components/common/IconButton.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { ScreenHeader } from '../../components/common/ScreenHeader.js';
import { Sheet } from '../../components/common/Sheet.js';
import { useComparison } from '../../hooks/reports/useComparison.js';
import { useReportSelection } from '../../hooks/reports/useReportSelection.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { spacing } from '../../theme/index.js';
import { CompareButton } from './CompareButton.js';
import { ComparisonTable } from './ComparisonTable.js';
import { ReportRow } from './ReportRow.js';

export function CompareScreen({ navigation, route }) {
  const query = useComparison(route.params.reportIds);
  const connectivity = useConnectivity();
  const selection = useReportSelection();
  const [isChoosing, setIsChoosing] = useState(false);

  function startChoosing() {
    selection.setSelectedIds(query.data.reports.map((report) => report.id));
    setIsChoosing(true);
  }

  function applySelection() {
    navigation.setParams({ reportIds: selection.selectedIds });
    setIsChoosing(false);
  }

  function openReport({ viewingId, tenantId }) {
    navigation.navigate('Report', { viewingId, tenantId });
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Compare"
          subtitle="Best values are ticked"
          onBack={navigation.goBack}
          trailing={
            query.data && (
              <IconButton icon="plus" label="Add or remove reports" onPress={startChoosing} />
            )
          }
        />
      }
      banner={<OfflineBanner {...connectivity} />}
    >
      <View style={styles.content}>
        <QueryState query={query}>
          {({ reports, rows }) =>
            reports.length < COMPARE_MIN_COUNT ? (
              <EmptyState
                illustration="reports"
                title="Not enough to compare"
                message={`Pick at least ${COMPARE_MIN_COUNT} reports to see them side by side.`}
                action={{ label: 'Pick reports', onPress: startChoosing }}
              />
            ) : (
              <ComparisonTable reports={reports} rows={rows} onOpenReport={openReport} />
            )
          }
        </QueryState>
      </View>
      <Sheet
        isVisible={isChoosing}
        title="Reports to compare"
        onClose={() => setIsChoosing(false)}
        contentStyle={styles.candidates}
        footer={<CompareButton selection={selection} onPress={applySelection} />}
      >
        {query.data?.candidates.map((report) => (
          <ReportRow
            key={report.id}
            report={report}
            selection={selection.getRowSelection(report)}
          />
        ))}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  candidates: { gap: spacing.sm },
});
