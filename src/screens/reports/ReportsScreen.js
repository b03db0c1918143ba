import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, FlatList, ScrollView, StyleSheet } from 'react-native';
import { COMPARE_MIN_COUNT } from '../../../functions/domain/reports.js';
import { Button } from '../../components/common/Button.js';
import { Chip } from '../../components/common/Chip.js';
import { EmptyState } from '../../components/common/EmptyState.js';
import { OfflineBanner } from '../../components/common/OfflineBanner.js';
import { PullToRefresh } from '../../components/common/PullToRefresh.js';
import { QueryState } from '../../components/common/QueryState.js';
import { Screen } from '../../components/common/Screen.js';
import { TabHeader } from '../../components/common/ScreenHeader.js';
import { useMediaUrlPrefetch } from '../../hooks/media/useMediaUrlPrefetch.js';
import { useReports } from '../../hooks/reports/useReports.js';
import { useReportSelection } from '../../hooks/reports/useReportSelection.js';
import { useConnectivity } from '../../hooks/useConnectivity.js';
import { spacing } from '../../theme/index.js';
import { canCompareReport } from '../../utils/reports/comparison.js';
import { sortReports } from '../../utils/reports/sortReports.js';
import { CompareButton } from './CompareButton.js';
import { ReportRow } from './ReportRow.js';

const SORT_LABELS = { date: 'Newest', rating: 'Top rated', rent: 'Lowest rent' };

function SortChips({ sortKey, onChange }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Sort by"
      showsHorizontalScrollIndicator={false}
      style={styles.chipBar}
      contentContainerStyle={styles.chips}
    >
      {Object.entries(SORT_LABELS).map(([key, label]) => (
        <Chip key={key} label={label} isSelected={key === sortKey} onPress={() => onChange(key)} />
      ))}
    </ScrollView>
  );
}

export function ReportsScreen({ navigation }) {
  const query = useReports();
  const connectivity = useConnectivity();
  const selection = useReportSelection();
  const [sortKey, setSortKey] = useState('date');
  const [isSelecting, setIsSelecting] = useState(false);
  const reports = sortReports(query.data ?? [], sortKey);
  useMediaUrlPrefetch(reports.map((report) => report.property.coverKey));

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setIsSelecting(false);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function startSelecting() {
    selection.setSelectedIds([]);
    setIsSelecting(true);
  }

  function openComparison() {
    navigation.navigate('Compare', { reportIds: selection.selectedIds });
    setIsSelecting(false);
  }

  const canSelect = reports.filter(canCompareReport).length >= COMPARE_MIN_COUNT;
  const headerAction = isSelecting
    ? { label: 'Cancel', variant: 'outline', onPress: () => setIsSelecting(false) }
    : { label: 'Compare', icon: 'compare-horizontal', onPress: startSelecting };

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <TabHeader title="Reports" trailing={canSelect && <Button isCompact {...headerAction} />} />
      }
      banner={<OfflineBanner {...connectivity} />}
      footer={isSelecting && <CompareButton selection={selection} onPress={openComparison} />}
    >
      <QueryState
        query={query}
        style={styles.list}
        empty={
          <EmptyState
            illustration="reports"
            title="No reports yet"
            message="After each viewing you join, your comments, screenshots and answers arrive here as a PDF."
            action={{ label: 'See your viewings', onPress: () => navigation.navigate('Viewings') }}
          />
        }
      >
        {() => (
          <FlatList
            data={reports}
            contentContainerStyle={styles.list}
            refreshControl={<PullToRefresh onRefresh={query.refresh} />}
            ListHeaderComponent={
              reports.length > 1 ? <SortChips sortKey={sortKey} onChange={setSortKey} /> : null
            }
            renderItem={({ item: report }) => (
              <ReportRow
                report={report}
                selection={isSelecting ? selection.getRowSelection(report) : undefined}
                onPress={() =>
                  navigation.navigate('Report', {
                    viewingId: report.viewingId,
                    tenantId: report.tenantId,
                  })
                }
              />
            )}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.sm },
  chipBar: { marginHorizontal: -spacing.gutter },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
