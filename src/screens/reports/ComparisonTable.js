import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { AppText } from '../../components/common/AppText.js';
import { Card } from '../../components/common/Card.js';
import { PressableArea } from '../../components/common/PressableArea.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { colors, MAX_FONT_SCALE, radii, sizes, spacing } from '../../theme/index.js';
import { formatDate } from '../../utils/dates.js';
import { ComparisonCell } from './ComparisonCell.js';

const MIN_COLUMN_WIDTH = 108;
const CARD_BORDER_WIDTH = 1;
const ROW_INSET = 6;
const TITLE_ROW_INDEX = 1;

/** When the columns do not fit, the last visible one is cut in half to show that more follow. */
function getTableWidth(columnCount, visibleWidth, fontScale) {
  const fittingCount = visibleWidth / (MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE));
  if (columnCount <= fittingCount) return visibleWidth;
  return (visibleWidth * columnCount) / (Math.round(fittingCount) - 0.5);
}

function PhotoRow({ reports, onOpenReport }) {
  return (
    <View style={styles.row}>
      {reports.map((report) => (
        <PressableArea
          key={report.id}
          aria-hidden
          tabIndex={-1}
          onPress={() => onOpenReport(report)}
          style={styles.column}
        >
          <StoredImage storageKey={report.property.coverKey} style={styles.photo} />
        </PressableArea>
      ))}
    </View>
  );
}

function TitleRow({ reports, onOpenReport }) {
  return (
    <View style={[styles.row, styles.titleRow]}>
      {reports.map((report) => (
        <PressableArea
          key={report.id}
          aria-label={`Open the report for ${report.property.title}, ${formatDate(report.viewedAt)}`}
          onPress={() => onOpenReport(report)}
          style={styles.column}
        >
          <View style={styles.title}>
            <AppText variant="caption" weight="semibold" color={colors.heading} numberOfLines={3}>
              {report.property.title}
            </AppText>
            <AppText variant="caption">{formatDate(report.viewedAt)}</AppText>
          </View>
        </PressableArea>
      ))}
    </View>
  );
}

/** Scrolls both ways. The column titles and the row labels stay in view. */
export function ComparisonTable({ reports, rows, onOpenReport }) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const visibleWidth = windowWidth - 2 * (spacing.gutter + CARD_BORDER_WIDTH);
  const tableWidth = getTableWidth(reports.length, visibleWidth, fontScale);

  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }));

  return (
    <Card isPadded={false} style={styles.card}>
      <Animated.ScrollView
        horizontal
        bounces={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <View style={{ width: tableWidth }}>
          <ScrollView nestedScrollEnabled stickyHeaderIndices={[TITLE_ROW_INDEX]}>
            <PhotoRow reports={reports} onOpenReport={onOpenReport} />
            <TitleRow reports={reports} onOpenReport={onOpenReport} />
            {rows.map((row) => (
              <View key={row.id}>
                <View style={styles.labelRow}>
                  <Animated.View style={[styles.label, { width: visibleWidth }, pinnedStyle]}>
                    <AppText role="heading" variant="caption" weight="semibold" color={colors.body}>
                      {row.label}
                    </AppText>
                  </Animated.View>
                </View>
                <View style={[styles.row, styles.valueRow]}>
                  {reports.map((report, index) => (
                    <View key={report.id} style={styles.column}>
                      <ComparisonCell
                        row={row}
                        cell={row.cells[index]}
                        columnTitle={report.property.title}
                      />
                    </View>
                  ))}
                </View>
              </View>
            ))}
          </ScrollView>
        </View>
      </Animated.ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1 },
  row: { flexDirection: 'row', gap: ROW_INSET, paddingHorizontal: ROW_INSET },
  column: { flex: 1 },
  photo: { height: 112, marginTop: ROW_INSET, borderRadius: radii.control },
  titleRow: {
    borderBottomWidth: 1,
    borderBottomColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  title: {
    flexGrow: 1,
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
    paddingVertical: spacing.sm,
  },
  labelRow: { backgroundColor: colors.tint },
  label: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  valueRow: { paddingVertical: ROW_INSET },
});
