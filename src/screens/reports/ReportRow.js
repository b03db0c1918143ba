import { StyleSheet } from 'react-native';
import { formatRent } from '../../../functions/domain/rent.js';
import { AppText } from '../../components/common/AppText.js';
import { Icon } from '../../components/common/Icon.js';
import { ListRow } from '../../components/common/ListRow.js';
import { StoredImage } from '../../components/media/StoredImage.js';
import { ReportFigures } from '../../components/reports/ReportFigures.js';
import { colors, opacities, radii, spacing } from '../../theme/index.js';
import { formatDay } from '../../utils/dates.js';

const THUMBNAIL_SIZE = 76;
const NO_BREAK_SPACE = '\u00A0';

function SelectionMark({ isSelected }) {
  if (isSelected) return <Icon name="check-circle" size={26} color={colors.primary} />;
  return <Icon name="checkbox-blank-circle-outline" size={26} color={colors.inputBorder} />;
}

/** A tenant's report as a button, or as a checkbox when `selection` is given. */
export function ReportRow({ report, selection, onPress }) {
  const { property } = report;
  const controlProps = selection
    ? {
        role: 'checkbox',
        'aria-checked': selection.isSelected,
        disabled: selection.isDisabled,
        trailing: <SelectionMark isSelected={selection.isSelected} />,
        onPress: selection.toggle,
      }
    : { onPress };

  return (
    <ListRow
      {...controlProps}
      leading={<StoredImage storageKey={property.coverKey} style={styles.thumbnail} />}
      style={[
        styles.row,
        selection?.isSelected && styles.selected,
        selection?.isDisabled && styles.disabled,
      ]}
    >
      <AppText weight="semibold" color={colors.heading} numberOfLines={2}>
        {property.title}
      </AppText>
      <AppText variant="label" color={colors.secondary}>
        {formatRent(property)} · {formatDay(report.viewedAt).replaceAll(' ', NO_BREAK_SPACE)}
      </AppText>
      <ReportFigures report={report} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  disabled: { opacity: opacities.disabled },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.control },
});
