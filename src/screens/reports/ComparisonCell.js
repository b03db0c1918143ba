import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { colors, radii, spacing, tones } from '../../theme/index.js';

function CellText({ cell, children }) {
  const valueColor = cell.isBest ? tones.green.text : colors.heading;
  return (
    <AppText
      variant={cell.isMissing ? 'caption' : 'bodySmall'}
      weight={cell.isBest ? 'semibold' : 'regular'}
      color={cell.isMissing ? colors.secondary : valueColor}
      style={styles.text}
    >
      {children}
    </AppText>
  );
}

function CellValue({ rowId, cell }) {
  if (rowId === 'rooms') {
    return (
      <>
        <Icon name="bed-outline" size={18} />
        <CellText cell={cell}>{cell.bedrooms}</CellText>
        <Icon name="shower" size={17} style={styles.secondIcon} />
        <CellText cell={cell}>{cell.bathrooms}</CellText>
      </>
    );
  }
  return (
    <>
      {rowId === 'rating' && !cell.isMissing && (
        <Icon name="star" size={17} color={colors.warning} />
      )}
      <CellText cell={cell}>{cell.text}</CellText>
    </>
  );
}

/** Phones have no table semantics, so the cell's label names its column and its row. */
export function ComparisonCell({ row, cell, columnTitle }) {
  const description = [cell.text, cell.detail, cell.isBest && 'best'].filter(Boolean).join(', ');

  return (
    <View
      accessible
      role="group"
      aria-label={`${columnTitle}, ${row.label}: ${description}`}
      style={[styles.cell, cell.isBest && styles.best]}
    >
      <View style={styles.line}>
        <CellValue rowId={row.id} cell={cell} />
        {cell.isBest && (
          <Icon name="check" size={17} color={tones.green.text} style={styles.mark} />
        )}
      </View>
      {cell.detail ? (
        <AppText variant="caption" color={cell.isBest ? tones.green.text : colors.secondary}>
          {cell.detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
  },
  best: { backgroundColor: tones.green.fill },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
  secondIcon: { marginLeft: spacing.xs },
  mark: { marginLeft: 'auto' },
});
